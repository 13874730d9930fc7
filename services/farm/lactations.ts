import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';

import { LAST_DAY } from '@/constants/limits';
import { daysBetween, monthOf } from '@/rules/dates';
import { add, fromThousandths, subtract } from '@/rules/decimal';
import { animalEvents, milkLogs, monthlyMilk } from '@/schema';
import { bothSides, follow } from '@/services/db/follow';
import { live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { compareText, distinct } from '@/utils/collections';

import type { Animal } from './animals';

export const monthlyMilkFollower = follow(milkLogs, async (tx, changes) => {
  const pairs = distinct(bothSides(changes).map(({ livestockId, date }) => `["${livestockId}","${monthOf(date)}"]`));
  const changed = sql`(select value ->> 0 animal, value ->> 1 month from json_each(${`[${pairs.join()}]`}))`;
  await tx.local.delete(monthlyMilk).where(sql`(${monthlyMilk.livestockId}, ${monthlyMilk.month}) in ${changed}`);
  await tx.local.insert(monthlyMilk).select(sql`
    select animal, month, sum(${milkLogs.millilitres}) from ${changed}
    cross join ${milkLogs} on ${live(milkLogs)} and ${milkLogs.livestockId} = animal
      and ${milkLogs.date} between month || '-01' and month || '-31'
    group by animal, month`);
});

/** The litres from each of these dates up to the next, and from the last one on. Only part months are read by day. */
async function litresBetween({ db }: Reader, animalId: string, dates: readonly Day[]) {
  const spans = dates.map((date, index) => [monthOf(date), date, monthOf(dates[index + 1] ?? LAST_DAY)]);
  const [month, date, nextMonth] = [sql`span.value ->> 0`, sql`span.value ->> 1`, sql`span.value ->> 2`];
  const inMonths = db
    .select({ litres: total(monthlyMilk.millilitres) })
    .from(monthlyMilk)
    .where(and(eq(monthlyMilk.livestockId, animalId), gte(monthlyMilk.month, month), lt(monthlyMilk.month, nextMonth)));
  const earlierInMonth = db
    .select({ litres: total(milkLogs.millilitres) })
    .from(milkLogs)
    .where(and(live(milkLogs), eq(milkLogs.livestockId, animalId), gte(milkLogs.date, month), lt(milkLogs.date, date)));
  const rows = await db.values<[months: string, earlier: string]>(
    sql`select ${inMonths}, ${earlierInMonth} from json_each(${JSON.stringify(spans)}) span`,
  );
  return rows.map(([months, earlier], index) =>
    fromThousandths(add(subtract(months, earlier), rows[index + 1]?.[1] ?? '0')),
  );
}

/** One for each calving, the latest first. Its yield is all the milk up to the next calving. */
export async function lactationsOf(reader: Reader, animal: Animal) {
  const { kind, date, createdAt, livestockId } = animalEvents;
  const events = await reader.db
    .select({ kind, date, createdAt })
    .from(animalEvents)
    .where(and(live(animalEvents), eq(livestockId, animal.id), inArray(kind, ['calved', 'driedOff'])));
  const calvings = events
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt))
    .flatMap((event, index) => (event.kind === 'calved' ? [{ from: event.date, ended: events[index + 1]?.date }] : []));
  const starts = calvings.map(({ from }) => from);
  const yields = await litresBetween(reader, animal.id, starts);
  const lastDay = animal.status === 'active' ? reader.today() : animal.sale?.date;
  return calvings
    .map(({ from, ended = lastDay }, index) => ({
      from,
      days: ended ? daysBetween(from, ended) : null,
      litres: yields[index]!,
    }))
    .reverse();
}
