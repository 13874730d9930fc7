import { z } from 'zod';

import { AccountInput, ChoiceInput, RecordForm } from '@/components/form';
import { GiftEventInputs } from '@/components/moi/GiftEventInputs';
import { GiftInputs, giftRules, giftValues } from '@/components/moi/GiftInputs';
import { MoiHistory } from '@/components/moi/MoiHistory';
import { UpiChip } from '@/components/moi/UpiChip';
import { WithEvent } from '@/components/moi/WithEvent';
import { PersonInput } from '@/components/people/PersonField';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { directionAt } from '@/rules/moi';
import { typed } from '@/rules/typed';
import { MOI_DIRECTIONS, MOI_EVENT_KINDS, moiEntries } from '@/schema';
import type { MoiEventSummary } from '@/services/moi/events';
import { useSaveMoiEntryMutation } from '@/store/moi';
import type { ScreenProps } from '@/types/routes';

export function MoiEntryForm({ route }: ScreenProps<{ id?: string; eventId?: string; personId?: string } | undefined>) {
  const { eventId, ...params } = route.params ?? {};
  return eventId ? (
    <WithEvent id={eventId}>{(event) => <Form {...params} event={event} />}</WithEvent>
  ) : (
    <Form {...params} />
  );
}

function Form({ id, personId, event }: { id?: string; personId?: string; event?: MoiEventSummary }) {
  const { t } = useWords();
  const { currency } = useSettings();
  const today = useToday();
  const [save] = useSaveMoiEntryMutation();

  return (
    <RecordForm
      table={moiEntries}
      id={id}
      title={t(id ? 'moi.editEntry' : 'moi.addEntry')}
      initial={(row) => ({
        direction: row?.direction ?? (event ? directionAt(event) : 'given'),
        personId: row?.personId ?? personId ?? event?.hostId ?? '',
        eventId: row?.eventId ?? event?.id ?? '',
        kind: 'wedding',
        date: today,
        paidOn: row?.paidOn ?? today,
        lateOn: row?.lateOn ?? '',
        ...giftValues(currency, row),
      })}
      rules={(values) =>
        z.object({
          direction: z.enum(MOI_DIRECTIONS),
          personId: typed.picked(),
          eventId: typed.optional(typed.picked()),
          kind: z.enum(MOI_EVENT_KINDS),
          // Moi is often handed over ahead of the day.
          date: typed.day(),
          paidOn: typed.day(today),
          lateOn: typed.optional(typed.day(today)),
          ...giftRules(values),
        })
      }
      onSave={({ personId: person, eventId, kind, date, ...gift }) =>
        save({ ...gift, id, person, event: eventId ?? { kind, date } }).unwrap()
      }
    >
      {({ values, set }) => (
        <>
          <ChoiceInput
            name="direction"
            segments
            onChange={(direction) =>
              direction !== values.direction && set({ direction, eventId: id ? values.eventId : '' })
            }
            options={MOI_DIRECTIONS.toReversed().map((value) => ({ value, label: t(`moi.${value}`) }))}
          />
          <PersonInput label={t(`moi.who_${values.direction}`)} />
          {values.personId !== '' && values.direction === 'given' && !id && (
            <MoiHistory key={values.personId} personId={values.personId} />
          )}
          <GiftInputs />
          {(values.byUpi || (values.direction === 'received' && (!!id || values.unfolded))) && <UpiChip />}
          <AccountInput />
          <GiftEventInputs isNew={!id} />
        </>
      )}
    </RecordForm>
  );
}
