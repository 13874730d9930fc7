import { PAGE_SIZE, RESULTS_IN_VIEW } from '@/constants/limits';
import type { TextKey } from '@/locales';
import { shortened } from '@/rules/text';
import { nameOf, people, type RecordTableName } from '@/schema';
import { recordKinds } from '@/services/anyRecord';
import type { RecordKind } from '@/services/area';
import type { Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Page } from '@/types/paging';
import type { Phrase } from '@/types/phrase';

import { findPersons } from './people';
import { questionOf, type Question } from './question';
import { findRows } from './records';

/** How many of each kind show before the user asks for all of it. */
export const PER_GROUP = 3;

export interface SearchQuery {
  text: string;
  /** With a table, all of its results, a page at a time. Without, a few of each kind: a screenful, then the rest. */
  table?: string;
}

export interface SearchResult extends Line {
  table: RecordTableName;
  label: TextKey;
  /** This is the last result shown of a kind that has more. */
  more?: boolean;
}

/** With the user's own long texts cut, so that one result does not fill the screen. */
const brief = (phrase?: Phrase | null): Phrase =>
  typeof phrase === 'string' ? shortened(phrase) : Array.isArray(phrase) ? phrase.map(brief) : (phrase ?? '');

async function resultsOf(reader: Reader, kind: RecordKind, question: Question, size: number, cursor: number | null) {
  const found =
    kind.table === people
      ? await findPersons(reader, question.text, size + 1, cursor ?? 0)
      : await findRows(reader, kind.table, question, size + 1, cursor);
  const shown = found.slice(0, size);
  const lines =
    shown.length > 0
      ? await kind.lines(
          reader,
          shown.map(({ row }) => row),
        )
      : [];
  const items = lines.map((line): SearchResult => ({
    ...line,
    title: brief(line.title),
    detail: brief(line.detail),
    table: nameOf(kind.table),
    label: kind.label,
  }));
  return { items, next: found.length > size ? shown.at(-1)!.key : null };
}

/** Records of every searchable kind in which each word typed is part of a text, an amount, a label or a person. */
export async function searchRecords(
  reader: Reader,
  { text, table }: SearchQuery,
  cursor: number | null = null,
): Promise<Page<SearchResult, number>> {
  const kinds = recordKinds().filter((kind) => kind.searchable && (!table || nameOf(kind.table) === table));
  const question = await questionOf(reader, text, kinds);
  if (question.parts.length === 0 || !kinds[0]) return { items: [], next: null };
  if (table) return resultsOf(reader, kinds[0], question, PAGE_SIZE, cursor);

  const items: SearchResult[] = [];
  for (const kind of kinds.slice(cursor ?? 0)) {
    if (!cursor && items.length >= RESULTS_IN_VIEW) return { items, next: kinds.indexOf(kind) };
    const group = await resultsOf(reader, kind, question, PER_GROUP, null);
    items.push(...group.items.map((item) => ({ ...item, more: group.next !== null && item === group.items.at(-1) })));
  }
  return { items, next: null };
}
