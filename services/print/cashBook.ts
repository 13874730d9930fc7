import { MAX_PRINTED_LINES } from '@/constants/limits';
import { formatNumber, homeFirst } from '@/rules/money';
import { CASH } from '@/schema';
import type { Reader } from '@/services/db/types';
import { accountNamer } from '@/services/money/accounts';
import { countCashBook, wholeCashBook } from '@/services/money/cashBook';
import { describeFilter } from '@/services/money/describeFilter';
import type { TransactionFilter } from '@/services/money/filter';
import type { CashLine } from '@/services/money/lines';
import { cashTotals } from '@/services/money/summary';
import { readSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { DATE, DETAILS, TOTAL, type Printout, type PrintoutRow } from './printout';

export async function cashBook(reader: Reader, filter: TransactionFilter): Promise<Printout> {
  if ((await countCashBook(reader, filter)) > MAX_PRINTED_LINES)
    throw new Refusal('money.tooLongToPrint', { values: { most: formatNumber(MAX_PRINTED_LINES) } });
  const all = homeFirst(await cashTotals(reader, filter), (await readSettings(reader)).currency);
  const lines = await wholeCashBook(reader, filter);
  const nameOf = await accountNamer(
    reader,
    lines.map(({ account }) => account),
  );

  /** What is in neither total has its amount among its details. */
  const row = ({ date, title, detail, money, sign, account }: CashLine): PrintoutRow => ({
    cells: [
      { day: date },
      [title, detail, !sign ? money : account === CASH ? null : nameOf(account)],
      sign === '+' ? money : '',
      sign === '-' ? money : '',
    ],
  });

  return {
    title: 'money.cashBook',
    subject: [filter.period ? null : { key: 'money.span_all' }, await describeFilter(reader, filter)],
    figures: all.flatMap(({ currency, ...totals }) =>
      (['cameIn', 'wentOut', 'left'] as const).map((figure) => ({
        label: { key: `money.${figure}` as const },
        value: { amount: totals[figure], currency },
      })),
    ),
    tables: all.map(({ currency, cameIn, wentOut }) => ({
      title: [{ key: 'money.cashBook' }, all.length > 1 ? currency : null],
      columns: [
        DATE,
        DETAILS,
        { heading: 'money.cameIn', look: 'figure' },
        { heading: 'money.wentOut', look: 'figure' },
      ],
      rows: [
        ...lines.filter(({ money }) => money.currency === currency).map(row),
        { cells: ['', TOTAL, { amount: cameIn, currency }, { amount: wentOut, currency }], look: 'total' },
      ],
    })),
  };
}
