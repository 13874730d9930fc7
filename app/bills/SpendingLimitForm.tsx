import { z } from 'zod';

import { AmountInput, PickInput, RecordForm } from '@/components/form';
import { useCategoryOptions } from '@/components/money/options';
import { SectionTitle } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { spendingLimits } from '@/schema';
import { useSaveLimitMutation } from '@/store/bills';
import type { ScreenProps } from '@/types/routes';

/** A limit is known by its category and its currency, so an edit changes only the amount. */
export function SpendingLimitForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const settings = useSettings();
  const [save] = useSaveLimitMutation();
  const categories = useCategoryOptions('expense');
  const options = [{ value: '', label: t('bills.allSpending'), icon: 'wallet' } as const, ...categories];
  return (
    <RecordForm
      table={spendingLimits}
      id={id}
      title={t(id ? 'bills.editLimit' : 'bills.newLimit')}
      initial={(row) => ({
        amount: row?.amount ?? '',
        currency: row?.currency ?? settings.currency,
        categoryId: row?.categoryId ?? '',
      })}
      rules={({ currency }) =>
        z.object({
          amount: typed.amount(currency),
          currency: typed.picked(),
          categoryId: typed.optional(typed.picked()),
        })
      }
      onSave={(limit) => save({ ...limit, id }).unwrap()}
    >
      {({ values }) => (
        <>
          {id ? <SectionTitle title={options.find(({ value }) => value === values.categoryId)?.label ?? ''} /> : null}
          <AmountInput label={t('bills.limit')} currency={id && values.currency} autoFocus={!id} />
          {!id && <PickInput name="categoryId" label={t('bills.limitFor')} icon="pricetag-outline" options={options} />}
        </>
      )}
    </RecordForm>
  );
}
