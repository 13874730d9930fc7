import { shapeOf, twins, type RecordTable, type Row, type StoredRow } from '@/schema';
import type { Area } from '@/services/area';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { compareText, distinct } from '@/utils/collections';

import { kindIn } from '../kinds';

export type Pair = Pick<Row<typeof twins>, 'id' | 'tableName' | 'firstId' | 'secondId' | 'answer'>;
type Ends = Pick<Pair, 'firstId' | 'secondId'>;

export function readPairs({ db }: Reader): Promise<Pair[]> {
  const { id, tableName, firstId, secondId, answer } = twins;
  return db.select({ id, tableName, firstId, secondId, answer }).from(twins).where(live(twins));
}

/** The sets of ids that pairs join. */
export function setsOf(pairs: readonly Ends[]) {
  const sets = new Map<string, string[]>();
  const setOf = (id: string) => sets.get(id) ?? [id];
  function add({ firstId, secondId }: Ends) {
    if (setOf(firstId).includes(secondId)) return;
    const union = [...setOf(firstId), ...setOf(secondId)];
    for (const id of union) sets.set(id, union);
  }
  pairs.forEach(add);
  return { setOf, add };
}

/** Of twins, the one entered first is kept, so two phones that both answer keep the same one. */
export const firstEntered = (a: StoredRow, b: StoredRow) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export function alikeFields(table: RecordTable) {
  const { alike = [], fields } = shapeOf(table);
  return alike.map((name) => fields.find((field) => field.name === name)!);
}

/** People come before their loans, and loans before their repayments. */
export const depthOf = (table: RecordTable): number =>
  Math.max(
    0,
    ...alikeFields(table).map(({ target }) => (target && target !== table ? depthOf(target as RecordTable) + 1 : 0)),
  );

/** Gives rows the same key if they are alike. What they point at is alike if it is one merged record, or may be a twin. */
export async function likenessOf(
  reader: Reader,
  areas: readonly Area[],
  table: RecordTable,
  rows: readonly StoredRow[],
  pairs: readonly Pair[],
) {
  const fields = alikeFields(table);
  const { setOf, add } = setsOf(pairs.filter(({ answer }) => answer !== 'two'));
  for (const { name, target } of fields) {
    const roots = target && kindIn(areas, target as RecordTable)?.roots;
    const found = await roots?.(reader, distinct(rows.map((row) => row[name] as string | null)));
    for (const [firstId, secondId] of found ?? []) add({ firstId, secondId });
  }
  const keyOf = (row: StoredRow) =>
    JSON.stringify(fields.map(({ name, target }) => (target ? setOf(String(row[name]))[0] : row[name]))).toLowerCase();
  return { keyOf, setOf };
}
