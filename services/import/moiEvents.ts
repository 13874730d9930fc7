import { bare } from '@/rules/importing/vocabulary';
import { moiEvents } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { MoiRecord, WrittenEvent } from '@/types/importing';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { freeId } from './freshRows';
import type { GuestList } from './guests';

/** Where a record goes. `written` is there if the event has yet to be made. */
export interface Destination {
  id: string;
  ours: boolean;
  written?: WrittenEvent;
}

/** Until the user has chosen an event, a preview reads the list as the guests of our own. */
export const UNCHOSEN: Destination = { id: '', ours: true };

export async function eventFinder({ db }: Reader, { spellingOfId, spellingsOf }: GuestList, eventId?: string) {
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
      const possible = (onDay.get(event.date) ?? []).filter(
        (other) => other.ours === event.ours && (!event.host || hosts.includes(spellingOfId(other.hostId))),
      );
      const named = possible.filter(
        (other) =>
          titleOf(other.title) === titleOf(event.title) && (event.title || other.kind === (event.kind ?? 'other')),
      );
      // A sheet that gives only the date means that day's function.
      const found = !event.title && !event.kind && possible.length === 1 ? possible : named;
      for (const twin of found) twins.set(twin.id, twins.get(found[0]!.id) ?? found[0]!.id);
      destinations.set(key, found[0] ?? { id: freeId(taken, 'event', key), ours: event.ours, written: event });
    }
    return destinations.get(key)!;
  }
  return { destinationOf, twins };
}
