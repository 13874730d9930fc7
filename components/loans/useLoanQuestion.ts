import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import { useLazyOpenDebtsQuery, useSaveRepaymentMutation, useSaveTopUpMutation } from '@/store/loans';
import type { Day } from '@/types/calendar';
import type { Money } from '@/types/money';

interface Entry extends Money {
  kind: 'income' | 'expense';
  date: Day;
  personId?: string | null;
  accountId?: string | null;
  payLater?: boolean;
  note?: string;
}

/**
 * Asks whether a new income or expense is for an open loan of the person it names. If so, it is saved on that loan
 * instead, and the write is given back. `null` means that it is an ordinary entry.
 */
export function useLoanQuestion() {
  const { t, say } = useWords();
  const ask = useAsk();
  const [readOpen] = useLazyOpenDebtsQuery();
  const [repay] = useSaveRepaymentMutation();
  const [topUp] = useSaveTopUpMutation();

  return async ({ kind, date, amount, currency, personId, accountId, payLater, note }: Entry) => {
    if (!personId || payLater) return null;
    const open = (await readOpen({ personId }).unwrap()).filter(
      (loan) => loan.money.currency === currency && loan.date <= date,
    );
    const repaid = open.filter(({ direction }) => (direction === 'lent') === (kind === 'income'));
    const isRepayment = repaid.length > 0;
    const loans = isRepayment ? repaid : open.slice(0, 1);
    for (const loan of loans) {
      const yes = await ask({
        title: t('loans.forLoanQuestion'),
        subject: say([loan.title, loan.detail, { day: loan.date }]),
        message: t(isRepayment ? 'loans.forLoanRepays' : 'loans.forLoanAdds', {
          amount: { amount, currency },
          outstanding: loan.money,
        }),
        confirm: t('loans.forLoan'),
        cancel: t(loan === loans.at(-1) ? `loans.notForLoan_${kind}` : 'loans.notThisLoan'),
      });
      const event = { debtId: loan.id, date, accountId, note };
      if (yes) return (isRepayment ? repay({ ...event, amount }) : topUp({ ...event, extra: amount })).unwrap();
    }
    return null;
  };
}
