import type { Day } from './calendar';

export interface Page<Item, Cursor> {
  items: Item[];
  /** Where the next page starts; `null` on the last. */
  next: Cursor | null;
}

/** A place in a list that runs newest first. */
export interface DateCursor {
  date: Day;
  createdAt: string;
  id: string;
}
