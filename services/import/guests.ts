import { derivedId } from '@/rules/ids';
import { namesakeFinder, spellingOf, withNameParted } from '@/rules/importing/namesakes';
import { phoneDigits } from '@/rules/names';
import { people } from '@/schema';
import type { Reader } from '@/services/db/types';
import { mergedSets, type Person } from '@/services/people/identity';
import type { WrittenPerson } from '@/types/importing';
import { distinct } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { wasImported } from './freshRows';

interface Match {
  candidates: Person[];
  sure?: Person;
}

const STRANGER: Match = { candidates: [] };
const REMEMBERED_NAMES = 5000;

/** Someone that a file names, however often. */
export interface Guest {
  key: string;
  spelling: string;
  person: WrittenPerson;
  match: Match | undefined;
}

/** The people of a file beside those of the book. */
export async function guestList(reader: Reader, named: boolean) {
  const ids = named ? (await reader.db.select({ id: people.id }).from(people)).map(({ id }) => id) : [];
  const anyImported = ids.some(wasImported);
  const sets = await mergedSets(reader, ids);
  const living = [...sets].flatMap(([id, set]) => (set.person.id === id && !set.person.deletedAt ? [set] : []));
  const find = namesakeFinder(
    living.flatMap(({ person, others }) => [person, ...others.map((other) => ({ ...other, id: person.id }))]),
  );

  const guests = new Map<string, Guest>();
  const byCells = remembered((_: string): { guest?: Guest } => ({}), REMEMBERED_NAMES);
  function guestWritten(written: WrittenPerson) {
    const person = withNameParted(written);
    const key = `${spellingOf(person)}|${phoneDigits(person.phone ?? '')}`;
    if (!guests.has(key))
      guests.set(key, { key, spelling: key.slice(0, key.lastIndexOf('|')), person, match: undefined });
    return guests.get(key)!;
  }
  function guestOf(written: WrittenPerson) {
    const cells = [written.initial, written.name, written.village, written.kinName, written.phone].join('\n');
    return (byCells(cells).guest ??= guestWritten(written));
  }

  function findMatch({ key, person }: Guest): Match {
    const { candidates, sure } = find(person);
    const rootOf = (id: string) => sets.get(id)?.person;
    // An earlier import may have made this person, whose name has been corrected since.
    const madeBefore = anyImported ? rootOf(derivedId('import', 'person', key, '0', 0)) : undefined;
    const possible = distinct([...candidates, madeBefore?.deletedAt ? null : madeBefore?.id]);
    if (possible.length === 0) return STRANGER;
    return { candidates: possible.map((id) => rootOf(id)!), sure: sure ? rootOf(sure) : undefined };
  }
  const matchOf = (guest: Guest) => (guest.match ??= findMatch(guest));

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
      const guest = guestOf(written);
      const { sure } = matchOf(guest);
      return [guest.spelling, ...(sure ? [spellingOf(sure)] : [])];
    },
  };
}

export type GuestList = Awaited<ReturnType<typeof guestList>>;
