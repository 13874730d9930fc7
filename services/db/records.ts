import { madeBy, millisecondsOf, type EditKind } from '@/rules/edits';
import { editsAfter, type Intent } from '@/rules/stamping';
import { EPOCH, shapeOf, type Content, type Draft, type RecordTable, type StoredRow } from '@/schema';
import { chunks, distinct } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { withBytes } from './bytes';
import {
  contentOf,
  misshapenColumn,
  readRows,
  ROWS_PER_STATEMENT,
  writeRows,
  writtenInUnit,
  type RowWrite,
} from './rows';
import type { Tx } from './types';

export interface Revision extends Intent {
  deletedAt: string | null;
  content: Content;
  /** It is an edit even if it changes no value. */
  always?: boolean;
  /** For a new row that takes another's place in its day. */
  createdAt?: string;
}

const LAST_MOMENT = Date.parse('9999-12-31T23:59:59.999Z');

/** An edit is stamped after the version it replaces, whatever the clock says. */
const stampAfter = (now: string, previous: string) =>
  now > previous ? now : new Date(Math.min(Date.parse(previous) + 1, LAST_MOMENT)).toISOString();

/** Writes a new version of each item's row, or makes the row. `revise` gives `null` to leave one alone. */
export async function reviseRows<Item extends { id?: string }>(
  tx: Tx,
  table: RecordTable,
  items: readonly Item[],
  revise: (item: Item, old: StoredRow | undefined) => Revision | null,
) {
  const shape = shapeOf(table);
  const { columns } = shape;
  const ids: string[] = [];
  for (const batch of chunks(items, ROWS_PER_STATEMENT)) {
    const known = await readRows(tx, table, distinct(batch.map((item) => item.id)));
    const written = await writtenInUnit(tx, table, [...known.keys()]);
    const writes: RowWrite[] = [];
    for (const item of batch) {
      const id = item.id ?? tx.device.crypto.uuid();
      ids.push(id);
      const old = known.get(id);
      const next = revise(item, old);
      if (!next) continue;
      const row: StoredRow = {
        id,
        createdAt: old && !next.anew ? old.createdAt : (next.createdAt ?? tx.now),
        updatedAt: stampAfter(tx.now, old?.updatedAt ?? EPOCH),
        deletedAt: next.deletedAt,
        ...next.content,
        edits: old ? old.edits : madeBy(tx.writer, next.kind),
      };
      if (old && !next.always && columns.every((name) => name === 'updatedAt' || old[name] === row[name])) continue;
      if (old) row.edits = editsAfter(shape, old, row, tx.writer, millisecondsOf(tx.now), next);
      known.set(id, row);
      // Only the row as it was before the unit is kept, so undo can tell a row that the unit made.
      writes.push({ row, old, keep: !written.has(id) });
      written.add(id);
    }
    const whole = writes.map(({ row }) => withBytes(table, row));
    const field = misshapenColumn(table, whole);
    if (field) throw new Refusal('errors.unstorable', { field });
    await writeRows(tx, table, writes);
  }
  return ids;
}

/** Makes or edits records and gives their ids. Saving under the id of a deleted row makes it afresh. */
export const saveAll = <Table extends RecordTable>(
  tx: Tx,
  table: Table,
  drafts: readonly Draft<Table>[],
  kind?: EditKind,
) =>
  reviseRows(tx, table, drafts, (draft, old) => ({
    deletedAt: null,
    content: contentOf(table, draft, old?.deletedAt ? undefined : old),
    anew: !!old?.deletedAt,
    kind,
  }));

export const save = async <Table extends RecordTable>(tx: Tx, table: Table, draft: Draft<Table>) =>
  (await saveAll(tx, table, [draft]))[0]!;

/** Changes some columns of a live record. */
export async function update<Table extends RecordTable>(
  tx: Tx,
  table: Table,
  id: string,
  changes: Partial<Draft<Table>>,
) {
  await reviseRows(tx, table, [{ id }], (_, old) => {
    if (!old || old.deletedAt) throw new Refusal('errors.gone');
    return { deletedAt: null, content: contentOf(table, changes, old) };
  });
}

async function setDeletedAt(
  tx: Tx,
  table: RecordTable,
  ids: readonly string[],
  deletedAt: string | null,
  kind?: EditKind,
) {
  await reviseRows(
    tx,
    table,
    ids.map((id) => ({ id })),
    (_, old) => {
      const unchanged = !old || old.deletedAt === EPOCH || (old.deletedAt === null) === (deletedAt === null);
      return unchanged ? null : { deletedAt, content: contentOf(table, old), kind };
    },
  );
}

/** Leaves tombstones, which a sync passes on and "Recently deleted" brings back. Nothing cascades. */
export const remove = (tx: Tx, table: RecordTable, ids: readonly string[], kind?: EditKind) =>
  setDeletedAt(tx, table, ids, stampAfter(tx.now, EPOCH), kind);

export const bringBack = (tx: Tx, table: RecordTable, ids: readonly string[]) => setDeletedAt(tx, table, ids, null);

/** Adds missing built-in rows under the oldest stamp, so that a fresh install never undoes a rename or a delete. */
export async function addBuiltIn<Table extends RecordTable>(
  tx: Tx,
  table: Table,
  drafts: (Draft<Table> & { id: string })[],
) {
  const known = await readRows(
    tx,
    table,
    drafts.map(({ id }) => id),
  );
  const missing = drafts.filter(({ id }) => !known.has(id));
  await writeRows(
    tx,
    table,
    missing.map((draft) => ({
      row: {
        id: draft.id,
        createdAt: EPOCH,
        updatedAt: EPOCH,
        deletedAt: null,
        ...contentOf(table, draft),
        edits: null,
      },
    })),
  );
  // Nobody wrote them, so they do not vouch for the clock.
  tx.written.delete(table);
}
