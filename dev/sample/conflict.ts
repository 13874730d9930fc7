import { derivedId } from '@/rules/ids';
import { notes } from '@/schema';
import { reviseRows, save } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import type { Book } from '@/services/db/types';

/** A note that was also edited on the family's other phone, an hour earlier. */
export const addSampleConflict = (book: Book) =>
  book.write(async (tx) => {
    const note = { id: derivedId('sample', 'conflict'), title: 'விதை நெல்', body: '30 கிலோ வாங்க வேண்டும்' };
    await save(tx, notes, note);
    const rival = { at: Date.parse(tx.now) - 3_600_000, values: { title: note.title, body: '25 கிலோ போதும்' } };
    await reviseRows(tx, notes, [note], () => ({
      deletedAt: null,
      content: contentOf(notes, note),
      always: true,
      rivals: [rival],
    }));
  });
