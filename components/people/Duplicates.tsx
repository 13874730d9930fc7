import { Card, Column, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { splitInitial } from '@/rules/names';
import type { PersonCard } from '@/services/people/identity';
import type { Likeness } from '@/services/people/search';
import { useLikelyDuplicatesQuery } from '@/store/people';

import { PersonRow } from './PersonRow';

/** The people whom a new person may turn out to be. */
export function Duplicates({ people, onPick }: { people: PersonCard[] | undefined; onPick(person: PersonCard): void }) {
  const { t } = useWords();
  if (!people?.length) return null;
  return (
    <Column testID="duplicates">
      <Notice tone="warn" text={t('people.alreadyHere')} />
      <Card rows>
        {people.map((person) => (
          <PersonRow key={person.id} person={person} onPress={() => onPick(person)} />
        ))}
      </Card>
    </Column>
  );
}

/** The same, following a form as it is typed. */
export function DuplicatesOf({ typed, onPick }: { typed: Likeness; onPick(person: PersonCard): void }) {
  const { name, initial } = splitInitial(typed.name);
  const { data } = useLikelyDuplicatesQuery({
    name,
    initial: typed.initial || initial,
    village: typed.village,
    kinName: typed.kinName,
  });
  return <Duplicates people={data} onPick={onPick} />;
}
