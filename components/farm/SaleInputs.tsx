import { z } from 'zod';

import { PaymentInputs, RecentDayInput } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { Sale } from '@/services/farm/sales';
import type { Day } from '@/types/calendar';

export const saleValues = (sale: Sale | undefined, homeCurrency: string, today: Day) => ({
  saleAmount: sale?.amount ?? (sale?.harvestId ? '0' : ''),
  currency: sale?.amount ? sale.currency : homeCurrency,
  soldOn: sale?.date ?? today,
  buyerId: sale?.buyerId ?? '',
  payLater: !!sale?.payLater,
  accountId: sale?.accountId ?? '',
});

export const saleRules = (currency: string, today: Day) => ({
  saleAmount: typed.optional(typed.amount(currency)),
  currency: typed.picked(),
  soldOn: typed.day(today),
  buyerId: typed.optional(typed.picked()),
  payLater: z.boolean(),
  accountId: typed.optional(typed.picked()),
});

/** When a sale was made, to whom, and how it is paid. */
export function SaleInputs() {
  const { t } = useWords();
  return (
    <>
      <RecentDayInput name="soldOn" label={t('farm.soldOn')} />
      <PersonInput name="buyerId" label={t('farm.buyer')} optional />
      <PaymentInputs person="buyerId" />
    </>
  );
}
