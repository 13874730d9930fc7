import { derivedId } from '@/rules/ids';
import type { RecordTable } from '@/schema';
import type { DueRef } from '@/types/feeds';

import { findRecord } from './sql';
import type { Reader } from './types';

type Turn = Pick<DueRef, 'id' | 'turn'>;

export const nthPaymentId = ({ id, turn }: Turn, number = 1) => derivedId('payment', id, turn, number);

/** The id of the next row that pays a due. Two phones give the same, so one payment entered on both is one row. */
export async function paymentId(reader: Reader, table: RecordTable, due: Turn) {
  for (let number = 1; ; number++) {
    const id = nthPaymentId(due, number);
    if (!(await findRecord(reader, table, id))) return id;
  }
}
