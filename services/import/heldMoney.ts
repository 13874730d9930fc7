import { and, between, not } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { DAYS_APART } from '@/rules/importing/transfers';
import { CASH, movements, transactions, type MoneyKind, type RecordRef, type RecordTableName } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Money } from '@/types/money';
import { distinct, groupBy } from '@/utils/collections';

import { wasImported } from './freshRows';

/** Money that the book knows to have come or gone: a transaction, or a movement such as an EMI or a transfer's leg. */
export interface HeldMoney extends Money, RecordRef {
  /** The record that names its account, if that is another one, such as a premium. */
  source?: RecordRef;
  date: Day;
  kind: MoneyKind;
  /** An id, or `CASH`. */
  account: string;
  /** The far end, if it is a transfer's leg. */
  otherAccount?: string;
  imported: boolean;
  /** A transaction has these. */
  details?: { categoryId: string; personId: string | null; note: string; payLater: boolean };
}

/** All of it on and around these days, but for the transactions in `except`. */
export async function heldMoney({ db }: Reader, days: Day[], except: string[]): Promise<HeldMoney[]> {
  const sorted = distinct(days).sort();
  if (sorted.length === 0) return [];
  const [from, to] = [addDays(sorted[0]!, -DAYS_APART), addDays(sorted.at(-1)!, DAYS_APART)];

  const { id, date, kind, amount, currency, note, categoryId, personId, accountId, payLater } = transactions;
  const { sourceTable, sourceId, billId } = transactions;
  const entries = await db
    .select({
      id,
      date,
      kind,
      amount,
      currency,
      accountId,
      sourceTable,
      sourceId,
      billId,
      details: { categoryId, personId, note, payLater },
    })
    .from(transactions)
    .where(and(live(transactions), between(date, from, to), not(among(id, except))));
  const moved = await db
    .select()
    .from(movements)
    .where(between(movements.date, from, to));
  const legs = groupBy(moved, (movement) => (movement.kind === 'transfer' ? movement.sourceId : ''));

  return [
    ...entries.map((row): HeldMoney => ({
      table: 'transactions',
      id: row.id,
      source: row.sourceId ? { table: row.sourceTable as RecordTableName, id: row.sourceId } : undefined,
      date: row.date,
      kind: row.kind,
      amount: row.amount,
      currency: row.currency,
      account: row.accountId ?? CASH,
      imported: !row.sourceId && !row.billId && wasImported(row.id),
      details: row.details,
    })),
    ...moved.map((row): HeldMoney => {
      const far = legs.get(row.sourceId)?.find((leg) => leg !== row);
      return {
        table: row.sourceTable as RecordTableName,
        id: row.sourceId,
        date: row.date,
        kind: row.sign === '+' ? 'income' : 'expense',
        amount: row.amount,
        currency: row.currency,
        account: row.accountId ?? CASH,
        otherAccount: far && (far.accountId ?? CASH),
        imported: false,
      };
    }),
  ];
}
