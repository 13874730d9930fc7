import { and, between, eq, gte, isNull, notExists, or, type SQL } from 'drizzle-orm';

import { addDays, daysBetween } from '@/rules/dates';
import { giftPhrase } from '@/rules/moi';
import { moiEntries, moiEvents } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { familyOf } from '@/services/people/family';
import { distinctSets, peopleById, samePeople } from '@/services/people/identity';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem, Answer } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';

import { eventLines, type MoiEvent } from './events';
import { familyEntries } from './guests';

/** For so many days after a function, a gift is taken to belong to it. */
const LATE_GIFT_DAYS = 7;
/** And for so many, while it has no gift at all. */
const FORGOTTEN_DAYS = 90;

const hasNoGift = ({ db }: Reader, where?: SQL) =>
  notExists(
    db
      .select({ id: moiEntries.id })
      .from(moiEntries)
      .where(and(live(moiEntries), eq(moiEntries.eventId, moiEvents.id), where)),
  );

/** The host's latest gift to us or their spouse's, or failing those the rest of their family's. */
function lastReceived({ own, family }: ReturnType<Awaited<ReturnType<typeof familyEntries>>>): Phrase | undefined {
  const [theirs] = own;
  const relative =
    family.find(({ ofSpouse, date }) => ofSpouse && date > (theirs?.date ?? '')) ?? (theirs ? undefined : family[0]);
  const gift = relative ?? theirs;
  return (
    gift && {
      key: relative ? 'moi.relativeGaveIn' : 'moi.theyGaveIn',
      values: { name: relative?.name ?? '', gift: giftPhrase(gift), year: gift.date.slice(0, 4) },
    }
  );
}

const answerTo = ({ id: eventId, ours }: MoiEvent): Answer =>
  ours
    ? { label: { key: 'moi.openCounter' }, form: { screen: 'MoiCounter', params: { eventId } } }
    : { label: { key: 'moi.addEntry' }, form: { screen: 'MoiEntryForm', params: { eventId } } };

/**
 * Functions from today on: moi is no debt, so none is ever overdue. Another family's is answered by our gift, but one
 * that was handed over early leaves it in sight, since we may still attend.
 */
export async function comingFunctions(reader: Reader, { from, to }: DayRange): Promise<AgendaItem[]> {
  const today = reader.today();
  const events = await reader.db
    .select()
    .from(moiEvents)
    .where(
      and(
        live(moiEvents),
        between(moiEvents.date, from > today ? from : today, to),
        or(eq(moiEvents.ours, true), hasNoGift(reader, isNull(moiEntries.paidOn))),
      ),
    );
  if (events.length === 0) return [];

  const theirs = events.filter(({ ours }) => !ours);
  const lines = await eventLines(reader, events);
  const hosts = await peopleById(
    reader,
    theirs.map(({ hostId }) => hostId),
  );
  const giftsFrom = await familyEntries(
    reader,
    [...hosts.values()].map(({ id }) => id),
    eq(moiEntries.direction, 'received'),
  );
  const early = await reader.db
    .select()
    .from(moiEntries)
    .where(
      and(
        live(moiEntries),
        among(
          moiEntries.eventId,
          theirs.map(({ id }) => id),
        ),
        eq(moiEntries.direction, 'given'),
      ),
    );

  return events.map((event, index) => {
    const line = lines[index]!;
    const personId = hosts.get(event.hostId ?? '')?.id;
    const given = early.filter(({ eventId }) => eventId === event.id).map(giftPhrase);
    const moi: Phrase | undefined =
      given.length > 0
        ? { key: 'moi.givenEarly', values: { gift: given } }
        : personId && lastReceived(giftsFrom(personId));
    return {
      ...line,
      kind: 'due',
      time: event.time ?? undefined,
      detail: [line.detail, event.place, moi],
      personId,
      answer: given.length > 0 ? undefined : answerTo(event),
      eveNotice: { key: 'moi.eveNotice' },
    };
  });
}

/** The saved function that a gift written today most likely belongs to: the host's, or without a host our own. */
export async function likelyFunction(reader: Reader, { hostId }: { hostId?: string }) {
  const today = reader.today();
  async function nearest(whose: SQL) {
    const events = await reader.db
      .select({ id: moiEvents.id, date: moiEvents.date, kind: moiEvents.kind })
      .from(moiEvents)
      .where(
        and(
          live(moiEvents),
          whose,
          gte(moiEvents.date, addDays(today, -FORGOTTEN_DAYS)),
          or(gte(moiEvents.date, addDays(today, -LATE_GIFT_DAYS)), hasNoGift(reader)),
        ),
      );
    const distance = ({ date }: { date: string }) => Math.abs(daysBetween(today, date));
    return events.sort((a, b) => distance(a) - distance(b))[0] ?? null;
  }
  if (!hostId) return nearest(eq(moiEvents.ours, true));

  const own = await nearest(among(moiEvents.hostId, await samePeople(reader, hostId)));
  if (own) return own;
  const household = (await familyOf(reader, hostId)).filter(({ kinship }) => kinship !== 'sibling');
  const sets = await distinctSets(
    reader,
    household.map(({ id }) => id),
  );
  return nearest(
    among(
      moiEvents.hostId,
      sets.flatMap(({ ids }) => ids),
    ),
  );
}
