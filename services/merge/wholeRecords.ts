// Rows merge one by one, but a record and its parts, such as a loan and its repayments, stand or fall together.
// A person is watched in the same way, as the owner of what names them.
import { isErased } from '@/rules/edits';
import { isInConflict, sameContent } from '@/rules/merging';
import { references, shapeOf, type RecordTable, type Reference, type StoredRow } from '@/schema';
import { reviseRows } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';

import { heldRows, type HeldRow, type IsNews } from './held';

/** Whether a live part was erased only because its owner was. Such a tombstone still names the owner. */
export const wasSwept = (table: RecordTable, part: StoredRow, tombstone: StoredRow) =>
  isErased(tombstone) &&
  shapeOf(table).fields.some(({ name, owner }) => owner && part[name] && part[name] === tombstone[name]);

function watch(tx: Tx, isNews: IsNews, { target: owner, table: part, column, owned }: Reference) {
  /** The live versions of owners that lost to a delete, on either side. */
  const struck = new Map<string, StoredRow>();
  /** Those of them that were live on this phone. */
  const struckHere = new Set<string>();
  /** Owners to which the source added or changed a part. */
  const gained = new Set<string>();
  const swept: StoredRow[] = [];
  const ownerOf = (row: StoredRow) => row[column] as string;

  function see(table: RecordTable, row: StoredRow, theirs: StoredRow, ours?: StoredRow) {
    if (table === part && !row.deletedAt && ownerOf(row) && !(ours && (ours === row || sameContent(row, ours))))
      gained.add(ownerOf(row));
    const loser = row.deletedAt && [ours, theirs].find((version) => version && !version.deletedAt);
    if (!loser) return;
    // A deleted person's dealings still count, and lose their name only by "delete for ever".
    if (table === owner && (owned || isErased(row))) struck.set(row.id, loser);
    if (table === owner && loser === ours) struckHere.add(row.id);
    if (table === part && ownerOf(loser) && owned && wasSwept(part, loser, row)) swept.push(loser);
  }

  /** A delete by someone who never saw all the parts is a conflict. Gives the owners as they were before it. */
  async function deletedUnawares() {
    const owners = await heldRows(tx, owner, [...struck.keys(), ...gained], 'id', '+deletedAt is not null');
    const parts = [...(await heldRows(tx, part, [...owners.keys()], `"${column}"`, 'deletedAt is null')).values()];
    const withParts = new Set(parts.map(({ row }) => ownerOf(row)));
    const withNews = new Set(parts.filter((held) => held.seq > 0 && isNews(held)).map(({ row }) => ownerOf(row)));
    function unawares(held: HeldRow) {
      const { id } = held.row;
      if (!withParts.has(id) || isInConflict(shapeOf(owner), held.row)) return false;
      return struckHere.has(id) ? withNews.has(id) || (owned && isErased(held.row)) : gained.has(id) && isNews(held);
    }
    return [...owners.values()]
      .filter(unawares)
      .flatMap(({ row }) => (isErased(row) ? (struck.get(row.id) ?? []) : owned ? row : []));
  }

  async function raiseConflicts() {
    const raised = await reviseRows(tx, owner, await deletedUnawares(), (row, tombstone) => ({
      deletedAt: isErased(tombstone!) ? tombstone!.updatedAt : tombstone!.deletedAt,
      content: contentOf(owner, row),
      always: true,
      rivals: [{ at: 0, values: { deletedAt: null } }],
    }));
    return raised.length;
  }

  /** Writes swept parts anew if their owner has outlived "delete for ever". */
  async function rescueParts() {
    const owners = await heldRows(tx, owner, swept.map(ownerOf));
    const stands = (held?: HeldRow) => held && !isErased(held.row);
    const rescued = swept.filter((row) => stands(owners.get(ownerOf(row))));
    await reviseRows(tx, part, rescued, (row) => ({ deletedAt: null, content: contentOf(part, row) }));
  }

  return { concerns: [owner, part], see, raiseConflicts, rescueParts };
}

/** Watches a merge, and at its end mends what it has torn apart. */
export function keepingRecordsWhole(tx: Tx, isNews: IsNews) {
  const watches = references
    .filter(({ owned, target }) => owned || shapeOf(target).namesOthers)
    .map((reference) => watch(tx, isNews, reference));
  const used = new Set<(typeof watches)[number]>();
  return {
    /** Hears each row of a table as it was merged, as the source had it, and as this phone had it. */
    watcherOf(table: RecordTable) {
      const concerned = watches.filter(({ concerns }) => concerns.includes(table));
      concerned.forEach((each) => used.add(each));
      return (row: StoredRow, theirs: StoredRow, ours?: StoredRow) => {
        for (const { see } of concerned) see(table, row, theirs, ours);
      };
    },
    /** Gives the number of conflicts that it raised. */
    async mend() {
      let conflicts = 0;
      for (const { raiseConflicts } of used) conflicts += await raiseConflicts();
      for (const { rescueParts } of used) await rescueParts();
      return conflicts;
    },
  };
}
