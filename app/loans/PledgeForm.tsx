import { z } from 'zod';

import { AmountInput, GoldInput, NoteInput, RecentDayInput, RecordForm, TextInput } from '@/components/form';
import { DueDateInput } from '@/components/loans/DueDateInput';
import { DayCountInput, RateInput, rateRules, rateValues, useConfirmRate } from '@/components/loans/RateInputs';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { GoldUnit } from '@/rules/gold';
import { typed } from '@/rules/typed';
import { pledges } from '@/schema';
import { useSavePledgeMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

export function PledgeForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const confirmRate = useConfirmRate();
  const [save] = useSavePledgeMutation();

  return (
    <RecordForm
      table={pledges}
      id={id}
      title={t(id ? 'loans.editPledge' : 'loans.newPledge')}
      initial={(row) => ({
        amount: row?.amount ?? '',
        currency: row?.currency ?? settings.currency,
        item: row?.item ?? '',
        weightGrams: row?.weightGrams ?? '',
        goldUnit: 'grams' as GoldUnit,
        lender: row?.lender ?? '',
        ...rateValues(row),
        pledgeDate: row?.pledgeDate ?? today,
        dueDate: row?.dueDate ?? '',
        receiptNumber: row?.receiptNumber ?? '',
        note: row?.note ?? '',
      })}
      rules={({ currency, goldUnit }) =>
        z.object({
          amount: typed.amount(currency),
          currency: typed.picked(),
          item: typed.name(),
          weightGrams: typed.gold(goldUnit),
          lender: typed.name(),
          ...rateRules,
          pledgeDate: typed.day(),
          dueDate: typed.day(),
          receiptNumber: typed.line(),
          note: typed.text(),
        })
      }
      onSave={async (pledge, values) => ((await confirmRate(pledge, values)) ? save({ ...pledge, id }).unwrap() : null)}
    >
      {({ values }) => (
        <>
          <AmountInput label={t('loans.pledgeAmount')} autoFocus={!id} />
          <TextInput name="item" label={t('loans.item')} />
          <GoldInput name="weightGrams" label={t('common.weight')} />
          <TextInput name="lender" label={t('loans.lender')} />
          <RateInput />
          <RecentDayInput name="pledgeDate" label={t('loans.pledgeDate')} />
          <DueDateInput label={t('loans.dueDate')} from={values.pledgeDate} />
          <DayCountInput />
          <TextInput name="receiptNumber" label={t('loans.receipt')} optional />
          <NoteInput />
        </>
      )}
    </RecordForm>
  );
}
