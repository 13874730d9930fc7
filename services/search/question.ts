import { sql, type SQL } from 'drizzle-orm';

import { queryParts } from '@/rules/searchWords';
import type { RecordTable } from '@/schema';
import type { Reader } from '@/services/db/types';
import { idsMatching } from '@/services/people/search';
import { distinct, groupBy } from '@/utils/collections';

import { holds, indexed, type LabelledPart } from './indexed';

/** Anything shorter begins too many names for their records to be of use. */
const SHORTEST_NAME = 3;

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

/** Looks up whom and what each part of a query names, once for all the tables to be searched. */
export async function questionOf(reader: Reader, text: string, tables: RecordTable[]): Promise<Question> {
  const targets = distinct(tables.flatMap((table) => indexed(table).labels.map(({ target }) => target)));
  const parts = queryParts(text).map((part) => ({ ...part, labelIds: new Map<RecordTable, string[]>() }));
  for (const part of parts) {
    for (const target of targets)
      part.labelIds.set(target, await idsOf(reader, sql`${target} where ${holds(target, part.text)}`));
  }
  return { text, parts, named: await peopleNamed(reader, text, parts) };
}
