// A person's almanac columns, and how a form holds them.
import { because, typed } from '@/rules/typed';
import type { people, Row } from '@/schema';
import type { Day } from '@/types/calendar';

import { through } from './days';

const COLUMNS = [
  'birthTamilMonth',
  'birthStar',
  'birthRasi',
  'remembranceTamilMonth',
  'remembranceTithi',
  'diedOn',
] as const;
export type TamilDateColumn = (typeof COLUMNS)[number];
export type TamilDateValues = Record<TamilDateColumn, string>;
type Person = Row<typeof people>;

export const hasDied = ({ remembranceTithi, diedOn }: Pick<Person, 'remembranceTithi' | 'diedOn'>) =>
  !!(remembranceTithi || diedOn);

export const bornOn = ({ birthYear, birthday }: Pick<Person, 'birthYear' | 'birthday'>): Day | undefined =>
  birthYear && birthday ? `${birthYear}-${birthday}` : undefined;

/** A date of birth as a birthday and a year, unless it contradicts what is known of them. */
export function birthFrom(date: Day, known: Pick<Person, 'birthYear' | 'birthday'>) {
  const [birthYear, birthday] = [parseInt(date), date.slice(5)];
  const agrees = (known.birthYear ?? birthYear) === birthYear && (known.birthday ?? birthday) === birthday;
  return agrees ? { birthYear, birthday } : undefined;
}

/** The rasi that a star lies in, or the two that it straddles. A star has four quarters, and a rasi nine. */
export const rasisOfStar = (star: number) =>
  star ? through(Math.ceil((star * 4 - 3) / 9), Math.ceil((star * 4) / 9)) : [];

export const starsOfRasi = (rasi: number) => through(Math.ceil((rasi * 9 - 8) / 4), Math.ceil((rasi * 9) / 4));

/** A person's rasi, or else the one or two that their star allows. */
export const possibleRasis = ({ birthStar, birthRasi }: Pick<Person, 'birthStar' | 'birthRasi'>) =>
  (birthRasi ? [birthRasi] : rasisOfStar(birthStar ?? 0)).filter((rasi) => rasi <= 12);

export const birthSignOf = ({ fullName, birthStar, birthRasi }: Person & { fullName: string }) =>
  birthStar && birthStar <= 27 ? { name: fullName, birthStar, birthRasi } : null;

/** The rasi of someone living, if it is certain. */
export function livingRasi(person: Pick<Person, TamilDateColumn>) {
  const [rasi, other] = possibleRasis(person);
  return rasi && !other && !hasDied(person) ? rasi : null;
}

export const tamilDateValues = (person?: Pick<Person, TamilDateColumn>) =>
  Object.fromEntries(COLUMNS.map((column) => [column, String(person?.[column] || '')])) as TamilDateValues;

const pairedWith = (partner: string, most: number) =>
  typed.optional(typed.whole(1, most)).refine((number) => number !== null || !partner, because('errors.choose'));

/** A month needs its star or tithi, and the other way round. The rasi follows the star wherever it can. */
export function tamilDateRules(values: TamilDateValues, today?: Day) {
  const rasis = rasisOfStar(+values.birthStar);
  return {
    birthTamilMonth: pairedWith(values.birthStar, 12),
    birthStar: pairedWith(values.birthTamilMonth, 27),
    birthRasi: typed.line().transform((picked) => rasis.find((rasi) => rasis.length === 1 || rasi === +picked) ?? null),
    remembranceTamilMonth: pairedWith(values.remembranceTithi, 12),
    remembranceTithi: pairedWith(values.remembranceTamilMonth, 30),
    diedOn: typed.optional(typed.day(today)),
  };
}
