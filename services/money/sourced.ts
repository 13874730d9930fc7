import { and } from 'drizzle-orm';

import { signOf } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { nameOf, transactions, type Draft, type RecordTable } from '@/schema';
import { deriving, type Derive, type ParentTables } from '@/services/db/derive';
import { idsOf } from '@/services/db/follow';
import { contentOf, replaceDerivedRows } from '@/services/db/rows';
import { among, live } from '@/services/db/sql';

import { categoryResolver, whenCategoriesMove } from './categories';

export type SourcedEntry = Omit<Draft<typeof transactions>, 'id' | 'sourceTable' | 'sourceId'>;

const sourcedId = (table: RecordTable, id: string, place = 0) =>
  derivedId('transaction', nameOf(table), id, ...(place > 0 ? [place] : []));

/**
 * Gives each row of a source, such as a sale or a settlement, its income or expense, which follows it through edits,
 * deletes, undo and merges. Each phone works these out for itself, so they never travel and never conflict.
 */
export const sourcedTransactions = <Table extends RecordTable, Tables extends ParentTables>(
  table: Table,
  parents: Tables,
  entriesOf: Derive<Table, Tables, SourcedEntry>,
) =>
  deriving(
    table,
    parents,
    entriesOf,
    async (tx, sourceIds, derived) => {
      const categoryOf = await categoryResolver(tx);
      const rows = derived
        .filter(({ made }) => signOf(made.amount) > 0)
        .map(({ source: { id, createdAt, updatedAt }, place, made }) => ({
          id: sourcedId(table, id, place),
          createdAt,
          updatedAt,
          deletedAt: null,
          ...contentOf(transactions, {
            ...made,
            categoryId: categoryOf(made),
            sourceTable: nameOf(table),
            sourceId: id,
          }),
        }));
      const theirs = and(live(transactions), among(transactions.sourceId, sourceIds));
      const held = await tx.db.select({ id: transactions.id }).from(transactions).where(theirs);
      await replaceDerivedRows(tx, transactions, idsOf(held), rows);
    },
    [whenCategoriesMove],
  );
