import { nameOf, shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { asRecord } from '@/services/db/rows';
import type { Reader } from '@/services/db/types';
import { listTitle } from '@/services/export/words';
import type { Line } from '@/types/line';
import { byId } from '@/utils/collections';

/** A line for each row of any table, whether or not the book holds that version. */
export async function linesOf(reader: Reader, table: RecordTable, rows: readonly StoredRow[]) {
  const records = rows.map((row) => asRecord(table, row));
  const lines = byId((rows.length > 0 && (await kindNamed(nameOf(table))?.lines(reader, records))) || []);
  const dated = shapeOf(table).date?.name;
  return rows.map(
    ({ id, ...row }): Line =>
      lines.get(id) ?? {
        id,
        icon: 'document-text',
        tone: 'plain',
        title: listTitle(table),
        date: dated && String(row[dated]),
      },
  );
}
