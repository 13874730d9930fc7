import { RecordForm } from '@/components/form';
import { debtName } from '@/components/loans/debtName';
import { RenewalInputs, renewalRules } from '@/components/loans/RenewalInputs';
import { RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { renewals } from '@/schema';
import { useDebtDetailQuery, useRenewPledgeMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

/** Corrects or deletes a renewal. A new one is made in a sheet on the pledge's page. */
export function RenewalForm({ route }: ScreenProps<{ debtId: string; id: string }>) {
  const { debtId, id } = route.params;
  const { t } = useWords();
  const today = useToday();
  const [save] = useRenewPledgeMutation();

  return (
    <RecordPage title={t('loans.renewed')} query={useDebtDetailQuery({ id: debtId })}>
      {(detail) => (
        <RecordForm
          table={renewals}
          id={id}
          title={t('loans.renewed')}
          subtitle={debtName(detail)}
          initial={(row) => ({ ...row, ratePct: row?.ratePct ?? '', accountId: row?.accountId ?? '' })}
          rules={() => renewalRules(detail.debt.currency, today)}
          onSave={(renewal) => save({ ...renewal, debtId, id }).unwrap()}
        >
          <RenewalInputs debt={detail.debt} id={id} />
        </RecordForm>
      )}
    </RecordPage>
  );
}
