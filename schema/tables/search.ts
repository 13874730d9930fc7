import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { derived } from '../recordTable';
import { virtual } from '../virtual';

/** Finds a record's key by its terms. It stores no text, and `services/search/layout.ts` says what a key is. */
export const searchIndex = virtual(
  derived(sqliteTable('searchIndex', { rowid: integer().notNull(), terms: text().notNull() })),
  `fts5(terms, content='', contentless_delete=1, detail=none, tokenize=ascii, prefix='2 3')`,
);

/** The key under which each row was last indexed, by which its terms are taken out again. */
export const searchKeys = derived(
  sqliteTable('searchKeys', { slot: integer().primaryKey(), key: integer().notNull() }),
);

/** Rows that wait to be indexed. */
export const searchBacklog = derived(sqliteTable('searchBacklog', { slot: integer().primaryKey() }));

/** One row, which says what the index was built for. */
export const searchLayout = sqliteTable('searchLayout', {
  layout: text().notNull(),
  /** The day of the last "delete for ever" whose words the index still holds. */
  erasedOn: text(),
});
