// A person's credit line by line, as a shop keeps it.
import { and, ne } from 'drizzle-orm';

import { add, subtract } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { movements, transactions } from '@/schema';
import { compareNewestFirst, dateCursor, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { samePeople } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { Decimal } from '@/types/money';
import type { DateCursor, Page } from '@/types/paging';

import { newestMovements } from './cashBook';
import { creditParts, newestCreditPayments, PAY_LATER, PAYS_CREDIT } from './credit';
import { newestTransactions, type CashLine } from './lines';

type Entry = Dealing & Pick<CashLine, 'money'> & Partial<Pick<CashLine, 'kind'>>;

export interface CreditLine extends Entry {
  /** The credit after this line, in its currency. Above zero, the person owes it. */
  balance: Decimal;
}

/** Carries the credit, by currency, from before the last line read. */
export type CreditCursor = DateCursor & { balances: Record<string, Decimal> };

export async function creditLedger(
  reader: Reader,
  personId: string,
  cursor: CreditCursor | null,
): Promise<Page<CreditLine, CreditCursor>> {
  const ids = await samePeople(reader, personId);
  const today = cursor ? [] : totalsByCurrency(await creditParts(reader, ids));
  if (!cursor && today.length === 0) return { items: [], next: null };
  const balances = { ...cursor?.balances, ...Object.fromEntries(today.map((money) => [money.currency, money.amount])) };

  const bought = and(PAY_LATER, among(transactions.personId, ids));
  const deducted = and(PAYS_CREDIT, among(movements.personId, ids), ne(movements.sourceTable, 'creditPayments'))!;
  const lines: Entry[] = [
    ...(await newestTransactions(reader, bought, cursor, PAGE_LIMIT, { named: false })),
    ...(await newestCreditPayments(reader, { personIds: ids, cursor, limit: PAGE_LIMIT })),
    ...(await newestMovements(reader, deducted, cursor, PAGE_LIMIT)),
  ];
  const page = pageOf(lines.sort(compareNewestFirst), dateCursor);
  const items = page.items.map((line) => {
    const { amount, currency } = line.money;
    const balance = balances[currency] ?? '0';
    balances[currency] = line.kind === 'income' || line.sign === '-' ? subtract(balance, amount) : add(balance, amount);
    return { ...line, balance };
  });
  return { items, next: page.next && { ...page.next, balances } };
}
