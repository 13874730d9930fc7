// Closing, redeeming and renewing each name the amount that they deal with, on the day that is chosen.
import { z } from 'zod';

import { FormSheet, RecentDayInput } from '@/components/form';
import { AppText } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { loanBalance } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import { useCloseDebtMutation, useRedeemPledgeMutation, useRenewPledgeMutation } from '@/store/loans';
import type { Day } from '@/types/calendar';

import { DueDateInput } from './DueDateInput';

interface DebtSheetProps {
  debt: Debt;
  /** The person or the item. */
  name: string;
  onClose(): void;
}

const dueOn = (debt: Debt, asOf: Day, figure: 'outstanding' | 'interest') => ({
  amount: { amount: loanBalance({ ...debt, asOf })[figure], currency: debt.currency },
});

const ENDINGS = {
  writeOff: { title: 'loans.close_loan', question: 'loans.closeQuestion_loan', confirm: 'loans.writeOff' },
  lapse: { title: 'loans.close_pledge', question: 'loans.closeQuestion_pledge', confirm: 'loans.close_pledge' },
  redeem: { title: 'loans.redeem', question: 'loans.redeemQuestion', confirm: 'loans.redeem' },
} as const;

export type Ending = keyof typeof ENDINGS;

export function EndSheet({ debt, name, how, onClose }: DebtSheetProps & { how: Ending }) {
  const { t } = useWords();
  const today = useToday();
  const [close] = useCloseDebtMutation();
  const [redeem] = useRedeemPledgeMutation();
  const { title, question, confirm } = ENDINGS[how];
  return (
    <FormSheet
      title={t(title)}
      saveLabel={t(confirm)}
      initial={{ date: today }}
      rules={() => z.object({ date: typed.day(today) })}
      onSave={({ date }) => (how === 'redeem' ? redeem : close)({ debtId: debt.id, date }).unwrap()}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <AppText strong>{name}</AppText>
          <AppText>{t(question, dueOn(debt, values.date, 'outstanding'))}</AppText>
          <RecentDayInput />
        </>
      )}
    </FormSheet>
  );
}

export function RenewSheet({ debt, name, onClose }: DebtSheetProps) {
  const { t } = useWords();
  const today = useToday();
  const [renew] = useRenewPledgeMutation();
  return (
    <FormSheet
      title={t('loans.renew')}
      saveLabel={t('loans.renew')}
      initial={{ date: today, dueDate: '' }}
      rules={() => z.object({ date: typed.day(today), dueDate: typed.day() })}
      onSave={(renewal) => renew({ ...renewal, debtId: debt.id }).unwrap()}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <AppText strong>{name}</AppText>
          <AppText>{t('loans.renewQuestion', dueOn(debt, values.date, 'interest'))}</AppText>
          <RecentDayInput />
          <DueDateInput label={t('loans.newDueDate')} from={values.date} />
        </>
      )}
    </FormSheet>
  );
}
