import { z } from 'zod';

import { AmountInput, ChoiceInput, DayInput, NoteInput, RecentDayInput, RecordForm } from '@/components/form';
import { DayCountInput, RateInput, rateRules, rateValues, useConfirmRate } from '@/components/loans/RateInputs';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { INTEREST_TYPES } from '@/rules/loan';
import { typed } from '@/rules/typed';
import { LOAN_DIRECTIONS, loans } from '@/schema';
import { useSaveLoanMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

export function LoanForm({ route }: ScreenProps<{ id?: string; personId?: string } | undefined>) {
  const { id, personId } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const confirmRate = useConfirmRate();
  const [save] = useSaveLoanMutation();

  return (
    <RecordForm
      table={loans}
      id={id}
      title={t(id ? 'loans.editLoan' : 'loans.newLoan')}
      initial={(row) => ({
        principal: row?.principal ?? '',
        currency: row?.currency ?? settings.currency,
        direction: row?.direction ?? 'lent',
        personId: row?.personId ?? personId ?? '',
        ...rateValues(row),
        interestType: row?.interestType ?? 'simple',
        startDate: row?.startDate ?? today,
        dueDate: row?.dueDate ?? '',
        note: row?.note ?? '',
      })}
      rules={({ currency }) =>
        z.object({
          principal: typed.amount(currency),
          currency: typed.picked(),
          direction: z.enum(LOAN_DIRECTIONS),
          personId: typed.picked(),
          ...rateRules,
          interestType: z.enum(INTEREST_TYPES),
          startDate: typed.day(),
          dueDate: typed.optional(typed.day()),
          note: typed.text(),
        })
      }
      onSave={async (loan, values) => ((await confirmRate(loan, values)) ? save({ ...loan, id }).unwrap() : null)}
    >
      {({ values }) => (
        <>
          <AmountInput name="principal" label={t('loans.principal')} autoFocus={!id} />
          <ChoiceInput
            name="direction"
            segments
            options={LOAN_DIRECTIONS.map((value) => ({ value, label: t(`loans.${value}`) }))}
          />
          <PersonInput label={t(`loans.who_${values.direction}`)} />
          <RateInput />
          <RecentDayInput name="startDate" />
          {values.ratePct !== '0' && (
            <>
              <ChoiceInput
                name="interestType"
                label={t('loans.interestType')}
                segments
                options={INTEREST_TYPES.map((value) => ({ value, label: t(`loans.${value}`) }))}
              />
              <DayCountInput />
            </>
          )}
          <DayInput name="dueDate" label={t('loans.dueDate')} optional />
          <NoteInput />
        </>
      )}
    </RecordForm>
  );
}
