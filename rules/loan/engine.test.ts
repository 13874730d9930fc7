import { execFileSync } from 'node:child_process';
import Big from 'big.js';
import fc from 'fast-check';

import cases from '../cases/loans.json';
import plans from '../cases/plans.json';
import { addDays, addMonths, daysBetween } from '../dates';
import { add, subtract, sum } from '../decimal';
import { DAY_COUNTS, INTEREST_TYPES, loanBalance, loanWorking, previewRepayment, RATE_UNITS } from '.';
import { dayNumber, loanCalendar } from './time';
import { fromUnits } from './units';

const SEEDED = { seed: 4, numRuns: 300 };

const amounts = (most) => fc.integer({ min: 1, max: most }).map((paise) => String(paise / 100));
const offsets = fc.oneof(fc.integer({ min: -20, max: 1500 }), fc.constantFrom(0, 30, 60, 360));
const anyLoan = fc
  .record({
    principal: amounts(50_000_000),
    ratePct: fc.constantFrom('0', '0.75', '1.5', '2', '9.125', '24'),
    rateUnit: fc.constantFrom(...RATE_UNITS),
    interestType: fc.constantFrom(...INTEREST_TYPES),
    dayCount: fc.constantFrom(...DAY_COUNTS),
    currency: fc.constantFrom('INR', 'KWD'),
    startDate: fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2010-12-01', days)),
    asOf: offsets,
    closedOn: fc.option(offsets, { freq: 2 }),
    repayments: fc.array(
      fc.record({
        date: offsets,
        amount: fc.oneof(amounts(200_000), amounts(20_000_000)),
        part: fc.constantFrom('interest', 'principal'),
      }),
    ),
  })
  .map((loan) => {
    const on = (days) => addDays(loan.startDate, days);
    const repayments = loan.repayments.map((repayment) => ({ ...repayment, date: on(repayment.date) }));
    return { ...loan, asOf: on(loan.asOf), closedOn: loan.closedOn === null ? null : on(loan.closedOn), repayments };
  });
const holds = (check) =>
  fc.assert(
    fc.property(anyLoan, (loan) => void check(loan)),
    SEEDED,
  );

test.each([...cases, ...plans])('$name', ({ input, expected }) => {
  const plain = Object.entries(expected).map(([figure, amount]) => [figure, Big(amount).toFixed()]);
  expect(loanBalance(input)).toMatchObject(Object.fromEntries(plain));
});

test('principal + interest = repaid + outstanding + written off − overpaid', () =>
  holds((loan) => {
    const { working, outstanding, writtenOff, overpaid } = loanWorking(loan);
    const interest = sum(working.flatMap((step) => (step.kind === 'accrual' ? step.interest : [])));
    const counted = loan.repayments.filter(({ date }) => date <= loan.asOf && date <= (loan.closedOn ?? date));
    const repaid = sum(counted.map(({ amount }) => amount));
    expect(subtract(sum([repaid, outstanding, writtenOff]), overpaid)).toBe(add(loan.principal, interest));
  }));

test('every repayment is split whole, and no figure is negative', () =>
  holds((loan) => {
    const result = loanWorking(loan);
    expect(JSON.stringify(result)).not.toMatch(/[:"]-\d/);
    for (const step of result.working.filter(({ kind }) => kind === 'repayment'))
      expect(sum([step.toInterest, step.toPrincipal, step.overpaid])).toBe(step.repayment.amount);
  }));

test('the order of entry does not matter', () =>
  holds((loan) => {
    const byAmount = [...loan.repayments].sort((a, b) => a.amount - b.amount);
    for (const repayments of [byAmount, loan.repayments.toReversed()])
      expect(loanBalance({ ...loan, repayments })).toEqual(loanBalance(loan));
  }));

test('paying what is shown closes the loan for good', () =>
  holds((any) => {
    const loan = { ...any, closedOn: null, repayments: any.repayments.filter(({ date }) => date <= any.asOf) };
    const { outstanding, overpaid } = loanBalance(loan);
    const repayments = [...loan.repayments, { date: loan.asOf, amount: outstanding, part: 'interest' }];
    const later = loanBalance({ ...loan, repayments, asOf: '2060-01-01' });
    expect(later).toMatchObject({ outstanding: '0', overpaid, endedOn: expect.any(String) });
  }));

test('calendar months are counted from the start, through short months', () => {
  for (const startDate of ['2023-12-31', '2024-01-30', '2024-02-29', '2024-03-01']) {
    const { countedDays } = loanCalendar({ startDate, dayCount: 'calendar', rateUnit: 'monthly' });
    for (let days = 0, months = 0; days < 800; days++) {
      const day = addDays(startDate, days);
      if (day === addMonths(startDate, months + 1)) months++;
      expect(countedDays(dayNumber(day))).toBe(months * 30 + daysBetween(addMonths(startDate, months), day));
    }
  }
});

// Jest cannot change its own zone. Samoa's calendar has no 30 December 2011, which these loans run through.
test('results are the same in every time zone', () => {
  const loans = fc.sample(anyLoan, { ...SEEDED, numRuns: 40 });
  const zones = ['Asia/Kolkata', 'America/Sao_Paulo', 'Pacific/Apia', 'Pacific/Kiritimati'];
  const script = `
    const { loanWorking } = require(${JSON.stringify(__dirname)});
    const { loans, zones } = JSON.parse(require('fs').readFileSync(0, 'utf8'));
    console.log(JSON.stringify(zones.map((zone) => {
      process.env.TZ = zone;
      return { offset: new Date(2012, 0).getTimezoneOffset(), positions: loans.map(loanWorking) };
    })));`;
  const input = JSON.stringify({ loans, zones });
  const results = JSON.parse(
    execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], { input, encoding: 'utf8' }),
  );
  expect(results).toEqual([-330, 120, -840, -840].map((offset) => ({ offset, positions: loans.map(loanWorking) })));
});

test('a preview sees only what comes before the repayment, and not the one being edited', () => {
  const paid = (id, date, amount) => ({ id, date, amount, part: 'interest' });
  const loan = { ...cases[0].input, repayments: [paid('a', '2025-03-02', '500'), paid('b', '2025-03-02', '900')] };
  expect(previewRepayment(loan, '2025-03-02').due.outstanding).toBe('9000');
  expect(previewRepayment(loan, '2025-01-31').due.outstanding).toBe('10200');
  expect(previewRepayment(loan, '2025-03-02', 'b').due.outstanding).toBe('9900');
  expect(previewRepayment(loan, '2025-03-02', 'a').split({ amount: '10500', part: 'interest' })).toMatchObject({
    toInterest: '400',
    toPrincipal: '10000',
    overpaid: '100',
  });
});

describe('a loan that compounds for two centuries', () => {
  const loan = {
    principal: '999999999999.999',
    currency: 'KWD',
    rateUnit: 'monthly',
    interestType: 'compound',
    dayCount: 'days30',
    startDate: '1900-01-01',
    asOf: addDays('1900-01-01', 2400 * 30),
    repayments: [],
  };

  test.each(['0.00000001', '2.34567891', '999.99999999'])('is right to the last fils at %s%%', (ratePct) => {
    const hundred = 10n ** 10n;
    const [top, bottom] = [(hundred + BigInt(ratePct.replace('.', ''))) ** 2400n, hundred ** 2400n];
    const fils = (999999999999999n * top + bottom / 2n) / bottom;
    expect(loanBalance({ ...loan, ratePct }).outstanding).toBe(fromUnits(fils, 3));
  });
});
