import { ASSET_ICONS } from '@/constants/assets';
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { totalsByCurrency } from '@/rules/money';
import { ASSET_TYPES, assets, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';

export const assetLine = ({ id, name, type, value, currency, asOf }: Row<typeof assets>): Line & { money: Money } => ({
  id,
  icon: ASSET_ICONS[type],
  tone: 'good',
  title: name,
  detail: { key: 'savings.valuedOn', values: { day: { day: asOf } } },
  money: { amount: value, currency },
  link: { screen: 'AssetForm', params: { id } },
});

const totalsOf = (lines: { money: Money }[]) => totalsByCurrency(lines.map(({ money }) => money));

/** Every asset, under a heading that names its type and that type's totals. */
export async function listAssets({ db }: Reader) {
  const rows = await db.select().from(assets).where(live(assets)).orderBy(assets.name);
  const lines = ASSET_TYPES.flatMap((type) => {
    const ofType = rows.filter((row) => row.type === type).map(assetLine);
    const heading: Phrase = [{ key: `savings.type_${type}` }, ...totalsOf(ofType)];
    return ofType.map((line) => ({ ...line, heading }));
  });
  return { lines, totals: totalsOf(lines) };
}

export const saveAsset = (book: Book, draft: Draft<typeof assets>) =>
  book.write((tx) => {
    checkAmount('value', draft.value, draft.currency);
    checkNotFuture('asOf', draft.asOf, tx.today());
    return save(tx, assets, draft);
  });
