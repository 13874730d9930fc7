import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { TamilDatesInput } from '@/components/almanac/TamilDatesInput';
import { FormScreen, NoteInput, TextInput } from '@/components/form';
import { BirthdayInput, birthdayRules, birthdayValues, birthdayValuesFrom } from '@/components/people/BirthdayInput';
import { DuplicatesOf } from '@/components/people/Duplicates';
import { personPhrase } from '@/components/people/PersonRow';
import { VillageInput } from '@/components/people/VillageInput';
import { Gone, Loaded, Page } from '@/components/ui';
import { RELATIONS } from '@/constants/relations';
import { useAsk } from '@/context/AskContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { tamilDateRules, tamilDateValues } from '@/rules/almanac';
import { matchesName, splitInitial } from '@/rules/names';
import { westernDigits } from '@/rules/text';
import { because, typed } from '@/rules/typed';
import { useLazyLikelyDuplicatesQuery, usePersonQuery, useSavePersonMutation } from '@/store/people';
import type { ScreenProps } from '@/types/routes';

const PHONE = /^$|^[+( ]*(\d[ ().-]*){5,15}$/;
const RELATIONS_IN_SIGHT = 5;

const relationsLike = (text: string) =>
  RELATIONS.filter(({ ta, en }) => !text || matchesName(text, `${ta} ${en}`)).slice(0, RELATIONS_IN_SIGHT);

export function PersonForm({ route }: ScreenProps<{ id?: string; name?: string } | undefined>) {
  const { id, name } = route.params ?? {};
  const { t, say } = useWords();
  const go = useGo();
  const ask = useAsk();
  const today = useToday();
  // Not the bare row: a merged person shows details that their other records hold.
  const query = usePersonQuery(id ?? skipToken);
  const [findAlike] = useLazyLikelyDuplicatesQuery();
  const [save] = useSavePersonMutation();

  const title = t(id ? 'people.edit' : 'people.new');
  const row = query.data ?? undefined;
  if (id && !row) {
    return (
      <Page title={title}>
        <Loaded query={query}>{() => <Gone />}</Loaded>
      </Page>
    );
  }

  async function isSomeoneNew(draft: Parameters<typeof findAlike>[0]) {
    const alike = await findAlike(draft).unwrap();
    const subject = alike.map((person) => say(personPhrase(person))).join('\n');
    return !subject || ask({ title: t('people.duplicateQuestion'), subject, confirm: t('people.addAnyway') });
  }

  return (
    <FormScreen
      title={title}
      initial={{
        name: row?.name ?? name ?? '',
        initial: row?.initial ?? '',
        village: row?.village ?? '',
        kinName: row?.kinName ?? '',
        relation: row?.relation ?? '',
        phone: row?.phone ?? '',
        notes: row?.notes ?? '',
        ...birthdayValues(row),
        ...tamilDateValues(row),
      }}
      rules={(values) =>
        z.object({
          name: typed.name(),
          initial: typed.line(),
          village: typed.line(),
          kinName: typed.line(),
          relation: typed.line(),
          phone: typed
            .line()
            .transform(westernDigits)
            .refine((phone) => phone === row?.phone || PHONE.test(phone), because('people.badPhone')),
          notes: typed.text(),
          ...birthdayRules(values, today),
          ...tamilDateRules(values, today),
        })
      }
      onSave={async (details) => {
        const draft = { ...details, ...(!details.initial && splitInitial(details.name)), id };
        return id || (await isSomeoneNew(draft)) ? save(draft).unwrap() : null;
      }}
      next={(saved) => (id ? undefined : { screen: 'Person', params: { id: saved } })}
    >
      {({ values }) => (
        <>
          <TextInput
            name="name"
            label={t('common.name')}
            icon="person-outline"
            autoCapitalize="words"
            autoFocus={!id}
          />
          <TextInput name="initial" label={t('people.initial')} autoCapitalize="characters" optional />
          <VillageInput />
          {!id && (
            <DuplicatesOf typed={values} onPick={(known) => go.to({ screen: 'Person', params: { id: known.id } })} />
          )}
          <TextInput name="kinName" label={t('people.kinName')} autoCapitalize="words" optional />
          <TextInput
            name="relation"
            label={t('people.relation')}
            suggestions={relationsLike(values.relation)
              .map(say)
              .filter((relation) => relation !== values.relation)}
            placeholder={t('people.otherRelation')}
            optional
          />
          <TextInput name="phone" label={t('people.phone')} icon="call-outline" inputMode="tel" optional />
          <BirthdayInput />
          <TamilDatesInput
            bornOn={`${values.birthYear}-${values.birthMonth}-${values.birthday.padStart(2, '0')}`}
            birthValues={(date) => birthdayValuesFrom(date, values)}
          />
          <NoteInput name="notes" />
        </>
      )}
    </FormScreen>
  );
}
