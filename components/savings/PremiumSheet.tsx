import { z } from 'zod';

import { AmountInput, FormSheet, RecentDayInput } from '@/components/form';
import { AppText } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { Policy } from '@/services/savings/policies';
import { usePayPremiumMutation } from '@/store/savings';

export const premiumRules = ({ currency }: { currency: string }) =>
  z.object({ amount: typed.amount(currency), paidOn: typed.day() });

export function PremiumInputs({ currency }: { currency: string }) {
  return (
    <>
      <AmountInput currency={currency} />
      <RecentDayInput name="paidOn" hint={useWords().t('savings.premiumHint')} />
    </>
  );
}

export function PremiumSheet({ policy, onClose }: { policy: Policy; onClose(): void }) {
  const { t, say } = useWords();
  const [pay] = usePayPremiumMutation();
  const { id, policyName, premium, currency, nextDue } = policy;
  return (
    <FormSheet
      title={t('savings.premiumPaid')}
      initial={{ amount: premium, paidOn: useToday() }}
      rules={() => premiumRules(policy)}
      onSave={(paid) => pay({ ...paid, policyId: id, dueDate: nextDue }).unwrap()}
      onClose={onClose}
    >
      <AppText strong>{say([policyName, t('loans.dueOn', { day: { day: nextDue } })])}</AppText>
      <PremiumInputs currency={currency} />
    </FormSheet>
  );
}
