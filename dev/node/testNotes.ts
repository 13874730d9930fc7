// Notes are the plainest record, so tests of merging are written in them.
import { readEdits, rivalsIn } from '@/rules/edits';
import { derivedId } from '@/rules/ids';
import { notes, shapeOf } from '@/schema';
import { remove, save, saveAll } from '@/services/db/records';
import { asStored } from '@/services/db/rows';
import { live } from '@/services/db/sql';
import type { Book } from '@/services/db/types';

import type { NodeDevice } from '.';

export const noteId = (number: number) => derivedId('note', number);

export const writeNote = (book: Book, number: number, title: string) =>
  book.write((tx) => save(tx, notes, { id: noteId(number), title }));

/** Notes 0 to `count` − 1. */
export function writeNotes(book: Book, count: number, title = 'note') {
  const drafts = Array.from({ length: count }, (_, number) => ({ id: noteId(number), title: `${title} ${number}` }));
  return book.write((tx) => saveAll(tx, notes, drafts));
}

export const deleteNote = (book: Book, number: number) => book.write((tx) => remove(tx, notes, [noteId(number)]));

export const noteTitles = async ({ db }: Book) =>
  (await db.select().from(notes).where(live(notes))).map(({ title }) => title).sort();

/** The titles that conflicts hold aside. */
export const lostTitles = async ({ db }: Book) =>
  (await db.select().from(notes))
    .flatMap((note) => readEdits(shapeOf(notes), asStored(notes, note)).groups.flatMap(rivalsIn))
    .flatMap(({ values }) => values.title ?? [])
    .sort();

/** Lets time pass on all these phones. */
export const pass = (minutes: number, ...books: { device: NodeDevice }[]) =>
  books.forEach(({ device }) => device.clock.advance(minutes * 60_000));
