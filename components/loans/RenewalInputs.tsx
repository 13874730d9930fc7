import { useFormikContext } from 'formik';
import { z } from 'zod';

import { AccountInput, AmountInput, NumberInput, RecentDayInput } from '@/components/form';
import { AppText } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { previewRepayment, ratePhrase } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import type { Day } from '@/types/calendar';

import { DueDateInput } from './DueDateInput';
import { rateRules } from './RateInputs';
import { useSuggestion } from './useSuggestion';

export const renewalRules = (currency: string, today: Day) =>
  z.object({
    amount: typed.amount(currency, { zero: true }),
    date: typed.day(today),
    dueDate: typed.day(),
    ratePct: typed.optional(rateRules.ratePct),
    accountId: typed.optional(typed.picked()),
  });

/** `id` is the renewal being edited. */
export function RenewalInputs({ debt, id }: { debt: Debt; id?: string }) {
  const { t } = useWords();
  const { date } = useFormikContext<{ date: Day }>().values;
  const { currency, rateUnit } = debt;
  const others = { ...debt, changes: debt.changes.filter((change) => change.id !== id) };
  const { interest, ratePct } = previewRepayment(others, date, id).due;
  useSuggestion('amount', id ? null : interest);
  return (
    <>
      <AppText>{t('loans.ourInterest', { amount: { amount: interest, currency } })}</AppText>
      <AmountInput label={t('loans.interest_borrowed')} currency={currency} small />
      <RecentDayInput />
      <DueDateInput label={t('loans.newDueDate')} from={date} after={id ? null : debt.dueDate} />
      <NumberInput
        name="ratePct"
        label={t('loans.newRate')}
        hint={t('loans.rateSoFar', { rate: ratePhrase({ ratePct, rateUnit }) })}
        unit="%"
        optional
      />
      <AccountInput />
    </>
  );
}
