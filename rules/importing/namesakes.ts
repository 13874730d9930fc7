import type { WrittenPerson } from '@/types/importing';
import { distinct, groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { differInTamil, phoneDigits, sameInitial, splitInitial, wholeNameKeys } from '../names';
import { sameVillage, villageNames } from '../names/villages';
import { bare } from './vocabulary';

export type Identity = Pick<WrittenPerson, 'name' | 'initial' | 'village' | 'kinName' | 'phone'>;

/** More namesakes than this are not compared one by one: the name is doubtful. */
const MOST_NAMESAKES = 300;

/** Without its dot, திரு may begin a name. */
const TITLE = /^(?:(?:திரு|thiru)\. ?|(?:திருமதி|mrs?|smt|tmt)[. ]+)(?=.{3})/i;
const KIN = /[, ]+(?:[sdw]\/o|[தக] ?\/ ?பெ)[.: ]+/i;

function withBareName<Person extends Identity>(person: Person): Person {
  const whole = person.name.replace(TITLE, '');
  const [name, ...kin] = person.kinName ? [whole] : whole.split(KIN);
  return !name || name === person.name ? person : { ...person, name, kinName: person.kinName || kin.join(', ') };
}

/** Parts a name that is written in one cell, as "திரு. க. ராமு த/பெ சுப்பு". */
export function withNameParted<Person extends Identity>(written: Person): Person {
  if (written.initial !== undefined) return written;
  const person = withBareName(written);
  return { ...person, ...splitInitial(person.name) };
}

/** The same for two people who are written alike, letter for letter but for a title. */
export function spellingOf(person: Identity) {
  const { initial = '', name, village, kinName } = withBareName(person);
  return [initial + name, village, kinName].map(bare).join('|');
}

export interface Match {
  /** Everyone who may be this person. */
  candidates: string[];
  /** The one who is, where that is beyond doubt. */
  sure?: string;
}

/** Finds a written person among known ones. Several of these may share an id, as the names of merged people do. */
export function namesakeFinder(known: readonly (Identity & { id: string })[]) {
  const keysOf = remembered((text: string) => (text ? distinct([bare(text), ...wholeNameKeys(text)]) : ['']));
  const villageKeysOf = remembered((village: string) => distinct([village, ...villageNames(village)].flatMap(keysOf)));
  const oneVillage = remembered((a: string) => remembered((b: string) => a === b || sameVillage(a, b)));
  const shelvesOf = (name: string, villages: string[]) =>
    keysOf(name).flatMap((key) => villages.map((village) => `${key}|${village}`));
  const shelves = groupBy(
    known
      .map(withBareName)
      .flatMap((person) =>
        shelvesOf(person.name, ['*', ...villageKeysOf(person.village)]).map((at) => ({ at, person })),
      ),
    ({ at }) => at,
  );
  const alike = (a: string, b: string) => keysOf(a).some((key) => keysOf(b).includes(key));
  const initialsAlike = remembered((a: string) => remembered((b: string) => sameInitial(a, b)));
  const digits = remembered(phoneDigits);

  return (written: Identity): Match => {
    if (known.length === 0) return { candidates: [] };
    const { name, initial, village, kinName, phone } = withBareName(written);
    const found = shelvesOf(name, village ? [...villageKeysOf(village), ''] : ['*']).map((at) => shelves.get(at) ?? []);
    const possible = distinct(
      found.flatMap((shelf) => shelf.slice(0, MOST_NAMESAKES).map(({ person }) => person)),
    ).filter(
      (other) =>
        (!initial || !other.initial || initialsAlike(initial)(other.initial)) &&
        (!kinName || !other.kinName || alike(kinName, other.kinName)),
    );
    const idsOf = (people: typeof possible) => distinct(people.map(({ id }) => id));
    const only = (people: typeof possible) => (idsOf(people).length === 1 ? people[0] : undefined);

    const byPhone = phone
      ? only(possible.filter((other) => other.phone && digits(other.phone) === digits(phone)))
      : null;
    // The book must bear out all that the file says: "K. Murugan" is not surely its only "Murugan".
    const byVillage = only(
      possible.filter(
        (other) =>
          village &&
          other.village &&
          (!initial || other.initial) &&
          (!kinName || other.kinName) &&
          oneVillage(village)(other.village) &&
          !differInTamil(name, other.name),
      ),
    );
    const crowded = found.some((shelf) => shelf.length > MOST_NAMESAKES);
    const sure = byPhone ?? (crowded || (phone && byVillage?.phone) ? undefined : byVillage);
    return { candidates: idsOf(possible), sure: sure?.id };
  };
}
