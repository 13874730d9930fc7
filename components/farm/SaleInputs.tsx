import { AmountInput, RecentDayInput } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { Sale } from '@/services/farm/sales';
import type { Day } from '@/types/calendar';

export const saleValues = (sale: Sale | undefined, homeCurrency: string, today: Day) => ({
  saleAmount: sale?.saleAmount ?? '',
  currency: sale?.saleAmount ? sale.currency : homeCurrency,
  soldOn: sale?.soldOn ?? today,
  buyerId: sale?.buyerId ?? '',
});

export const saleRules = (currency: string, today: Day) => ({
  saleAmount: typed.optional(typed.amount(currency)),
  currency: typed.picked(),
  soldOn: typed.day(today),
  buyerId: typed.optional(typed.picked()),
});

/** The sale of a harvest or an animal. Its date and buyer are asked for once it is `sold`. */
export function SaleInputs({ sold }: { sold: boolean }) {
  const { t } = useWords();
  return (
    <>
      <AmountInput name="saleAmount" label={t('farm.saleAmount')} hint={t('farm.saleHint')} optional small />
      {sold && <RecentDayInput name="soldOn" label={t('farm.soldOn')} />}
      {sold && <PersonInput name="buyerId" label={t('farm.buyer')} optional />}
    </>
  );
}
