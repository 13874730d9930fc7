import { z } from 'zod';

import { NO_NAMES, useYoungNames, YoungInputs } from '@/components/farm/YoungInputs';
import {
  AccountInput,
  AmountInput,
  ChoiceInput,
  DayInput,
  RecentDayInput,
  RecordForm,
  TextInput,
} from '@/components/form';
import { RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { GESTATION_DAYS, isDose, type AnimalEventKind } from '@/rules/animalDues';
import { addDays } from '@/rules/dates';
import { typed } from '@/rules/typed';
import { ANIMAL_EVENT_KINDS, animalEvents } from '@/schema';
import type { Animal } from '@/services/farm/animals';
import { useAnimalQuery, useSaveAnimalEventMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

interface Params {
  livestockId: string;
  id?: string;
  kind?: AnimalEventKind;
  note?: string;
}

export function AnimalEventForm({ route }: ScreenProps<Params>) {
  return (
    <RecordPage title={useWords().t('farm.animalEvent')} query={useAnimalQuery(route.params.livestockId)}>
      {(animal) => <EventForm {...route.params} animal={animal} />}
    </RecordPage>
  );
}

function EventForm({ animal, livestockId, id, ...preset }: Params & { animal: Animal }) {
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const namesOf = useYoungNames(animal);
  const [save] = useSaveAnimalEventMutation();
  const gestation = GESTATION_DAYS[animal.species];
  const kinds = ANIMAL_EVENT_KINDS.filter((kind) => animal.species !== 'hen' || isDose(kind) || kind === 'note').map(
    (value) => ({ value, label: t(`farm.is_${value}`) }),
  );

  return (
    <RecordForm
      table={animalEvents}
      id={id}
      title={t('farm.animalEvent')}
      subtitle={animal.tag}
      initial={(row) => ({
        kind: row?.kind ?? preset.kind ?? '',
        // A birth may have added young, so it stays a birth.
        onlyBirth: (row ?? preset).kind === 'calved',
        date: row?.date ?? today,
        note: row?.note ?? preset.note ?? '',
        nextDue: row?.nextDue ?? '',
        cost: row?.cost ?? '',
        currency: row?.currency ?? settings.currency,
        accountId: row?.accountId ?? '',
        youngCount: row?.kind === 'calved' ? 0 : 1,
        youngNames: NO_NAMES,
      })}
      rules={({ currency }) =>
        z.object({
          kind: z.enum(ANIMAL_EVENT_KINDS),
          date: typed.day(today),
          note: typed.text(),
          nextDue: typed.optional(typed.day()),
          cost: typed.optional(typed.amount(currency)),
          currency: typed.picked(),
          accountId: typed.optional(typed.picked()),
          youngNames: z.array(typed.line()),
        })
      }
      onSave={({ youngNames, ...event }, { youngCount }) =>
        save({ ...event, id, livestockId, young: namesOf(youngNames.slice(0, youngCount)) }).unwrap()
      }
    >
      {({ values: { kind, onlyBirth, date, cost, youngCount } }) => (
        <>
          <ChoiceInput
            name="kind"
            label={t('farm.whatHappened')}
            options={onlyBirth ? kinds.filter(({ value }) => value === 'calved') : kinds}
          />
          <RecentDayInput
            hint={
              kind === 'insemination' && gestation
                ? t('farm.birthExpectedOn', { date: { day: addDays(date, gestation) } })
                : undefined
            }
          />
          {kind === 'calved' && <YoungInputs defaults={namesOf(NO_NAMES.slice(0, youngCount))} />}
          {isDose(kind) && <DayInput name="nextDue" label={t('farm.nextDose')} optional />}
          {kind === 'pregnant' && (
            <DayInput name="nextDue" label={t('farm.birthExpected')} hint={t('farm.birthExpectedHint')} optional />
          )}
          <TextInput name="note" label={t('common.note')} optional multiline />
          <AmountInput name="cost" label={t('farm.costShort')} hint={t('farm.costHint')} optional small />
          {cost !== '' && <AccountInput />}
        </>
      )}
    </RecordForm>
  );
}
