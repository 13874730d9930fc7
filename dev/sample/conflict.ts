import { derivedId } from '@/rules/ids';
import { notes } from '@/schema';
import { save } from '@/services/db/records';
import { keepLostEdits, readRows } from '@/services/db/rows';
import type { Book } from '@/services/db/types';

/** A note that was also edited on the family's other phone, whose edit lost the merge. */
export const addSampleConflict = (book: Book) =>
  book.write(async (tx) => {
    const note = { id: derivedId('sample', 'conflict'), title: 'விதை நெல்', body: '30 கிலோ வாங்க வேண்டும்' };
    await save(tx, notes, note);
    const saved = (await readRows(tx, notes, [note.id])).get(note.id)!;
    await keepLostEdits(tx, notes, [{ ...saved, body: '25 கிலோ போதும்' }]);
  });
