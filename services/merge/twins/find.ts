// Finds twins: alike records that were entered on different phones.
import { makersOf } from '@/rules/edits';
import { derivedId } from '@/rules/ids';
import { sameContent } from '@/rules/merging';
import {
  nameOf,
  recordTables,
  references,
  shapeOf,
  syncPeers,
  twins,
  type RecordTable,
  type StoredRow,
} from '@/schema';
import { saveAll } from '@/services/db/records';
import { quoted, readRows } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';
import { chunks, distinct, groupBy } from '@/utils/collections';

import { heldRows, type HeldRow, type IsNews } from '../held';
import { kindIn } from '../kinds';
import { alikeFields, depthOf, firstEntered, likenessOf, readPairs, setsOf, type Pair } from './pairs';

/** Days, functions or names whose rows are compared at a time. */
const VALUES_AT_A_TIME = 200;
const TYPED = 'deletedAt is null and +seq > 0';

/** For a row that only one side of a merge had: which. A format-1 row tells no more than that of where it was entered. */
type SideOf = (held: HeldRow) => 'here' | 'there' | undefined;

interface Entry {
  row: StoredRow;
  makers: string[];
  side?: string;
}

const bothNew = (a: Entry, b: Entry) => !!a.side && !!b.side;

/** Where a row could be paired in several ways, the likeliest come first. */
const MATCHES = [
  (a: Entry, b: Entry) => bothNew(a, b) && sameContent(a.row, b.row),
  bothNew,
  (a: Entry, b: Entry) => a.makers.length > 0 && b.makers.length > 0,
];

const phonesOf = ({ makers, side }: Entry) => (side ? [...makers, side] : makers);

/** Pairs alike rows so that no set has two from one phone. Saves the new pairs, adds them to `pairs` and gives them. */
async function pairUp(tx: Tx, table: RecordTable, held: HeldRow[], pairs: Pair[], sideOf?: SideOf) {
  const entryOf = (row: StoredRow, side?: string): Entry => ({ row, side, makers: makersOf(shapeOf(table), row) });
  const entries = new Map(held.map((each) => [each.row.id, entryOf(each.row, sideOf?.(each))]));
  const rows = held.map(({ row }) => row);
  const { keyOf } = await likenessOf(tx, tx.areas, table, rows, pairs);
  const groups = [...groupBy(entries.values(), ({ row }) => keyOf(row)).values()].filter(
    (group) => new Set(group.map((entry) => String(phonesOf(entry)))).size > 1,
  );

  const { setOf, add } = setsOf(pairs);
  const partners = groups.flat().flatMap(({ row }) => setOf(row.id).filter((id) => !entries.has(id)));
  for (const [id, row] of await readRows(tx, table, partners)) entries.set(id, entryOf(row));
  const phonesInSet = ({ row }: Entry) => distinct(setOf(row.id).map((id) => entries.get(id))).flatMap(phonesOf);

  const found: Pair[] = [];
  for (const group of groups) {
    group.sort((a, b) => firstEntered(a.row, b.row));
    for (const matches of MATCHES)
      for (const a of group) {
        let phones = phonesInSet(a);
        const isApart = (others: string[]) => !others.some((phone) => phones.includes(phone));
        for (const b of group) {
          if (!isApart(phonesOf(b)) || !matches(a, b) || !isApart(phonesInSet(b))) continue;
          const [firstId, secondId] = [a.row.id, b.row.id].sort() as [string, string];
          found.push({
            id: derivedId('twins', firstId, secondId),
            tableName: nameOf(table),
            firstId,
            secondId,
            answer: null,
          });
          add({ firstId, secondId });
          phones = phonesInSet(a);
        }
      }
  }
  await saveAll(tx, twins, found);
  for (const pair of found) pairs.push(pair);
  return found;
}

/** The field by which a table's alike rows are looked up: its date, or else one that every row has. */
function leadField(tx: Tx, table: RecordTable) {
  const usable = alikeFields(table).filter(
    ({ column, target }) => column.notNull && !(target && kindIn(tx.areas, target as RecordTable)?.roots),
  );
  return usable.find(({ kind }) => kind === 'day') ?? usable[0]!;
}

