// Merges what the areas publish. Nothing here knows an area's tables.
import { addDays } from '@/rules/dates';
import { DAYS_AHEAD } from '@/rules/dues';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { compareText } from '@/utils/collections';

import type { AgendaRange, Area } from './area';
import { areas } from './areas';
import { compareNewestFirst, dateCursor, PAGE_LIMIT, pageOf } from './db/paging';
import type { Reader } from './db/types';
import { samePeople } from './people/identity';

const gather = async <Item>(feed: (area: Area) => Promise<Item[]> | undefined) =>
  (await Promise.all(areas.map(async (area) => (await feed(area)) ?? []))).flat();

export async function dealings(reader: Reader, personId: string, cursor: DateCursor | null) {
  const personIds = await samePeople(reader, personId);
  const lines = await gather((area) => area.dealings?.(reader, { personIds, cursor, limit: PAGE_LIMIT }));
  return pageOf(lines.sort(compareNewestFirst), dateCursor);
}

const soonestFirst = (items: AgendaItem[]) =>
  items.sort((a, b) => compareText(a.date, b.date) || compareText(a.time ?? '', b.time ?? ''));

export const agenda = async (reader: Reader, range: AgendaRange) =>
  soonestFirst(await gather((area) => area.agenda?.(reader, range)));

export const overdue = async (reader: Reader) => soonestFirst(await gather((area) => area.overdue?.(reader)));

/** A daily reminder would otherwise fill the week. */
const withoutRepeats = (items: AgendaItem[]) =>
  items.filter((item) => item.kind !== 'reminder' || items.find(({ id }) => id === item.id) === item);

export async function weekAhead(reader: Reader, today: Day) {
  return {
    overdue: await overdue(reader),
    coming: withoutRepeats(
      await agenda(reader, { from: today, to: addDays(today, DAYS_AHEAD), nextOnly: true, withFestivals: true }),
    ),
  };
}

export async function balances(reader: Reader, { personId }: { personId?: string } = {}) {
  const personIds = personId ? await samePeople(reader, personId) : undefined;
  return gather((area) => area.balances?.(reader, personIds));
}

export const holdings = (reader: Reader) => gather((area) => area.holdings?.(reader));

export const flows = (reader: Reader, range: DayRange) => gather((area) => area.flows?.(reader, range));

export const reviewItems = (reader: Reader) => gather((area) => area.reviewItems?.(reader));
