import { desc, sql, type SQLWrapper } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { DateCursor, Page } from '@/types/paging';
import { compareText } from '@/utils/collections';

type DateOrder = Record<keyof DateCursor, SQLWrapper>;

/** How many rows to ask for: one more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const newestFirst = ({ date, createdAt, id }: DateOrder) => [desc(date), desc(createdAt), desc(id)];

/** The rows that follow the cursor in `newestFirst` order. */
export const olderThan = ({ date, createdAt, id }: DateOrder, cursor: DateCursor | null) =>
  cursor ? sql`(${date}, ${createdAt}, ${id}) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})` : undefined;

export const compareNewestFirst = (a: DateCursor, b: DateCursor) =>
  compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);

export const dateCursor = ({ date, createdAt, id }: DateCursor): DateCursor => ({ date, createdAt, id });

/** Cuts what `PAGE_LIMIT` fetched down to a page. */
export function pageOf<Item, Cursor>(
  fetched: Item[],
  cursorOf: (last: Item) => Cursor,
  size = PAGE_SIZE,
): Page<Item, Cursor> {
  const items = fetched.slice(0, size);
  return { items, next: fetched.length > size ? cursorOf(items.at(-1)!) : null };
}

/** The same, for a ranked or short list whose cursor is the number of rows already read. */
export const offsetPage = <Item>(fetched: Item[], offset: number | null) =>
  pageOf(fetched, () => (offset ?? 0) + PAGE_SIZE);
