import { z } from 'zod';

import { NumberInput, RecentDayInput, RecordForm } from '@/components/form';
import { debtName } from '@/components/loans/debtName';
import { rateRules, useConfirmRate } from '@/components/loans/RateInputs';
import { RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { ratePhrase } from '@/rules/loan';
import { typed } from '@/rules/typed';
import { loanChanges } from '@/schema';
import { useDebtDetailQuery, useSaveNewRateMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

export function NewRateForm({ route }: ScreenProps<{ debtId: string; id?: string }>) {
  const { debtId, id } = route.params;
  const { t } = useWords();
  const today = useToday();
  const confirmRate = useConfirmRate();
  const [save] = useSaveNewRateMutation();

  return (
    <RecordPage title={t('loans.changeTheRate')} query={useDebtDetailQuery({ id: debtId })}>
      {(detail) => {
        const rate = { ratePct: detail.balance.ratePct, rateUnit: detail.debt.rateUnit };
        return (
          <RecordForm
            table={loanChanges}
            id={id}
            title={t('loans.changeTheRate')}
            subtitle={debtName(detail)}
            initial={(row) => ({ ratePct: row?.ratePct ?? '', date: row?.date ?? today })}
            rules={() => z.object({ ratePct: rateRules.ratePct, date: typed.day() })}
            onSave={async (change) =>
              (await confirmRate({ ...rate, ...change }, rate)) ? save({ ...change, debtId, id }).unwrap() : null
            }
          >
            <NumberInput
              name="ratePct"
              label={t('loans.newRate')}
              hint={t('loans.rateSoFar', { rate: ratePhrase(rate) })}
              unit="%"
              autoFocus={!id}
            />
            <RecentDayInput label={t('loans.rateFrom')} hint={t('loans.rateFromHint')} />
          </RecordForm>
        );
      }}
    </RecordPage>
  );
}
