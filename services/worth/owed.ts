// "Owed to me" and "I owe", over the balances of every area.
import { compare, subtract, sum } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import type { Reader } from '@/services/db/types';
import { balances } from '@/services/feeds';
import { peopleById } from '@/services/people/identity';
import type { BalanceLine } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Money } from '@/types/money';
import type { HeadedLine, WorkingLine } from '@/types/working';
import { compareText, groupBy } from '@/utils/collections';

export const sumOfLines = (lines: readonly { money: Money }[]) => sum(lines.map((line) => line.money.amount));

export const onSide = (lines: readonly BalanceLine[], side: BalanceLine['side']) =>
  lines.filter((line) => line.side === side);

export const byCurrency = <Item extends { money: Money }>(all: readonly Item[]) =>
  [...groupBy(all, (line) => line.money.currency)]
    .map(([currency, lines]) => ({ currency, lines }))
    .sort((a, b) => compareText(a.currency, b.currency));

export const asWorkingLine = ({ id, title, detail, date, money, link }: Line & { money: Money }): WorkingLine => ({
  id,
  title,
  notes: [[date ? { day: date } : null, detail]],
  money,
  link,
});

export const owedTotals = async (reader: Reader) =>
  byCurrency(await balances(reader)).map(({ currency, lines }) => {
    const [receivable, payable] = [sumOfLines(onSide(lines, 'receivable')), sumOfLines(onSide(lines, 'payable'))];
    return { currency, receivable, payable, net: subtract(receivable, payable) };
  });

export type OwedTotals = Awaited<ReturnType<typeof owedTotals>>[number];

/** The lines behind each total, the largest first. A person's lines stay together, with their own sum. */
export async function owedLines(reader: Reader, homeCurrency: string): Promise<HeadedLine[]> {
  const all = await balances(reader);
  const personOf = await peopleById(
    reader,
    all.map((line) => line.personId),
  );

  function working(lines: BalanceLine[], currency: string): WorkingLine[] {
    const parties = [...groupBy(lines, (line) => line.personId ?? line.id)]
      .map(([id, own]) => ({ id, own, money: { amount: sumOfLines(own), currency } }))
      .sort((a, b) => compare(b.money.amount, a.money.amount));
    const listed = parties.flatMap(({ id, own, money }): WorkingLine[] => {
      const each = own.sort((a, b) => compareText(a.date ?? '', b.date ?? '')).map(asWorkingLine);
      if (own.length === 1) return each;
      return [...each, { id, title: [personOf.get(id)?.fullName, { key: 'common.total' }], money, sum: 'subtotal' }];
    });
    const money = { amount: sumOfLines(parties), currency };
    return lines.length > 0 ? [...listed, { id: 'total', title: { key: 'common.total' }, money, sum: 'total' }] : [];
  }

  const currencies = homeFirst(byCurrency(all), homeCurrency);
  return currencies.flatMap(({ currency, lines }) =>
    (['receivable', 'payable'] as const).flatMap((side) =>
      working(onSide(lines, side), currency).map((line): HeadedLine => ({
        ...line,
        id: `${currency} ${side} ${line.id}`,
        heading: [{ key: `common.${side}` }, currencies.length > 1 ? currency : null],
      })),
    ),
  );
}
