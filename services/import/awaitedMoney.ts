// Money that the book has counted, but that a bank shows on a later day or as another sum.
import { and, gte } from 'drizzle-orm';

import { LAST_DAY } from '@/constants/limits';
import { LONGEST_WAIT_DAYS } from '@/rules/counts';
import { addDays } from '@/rules/dates';
import { compare, signOf, subtract } from '@/rules/decimal';
import { DAYS_APART } from '@/rules/importing/transfers';
import { billFigures } from '@/rules/milk';
import { CASH, milkBills } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { creditBalances } from '@/services/money/credit';
import { creditLedger } from '@/services/money/creditLedger';
import type { Day } from '@/types/calendar';

import type { HeldMoney } from './heldMoney';

/** It may be in a statement from its `date` to `until`. */
export interface AwaitedMoney extends HeldMoney {
  until: Day;
  /** The person whose credit it would pay off. */
  creditOf?: string;
}

/** What each bill came to after all its deductions. */
async function milkMoney({ db }: Reader, from: Day) {
  const recent = and(live(milkBills), gte(milkBills.toDate, addDays(from, -LONGEST_WAIT_DAYS)));
  return (await db.select().from(milkBills).where(recent)).map((bill): AwaitedMoney => ({
    table: 'milkBills',
    id: bill.id,
    date: bill.paidOn ? addDays(bill.paidOn, -DAYS_APART) : bill.toDate,
    until: bill.paidOn ? addDays(bill.paidOn, DAYS_APART) : addDays(bill.toDate, LONGEST_WAIT_DAYS),
    kind: 'income',
    amount: billFigures(bill).received,
    currency: bill.currency,
    account: bill.accountId ?? CASH,
    imported: false,
  }));
}

/** The latest Pay later entries that are still unpaid: each by itself, and with all that is owed from before it. */
async function unpaidCredit(reader: Reader) {
  const found: AwaitedMoney[] = [];
  for (const { personId: creditOf, side, money } of await creditBalances(reader)) {
    const kind = side === 'receivable' ? 'income' : 'expense';
    const whole = {
      ...money,
      table: 'transactions',
      kind,
      creditOf,
      until: LAST_DAY,
      account: CASH,
      imported: false,
    } as const;
    let unpaid = money.amount;
    for (const { id, date, ...entry } of creditOf ? (await creditLedger(reader, creditOf, null)).items : []) {
      const { amount, currency } = entry.money;
      if (entry.kind !== kind || currency !== money.currency || signOf(unpaid) <= 0) continue;
      found.push({ ...whole, id, date, amount: unpaid });
      if (compare(amount, unpaid) < 0) found.push({ ...whole, id, date, amount });
      unpaid = subtract(unpaid, amount);
    }
  }
  return found;
}

/** For a statement that begins on this day. */
export const awaitedMoney = async (reader: Reader, from: Day) => [
  ...(await milkMoney(reader, from)),
  ...(await unpaidCredit(reader)),
];
