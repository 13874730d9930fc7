// The terms under which a row is indexed, and those by which a query asks for it.
import { sql } from 'drizzle-orm';

import { queryParts, termsOfWord, wordsOf, type QueryPart } from '@/rules/searchWords';
import { searchIndex, type RecordTable } from '@/schema';
import { remembered } from '@/utils/remembered';

import { layoutOf, ROWID_OF_KEY } from './layout';

/** Raise this when a release makes terms or keys differently, here or in `rules/`. The index is then built again. */
export const TERMS_VERSION = 3;
const WORDS_REMEMBERED = 10_000;

// The tokenizer splits at ASCII punctuation and nowhere else.
const amountTerm = (amount: string) => `¤${Math.round(Number(amount) * 1000)}`;
const labelTerm = (idOrChoice: string) => `§${idOrChoice.slice(-12)}`;
/** The label that all of a table's rows carry. */
export const EVERY_ROW = '';

/** A household repeats its words, and a note is indexed again as it is typed. */
const spacedTerms = remembered((word: string) => termsOfWord(word).join(' '), WORDS_REMEMBERED);

/** The columns whose values `termsOf` is given, in their order. */
export function indexedColumns(table: RecordTable) {
  const { texts, amounts, labels, choices } = layoutOf(table);
  return Object.fromEntries([...texts, ...amounts, ...labels, ...choices].map(({ name, column }) => [name, column]));
}

export function termsOf(table: RecordTable, values: readonly string[]) {
  const { mark, texts, amounts } = layoutOf(table);
  const firstLabel = texts.length + amounts.length;
  const text = values.slice(0, texts.length).join(' ');
  let terms = text && ['', ...[...new Set(wordsOf(text))].map(spacedTerms)].join(' ').replaceAll(' ', ` ${mark}`);
  for (const amount of values.slice(texts.length, firstLabel))
    if (amount) terms += ` ${mark}${amountTerm(amount)} ${mark}${amountTerm(amount.split('.')[0]!)}`;
  for (const label of values.slice(firstLabel)) if (label) terms += ` ${mark}${labelTerm(label)}`;
  return `${terms} ${mark}${labelTerm(EVERY_ROW)}`;
}

/** A part of a query, with what it names among each table's labels and choices: a category's id, or `cow`. */
export type LabelledPart = QueryPart & { labels?: Map<RecordTable, string[]> };

const keysOf = (match: string) => sql`select rowid as key from ${searchIndex} where ${searchIndex} match ${match}`;

/** A subquery of the `key` of each of a table's indexed rows. */
export const everyKey = (table: RecordTable) => keysOf(`"${layoutOf(table).mark}${labelTerm(EVERY_ROW)}"`);

/** A subquery of the `key` of each row that matches every part by a text, an amount or a label. */
export function keysMatching(table: RecordTable, parts: readonly LabelledPart[]) {
  const quoted = (term: string) => `"${layoutOf(table).mark}${term}"`;
  const either = (first: string, terms: string[]) => `(${[first, ...terms.map(quoted)].join(' OR ')})`;
  const each = parts.map(({ words, amount, labels }) => {
    const text = words.map(({ start, sounds }) => either(`${quoted(start)}*`, sounds)).join(' AND ');
    return either(text, (labels?.get(table) ?? []).map(labelTerm).concat(amount ? amountTerm(amount) : []));
  });
  return keysOf(each.join(' AND '));
}

/** Whether a live row's own texts and amounts hold all that was typed. Nothing typed is no condition. */
export function holds(table: RecordTable, typed: string) {
  const parts = queryParts(typed);
  if (parts.length === 0) return undefined;
  return sql`${table}.rowid in (select ${ROWID_OF_KEY} from (${keysMatching(table, parts)}))`;
}
