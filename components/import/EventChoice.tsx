import { useState } from 'react';
import { z } from 'zod';

import { ChoiceInput, DayInput, FormSheet, TextInput } from '@/components/form';
import { useToday } from '@/context/TodayContext';
import type { Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { EVENTS_IN_FILE } from '@/rules/importing/moiRows';
import { typed } from '@/rules/typed';
import { MOI_EVENT_KINDS } from '@/schema';
import { useSaveMoiEventMutation } from '@/store/moi';
import { useImportEventsQuery } from '@/store/files';

import { Picker } from './Picker';
import { withoutUndo } from './withoutUndo';

const NEW = 'new';

/** The event that a moi list goes into: one in the book, a new one of our own, or those that the file names. */
export function EventChoice({ preview, onChange }: { preview: Preview; onChange(id: string): void }) {
  const { t, say } = useWords();
  const today = useToday();
  const { data: events = [] } = useImportEventsQuery();
  const [save] = useSaveMoiEventMutation();
  const [making, setMaking] = useState(false);
  const { into, unchosen } = preview.survey;

  return (
    <>
      <Picker
        label={t('importing.event')}
        hint={unchosen && t(unchosen)}
        value={unchosen ? '' : (into ?? EVENTS_IN_FILE)}
        options={[
          ...(preview.eventsNamed > 0 ? [{ value: EVENTS_IN_FILE, label: t('importing.eventsInFile') }] : []),
          { value: NEW, label: t('moi.newEvent'), icon: 'add' as const },
          ...events.map(({ id, icon, title, date }) => ({
            value: id,
            icon,
            label: say(title),
            detail: say(date && { day: date }),
          })),
        ]}
        onPick={(id) => (id === NEW ? setMaking(true) : onChange(id))}
      />
      {making && (
        <FormSheet
          title={t('moi.newEvent')}
          initial={{ title: '', kind: 'wedding', date: today }}
          rules={() => z.object({ title: typed.name(), kind: z.enum(MOI_EVENT_KINDS), date: typed.day() })}
          onSave={async (event) => {
            const written = await save({ ...event, ours: true }).unwrap();
            onChange(written.value);
            return withoutUndo(written);
          }}
          onClose={() => setMaking(false)}
        >
          <TextInput name="title" label={t('moi.title')} />
          <ChoiceInput
            name="kind"
            label={t('moi.kind')}
            options={MOI_EVENT_KINDS.map((value) => ({ value, label: t(`moi.kind_${value}`) }))}
          />
          <DayInput name="date" label={t('common.date')} />
        </FormSheet>
      )}
    </>
  );
}
