import { z } from 'zod';

import { ChoiceInput, DayInput, MoreInputs, RecentDayInput, RecordForm, TextInput } from '@/components/form';
import { EventKindInput } from '@/components/moi/EventInputs';
import { PersonInput } from '@/components/people/PersonField';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { MOI_EVENT_KINDS, moiEvents, type MoiEventKind } from '@/schema';
import { useSaveMoiEventMutation } from '@/store/moi';
import type { Day, Time } from '@/types/calendar';
import type { ScreenProps } from '@/types/routes';

/** All but `id` are what a new function starts with. */
interface Params {
  id?: string;
  date?: Day;
  time?: Time;
  kind?: MoiEventKind;
  ours?: 'true' | 'false';
  title?: string;
}

export function MoiEventForm({ route }: ScreenProps<Params | undefined>) {
  const { id, ...preset } = route.params ?? {};
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveMoiEventMutation();
  const whose = [true, false].map((value) => ({ value, label: t(value ? 'moi.ours' : 'moi.theirs') }));
  const timeAndPlace = (
    <>
      <DayInput name="time" mode="time" label={t('common.time')} optional />
      <TextInput name="place" label={t('moi.place')} icon="location-outline" autoCapitalize="words" optional />
    </>
  );

  return (
    <RecordForm
      table={moiEvents}
      id={id}
      title={t(id ? 'moi.editEvent' : 'moi.newEvent')}
      initial={(row) => ({
        ours: row?.ours ?? preset.ours !== 'false',
        hostId: row?.hostId ?? '',
        kind: row?.kind ?? preset.kind ?? 'wedding',
        title: row?.title ?? preset.title ?? '',
        date: row?.date ?? preset.date ?? today,
        time: row?.time ?? preset.time ?? '',
        place: row?.place ?? '',
      })}
      rules={() =>
        z.object({
          ours: z.boolean(),
          hostId: typed.optional(typed.picked()),
          kind: z.enum(MOI_EVENT_KINDS),
          title: typed.line(),
          date: typed.day(),
          time: typed.optional(typed.picked()),
          place: typed.line(),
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
          {values.date > today ? timeAndPlace : <MoreInputs names={['time', 'place']}>{timeAndPlace}</MoreInputs>}
        </>
      )}
    </RecordForm>
  );
}
