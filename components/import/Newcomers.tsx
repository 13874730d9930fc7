import { useState } from 'react';

import { Card, EntryRow, Sheet, SheetList } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { ImportPlan } from '@/services/import/plan';
import type { WrittenPerson } from '@/types/importing';
import type { Phrase } from '@/types/phrase';

import { writtenDetails, writtenName } from './personWords';

const GROUPS = [
  { name: 'known', icon: 'people' },
  { name: 'newPeople', icon: 'person-add' },
  { name: 'newEvents', icon: 'gift' },
  { name: 'newCategories', icon: 'pricetag' },
  { name: 'newAccounts', icon: 'wallet' },
] as const;
type Group = (typeof GROUPS)[number]['name'];

const whole = (person: WrittenPerson): Phrase => [writtenName(person), writtenDetails(person)];

/** Which of a file's names are known people, and whatever else it would make. */
export function Newcomers({ plan }: { plan: ImportPlan }) {
  const { t, say } = useWords();
  const [open, setOpen] = useState<Group>();
  const { known, newPeople, newEvents = [], newCategories = [], newAccounts = [] } = plan;
  const members = { known, newPeople, newEvents, newCategories, newAccounts: newAccounts.map(({ name }) => name) };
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
