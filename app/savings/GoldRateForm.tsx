import { z } from 'zod';

import { AmountInput, RecordForm } from '@/components/form';
import { AppText } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { goldRates } from '@/schema';
import { useSaveGoldRateMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

export function GoldRateForm({ route }: ScreenProps<{ id?: string; currency?: string } | undefined>) {
  const { t } = useWords();
  const settings = useSettings();
  const [save] = useSaveGoldRateMutation();
  const { id, currency = settings.currency } = route.params ?? {};
  return (
    <RecordForm
      table={goldRates}
      id={id}
      title={t('savings.goldRateTitle')}
      initial={(row) => ({ amount: row?.amount ?? '', currency: row?.currency ?? currency })}
      rules={(values) => z.object({ amount: typed.amount(values.currency), currency: typed.picked() })}
      onSave={(rate) => save(rate).unwrap()}
    >
      {({ values }) => (
        <>
          <AmountInput label={t('savings.goldRate')} currency={values.currency} autoFocus selectTextOnFocus />
          <AppText size="label" color="soft">
            {t('savings.goldRateHint')}
          </AppText>
        </>
      )}
    </RecordForm>
  );
}
