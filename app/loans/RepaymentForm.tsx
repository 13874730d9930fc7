import { z } from 'zod';

import { RecordForm } from '@/components/form';
import { debtName } from '@/components/loans/debtName';
import { EXCESSES, RepaymentInputs } from '@/components/loans/RepaymentInputs';
import { RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { REPAYMENT_PARTS, type Payment } from '@/rules/loan';
import { typed } from '@/rules/typed';
import { repayments } from '@/schema';
import { useDebtDetailQuery, useSaveRepaymentMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

/** `debtId` is a loan's or a pledge's. A due that is paid with another amount gives its `turn` and `part`. */
export function RepaymentForm({
  route,
}: ScreenProps<{ debtId: string; id?: string; turn?: string; part?: Payment['part'] }>) {
  const { debtId, id, turn, part } = route.params;
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveRepaymentMutation();

  return (
    <RecordPage title={t('loans.repayment')} query={useDebtDetailQuery({ id: debtId })}>
      {(detail) => (
        <RecordForm
          table={repayments}
          id={id}
          title={t(`loans.repaid_${detail.debt.direction}`)}
          subtitle={debtName(detail)}
          initial={(row) => ({
            amount: row?.amount ?? '',
            date: row?.date ?? today,
            part: row?.part ?? part ?? '',
            excess: row ? row.excess : 'owedBack',
            inFull: !!row?.agreedInterest,
            accountId: row?.accountId ?? '',
            note: row?.note ?? '',
          })}
          rules={() =>
            z.object({
              amount: typed.amount(detail.debt.currency),
              date: typed.day(today),
              part: z.enum(REPAYMENT_PARTS).optional().catch(undefined),
              excess: z.enum(EXCESSES).nullable(),
              inFull: z.boolean(),
              accountId: typed.optional(typed.picked()),
              note: typed.text(),
            })
          }
          onSave={(repayment) => save({ ...repayment, debtId, id, turn }).unwrap()}
        >
          <RepaymentInputs debt={detail.debt} id={id} />
        </RecordForm>
      )}
    </RecordPage>
  );
}
