import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import { sum } from '@/rules/decimal';
import { typedRepayments, type Rate } from '@/rules/loan';
import type { Debt } from '@/services/loans/debts';

import { useConfirmRate } from './RateInputs';

type Terms = Rate & Pick<Debt, 'currency'> & Partial<Pick<Debt, 'direction'>>;

/** Asks about a rate that looks wrong, and before a change relabels payments already made. True if it may be saved. */
export function useConfirmTerms() {
  const { t } = useWords();
  const ask = useAsk();
  const confirmRate = useConfirmRate();

  return async (terms: Terms, saved: Debt | null) => {
    if (!(await confirmRate(terms, saved))) return false;
    if (!saved) return true;
    const { currency, direction = saved.direction } = terms;
    const amounts = [
      ...typedRepayments(saved).map(({ amount }) => amount),
      ...saved.changes.flatMap(({ extra }) => extra ?? []),
    ];
    if (amounts.length === 0) return true;
    const amount = sum(amounts);
    const values = { before: { amount, currency: saved.currency }, after: { amount, currency } };
    const agrees = (message: 'currencyRelabels' | 'directionRelabels') =>
      ask({
        title: t('loans.relabelQuestion'),
        message: t(`loans.${message}`, values),
        confirm: t('loans.relabel'),
        danger: true,
      });
    return (
      (currency === saved.currency || (await agrees('currencyRelabels'))) &&
      (direction === saved.direction || agrees('directionRelabels'))
    );
  };
}
