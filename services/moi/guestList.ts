// One event's list, in the ways that its page shows it.
import { and, desc, eq, exists, lte, notExists, or, sql } from 'drizzle-orm';

import type { MoiOrder } from '@/constants/moi';
import { parseAmount, parseNumber } from '@/rules/amount';
import { multiply } from '@/rules/decimal';
import { countOf, tally } from '@/rules/moi';
import { villageKeys } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import { contains, findRecord, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { familyTies, TIE } from '@/services/people/family';
import { peopleById } from '@/services/people/identity';
import { idsMatching } from '@/services/people/search';
import { compareText, distinct, groupBy } from '@/utils/collections';

import { countersAt, phoneOf } from './counters';
import { entriesOfRoot, ENTRY } from './entries';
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
  const amount = parseAmount(text);
  const serial = parseNumber(text, 0);
  const found = tidyLine(text)
    ? or(
        sql`${moiEntries.personId} in ${idsMatching(text)}`,
        contains(moiEntries.item, text),
        contains(moiEntries.note, text),
        amount ? sql`${moiEntries.amountMilli} = cast(${multiply(amount, 1000)} as integer)` : undefined,
        serial ? eq(moiEntries.serial, Number(serial)) : undefined,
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
  const counters = await countersAt(reader, eventId);
  return offsetPage(
    rows.map((row) => ({ ...row, person: cards.get(row.personId), phone: phoneOf(counters, row.counter) })),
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
      spellings: distinct(own.map(({ village }) => village)),
      tally: tally(own),
    }))
    .sort(
      (a, b) =>
        Number(!a.village) - Number(!b.village) ||
        countOf(b.tally) - countOf(a.tally) ||
        compareText(a.village, b.village),
    );
}

/**
 * People who had moi from us by the day of this event, and are not on its list. A spouse's gift stands for theirs, and
 * so does that of other linked family who have had no moi of their own to return.
 */
export async function listAwaited(reader: Reader, eventId: string, offset: number | null) {
  const event = await findRecord(reader, moiEvents, eventId);
  const fromUs = and(eq(moiEntries.direction, 'given'), lte(moiEvents.date, event?.date ?? ''));
  const here = and(eq(moiEntries.direction, 'received'), eq(moiEntries.eventId, eventId));
  const standsForThem = and(
    eq(TIE.rootId, personRoots.id),
    exists(entriesOfRoot(reader, TIE.relativeId, here)),
    or(eq(TIE.kind, 'spouse'), notExists(entriesOfRoot(reader, TIE.relativeId, fromUs))),
  );
  const rows = await reader.db
    .select({ id: personRoots.id })
    .from(personRoots)
    .where(
      and(
        eq(personRoots.listed, true),
        exists(entriesOfRoot(reader, personRoots.id, fromUs)),
        notExists(entriesOfRoot(reader, personRoots.id, here)),
        notExists(familyTies(reader, standsForThem)),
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
