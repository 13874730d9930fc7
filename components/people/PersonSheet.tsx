import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Field, Labelled, Notice, SearchField, SectionTitle, Sheet, SheetList } from '@/components/ui';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { splitInitial } from '@/rules/names';
import { nameReadings, type NameReading } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import type { PersonCard } from '@/services/people/identity';
import {
  useLazyLikelyDuplicatesQuery,
  usePeopleInfiniteQuery,
  useSavePersonMutation,
  useVillageNamedQuery,
} from '@/store/people';
import { faultOf } from '@/utils/refusal';

import { Duplicates } from './Duplicates';
import { NameReadings } from './NameReadings';
import { PersonRow } from './PersonRow';
import { VillageChips } from './VillageInput';

/** Matches shown until more are asked for, so that adding a namesake is never a long scroll away. */
const AT_FIRST = 6;

interface PersonSheetProps {
  title: string;
  onPick(personId: string): void;
  onClose(): void;
  /** For a filter, where a new name makes no sense. */
  knownOnly?: boolean;
  /** Starts from this person's name, and leaves them out. */
  namesakeOf?: PersonCard;
}

export function PersonSheet(props: PersonSheetProps) {
  return (
    <Sheet tall title={props.title} onClose={props.onClose}>
      <Body {...props} />
    </Sheet>
  );
}

function Body({ onPick, onClose, knownOnly, namesakeOf }: PersonSheetProps) {
  const { t, say } = useWords();
  const large = useLargeText();
  // Whatever else is here belongs to the text, and goes when that changes.
  const [{ text, all, alike, chosen, failure }, setSearch] = useState<{
    text: string;
    all?: boolean;
    alike?: PersonCard[];
    chosen?: NameReading;
    failure?: unknown;
  }>({ text: namesakeOf?.name ?? '' });
  const [typedVillage, setVillage] = useState<string>();
  const name = tidyLine(text);
  const { currentData: namedVillage } = useVillageNamedQuery(name);
  const readings = nameReadings(name, typedVillage ?? namedVillage ?? '');
  const likeliest = typedVillage === undefined ? readings[0] : { name, village: '' };
  const reading = readings.find((each) => each.name === chosen?.name) ?? likeliest;
  const village = typedVillage ?? reading.village;
  const query = usePeopleInfiniteQuery(name);
  const [findAlike] = useLazyLikelyDuplicatesQuery();
  const [save] = useSavePersonMutation();

  const found = query.data?.pages.flatMap((page) => page.items).filter(({ id }) => id !== namesakeOf?.id) ?? [];
  const adding = name !== '' && !knownOnly;
  const folded = adding && !all && !alike && found.length > AT_FIRST;
  const error = failure ?? query.error;

  function pick(id: string) {
    onClose();
    onPick(id);
  }

  async function add() {
    const draft = { ...splitInitial(reading.name), village: tidyLine(village) };
    try {
      const known = alike ? [] : await findAlike(draft).unwrap();
      if (known.length > 0) setSearch({ text, chosen, alike: known });
      else pick((await save(draft).unwrap()).value);
    } catch (thrown) {
      setSearch({ text, chosen, alike, failure: thrown });
    }
  }

  const newPerson = (
    <Column style={styles.newPerson}>
      {folded && <Button kind="text" label={t('common.showMore')} onPress={() => setSearch({ text, all: true })} />}
      <Duplicates people={alike} onPick={({ id }) => pick(id)} />
      <SectionTitle title={t('people.new')} />
      <NameReadings readings={readings} name={reading.name} onPick={(picked) => setSearch({ text, chosen: picked })} />
      <Labelled label={t('common.village')} optional>
        <Field
          icon="location-outline"
          label={t('common.village')}
          maxLength={MAX_LINE_LENGTH}
          value={village}
          onChangeText={setVillage}
        />
      </Labelled>
      <VillageChips text={village} onPick={setVillage} />
      <Button kind="mint" icon="person-add" label={t(alike ? 'people.addAnyway' : 'people.addAsNew')} onPress={add} />
    </Column>
  );

  return (
    <>
      <SearchField
        label={t('common.name')}
        placeholder={t(knownOnly || large ? 'common.name' : 'people.findOrAdd')}
        autoCapitalize="words"
        value={text}
        onChangeText={(next) => setSearch({ text: next })}
      />
      {error ? <Notice tone="danger" text={say(faultOf(error))} /> : null}
      {!knownOnly && !name && query.isSuccess && found.length === 0 && <Notice text={t('people.typeAName')} />}
      <SheetList
        items={alike ? [] : folded ? found.slice(0, AT_FIRST) : found}
        keyOf={(person) => person.id}
        row={(person) => <PersonRow person={person} onPress={() => pick(person.id)} />}
        onEndReached={() => !folded && query.hasNextPage && query.fetchNextPage()}
        footer={adding ? newPerson : knownOnly && query.data ? undefined : null}
      />
    </>
  );
}

const styles = StyleSheet.create({ newPerson: { padding: SPACE.md } });
