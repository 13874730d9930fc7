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

/** Reads every page, each of which carries its own seal, a table and its indexes at a time. Throws at any damage. */
export async function checkPages(query: SqlQuery) {
  const tables = await query(`select name from main.sqlite_master where type = 'table' and rootpage > 0`);
  for (const name of ['sqlite_master', ...tables.flat()]) {
    const [verdict] = await query(`PRAGMA main.quick_check("${name}")`);
    if (verdict?.[0] !== 'ok') throw damaged();
  }
}
