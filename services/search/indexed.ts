// How a table's rows are filed in the search index. All of it is read from the kinds of its columns.
import { sql } from 'drizzle-orm';

import { endingsOf, queryParts, wordsOf, type QueryPart } from '@/rules/searchWords';
import {
  isRecordTable,
  nameOf,
  people,
  recordTables,
  searchIndex,
  shapeOf,
  tableNamed,
  type RecordTable,
} from '@/schema';

// A key is the row's date, its table's number and its rowid in one safe integer, so the index gives the newest first.
const ROWIDS = 2 ** 30;
const SLOTS = ROWIDS * 2 ** 6;
const LAST_DAY_NUMBER = 2 ** 17 - 1;

/** A table's place here is its number. */
export const numberedTables = recordTables.map(nameOf).sort();

export const tableOfSlot = (slot: number) => tableNamed(numberedTables[Math.floor(slot / ROWIDS)]!);

/** Whether a row has one of these keys or slots. */
export const rowsUnder = (table: RecordTable, keys: readonly number[]) =>
  sql`${table}.rowid in (select value from json_each(${JSON.stringify(keys.map((key) => key % ROWIDS))}))`;

function describe(table: RecordTable) {
  const { name, fields } = shapeOf(table);
  const number = numberedTables.indexOf(nameOf(table));
  const date = fields.find(({ kind, column }) => kind === 'day' && column.notNull);
  const days = date && `cast(julianday("${name}"."${date.name}") - julianday('1900-01-01') as integer)`;
  const slot = `${number * ROWIDS} + "${name}".rowid`;
  const refs = fields.flatMap(({ target, ...field }) => (isRecordTable(target) ? { ...field, target } : []));
  return {
    /** Every term starts with this character, so that a search of one table reads no other's terms. */
    mark: String.fromCharCode(0x100 + number),
    /** The part of a key that never changes. */
    slot: sql.raw(slot),
    key: sql.raw(days ? `max(0, min(${days}, ${LAST_DAY_NUMBER})) * ${SLOTS} + ${slot}` : slot),
    texts: fields.filter(({ kind }) => kind === 'text'),
    amounts: fields.filter(({ kind }) => kind === 'money'),
    owners: refs.filter(({ owner }) => owner),
    persons: refs.filter(({ target }) => target === people),
    /** References to what names a row, such as its category or its crop. */
    labels: refs.filter(({ owner, target }) => !owner && target !== people),
  };
}

const described = new Map(recordTables.map((table) => [table, describe(table)]));
export const indexed = (table: RecordTable) => described.get(table)!;

// The tokenizer splits at ASCII punctuation and nowhere else.
const amountTerm = (amount: string) => `¤${Math.round(Number(amount) * 1000)}`;
const labelTerm = (id: string) => `§${id.slice(-12)}`;

/** Gives a row's terms from these columns. It remembers the words it has met, as a household repeats itself. */
export function termsWriter(table: RecordTable) {
  const { mark, texts, amounts, labels } = indexed(table);
  const gap = ` ${mark}`;
  const known = new Map<string, string>();
  const termsOfWord = (word: string) => known.get(word) ?? known.set(word, endingsOf(word).join(gap)).get(word)!;
  function termsOf(row: Record<string, unknown>) {
    const terms = new Set(['']);
    for (const { name } of texts)
      if (row[name]) wordsOf(row[name] as string).forEach((word) => terms.add(termsOfWord(word)));
    for (const { name } of amounts) if (row[name]) terms.add(amountTerm(row[name] as string));
    for (const { name } of labels) if (row[name]) terms.add(labelTerm(row[name] as string));
    return [...terms].join(gap);
  }
  const columns = Object.fromEntries([...texts, ...amounts, ...labels].map(({ name, column }) => [name, column]));
  return { columns, termsOf };
}

/** A part of a query, with the ids of the categories, crops and such that it names. */
export type LabelledPart = QueryPart & { labelIds?: Map<RecordTable, string[]> };

/** A subquery of the `key` of each row that matches every part by a text, an amount or a label. */
export function keysMatching(table: RecordTable, parts: readonly LabelledPart[]) {
  const { mark, labels } = indexed(table);
  const each = parts.map(({ starts, amount, labelIds }) => {
    const named = labels.flatMap(({ target }) => labelIds?.get(target) ?? []).map(labelTerm);
    const whole = amount ? [amountTerm(amount), ...named] : named;
    const text = starts.map((start) => `"${mark}${start}"*`).join(' AND ');
    return `(${[text, ...whole.map((term) => `"${mark}${term}"`)].join(' OR ')})`;
  });
  return sql`select rowid as key from ${searchIndex} where ${searchIndex} match ${each.join(' AND ')}`;
}

/** Whether a live row's own texts and amounts hold all that was typed. Nothing typed is no condition. */
export function holds(table: RecordTable, typed: string) {
  const parts = queryParts(typed);
  if (parts.length === 0) return undefined;
  return sql`${table}.rowid in (select key % ${sql.raw(String(ROWIDS))} from (${keysMatching(table, parts)}))`;
}
