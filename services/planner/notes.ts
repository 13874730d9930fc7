import { and, desc, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { noteRules } from '@/rules/planner';
import { tidyLine } from '@/rules/text';
import { notes, rowVersions, type Row } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import { live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { photoIds } from '@/services/photos/photos';
import { holds } from '@/services/search/terms';
import type { Line } from '@/types/line';

import { checked } from './checked';
import { pageOfParts, type PartCursor } from './parts';

export type NoteEdits = z.input<typeof noteRules>;

export interface NoteDraft extends NoteEdits {
  id?: string;
  /** The note was begun since the editor opened, and counts as deleted while it has no text and no photo. */
  isNew?: boolean;
  /** The write number of the previous autosave. */
  continues?: number;
}

/** The start of a text as one line, cut between whole letters. */
function opening(text: string) {
  const [start] = /^(?:\P{M}\p{M}*){0,60}/u.exec(text)!;
  return tidyLine(start) + (start.length < text.length ? '…' : '');
}

export function noteLine({ id, title, body, pinned }: Row<typeof notes>): Line & { pinned: boolean } {
  const firstLine = title ? '' : body.split('\n', 1)[0]!;
  return {
    id,
    pinned,
    icon: pinned ? 'mdi:pin' : 'document-text',
    tone: 'good',
    title: title || opening(firstLine) || { key: 'planner.blankNote' },
    detail: opening(body.slice(firstLine.length)),
    link: { screen: 'NoteForm', params: { id } },
  };
}

/** Pinned notes, then the rest, each with the last edited first. Every word typed must be in the note. */
export function listNotes({ db }: Reader, text: string, cursor: PartCursor | null) {
  const part = (pinned: boolean) => async (limit: number, offset: number) =>
    (
      await db
        .select()
        .from(notes)
        .where(and(live(notes), eq(notes.pinned, pinned), holds(notes, text)))
        .orderBy(desc(notes.updatedAt))
        .limit(limit)
        .offset(offset)
    ).map(noteLine);
  return pageOfParts([part(true), part(false)], cursor);
}

/** Makes the latest write take the place of an earlier one in history, so that undoing it undoes both. */
async function foldInto(tx: Tx, earlier: number) {
  await tx.local.delete(rowVersions).where(eq(rowVersions.seq, tx.seq));
  await tx.local.update(rowVersions).set({ seq: tx.seq }).where(eq(rowVersions.seq, earlier));
}

/** Saves the fields given. However often autosave runs, history keeps only the note as it was when it was opened. */
export const saveNote = (book: Book, { id: given, isNew = !given, continues, ...edits }: NoteDraft) =>
  book.write(async (tx) => {
    const id = given ?? tx.device.crypto.uuid();
    const changes = checked(noteRules, edits);
    const old = (await recordsById(tx, notes, [id])).get(id);
    const { title, body } = { ...old, ...changes };
    const before = tx.seq;

    if (!isNew) await update(tx, notes, id, changes);
    else if (title || body || (await photoIds(tx, { table: 'notes', id })).length > 0)
      await save(tx, notes, { ...changes, id });
    else await remove(tx, notes, [id]);

    if (tx.seq > before && old && old.seq === continues) await foldInto(tx, continues);
    return id;
  });
