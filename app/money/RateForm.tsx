import { z } from 'zod';

import { NumberInput, RecordForm } from '@/components/form';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { exchangeRates } from '@/schema';
import { useSaveRateMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function RateForm({ route }: ScreenProps<{ from: string; to: string; id?: string }>) {
  const { id, from, to } = route.params;
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveRateMutation();
  return (
    <RecordForm
      table={exchangeRates}
      id={id}
      title={t('money.rate')}
      initial={(row) => ({ rate: row?.rate ?? '' })}
      rules={() => z.object({ rate: typed.number({ places: 8 }) })}
      onSave={({ rate }) => save({ fromCurrency: from, toCurrency: to, rate, date: today }).unwrap()}
    >
      <NumberInput name="rate" label={t('money.rateQuestion', { from, to })} unit={to} autoFocus />
    </RecordForm>
  );
}
