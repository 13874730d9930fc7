import { sql, type SQL } from 'drizzle-orm';

import { queryParts } from '@/rules/searchWords';
import type { RecordTable } from '@/schema';
import type { Reader } from '@/services/db/types';
import { idsMatching } from '@/services/people/search';
import { distinct } from '@/utils/collections';

import { holds, indexed, type LabelledPart } from './indexed';

/** Anything shorter begins too many names for their records to be of use. */
const SHORTEST_NAME = 3;

export interface Question {
  text: string;
  /** With each part, the people whom it describes by any detail, such as their village. */
  parts: (LabelledPart & { personIds: string[] })[];
  /** The people whom some part names. */
  named: string[];
}

/** Looks up whom and what each part of a query names, once for all the tables to be searched. */
export async function questionOf({ db }: Reader, text: string, tables: RecordTable[]): Promise<Question> {
  // As one value, because each row costs a trip from native code.
  const idsOf = async (source: SQL): Promise<string[]> =>
    JSON.parse((await db.values<[string]>(sql`select json_group_array(id) from ${source}`))[0]![0]);

  const typed = queryParts(text);
  const targets = distinct(tables.flatMap((table) => indexed(table).labels.map(({ target }) => target)));
  // Several words may make one name, as Senthil Kumar is Senthilkumar.
  const byWhole = typed.length > 1 ? await idsOf(idsMatching(text)) : null;
  const question: Question = { text, parts: [], named: [] };

  for (const part of typed) {
    const labelIds = new Map<RecordTable, string[]>();
    for (const target of targets) labelIds.set(target, await idsOf(sql`${target} where ${holds(target, part.text)}`));
    const named = part.text.length < SHORTEST_NAME ? [] : await idsOf(idsMatching(part.text, 'name'));
    const personIds = byWhole ? byWhole.concat(await idsOf(idsMatching(part.text))) : named;
    question.parts.push({ ...part, labelIds, personIds });
    question.named = question.named.concat(named);
  }
  return question;
}
