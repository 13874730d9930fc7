// Knows, from outside the phones, which edit was made on top of which.
import assert from 'node:assert/strict';

import { allRows } from '@/dev/node/betweenBooks';
import { EPOCH, type StoredRow } from '@/schema';
import type { Book } from '@/services/db/types';
import { findTable } from '@/services/merge/travelling';
import { storedVersion } from '@/services/merge/versions';

/** What a version says, without its stamps. */
const wordsOf = (row: StoredRow) => JSON.stringify([row[0], row[3] !== null, row.slice(4)]);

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
  const isGivenUp = (row: StoredRow) => row[2] <= (givenUp.get(wordsOf(row)) ?? '');
  const giveUp = (row: StoredRow) => isGivenUp(row) || givenUp.set(wordsOf(row), row[2]);

  return {
    /** Notes the edits that a user's action makes. */
    async during(book: Book, action: () => Promise<unknown>) {
      const seq = Number(await book.exclusive(({ query }) => query('select seq from writeCounter')));
      const before = await rowsOf(book);
      const setAside = await lostEditsOf(book);
      await action();
      for (const row of await rowsOf(book, seq)) {
        before.filter(([id]) => id === row[0]).forEach(giveUp);
        if (row[3] === EPOCH) setAside.filter(([id]) => id === row[0]).forEach(giveUp);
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
