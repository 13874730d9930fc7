// One event's list, in the ways that its page shows it.
import { and, desc, eq, exists, lte, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { MoiOrder } from '@/constants/moi';
import { countOf, tally } from '@/rules/moi';
import { villageKeys } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import { contains, findRecord, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import { idsMatching } from '@/services/people/search';
import { compareText, groupBy } from '@/utils/collections';

import { COUNTED, ENTRY } from './entries';
import { withLastGiven } from './guests';
import { PER_SUBTOTAL, SUBTOTAL } from './totals';

const atEvent = (eventId: string) => and(live(moiEntries), eq(moiEntries.eventId, eventId));
const ITS_PERSON = eq(personRoots.id, moiEntries.personId);
const VILLAGE_SOUND = sql<string>`coalesce(${personRoots.villageSound}, '')`;
export const ITS_VILLAGE = sql<string>`coalesce(${personRoots.village}, '')`;

const AS_WRITTEN = [moiEntries.createdAt, moiEntries.serial, sql`${moiEntries}.rowid`];

const ORDERS = {
  written: [],
  name: [personRoots.sortName],
  village: [sql`${VILLAGE_SOUND} = ''`, VILLAGE_SOUND, personRoots.village, personRoots.sortName],
  amount: [
    sql`${moiEntries.amount} is null`,
    moiEntries.currency,
    desc(moiEntries.amountMilli),
    desc(moiEntries.goldMilli),
  ],
} satisfies Record<MoiOrder, unknown>;

export interface GuestListQuery {
  eventId: string;
  text: string;
  order: MoiOrder;
}

export async function listMoiEntries(reader: Reader, { eventId, text, order }: GuestListQuery, offset: number | null) {
  const found = tidyLine(text)
    ? or(
        sql`${moiEntries.personId} in ${idsMatching(text)}`,
        contains(moiEntries.item, text),
        contains(moiEntries.note, text),
      )
    : undefined;
  const rows = await reader.db
    .select(ENTRY)
    .from(moiEntries)
    .leftJoin(personRoots, ITS_PERSON)
    .where(and(atEvent(eventId), found))
    .orderBy(...ORDERS[order], ...AS_WRITTEN)
    .limit(PAGE_LIMIT)
    .offset(offset ?? 0);
  const cards = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return offsetPage(
    rows.map((row) => ({ ...row, person: cards.get(row.personId) })),
    offset,
  );
}

export type ListedMoiEntry = Awaited<ReturnType<typeof listMoiEntries>>['items'][number];

/** The village with the most entries first, and people without one last. */
export async function villageTotals({ db }: Reader, eventId: string) {
  const subtotals = await db
    .select({ village: ITS_VILLAGE, ...SUBTOTAL })
    .from(moiEntries)
    .leftJoin(personRoots, ITS_PERSON)
    .where(atEvent(eventId))
    .groupBy(ITS_VILLAGE, ...PER_SUBTOTAL)
    // A Tamil spelling comes first, and names its village.
    .orderBy(desc(ITS_VILLAGE));
  const keys = villageKeys(subtotals.map(({ village }) => village));
  return [...groupBy(subtotals, ({ village }) => keys.get(village))]
    .map(([key, own]) => ({
      id: `village:${key}`,
      village: own[0].village,
      spellings: own.map(({ village }) => village),
      tally: tally(own),
    }))
    .sort(
      (a, b) =>
        Number(!a.village) - Number(!b.village) ||
        countOf(b.tally) - countOf(a.tally) ||
        compareText(a.village, b.village),
    );
}

/** People who had moi from us by the day of this event, and are not on its list. */
export async function listAwaited(reader: Reader, eventId: string, offset: number | null) {
  const event = await findRecord(reader, moiEvents, eventId);
  const members = alias(personRoots, 'members');
  const theirEntries = (where: SQL | undefined) =>
    reader.db
      .select({ id: members.id })
      .from(members)
      .crossJoin(moiEntries)
      .crossJoin(moiEvents)
      .where(and(eq(members.rootId, personRoots.id), eq(moiEntries.personId, members.id), COUNTED, where));
  const rows = await reader.db
    .select({ id: personRoots.id })
    .from(personRoots)
    .where(
      and(
        eq(personRoots.listed, true),
        exists(theirEntries(and(eq(moiEntries.direction, 'given'), lte(moiEvents.date, event?.date ?? '')))),
        notExists(theirEntries(and(eq(moiEntries.direction, 'received'), eq(moiEntries.eventId, eventId)))),
      ),
    )
    .orderBy(personRoots.sortName, personRoots.id)
    .limit(PAGE_LIMIT)
    .offset(offset ?? 0);
  const cards = await peopleById(
    reader,
    rows.map(({ id }) => id),
  );
  return offsetPage(await withLastGiven(reader, [...cards.values()], eventId), offset);
}
