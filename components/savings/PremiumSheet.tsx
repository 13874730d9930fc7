import { z } from 'zod';

import { AccountInput, AmountInput, FormSheet, RecentDayInput } from '@/components/form';
import { AppText } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { Policy } from '@/services/savings/policies';
import { usePayPremiumMutation } from '@/store/savings';
import type { Day } from '@/types/calendar';

export const premiumRules = ({ currency }: { currency: string }) =>
  z.object({ amount: typed.amount(currency), paidOn: typed.day(), accountId: typed.optional(typed.picked()) });

export function PremiumInputs({ currency }: { currency: string }) {
  return (
    <>
      <AmountInput currency={currency} />
      <RecentDayInput name="paidOn" hint={useWords().t('savings.premiumHint')} />
      <AccountInput />
    </>
  );
}

export function PremiumSheet({ policy, dueDate, onClose }: { policy: Policy; dueDate: Day; onClose(): void }) {
  const { t, say } = useWords();
  const [pay] = usePayPremiumMutation();
  const { id, policyName, premium, currency, usualAccountId } = policy;
  return (
    <FormSheet
      title={t('savings.premiumPaid')}
      initial={{ amount: premium, paidOn: useToday(), accountId: usualAccountId ?? '' }}
      rules={() => premiumRules(policy)}
      onSave={(paid) => pay({ ...paid, policyId: id, dueDate }).unwrap()}
      onClose={onClose}
    >
      <AppText strong>{say([policyName, t('loans.dueOn', { day: { day: dueDate } })])}</AppText>
      <PremiumInputs currency={currency} />
    </FormSheet>
  );
}
