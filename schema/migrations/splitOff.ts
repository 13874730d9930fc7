// Moves an event out of its parent's columns into a row of its own: in the book, the bin and the open conflicts.
import type { SqlQuery, SqlValue } from '@/types/device/storage';
import { groupBy } from '@/utils/collections';

export type OldRow = Record<string, SqlValue>;

interface Split {
  from: string;
  to: string;
  /** The event that a version of the parent holds, with its id. It must depend on that version alone. */
  eventOf(parent: OldRow): OldRow | null;
  /** The parent without it. */
  rest(parent: OldRow): OldRow;
}

export async function rowsOf(query: SqlQuery, table: string, where = '1', order = 'seq') {
  const names = (await query('select name from pragma_table_info(?)', [table])).map(String);
  const found = await query(`select "${names.join('", "')}" from "${table}" where ${where} order by ${order}`);
  return found.map((values): OldRow => Object.fromEntries(names.map((name, index) => [name, values[index]!])));
}

export async function lastWriteNumber(query: SqlQuery) {
  const highest = 'select max(seq) from (select seq from writeCounter union all select max(seq) from rowVersions)';
  return Number((await query(highest))[0]![0]);
}

function insert(query: SqlQuery, table: string, row: OldRow) {
  const names = Object.keys(row);
  return query(
    `insert into "${table}" ("${names.join('", "')}") values (${names.map(() => '?').join()})`,
    Object.values(row),
  );
}

const saysTheSame = (version: OldRow, row: OldRow) =>
  !version.deletedAt === !row.deletedAt &&
  Object.keys(version).every((name) => name.endsWith('At') || version[name] === row[name]);

/**
 * An event takes its parent's stamps, so two phones make the same row from the same columns, and a new write number, so
 * the next sync compares them. One that a kept version holds and the parent no longer does becomes a deleted row.
 */
export async function splitOff(query: SqlQuery, { from, to, eventOf, rest }: Split) {
  let seq = await lastWriteNumber(query);
  const keptOf = groupBy(await rowsOf(query, 'rowVersions', `tableName = '${from}'`), (kept) => kept.rowId);

  function eventRow(parent: OldRow): OldRow | null {
    const event = eventOf(parent);
    return event && { createdAt: parent.createdAt!, updatedAt: parent.updatedAt!, deletedAt: null, ...event };
  }
  const removedBy = ({ updatedAt = null }: OldRow, event: OldRow): OldRow => ({
    ...event,
    updatedAt,
    deletedAt: updatedAt,
  });

  for (const parent of await rowsOf(query, from)) {
    const versions = (keptOf.get(parent.id) ?? []).map((kept) => ({
      kept,
      row: JSON.parse(String(kept.content)) as OldRow,
    }));
    const earlier = versions.map(({ row }) => eventRow(row)).findLast(Boolean);
    const event = eventRow(parent) ?? (earlier && removedBy(parent, earlier));
    if (event) await insert(query, to, { ...event, seq: ++seq });

    for (const { kept, row } of versions) {
      const lost = kept.reason === 'conflict';
      const onlyInEvent = lost && saysTheSame(rest(row), rest(parent));
      const reason = onlyInEvent ? 'edit' : kept.reason!;
      await query('update rowVersions set content = ?, reason = ? where seq = ?', [
        JSON.stringify(rest(row)),
        reason,
        kept.seq!,
      ]);
      if (!lost || !event) continue;
      const theirs = eventRow(row) ?? (onlyInEvent ? removedBy(row, event) : event);
      if (theirs.id !== event.id) {
        await query(`delete from "${to}" where id = ?`, [theirs.id!]);
        await insert(query, to, { ...theirs, seq: ++seq });
      } else if (!saysTheSame(theirs, event))
        await insert(query, 'rowVersions', {
          ...kept,
          seq: ++seq,
          tableName: to,
          rowId: event.id!,
          content: JSON.stringify(theirs),
        });
    }
  }
  await query('update writeCounter set seq = ?', [seq]);
}
