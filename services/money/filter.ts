import { and, between, eq, isNull, type Column } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { CASH, movements, transactions, type MoneyKind } from '@/schema';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { samePeople } from '@/services/people/identity';
import type { Day, Period } from '@/types/calendar';

export interface TransactionFilter {
  period: Period;
  kind?: MoneyKind;
  categoryId?: string;
  personId?: string;
  cropId?: string;
  eventId?: string;
  /** An account's id, or `CASH`. */
  account?: string;
  currency?: string;
}

export const ifGiven = (column: Column, value?: string) => (value ? eq(column, value) : undefined);

/** A row that names no account is in the cash. */
export const inAccount = (column: Column, account: string) => (account === CASH ? isNull(column) : eq(column, account));

async function shared(
  reader: Reader,
  table: typeof transactions | typeof movements,
  { period, personId, account, currency }: TransactionFilter,
  until?: Day,
) {
  const { from, to } = rangeOf(period);
  return [
    between(table.date, from, until ?? to),
    personId ? among(table.personId, await samePeople(reader, personId)) : undefined,
    account ? inAccount(table.accountId, account) : undefined,
    ifGiven(table.currency, currency),
  ];
}

/** A later page gives its first day as `until`, so that the index starts there. */
export const matchingTransactions = async (reader: Reader, filter: TransactionFilter, until?: Day) =>
  and(
    ...(await shared(reader, transactions, filter, until)),
    filter.account ? eq(transactions.payLater, false) : undefined,
    ...(['kind', 'categoryId', 'cropId', 'eventId'] as const).map((name) => ifGiven(transactions[name], filter[name])),
  );

/** `null` if the filter asks for what only a transaction has. */
export const matchingMovements = async (reader: Reader, filter: TransactionFilter, until?: Day) =>
  filter.kind || filter.categoryId || filter.cropId || filter.eventId
    ? null
    : and(...(await shared(reader, movements, filter, until)))!;
