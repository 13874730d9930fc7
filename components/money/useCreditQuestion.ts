import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import type { TransactionDraft } from '@/services/money/transactions';
import { useLazyOpenCreditQuery, useSaveCreditPaymentMutation } from '@/store/money';

/**
 * Asks whether a new entry pays off its person's credit, which as income or expense would count twice. If so, it is saved
 * as that payment, and the write is given back.
 */
export function useCreditQuestion() {
  const { t, say } = useWords();
  const ask = useAsk();
  const [readOpen] = useLazyOpenCreditQuery();
  const [pay] = useSaveCreditPaymentMutation();

  return async ({ kind, date, amount, currency, personId, accountId, payLater, note }: TransactionDraft) => {
    if (!personId || payLater) return null;
    const [side, direction] =
      kind === 'income' ? (['receivable', 'received'] as const) : (['payable', 'paid'] as const);
    const open = await readOpen(personId).unwrap();
    const credit = open.find((line) => line.side === side && line.money.currency === currency);
    if (!credit) return null;
    const yes = await ask({
      title: t('money.forCreditQuestion'),
      subject: say([credit.title, t(`common.${side}`), credit.money]),
      message: t('money.forCreditHint'),
      confirm: t('money.forCredit'),
      cancel: t(`money.notForCredit_${kind}`),
    });
    return yes ? pay({ personId, direction, date, amount, currency, accountId, note }).unwrap() : null;
  };
}
