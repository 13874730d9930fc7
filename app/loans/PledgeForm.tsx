import { z } from 'zod';

import {
  AccountInput,
  AmountInput,
  ChoiceInput,
  GoldInput,
  MoreInputs,
  NoteInput,
  RecentDayInput,
  RecordForm,
  TextInput,
} from '@/components/form';
import { DueDateInput } from '@/components/loans/DueDateInput';
import { PlanInputs, UpFrontInput } from '@/components/loans/PlanInputs';
import { DayCountInput, RateInput } from '@/components/loans/RateInputs';
import { useDebtForm } from '@/components/loans/useDebtForm';
import { WithDebt } from '@/components/loans/WithDebt';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { goldAsTyped } from '@/rules/gold';
import { typed } from '@/rules/typed';
import { pledges } from '@/schema';
import { useSavePledgeMutation } from '@/store/loans';
import { useAssetsQuery } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

const YES_OR_NO = ['yes', 'no'] as const;
const answer = z.enum(YES_OR_NO);

export function PledgeForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const today = useToday();
  const shared = useDebtForm();
  const [save] = useSavePledgeMutation();
  // Gold among the assets may be this same gold. Either preset would then miscount it for some families.
  const asksAboutGold = !!useAssetsQuery().data?.gold.length;
  const title = t(id ? 'loans.editPledge' : 'loans.newPledge');

  return (
    <WithDebt id={id} title={title}>
      {(saved) => (
        <RecordForm
          table={pledges}
          id={id}
          title={title}
          initial={(row) => ({
            amount: row?.amount ?? '',
            item: row?.item ?? '',
            ...goldAsTyped('weightGrams', row),
            goldInAssets: row?.goldInAssets ?? null,
            lender: row?.lender ?? '',
            ...shared.initial(saved, row),
            pledgeDate: row?.pledgeDate ?? today,
            receiptNumber: row?.receiptNumber ?? '',
          })}
          rules={(values) =>
            z.object({
              amount: typed.amount(values.currency),
              item: typed.name(),
              weightGrams: typed.gold(values.goldUnit),
              goldUnit: typed.goldUnit(),
              goldInAssets: id ? answer.nullable() : asksAboutGold ? answer : answer.catch('no'),
              lender: typed.name(),
              ...shared.rules(values),
              pledgeDate: typed.day(),
              dueDate: typed.day(),
              receiptNumber: typed.line(),
            })
          }
          onSave={async (pledge) => ((await shared.confirm(pledge, saved)) ? save({ ...pledge, id }).unwrap() : null)}
        >
          {({ values }) => (
            <>
              <AmountInput label={t('loans.pledgeAmount')} autoFocus={!id} />
              <TextInput name="item" label={t('loans.item')} />
              <GoldInput name="weightGrams" label={t('common.weight')} />
              <TextInput name="lender" label={t('loans.lender')} />
              <RateInput />
              <RecentDayInput name="pledgeDate" label={t('loans.pledgeDate')} />
              <DueDateInput
                label={t(saved?.repayments.some(({ renewedTo }) => renewedTo) ? 'loans.firstDueDate' : 'loans.dueDate')}
                from={values.pledgeDate}
              />
              <PlanInputs saved={saved} principal={values.amount} startDate={values.pledgeDate} interestType="simple" />
              {(asksAboutGold || !!id) && (
                <ChoiceInput
                  name="goldInAssets"
                  label={t('loans.goldQuestion')}
                  segments
                  options={YES_OR_NO.map((value) => ({ value, label: t(`common.${value}`) }))}
                />
              )}
              <AccountInput />
              <MoreInputs names={['receiptNumber', 'upFront', 'hasOwnMethod', 'note']}>
                <TextInput name="receiptNumber" label={t('loans.receipt')} optional />
                <UpFrontInput />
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
