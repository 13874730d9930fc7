import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { checkNotFuture } from '@/rules/checks';
import { inKind, isGift, moneyOf } from '@/rules/moi';
import { moiEntries, moiEvents, personRoots, type Draft, type Row } from '@/schema';
import { newestFirst, olderThan } from '@/services/db/paging';
import { paymentId } from '@/services/db/paymentId';
import { remove, save, saveAll } from '@/services/db/records';
import { among, findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import { writePerson, type PersonDraft } from '@/services/people/people';
import type { Dealing, DealingsQuery } from '@/types/feeds';
import type { Line } from '@/types/line';
import { Refusal } from '@/utils/refusal';

import { nextSerial, thisCounter } from './counters';
import { eventFor, eventTitle, type MoiEvent } from './events';
import { eventResults } from './spending';

export type MoiEntry = Row<typeof moiEntries>;

/** Joins entries to their events. An entry counts only while both are live. */
export const COUNTED = and(eq(moiEvents.id, moiEntries.eventId), live(moiEvents), live(moiEntries));

const { id, createdAt, personId, direction, amount, currency, item, goldGrams, note, serial, counter, byUpi } =
  moiEntries;
const GIFT = { id, createdAt, personId, direction, amount, currency, item, goldGrams, note };
export const ENTRY = { ...GIFT, serial, counter, byUpi };
export const DATED_ENTRY = { ...GIFT, date: moiEvents.date, title: moiEvents.title, kind: moiEvents.kind };

/** These people's entries, under their events' dates. */
export const newestEntries = ({ db }: Reader, personIds: string[], where: SQL | undefined, limit: number) =>
  db
    .select(DATED_ENTRY)
    .from(moiEntries)
    .crossJoin(moiEvents)
    .where(and(COUNTED, among(moiEntries.personId, personIds), where))
    .orderBy(...newestFirst(DATED_ENTRY))
    .limit(limit);

/** A subquery of one person's entries, under any of their merged records. */
export function entriesOfRoot({ db }: Reader, rootId: SQLWrapper, where?: SQL) {
  const members = alias(personRoots, 'members');
  return db
    .select({ id: members.id })
    .from(members)
    .crossJoin(moiEntries)
    .crossJoin(moiEvents)
    .where(and(eq(members.rootId, rootId), eq(moiEntries.personId, members.id), COUNTED, where));
}

const lookOf = (entry: Pick<MoiEntry, keyof typeof GIFT>): Omit<Line, 'title'> => ({
  id: entry.id,
  icon: 'gift',
  tone: 'warn',
  money: moneyOf(entry),
  sign: entry.direction === 'received' ? '+' : '-',
  link: { screen: 'MoiEntryForm', params: { id: entry.id } },
});

export async function entryLines(reader: Reader, rows: MoiEntry[]): Promise<Line[]> {
  const events = await recordsById(
    reader,
    moiEvents,
    rows.map((row) => row.eventId),
  );
  const cards = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return rows.map((entry) => {
    const event = events.get(entry.eventId);
    const person = cards.get(entry.personId);
    return {
      ...lookOf(entry),
      date: event?.date,
      title: [person?.fullName || { key: 'people.unnamed' }, person?.village],
      detail: [{ key: `moi.${entry.direction}` }, event && eventTitle(event), inKind(entry), entry.note],
    };
  });
}

export async function moiDealings(reader: Reader, { personIds, cursor, limit }: DealingsQuery): Promise<Dealing[]> {
  const entries = await newestEntries(reader, personIds, olderThan(DATED_ENTRY, cursor), limit);
  return entries.map((entry) => ({
    ...lookOf(entry),
    date: entry.date,
    createdAt: entry.createdAt,
    title: { key: `moi.${entry.direction}` },
    detail: [eventTitle(entry), inKind(entry), entry.note],
  }));
}

type EntryDraft = Omit<Draft<typeof moiEntries>, 'eventId' | 'serial' | 'counter'>;

export async function requireEvent(tx: Tx, eventId: string) {
  const event = await findRecord(tx, moiEvents, eventId);
  if (!event) throw new Refusal('moi.eventGone', { field: 'eventId' });
  return event;
}

/** The drafts as entries of this event. A gift written ahead of its day was handed over today, unless it says when. */
async function checked(tx: Tx, eventId: string, drafts: readonly EntryDraft[]) {
  if (!drafts.every(isGift)) throw new Refusal('moi.noGift', { field: 'amount' });
  const { date } = await requireEvent(tx, eventId);
  const today = tx.today();
  return drafts.map((draft) => {
    if (draft.lateOn) checkNotFuture('lateOn', draft.lateOn, today);
    const paidOn = draft.paidOn ?? today;
    return { ...draft, eventId, paidOn: paidOn < date ? paidOn : null };
  });
}

/** Puts entries at the end of an event's list, in the order given, as written by this phone. */
export async function addMoiEntries(tx: Tx, eventId: string, drafts: readonly EntryDraft[]) {
  const entries = await checked(tx, eventId, drafts);
  const first = await nextSerial(tx, eventId);
  const phone = await thisCounter(tx);
  return saveAll(
    tx,
    moiEntries,
    entries.map((entry, index) => ({
      ...entry,
      serial: first + index,
      counter: entry.direction === 'received' ? phone : null,
    })),
  );
}

export interface MoiEntryDraft extends Omit<EntryDraft, 'personId'> {
  /** An id, or a new person to add in the same write. */
  person: string | PersonDraft;
  /** An id, or what is known of a function: ours if the moi was received, and otherwise this person's. */
  event: string | Pick<MoiEvent, 'date' | 'kind'>;
}

/** The untitled function that was made together with this entry, for as long as it holds no other. */
async function eventMadeFor(tx: Tx, entry: MoiEntry) {
  const event = await findRecord(tx, moiEvents, entry.eventId);
  if (!event || event.title || event.time || event.place || event.createdAt !== entry.createdAt) return null;
  if (!event.ours && event.hostId !== entry.personId) return null;
  const held = await tx.db
    .select({ id })
    .from(moiEntries)
    .where(and(live(moiEntries), eq(moiEntries.eventId, event.id)))
    .limit(2);
  return held.length === 1 ? event : null;
}

/** A function that was made for a gift follows its corrections, and goes with it unless it has spending. */
export const saveMoiEntry = (book: Book, { person, event, ...gift }: MoiEntryDraft) =>
  book.write(async (tx) => {
    const draft = { ...gift, personId: typeof person === 'string' ? person : await writePerson(tx, person) };
    const old = draft.id ? await findRecord(tx, moiEntries, draft.id) : null;
    const own = old && (await eventMadeFor(tx, old));
    const at = own?.id === event ? own : event;
    const ours = draft.direction === 'received';
    const eventId =
      typeof at === 'string'
        ? at
        : await eventFor(tx, { id: own?.id, date: at.date, kind: at.kind, ours, hostId: ours ? null : draft.personId });
    if (own && own.id !== eventId && (await eventResults(tx, own.id)).length === 0)
      await remove(tx, moiEvents, [own.id]);
    draft.paidOn ??= old?.paidOn;
    if (old?.eventId === eventId) return save(tx, moiEntries, (await checked(tx, eventId, [draft]))[0]!);
    // What we give answers an invitation, and both phones may record it.
    if (!ours) draft.id ??= await paymentId(tx, moiEntries, { id: eventId, turn: draft.personId });
    return (await addMoiEntries(tx, eventId, [draft]))[0]!;
  });
