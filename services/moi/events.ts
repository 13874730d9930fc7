import { and, eq, isNull } from 'drizzle-orm';

import { MOI_EVENT_ICONS } from '@/constants/moi';
import { directionAt, tally } from '@/rules/moi';
import { moiEntries, moiEvents, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { save, saveAll } from '@/services/db/records';
import { among, findRecord, live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { peopleById, samePeople } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import type { Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import { PER_SUBTOTAL, SUBTOTAL } from './totals';

export type MoiEvent = Row<typeof moiEvents>;
export type MoiEventDraft = Draft<typeof moiEvents>;

/** An event that was given no title goes by its kind. */
export const eventTitle = ({ title, kind }: Pick<MoiEvent, 'title' | 'kind'>): Phrase =>
  title || { key: `moi.kind_${kind}` };

export async function eventLines(reader: Reader, rows: MoiEvent[]): Promise<Dealing[]> {
  const hosts = await peopleById(
    reader,
    rows.map((row) => row.hostId),
  );
  return rows.map((event) => {
    const { id, date, createdAt, kind, ours, hostId } = event;
    const host = hosts.get(hostId ?? '');
    return {
      id,
      date,
      createdAt,
      icon: MOI_EVENT_ICONS[kind],
      tone: kind === 'funeral' ? 'plain' : 'warn',
      title: eventTitle(event),
      detail: ours ? { key: 'moi.ours' } : [host?.fullName, host?.village],
      link: { screen: 'MoiEvent', params: { id } },
    };
  });
}

async function summaries(reader: Reader, rows: MoiEvent[]) {
  const subtotals = await reader.db
    .select({ eventId: moiEntries.eventId, ...SUBTOTAL })
    .from(moiEntries)
    .where(
      and(
        live(moiEntries),
        among(
          moiEntries.eventId,
          rows.map(({ id }) => id),
        ),
      ),
    )
    .groupBy(moiEntries.eventId, ...PER_SUBTOTAL);
  const ofEvent = groupBy(subtotals, ({ eventId }) => eventId);
  const lines = await eventLines(reader, rows);
  return rows.map(({ id, ours, hostId, time, place }, index) => ({
    ...lines[index]!,
    ours,
    hostId,
    time,
    place,
    tally: tally(ofEvent.get(id) ?? []),
  }));
}

export type MoiEventSummary = Awaited<ReturnType<typeof summaries>>[number];

/** A line has room for one amount, so it gives the total only where there is one currency. */
export const eventLinesWithTotals = async (reader: Reader, rows: MoiEvent[]) =>
  (await summaries(reader, rows)).map((event): Dealing => {
    const { money } = event.tally[directionAt(event)];
    return { ...event, money: money.length === 1 ? money[0] : undefined };
  });

export async function listMoiEvents(reader: Reader, { ours }: { ours?: boolean }, cursor: DateCursor | null) {
  const rows = await newestRows(reader, moiEvents, {
    date: moiEvents.date,
    cursor,
    where: ours === undefined ? undefined : eq(moiEvents.ours, ours),
  });
  return pageOf(await summaries(reader, rows), dateCursor);
}

export async function readMoiEvent(reader: Reader, id: string) {
  const event = await findRecord(reader, moiEvents, id);
  return event && (await summaries(reader, [event]))[0]!;
}

/** When a function is put off to a day yet to come, the gifts already handed over stay on their own day. */
async function keepGiftDays(tx: Tx, { id, date }: MoiEventDraft) {
  const old = id && date > tx.today() ? await findRecord(tx, moiEvents, id) : null;
  if (!old || old.date > tx.today()) return;
  const gifts = await tx.db
    .select()
    .from(moiEntries)
    .where(and(live(moiEntries), eq(moiEntries.eventId, old.id), isNull(moiEntries.paidOn)));
  await saveAll(
    tx,
    moiEntries,
    gifts.map((gift) => ({ ...gift, paidOn: old.date })),
  );
}

export const saveMoiEvent = (book: Book, draft: MoiEventDraft) =>
  book.write(async (tx) => {
    await keepGiftDays(tx, draft);
    return save(tx, moiEvents, draft);
  });

/** That family's function of that kind on that day, saved if the book does not have it yet. */
export async function eventFor(tx: Tx, draft: { id?: string } & Pick<MoiEvent, 'date' | 'kind' | 'ours' | 'hostId'>) {
  const { date, kind, ours, hostId } = draft;
  const hosted = hostId ? among(moiEvents.hostId, await samePeople(tx, hostId)) : undefined;
  const [known] = await tx.db
    .select({ id: moiEvents.id })
    .from(moiEvents)
    .where(and(live(moiEvents), eq(moiEvents.date, date), eq(moiEvents.kind, kind), eq(moiEvents.ours, ours), hosted));
  return known?.id ?? save(tx, moiEvents, draft);
}
