// The edits that lost a merge, until the user has dealt with them.
import { and, count, desc, eq, lt, notInArray, type SQL } from 'drizzle-orm';

import { wordsIn } from '@/locales/words';
import { EPOCH, nameOf, ownerTables, recordTables, rowVersions, shapeOf, type RecordTable, type Row } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { erase, revisionFrom } from '@/services/db/history';
import { PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { reviseRows } from '@/services/db/records';
import { among, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Language } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { gridOf } from '@/services/export/columns';
import { recordNames } from '@/services/export/recordNames';
import { listTitle } from '@/services/export/words';
import { findTable } from './travelling';
import { isLostEdit, settleLostEdits } from './versions';

const numbered = (id: string) => eq(rowVersions.seq, Number(id) || 0);

const lostEdits = ({ db }: Reader, which?: SQL) =>
  db.select().from(rowVersions).where(and(isLostEdit, which)).orderBy(desc(rowVersions.seq)).limit(PAGE_LIMIT);

/** The record as it stands, and as the lost edit had it. */
async function bothVersions(reader: Reader, version: Row<typeof rowVersions>) {
  const table = findTable(version.tableName)!;
  const current = (await recordsById(reader, table, [version.rowId])).get(version.rowId)!;
  const revision = revisionFrom(table, version.content);
  const values = shapeOf(table).fields.map(({ name, column }) => {
    const value = revision.content[name];
    return [name, value === null ? null : column.mapFromDriverValue(value)];
  });
  const { updatedAt } = JSON.parse(version.content);
  const lost: Row<RecordTable> = {
    ...current,
    ...Object.fromEntries(values),
    updatedAt,
    deletedAt: revision.deletedAt,
  };
  return { table, current, lost, revision, kind: kindNamed(nameOf(table)) };
}

async function conflictLine(reader: Reader, version: Row<typeof rowVersions>): Promise<Line> {
  const { table, current, lost, kind } = await bothVersions(reader, version);
  const [line] = (await kind?.lines(reader, [current.deletedAt ? lost : current])) ?? [];
  const id = String(version.seq);
  return {
    icon: 'git-compare',
    tone: 'plain',
    title: listTitle(table),
    ...line,
    detail: line ? listTitle(table) : (await recordNames(reader, table, [version.rowId])).get(version.rowId),
    id,
    link: { screen: 'Conflict', params: { id } },
  };
}

export async function listConflicts(reader: Reader, _: void, cursor: number | null) {
  const page = pageOf(await lostEdits(reader, cursor ? lt(rowVersions.seq, cursor) : undefined), ({ seq }) => seq);
  return { ...page, items: await Promise.all(page.items.map((version) => conflictLine(reader, version))) };
}

export const countConflicts = async ({ db }: Reader) =>
  (await db.select({ count: count() }).from(rowVersions).where(isLostEdit))[0]!.count;

/** The two versions field by field, differences first, or `null` once the conflict is settled. */
export async function readConflict(reader: Reader, { id, lang }: { id: string; lang: Language }) {
  const [version] = await lostEdits(reader, numbered(id));
  if (!version) return null;
  const { table, current, lost } = await bothVersions(reader, version);
  const [labels = [], ours = [], theirs = []] = await gridOf(reader, table, [current, lost], wordsIn[lang]);
  const side = (row: Row<RecordTable>, values: string[]) => ({
    changedAt: row.updatedAt as string,
    deleted: row.deletedAt !== null,
    fields: labels
      .map((label, index) => ({ label, value: values[index]!, differs: ours[index] !== theirs[index] }))
      .filter(({ value, differs }) => row.deletedAt !== EPOCH && (value || differs))
      .sort((a, b) => Number(b.differs) - Number(a.differs)),
  });
  return { kind: listTitle(table), current: side(current, ours), lost: side(lost, theirs) };
}

export type ConflictSide = NonNullable<Awaited<ReturnType<typeof readConflict>>>['lost'];

/** Swaps the two versions: the lost edit is written anew, and the one it displaces is set aside under the same id. */
export const bringBackLostEdit = (book: Book, id: string) =>
  book.write(async (tx) => {
    const [version] = await lostEdits(tx, numbered(id));
    if (!version) throw new Refusal('errors.gone');
    const { table, current, lost, revision, kind } = await bothVersions(tx, version);
    if (lost.deletedAt && !current.deletedAt) await kind?.guard?.(tx, current, 'delete');
    if (current.deletedAt && !lost.deletedAt) await kind?.guard?.(tx, lost, 'bringBack');

    const next = tx.seq + 1;
    await reviseRows(tx, table, [{ id: version.rowId }], () => revision);
    const [displaced] = await tx.db.select().from(rowVersions).where(eq(rowVersions.seq, next));
    if (displaced && current.deletedAt !== EPOCH)
      await tx.local.update(rowVersions).set({ content: displaced.content }).where(numbered(id));
    else await settleLostEdits(tx, numbered(id));
  });

/** Lets one lost edit go, or with `null` all of them. */
export const keepCurrent = (book: Book, id: string | null) =>
  book.write(async (tx) => {
    const settled = await settleLostEdits(tx, id === null ? undefined : numbered(id)).returning({
      rowId: rowVersions.rowId,
    });
    // The parts of a record that was deleted for ever were kept only for as long as it could be brought back.
    const stillListed = tx.db.select({ id: rowVersions.rowId }).from(rowVersions).where(isLostEdit);
    for (const owner of ownerTables) {
      const letGo = among(
        owner.id,
        settled.map(({ rowId }) => rowId),
      );
      const gone = await tx.db
        .select({ id: owner.id })
        .from(owner)
        .where(and(letGo, eq(owner.deletedAt, EPOCH), notInArray(owner.id, stillListed)));
      await erase(
        tx,
        owner,
        gone.map((row) => row.id as string),
      );
    }
    // A row that was deleted for ever keeps no ordinary history.
    for (const name of recordTables.map(nameOf))
      await tx.query(
        `delete from rowVersions where +reason = 'edit' and rowVersions.rowId in (select id from "${name}" where deletedAt = ?)`,
        [EPOCH],
      );
  });
