import { z } from 'zod';

import { RecordForm } from '@/components/form';
import { RepaymentInputs } from '@/components/loans/RepaymentInputs';
import { RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { REPAYMENT_PARTS } from '@/rules/loan';
import { typed } from '@/rules/typed';
import { repayments } from '@/schema';
import { useDebtDetailQuery, useSaveRepaymentMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

/** `debtId` is a loan's or a pledge's. */
export function RepaymentForm({ route }: ScreenProps<{ debtId: string; id?: string }>) {
  const { debtId, id } = route.params;
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveRepaymentMutation();

  return (
    <RecordPage title={t('loans.repayment')} query={useDebtDetailQuery({ id: debtId })}>
      {({ debt, person }) => (
        <RecordForm
          table={repayments}
          id={id}
          title={t(`loans.repaid_${debt.direction}`)}
          subtitle={debt.kind === 'pledge' ? debt.item : person?.fullName}
          initial={(row) => ({ amount: row?.amount ?? '', date: row?.date ?? today, part: row?.part ?? 'interest' })}
          rules={() =>
            z.object({ amount: typed.amount(debt.currency), date: typed.day(today), part: z.enum(REPAYMENT_PARTS) })
          }
          onSave={(repayment) => save({ ...repayment, debtId, id }).unwrap()}
        >
          <RepaymentInputs debt={debt} id={id} />
        </RecordForm>
      )}
    </RecordPage>
  );
}
