import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { addDays } from '@/rules/dates';
import { subtract } from '@/rules/decimal';
import { balanceOn } from '@/rules/loan';
import { totalsByCurrency } from '@/rules/money';
import { debtSpans, LOAN_DIRECTIONS, loans, renewals, repayments } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { BalanceLine, Flow, ReviewItem } from '@/types/feeds';

import {
  debtsOfKind,
  debtsWhere,
  openToday,
  overpaid,
  ownerKey,
  strayEvents,
  withSpan,
  type Debt,
  type DebtFilter,
} from './debts';
import { debtLines, debtLooks, eventLine } from './lines';

/** Where the chosen debts stand today: everyone's, or those of one merged person. */
export async function owedOn(reader: Reader, chosen: DebtFilter, personIds?: string[]) {
  const debts = await (personIds
    ? debtsOfKind(reader, 'loan', (table, kind) => and(among(loans.personId, personIds), chosen(table, kind)))
    : debtsWhere(reader, chosen));
  const [today, lookOf] = [reader.today(), await debtLooks(reader, debts)];
  return debts.map((debt) => {
    const balance = balanceOn(debt, today);
    return { debt, balance, look: lookOf(debt, balance.ratePct) };
  });
}

/** An overpayment is owed the other way. */
export async function debtBalances(reader: Reader, personIds?: string[]): Promise<BalanceLine[]> {
  const chosen: DebtFilter = (table, kind) => or(openToday(reader)(table, kind), overpaid(reader)(table, kind));
  const lines: BalanceLine[] = [];
  for (const { debt, look, balance } of await owedOn(reader, chosen, personIds)) {
    const { currency, startDate: date, direction } = debt;
    const { outstanding, owedBack } = balance;
    const side = direction === 'lent' ? 'receivable' : 'payable';
    if (outstanding !== '0') lines.push({ ...look, date, side, money: { amount: outstanding, currency } });
    if (owedBack !== '0')
      lines.push({
        ...look,
        date,
        detail: { key: 'loans.overpaid' },
        side: direction === 'lent' ? 'payable' : 'receivable',
        money: { amount: owedBack, currency },
      });
  }
  return lines;
}

function interestPaidBy(debt: Debt, day: Day) {
  const last = debt.repayments.findLast(({ date }) => date <= day);
  return last ? balanceOn(debt, last.date).interestPaid : '0';
}

/** The part of the period's repayments that went to interest. */
export async function interestFlows(reader: Reader, { from, to }: DayRange): Promise<Flow[]> {
  const paidIn = (events: typeof repayments | typeof renewals, id: SQLiteColumn) =>
    reader.db
      .select({ id })
      .from(events)
      .where(and(live(events), between(events.date, from, to)));
  const debts = await debtsWhere(reader, (table, kind) =>
    or(
      inArray(table.id, paidIn(repayments, repayments[ownerKey(kind)])),
      kind === 'pledge' ? inArray(table.id, paidIn(renewals, renewals.pledgeId)) : undefined,
    ),
  );
  const dayBefore = addDays(from, -1);
  function interestOf(debt: Debt) {
    const amount = subtract(interestPaidBy(debt, to), interestPaidBy(debt, dayBefore));
    return amount === '0' ? [] : { amount, currency: debt.currency };
  }
  return LOAN_DIRECTIONS.flatMap((direction) =>
    totalsByCurrency(debts.filter((debt) => debt.direction === direction).flatMap(interestOf)).map((money): Flow => ({
      ...money,
      label: `loans.interest_${direction}`,
      sign: direction === 'lent' ? '+' : '-',
    })),
  );
}

export async function repaymentReviewItems(reader: Reader): Promise<ReviewItem[]> {
  const debts = await debtsWhere(reader, withSpan(reader, eq(debtSpans.hasStrays, true)));
  const lines = await debtLines(reader, debts);
  return debts.flatMap((debt, index) =>
    strayEvents(debt).map((stray): ReviewItem => {
      const early = stray.date < debt.startDate;
      return {
        id: `${early ? 'early' : 'late'}:${debt.id}:${stray.id}`,
        question: early
          ? { key: 'loans.reviewEarly', values: { day: { day: debt.startDate } } }
          : { key: 'loans.reviewLate', values: { day: { day: debt.closedOn! } } },
        records: [eventLine(debt, stray), lines[index]!],
      };
    }),
  );
}
