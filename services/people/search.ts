import { and, count, desc, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import { phoneDigits, queryProbes, RANK, sameInitial, sameName } from '@/rules/names';
import { sameVillage, villageKeys, withoutVillage } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { personKeys, personRoots } from '@/schema';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import type { Reader } from '@/services/db/types';
import { chunks, groupBy } from '@/utils/collections';

import { distinctSets, peopleById, personCard, type MergedSet, type Person, type PersonCard } from './identity';
import { FIELD } from './keys';

/** A word's score is its field times this, plus its rank. */
const PER_FIELD = 10;
const MOST_DUPLICATES = 5;
const MOST_VILLAGES = 4;

/**
 * A subquery of the roots, deleted ones too, that every word finds: `rootId`, a `score` that is lower for a better
 * match, and the `rank` of the word that matched least well.
 */
function hits(text: string, field?: keyof typeof FIELD) {
  const words = queryProbes(text);
  const probes = words.flatMap((each, word) => each.map((probe) => [...probe, word]));
  const fields = sql.raw(String(field ? FIELD[field] : Object.values(FIELD)));
  const found = sql`probes cross join ${personKeys} on field in (${fields}) and key between low and high`;
  // A lone "m" finds thousands of keys, so only those of the longest word's people are sorted.
  const lengths = words.map(([probe]) => probe![0].length);
  const longest = lengths.indexOf(Math.max(...lengths));
  const scores = Array.from({ length: Math.max(words.length, 1) }, (_, word) => `score${word}`);
  const bestOfEach = scores.map((score, word) => `min(score) filter (where word = ${word}) as ${score}`);
  const ranks = scores.map((score) => `${score} % ${PER_FIELD}`);
  return sql`(
    with probes as materialized (
      select value ->> 0 as low, value ->> 1 as high, value ->> 2 as rank, value ->> 3 as longerRank,
        value ->> 4 as word
      from json_each(${JSON.stringify(probes)})
    )
    select rootId, ${sql.raw(`${scores.join(' + ')} as score, max(0, ${ranks.join()}) as rank`)}
    from (
      select rootId, ${sql.raw(bestOfEach.join())} from (
        select rootId, word, field * ${PER_FIELD} + iif(key = low, rank, longerRank) as score
        from ${found}
        where word = ${longest} or +rootId in (select rootId from ${found} where word = ${longest})
        limit -1 /* keeps this a subquery, so that the sort carries three columns and not eight */
      ) group by rootId
    ) where score is not null
  )`;
}

/** A subquery of the ids that records may point at for the people whom a text finds, deleted and merged ones too. */
export const idsMatching = (text: string, field?: keyof typeof FIELD) =>
  sql`(select members.id from ${hits(text, field)} hits cross join ${personRoots} members on members.rootId = hits.rootId)`;

/** Live people by name, initial, village, phone, or father's or spouse's name, the best match first. */
export async function searchPeople(reader: Reader, text: string, limit: number, offset = 0): Promise<PersonCard[]> {
  function ranked(field?: 'name') {
    const source = tidyLine(text)
      ? sql`${hits(text, field)} hits
          cross join ${personRoots} indexed by personRoots_listed on id = hits.rootId where listed = 1 order by score,`
      : sql`${personRoots} where listed = 1 order by`;
    return reader.db.values<[string]>(sql`select id from ${source} sortName, id limit ${limit} offset ${offset}`);
  }
  // With one word, names rank above every other detail, so those need no ranking while names fill the page.
  const named = queryProbes(text).length === 1 ? await ranked('name') : [];
  const rows = named.length === limit ? named : await ranked();
  const cards = await peopleById(
    reader,
    rows.map(([id]) => id),
  );
  return rows.flatMap(([id]) => cards.get(id) ?? []);
}

export const listPeople = async (reader: Reader, text: string, offset: number | null) =>
  offsetPage(await searchPeople(reader, text, PAGE_LIMIT, offset ?? 0), offset);

export type Likeness = Pick<Person, 'name'> & Partial<Pick<Person, 'id' | 'initial' | 'village' | 'kinName' | 'phone'>>;

const agree = (a: string | undefined, b: string, same = sameName) => !a || !b || same(a, b);

function isAlike(draft: Likeness, { person, others, ids }: MergedSet) {
  if (ids.includes(draft.id ?? '') || ![person, ...others].some(({ name }) => sameName(name, draft.name))) return false;
  const phone = phoneDigits(draft.phone ?? '');
  return (
    (phone !== '' && phone === phoneDigits(person.phone)) ||
    (agree(draft.village, person.village, (a, b) => sameName(a, b) || sameVillage(a, b)) &&
      agree(draft.kinName, person.kinName) &&
      agree(draft.initial, person.initial, sameInitial))
  );
}

/** People of the same name who share the phone number, or whom no initial, village or father's name tells apart. */
export async function likelyDuplicates(reader: Reader, draft: Likeness): Promise<PersonCard[]> {
  const { name, village = '', phone = '' } = draft;
  const nearby = tidyLine(village)
    ? sql`village = '' or id in (select rootId from ${hits(village, 'village')}) or id in (select rootId from ${hits(phone, 'phone')})`
    : sql`true`;
  const rows = await reader.db.values<[string]>(sql`
    select id from ${hits(name, 'name')} hits cross join ${personRoots} on id = hits.rootId
    where listed and rank <= ${RANK.sound} and (${nearby}) order by village = '', score, sortName`);

  const alike: PersonCard[] = [];
  for (const batch of chunks(rows.flat(), PAGE_SIZE)) {
    const sets = await distinctSets(reader, batch);
    alike.push(...sets.filter((set) => isAlike(draft, set)).map(({ person }) => personCard(person)));
    if (alike.length >= MOST_DUPLICATES) break;
  }
  return alike.slice(0, MOST_DUPLICATES);
}

/** Villages already in the book that begin like this, the commonest first, so that one village keeps one spelling. */
export async function findVillages({ db }: Reader, text: string) {
  const rows = await db
    .select({ village: personRoots.village })
    .from(personRoots)
    .where(and(sql`${personRoots.id} in (select rootId from ${hits(text, 'village')})`, sql`+${personRoots.listed}`))
    .groupBy(personRoots.village)
    .orderBy(desc(count()), desc(personRoots.village));
  const spellings = rows.flatMap(({ village }) => village || []);
  const keys = villageKeys(spellings);
  return [...groupBy(spellings, (village) => keys.get(village)).values()]
    .slice(0, MOST_VILLAGES)
    .map(([commonest]) => commonest);
}

/** The known village that a search such as "murugan melur" names, or nothing. */
export async function villageNamed(reader: Reader, text: string) {
  const words = tidyLine(text).split(/[ ,]+/);
  if (words.length < 2) return '';
  const villages = [...(await findVillages(reader, words.at(-1)!)), ...(await findVillages(reader, words[0]!))];
  return villages.find((village) => withoutVillage(text, village) !== tidyLine(text)) ?? '';
}
