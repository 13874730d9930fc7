import type { TextKey } from '@/locales';
import type { Words } from '@/locales/words';
import { ON_CREDIT } from '@/schema';
import type { Reader } from '@/services/db/types';
import { accountNamer } from '@/services/money/accounts';
import { countCashBook, wholeCashBook } from '@/services/money/cashBook';
import { describeFilter } from '@/services/money/describeFilter';
import type { TransactionFilter } from '@/services/money/filter';
import type { Phrase } from '@/types/phrase';

import type { Listed } from './hooks';

const HEADINGS: TextKey[] = [
  'common.date',
  'printing.details',
  'common.note',
  'money.cameIn',
  'money.wentOut',
  'money.notMoved',
  'exporting.of_currency',
  'common.account',
];

/** Headings, then a row for each line. The columns Came in and Went out add up to the totals on the screen. */
async function cashBookGrid(reader: Reader, filter: TransactionFilter, { t, say }: Words) {
  const lines = await wholeCashBook(reader, filter);
  const nameOf = await accountNamer(
    reader,
    lines.map(({ account }) => account),
  );
  return [
    HEADINGS.map((key) => t(key)),
    ...lines.map(({ date, title, detail, money, sign, account }) => [
      date,
      say(title),
      say(detail),
      ...['+', '-', undefined].map((column) => (column === sign ? money.amount : '')),
      money.currency,
      account === ON_CREDIT ? '' : say(nameOf(account)),
    ]),
  ];
}

/** A list's filter in words, and the cash book if the list is that. It belongs to no table: every area has lines in it. */
export async function underFilter(reader: Reader, { filter, cashBook }: Listed & { filter?: TransactionFilter }) {
  if (!filter) return undefined;
  const view = {
    title: { key: 'money.cashBook' } satisfies Phrase,
    count: () => countCashBook(reader, filter),
    grid: (words: Words) => cashBookGrid(reader, filter, words),
  };
  return { words: await describeFilter(reader, filter), view: cashBook ? view : undefined };
}
