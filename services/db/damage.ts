import { shapeOf, type RecordTable } from '@/schema';
import type { SqlQuery } from '@/types/device/storage';
import { Refusal } from '@/utils/refusal';

/** After one page has failed its check, SQLCipher fails every read of that connection with one of the last two. */
const DAMAGE =
  /^backup\.damaged$|disk image is malformed|malformed database|not a database|corrupt|SQL logic error|out of memory/;

export const damaged = () => new Refusal('backup.damaged');

export function isDamage(error: unknown): boolean {
  const { cause, message = '' } = Object(error) as Partial<Error>;
  return cause ? isDamage(cause) : DAMAGE.test(message);
}

/** A long row's last page holds over 3,000 bytes of it, so if that is zeroed, some text ends in at least so many zeros. */
const ZEROS = 64;
const LONG_KINDS = ['text', 'code', 'bytes'];

/**
 * SQL: one of these columns has lost its end. With auto-vacuum SQLCipher accepts a page of zeros, and SQLite does not
 * notice one that held only the end of a long row. The search index's blobs may rightly end in zeros.
 */
export function isZeroed(columns: readonly string[]) {
  const tests = columns.map(
    (name) => `octet_length("${name}") >= ${ZEROS} and substr(cast("${name}" as blob), -${ZEROS}) = zeroblob(${ZEROS})
      and typeof("${name}") = 'text'`,
  );
  return `iif(${tests.join(' or ')}, 1, 0)`;
}

/** The same, from those of a record's columns that can be long. */
export const isZeroedRecord = (table: RecordTable) =>
  isZeroed(['edits', ...shapeOf(table).fields.flatMap(({ kind, name }) => (LONG_KINDS.includes(kind) ? name : []))]);

/** Reads every page, each of which carries its own seal, a table and its indexes at a time. Throws at any damage. */
export async function checkPages(query: SqlQuery) {
  const tables = await query(`select name from main.sqlite_master where type = 'table' and rootpage > 0`);
  for (const name of ['sqlite_master', ...tables.flat()]) {
    const [verdict] = await query(`PRAGMA main.quick_check("${name}")`);
    if (verdict?.[0] !== 'ok') throw damaged();
    const columns = (await query(`select name from pragma_table_info(?, 'main')`, [name])).map(String);
    if ((await query(`select 1 from main."${name}" where ${isZeroed(columns)} limit 1`)).length > 0) throw damaged();
  }
}
