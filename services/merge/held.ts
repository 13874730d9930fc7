import { shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { columnsWithoutBytes } from '@/services/db/bytes';
import { rowFrom } from '@/services/db/rows';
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
  /** The time in milliseconds, the same on both phones. */
  now: number;
  /** Whether it is known to have held this version, although it may not send it. */
  hasSeen(held: HeldRow): boolean;
}

/** Whether a row was here before the merge, in a version that the source does not know. Sure only at the merge's end. */
export type IsNews = (held: HeldRow) => boolean;

/** The rows in which `column`, a piece of SQL, has one of these values. */
export async function heldRows(tx: Tx, table: RecordTable, wanted: readonly unknown[], column = 'id', also = '1') {
  const { name } = shapeOf(table);
  const select = `select seq, origin, ${columnsWithoutBytes(table)} from main."${name}" where ${column} in (select value from json_each(?)) and ${also}`;
  const found = wanted.length > 0 ? await tx.query(select, [JSON.stringify(wanted)]) : [];
  const held = found.map(([seq, origin, ...values]) => ({ seq, origin, row: rowFrom(table, values) }) as HeldRow);
  return new Map(held.map((each) => [each.row.id, each]));
}
