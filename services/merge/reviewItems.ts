import { confirmedReviewItems } from '@/schema';
import { misdatedItems } from '@/services/clock';
import { recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { reviewItems } from '@/services/feeds';

import { answerReviewItem, answerId } from './answers';

/** What merges or a wrong clock have brought about and nobody has settled yet, on either phone. */
export async function openReviewItems(reader: Reader) {
  const all = [...(await reviewItems(reader)), ...(await misdatedItems(reader))];
  const ids = all.map(({ id }) => answerId(id));
  const answers = await recordsById(reader, confirmedReviewItems, ids);
  return all.filter((_, index) => answers.get(ids[index]!)?.deletedAt !== null);
}

export const confirmReviewItem = (book: Book, itemId: string) => book.write((tx) => answerReviewItem(tx, itemId));
