import { useState } from 'react';

import { Card, EntryRow, Sheet, SheetList } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { ImportPlan, Survey } from '@/services/import/plan';
import type { WrittenPerson } from '@/types/importing';
import type { Phrase } from '@/types/phrase';

import { writtenDetails, writtenName } from './personWords';

const GROUPS = [
  { name: 'known', icon: 'people' },
  { name: 'newPeople', icon: 'person-add' },
  { name: 'newEvents', icon: 'gift' },
  { name: 'newCategories', icon: 'pricetag' },
] as const;
type Group = (typeof GROUPS)[number]['name'];

const whole = (person: WrittenPerson): Phrase => [writtenName(person), writtenDetails(person)];

/** Which of a file's names are known people, and the people, events and categories that it would make. */
export function Newcomers({ survey, plan }: { survey: Survey; plan: ImportPlan }) {
  const { t, say } = useWords();
  const [open, setOpen] = useState<Group>();
  const { known, newPeople } = plan;
  const { newEvents = [], newCategories = [] } = survey;
  const members = { known, newPeople, newEvents, newCategories };
  const groups = GROUPS.filter(({ name }) => members[name].length > 0);
  if (groups.length === 0) return null;

  function linesOf(group: Group): [title: Phrase, detail?: Phrase][] {
    if (group === 'newPeople') return newPeople.map((person) => [writtenName(person), writtenDetails(person)]);
    if (group !== 'known') return members[group].map((title) => [title]);
    return known.map(({ written, person }) => [
      whole(written),
      { key: 'importing.inBook', values: { person: whole(person) } },
    ]);
  }

  return (
    <>
      <Card rows>
        {groups.map(({ name, icon }) => (
          <EntryRow
            key={name}
            icon={icon}
            title={`${t(`importing.${name}`)}: ${formatNumber(members[name].length)}`}
            onPress={() => setOpen(name)}
          />
        ))}
      </Card>
      {open && (
        <Sheet tall title={t(`importing.${open}`)} onClose={() => setOpen(undefined)}>
          <SheetList
            items={[...linesOf(open).entries()]}
            keyOf={([index]) => String(index)}
            row={([, [title, detail]]) => <EntryRow title={say(title)} detail={say(detail)} />}
          />
        </Sheet>
      )}
    </>
  );
}
