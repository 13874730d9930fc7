import { Working } from '@/components/ui';
import { abs, divide, signOf } from '@/rules/decimal';
import { placesOf } from '@/rules/money';
import { useDairyMonthQuery } from '@/store/farm';
import type { Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { WorkingLine } from '@/types/working';

/** A month's milk money, less feed and care, and what each of its logged `litres` cost. */
export function DairyMonth({ month, litres = '0' }: { month: Month; litres?: Decimal }) {
  const { currentData: figures = [] } = useDairyMonthQuery(month);
  return figures.map(({ currency, cost, left, ...parts }) => {
    const line = (id: keyof typeof parts, sign?: '-'): WorkingLine => ({
      id,
      title: { key: `farm.${id}` },
      money: { amount: parts[id], currency },
      sign,
    });
    const money = litres !== '0' && cost !== '0' && { amount: divide(cost, litres, placesOf(currency)), currency };
    const outcome: WorkingLine = {
      id: 'left',
      title: { key: signOf(left) < 0 ? 'farm.costToCover' : 'farm.profit' },
      notes: money ? [{ key: 'farm.litreCost', values: { money } }] : [],
      money: { amount: abs(left), currency },
      sum: 'total',
    };
    return <Working key={currency} lines={[line('milkMoney'), line('feed', '-'), line('care', '-'), outcome]} />;
  });
}
