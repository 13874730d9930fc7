import { and, type SQL } from 'drizzle-orm';

import { shapeOf, type RecordTable, type Saved } from '@/schema';
import { chunks } from '@/utils/collections';

import { follow, followIndirectly, idsOf } from './follow';
import { among, live, recordsById } from './sql';
import type { Change, Follower, Tx } from './types';

const BATCH = 500;

/** The records that a row points at, under their column's name without `Id`: `{ loan: loans }` for `loanId`. */
export type ParentTables = Record<string, RecordTable>;
/** Deleted ones too. */
export type Parents<Tables extends ParentTables> = { [Name in keyof Tables]?: Saved<Tables[Name]> };

/** A pure function of a live row and its parents, which gives nothing, one thing or several. */
export type Derive<Table extends RecordTable, Tables extends ParentTables, Made> = (
  row: Saved<Table>,
  parents: Parents<Tables>,
) => Made | null | (Made | null)[];

export interface Derived<Made> {
  source: { id: string; createdAt: string; updatedAt: string };
  /** Its place among what the source gave. */
  place: number;
  made: Made;
}

/** A further table that `store` reads, and the rows to make afresh after changes to it. */
export interface Dependency {
  table: RecordTable;
  sourceIds(tx: Tx, changes: Change[]): Promise<string[]>;
}

/** Many sources share a dependency, and all hear the same batch of changes. */
const askedOf = new WeakMap<Change[], Map<Dependency, string[]>>();

async function affectedIds(tx: Tx, dependency: Dependency, changes: Change[]) {
  const asked = askedOf.get(changes) ?? new Map<Dependency, string[]>();
  if (!asked.has(dependency)) askedOf.set(changes, asked.set(dependency, await dependency.sourceIds(tx, changes)));
  return asked.get(dependency)!;
}

/**
 * Follows a table and the parents of its rows, and has `store` replace all that was made from the rows which a change
 * bears on. A row whose owner is deleted makes nothing.
 */
export function deriving<Table extends RecordTable, Tables extends ParentTables, Made>(
  table: Table,
  parentTables: Tables,
  derive: Derive<Table, Tables, Made>,
  store: (tx: Tx, sourceIds: string[], derived: Derived<Made>[]) => Promise<unknown>,
  dependencies: Dependency[] = [],
): Follower[] {
  type Source = Saved<RecordTable> & Derived<Made>['source'];
  const links = shapeOf(table).fields.flatMap((field) => {
    const name = field.name.replace(/Id$/, '');
    return field.owner || name in parentTables ? [{ field, name, target: field.target as RecordTable }] : [];
  });

  async function redo(tx: Tx, ids: string[], rows: Source[]) {
    const found: Map<string, Saved<RecordTable>>[] = [];
    for (const { field, target } of links)
      found.push(
        await recordsById(
          tx,
          target,
          rows.map((row) => row[field.name] as string),
        ),
      );
    const derived = rows.flatMap((source) => {
      const parents = links.map(({ field, name }, index) => ({
        field,
        name,
        row: found[index]!.get(source[field.name] as string),
      }));
      if (parents.some(({ field, row }) => field.owner && source[field.name] && row?.deletedAt !== null)) return [];
      const byName = Object.fromEntries(parents.map(({ name, row }) => [name, row])) as Parents<Tables>;
      const all = [derive(source as object as Saved<Table>, byName)].flat() as (Made | null)[];
      return all.flatMap((made, place) => (made ? [{ source, place, made }] : []));
    });
    await store(tx, ids, derived);
  }

  async function redoAll(tx: Tx, which: SQL) {
    const rows = (await tx.db
      .select({ id: table.id })
      .from(table as RecordTable)
      .where(and(live(table), which))) as Source[];
    // A row that has changed too is about to be redone by its own follower.
    const unchanged = idsOf(rows).filter((id) => !tx.changes.get(table)?.has(id));
    for (const ids of chunks(unchanged, BATCH))
      await redo(tx, ids, [...(await recordsById(tx, table as RecordTable, ids)).values()] as Source[]);
  }

  return [
    follow(table as RecordTable, (tx, changes) =>
      redo(
        tx,
        idsOf(changes),
        changes.flatMap(({ after }) => (after && !after.deletedAt ? [after as Source] : [])),
      ),
    ),
    ...links.map(({ field, target }) =>
      followIndirectly(target, (tx, changes) => redoAll(tx, among(field.column, idsOf(changes)))),
    ),
    ...dependencies.map((other) =>
      followIndirectly(other.table, async (tx, changes) => {
        const ids = await affectedIds(tx, other, changes);
        if (ids.length > 0) await redoAll(tx, among(table.id, ids));
      }),
    ),
  ];
}
