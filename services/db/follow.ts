// Followers keep what is worked out from the records in step with them.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isRecordTable, shapeOf } from '@/schema';
import { chunks, groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import type { BookArea, Change, Follower, Tx } from './types';

/** Also as many changes of one table as may wait in memory. */
const BATCH = 2000;

export const follow = <Table extends SQLiteTable>(table: Table, run: Follower<Table>['run']) =>
  ({ table, run }) as Follower;

export const followIndirectly: typeof follow = (table, run) => ({ ...follow(table, run), indirect: true });

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/** Each row as it was and as it is, to find everything that it pointed at. */
export const bothSides = <Table extends SQLiteTable>(changes: readonly Change<Table>[]) =>
  changes.flatMap(({ before, after }) => [before, after]).filter((row) => row !== undefined);

/** Adds to what followers have yet to hear. A row that changes twice is one change. */
export function noteChange(tx: Tx, table: SQLiteTable, change: Change) {
  const changes = tx.changes.get(table) ?? new Map<string, Change>();
  const first = changes.get(change.id);
  const joined = first && { ...change, before: first.before, freedRowid: first.freedRowid ?? change.freedRowid };
  tx.changes.set(table, changes.set(change.id, joined ?? change));
}

/** A record is noted as it is stored, where a flag is 0 or 1. */
function withBooleans(table: SQLiteTable, changes: Change[]) {
  const flags = isRecordTable(table) ? shapeOf(table).fields.filter(({ kind }) => kind === 'flag') : [];
  for (const change of flags.length > 0 ? changes : [])
    for (const side of ['before', 'after'] as const) {
      const row = (change[side] &&= { ...change[side] });
      if (row) for (const { name } of flags) row[name] = !!row[name];
    }
  return changes;
}

const followersByTable = remembered((areas: readonly BookArea[]) => {
  const followers = areas.flatMap((area) => area.followers ?? []);
  return groupBy(followers, ({ table }) => table);
}, 1);

export const followersOf = (tx: Tx, table: SQLiteTable): Follower[] => followersByTable(tx.areas).get(table) ?? [];

export async function tellFollowers(tx: Tx, table: SQLiteTable, changes: Change[], followers: Follower[]) {
  if (followers.length === 0) return;
  for (const batch of chunks(withBooleans(table, changes), BATCH))
    for (const follower of followers) await follower.run(tx, batch);
}

/** Hands every change to the followers of its table, and then the changes that they made, until none is left. */
export async function runFollowers(tx: Tx) {
  for (const [table, changes] of tx.changes) {
    tx.changes.delete(table);
    await tellFollowers(tx, table, [...changes.values()], followersOf(tx, table));
  }
}

/** Keeps the memory of a restore or an import from growing with its size. */
export async function runFollowersIfMany(tx: Tx) {
  if ([...tx.changes.values()].some(({ size }) => size >= BATCH)) await runFollowers(tx);
}
