import { useState } from 'react';

import { Button, MenuSheet } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useOpenDebtsQuery } from '@/store/loans';
import type { Link } from '@/types/routes';

export function AddDealing({ personId }: { personId: string }) {
  const { t } = useWords();
  const go = useGo();
  const [open, setOpen] = useState(false);
  const [loan, otherLoan] = useOpenDebtsQuery({ personId }).data ?? [];
  const to = (link: Link) => () => go.to(link);
  const transaction = (kind: 'expense' | 'income') => to({ screen: 'TransactionForm', params: { kind, personId } });
  return (
    <>
      <Button icon="add" label={t('people.record')} onPress={() => setOpen(true)} />
      {open && (
        <MenuSheet
          title={t('people.record')}
          onClose={() => setOpen(false)}
          actions={[
            { icon: 'arrow-up', tone: 'danger', label: t('common.expense'), onPress: transaction('expense') },
            { icon: 'arrow-down', label: t('common.income'), onPress: transaction('income') },
            {
              icon: 'gift',
              tone: 'warn',
              label: t('common.moi'),
              onPress: to({ screen: 'MoiEntryForm', params: { personId } }),
            },
            {
              icon: 'mdi:hand-coin',
              tone: 'info',
              label: t('common.loan'),
              onPress: to({ screen: 'LoanForm', params: { personId } }),
            },
            loan && {
              icon: 'arrow-undo',
              tone: 'info',
              label: t('loans.loanRepayment'),
              onPress: to(
                otherLoan
                  ? { screen: 'ChooseDebt', params: { personId } }
                  : { screen: 'RepaymentForm', params: { debtId: loan.id } },
              ),
            },
          ]}
        />
      )}
    </>
  );
}
