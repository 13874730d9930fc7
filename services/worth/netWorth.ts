import { subtract } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import type { Reader } from '@/services/db/types';
import { balances, holdings } from '@/services/feeds';
import type { Holding } from '@/types/feeds';
import type { HeadedLine, WorkingLine } from '@/types/working';

import { asWorkingLine, byCurrency, onSide, sumOfLines } from './owed';

const ONLY_WHEN_HELD = ['loans.goldOut', 'money.inAccounts'];

/** For each currency: assets + pledged gold + accounts + receivable + chit savings − payable, and then the lines behind each part. */
export async function netWorth(reader: Reader, homeCurrency: string) {
  const owed = await balances(reader);
  const held = await holdings(reader);
  const heldAs = (part: Holding['part']) => held.filter((line) => line.part === part).map(asWorkingLine);
  const all = [
    { key: 'common.assets', sign: '+', lines: heldAs('assets') },
    { key: 'loans.goldOut', sign: '+', lines: heldAs('pledgedGold') },
    { key: 'money.inAccounts', sign: '+', lines: heldAs('accounts') },
    { key: 'common.receivable', sign: '+', lines: onSide(owed, 'receivable').map(asWorkingLine) },
    { key: 'savings.chit_savings', sign: '+', lines: heldAs('savings') },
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
      ...parts
        .filter(({ key, own }) => own.length > 0 || !ONLY_WHEN_HELD.includes(key))
        .map(({ key, sign, money }) => ({ id: key, title: { key }, sign, money })),
      { id: 'total', title: { key: 'savings.netWorth' }, money: worth, sum: 'total' },
    ]);
    return { worth, lines: [...summary, ...parts.flatMap(({ key, own }) => under(key, own))] };
  });
  return { totals: sums.map(({ worth }) => worth), lines: sums.flatMap(({ lines }) => lines) };
}