/** Compares the rows written after a write number with those up to it. */
async function findIn(tx: Tx, table: RecordTable, after: number, pairs: Pair[], isNews: IsNews) {
  const from = `from main."${nameOf(table)}"`;
  const select = async (sql: string, ...values: (string | number)[]) =>
    (await tx.query(sql, values)).flat() as string[];
  if ((await select(`select 1 ${from} where seq between 1 and ? limit 1`, after)).length === 0) return;

  const { name, kind } = leadField(tx, table);
  const lead = kind === 'text' ? `lower("${name}")` : `"${name}"`;
  const { setOf } = setsOf(pairs.filter(({ answer }) => answer !== 'two'));
  const arrived = await select(`select distinct +${lead} ${from} where seq > ? and +deletedAt is null`, after);
  const onBothSides = await select(
    `select distinct ${lead} ${from} where ${lead} in (select value from json_each(?)) and ${TYPED} and +seq <= ?`,
    JSON.stringify(arrived.flatMap(setOf)),
    after,
  );
  if (onBothSides.length === 0) return;

  const changed = new Set(await select('select rowVersions.rowId from main.rowVersions where seq > ?', tx.after));
  const sideOf: SideOf = (held) =>
    isNews(held) ? 'here' : held.seq > tx.after && !changed.has(held.row.id) ? 'there' : undefined;
  for (const sets of chunks(distinct(onBothSides.map(setOf)), VALUES_AT_A_TIME))
    await pairUp(tx, table, [...(await heldRows(tx, table, sets.flat(), lead, TYPED)).values()], pairs, sideOf);
}

/** Compares the rows that a merge has written with those that the book held before it. */
export async function findTwins(tx: Tx, isNews: IsNews) {
  const tables = [...tx.written.keys()].filter((table) => shapeOf(table).alike);
  const pairs = tables.length > 0 ? await readPairs(tx) : [];
  for (const table of tables.sort((a, b) => depthOf(a) - depthOf(b))) await findIn(tx, table, tx.after, pairs, isNews);
}

const alikeTables = () => recordTables.filter((table) => shapeOf(table).alike).sort((a, b) => depthOf(a) - depthOf(b));

/** Compares what was entered here since the last sync with what had come from other phones. Gives the number found. */
export async function findTwinsEnteredHere(tx: Tx) {
  const since = (await tx.query(`select max(agreedSeq) from syncPeers where token <> ''`))[0]![0] as number | null;
  if (since === null || since === tx.after) return 0;
  const tables = alikeTables();
  const written = tables.map((table) => `exists (select 1 from "${nameOf(table)}" where seq > ? and seq <= ?)`);
  const [hasNews] = await tx.query(
    `select ${written.join()}`,
    tables.flatMap(() => [since, tx.after]),
  );
  const pairs = await readPairs(tx);
  const known = pairs.length;
  for (const table of tables.filter((_, index) => hasNews![index])) await findIn(tx, table, since, pairs, () => false);
  return pairs.length - known;
}

/**
 * At the first sync since format 1, compares the rows that it had already synced. The `origin` of one that nobody has
 * edited still tells whether it was entered here, though not on which other phone. Gives the number found.
 */
export async function findOldTwins(tx: Tx) {
  const peers = await tx.db.select().from(syncPeers);
  // A Replace blanks the tokens, and the origins with them.
  if (peers.length === 0 || peers.some(({ confirmed, token }) => confirmed || !token)) return 0;
  const synced = Math.max(...peers.map(({ agreedSeq }) => agreedSeq));
  const pairs = await readPairs(tx);
  const known = pairs.length;
  for (const table of alikeTables()) {
    const values = alikeFields(table).flatMap(({ name, target }) => (target ? [] : name));
    const groups = await tx.query(`select group_concat(id) from main."${nameOf(table)}"
      where ${TYPED} and +seq <= ${synced} and edits is null and createdAt = updatedAt
      group by lower(json_array(${quoted(values)})) having count(distinct origin is null) > 1`);
    for (const some of chunks(groups, VALUES_AT_A_TIME)) {
      const held = await heldRows(tx, table, some.join().split(','));
      await pairUp(tx, table, [...held.values()], pairs, ({ origin }) => (origin ? 'there' : 'here'));
    }
  }
  return pairs.length - known;
}

/** Looks among what points at these records, which have just been found or declared to be one. */
export async function findTwinsUnder(tx: Tx, target: RecordTable, ids: string[], known?: Pair[]) {
  const pairs = known ?? (await readPairs(tx));
  for (const { table, column } of references.filter((each) => each.target === target && each.table !== target)) {
    const standsForIt = kindIn(tx.areas, table)?.roots;
    if (!standsForIt && !shapeOf(table).alike?.includes(column)) continue;
    const held = await heldRows(tx, table, ids, `"${column}"`, TYPED);
    const next = standsForIt
      ? [...held.keys()]
      : (await pairUp(tx, table, [...held.values()], pairs)).flatMap((pair) => [pair.firstId, pair.secondId]);
    if (next.length > 0) await findTwinsUnder(tx, table, next, pairs);
  }
}
