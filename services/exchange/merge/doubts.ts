import { derivedId } from '@/rules/ids';
import { confirmedDoubts } from '@/schema';
import { save } from '@/services/db/records';
import { recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { doubts } from '@/services/feeds';

const answerId = (doubtId: string) => derivedId('doubt', doubtId);

/** What merges have brought about and nobody has settled yet, on either phone. */
export async function openDoubts(reader: Reader) {
  const all = await doubts(reader);
  const ids = all.map(({ id }) => answerId(id));
  const answers = await recordsById(reader, confirmedDoubts, ids);
  return all.filter((_, index) => answers.get(ids[index]!)?.deletedAt !== null);
}

export const confirmDoubt = (book: Book, doubtId: string) =>
  book.write((tx) => save(tx, confirmedDoubts, { id: answerId(doubtId) }));
