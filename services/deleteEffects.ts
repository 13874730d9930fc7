// What a delete would bear on, read from the schema's references and the areas' feeds.
import { and, count, max, or, sql } from 'drizzle-orm';

import { totalsByCurrency } from '@/rules/money';
import { nameOf, people, references, shapeOf, tableNamed, type RecordRef, type Reference } from '@/schema';
import type { BalanceLine } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import { describeRecord, kindNamed } from './anyRecord';
import { areas } from './areas';
import { among, findRecord, live, ownersLive, recordsById } from './db/sql';
import type { Reader } from './db/types';
import { listTitle } from './export/words';
import { balances } from './feeds';
import { samePeople } from './people/identity';

/** The live records of one table that point at the one to be deleted. */
export interface Dependants {
  title: Phrase;
  count: number;
  /** They are part of it, and go with it. The others stay. */
  owned: boolean;
  newest?: Line;
}

export interface DeleteEffects {
  line: Line | null;
  /** What is still owed through this record, either way. */
  unsettled: (Money & Pick<BalanceLine, 'side'>)[];
  dependants: Dependants[];
}

async function dependantsIn(reader: Reader, pointers: [Reference, ...Reference[]], ids: string[]) {
  const [{ table, owned }] = pointers;
  const kind = kindNamed(nameOf(table));
  if (!kind && !owned) return [];
  const where = and(
    live(table),
    ownersLive(table),
    or(...pointers.map(({ column }) => among(sql.identifier(column), ids))),
  );
  // An index seldom holds the id, so that is read only from the rows of the last day.
  const date = shapeOf(table).date?.column ?? table.createdAt;
  const [found] = await reader.db
    .select({ count: count(), last: max(date) })
    .from(table)
    .where(where);
  if (!found?.count) return [];
  const [newest] = await reader.db
    .select({ id: sql<string>`max(${table.id})` })
    .from(table)
    .where(and(where, sql`${date} is ${found.last}`));
  const rows = [...(await recordsById(reader, table, [newest!.id])).values()];
  return [{ title: listTitle(table), count: found.count, owned, newest: (await kind?.lines(reader, rows))?.[0] }];
}

async function takenWith(reader: Reader, { table, id }: RecordRef): Promise<Dependants[]> {
  const takesWith = kindNamed(table)?.takesWith;
  const row = takesWith && (await findRecord(reader, tableNamed(table), id));
  if (!row) return [];
  const { label, lines } = await takesWith(reader, row);
  return lines.length > 0 ? [{ title: { key: label }, count: lines.length, owned: true, newest: lines[0] }] : [];
}

/** A person's balances, or those of a record's own area that open it. */
async function unsettledIn(reader: Reader, { table, id }: RecordRef) {
  const opensIt = ({ link }: Line) => Object.values(link?.params ?? {}).includes(id);
  const area = areas.find(({ records }) => records?.some((kind) => nameOf(kind.table) === table));
  const lines =
    table === 'people'
      ? await balances(reader, { personId: id })
      : ((await area?.balances?.(reader)) ?? []).filter(opensIt);
  return [...groupBy(lines, ({ side }) => side)].flatMap(([side, owed]) =>
    totalsByCurrency(owed.map(({ money }) => money)).map((money) => ({ ...money, side })),
  );
}

export async function deleteEffects(reader: Reader, record: RecordRef): Promise<DeleteEffects> {
  const own = tableNamed(record.table);
  const ids = own === people ? await samePeople(reader, record.id) : [record.id];
  const pointing = groupBy(
    references.filter(({ target }) => target === own),
    ({ table }) => table,
  );
  const dependants = await Promise.all([...pointing.values()].map((pointers) => dependantsIn(reader, pointers, ids)));
  return {
    line: await describeRecord(reader, record),
    // Whatever can be owed has payments that point at it.
    unsettled: pointing.size > 0 ? await unsettledIn(reader, record) : [],
    dependants: [...dependants.flat(), ...(await takenWith(reader, record))],
  };
}
