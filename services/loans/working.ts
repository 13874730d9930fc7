// Puts the engine's steps into words.
import type { Accrual, LoanBalance, LoanTerms, Split, Step } from '@/rules/loan';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import type { WorkingLine } from '@/types/working';

import type { Debt, Repayment } from './debts';
import { repaymentLink } from './lines';

/** What the rate is multiplied by, as a person would key it into a calculator. */
function timeFactor({ dayCount, rateUnit }: LoanTerms, days: number): Phrase {
  const monthly = rateUnit === 'monthly';
  if (dayCount === 'days30') return `${days} ÷ ${monthly ? 30 : 360}`;
  if (dayCount === 'days365') return `${monthly ? '12 × ' : ''}${days} ÷ 365`;
  const [count, odd] = [Math.floor(days / 30), days % 30];
  const whole: Phrase = { key: 'loans.months', values: { count } };
  const months: Phrase = !count ? `${odd} ÷ 30` : odd ? { key: 'loans.monthsAndDays', values: { whole, odd } } : whole;
  return monthly ? months : { key: 'loans.twelfths', values: { months } };
}

function accrualLine(debt: Debt, { from, to, days, countedDays, balance, interest }: Accrual): WorkingLine {
  const { currency, ratePct: rate } = debt;
  const time = timeFactor(debt, countedDays);
  return {
    id: to,
    title: { key: 'loans.interestFor', values: { count: days } },
    notes: [
      { key: 'loans.span', values: { from: { day: from }, to: { day: to } } },
      { key: 'loans.formula', values: { balance: { amount: balance, currency }, rate, time } },
    ],
    money: { amount: interest, currency },
    sign: '+',
  };
}

/** Interest ₹400 + principal ₹100 */
const parts = (currency: string, interest: Decimal, principal: Decimal, overpaid = '0'): Phrase => ({
  key: overpaid === '0' ? 'loans.split' : 'loans.splitOverpaid',
  values: {
    interest: { amount: interest, currency },
    principal: { amount: principal, currency },
    overpaid: { amount: overpaid, currency },
  },
});

const splitLine = ({ id, direction, currency }: Debt, split: Split<Repayment>): WorkingLine => ({
  id: split.repayment.id,
  title: { key: `loans.repaid_${direction}` },
  notes: [{ day: split.repayment.date }, parts(currency, split.toInterest, split.toPrincipal, split.overpaid)],
  money: { amount: split.repayment.amount, currency },
  sign: '-',
  link: repaymentLink(id, split.repayment.id),
});

const leftLine = ({ currency }: Debt, split: Split<Repayment>): WorkingLine => ({
  id: `${split.repayment.id} left`,
  title: { key: split.interestLeft === '0' ? 'loans.principalLeft' : 'loans.outstanding' },
  notes: split.interestLeft === '0' ? undefined : [parts(currency, split.interestLeft, split.principalLeft)],
  money: { amount: split.outstanding, currency },
  sum: 'subtotal',
});

/** From the principal to what is outstanding. The lines that are not sums add up to the last one exactly. */
export function workingLines(debt: Debt, balance: LoanBalance, steps: readonly Step<Repayment>[], asOf: Day) {
  const line = (
    name: 'principal_lent' | 'principal_borrowed' | 'overpaid' | 'writtenOff' | 'lapsed' | 'totalDue',
    amount: Decimal,
    day?: Day | null,
  ): WorkingLine => ({
    id: name,
    title: { key: `loans.${name}` },
    notes: day ? [{ day }] : undefined,
    money: { amount, currency: debt.currency },
  });

  const lines = [line(`principal_${debt.direction}`, debt.principal, debt.startDate)];
  const last = steps.at(-1);
  for (const step of steps) {
    if (step.kind === 'accrual') lines.push(accrualLine(debt, step));
    else if (step === last || step.outstanding === '0') lines.push(splitLine(debt, step));
    else lines.push(splitLine(debt, step), leftLine(debt, step));
  }
  if (balance.overpaid !== '0') lines.push({ ...line('overpaid', balance.overpaid), sign: '+' });
  if (balance.writtenOff !== '0')
    lines.push({
      ...line(debt.kind === 'loan' ? 'writtenOff' : 'lapsed', balance.writtenOff, debt.closedOn),
      sign: '-',
    });
  lines.push({ ...line('totalDue', balance.outstanding, balance.endedOn ?? asOf), sum: 'total' });
  return lines;
}
