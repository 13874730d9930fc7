import { and, between, eq, inArray } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { subtract } from '@/rules/decimal';
import { loanBalance } from '@/rules/loan';
import { totalsByCurrency } from '@/rules/money';
import { debtSpans, LOAN_DIRECTIONS, loans, repayments } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem, BalanceLine, ReviewItem, Flow } from '@/types/feeds';

import { debtsOfKind, debtsWhere, openToday, ownerKey, strayRepayments, withSpan, type Debt } from './debts';
import { debtLines, debtLooks, repaymentLine } from './lines';

/** Those of the debts on which something is outstanding today. */
async function owing(reader: Reader, debts: Debt[]) {
  const asOf = reader.today();
  const lookOf = await debtLooks(reader, debts);
  return debts
    .map((debt) => ({
      debt,
      look: lookOf(debt),
      money: { amount: loanBalance({ ...debt, asOf }).outstanding, currency: debt.currency },
    }))
    .filter(({ money }) => money.amount !== '0');
}

export async function debtBalances(reader: Reader, personIds?: string[]): Promise<BalanceLine[]> {
  const open = openToday(reader);
  const debts = await (personIds
    ? debtsOfKind(reader, 'loan', (table, kind) => and(among(loans.personId, personIds), open(table, kind)))
    : debtsWhere(reader, open));
  return (await owing(reader, debts)).map(({ debt, look, money }) => ({
    ...look,
    money,
    date: debt.startDate,
    side: debt.direction === 'lent' ? 'receivable' : 'payable',
  }));
}

export async function debtsDue(reader: Reader, { from, to }: DayRange): Promise<AgendaItem[]> {
  const open = openToday(reader);
  const debts = await debtsWhere(reader, (table, kind) => and(open(table, kind), between(table.dueDate, from, to)));
  return (await owing(reader, debts)).map(({ debt, look, money }) => ({
    ...look,
    money,
    kind: 'due',
    date: debt.dueDate!,
    detail: debt.kind === 'pledge' ? [{ key: 'loans.pledge' }, debt.lender] : { key: `loans.${debt.direction}` },
  }));
}

function interestPaidBy(debt: Debt, day: Day) {
  const last = debt.repayments.findLast(({ date }) => date <= day);
  return last ? loanBalance({ ...debt, asOf: last.date }).interestPaid : '0';
}

/** The part of the period's repayments that went to interest. */
export async function interestFlows(reader: Reader, { from, to }: DayRange): Promise<Flow[]> {
  const inPeriod = and(live(repayments), between(repayments.date, from, to));
  const debts = await debtsWhere(reader, (table, kind) =>
    inArray(
      table.id,
      reader.db
        .select({ id: repayments[ownerKey(kind)] })
        .from(repayments)
        .where(inPeriod),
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
    strayRepayments(debt).map((stray): ReviewItem => {
      const early = stray.date < debt.startDate;
      return {
        id: `${early ? 'early' : 'late'}:${debt.id}:${stray.id}`,
        question: early
          ? { key: 'loans.reviewEarly', values: { day: { day: debt.startDate } } }
          : { key: 'loans.reviewLate', values: { day: { day: debt.closedOn! } } },
        records: [repaymentLine(debt, stray), lines[index]!],
      };
    }),
  );
}
