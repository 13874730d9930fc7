import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { AccountInput, AmountInput, RecentDayInput, RecordForm } from '@/components/form';
import { AppText, RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { advances } from '@/schema';
import { useRecordQuery } from '@/store/records';
import { useSaveAdvanceMutation, useWorkerQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function AdvanceForm({ route }: ScreenProps<{ workerId: string; id?: string; returned?: 'true' }>) {
  const { id, workerId } = route.params;
  const { t, say } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveAdvanceMutation();
  const { data: saved } = useRecordQuery(id ? { table: 'advances', id } : skipToken);
  const returned = !!(saved ?? route.params).returned;
  const title = t(returned ? 'wages.of_advances_returned' : 'wages.advance');

  return (
    <RecordPage title={title} query={useWorkerQuery(workerId)}>
      {(worker) => (
        <RecordForm
          table={advances}
          id={id}
          title={title}
          subtitle={say(worker.name)}
          initial={(row) => ({
            amount: row?.amount ?? '',
            currency: (row ?? worker.terms ?? settings).currency,
            date: row?.date ?? today,
            accountId: row?.accountId ?? '',
          })}
          rules={({ currency }) =>
            z.object({
              amount: typed.amount(currency),
              currency: typed.picked(),
              date: typed.day(today),
              accountId: typed.optional(typed.picked()),
            })
          }
          onSave={(advance) => save({ ...advance, workerId, id, returned }).unwrap()}
        >
          <AmountInput autoFocus={!id} />
          <RecentDayInput />
          <AccountInput />
          {!returned && (
            <AppText size="label" color="soft">
              {t('wages.advanceHint')}
            </AppText>
          )}
        </RecordForm>
      )}
    </RecordPage>
  );
}
