import { getTableName } from 'drizzle-orm';

import { derivedTables } from '@/schema';
import { rowsPerStep, valueOf } from '@/services/backup/file';
import { migrate } from '@/services/db/migrate';
import { insertRows } from '@/services/db/rows';
import type { OnProgress } from '@/services/db/types';
import { BATCH_ROWS, findTable } from '@/services/merge/travelling';
import type { SqlQuery } from '@/types/device/storage';

import { readAroundDamage, rowsInGaps, type DamagedFile, type MissingRow } from './damagedFile';

/** The tables that could not be read whole, each with the records that it lacks, or `null` if those are unknown. */
export type Missing = Map<string, MissingRow[] | null>;

/** The new file works these out for itself, or would empty them at its first launch. */
const NOT_COPIED = [...derivedTables.map(getTableName), 'searchLayout', 'migrations', 'syncBatches', 'bytesAside'];

/** Makes sure that no write number is given out twice. */
export async function raiseWriteCounter(query: SqlQuery, least: number) {
  await query('insert into main.writeCounter (seq) select 0 where not exists (select 1 from main.writeCounter)');
  await query('update main.writeCounter set seq = max(seq, ?)', [least]);
}

/** Fills an empty database with what can be read of the damaged one, in that one's format, and then migrates it. */
export async function salvage(file: DamagedFile, format: number, query: SqlQuery, onProgress: OnProgress) {
  await migrate(query, format);
  const listed = await query(
    `select name from pragma_table_list where schema = 'main' and type = 'table' and not wr and name not like 'sqlite%'`,
  );
  const names = listed.map(String).filter((name) => !NOT_COPIED.includes(name));
  const missing: Missing = new Map();
  let lastSeq = 0;
  for (const [done, name] of names.entries()) {
    const columns = (await query(`select name from pragma_table_info(?, 'main')`, [name])).map(String);
    const table = findTable(name);
    const batch = Math.min(BATCH_ROWS, table ? rowsPerStep(table) : Infinity);
    const gaps = await readAroundDamage(file, { name, columns, batch }, (rows) =>
      insertRows({ query }, name, ['_rowid_', ...columns], rows, 'on conflict do nothing'),
    );
    if (gaps.length > 0) missing.set(name, table ? await rowsInGaps(file, name, gaps) : null);
    if (columns.includes('seq'))
      lastSeq = Math.max(lastSeq, Number(await valueOf(query, `select max(seq) from "${name}"`)));
    await onProgress((done + 1) / names.length);
  }
  await raiseWriteCounter(query, lastSeq);
  await migrate(query);
  return missing;
}
