import { useFormikContext } from 'formik';
import { useState, type Ref } from 'react';
import type { TextInput as NativeInput } from 'react-native';

import { FormField, TextInput } from '@/components/form';
import { DuplicatesOf } from '@/components/people/Duplicates';
import { NameReadings } from '@/components/people/NameReadings';
import { VillageInput } from '@/components/people/VillageInput';
import { Field, Tag } from '@/components/ui';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { nameReadings, type NameReading } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { because, typed } from '@/rules/typed';
import type { PersonCard } from '@/services/people/identity';
import { useLazyMoiGuestsQuery, useNextMoiSerialQuery } from '@/store/moi';
import { useLazyVillageNamedQuery } from '@/store/people';

import { Suggestions } from './Suggestions';

export const NO_GUEST = { name: '', personId: '', isNew: false, village: '', kinName: '' };
type GuestValues = typeof NO_GUEST;

export const guestRules = ({ personId, isNew }: GuestValues) => ({
  name: typed.name().refine(() => personId !== '' || isNew, because('moi.pickGuest')),
  village: typed.line(),
  kinName: typed.line(),
});

/** Enter leaves the keyboard up. A phone reads the first of these, and a browser the second. */
export const KEEPS_FOCUS = { submitBehavior: 'submit', blurOnSubmit: false } as const;
const ONWARDS = { ...KEEPS_FOCUS, enterKeyHint: 'next', autoCapitalize: 'words' } as const;

interface GuestInputProps {
  eventId: string;
  ref: Ref<NativeInput>;
  /** The guest is settled, and the gift comes next. */
  onDone(): void;
}

/** The counter's name box: a known guest from its suggestions, or a new one with their village. */
export function GuestInput({ eventId, ref, onDone }: GuestInputProps) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<GuestValues>();
  const large = useLargeText();
  const { data: serial } = useNextMoiSerialQuery(eventId);
  const [search] = useLazyMoiGuestsQuery();
  const [findVillage] = useLazyVillageNamedQuery();
  const [readings, setReadings] = useState<NameReading[]>([]);
  const text = tidyLine(values.name);
  const settled = values.personId !== '' || values.isNew;

  const change = (changes: Partial<GuestValues>) => void setValues((current) => ({ ...current, ...changes }));

  function pick({ id, fullName }: PersonCard) {
    change({ ...NO_GUEST, personId: id, name: fullName });
    onDone();
  }

  async function addNew() {
    // With the village already written, this is a name being corrected.
    const found = values.village ? [] : nameReadings(text, (await findVillage(text)).data ?? '');
    setReadings(found);
    change({ isNew: true, ...found[0] });
  }

  /** A village that was typed since then stays. */
  const readAs = (reading: NameReading) =>
    change(readings.some(({ village }) => village === values.village) ? reading : { name: reading.name });

  /** Enter moves on only when there is no doubt: nobody of that name, or just one whose whole name it is. */
  async function onEnter() {
    if (settled) return onDone();
    const guests = text ? (await search({ eventId, text })).data?.guests : undefined;
    if (guests?.length === 0) await addNew();
    else if (guests?.[0]?.sure) pick(guests[0]);
  }

  const number = serial ? <Tag tone="plain" label={t('moi.serial', { serial })} /> : null;
  return (
    <>
      {large && number}
      <FormField name="name" label={t(values.isNew ? 'people.new' : 'common.name')}>
        {({ value, invalid }) => (
          <Field
            {...ONWARDS}
            ref={ref}
            autoFocus
            asTyped
            icon={values.isNew ? 'person-add-outline' : 'person-outline'}
            label={t('common.name')}
            maxLength={MAX_LINE_LENGTH}
            value={value}
            invalid={invalid}
            after={!large && number}
            onChangeText={(name) => change({ name, personId: '', isNew: false })}
            onSubmitEditing={onEnter}
          />
        )}
      </FormField>
      {text !== '' && !settled && <Suggestions eventId={eventId} text={text} onPick={pick} onNew={addNew} />}
      {values.isNew && (
        <>
          <NameReadings readings={readings} name={text} onPick={readAs} />
          <VillageInput {...ONWARDS} autoFocus onSubmitEditing={onDone} />
          <TextInput {...ONWARDS} name="kinName" label={t('people.kinName')} optional onSubmitEditing={onDone} />
          {tidyLine(values.village) !== '' && <DuplicatesOf typed={values} onPick={pick} />}
        </>
      )}
    </>
  );
}
