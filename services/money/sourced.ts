import type { CategoryKey } from '@/constants/categories';
import { signOf } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { nameOf, transactions, type Draft, type RecordTable, type Row, type StoredRow } from '@/schema';
import { follow } from '@/services/db/follow';
import { contentOf, writeDerivedRows } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { indexRows, unindexRows } from '@/services/search/indexing';

import { builtInCategoryId } from './categories';

export type SourcedEntry = Omit<Draft<typeof transactions>, 'id' | 'categoryId' | 'sourceTable' | 'sourceId'> & {
  category: CategoryKey;
};

/** For each live row of a source, in order, its income or expense, or `null` if it has none. */
export type EntriesOf<Table extends RecordTable> = (
  rows: Row<Table>[],
  reader: Reader,
) => (SourcedEntry | null)[] | Promise<(SourcedEntry | null)[]>;

type Stamped = Pick<Row<typeof transactions>, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

export const sourcedId = (table: RecordTable, id: string) => derivedId('transaction', nameOf(table), id);

/** Works these source rows' transactions out afresh. Call it too when something else that they read has changed. */
export async function rewriteSourced<Table extends RecordTable>(
  tx: Tx,
  table: Table,
  rows: Row<Table>[],
  entriesOf: EntriesOf<Table>,
) {
  const sourceTable = nameOf(table);
  const sources = (rows as (Row<Table> & Stamped)[]).map((row) => ({
    row,
    id: sourcedId(table, row.id),
  }));
  const theirs = among(
    transactions.id,
    sources.map(({ id }) => id),
  );
  // No follower sees a row without a write number, so the search index is told here.
  await unindexRows(tx, transactions, theirs);
  await tx.local.delete(transactions).where(theirs);

  const living = sources.filter(({ row }) => !row.deletedAt);
  const entries = await entriesOf(
    living.map(({ row }) => row),
    tx,
  );
  const made = living.flatMap(({ row, id }, index): StoredRow[] => {
    const entry = entries[index];
    if (!entry || signOf(entry.amount) <= 0) return [];
    const values = { ...entry, categoryId: builtInCategoryId(entry.category), sourceTable, sourceId: row.id };
    return [[id, row.createdAt, row.updatedAt, null, ...contentOf(transactions, values)]];
  });
  await writeDerivedRows(tx, transactions, made);
  await indexRows(tx, transactions, theirs);
}

/**
 * Gives each row of a source, such as a sale or a settlement, exactly one transaction, which follows it through edits,
 * deletes, undo and merges. Each phone works these out for itself, so they never travel and never conflict.
 */
export const sourcedTransactions = <Table extends RecordTable>(table: Table, entriesOf: EntriesOf<Table>) =>
  follow(table, (tx, rows) => rewriteSourced(tx, table, rows, entriesOf));
