// Reads what a damaged database still gives.
import { isDamage, isZeroed } from '@/services/db/damage';
import { quoted } from '@/services/db/rows';
import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';

/** Past any rowid. */
const END = 2 ** 32;

/** Rowids that cannot be read: from the first, up to but not including the second. */
export type Gap = [from: number, to: number];

export type DamagedFile = ReturnType<typeof openDamagedFile>;

export function openDamagedFile(storage: Storage, key: string) {
  let driver: SqlDriver | undefined;

  async function close() {
    await driver?.close();
    driver = undefined;
  }

  /** `null` if the statement meets damage. SQLCipher then needs a new connection. */
  async function read(sql: string, params?: SqlValue[]) {
    try {
      driver ??= await storage.open(key);
      const rows = await driver.query(sql, params);
      // The last page of a long text reads as zeros when it fails its check, and only the next statement fails.
      await driver.query('PRAGMA user_version');
      return rows;
    } catch (error) {
      if (!isDamage(error)) throw error;
      await close();
      return null;
    }
  }

  return { read, close };
}

/** The first rowid after `from` at which reading works again. The strides grow slowly, so as to miss no sound page. */
async function endOfGap(from: number, isReadable: (rowid: number) => Promise<unknown>) {
  let [bad, good] = [from, from + 1];
  while (!(await isReadable(good))) {
    if (good >= END) return END;
    [bad, good] = [good, good + Math.ceil((good - from) / 4)];
  }
  while (good - bad > 1) {
    const middle = Math.floor((bad + good) / 2);
    if (await isReadable(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

/** Hands over every row of a table that can be read, each with its rowid first, and gives the gaps between them. */
export async function readAroundDamage(
  file: DamagedFile,
  { name, columns, batch }: { name: string; columns: string[]; batch: number },
  take: (rows: SqlValue[][]) => Promise<void>,
) {
  // One table has a column called rowId.
  const select = `select _rowid_, ${quoted(columns)}, ${isZeroed(columns)} from "${name}" not indexed where _rowid_ >= ? order by 1 limit ?`;
  const gaps: Gap[] = [];
  for (let from = 0, size = batch; from < END;) {
    const rows = await file.read(select, [from, size]);
    if (rows) {
      await take(rows.filter((row) => !row.at(-1)).map((row) => row.slice(0, -1)));
      for (const [rowid] of rows.filter((row) => row.at(-1))) gaps.push([Number(rowid), Number(rowid) + 1]);
      from = rows.length < size ? END : Number(rows.at(-1)![0]) + 1;
      size = Math.min(batch, size * 2);
    } else if (size > 1) size = 1;
    else gaps.push([from, (from = await endOfGap(from, (rowid) => file.read(select, [rowid, 1])))]);
  }
  return gaps;
}

export interface MissingRow {
  id: string;
  seq: number;
}

/** The records that lay in the gaps, from the table's indexes. `null` if those are damaged too. */
export async function rowsInGaps(file: DamagedFile, name: string, gaps: Gap[]): Promise<MissingRow[] | null> {
  const inGaps = `exists (select 1 from json_each(?) where t.rowid >= value ->> 0 and t.rowid < value ->> 1)`;
  const fromIndex = (column: string) =>
    file.read(`select t.rowid, t.${column} from "${name}" t where +${inGaps} order by t.${column}`, [
      JSON.stringify(gaps),
    ]);
  const [ids, seqs] = [await fromIndex('id'), await fromIndex('seq')];
  if (!ids || !seqs) return null;
  const seqOf = new Map(seqs as [number, number][]);
  return (ids as [number, string][])
    .map(([rowid, id]) => ({ id, seq: seqOf.get(rowid)! }))
    .filter(({ seq }) => seq > 0);
}
