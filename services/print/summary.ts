import { convertTotals } from '@/rules/conversion';
import { rangeOf, spanOf } from '@/rules/dates';
import { homeFirst } from '@/rules/money';
import { periodPhrase } from '@/rules/periods';
import type { Reader } from '@/services/db/types';
import { flows } from '@/services/feeds';
import { owedTotals } from '@/services/worth/owed';
import { periodSummary, type PeriodSummary } from '@/services/money/periodSummary';
import { ratesInto } from '@/services/money/rates';
import { totalsOverTime, type CurrencySummary, type Totals } from '@/services/money/summary';
import { readSettings } from '@/services/settings';
import type { Period } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import {
  amountTable,
  AMOUNT,
  balancesOn,
  DETAILS,
  TOTAL,
  type Printout,
  type PrintoutColumn,
  type PrintoutRow,
  type PrintoutTable,
} from './printout';

const FIGURES = [
  ['income', 'common.income'],
  ['expense', 'common.expense'],
  ['net', 'money.net'],
] as const;
const HEADLINES = [FIGURES[0], FIGURES[1], ['left', 'money.left']] as const;
const TOTALS_COLUMNS: PrintoutColumn[] = [
  { heading: 'money.span' },
  ...FIGURES.map(([, heading]) => ({ heading, look: 'figure' as const })),
];

const totalsRow = (label: Phrase, totals: Totals): PrintoutRow => ({
  cells: [label, ...FIGURES.map(([figure]) => ({ amount: totals[figure], currency: totals.currency }))],
});

function categoryTables({ currency, categories, ...totals }: CurrencySummary, code: Phrase) {
  return (['income', 'expense'] as const).map((kind) => {
    const lines = categories
      .filter((each) => each.kind === kind)
      .map(({ title, amount }) => ({ title, money: { amount, currency } }));
    const total = { title: TOTAL, money: { amount: totals[kind], currency }, sum: 'total' as const };
    return amountTable([{ key: `common.${kind}` }, code], lines.length > 0 ? [...lines, total] : []);
  });
}

const comparisonTables = ({ comparisons }: PeriodSummary, code: Phrase) =>
  comparisons.map(({ period, facts }): PrintoutTable => ({
    title: [{ key: 'money.comparedWith', values: { period: periodPhrase(period) } }, code],
    columns: [DETAILS, AMOUNT],
    rows: facts.map(({ label, value }) => ({ cells: [{ key: label }, value] })),
  }));

export async function summary(reader: Reader, period: Period): Promise<Printout> {
  const { currency: home } = await readSettings(reader);
  const all = homeFirst(await periodSummary(reader, period), home);
  const steps = spanOf(period) === 'month' ? [] : await totalsOverTime(reader, period);
  const codeOf = ({ currency }: Totals) => (all.length > 1 ? currency : '');

  function overTime(totals: Totals): PrintoutTable {
    const rows = steps
      .filter(({ currency }) => currency === totals.currency)
      .map((step) => totalsRow(periodPhrase(step.period), step));
    if (rows.length > 0) rows.push({ ...totalsRow(TOTAL, totals), look: 'total' });
    return {
      title: [{ key: period ? 'money.byMonth' : 'money.byYear' }, codeOf(totals)],
      columns: TOTALS_COLUMNS,
      rows,
    };
  }

  const rates = (await ratesInto(reader, home)).filter((rate) =>
    all.some(({ currency }) => currency === rate.fromCurrency),
  );
  const converted = rates.length > 0 ? convertTotals(all, home, rates) : null;
  const notes = rates.map(({ fromCurrency: from, rate, date }): Phrase => [
    { key: 'money.rateLine', values: { from, to: home, rate } },
    { day: date },
  ]);
  const interest = (await flows(reader, rangeOf(period))).map(({ label, sign, ...money }) => ({
    title: { key: label },
    money,
    sign,
  }));
  const owed = homeFirst(await owedTotals(reader), home).flatMap((totals) =>
    (['receivable', 'payable'] as const).map((side) => ({
      title: { key: `common.${side}` as const },
      money: { amount: totals[side], currency: totals.currency },
    })),
  );

  return {
    title: 'printing.summary',
    subject: periodPhrase(period),
    figures: all.flatMap((totals) =>
      HEADLINES.map(([figure, key]) => ({
        label: { key },
        value: { amount: totals[figure], currency: totals.currency },
      })),
    ),
    tables: [
      ...all.flatMap((totals) => [
        amountTable([{ key: 'money.toLeft' }, codeOf(totals)], totals.working),
        ...comparisonTables(totals, codeOf(totals)),
        ...categoryTables(totals, codeOf(totals)),
        overTime(totals),
      ]),
      {
        title: { key: 'money.converted', values: { currency: home } },
        columns: TOTALS_COLUMNS,
        rows: converted ? [totalsRow([periodPhrase(period), ...notes], converted)] : [],
      },
      amountTable({ key: 'money.interest' }, interest),
      amountTable(balancesOn(reader.today()), owed),
    ],
  };
}
