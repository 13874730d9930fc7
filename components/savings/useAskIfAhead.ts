import { useAsk } from '@/context/AskContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { chitMonth, type Instalment } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import type { Chit } from '@/services/savings/chits';

/** Whether an instalment may be marked paid. For a month that has not come, it asks. */
export function useAskIfAhead(chit: Chit) {
  const { t, say } = useWords();
  const ask = useAsk();
  const today = useToday();
  return async ({ number, amount }: Pick<Instalment, 'number' | 'amount'>) => {
    const month = chitMonth(chit, number);
    return (
      month <= monthOf(today) ||
      ask({
        title: t('savings.paidAheadQuestion'),
        subject: say([{ month }, { amount, currency: chit.currency }]),
        message: t('savings.futureMonth'),
        confirm: t('savings.paidAhead'),
      })
    );
  };
}
