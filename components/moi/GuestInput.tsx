import { useFormikContext } from 'formik';
import type { Ref } from 'react';
import type { TextInput as NativeInput } from 'react-native';

import { FormField, TextInput } from '@/components/form';
import { DuplicatesOf } from '@/components/people/Duplicates';
import { VillageInput } from '@/components/people/VillageInput';
import { Field } from '@/components/ui';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useWords } from '@/hooks/useWords';
import { withoutVillage } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { because, typed } from '@/rules/typed';
import type { PersonCard } from '@/services/people/identity';
import { useLazyMoiGuestsQuery } from '@/store/moi';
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
  const [search] = useLazyMoiGuestsQuery();
  const [findVillage] = useLazyVillageNamedQuery();
  const text = tidyLine(values.name);
  const settled = values.personId !== '' || values.isNew;

  const change = (changes: Partial<GuestValues>) => void setValues((current) => ({ ...current, ...changes }));

  function pick({ id, fullName }: PersonCard) {
    change({ ...NO_GUEST, personId: id, name: fullName });
    onDone();
  }

  async function addNew() {
    const { data: village } = await findVillage(text);
    change({ isNew: true, ...(village && { village }) });
  }

  /** Enter moves on only when there is no doubt: nobody of that name, or just one. */
  async function onEnter() {
    if (settled) return onDone();
    const guests = text ? (await search({ eventId, text })).data?.guests : undefined;
    if (guests?.length === 0) await addNew();
    else if (guests?.length === 1 && guests[0]!.sure) pick(guests[0]!);
  }

  return (
    <>
      <FormField name="name" label={t(values.isNew ? 'people.new' : 'common.name')}>
        {({ value, invalid }) => (
          <Field
            {...ONWARDS}
            ref={ref}
            autoFocus
            autoCorrect={false}
            icon={values.isNew ? 'person-add-outline' : 'person-outline'}
            label={t('common.name')}
            maxLength={MAX_LINE_LENGTH}
            value={value}
            invalid={invalid}
            onChangeText={(name) => change({ name, personId: '', isNew: false })}
            onSubmitEditing={onEnter}
          />
        )}
      </FormField>
      {text !== '' && !settled && <Suggestions eventId={eventId} text={text} onPick={pick} onNew={addNew} />}
      {values.isNew && (
        <>
          <VillageInput {...ONWARDS} autoFocus onSubmitEditing={onDone} />
          <TextInput {...ONWARDS} name="kinName" label={t('people.kinName')} optional onSubmitEditing={onDone} />
          {tidyLine(values.village) !== '' && (
            <DuplicatesOf typed={{ ...values, name: withoutVillage(text, values.village) }} onPick={pick} />
          )}
        </>
      )}
    </>
  );
}
