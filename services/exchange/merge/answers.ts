import { derivedId } from '@/rules/ids';
import { confirmedDoubts } from '@/schema';
import { save } from '@/services/db/records';
import type { Tx } from '@/services/db/types';

export const answerId = (doubtId: string) => derivedId('doubt', doubtId);

/** Records that what is in doubt is right as it stands. */
export const answerDoubt = (tx: Tx, doubtId: string) => save(tx, confirmedDoubts, { id: answerId(doubtId) });
