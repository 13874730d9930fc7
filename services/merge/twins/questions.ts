// "One entry or two?"
import { and, isNull } from 'drizzle-orm';

import { isDerivedId } from '@/rules/ids';
import { twins, type RecordTable, type StoredRow, type TwinAnswer } from '@/schema';
import { areas } from '@/services/areas';
import { idsOf } from '@/services/db/follow';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import { reviseRows, saveAll } from '@/services/db/records';
import { asStored, contentOf } from '@/services/db/rows';
import { among, live, ownersLive } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { listTitle } from '@/services/export/words';
import { byId, distinct, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { kindIn, mendAreas } from '../kinds';
import { linesOf } from '../lines';
import { findTable } from '../travelling';
import { joinRecords } from './join';
import { alikeFields, depthOf, firstEntered, likenessOf, readPairs, setsOf, type Pair } from './pairs';

interface Question {
  id: string;
  table: RecordTable;
  /** The one to keep, and the other. */
  rows: [StoredRow, StoredRow];
  /** Several pairs come to one question once a third twin has been removed. */
  pairs: Pair[];
  /** The people or other records that must be one if these are. */
  restsOn: string[];
}

async function questionsIn(reader: Reader, table: RecordTable, unanswered: Pair[], all: Pair[]) {
  const joined = setsOf(all.filter(({ answer }) => answer === 'one'));
  const ids = distinct(unanswered.flatMap(({ firstId, secondId }) => [firstId, secondId].flatMap(joined.setOf)));
  const found = await reader.db
    .select()
    .from(table)
    .where(and(among(table.id, ids), live(table), ownersLive(table)));
  const counted = byId(found.map((record) => asStored(table, record)));
  const survivor = (id: string) =>
    counted.get(id) ?? distinct(joined.setOf(id).map((other) => counted.get(other))).sort(firstEntered)[0];
  const { keyOf, setOf } = await likenessOf(reader, areas, table, [...counted.values()], all);
  const roots = await kindIn(areas, table)?.roots?.(reader, ids);
  const rootOf = ({ id }: StoredRow) => roots?.get(id) ?? id;

  const open = unanswered.flatMap((pair) => {
    const [a, b] = distinct([pair.firstId, pair.secondId].map(survivor)).sort(firstEntered);
    return a && b && rootOf(a) !== rootOf(b) && keyOf(a) === keyOf(b) ? [{ pair, a, b }] : [];
  });
  return [...groupBy(open, ({ a, b }) => a.id + b.id).values()].map((same): Question => {
    const [{ a, b }] = same;
    const pairs = same.map(({ pair }) => pair);
    const differing = alikeFields(table).filter(({ name, target }) => target && a[name] !== b[name]);
    const restsOn = differing.flatMap(({ name }) => setOf(a[name] as string));
    return { id: pairs.map(({ id }) => id).sort()[0]!, table, rows: [a, b], pairs, restsOn };
  });
}

/** A question lapses while either record is deleted, or has been changed so that the two differ. */
async function openQuestions(reader: Reader) {
  const unanswered = await reader.db
    .select()
    .from(twins)
    .where(and(live(twins), isNull(twins.answer)));
  const all = unanswered.length > 0 ? await readPairs(reader) : [];
  const questions: Question[][] = [];
  for (const [name, pairs] of groupBy(unanswered, ({ tableName }) => tableName)) {
    const table = findTable(name);
    if (table && alikeFields(table).length > 0) questions.push(await questionsIn(reader, table, pairs, all));
  }
  return questions
    .flat()
    .sort(
      (a, b) =>
        depthOf(a.table) - depthOf(b.table) || firstEntered(a.rows[0], b.rows[0]) || firstEntered(a.rows[1], b.rows[1]),
    );
}

export const countTwins = async (reader: Reader) => (await openQuestions(reader)).length;

export async function listTwins(reader: Reader, _: void, offset: number | null) {
  const page = offsetPage((await openQuestions(reader)).slice(offset ?? 0).slice(0, PAGE_LIMIT), offset);
  const items = page.items.map(async ({ id, table, rows }) => ({
    id,
    kind: listTitle(table),
    records: await linesOf(reader, table, rows),
  }));
  return { ...page, items: await Promise.all(items) };
}

export type TwinQuestion = Awaited<ReturnType<typeof listTwins>>['items'][number];

/** The question, and those that "one" answers with it. */
const withGrounds = (question: Question, all: Question[]): Question[] => [
  ...all
    .filter(({ table, rows }) => table !== question.table && rows.every(({ id }) => question.restsOn.includes(id)))
    .flatMap((ground) => withGrounds(ground, all)),
  question,
];

/** Adds the parts that took their ids from these records, and so would have been one row under one record. */
function withOwnParts(answered: Question[], all: Question[]) {
  const ids = answered.flatMap(({ rows }) => idsOf(rows));
  const follows = ({ rows, restsOn }: Question) =>
    restsOn.length > 0 && restsOn.every((id) => ids.includes(id)) && idsOf(rows).every(isDerivedId);
  return distinct([...answered, ...all.filter(follows)]);
}

/** Answers one question, or with `null` all of them. */
export const answerTwins = (book: Book, { id, answer }: { id: string | null; answer: TwinAnswer }) =>
  book.write(async (tx) => {
    const all = await openQuestions(tx);
    const asked = all.filter((question) => id === null || question.id === id);
    if (asked.length === 0) throw new Refusal('errors.gone');
    const answered = answer === 'one' && id ? withOwnParts(withGrounds(asked[0]!, all), all) : asked;
    await saveAll(
      tx,
      twins,
      answered.flatMap(({ pairs }) => pairs.map((pair) => ({ ...pair, answer }))),
    );

    const keptFor = new Map<string, StoredRow>();
    const survivor = (row: StoredRow): StoredRow => (keptFor.has(row.id) ? survivor(keptFor.get(row.id)!) : row);
    for (const { table, rows } of answered) {
      const [kept, other] = rows.map(survivor).sort(firstEntered) as typeof rows;
      if (answer === 'two')
        // As an edit of both, it makes a conflict of the other phone's "one".
        await reviseRows(tx, table, rows, (row) => ({ deletedAt: null, content: contentOf(table, row), always: true }));
      else if (kept.id !== other.id) {
        await joinRecords(tx, table, kept.id, other.id);
        keptFor.set(other.id, kept);
      }
    }
    await mendAreas(tx);
  });
