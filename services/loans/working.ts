// Puts the engine's steps into words.
import type { TextKey } from '@/locales';
import { abs, signOf, subtract } from '@/rules/decimal';
import { balanceOn, type Accrual, type LoanBalance, type LoanTerms, type Split, type Step } from '@/rules/loan';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import type { WorkingLine } from '@/types/working';

import type { Debt, DebtChange, Repayment } from './debts';
import { eventLook } from './lines';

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

/** Calendar months are named as they are charged, so that the title agrees with the sum under it. */
function timePhrase({ dayCount }: LoanTerms, countedDays: number): Phrase {
  const whole = dayCount === 'calendar' ? Math.floor(countedDays / 30) : 0;
  const odd = countedDays - whole * 30;
  const months: Phrase = { key: 'loans.months', values: { count: whole } };
  const days: Phrase = { key: 'loans.days', values: { count: odd } };
  return !whole ? days : odd ? { key: 'loans.monthsThenDays', values: { months, days } } : months;
}

function accrualLine(debt: Debt, { from, to, countedDays, balance, ratePct: rate, interest }: Accrual): WorkingLine {
  const { currency } = debt;
  const time = timeFactor(debt, countedDays);
  return {
    id: to,
    title: { key: 'loans.interestFor', values: { time: timePhrase(debt, countedDays) } },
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

/** A signed amount as a line of the sum, or no line for zero. */
const figureLines = ({ currency }: Debt, id: string, key: TextKey, amount: Decimal, day?: Day | null): WorkingLine[] =>
  signOf(amount) === 0
    ? []
    : [
        {
          id: `${id} ${key}`,
          title: { key },
          notes: day ? [{ day }] : undefined,
          money: { amount: abs(amount), currency },
          sign: signOf(amount) < 0 ? '-' : '+',
        },
      ];

function splitLines(debt: Debt, split: Split<Repayment>): WorkingLine[] {
  const { currency } = debt;
  const { id, date, amount, part, renewedTo, agreedInterest } = split.repayment;
  const notes: Phrase[] = [{ day: date }];
  if (renewedTo) notes.push({ key: 'loans.renewedTo', values: { day: { day: renewedTo } } });
  else if (part !== 'interestOnly') notes.push(parts(currency, split.toInterest, split.toPrincipal, split.overpaid));
  const { title, link } = eventLook(debt, split.repayment);
  const paid: WorkingLine = { id, title, link, notes, money: { amount, currency }, sign: '-' };
  if (!agreedInterest && split.kept === '0') return [paid];
  return [
    ...figureLines(debt, id, 'loans.agreedDifference', split.agreedDifference, date),
    paid,
    ...figureLines(debt, id, 'loans.keptAsInterest', split.kept, date),
    ...figureLines(debt, id, 'loans.writtenOff', `-${split.writtenOff}`, date),
  ];
}

function leftLine({ currency }: Debt, { repayment, interestLeft, principalLeft, outstanding }: Split<Repayment>) {
  const mixed = interestLeft !== '0';
  return {
    id: `${repayment.id} left`,
    title: { key: mixed ? 'loans.outstanding' : 'loans.principalLeft' },
    notes: mixed ? [{ day: repayment.date }, parts(currency, interestLeft, principalLeft)] : undefined,
    money: { amount: outstanding, currency },
    sum: 'subtotal',
  } satisfies WorkingLine;
}

/** A line of the sum, or a new rate, which has no amount. The first note of any is its date. */
export type DebtWorkingLine = WorkingLine | (Pick<WorkingLine, 'id' | 'title' | 'notes' | 'link'> & Unsummed);
type Unsummed = Partial<Record<'money' | 'sign' | 'sum', undefined>>;

function changeLine(debt: Debt, change: DebtChange, isReturn: boolean): DebtWorkingLine {
  const line = { id: `${change.id} change`, ...eventLook(debt, change), notes: [{ day: change.date }] };
  if (isReturn) line.title = { key: 'loans.overpaidReturned' };
  return change.extra ? { ...line, money: { amount: change.extra, currency: debt.currency }, sign: '+' } : line;
}

/** From the principal to what is outstanding. The lines that are not sums add up to the last one exactly. */
export function workingLines(
  debt: Debt,
  balance: LoanBalance,
  steps: readonly Step<Repayment, DebtChange>[],
  asOf: Day,
) {
  const { currency, startDate } = debt;
  const lines: DebtWorkingLine[] = [
    {
      id: 'principal',
      title: { key: `loans.principal_${debt.direction}` },
      notes: [{ day: startDate }],
      money: { amount: debt.principal, currency },
    },
    ...figureLines(debt, 'start', 'loans.of_charge', debt.charge ?? '0', startDate),
  ];
  const last = steps.at(-1);
  let closedWith = balance.writtenOff;
  for (const step of steps) {
    if (step.kind === 'accrual') lines.push(accrualLine(debt, step));
    else if (step.kind === 'change') lines.push(changeLine(debt, step.change, step.isReturn));
    else {
      lines.push(...splitLines(debt, step));
      if (step !== last && step.outstanding !== '0' && step.repayment.part !== 'interestOnly')
        lines.push(leftLine(debt, step));
      if (step.writtenOff !== '0') closedWith = subtract(closedWith, step.writtenOff);
    }
  }
  lines.push(
    ...figureLines(debt, 'end', 'loans.paidAhead', balance.paidAhead),
    ...figureLines(debt, 'end', 'loans.overpaid', balance.overpaid),
  );
  if (debt.closedOn && debt.closedOn <= asOf) {
    const { paidAhead } = balanceOn({ ...debt, closedOn: null }, debt.closedOn);
    lines.push(
      ...figureLines(debt, 'end', 'loans.keptAsInterest', paidAhead, debt.closedOn),
      ...figureLines(
        debt,
        'end',
        debt.kind === 'loan' ? 'loans.writtenOff' : 'loans.lapsed',
        `-${closedWith}`,
        debt.closedOn,
      ),
    );
  }
  lines.push({
    id: 'total',
    title: { key: 'loans.totalDue' },
    notes: [{ day: balance.endedOn ?? asOf }],
    money: { amount: balance.outstanding, currency },
    sum: 'total',
  });
  return lines;
}
