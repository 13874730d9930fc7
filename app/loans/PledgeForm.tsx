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
import { PlanInputs, planRules, planValues, UpFrontInput } from '@/components/loans/PlanInputs';
import { DayCountInput, RateInput, rateValues } from '@/components/loans/RateInputs';
import { useConfirmTerms } from '@/components/loans/useConfirmTerms';
import { WithDebt } from '@/components/loans/WithDebt';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { GoldUnit } from '@/rules/gold';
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
  const settings = useSettings();
  const today = useToday();
  const confirm = useConfirmTerms();
  const [save] = useSavePledgeMutation();
  // Gold among the assets may be this same gold. Either preset would then miscount it for some families.
  const asksAboutGold = useAssetsQuery().data?.hasGold;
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
            currency: row?.currency ?? settings.currency,
            item: row?.item ?? '',
            weightGrams: row?.weightGrams ?? '',
            goldUnit: 'grams' as GoldUnit,
            goldInAssets: row?.goldInAssets ?? null,
            lender: row?.lender ?? '',
            ...rateValues(saved),
            ...planValues(saved),
            pledgeDate: row?.pledgeDate ?? today,
            dueDate: row?.dueDate ?? '',
            receiptNumber: row?.receiptNumber ?? '',
            note: row?.note ?? '',
          })}
          rules={({ planKind, currency, goldUnit }) =>
            z.object({
              amount: typed.amount(currency),
              currency: typed.picked(),
              item: typed.name(),
              weightGrams: typed.gold(goldUnit),
              goldInAssets: id ? answer.nullable() : asksAboutGold ? answer : answer.catch('no'),
              lender: typed.name(),
              ...planRules({ planKind, currency }),
              pledgeDate: typed.day(),
              dueDate: typed.day(),
              receiptNumber: typed.line(),
              note: typed.text(),
            })
          }
          onSave={async (pledge) => ((await confirm(pledge, saved)) ? save({ ...pledge, id }).unwrap() : null)}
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
              <MoreInputs names={['receiptNumber', 'upFront', 'hasOwnMethod']}>
                <TextInput name="receiptNumber" label={t('loans.receipt')} optional />
                <UpFrontInput />
                <DayCountInput />
              </MoreInputs>
              <NoteInput />
            </>
          )}
        </RecordForm>
      )}
    </WithDebt>
  );
}
