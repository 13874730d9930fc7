import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { AmountInput, RecordForm, SwitchInput } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { workers } from '@/schema';
import { useSaveWorkerMutation, useWorkerQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function WorkerForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t, say } = useWords();
  const settings = useSettings();
  const { data: worker } = useWorkerQuery(id ?? skipToken);
  const [save] = useSaveWorkerMutation();

  return (
    <RecordForm
      table={workers}
      id={id}
      title={t(id ? 'wages.worker' : 'wages.newWorker')}
      subtitle={say(worker?.name)}
      initial={(row) => ({
        personId: row?.personId ?? '',
        defaultDailyWage: row?.defaultDailyWage ?? '',
        currency: row?.currency ?? settings.currency,
        gang: !!row?.gang,
        retired: !!row?.retired,
      })}
      rules={({ currency }) =>
        z.object({
          personId: typed.picked(),
          defaultDailyWage: typed.amount(currency),
          currency: typed.picked(),
          gang: z.boolean(),
          retired: z.boolean(),
        })
      }
      onSave={(terms) => save({ ...terms, id }).unwrap()}
    >
      {!id && <PersonInput label={t('common.name')} />}
      <AmountInput name="defaultDailyWage" label={t('wages.usualWage')} hint={id && t('wages.usualWageHint')} />
      <SwitchInput name="gang" label={t('wages.gang')} hint={t('wages.gangHint')} />
      {id && <SwitchInput name="retired" label={t('wages.retired')} hint={t('wages.retiredHint')} />}
    </RecordForm>
  );
}
