import plans from '../cases/plans.json';
import { addDays, addMonths } from '../dates';
import { sum } from '../decimal';
import { balanceOn, instalmentCost, loanBalance, loanSchedule, nextDue, paymentsUpTo, suggestedInstalment } from '.';

const named = (name) => plans.find((each) => each.name.startsWith(name)).input;
const planned = plans.filter(({ input }) => input.plan);

test('5,00,000 at 12% a year for 60 months is 11,122.22 a month, and the last is whatever is left', () => {
  const loan = { ...named('EMI: the first'), repayments: [] };
  expect(suggestedInstalment(loan, loan.plan)).toBe('11122.22');
  const turns = loanSchedule(loan, loan.startDate);
  expect([turns.length, turns[58].amount]).toEqual([60, '11122.22']);
  expect(turns[59].amount).toBe(loanBalance(named('EMI: the last')).due);
});

test('8,500 repaid as ten weekly 1,000s costs about 160% a year', () => {
  const loan = named('kandhu: 8,500');
  expect(instalmentCost(loan, loan.plan)).toEqual({ total: '10000', charge: '1500', yearlyPct: 160 });
  expect(suggestedInstalment(loan, { ...loan.plan, count: 3 })).toBe('2833.33');
});

test.each([
  ['two months behind', { date: '2026-02-05', number: 2, amount: '800', oldest: '400', behind: 2 }],
  ['one of the two is paid', { date: '2026-03-05', number: 2, amount: '400', behind: 1 }],
  ['nothing is due before', { date: '2026-02-05', number: 1, amount: '400', behind: 0 }],
  ['monthly interest paid three days early', { date: '2026-04-05', number: 3, amount: '200', behind: 0 }],
  ['kandhu, two of four', { date: '2026-01-26', number: 4, amount: '2000', oldest: '1000', behind: 2 }],
  ['all the interest is due once', { date: '2026-01-20', amount: '200' }],
])('what is next due: %s', (name, expected) => {
  expect(nextDue(named(name), named(name).asOf)).toMatchObject(expected);
});

test('what is left of the turns that have fallen adds up to what is due', () => {
  for (const { name, input } of planned) {
    const left = sum(loanSchedule(input, input.asOf, input.asOf).map((turn) => turn.left));
    expect([name, left]).toEqual([name, loanBalance(input).due]);
  }
});

test('the first unpaid turn is the same on any day after the last event', () => {
  for (const { name, input } of planned.filter(({ input }) => !input.closedOn)) {
    const last = [input.startDate, ...[...input.repayments, ...input.changes].map(({ date }) => date)].sort().at(-1);
    for (const days of [1, 45, 400])
      expect([name, nextDue(input, addDays(last, days))?.date]).toEqual([name, nextDue(input, last)?.date]);
  }
});

test('nothing is due on the day that a loan is paid up to', () => {
  for (const { name, input } of planned.filter(
    ({ input }) => !(input.charge && input.plan.kind === 'monthlyInterest'),
  )) {
    // A top-up after the last instalment is due at once.
    const changes = input.changes.filter(({ extra }) => !extra || input.plan.kind === 'monthlyInterest');
    const [loan, day] = [{ ...input, changes, closedOn: null, repayments: [] }, addMonths(input.startDate, 14)];
    expect([name, balanceOn({ ...loan, repayments: paymentsUpTo(loan, day) }, day)]).toMatchObject([
      name,
      { due: '0', overpaid: '0', paidAhead: '0' },
    ]);
  }
});
