// Knows, from outside the phones, which edit was made on top of which.
import assert from 'node:assert/strict';

import { allRows } from '@/dev/node/betweenBooks';
import { EPOCH, type StoredRow } from '@/schema';
import type { Book } from '@/services/db/types';
import { findTable } from '@/services/merge/travelling';
import { storedVersion } from '@/services/db/rows';

/** What a version says, without its stamps. */
const wordsOf = (row: StoredRow) =>
  JSON.stringify({ ...row, createdAt: 0, updatedAt: 0, deletedAt: row.deletedAt !== null });

const rowsOf = async (book: Book, after = 0) => (await allRows(book, after)).map(({ row }) => row);

async function lostEditsOf(book: Book) {
  const found = await book.exclusive(({ query }) =>
    query(`select tableName, content from rowVersions where reason = 'conflict'`),
  );
  return found.map(([table, content]) => storedVersion(findTable(String(table))!, String(content)));
}

const heldBy = async (book: Book) => [...(await rowsOf(book)), ...(await lostEditsOf(book))];

export function createEditLedger() {
  const made: StoredRow[] = [];
  /** For each wording, the latest stamp under which somebody knowingly did away with it. */
  const givenUp = new Map<string, string>();
  const isGivenUp = (row: StoredRow) => row.updatedAt <= (givenUp.get(wordsOf(row)) ?? '');
  const giveUp = (row: StoredRow) => isGivenUp(row) || givenUp.set(wordsOf(row), row.updatedAt);

  return {
    /** Notes the edits that a user's action makes. */
    async during(book: Book, action: () => Promise<unknown>) {
      const seq = Number(await book.exclusive(({ query }) => query('select seq from writeCounter')));
      const before = await rowsOf(book);
      const setAside = await lostEditsOf(book);
      await action();
      for (const row of await rowsOf(book, seq)) {
        before.filter(({ id }) => id === row.id).forEach(giveUp);
        if (row.deletedAt === EPOCH) setAside.filter(({ id }) => id === row.id).forEach(giveUp);
        else made.push(row);
      }
    },
    /** The user is about to wipe or replace this book. */
    abandon: async (book: Book) => (await heldBy(book)).forEach(giveUp),
    /** Every edit that nobody did away with must be in a book or among its conflicts. */
    async checkNoneLost(books: Book[]) {
      const held = new Set((await Promise.all(books.map(heldBy))).flat().map(wordsOf));
      const lost = made.filter((row) => !isGivenUp(row) && !held.has(wordsOf(row)));
      assert.equal(lost.length, 0, `edits were lost: ${JSON.stringify(lost)}`);
    },
  };
}
