import { and, eq, gt } from 'drizzle-orm';

import type { IconName } from '@/constants/icons';
import { accounts, CASH, EPOCH, monthlySums, ON_CREDIT, type Row } from '@/schema';
import { runFollowers } from '@/services/db/follow';
import { bringBack } from '@/services/db/records';
import { live, recordsById } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

type Account = Row<typeof accounts>;

const ICONS: Record<Account['kind'], IconName> = { cash: 'cash', bank: 'business', wallet: 'phone-portrait' };

export const CASH_LINE: Line = {
  id: CASH,
  icon: ICONS.cash,
  tone: 'good',
  title: { key: 'common.cash' },
  link: { screen: 'Account', params: { id: CASH } },
};

export const accountLine = ({ id, name, kind, closed }: Account): Line => ({
  id,
  icon: ICONS[kind],
  tone: closed ? 'plain' : 'good',
  title: name || { key: `money.is_${kind}` },
  detail: closed ? { key: 'money.of_accounts_closed' } : undefined,
  link: { screen: 'Account', params: { id } },
});

/** Every account but the cash in hand, oldest first. */
export const listAccounts = ({ db }: Reader) =>
  db.select().from(accounts).where(live(accounts)).orderBy(accounts.createdAt, accounts.id).all();

/** The name of each account that has a row, deleted or not. */
export async function accountNames(reader: Reader, ids: readonly (string | null)[]) {
  const wanted = ids.filter((id) => id !== CASH && id !== ON_CREDIT);
  const rows = await recordsById(reader, accounts, wanted);
  return new Map<string | null, Phrase>([...rows].map(([id, row]) => [id, accountLine(row).title]));
}

/** Reads these accounts, and gives the name of any of them or of the cash. */
export async function accountNamer(reader: Reader, ids: readonly (string | null)[]) {
  const names = await accountNames(reader, ids);
  return (id: string | null) => names.get(id) ?? CASH_LINE.title;
}

const entriesIn = ({ db }: Reader, id: string) =>
  db
    .select({ entries: monthlySums.entries })
    .from(monthlySums)
    .where(and(eq(monthlySums.period, ''), eq(monthlySums.account, id)))
    .limit(1);

export async function refuseIfUsed(reader: Reader, { id }: Account) {
  if ((await entriesIn(reader, id)).length > 0) throw new Refusal('money.accountInUse');
}

/** A deleted account comes back when a merge or the bin gives it entries, or their money would be in no balance. */
export async function bringBackUsedAccounts(tx: Tx) {
  const deleted = await tx.db.select({ id: accounts.id }).from(accounts).where(gt(accounts.deletedAt, EPOCH));
  if (deleted.length > 0) await runFollowers(tx);
  const used: string[] = [];
  for (const { id } of deleted) if ((await entriesIn(tx, id)).length > 0) used.push(id);
  await bringBack(tx, accounts, used);
  return used;
}
