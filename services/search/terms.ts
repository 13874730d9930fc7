// The terms under which a row is indexed, and those by which a query asks for it.
import { sql } from 'drizzle-orm';

import { queryParts, termsOfWord, wholeTerm, wordsOf, type QueryPart } from '@/rules/searchWords';
import { searchIndex, type Field, type RecordTable } from '@/schema';
import { remembered } from '@/utils/remembered';

import { layoutOf, ROWID_OF_KEY } from './layout';

/** Raise this when a release makes terms or keys differently, here or in `rules/`. The index is then built again. */
export const TERMS_VERSION = 4;
const REMEMBERED = 10_000;

// The tokenizer splits at ASCII punctuation and nowhere else.
const amountTerm = (amount: string | number) => wholeTerm(`¤${Math.round(Number(amount) * 1000)}`);
const labelTerm = (idOrChoice: string) => wholeTerm(idOrChoice.slice(-12));
/** The label that all of a table's rows carry. */
export const EVERY_ROW = '';

/** What `termsOf` is given. Columns of one kind come joined, because each value costs a trip from native code. */
export type Indexed = [texts: string, amounts: string, labels: string];

export const indexedValues = remembered((table: RecordTable) => {
  const { texts, amounts, labels, choices } = layoutOf(table);
  const joined = (fields: Field[]) => `concat_ws(' ', ${fields.map(({ name }) => `"${name}"`).join() || 'null'})`;
  return [texts, amounts, [...labels, ...choices]].map(joined).join();
});

export const termsOf = remembered((table: RecordTable) => {
  const { mark } = layoutOf(table);
  const marked = (terms: string[]) => terms.map((term) => ` ${mark}${term}`).join('');
  // A household repeats its words, and a note is indexed again as it is typed.
  const ofWord = remembered((word: string) => marked(termsOfWord(word)), REMEMBERED);
  const ofLabels = remembered((labels: string) => marked([EVERY_ROW, ...labels.split(' ')].map(labelTerm)), REMEMBERED);
  return (texts: string, amounts: string, labels: string) => {
    let terms = ofLabels(labels);
    if (texts) for (const word of new Set(wordsOf(texts))) terms += ofWord(word);
    for (const amount of amounts ? amounts.split(' ') : []) {
      terms += ` ${mark}${amountTerm(amount)}`;
      if (amount.includes('.')) terms += ` ${mark}${amountTerm(parseInt(amount))}`;
    }
    return terms;
  };
});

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
