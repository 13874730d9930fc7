import { z } from 'zod';

import { ChoiceInput, RecentDayInput, RecordForm, TextInput } from '@/components/form';
import { EventKindInput } from '@/components/moi/EventInputs';
import { PersonInput } from '@/components/people/PersonField';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { MOI_EVENT_KINDS, moiEvents } from '@/schema';
import { useSaveMoiEventMutation } from '@/store/moi';
import type { ScreenProps } from '@/types/routes';

export function MoiEventForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveMoiEventMutation();
  const whose = [true, false].map((value) => ({ value, label: t(value ? 'moi.ours' : 'moi.theirs') }));

  return (
    <RecordForm
      table={moiEvents}
      id={id}
      title={t(id ? 'moi.editEvent' : 'moi.newEvent')}
      initial={(row) => ({
        ours: row?.ours ?? true,
        hostId: row?.hostId ?? '',
        kind: row?.kind ?? 'wedding',
        title: row?.title ?? '',
        date: row?.date ?? today,
      })}
      rules={() =>
        z.object({
          ours: z.boolean(),
          hostId: typed.optional(typed.picked()),
          kind: z.enum(MOI_EVENT_KINDS),
          title: typed.line(),
          date: typed.day(),
        })
      }
      onSave={(event) => save({ ...event, id, hostId: event.ours ? null : event.hostId }).unwrap()}
      next={(saved) => (id ? undefined : { screen: 'MoiEvent', params: { id: saved } })}
    >
      {({ values }) => (
        <>
          <ChoiceInput name="ours" label={t('moi.whose')} segments options={whose} />
          {!values.ours && <PersonInput name="hostId" label={t('moi.host')} optional />}
          <EventKindInput />
          <RecentDayInput />
          <TextInput name="title" label={t('moi.title')} placeholder={t(`moi.kind_${values.kind}`)} optional />
        </>
      )}
    </RecordForm>
  );
}
