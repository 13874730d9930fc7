import { shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { quoted } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';

/** This phone's version of a row. */
export interface HeldRow {
  row: StoredRow;
  seq: number;
  origin: string | null;
}

/** The phone or the file that rows come from. */
export interface Source {
  deviceId: string | null;
  /** Whether it is known to have held this version, so that its later one is no conflict. */
  hasSeen(held: HeldRow): boolean;
  /** Whether it will keep an edit of its own that loses to this version. */
  keepsLoserTo(held: HeldRow): boolean;
}

/** The rows whose `column` holds one of these ids. */
export async function heldRows(tx: Tx, table: RecordTable, ids: readonly string[], column = 'id', also = '1') {
  const { name, columns } = shapeOf(table);
  const found = await tx.query(
    `select seq, origin, ${quoted(columns)} from main."${name}" where "${column}" in (select value from json_each(?)) and ${also}`,
    [JSON.stringify(ids)],
  );
  return new Map(found.map(([seq, origin, ...row]) => [row[0], { seq, origin, row } as HeldRow]));
}
