import { shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { quoted, rowFrom } from '@/services/db/rows';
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
  const held = found.map(([seq, origin, ...values]) => ({ seq, origin, row: rowFrom(table, values) }) as HeldRow);
  return new Map(held.map((each) => [each.row.id, each]));
}
