import { and, isNotNull } from 'drizzle-orm';

import { ASSET_ICONS } from '@/constants/assets';
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { goldPhrase } from '@/rules/gold';
import { totalsByCurrency } from '@/rules/money';
import { ASSET_TYPES, assets, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Decimal, Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import { distinct } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { goldRate, goldWorth, setGoldRate } from './goldRate';
import { checkMaturity, maturityDue, NO_MATURITY, receivedMaturities } from './maturities';

export type Asset = Row<typeof assets>;

/** Gold by weight is worth that at the rate, or while there is none what it was when last saved. */
function assetLine({ id, name, type, value, currency, asOf, weightGrams }: Asset, rate?: Money | null) {
  const worth = weightGrams && rate && goldWorth(weightGrams, rate);
  const line: Line & { money: Money } = {
    id,
    icon: ASSET_ICONS[type],
    tone: 'good',
    title: name,
    detail: [
      weightGrams && goldPhrase(weightGrams),
      worth ? null : { key: 'savings.valuedOn', values: { day: { day: asOf } } },
    ],
    money: worth || { amount: value, currency },
    link: { screen: 'AssetForm', params: { id } },
  };
  return line;
}

/** The currencies whose gold rate these assets need. */
const weighedIn = (rows: Asset[]) => distinct(rows.map(({ weightGrams, currency }) => (weightGrams ? currency : null)));

export async function assetLines(reader: Reader, rows: Asset[]) {
  const currencies = weighedIn(rows);
  const rates = await Promise.all(currencies.map((currency) => goldRate(reader, currency)));
  return rows.map((row) => assetLine(row, rates[currencies.indexOf(row.currency)]));
}

const totalsOf = (lines: { money: Money }[]) => totalsByCurrency(lines.map(({ money }) => money));

/** Every asset under its type and that type's totals. Deposits that were paid out come last, and count in no total. */
export async function listAssets(reader: Reader) {
  const rows = await reader.db.select().from(assets).where(live(assets)).orderBy(assets.name);
  const received = await receivedMaturities(reader);
  const all = await assetLines(reader, rows);
  const held = ASSET_TYPES.flatMap((type) => {
    const ofType = all.filter(({ id }, index) => rows[index]!.type === type && !received.has(id));
    const heading: Phrase = [{ key: `savings.type_${type}` }, ...totalsOf(ofType)];
    return ofType.map((line) => ({ ...line, heading, matured: false }));
  });
  const matured = all.flatMap((line): typeof held => {
    const maturity = received.get(line.id);
    if (!maturity) return [];
    const { date, amount, currency } = maturity;
    const detail: Phrase = { key: 'bills.answeredOn_income', values: { day: { day: date } } };
    const heading: Phrase = [{ key: 'savings.maturedDeposits' }];
    return [{ ...line, tone: 'plain', detail, money: { amount, currency }, heading, matured: true }];
  });
  const gold = rows.filter(({ type }) => type === 'gold');
  return { lines: [...held, ...matured], totals: totalsOf(held), weighedIn: weighedIn(rows), gold };
}

export async function depositsDue(reader: Reader, range: DayRange) {
  const rows = await reader.db
    .select()
    .from(assets)
    .where(and(live(assets), isNotNull(assets.maturesOn)));
  const received = rows.length > 0 ? await receivedMaturities(reader) : null;
  return rows.flatMap((row) => (received?.has(row.id) ? [] : maturityDue('assets', row, assetLine(row), range)));
}

/** Gold with a weight needs no `value`. */
export type AssetDraft = Omit<Draft<typeof assets>, 'value'> & {
  value?: Decimal;
  /** The price of a gram, to be set for all gold. */
  goldRate?: Decimal | null;
};

async function valuation(tx: Tx, { type, weightGrams, value = '0', currency, asOf, goldRate: typed }: AssetDraft) {
  if (type !== 'gold' || !weightGrams) return { value, asOf, weightGrams: null };
  if (typed) await setGoldRate(tx, { amount: typed, currency });
  const rate = await goldRate(tx, currency);
  if (!rate) throw new Refusal('errors.required', { field: 'goldRate' });
  return { value: goldWorth(weightGrams, rate).amount, asOf: tx.today(), weightGrams };
}

export const saveAsset = (book: Book, draft: AssetDraft) =>
  book.write(async (tx) => {
    const asset = { ...draft, ...(await valuation(tx, draft)), ...(draft.type !== 'deposit' && NO_MATURITY) };
    checkAmount('value', asset.value, asset.currency);
    checkNotFuture('asOf', asset.asOf, tx.today());
    checkMaturity(asset);
    return save(tx, assets, asset);
  });
