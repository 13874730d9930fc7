import { derivedId } from '@/rules/ids';
import { namesakeFinder, spellingOf, withNameParted } from '@/rules/importing/namesakes';
import { phoneDigits } from '@/rules/names';
import { people } from '@/schema';
import type { Reader } from '@/services/db/types';
import { mergedSets, type Person } from '@/services/people/identity';
import type { WrittenPerson } from '@/types/importing';
import { distinct } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

/** Someone that a file names, however often. */
export interface Guest {
  key: string;
  spelling: string;
  person: WrittenPerson;
}

/** The people of a file beside those of the book. */
export async function guestList(reader: Reader, named: boolean) {
  const ids = named ? (await reader.db.select({ id: people.id }).from(people)).map(({ id }) => id) : [];
  const sets = await mergedSets(reader, ids);
  const living = [...sets].flatMap(([id, set]) => (set.person.id === id && !set.person.deletedAt ? [set] : []));
  const find = namesakeFinder(
    living.flatMap(({ person, others }) => [person, ...others.map((other) => ({ ...other, id: person.id }))]),
  );

  const guests = new Map<string, Guest>();
  const byCells = new Map<string, Guest>();
  function guestOf(written: WrittenPerson) {
    const cells = [written.initial, written.name, written.village, written.kinName, written.phone].join('\n');
    if (!byCells.has(cells)) {
      const person = withNameParted(written);
      const spelling = spellingOf(person);
      const key = `${spelling}|${phoneDigits(person.phone ?? '')}`;
      if (!guests.has(key)) guests.set(key, { key, spelling, person });
      byCells.set(cells, guests.get(key)!);
    }
    return byCells.get(cells)!;
  }

  const matchOf = remembered(({ key, person }: Guest): { candidates: Person[]; sure?: Person } => {
    const { candidates, sure } = find(person);
    const rootOf = (id: string) => sets.get(id)?.person;
    // An earlier import may have made this person, whose name has been corrected since.
    const madeBefore = living.length > 0 ? rootOf(derivedId('import', 'person', key, '0', 0)) : undefined;
    return {
      candidates: distinct([...candidates, madeBefore?.deletedAt ? null : madeBefore?.id]).map((id) => rootOf(id)!),
      sure: sure ? rootOf(sure) : undefined,
    };
  });

  return {
    guestOf,
    matchOf,
    takenIds: ids,
    known: living.map(({ person }) => person),
    /** How an export writes the person that a row points at. */
    spellingOfId: remembered((id: string | null) => {
      const person = id ? sets.get(id)?.person : undefined;
      // The book's people are not read for a file that names none, so such a row then matches nothing.
      return person ? (person.name ? spellingOf(person) : '') : named ? '' : (id ?? '');
    }),
    /** How the book may spell this person. */
    spellingsOf(written?: WrittenPerson) {
      if (!written) return [''];
      const { sure } = matchOf(guestOf(written));
      return [guestOf(written).spelling, ...(sure ? [spellingOf(sure)] : [])];
    },
  };
}

export type GuestList = Awaited<ReturnType<typeof guestList>>;
