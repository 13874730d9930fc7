import { and, max, not } from 'drizzle-orm';

import { sum } from '@/rules/decimal';
import { EVENTS_IN_FILE } from '@/rules/importing/moiRows';
import { accounts, moiEntries, moiEvents, type MoiDirection } from '@/schema';
import { nthPaymentId } from '@/services/db/paymentId';
import { among, live, ownersLive } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { recordNames } from '@/services/export/recordNames';
import type { MoiRecord } from '@/types/importing';
import { distinct } from '@/utils/collections';
import { pool } from '@/utils/pool';
import { remembered } from '@/utils/remembered';

import { accountFinder, accountIdOf } from './accounts';
import { counter, freshRows, holderOfMost, wasImported } from './freshRows';
import type { GuestList } from './guests';
import { eventFinder, UNCHOSEN, type Destination } from './moiEvents';
import { totalsByKind } from './totals';
import {
  batch,
  isAdded,
  type Additions,
  type Answers,
  type Changes,
  type Double,
  type Seat,
  type Seating,
} from './types';

interface Gift extends Seat {
  record: MoiRecord;
  event: Destination;
  direction: MoiDirection;
}

const giftOf = (gift: Pick<MoiRecord, 'amount' | 'currency' | 'item' | 'goldGrams'>) =>
  [gift.amount, gift.currency, gift.goldGrams, gift.item].join('|');

function heldGifts({ db }: Reader, except: string[]) {
  const { id, eventId, personId, direction, amount, currency, item, goldGrams, note } = moiEntries;
  return db
    .select({ id, eventId, personId, direction, amount, currency, item, goldGrams, note })
    .from(moiEntries)
    .where(and(live(moiEntries), ownersLive(moiEntries), not(among(id, except))));
}
type HeldGift = Awaited<ReturnType<typeof heldGifts>>[number];

/** A typed gift of ours has a derived id too. */
const isImported = ({ id, eventId, personId, direction }: HeldGift) =>
  wasImported(id) && !(direction === 'given' && id === nthPaymentId({ id: eventId, turn: personId }));

/** Deleted gifts keep their numbers, since they may come back. */
async function lastSerials({ db }: Reader, eventIds: string[]) {
  const rows = await db
    .select({ id: moiEntries.eventId, serial: max(moiEntries.serial) })
    .from(moiEntries)
    .where(among(moiEntries.eventId, eventIds))
    .groupBy(moiEntries.eventId);
  return new Map(rows.map(({ id, serial }) => [id, serial]));
}

/** The lines that the book already has keep the first seats. */
function numberSeats(gifts: Gift[], unheld: Set<Gift>) {
  const counters = remembered((_side: string) => counter());
  for (const gift of [...gifts.filter((each) => !unheld.has(each)), ...unheld])
    gift.number = counters(gift.event.id + gift.direction)(gift.guest.key);
}

/** Rows whose guest already has a gift at that function, or that are an imported gift with its name or village corrected. */
function giftDoubles(
  fresh: { id: string; record: Gift }[],
  unclaimed: HeldGift[],
  guests: GuestList,
  seenBefore: boolean,
) {
  const found = new Map<string, Double>();
  const taken = new Set<HeldGift>();
  function match(held: HeldGift[], keyOf: (spelling: string, gift: string) => string) {
    const take = pool(
      held,
      (row) => row.eventId + row.direction + keyOf(guests.spellingOfId(row.personId), giftOf(row)),
      taken,
    );
    for (const { id, record: gift } of held.length > 0 ? fresh : []) {
      const { record, event, direction } = gift;
      const keys = guests
        .spellingsOf(record.person)
        .map((person) => event.id + direction + keyOf(person, giftOf(record)));
      const row = found.has(id) ? undefined : take(keys);
      if (row)
        found.set(id, {
          id,
          record,
          held: { table: 'moiEntries', id: row.id },
          verdicts: isImported(row) ? ['corrected', 'same', 'separate'] : ['same', 'corrected', 'separate'],
        });
    }
  }
  match(unclaimed, (spelling, gift) => `${spelling}|${gift}`);
  match(unclaimed, (spelling) => spelling);
  const imported = seenBefore ? unclaimed.filter(isImported) : [];
  for (const part of [0, 1]) match(imported, (spelling, gift) => `${spelling.split('|')[part]}|${gift}`);
  return found;
}

