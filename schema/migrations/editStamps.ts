// Format 1 knew a row's past only from the versions that each phone kept. This puts that knowledge into the row.
import { millisecondsOf, oldWriter, type StoredEdit, type StoredEdits } from '@/rules/edits';
import { derivedId } from '@/rules/ids';
import type { SqlQuery } from '@/types/device/storage';
import { compareText, groupBy } from '@/utils/collections';

import { EPOCH } from '../recordTable';
import { lastWriteNumber, rowsOf, type OldRow } from './splitOff';

/** They have their parents' stamps, which do not show that one version of the event was made from another. */
export const SPLIT_OFF = ['sales', 'chitPayouts'];
const NOT_CONTENT = ['id', 'createdAt', 'updatedAt', 'seq', 'origin', 'edits'];
const MOST_VERSIONS = 100;

const differs = (a: OldRow, b: OldRow, name: string) =>
  name === 'deletedAt' ? !a[name] !== !b[name] : a[name] !== b[name];

function stampOf(table: string, row: OldRow, replaced: OldRow[], lost: OldRow[]): StoredEdits {
  const names = Object.keys(row)
    .filter((name) => !NOT_CONTENT.includes(name))
    .sort();
  function editOf(version: OldRow): StoredEdit {
    const stamp = String(version.updatedAt);
    // Two phones can give different edits one stamp.
    const digest = derivedId(...names.map((name) => String(version[name]))).slice(0, 6);
    return [oldWriter(stamp) + (stamp === version.createdAt ? '' : digest), 1, millisecondsOf(stamp)];
  }

  const earlier = replaced.filter(({ updatedAt }) => updatedAt! < row.updatedAt!);
  const versions = [...earlier.sort((a, b) => compareText(String(a.updatedAt), String(b.updatedAt))), row];
  const edits = versions.map(editOf);
  const from: StoredEdits['from'] = { '*': edits.slice(-MOST_VERSIONS), deletedAt: edits.slice(-1) };
  for (const name of names) {
    const changed = versions.findLastIndex((version) => differs(version, row, name));
    if (changed >= 0) from[name] ??= edits.slice(changed + 1).slice(-MOST_VERSIONS);
  }

  const rivals = lost.flatMap((version): NonNullable<StoredEdits['rivals']> => {
    const values = names.filter((name) => differs(version, row, name)).map((name) => [name, version[name]]);
    // Under a name of its own, it stays open whatever the other phone did with that version.
    const [by, number, at] = editOf(version);
    return values.length > 0 ? [[[`!${by}`, number, at], Object.fromEntries(values)]] : [];
  });
  const seen = [...edits, ...lost.map(editOf)].map(([by]) => by);
  if (!SPLIT_OFF.includes(table)) seen.push(oldWriter(String(row.createdAt)));
  return {
    makers: [],
    seen: Object.fromEntries([...seen, ...rivals.map(([[by]]) => by)].map((by) => [by, 1])),
    from,
    rivals: rivals.length > 0 ? rivals : undefined,
  };
}

/** Each stamped row gets a new write number, so that the next sync joins what the two phones know of it. */
export async function stampEdits(query: SqlQuery) {
  let seq = await lastWriteNumber(query);
  const withVersions = (await query('select distinct tableName from rowVersions')).map(String);
  for (const table of new Set([...SPLIT_OFF, ...withVersions])) {
    if (!/^\w+$/.test(table)) continue;
    const ofTable = `tableName = '${table}'`;
    const keptOf = groupBy(await rowsOf(query, 'rowVersions', ofTable), (kept) => kept.rowId);
    const which = SPLIT_OFF.includes(table)
      ? '1'
      : `id in (select rowVersions.rowId from rowVersions where ${ofTable})`;
    for (const held of await rowsOf(query, table, which)) {
      const versions = (reason: string) =>
        (keptOf.get(held.id) ?? [])
          .filter((kept) => kept.reason === reason)
          .map((kept): OldRow => ({ ...held, ...JSON.parse(String(kept.content)) }));
      const erased = held.deletedAt === EPOCH;
      const lost = versions('conflict').filter(({ deletedAt }) => !(erased && deletedAt));
      // Deleted for ever against an edit, it waits in "Recently deleted" for an answer.
      const back = erased && lost.at(-1);
      const names = Object.keys(held).filter((name) => back && !NOT_CONTENT.includes(name));
      const changes: OldRow = back
        ? { ...Object.fromEntries(names.map((name) => [name, back[name]!])), deletedAt: held.updatedAt! }
        : {};
      const edits = JSON.stringify(stampOf(table, { ...held, ...changes }, versions('edit'), lost));
      const all = { ...changes, edits, seq: ++seq, origin: null };
      await query(`update "${table}" set "${Object.keys(all).join('" = ?, "')}" = ? where id = ?`, [
        ...Object.values(all),
        held.id!,
      ]);
    }
  }
  await query(`delete from rowVersions where reason = 'conflict'`);
  await query('update writeCounter set seq = ?', [seq]);
}

/** The latest stamp among the rows that each table had written last. */
export async function noteLastWrite(query: SqlQuery) {
  const tables = await query(`select tbl_name from sqlite_master where type = 'index' and name = tbl_name || '_seq'`);
  const lastRows = tables.map(
    ([name]) => `select (select updatedAt from "${name}" order by seq desc limit 1) as stamp`,
  );
  const latest = `select max(stamp) from (${lastRows.join(' union all ')}) where stamp > ?`;
  await query(`update writeCounter set writtenAt = (${latest})`, [EPOCH]);
}
