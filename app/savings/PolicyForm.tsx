import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { AmountInput, ChoiceInput, DayInput, FormScreen, MoreInputs, SwitchInput, TextInput } from '@/components/form';
import { MATURITY_FIELDS, MaturityInputs, maturityRules, maturityValues } from '@/components/savings/MaturityInputs';
import { RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { FREQUENCIES, premiumRepeat, type Frequency } from '@/rules/premiums';
import { dueUnder } from '@/rules/schedule';
import { typed } from '@/rules/typed';
import type { Policy } from '@/services/savings/policies';
import { usePolicyQuery, useSavePolicyMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function Fields({ policy }: { policy?: Policy }) {
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSavePolicyMutation();
  const dueAt = (frequency: Frequency) =>
    policy ? dueUnder(policy.schedule, policy.nextDue, premiumRepeat(frequency)) : '';
  return (
    <FormScreen
      title={t(policy ? 'savings.editPolicy' : 'savings.newPolicy')}
      initial={{
        premium: policy?.premium ?? '',
        currency: policy?.currency ?? settings.currency,
        policyName: policy?.policyName ?? '',
        frequency: policy?.frequency ?? 'yearly',
        nextDue: policy?.nextDue ?? '',
        earlierPaid: false,
        insurer: policy?.insurer ?? '',
        sumAssured: policy?.sumAssured ?? '',
        endsOn: policy?.endsOn ?? '',
        ...maturityValues(policy),
      }}
      rules={({ currency }) =>
        z.object({
          premium: typed.amount(currency),
          currency: typed.picked(),
          policyName: typed.name(),
          frequency: z.enum(FREQUENCIES),
          nextDue: typed.day(),
          earlierPaid: z.boolean(),
          insurer: typed.line(),
          sumAssured: typed.optional(typed.amount(currency)),
          endsOn: typed.optional(typed.day()),
          ...maturityRules(currency),
        })
      }
      onSave={(draft) => save({ ...draft, id: policy?.id }).unwrap()}
    >
      {({ values, set }) => (
        <>
          <AmountInput name="premium" label={t('savings.premium')} autoFocus={!policy} />
          <TextInput name="policyName" label={t('savings.policyName')} />
          <ChoiceInput
            name="frequency"
            label={t('savings.frequency')}
            options={FREQUENCIES.map((value) => ({ value, label: t(`savings.${value}`) }))}
            // The next due follows from the last premium, unless the user has picked one.
            onChange={(frequency) =>
              set({ frequency, ...(values.nextDue === dueAt(values.frequency) && { nextDue: dueAt(frequency) }) })
            }
          />
          <DayInput name="nextDue" label={t('savings.nextDue')} />
          {values.nextDue !== '' && values.nextDue < today && (
            <SwitchInput
              name="earlierPaid"
              label={t('savings.earlierPremiumsPaid')}
              hint={t('savings.earlierPremiumsHint')}
            />
          )}
          <TextInput name="insurer" label={t('savings.insurer')} optional />
          <AmountInput small optional name="sumAssured" label={t('savings.sumAssured')} currency={values.currency} />
          <DayInput name="endsOn" label={t('savings.endsOn')} optional />
          <MoreInputs names={MATURITY_FIELDS}>
            <MaturityInputs currency={values.currency} />
          </MoreInputs>
        </>
      )}
    </FormScreen>
  );
}

/** It edits the next due date, which is worked out from the premiums paid and is not in the policy's row. */
export function PolicyForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const query = usePolicyQuery(id ?? skipToken);
  if (!id) return <Fields />;
  return (
    <RecordPage title={t('savings.editPolicy')} query={query}>
      {(policy) => <Fields policy={policy} />}
    </RecordPage>
  );
}
