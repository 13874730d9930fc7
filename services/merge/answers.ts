import { derivedId } from '@/rules/ids';
import { confirmedReviewItems } from '@/schema';
import { save } from '@/services/db/records';
import type { Tx } from '@/services/db/types';

export const answerId = (itemId: string) => derivedId('doubt', itemId);

/** Records that what is in doubt is right as it stands. */
export const answerReviewItem = (tx: Tx, itemId: string) => save(tx, confirmedReviewItems, { id: answerId(itemId) });
