// Rows merge one by one, but a record and its parts, such as a loan and its repayments, stand or fall together.
// A person is watched in the same way, as the owner of what names them.
import { and, gt } from 'drizzle-orm';

import { beats, isErased, sameVersion } from '@/rules/merging';
import { references, rowVersions, shapeOf, type RecordTable, type Reference, type StoredRow } from '@/schema';
import { reviseRows } from '@/services/db/records';
import { contentOf, keepLostEdits } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';

import { heldRows, type HeldRow, type Source } from './held';
import { isLostEdit, settleLostEdits } from './versions';

async function withLostEdits(tx: Tx, ids: string[]) {
  const found = await tx.db
    .select({ id: rowVersions.rowId })
    .from(rowVersions)
    .where(and(among(rowVersions.rowId, ids), isLostEdit));
  return new Set(found.map(({ id }) => id));
}

function watch(tx: Tx, source: Source, { target: owner, table: part, column, owned }: Reference) {
  /** The live versions of owners that lost to a delete, on either side. */
  const struck = new Map<string, StoredRow>();
  /** Parts of those which the source holds just as this phone does. */
  const shared = new Set<string>();
  /** Owners to which the source added or changed a part. */
  const gained = new Set<string>();
  /** Live parts that lost to the tombstones which "delete for ever" of their owner left. */
  const swept: StoredRow[] = [];
  const ownerOf = (row: StoredRow) => row[column] as string;
  /** A deleted person's dealings still count, and lose their name only by "delete for ever". */
  const harms = (tombstone: StoredRow) => owned || isErased(tombstone);

  function see(table: RecordTable, theirs: StoredRow, ours: StoredRow | undefined) {
    if (ours && sameVersion(ours, theirs)) {
      if (table === part && struck.has(ownerOf(ours))) shared.add(ours.id);
      return;
    }
    const [winner, loser] = ours && beats(ours, theirs) ? [ours, theirs] : [theirs, ours];
    if (table === part && winner === theirs && !theirs.deletedAt && ownerOf(theirs)) gained.add(ownerOf(theirs));
    if (!winner.deletedAt || !loser || loser.deletedAt) return;
    if (table === owner && harms(winner)) struck.set(loser.id, loser);
    if (table === part && isErased(winner) && ownerOf(loser) && ownerOf(loser) === ownerOf(winner)) swept.push(loser);
  }

  /** A delete by someone who never saw all the parts is a conflict. Gives the versions that would undo those deletes. */
  async function deletedUnawares() {
    const owners = await heldRows(tx, owner, [...struck.keys(), ...gained], 'id', '+deletedAt is not null');
    const parts = await heldRows(tx, part, [...struck.keys()], column, 'deletedAt is null');
    const news = new Set<string>();
    for (const held of parts.values()) {
      const unseen = held.seq <= tx.after && !shared.has(held.row.id) && !source.hasSeen(held);
      if (unseen || (owned && isErased(owners.get(ownerOf(held.row))!.row))) news.add(ownerOf(held.row));
    }
    return [...owners.values()].flatMap((held): StoredRow[] => {
      const { id } = held.row;
      if (!(held.seq > tx.after ? news.has(id) : gained.has(id) && !source.hasSeen(held))) return [];
      if (struck.has(id)) return [struck.get(id)!];
      return owned && !isErased(held.row) ? [{ ...held.row, deletedAt: null }] : [];
    });
  }

  async function raiseConflicts() {
    if (struck.size + gained.size === 0) return 0;
    const versions = await deletedUnawares();
    if (versions.length === 0) return 0;
    const listed = await withLostEdits(
      tx,
      versions.map(({ id }) => id),
    );
    const unlisted = versions.filter(({ id }) => !listed.has(id));
    await keepLostEdits(tx, owner, unlisted);
    return unlisted.length;
  }

  /** Writes swept parts anew if their owner has outlived "delete for ever", or can still be brought back. */
  async function rescueParts() {
    if (swept.length === 0) return { rescued: 0, settled: 0 };
    const owners = await heldRows(tx, owner, swept.map(ownerOf));
    const inConflict = await withLostEdits(tx, swept.map(ownerOf));
    const stands = (held?: HeldRow) => held && (!isErased(held.row) || inConflict.has(held.row.id));
    const ids = await reviseRows(
      tx,
      part,
      swept.filter((row) => stands(owners.get(ownerOf(row)))).map((row) => ({ id: row.id, row })),
      ({ row }) => ({ deletedAt: null, content: contentOf(part, row) }),
    );
    const settled = await settleLostEdits(
      tx,
      and(among(rowVersions.rowId, ids), gt(rowVersions.seq, tx.after)),
    ).returning({ seq: rowVersions.seq });
    return { rescued: ids.length, settled: settled.length };
  }

  return { concerns: [owner, part], see, raiseConflicts, rescueParts };
}

/** Watches a merge in which owners come before their parts, and at its end mends what it has torn apart. */
export function keepingRecordsWhole(tx: Tx, source: Source) {
  const watches = references
    .filter(({ owned, target }) => owned || shapeOf(target).namesOthers)
    .map((reference) => watch(tx, source, reference));
  return {
    see(table: RecordTable, rows: readonly StoredRow[], here: Map<unknown, HeldRow>) {
      for (const { concerns, see } of watches)
        if (concerns.includes(table)) for (const row of rows) see(table, row, here.get(row.id)?.row);
    },
    async mend(tally: { conflicts: number; rescued: number }) {
      for (const { raiseConflicts } of watches) tally.conflicts += await raiseConflicts();
      for (const { rescueParts } of watches) {
        const { rescued, settled } = await rescueParts();
        tally.rescued += rescued;
        tally.conflicts -= settled;
      }
    },
  };
}
