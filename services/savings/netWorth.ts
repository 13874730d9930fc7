import { subtract } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import type { Reader } from '@/services/db/types';
import { balances } from '@/services/feeds';
import { asWorkingLine, byCurrency, onSide, sumOfLines } from '@/services/loans/owed';
import type { HeadedLine, WorkingLine } from '@/types/working';

import { listAssets } from './assets';
import { chitFigures, runningChits } from './chits';

/** For each currency: assets + receivable + savings in untaken chits − payable, and then the lines behind each part. */
export async function netWorth(reader: Reader, homeCurrency: string) {
  const owed = await balances(reader);
  const all = [
    { key: 'common.assets', sign: '+', lines: (await listAssets(reader)).lines.map(asWorkingLine) },
    { key: 'common.receivable', sign: '+', lines: onSide(owed, 'receivable').map(asWorkingLine) },
    {
      key: 'savings.chit_savings',
      sign: '+',
      lines: chitFigures(await runningChits(reader), 'savings').map(asWorkingLine),
    },
    { key: 'common.payable', sign: '-', lines: onSide(owed, 'payable').map(asWorkingLine) },
  ] as const;
  const currencies = homeFirst(byCurrency(all.flatMap(({ lines }) => lines)), homeCurrency);

  const sums = currencies.map(({ currency }) => {
    const parts = all.map(({ key, sign, lines }) => {
      const own = lines.filter(({ money }) => money.currency === currency);
      return { key, sign, own, money: { amount: sumOfLines(own), currency } };
    });
    const signed = (sign: '+' | '-') => sumOfLines(parts.filter((part) => part.sign === sign));
    const worth = { amount: subtract(signed('+'), signed('-')), currency };
    const under = (key: 'savings.netWorth' | (typeof all)[number]['key'], lines: WorkingLine[]) =>
      lines.map((line): HeadedLine => ({
        ...line,
        id: `${currency} ${key} ${line.id}`,
        heading: [{ key }, currencies.length > 1 ? currency : null],
      }));
    const summary = under('savings.netWorth', [
      ...parts.map(({ key, sign, money }) => ({ id: key, title: { key }, sign, money })),
      { id: 'total', title: { key: 'savings.netWorth' }, money: worth, sum: 'total' },
    ]);
    return { worth, lines: [...summary, ...parts.flatMap(({ key, own }) => under(key, own))] };
  });
  return { totals: sums.map(({ worth }) => worth), lines: sums.flatMap(({ lines }) => lines) };
}
