import { z } from 'zod';

import {
  AccountInput,
  AmountInput,
  ChoiceInput,
  DayInput,
  MoreInputs,
  NoteInput,
  RecentDayInput,
  RecordForm,
} from '@/components/form';
import { PlanInputs, UpFrontInput } from '@/components/loans/PlanInputs';
import { DayCountInput, RateInput } from '@/components/loans/RateInputs';
import { useDebtForm } from '@/components/loans/useDebtForm';
import { WithDebt } from '@/components/loans/WithDebt';
import { PersonInput } from '@/components/people/PersonField';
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
  const today = useToday();
  const shared = useDebtForm();
  const [save] = useSaveLoanMutation();
  const title = t(id ? 'loans.editLoan' : 'loans.newLoan');

  return (
    <WithDebt id={id} title={title}>
      {(saved) => (
        <RecordForm
          table={loans}
          id={id}
          title={title}
          initial={(row) => ({
            principal: row?.principal ?? '',
            direction: row?.direction ?? 'lent',
            personId: row?.personId ?? personId ?? '',
            ...shared.initial(saved, row),
            interestType: row?.interestType ?? 'simple',
            startDate: row?.startDate ?? today,
          })}
          rules={(values) =>
            z.object({
              principal: typed.amount(values.currency),
              direction: z.enum(LOAN_DIRECTIONS),
              personId: typed.picked(),
              ...shared.rules(values),
              interestType: z.enum(INTEREST_TYPES),
              startDate: typed.day(),
              dueDate: typed.optional(typed.day()),
            })
          }
          onSave={async (loan) => ((await shared.confirm(loan, saved)) ? save({ ...loan, id }).unwrap() : null)}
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
              <RecentDayInput name="startDate" label={t(`loans.on_${values.direction}`)} />
              <PlanInputs
                saved={saved}
                principal={values.principal}
                startDate={values.startDate}
                interestType={values.interestType}
              />
              {(values.planKind !== 'instalments' || values.dueDate !== '') && (
                <DayInput name="dueDate" label={t('loans.dueDate')} optional />
              )}
              <AccountInput />
              <MoreInputs names={['upFront', 'hasOwnMethod', 'note']}>
                <UpFrontInput />
                <ChoiceInput
                  name="interestType"
                  label={t('loans.interestType')}
                  segments
                  options={INTEREST_TYPES.map((value) => ({ value, label: t(`loans.${value}`) }))}
                />
                <DayCountInput />
                <NoteInput open />
              </MoreInputs>
            </>
          )}
        </RecordForm>
      )}
    </WithDebt>
  );
}
