// The Summary: from income and expense to what is left, and beside earlier periods.
import { shiftPeriod, spanOf } from '@/rules/dates';
import { abs, signOf, subtract } from '@/rules/decimal';
import { MOVEMENT_KINDS, ON_CREDIT } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { Period } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import type { Fact, WorkingLine } from '@/types/working';

import type { Sum } from './monthlySums';
import { movementTitle } from './movements';
import { byCurrency, cashOf, earnedAndSpent, readShares, totalsOf } from './summary';
import { sumOf, sumsOf } from './sums';

const STEPS_BACK = { month: [-1, -12], year: [-1], all: [] };
const NOTHING_MOVED: Phrase[] = [{ key: 'money.nothingMoved' }];

function workingOf(currency: string, sums: Sum[]): WorkingLine[] {
  const line = (title: Phrase, amount: Decimal, sign?: '+' | '-') => ({ title, sign, money: { amount, currency } });
  const { income, expense, net } = totalsOf(currency, sums);
  const { cameIn, wentOut, left } = cashOf(currency, sums);
  const onCredit = totalsOf(
    currency,
    sums.filter(({ account }) => account === ON_CREDIT),
  );
  const steps = [
    { ...line({ key: 'money.onCredit_income' }, onCredit.income, '-'), notes: NOTHING_MOVED },
    { ...line({ key: 'money.onCredit_expense' }, onCredit.expense, '+'), notes: NOTHING_MOVED },
    ...(['+', '-'] as const).flatMap((sign) =>
      MOVEMENT_KINDS.filter((kind) => kind !== 'transfer').map((kind) =>
        line(
          movementTitle({ kind, sign }),
          sumOf(sums.filter((part) => part.kind === kind && part.sign === sign)),
          sign,
        ),
      ),
    ),
  ].filter(({ money }) => money.amount !== '0');
  const lines: Omit<WorkingLine, 'id'>[] = [
    line({ key: 'common.income' }, income, '+'),
    line({ key: 'common.expense' }, expense, '-'),
    ...(steps.length > 0 ? [{ ...line({ key: 'money.net' }, net), sum: 'subtotal' as const }, ...steps] : []),
    {
      ...line({ key: 'money.left' }, left),
      sum: 'total',
      notes:
        steps.length > 0
          ? [
              {
                key: 'money.inLessOut',
                values: { in: { amount: cameIn, currency }, out: { amount: wentOut, currency } },
              },
            ]
          : [],
    },
  ];
  return lines.map((each, index) => ({ ...each, id: String(index) }));
}

const COMPARED = [
  ['income', 'common.income'],
  ['expense', 'common.expense'],
  ['left', 'money.left'],
] as const;

function compared(currency: string, ...periods: [now: Sum[], then: Sum[]]): Fact[] {
  const [now, then] = periods.map((sums) => ({ ...totalsOf(currency, sums), ...cashOf(currency, sums) }));
  return COMPARED.map(([figure, label]) => {
    const change = subtract(now![figure], then![figure]);
    const values = { change: { amount: abs(change), currency }, then: { amount: then![figure], currency } };
    const key = change === '0' ? 'money.sameAsThen' : signOf(change) > 0 ? 'money.moreThanThen' : 'money.lessThanThen';
    return { label, value: { key, values } };
  });
}

export async function periodSummary(reader: Reader, period: Period) {
  const sharesOf = await readShares(reader);
  const earlier = await Promise.all(
    STEPS_BACK[spanOf(period)]
      .map((steps) => shiftPeriod(period, steps))
      .map(async (other) => ({ other, sums: new Map(byCurrency(await sumsOf(reader, { period: other }))) })),
  );
  return byCurrency(await sumsOf(reader, { period })).map(([currency, sums]) => ({
    ...totalsOf(currency, sums),
    ...cashOf(currency, sums),
    categories: sharesOf(earnedAndSpent(sums)),
    working: workingOf(currency, sums),
    comparisons: earlier.flatMap(({ other, sums: then }) =>
      then.has(currency) ? { period: other, facts: compared(currency, sums, then.get(currency)!) } : [],
    ),
  }));
}

export type PeriodSummary = Awaited<ReturnType<typeof periodSummary>>[number];
