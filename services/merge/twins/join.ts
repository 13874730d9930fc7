// Makes one record of two, and loses nothing that belongs to either.
import { isBlank, millisecondsOf, sameValues, valuesIn } from '@/rules/edits';
import { recordTables, shapeOf, twins, type Field, type RecordTable, type StoredRow } from '@/schema';
import { runFollowers } from '@/services/db/follow';
import { remove, reviseRows } from '@/services/db/records';
import { asRecord, contentOf, readRows } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';

import { heldRows } from '../held';
import { kindIn } from '../kinds';

/** Deletes `other`, after filling the gaps of the row under `keptId` from it. Amounts that differ become a conflict. */
async function absorb(tx: Tx, table: RecordTable, keptId: string, other: StoredRow) {
  const { groups, fields } = shapeOf(table);
  const holdsMoney = (values: object) => fields.some(({ name, kind }) => kind === 'money' && name in values);
  const given = groups.map((group) => valuesIn(other, group)).filter((values) => !isBlank(values));
  await reviseRows(tx, table, [{ id: keptId }], (_, kept) => {
    if (!kept || kept.deletedAt) return { deletedAt: null, content: contentOf(table, other) };
    const gaps = given.filter((values) => isBlank(valuesIn(kept, Object.keys(values))));
    const rivals = given
      .filter((values) => holdsMoney(values) && !gaps.includes(values) && !sameValues(values, kept))
      .map((values) => ({ values, at: millisecondsOf(other.updatedAt) }));
    const content = contentOf(table, Object.assign({}, ...gaps), kept);
    return { deletedAt: null, content, rivals, always: rivals.length > 0 };
  });
  await remove(tx, table, [other.id]);
}

/** A reference with no target may point at any table. */
const mayPointAt = (target: RecordTable, table: RecordTable, field: Field) =>
  field.kind === 'ref' && (field.target ?? target) === target && field !== shapeOf(table).source && table !== twins;

/** A row that took its id from what it pointed at takes a new one. */
function movedId(tx: Tx, table: RecordTable, row: StoredRow, old: StoredRow) {
  const idOf = (version: StoredRow) => kindIn(tx.areas, table)?.idOf?.(asRecord(table, version), asRecord(table, old));
  return (idOf(old) === old.id && idOf(row)) || old.id;
}

/** Points every live row that names a key of `moves` at its value. */
export async function moveReferences(tx: Tx, target: RecordTable, moves: Map<string, string>) {
  for (const table of recordTables)
    for (const { name } of shapeOf(table).fields.filter((field) => mayPointAt(target, table, field))) {
      const held = await heldRows(tx, table, [...moves.keys()], `"${name}"`, 'deletedAt is null and +seq > 0');
      const moved = [...held.values()].map(({ row: old }) => {
        const row = { ...old, [name]: moves.get(old[name] as string)! };
        return { row, id: movedId(tx, table, row, old) };
      });
      await reviseRows(
        tx,
        table,
        moved.filter(({ id, row }) => id === row.id),
        ({ row }) => ({ deletedAt: null, content: contentOf(table, row) }),
      );
      for (const { id, row } of moved.filter((each) => each.id !== each.row.id)) {
        await absorb(tx, table, id, row);
        await moveReferences(tx, table, new Map([[row.id, id]]));
      }
    }
}

export async function joinRecords(tx: Tx, table: RecordTable, keptId: string, otherId: string) {
  const kind = kindIn(tx.areas, table);
  if (kind?.join) {
    const roots = await kind.roots?.(tx, [keptId, otherId]);
    if (!roots || roots.get(keptId) !== roots.get(otherId)) await kind.join(tx, keptId, otherId);
    return;
  }
  const rows = await readRows(tx, table, [keptId, otherId]);
  const other = rows.get(otherId)!;
  // Either may have moved under a new id when its owner was joined.
  if (other.deletedAt || rows.get(keptId)!.deletedAt) return;
  // A guard may refuse while anything still counts under the record.
  await moveReferences(tx, table, new Map([[otherId, keptId]]));
  await runFollowers(tx);
  await kind?.guard?.(tx, asRecord(table, other), 'delete');
  await absorb(tx, table, keptId, other);
  await kind?.afterwards?.(tx, asRecord(table, other));
}
