// The money that a deposit or a policy pays out: first a due, then a row.
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { PAYOUT } from '@/rules/chit';
import { isWithin } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { assets, maturities, policies, type RecordTableName, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { Due, DueRef } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Decimal } from '@/types/money';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

interface Maturing {
  currency: string;
  maturesOn?: Day | null;
  maturityAmount?: Decimal | null;
}

export const NO_MATURITY = { maturesOn: null, maturityAmount: null };

export const maturityId = (savingId: string) => derivedId('maturity', savingId);

export const savingIdOf = ({ id, assetId, policyId }: Row<typeof maturities>) => assetId ?? policyId ?? id;

const formOf = (savingId: string): Link => ({ screen: 'MaturityForm', params: { savingId } });

export function checkMaturity({ maturesOn, maturityAmount, currency }: Maturing, startsOn?: Day) {
  if (maturityAmount) checkAmount('maturityAmount', maturityAmount, currency);
  if (maturityAmount && !maturesOn) throw new Refusal('errors.chooseDate', { field: 'maturesOn' });
  if (maturesOn && startsOn && maturesOn < startsOn)
    throw new Refusal('savings.maturesBeforeStart', { field: 'maturesOn' });
}

/** Without an amount from the certificate, the answer asks for one. */
export function maturityDue(
  table: RecordTableName,
  saving: Maturing,
  line: Line,
  range: DayRange,
  form = formOf(line.id),
) {
  const { maturesOn: date, maturityAmount: amount, currency } = saving;
  if (!date || !isWithin(date, range)) return [];
  const money = amount ? { amount, currency } : undefined;
  const due: Due = {
    ...line,
    id: maturityId(line.id),
    kind: 'due',
    tone: 'good',
    detail: { key: 'savings.maturity' },
    date,
    money,
    side: 'receivable',
    answer: money
      ? {
          label: { key: 'bills.answer_income', values: { amount: money } },
          due: { table, id: line.id, turn: PAYOUT, amount: money.amount },
          form,
        }
      : { label: { key: 'savings.recordReceived' }, form },
  };
  return [due];
}

/** What was received, by the id of its deposit or policy. */
export async function receivedMaturities({ db }: Reader) {
  const rows = await db.select().from(maturities).where(live(maturities));
  return new Map(rows.map((row) => [savingIdOf(row), row]));
}

/** Deposits and policies by id, deleted ones too. */
async function savingsById(reader: Reader, ids: (string | null)[]) {
  const deposits = [...(await recordsById(reader, assets, ids)).values()];
  const insured = [...(await recordsById(reader, policies, ids)).values()];
  return byId([
    ...deposits.map((row) => ({ ...row, owner: { assetId: row.id } })),
    ...insured.map((row) => ({ ...row, name: row.policyName, owner: { policyId: row.id } })),
  ]);
}

/** A deposit or a policy with what it has paid out, which can still be corrected after that is deleted. */
export async function findMaturity(reader: Reader, savingId: string) {
  const saving = (await savingsById(reader, [savingId])).get(savingId);
  const received = await findRecord(reader, maturities, maturityId(savingId));
  if (!saving || (saving.deletedAt && !received)) return null;
  const { name, owner, maturityAmount } = saving;
  return { name, owner, maturityAmount, currency: (received ?? saving).currency, received };
}

export type Maturity = NonNullable<Awaited<ReturnType<typeof findMaturity>>>;

interface Received {
  savingId: string;
  date: Day;
  amount: Decimal;
  accountId?: string | null;
}

async function setMaturity(tx: Tx, { savingId, ...received }: Received) {
  const saving = await findMaturity(tx, savingId);
  if (!saving) throw new Refusal('errors.gone');
  checkAmount('amount', received.amount, saving.currency);
  checkNotFuture('date', received.date, tx.today());
  return save(tx, maturities, { ...received, ...saving.owner, id: maturityId(savingId), currency: saving.currency });
}

export const saveMaturity = (book: Book, received: Received) => book.write((tx) => setMaturity(tx, received));

export async function answerMaturity(tx: Tx, { id, amount }: DueRef, accountId?: string | null) {
  if (!amount || (await findRecord(tx, maturities, maturityId(id)))) throw new Refusal('errors.notDue');
  return setMaturity(tx, { savingId: id, date: tx.today(), amount, accountId });
}

export async function maturityLines(reader: Reader, rows: Row<typeof maturities>[]): Promise<Line[]> {
  const savingIds = rows.map(savingIdOf);
  const savingOf = await savingsById(reader, savingIds);
  return rows.map(({ id, date, amount, currency }, index) => ({
    id,
    icon: 'cash',
    tone: 'good',
    title: savingOf.get(savingIds[index]!)?.name || { key: 'savings.maturities' },
    detail: { key: 'savings.maturityAmount' },
    date,
    money: { amount, currency },
    link: formOf(savingIds[index]!),
  }));
}
