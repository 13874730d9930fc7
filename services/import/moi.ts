import { and } from 'drizzle-orm';

import { sum } from '@/rules/decimal';
import { bare } from '@/rules/importing/vocabulary';
import { moiEntries, moiEvents } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { MoiRecord, WrittenEvent } from '@/types/importing';
import { distinct, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { counter, freeId, freshRows } from './freshRows';
import type { GuestList } from './guests';
import { totalsByKind } from './totals';
import { batch, type Additions } from './types';

/** Where a record goes. `written` is there if the event has yet to be made. */
interface Destination {
  id: string;
  ours: boolean;
  written?: WrittenEvent;
}

/** Until the user has chosen an event, a preview reads the list as the guests of our own. */
const UNCHOSEN: Destination = { id: '', ours: true };

async function eventFinder({ db }: Reader, { spellingOfId, spellingsOf }: GuestList, eventId?: string) {
  const all = await db.select().from(moiEvents).orderBy(moiEvents.id);
  const taken = new Set(all.map(({ id }) => id));
  const living = all.filter(({ deletedAt }) => !deletedAt);
  const chosen = living.find(({ id }) => id === eventId);
  if (eventId && !chosen) throw new Refusal('errors.gone');

  const onDay = groupBy(living, ({ date }) => date);
  const titleOf = remembered(bare);
  const destinations = new Map<string, Destination>();
  /** Events that a file cannot tell apart count as the first of them. */
  const twins = new Map<string, string>(chosen && [[chosen.id, chosen.id]]);

  function destinationOf({ event }: MoiRecord): Destination {
    if (chosen || !event) return chosen ?? UNCHOSEN;
    const hosts = spellingsOf(event.host);
    const key = [event.date, event.ours, titleOf(event.title), hosts[0], event.title ? '' : event.kind].join('|');
    if (!destinations.has(key)) {
      const found = (onDay.get(event.date) ?? []).filter(
        (other) =>
          other.ours === event.ours &&
          titleOf(other.title) === titleOf(event.title) &&
          (event.title || other.kind === (event.kind ?? 'other')) &&
          (!event.host || hosts.includes(spellingOfId(other.hostId))),
      );
      for (const twin of found) twins.set(twin.id, twins.get(found[0]!.id) ?? found[0]!.id);
      destinations.set(key, found[0] ?? { id: freeId(taken, 'event', key), ours: event.ours, written: event });
    }
    return destinations.get(key)!;
  }
  return { destinationOf, twins };
}

type Content = Pick<MoiRecord, 'amount' | 'currency' | 'item' | 'goldGrams' | 'note'>;

const formOf = (eventId: string, direction: string, person: string, gift: Content) =>
  [eventId, direction, person, gift.amount, gift.currency, gift.goldGrams, gift.item, gift.note].join('|');

export async function moiAdditions(
  reader: Reader,
  records: MoiRecord[],
  guests: GuestList,
  eventId?: string,
): Promise<Additions> {
  const { destinationOf, twins } = await eventFinder(reader, guests, eventId);
  const gifts = records.map((record) => {
    const seat = { guest: guests.guestOf(record.person), number: 0 };
    const event = destinationOf(record);
    const kind = record.kind ?? (event.ours ? 'received' : 'given');
    return { ...record, event, kind, seat };
  });
  const held = await reader.db
    .select()
    .from(moiEntries)
    .where(and(live(moiEntries), among(moiEntries.eventId, [...twins.keys()])));

  const fresh = await freshRows(reader, moiEntries, gifts, {
    written: (gift) => formOf(gift.event.id, gift.kind, gift.seat.guest.spelling, gift),
    forms: (gift) =>
      guests.spellingsOf(gift.person).map((person) => formOf(twins.get(gift.event.id) ?? '', gift.kind, person, gift)),
    held: held.map((row) => ({
      id: row.id,
      form: formOf(twins.get(row.eventId)!, row.direction, guests.spellingOfId(row.personId), row),
    })),
  });

  const added = new Set(fresh.map(({ record }) => record));
  const seatNumber = counter();
  // The lines that the book already has keep the first seats.
  for (const { seat, event, kind } of [...gifts.filter((gift) => !added.has(gift)), ...added])
    seat.number = seatNumber(`${event.id}|${kind}|${seat.guest.key}`);

  const newEvents = distinct([...added].map(({ event }) => event)).flatMap(({ id, ours, written }) =>
    written ? [{ ...written, id, ours, seat: written.host && { guest: guests.guestOf(written.host), number: 0 } }] : [],
  );
  return {
    seats: distinct([...added, ...newEvents].map(({ seat }) => seat)),
    totals: totalsByKind(
      [...added].flatMap(({ kind, amount, currency }) => (amount ? [{ kind, amount, currency }] : [])),
    ),
    goldGrams: sum([...added].flatMap(({ goldGrams }) => goldGrams ?? [])),
    newEvents: newEvents.map(({ title, host, date }) => [title, host?.name, { day: date }]),
    needsEvent: gifts.some(({ event }) => event === UNCHOSEN),
    batches(seating) {
      return [
        batch(
          moiEvents,
          newEvents.map(({ seat, kind = 'other', ...event }) => ({
            ...event,
            kind,
            hostId: seat && seating.idOf(seat),
          })),
        ),
        batch(
          moiEntries,
          fresh.map(({ id, record: { event, seat, kind, line, ...gift } }) => ({
            ...gift,
            id,
            eventId: event.id,
            personId: seating.idOf(seat),
            direction: kind,
            serial: line,
          })),
        ),
      ];
    },
  };
}
