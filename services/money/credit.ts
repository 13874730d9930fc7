// A person's running credit: their Pay later transactions, less the movements that paid them off.
import { and, sql, type Column } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { abs, signOf } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { creditPayments, movements, transactions, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, live, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { peopleById, samePeople } from '@/services/people/identity';
import type { BalanceLine, Dealing, DealingsQuery } from '@/types/feeds';
import type { Money } from '@/types/money';
import { groupBy } from '@/utils/collections';

import { movementsOf, movementTitle } from './movements';

// Written out, because SQLite uses a partial index only where it can see the index's own condition.
export const PAY_LATER = sql`${transactions.payLater} = 1`;
export const PAYS_CREDIT = sql`${movements.kind} = 'credit'`;

/** Parts that add up to each person's credit. Above zero, the person owes it. */
export async function creditParts({ db }: Reader, personIds?: string[]) {
  const theirs = (column: Column) => personIds && among(column, personIds);
  const sources = [
    [transactions, and(live(transactions), PAY_LATER), sql`${transactions.kind} = 'income'`],
    [movements, PAYS_CREDIT, sql`${movements.sign} = '-'`],
  ] as const;
  const parts = sources.map(([table, counts, adds]) => {
    const { personId, currency, amountMilli } = table;
    return db
      .select({ personId, currency, amount: total(sql`iif(${adds}, ${amountMilli}, -${amountMilli})`) })
      .from(table)
      .where(and(counts, theirs(personId)))
      .groupBy(personId, currency);
  });
  return (await Promise.all(parts)).flat();
}

export async function creditBalances(reader: Reader, personIds?: string[]) {
  const open = [...groupBy(await creditParts(reader, personIds), ({ personId }) => personId)].flatMap(
    ([personId, parts]) =>
      totalsByCurrency(parts).flatMap((money) => (money.amount === '0' ? [] : { personId, ...money })),
  );
  if (open.length === 0) return [];
  const personOf = await peopleById(
    reader,
    open.map(({ personId }) => personId),
  );
  return [...groupBy(open, ({ personId }) => personOf.get(personId ?? '')?.id ?? personId)].flatMap(
    ([personId, parts]) =>
      totalsByCurrency(parts)
        .filter(({ amount }) => amount !== '0')
        .map(({ amount, currency }): BalanceLine => ({
          id: `credit:${personId}:${currency}`,
          side: signOf(amount) > 0 ? 'receivable' : 'payable',
          icon: 'receipt',
          tone: signOf(amount) > 0 ? 'good' : 'danger',
          title: personOf.get(parts[0].personId ?? '')?.fullName || { key: 'people.unnamed' },
          detail: { key: 'money.credit' },
          money: { amount: abs(amount), currency },
          personId: personId ?? undefined,
          link: personId ? { screen: 'Credit', params: { personId } } : undefined,
        })),
  );
}

export const openCredit = async (reader: Reader, personId: string) =>
  creditBalances(reader, await samePeople(reader, personId));

const signOfPayment = ({ direction }: Pick<Row<typeof creditPayments>, 'direction'>) =>
  direction === 'received' ? '+' : '-';

export const creditMovements = movementsOf(
  creditPayments,
  {},
  ({ date, amount, currency, accountId, personId, direction }) => ({
    kind: 'credit',
    sign: signOfPayment({ direction }),
    date,
    amount,
    currency,
    accountId,
    personId,
  }),
);

function creditPaymentLine(row: Row<typeof creditPayments>, person?: string): Dealing & { money: Money } {
  const sign = signOfPayment(row);
  return {
    ...dateCursor(row),
    icon: 'receipt',
    tone: sign === '+' ? 'good' : 'danger',
    title: movementTitle({ kind: 'credit', sign }),
    detail: [person, row.note],
    money: { amount: row.amount, currency: row.currency },
    sign,
    link: { screen: 'CreditPaymentForm', params: { id: row.id } },
  };
}

export async function creditPaymentLines(reader: Reader, rows: Row<typeof creditPayments>[]) {
  const personOf = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return rows.map((row) => creditPaymentLine(row, personOf.get(row.personId)?.fullName));
}

/** One person's payments, as lines without their name. */
export async function newestCreditPayments(reader: Reader, { personIds, ...page }: DealingsQuery) {
  const where = among(creditPayments.personId, personIds);
  return (await newestRows(reader, creditPayments, { ...page, date: creditPayments.date, where })).map((row) =>
    creditPaymentLine(row),
  );
}

export const saveCreditPayment = (book: Book, draft: Draft<typeof creditPayments>) =>
  book.write((tx) => {
    checkAmount('amount', draft.amount, draft.currency);
    checkNotFuture('date', draft.date, tx.today());
    return save(tx, creditPayments, draft);
  });
