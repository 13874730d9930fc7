import { countdown } from '@/rules/dues';
import { goldPhrase } from '@/rules/gold';
import { isInterestFree, loanBalance, loanWorking, ratePhrase, spokenRate, type LoanBalance } from '@/rules/loan';
import type { Reader } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import type { Day } from '@/types/calendar';
import type { Fact } from '@/types/working';

import { findDebt, type Debt } from './debts';
import { repaymentLine } from './lines';
import { workingLines } from './working';

export type DebtStatus = 'open' | 'overdue' | 'settled' | 'writtenOff' | 'redeemed' | 'lapsed';

export function debtStatus({ kind, dueDate }: Debt, { endedOn, writtenOff }: LoanBalance, asOf: Day): DebtStatus {
  if (!endedOn) return dueDate && dueDate < asOf ? 'overdue' : 'open';
  if (writtenOff !== '0') return kind === 'loan' ? 'writtenOff' : 'lapsed';
  return kind === 'loan' ? 'settled' : 'redeemed';
}

function termsOf(debt: Debt, runningOn: Day | null) {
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
  if (isInterestFree(debt)) terms.push({ label: 'loans.rate', value: ratePhrase(debt) });
  else {
    terms.push(
      { label: 'loans.rate', value: spokenRate(debt, debt.currency) },
      { label: 'loans.method', value: [{ key: `loans.${debt.interestType}` }, { key: `loans.${debt.dayCount}` }] },
    );
  }
  return terms;
}

/** All that the page or the statement of a loan or a pledge shows, as of today or another day. `null` if it is gone. */
export async function debtDetail(reader: Reader, { id, asOf = reader.today() }: { id: string; asOf?: Day }) {
  const debt = await findDebt(reader, id);
  if (!debt) return null;
  const { working: steps, ...balance } = loanWorking({ ...debt, asOf });
  const countedTo = debt.closedOn && debt.closedOn < asOf ? debt.closedOn : asOf;
  const today = reader.today();
  const status = debtStatus(debt, balance, asOf);
  return {
    debt,
    asOf,
    balance,
    status,
    /** Whether it is still running today, whatever day is being looked at. */
    running: !debt.closedOn && !(asOf === today ? balance : loanBalance({ ...debt, asOf: today })).endedOn,
    person: (await peopleById(reader, [debt.personId])).get(debt.personId ?? '') ?? null,
    terms: termsOf(debt, status === 'open' ? asOf : null),
    working: workingLines(debt, balance, steps, asOf),
    /** Repayments dated after `asOf` or after the closure, which are not in the working. */
    uncounted: debt.repayments.filter(({ date }) => date > countedTo).map((late) => repaymentLine(debt, late)),
  };
}

export type DebtDetail = NonNullable<Awaited<ReturnType<typeof debtDetail>>>;
