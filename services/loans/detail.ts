import { addMonths } from '@/rules/dates';
import { countdown } from '@/rules/dues';
import { goldPhrase } from '@/rules/gold';
import {
  balanceOn,
  behindPhrase,
  instalmentCost,
  isInterestFree,
  loanSchedule,
  loanWorking,
  nextDue,
  planPhrase,
  spokenRate,
  type LoanBalance,
} from '@/rules/loan';
import type { Reader } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import type { Day } from '@/types/calendar';
import type { Fact } from '@/types/working';

import { findDebt, repaymentsMade, type Debt } from './debts';
import { planAnswer } from './dues';
import { debtLooks, eventLine } from './lines';
import { questionAbout } from './questions';
import { workingLines } from './working';

export type DebtStatus = 'open' | 'overdue' | 'settled' | 'writtenOff' | 'redeemed' | 'lapsed';

export function debtStatus({ kind, dueDate, closedOn }: Debt, balance: LoanBalance, asOf: Day): DebtStatus {
  if (!balance.endedOn) return dueDate && dueDate < asOf ? 'overdue' : 'open';
  if (balance.endedOn === closedOn && balance.writtenOff !== '0') return kind === 'loan' ? 'writtenOff' : 'lapsed';
  return kind === 'loan' ? 'settled' : 'redeemed';
}

function termsOf(debt: Debt, { ratePct }: LoanBalance, runningOn: Day | null) {
  const { plan, currency } = debt;
  const rate = { ...debt, ratePct };
  const terms: Fact[] = [];
  if (debt.kind === 'pledge') {
    terms.push({ label: 'common.weight', value: goldPhrase(debt.weightGrams) });
    if (debt.receiptNumber) terms.push({ label: 'loans.receipt', value: debt.receiptNumber });
  }
  if (debt.dueDate)
    terms.push({
      label: 'loans.dueDate',
      value: [{ day: debt.dueDate }, runningOn && countdown(debt.dueDate, runningOn)],
    });
  if (plan) terms.push({ label: 'loans.of_planKind', value: planPhrase(plan, currency) });
  const cost = debt.charge && plan?.kind === 'instalments' && instalmentCost(debt, plan);
  terms.push({
    label: 'loans.rate',
    value:
      cost && isInterestFree(rate)
        ? { key: 'loans.aboutYearly', values: { rate: cost.yearlyPct } }
        : spokenRate(rate, currency),
  });
  if (!isInterestFree(rate))
    terms.push({
      label: 'loans.method',
      value: [{ key: `loans.${debt.interestType}` }, { key: `loans.${debt.dayCount}` }],
    });
  return terms;
}

/** All that the page or the statement of a loan or a pledge shows, as of today or another day. `null` if it is gone. */
export async function debtDetail(reader: Reader, { id, asOf = reader.today() }: { id: string; asOf?: Day }) {
  const debt = await findDebt(reader, id);
  if (!debt) return null;
  const repayments = repaymentsMade(debt);
  const { working: steps, ...balance } = loanWorking({ ...debt, repayments, asOf });
  const countedTo = debt.closedOn && debt.closedOn < asOf ? debt.closedOn : asOf;
  const today = reader.today();
  const now = asOf === today ? balance : balanceOn(debt, today);
  const status = debtStatus(debt, balance, asOf);
  const next = nextDue(debt, asOf);
  const working = workingLines(debt, balance, steps, asOf);
  if (next?.behind)
    working.push({
      id: 'behind',
      title: behindPhrase(debt, next.behind),
      notes: [{ key: 'loans.since', values: { day: { day: next.date } } }, { key: 'loans.partOfTotal' }],
      money: { amount: next.amount, currency: debt.currency },
      sum: 'subtotal',
    });
  return {
    debt,
    asOf,
    balance,
    status,
    /** Whether it is still running today, whatever day is being looked at. */
    running: !debt.closedOn && !now.endedOn,
    next,
    answer: asOf === today ? planAnswer(debt, next) : null,
    question: questionAbout(debt, now),
    person: (await peopleById(reader, [debt.personId])).get(debt.personId ?? '') ?? null,
    terms: termsOf(debt, balance, status === 'open' ? asOf : null),
    working,
    /** Events dated after `asOf` or after the closure, which are not in the working. */
    uncounted: [...debt.changes.filter(({ ofRenewal }) => !ofRenewal), ...repayments]
      .filter(({ date }) => date > countedTo)
      .map((late) => eventLine(debt, late)),
  };
}

export type DebtDetail = NonNullable<Awaited<ReturnType<typeof debtDetail>>>;

/** Every instalment, or the months of interest up to a year ahead. */
export const scheduleOf = (debt: Debt, asOf: Day) =>
  loanSchedule(debt, asOf, debt.plan?.kind === 'monthlyInterest' ? addMonths(asOf, 12) : undefined).map((turn) => ({
    ...turn,
    state: turn.left === '0' ? ('paid' as const) : turn.date < asOf ? ('behind' as const) : ('coming' as const),
  }));

export async function debtSchedule(reader: Reader, id: string) {
  const debt = await findDebt(reader, id);
  if (!debt) return null;
  const { plan, currency } = debt;
  return {
    name: (await debtLooks(reader, [debt]))(debt).title,
    plan,
    currency,
    turns: scheduleOf(debt, reader.today()),
  };
}
