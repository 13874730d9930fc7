import { gt, or, sql, type SQL } from 'drizzle-orm';

import type { TextKey } from '@/locales';
import { wordsIn } from '@/locales/words';
import { queryParts, wordsOf } from '@/rules/searchWords';
import { containsText } from '@/rules/text';
import { EPOCH, MONEY_KINDS, type MoneyKind, type RecordTable } from '@/schema';
import type { RecordKind } from '@/services/area';
import { contains } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { idsMatching } from '@/services/people/search';
import { distinct, groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { layoutOf } from './layout';
import { EVERY_ROW, holds, type LabelledPart } from './terms';

/** Anything shorter begins too many names for their records to be of use. */
const SHORTEST_NAME = 3;
const CURRENCY_CODE = /^[a-z]{3}$/i;

export interface Question {
  text: string;
  parts: LabelledPart[];
  /** The people whom some part names, grouped by the parts that none of their details, such as a village, matches. */
  named: { ids: string[]; rest: LabelledPart[] }[];
}

/** As one value, because each row costs a trip from native code. */
const idsOf = async ({ db }: Reader, source: SQL): Promise<string[]> =>
  JSON.parse((await db.values<[string]>(sql`select json_group_array(id) from ${source}`))[0]![0]);

async function peopleNamed(reader: Reader, text: string, parts: LabelledPart[]): Promise<Question['named']> {
  const names = parts.filter((part) => part.text.length >= SHORTEST_NAME);
  const ids = distinct((await Promise.all(names.map((part) => idsOf(reader, idsMatching(part.text, 'name'))))).flat());
  if (ids.length === 0) return [];
  if (parts.length === 1) return [{ ids, rest: [] }];

  const described = async (typed: string) => new Set(await idsOf(reader, idsMatching(typed)));
  const byPart = await Promise.all(parts.map((part) => described(part.text)));
  // Several words may make one name, as Senthil Kumar is Senthilkumar.
  const byWhole = await described(text);
  const restOf = (id: string) => parts.filter((_, index) => !byWhole.has(id) && !byPart[index]!.has(id));
  const groups = groupBy(ids, (id) =>
    restOf(id)
      .map((part) => part.text)
      .join(' '),
  );
  return [...groups.values()].map((group) => ({ ids: group, rest: restOf(group[0]) }));
}

const singulars = (text: string) => wordsOf(text).map((word) => word.replace(/(s|கள்)$/, ''));

const headingWords = remembered((label: TextKey) => singulars(`${wordsIn.ta.t(label)} ${wordsIn.en.t(label)}`));

/** Income or expense, where the query names one. Both together are the heading over all transactions. */
function sideNamed(query: string) {
  const words = singulars(query);
  const sides = MONEY_KINDS.filter((side) => headingWords(`common.${side}`).some((word) => words.includes(word)));
  return sides.length === 1 ? sides[0] : undefined;
}

/** A deleted category or crop is not in the index, but its name still shows on its records. */
function labelRows(table: RecordTable, text: string) {
  const named = or(...layoutOf(table).texts.map(({ column }) => contains(column, text))) ?? sql`0`;
  return sql`(select id from ${table} where ${holds(table, text)}
    union all select id from ${table} where ${gt(table.deletedAt, EPOCH)} and ${named})`;
}

async function labelsNamed(reader: Reader, text: string, kinds: RecordKind[], side?: MoneyKind) {
  const targetsOf = ({ table }: RecordKind) => layoutOf(table).labels.map(({ target }) => target);
  const idsIn = new Map<RecordTable, string[]>();
  for (const target of distinct(kinds.flatMap(targetsOf)))
    idsIn.set(target, await idsOf(reader, labelRows(target, text)));
  const typesOf = ({ types = [] }: RecordKind) =>
    types.flatMap(([value, name]) => (containsText(text, wordsIn.ta.t(name), wordsIn.en.t(name)) ? value : []));
  const word = singulars(text).join(' ');
  const headingOf = ({ label }: RecordKind) =>
    side && headingWords(`common.${side}`).includes(word) ? side : headingWords(label).includes(word) ? EVERY_ROW : [];
  const currency = CURRENCY_CODE.test(text) ? text.toUpperCase() : [];
  return new Map(
    kinds.map((kind) => [
      kind.table,
      targetsOf(kind)
        .flatMap((target) => idsIn.get(target)!)
        .concat(typesOf(kind), headingOf(kind), currency),
    ]),
  );
}

/** Looks up whom and what each part of a query names, once for all the kinds to be searched. */
export async function questionOf(reader: Reader, text: string, kinds: RecordKind[]): Promise<Question> {
  const typed = queryParts(text);
  // A lone letter is somewhere in most categories' names, and would find nearly every transaction.
  if (typed.length === 1 && typed[0]!.text.length === 1) return { text, parts: typed, named: [] };
  const parts = await Promise.all(
    typed.map(async (part) => ({ ...part, labels: await labelsNamed(reader, part.text, kinds, sideNamed(text)) })),
  );
  return { text, parts, named: await peopleNamed(reader, text, parts) };
}