/** `into` is the function that the list goes into, or `EVENTS_IN_FILE`. */
export async function moiAdditions(
  reader: Reader,
  records: MoiRecord[],
  guests: GuestList,
  into?: string,
): Promise<Additions> {
  const { destinationOf, twins } = await eventFinder(reader, guests, into === EVENTS_IN_FILE ? undefined : into);
  const account = await accountFinder(reader);
  const gifts = records.map((record): Gift => {
    const guest = guests.guestOf(record.person);
    const event = destinationOf(record);
    const direction = record.kind ?? (event.ours ? 'received' : 'given');
    return { record, event, direction, guest, number: 0 };
  });

  const contentOf = ({ direction, record }: Gift, person: string) =>
    `${direction}|${person}|${giftOf(record)}|${record.note}`;
  const contentsOf = (gift: Gift) => guests.spellingsOf(gift.record.person).map((person) => contentOf(gift, person));
  const contentOfHeld = (row: HeldGift) =>
    `${row.direction}|${guests.spellingOfId(row.personId)}|${giftOf(row)}|${row.note}`;
  const { fresh, unclaimed } = await freshRows(reader, [moiEntries], gifts, {
    written: (gift) => `${gift.event.id}|${contentOf(gift, gift.guest.spelling)}`,
    forms: (gift) => contentsOf(gift).map((content) => `${twins.get(gift.event.id) ?? ''}|${content}`),
    held: (imported) => heldGifts(reader, imported),
    formOf: (row) => `${twins.get(row.eventId) ?? row.eventId}|${contentOfHeld(row)}`,
  });
  const here = unclaimed.filter(({ eventId }) => twins.has(eventId));
  const doubles = giftDoubles(fresh, here, guests, fresh.length < gifts.length);
  const elsewhere = fresh.length * 2 > gifts.length ? unclaimed.filter(({ eventId }) => !twins.has(eventId)) : [];
  const holder = holderOfMost(fresh, contentsOf, elsewhere, (row) => [contentOfHeld(row), row.eventId]);

  const unheld = fresh.map(({ record }) => record);
  numberSeats(gifts, new Set(unheld));

  const unmade = distinct(fresh.map(({ record }) => record.event)).flatMap(({ id, ours, written }) =>
    written ? [{ ...written, id, ours, seat: written.host && { guest: guests.guestOf(written.host), number: 0 } }] : [],
  );
  const serials = await lastSerials(reader, [...twins.keys()]);

  function changes(seating: Seating, answers: Answers): Changes {
    const entryOf = (id: string, gift: Gift, serial?: number) => {
      const { amount, currency, item, goldGrams, note, byUpi, paidOn } = gift.record;
      const accountId = gift.record.account ? accountIdOf(account.idOf(gift.record.account)) : undefined;
      const [eventId, personId, direction] = [gift.event.id, seating.idOf(gift), gift.direction];
      return {
        id,
        eventId,
        personId,
        direction,
        amount,
        currency,
        item,
        goldGrams,
        note,
        serial,
        byUpi: byUpi || undefined,
        paidOn,
        accountId,
      };
    };
    const added = fresh.filter(({ id }) => isAdded(doubles.get(id), answers));
    const place = counter();
    const entries = added.map(({ id, record: gift }) =>
      entryOf(id, gift, (serials.get(gift.event.id) ?? 0) + place(gift.event.id) + 1),
    );
    const corrected = fresh.flatMap(({ id, record }) => {
      const held = answers[id] === 'corrected' && doubles.get(id)?.held;
      return held ? [{ ...held, changes: entryOf(held.id, record) }] : [];
    });
    const used = new Set([...entries, ...corrected.map((edit) => edit.changes)].map(({ accountId }) => accountId));
    const newAccounts = account.drafts.filter(({ id }) => used.has(id));
    return {
      rows: added.map(({ id, record }) => ({ id, record: record.record })),
      batches: [
        batch(accounts, newAccounts),
        batch(
          moiEvents,
          unmade.map(({ seat, kind = 'other', ...event }) => ({ ...event, kind, hostId: seat && seating.idOf(seat) })),
        ),
        batch(moiEntries, entries),
      ],
      edits: corrected,
      totals: totalsByKind(
        entries.flatMap(({ direction: kind, amount, currency }) => (amount ? [{ kind, amount, currency }] : [])),
      ),
      goldGrams: sum(entries.flatMap(({ goldGrams }) => goldGrams ?? [])),
      newEvents: unmade.map(({ title, host, date }) => [title, host?.name, { day: date }]),
      newAccounts,
    };
  }

  return {
    seats: [...unheld, ...distinct(unmade.map(({ seat }) => seat))],
    doubles: [...doubles.values()].sort((a, b) => a.record.line - b.record.line),
    unchosen: (holder && !into) || gifts.some(({ event }) => event === UNCHOSEN) ? 'importing.chooseEvent' : undefined,
    heldIn: holder && { ...holder, name: (await recordNames(reader, moiEvents, [holder.id])).get(holder.id)! },
    changes,
  };
}
