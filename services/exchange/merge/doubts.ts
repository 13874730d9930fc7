import { confirmedDoubts } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { doubts } from '@/services/feeds';

import { answerDoubt, answerId } from './answers';

/** What merges have brought about and nobody has settled yet, on either phone. */
export async function openDoubts(reader: Reader) {
  const all = await doubts(reader);
  const ids = all.map(({ id }) => answerId(id));
  const answers = await recordsById(reader, confirmedDoubts, ids);
  return all.filter((_, index) => answers.get(ids[index]!)?.deletedAt !== null);
}

export const confirmDoubt = (book: Book, doubtId: string) => book.write((tx) => answerDoubt(tx, doubtId));
