import { and, eq, gt, lt, lte, sql, type Column } from 'drizzle-orm';

import { VERSION_DAYS } from '@/constants/limits';
import { isBelievable } from '@/rules/clock';
import { addDays, dayOf } from '@/rules/dates';
import { hasRivals, isErased, readEdits, rivalsIn } from '@/rules/edits';
import {
  EPOCH,
  nameOf,
  recordTables,
  references,
  rowVersions,
  shapeOf,
  writeCounter,
  type RecordTable,
  type StoredRow,
} from '@/schema';

import { dropBytesAside, hasBytes } from './bytes';
import { remove, reviseRows, type Revision } from './records';
import { contentOf } from './rows';
import { among } from './sql';
import type { Tx, UndoToken } from './types';

/** The revision that puts a kept version back, with the conflicts that it had. */
function revisionFrom(table: RecordTable, versionContent: string, current: StoredRow): Revision {
  const version: StoredRow = { ...current, ...JSON.parse(versionContent) };
  const revision: Revision = { deletedAt: version.deletedAt, content: contentOf(table, version), kind: 'undo' };
  if (!hasRivals(version) && !hasRivals(current)) return revision;
  const rivals = readEdits(shapeOf(table), version).groups.flatMap(rivalsIn);
  return { ...revision, kind: undefined, always: true, settles: true, rivals };
}

/** Reverses a unit of work with new writes. A row that has been changed since then is left as it is. */
export async function undoWrites(tx: Tx, { after, upTo }: UndoToken) {
  const inUnit = (seq: Column) => and(gt(seq, after), lte(seq, upTo));
  const versions = await tx.db.select().from(rowVersions).where(inUnit(rowVersions.seq));
  const before = new Map(versions.map((version) => [version.tableName + version.rowId, version.content]));

  for (const table of recordTables) {
    const rows = (await tx.db.select({ id: table.id }).from(table).where(inUnit(table.seq))) as { id: string }[];
    const earlier = (id: string) => before.get(nameOf(table) + id);
    await reviseRows(
      tx,
      table,
      rows.filter(({ id }) => earlier(id)),
      ({ id }, current) => revisionFrom(table, earlier(id)!, current!),
    );
    await remove(
      tx,
      table,
      rows.map(({ id }) => id).filter((id) => !earlier(id)),
      'undo',
    );
  }
}

/**
 * Blanks rows, the rows that are part of them, and their versions. Bare tombstones stay, for the other phone. That of a
 * part which was still live keeps its owner's id, by which a merge knows that nobody deleted it for its own sake.
 */
export async function erase(tx: Tx, table: RecordTable, ids: readonly string[], ownerColumn?: string) {
  if (ids.length === 0) return;
  for (const { table: part, column } of references.filter(({ owned, target }) => owned && target === table)) {
    const rows = await tx.db
      .select({ id: part.id })
      .from(part)
      .where(among(sql.identifier(column), ids));
    await erase(
      tx,
      part,
      rows.map(({ id }) => id as string),
      column,
    );
  }
  const blanked = (old: StoredRow) =>
    Object.fromEntries(
      shapeOf(table).fields.map(({ name, column, blank }) => {
        const namesOwner = name === ownerColumn && !old.deletedAt;
        return [name, namesOwner ? old[name]! : column.notNull ? blank : null];
      }),
    );
  await reviseRows(
    tx,
    table,
    ids.map((id) => ({ id })),
    (_, old) => (old && !isErased(old) ? { deletedAt: EPOCH, content: blanked(old) } : null),
  );
  await forgetVersions(tx, table, ids);
  if (hasBytes(table)) await dropBytesAside(tx, ids);
}

export const forgetVersions = (tx: Tx, table: RecordTable, ids: readonly string[]) =>
  tx.local.delete(rowVersions).where(and(among(rowVersions.rowId, ids), eq(rowVersions.tableName, nameOf(table))));

/** Nothing expires by a date that is in doubt, nor by one that the clock has lately jumped to. */
export async function expireVersions(tx: Tx) {
  const { writtenAt, clockJump } = (await tx.db.select().from(writeCounter))[0]!;
  const limit = addDays(tx.today(), -VERSION_DAYS);
  if (!writtenAt || !isBelievable(tx.today(), dayOf(new Date(writtenAt))) || (clockJump && clockJump.to > limit))
    return;
  await tx.local.delete(rowVersions).where(lt(rowVersions.replacedAt, limit));
}
