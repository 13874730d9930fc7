import { nameOf, recordTables, shapeOf, type RecordTable, type RecordTableName } from '@/schema';
import { isOwnerless } from '@/services/backup/bulkyRows';
import { readBackupFile, valueOf, type Label } from '@/services/backup/file';
import { SNAPSHOT_TABLES, snapshotFile, snapshotIds } from '@/services/backup/keptFiles';
import { upgradeKeptFile } from '@/services/backup/upgrade';
import { quoted } from '@/services/db/rows';
import { isOwnRecord } from '@/services/merge/travelling';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import { faultOf } from '@/utils/refusal';

import { raiseWriteCounter, type Missing } from './salvage';

/** A report names so many records of a table, and counts the rest. */
const MOST_NAMED = 50;

export interface SomeRecords {
  table: RecordTableName;
  count: number;
  ids: string[];
}

export interface FromSnapshot {
  madeAt: string;
  restored: SomeRecords[];
  /** Those that had been changed since the snapshot, and so lost that change. */
  outdated: SomeRecords[];
}

/** Runs a job with a snapshot attached. `null` if that is damaged too. */
async function withSnapshot<Value>(
  device: HeadlessDevice,
  query: SqlQuery,
  id: number | 'bulky',
  job: (label: Label) => Promise<Value>,
) {
  const file = await snapshotFile(device, id);
  try {
    await upgradeKeptFile(device, query, file);
  } catch (error) {
    if (faultOf(error).key === 'backup.cannotOpen') return null;
    throw error;
  }
  return readBackupFile({ query, files: device.files }, file, job);
}

async function takeLocalTable(query: SqlQuery, name: string) {
  const columns = quoted((await query(`select name from pragma_table_info(?, 'backup')`, [name])).map(String));
  await query(`insert or ignore into main."${name}" (${columns}) select ${columns} from backup."${name}"`);
}

/** Takes only rows that the book is known to have held, where that is known: others may have left it on purpose. */
async function takeRecords(
  query: SqlQuery,
  table: RecordTable,
  missing: Missing,
  snapshotSeq: number,
  into: FromSnapshot,
) {
  const { name, columns, bulky } = shapeOf(table);
  const rows = missing.get(name);
  const idsOf = (some = rows) => JSON.stringify(some?.map(({ id }) => id) ?? []);
  const among = 'id in (select value from json_each(?))';
  const wanted = rows ? among : bulky ? `not ${isOwnerless(table)}` : '1';
  const after = Number(await valueOf(query, 'select seq from main.writeCounter'));
  await query(
    `insert or ignore into main."${name}" (${quoted(columns)}, seq)
      select ${quoted(columns)}, ${after} + rowid from backup."${name}" where ${wanted}`,
    rows ? [idsOf()] : [],
  );
  await raiseWriteCounter(query, Number(await valueOf(query, `select max(seq) from main."${name}"`)));

  const changed = idsOf(rows?.filter(({ seq }) => seq > snapshotSeq));
  for (const [list, which] of [
    [into.outdated, among],
    [into.restored, `not ${among} and ${isOwnRecord(table)}`],
  ] as const) {
    const found = await query(
      `select id, count(*) over () from main."${name}" where seq > ${after} and ${which} order by seq desc limit ${MOST_NAMED}`,
      [changed],
    );
    if (found[0]) list.push({ table: nameOf(table), count: Number(found[0][1]), ids: found.map(([id]) => String(id)) });
  }
}

/** Adds what is missing from the newest snapshot that opens. `null` if none does. */
export async function fillFromSnapshot(device: HeadlessDevice, query: SqlQuery, missing: Missing) {
  const tables = recordTables.filter((table) => missing.has(nameOf(table)));
  const bulky = tables.filter((table) => shapeOf(table).bulky);
  let seq = 0;

  async function takeAll(some: RecordTable[], into: FromSnapshot) {
    for (const table of some) await takeRecords(query, table, missing, seq, into);
    return into;
  }

  for (const id of snapshotIds(await device.files.list('kept'))) {
    const taken = await withSnapshot(device, query, id, async ({ madeAt }) => {
      seq = Number(await valueOf(query, 'select seq from backup.writeCounter'));
      await raiseWriteCounter(query, seq);
      await query(
        'update main.writeCounter set writtenAt = (select writtenAt from backup.writeCounter) where writtenAt is null',
      );
      for (const name of SNAPSHOT_TABLES)
        if (missing.has(name) && name !== 'writeCounter') await takeLocalTable(query, name);
      return takeAll(
        tables.filter((table) => !bulky.includes(table)),
        { madeAt, restored: [], outdated: [] },
      );
    });
    if (!taken) continue;
    if (bulky.length > 0) await withSnapshot(device, query, 'bulky', () => takeAll(bulky, taken));
    return taken;
  }
  return null;
}
