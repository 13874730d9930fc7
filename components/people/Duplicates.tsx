import { Card, Column, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { PersonCard } from '@/services/people/identity';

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
