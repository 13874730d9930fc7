// A merge leaves deleted what was deleted after the backup was made, and then offers it.
import { isErased } from '@/rules/edits';
import { isInConflict } from '@/rules/merging';
import { shapeOf, tableNamed, type RecordTableName, type StoredRow } from '@/schema';
import { inBin, kindNamed } from '@/services/anyRecord';
import { reviseRows } from '@/services/db/records';
import { asRecord, contentOf, readRows } from '@/services/db/rows';
import type { Book, Tx } from '@/services/db/types';
import { listTitle } from '@/services/export/words';
import type { Line } from '@/types/line';
import { compareText, distinct, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { heldRows } from './held';
import { linesOf } from './lines';
import { readPairs } from './twins/pairs';
import { wasSwept } from './wholeRecords';

const MOST_LINES = 50;

/** A live row of the backup. */
export interface BackedUp {
  table: RecordTableName;
  row: StoredRow;
}

export interface DeletedSince {
  rows: BackedUp[];
  /** Records and their parts. */
  total: number;
  /** Those deleted last, each with the number of its parts. */
  lines: (Line & { parts: number })[];
}

export interface BroughtBack {
  count: number;
  /** What is still on offer. */
  left?: DeletedSince;
}

type Deleted = BackedUp & { id: string; tombstone: StoredRow };

const pointsAt = ({ table, row }: BackedUp, owned: boolean) =>
  shapeOf(tableNamed(table)).fields.flatMap(({ name, target, owner = false }) =>
    target && owner === owned && row[name] ? [row[name] as string] : [],
  );

/** Each record that can come back by itself, followed by the parts that went with it. */
async function offered(tx: Tx, rows: readonly BackedUp[]) {
  const deleted = new Map<string, Deleted>();
  const blocked = new Set<string>();
  const joined = (await readPairs(tx)).filter(({ answer }) => answer === 'one');
  for (const [name, ofTable] of groupBy(rows, ({ table }) => table)) {
    const table = tableNamed(name);
    const held = await readRows(
      tx,
      table,
      ofTable.map(({ row }) => row.id),
    );
    const inItsBin = tx.db.select({ id: table.id }).from(table).where(inBin(table));
    const binned = new Set((await inItsBin).map(({ id }) => id));
    for (const { row } of ofTable) {
      const tombstone = held.get(row.id);
      if (tombstone && (isErased(tombstone) || binned.has(row.id)) && !isInConflict(shapeOf(table), tombstone))
        deleted.set(row.id, { id: row.id, table: name, row, tombstone });
    }
    for (const { name: column, target, owner } of shapeOf(table).fields) {
      const ids = owner ? distinct(ofTable.map(({ row }) => row[column])) : [];
      const gone = ids.length > 0 && (await heldRows(tx, target as typeof table, ids, 'id', '+deletedAt is not null'));
      if (gone) for (const { row } of ofTable) if (gone.has(row[column] as string)) blocked.add(row.id);
    }
    // A twin that was removed lives on in the one that was kept.
    const ends = joined.filter(({ tableName }) => tableName === name).map((pair) => [pair.firstId, pair.secondId]);
    const kept = await heldRows(tx, table, ends.flat(), 'id', '+deletedAt is null');
    for (const id of ends.filter((ids) => ids.some((each) => kept.has(each))).flat()) blocked.add(id);
  }

  const swept = [...deleted.values()].filter(({ table, row, tombstone }) =>
    wasSwept(tableNamed(table), row, tombstone),
  );
  const partsOf = groupBy(swept, (part) => pointsAt(part, true)[0]);
  const withParts = (record: Deleted): Deleted[] => [record, ...(partsOf.get(record.id) ?? []).flatMap(withParts)];
  const records = [...deleted.values()].filter(({ id, table }) => kindNamed(table) && !blocked.has(id));
  records.sort((a, b) => compareText(b.tombstone.updatedAt, a.tombstone.updatedAt));
  return { deleted, records: records.map(withParts) as [Deleted, ...Deleted[]][] };
}

/** Which of a backup's rows are deleted in the book, or nothing if none can be brought back. */
export async function findDeletedSince(tx: Tx, rows: BackedUp[]): Promise<DeletedSince | undefined> {
  const { records } = rows.length > 0 ? await offered(tx, rows) : { records: [] };
  if (records.length === 0) return undefined;
  const lines = [];
  for (const [{ table, row }, ...parts] of records.slice(0, MOST_LINES)) {
    const [line] = await linesOf(tx, tableNamed(table), [row]);
    lines.push({ ...line!, detail: listTitle(tableNamed(table)), link: undefined, parts: parts.length });
  }
  return { rows, total: records.flat().length, lines };
}

async function writeBack(tx: Tx, rows: Deleted[]) {
  for (const [name, ofTable] of groupBy(rows, ({ table }) => table))
    await reviseRows(tx, tableNamed(name), ofTable, ({ row }, held) => ({
      deletedAt: null,
      content: contentOf(tableNamed(name), isErased(held!) ? row : held!),
    }));
}

/** Brings back one record, or with `null` all that their guards allow, as new edits which a sync passes on. */
export const restoreDeleted = (book: Book, { rows, id }: { rows: BackedUp[]; id: string | null }) =>
  book.write(async (tx): Promise<BroughtBack> => {
    // A part that was deleted by itself is on offer only once its owner is back.
    for (let before = -1; before !== tx.seq;) {
      before = tx.seq;
      const { deleted, records } = await offered(tx, rows);
      for (const whole of records.filter(([record]) => id === null || record.id === id)) {
        const [{ table, row, tombstone }] = whole;
        const asked = asRecord(tableNamed(table), isErased(tombstone) ? { ...row, deletedAt: tx.now } : tombstone);
        try {
          await kindNamed(table)!.guard?.(tx, asked, 'bringBack');
        } catch (error) {
          if (id === null && error instanceof Refusal) continue;
          throw error;
        }
        // What they name would otherwise be a blank.
        const named = distinct(whole.flatMap((each) => pointsAt(each, false)).map((target) => deleted.get(target)));
        await writeBack(tx, [...named.filter((each) => isErased(each.tombstone)), ...whole]);
        await kindNamed(table)!.afterwards?.(tx, asked);
      }
    }
    return { count: tx.seq - tx.after, left: await findDeletedSince(tx, rows) };
  });
