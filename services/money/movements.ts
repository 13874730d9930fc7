import { movements, nameOf, type RecordTable, type Saved } from '@/schema';
import { deriving, type Derive, type ParentTables } from '@/services/db/derive';
import { noteChange } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Movement } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';

const COLUMNS = [
  'id',
  'sourceTable',
  'sourceId',
  'createdAt',
  'kind',
  'date',
  'sign',
  'amount',
  'currency',
  'accountId',
  'personId',
] as const;

export const movementTitle = ({ kind, sign }: Pick<Movement, 'kind' | 'sign'>): Phrase => ({
  key: kind === 'transfer' || kind === 'maturity' ? `money.${kind}` : `money.${kind}_${sign === '+' ? 'in' : 'out'}`,
});

/** Publishes the money that each row of a table moves, where that is neither income nor expense. */
export const movementsOf = <Table extends RecordTable, Tables extends ParentTables>(
  table: Table,
  parents: Tables,
  moved: Derive<Table, Tables, Movement & { createdAt?: string }>,
) =>
  deriving(table, parents, moved, async (tx, sourceIds, derived) => {
    const old = await tx.local.delete(movements).where(among(movements.sourceId, sourceIds)).returning();
    for (const before of old) noteChange(tx, movements, { id: before.id, before });
    const rows = derived
      .filter(({ made }) => Number(made.amount) > 0)
      .map(({ source, place, made }): Saved<typeof movements> => ({
        ...made,
        id: `${source.id}/${place}`,
        sourceTable: nameOf(table),
        sourceId: source.id,
        createdAt: made.createdAt ?? source.createdAt,
        accountId: made.accountId ?? null,
        personId: made.personId ?? null,
      }));
    for (const after of rows) noteChange(tx, movements, { id: after.id, after });
    await insertRows(
      tx,
      'movements',
      COLUMNS,
      rows.map((row) => COLUMNS.map((name) => row[name])),
    );
  });
