import { useSettings } from '@/context/SettingsContext';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import type { Day } from '@/types/calendar';

import { planRules, planValues } from './PlanInputs';
import { rateValues } from './RateInputs';
import { useConfirmTerms } from './useConfirmTerms';

/** The fields that the forms of a loan and of a pledge share, and their questions before a save. */
export function useDebtForm() {
  const { currency } = useSettings();
  return {
    confirm: useConfirmTerms(),
    initial: (saved: Debt | null, row?: { dueDate: Day | null; note: string }) => ({
      currency: saved?.currency ?? currency,
      ...rateValues(saved),
      ...planValues(saved),
      dueDate: row?.dueDate ?? '',
      note: row?.note ?? '',
    }),
    rules: (values: Parameters<typeof planRules>[0]) => ({
      currency: typed.picked(),
      ...planRules(values),
      note: typed.text(),
    }),
  };
}
