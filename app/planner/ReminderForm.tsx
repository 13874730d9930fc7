import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { ChoiceInput, DayInput, RecordForm, TextInput } from '@/components/form';
import { ComingDayInput } from '@/components/planner/ComingDayInput';
import { LinkedRecord } from '@/components/planner/LinkedRecord';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { Button } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useAskForAlarms } from '@/hooks/useAskForAlarms';
import { useWords } from '@/hooks/useWords';
import { dayOf, timeOf } from '@/rules/dates';
import { reminderRules } from '@/rules/planner';
import { meetsShortMonths } from '@/rules/repeats';
import { reminders, REPEATS, type RecordRef } from '@/schema';
import { useSaveReminderMutation } from '@/store/planner';
import type { ScreenProps } from '@/types/routes';

/** All but `id` are what a new reminder starts with. */
interface Params {
  id?: string;
  title?: string;
  date?: string;
  time?: string;
  linkType?: string;
  linkId?: string;
}

export function ReminderForm({ route }: ScreenProps<Params | undefined>) {
  const { id, title = '', date, time, linkType = null, linkId = null } = route.params ?? {};
  const { t, weekday } = useWords();
  const { clock } = useDevice();
  const askForAlarms = useAskForAlarms();
  const [save] = useSaveReminderMutation();
  const [nextHour] = useState(() => startOfHour(addHours(clock.now(), 1)));

  function repeatHint(values: Parameters<typeof meetsShortMonths>[0]) {
    if (values.repeat === 'weekly') return t('planner.everyWeekday', { weekday: weekday(values.date) });
    return meetsShortMonths(values) ? t('planner.shortMonths') : undefined;
  }

  return (
    <RecordForm
      table={reminders}
      id={id}
      title={t(id ? 'common.reminder' : 'planner.newReminder')}
      initial={(row) => ({
        title: row?.title ?? title,
        date: row?.date ?? date ?? dayOf(nextHour),
        time: row?.time ?? time ?? timeOf(nextHour),
        repeat: row?.repeat ?? 'none',
        linkType: row?.linkType ?? linkType,
        linkId: row?.linkId ?? linkId,
      })}
      rules={() => reminderRules}
      onSave={async (reminder, values) => {
        const saved = await save({ ...values, ...reminder, id }).unwrap();
        void askForAlarms();
        return saved;
      }}
    >
      {({ values, set }) => (
        <>
          <TextInput name="title" label={t('planner.reminderTitle')} autoFocus={!id} />
          <ComingDayInput name="date" label={t(values.repeat === 'none' ? 'common.date' : 'planner.firstDate')} />
          <DayInput name="time" mode="time" label={t('common.time')} />
          <ChoiceInput
            name="repeat"
            label={t('planner.repeat')}
            hint={repeatHint(values)}
            options={REPEATS.map((value) => ({ value, label: t(`planner.repeat_${value}`) }))}
          />
          {values.linkType && values.linkId && (
            <>
              <LinkedRecord record={{ table: values.linkType, id: values.linkId } as RecordRef} />
              <Button
                kind="text"
                icon="unlink"
                label={t('planner.unlink')}
                onPress={() => set({ linkType: null, linkId: null })}
              />
            </>
          )}
          <NotificationNotice />
        </>
      )}
    </RecordForm>
  );
}
