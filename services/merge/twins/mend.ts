// What one phone did about twins can cross with what another did meanwhile.
import { isErased } from '@/rules/edits';
import { twins, type RecordTable } from '@/schema';
import { reviseRows, saveAll } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';
import { distinct, groupBy } from '@/utils/collections';

import { heldRows, type HeldRow, type IsNews } from '../held';
import { kindIn } from '../kinds';
import type { Struck } from '../mergeRows';
import { findTable } from '../travelling';
import { moveReferences } from './join';
import { firstEntered, readPairs, setsOf, type Pair } from './pairs';

/** Each set of rows that the pairs join, the first entered first. */
async function heldSets(tx: Tx, table: RecordTable, pairs: Pair[]): Promise<HeldRow[][]> {
  const { setOf } = setsOf(pairs);
  const sets = distinct(pairs.map(({ firstId }) => setOf(firstId)));
  const held = await heldRows(tx, table, sets.flat());
  return sets.map((ids) => distinct(ids.map((id) => held.get(id))).sort((a, b) => firstEntered(a.row, b.row)));
}

/** If each phone deleted a different twin and left the other, one comes back. */
async function keepOne(tx: Tx, table: RecordTable, pairs: Pair[], struck: Map<string, Struck>, isNews: IsNews) {
  for (const set of await heldSets(tx, table, pairs)) {
    const [keptHere] = distinct(set.map(({ row }) => struck.get(row.id)));
    if (!keptHere || set.some(({ row }) => !row.deletedAt) || !set.some(isNews)) continue;
    const { row } = set.find((held) => !isErased(held.row)) ?? keptHere;
    await reviseRows(tx, table, [row], () => ({ deletedAt: null, content: contentOf(table, row) }));
    const answered = pairs.filter(({ firstId }) => set.some((held) => held.row.id === firstId));
    for (const pair of answered) pair.answer = 'one';
    await saveAll(tx, twins, answered);
  }
}

/** Moves what has come under a twin that was removed, and asks again about one that has come back. */
async function followAnswers(tx: Tx, table: RecordTable, pairs: Pair[]) {
  const moves = new Map<string, string>();
  const living = new Set<string>();
  for (const set of await heldSets(tx, table, pairs)) {
    const kept = set.find(({ row }) => !row.deletedAt);
    for (const { row } of set)
      if (!row.deletedAt) living.add(row.id);
      else if (kept) moves.set(row.id, kept.row.id);
  }
  await moveReferences(tx, table, moves);
  const undone = pairs.filter(({ firstId, secondId }) => living.has(firstId) && living.has(secondId));
  await saveAll(
    tx,
    twins,
    undone.map((pair) => ({ ...pair, answer: null })),
  );
}

export async function mendTwins(tx: Tx, struck: Map<string, Struck>, isNews: IsNews) {
  const all = (await readPairs(tx)).filter(({ answer }) => answer !== 'two');
  for (const [name, pairs] of groupBy(all, ({ tableName }) => tableName)) {
    const table = findTable(name);
    if (!table) continue;
    if (struck.size > 0) await keepOne(tx, table, pairs, struck, isNews);
    const joined = pairs.filter(({ answer }) => answer === 'one');
    if (!kindIn(tx.areas, table)?.join) await followAnswers(tx, table, joined);
  }
}
