import { and, eq, gte, sql } from 'drizzle-orm';

import { ANIMAL_EVENT_ICONS } from '@/constants/farm';
import { animalDues, LAPSE_DAYS, type AnimalDue } from '@/rules/animalDues';
import { addDays, isWithin } from '@/rules/dates';
import { animalEvents, livestock } from '@/schema';
import { shared } from '@/services/db/sharedReads';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { Answer, Due } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';
import { compareText, groupBy } from '@/utils/collections';

import { withStates, type Animal } from './animals';

/** Longer than any pregnancy and the wait for a late birth. */
const BREEDING_DAYS = 400;

/** The events that can still bear on a due, of the herd or of one animal. */
async function recentEvents({ db, today }: Reader, animalId?: string) {
  const theirs = and(live(animalEvents), animalId ? eq(animalEvents.livestockId, animalId) : undefined);
  // The plus keeps SQLite on the index of doses.
  const doses = await db
    .select({ date: sql<Day | null>`min(+${animalEvents.date})` })
    .from(animalEvents)
    .where(and(live(animalEvents), gte(animalEvents.nextDue, addDays(today(), -LAPSE_DAYS.dose))));
  const [since] = [addDays(today(), -BREEDING_DAYS), ...doses.flatMap(({ date }) => date ?? [])].sort();
  return db
    .select()
    .from(animalEvents)
    .where(and(theirs, gte(animalEvents.date, since!)));
}

/** Soonest first. An animal that is sold or dead has none. */
export const duesOfAnimal = async (reader: Reader, animal: Animal) =>
  animalDues(animal, animal.status === 'active' ? await recentEvents(reader, animal.id) : [], reader.today()).sort(
    (a, b) => compareText(a.date, b.date),
  );

function answerTo({ turn, event, answeredBy: kind }: AnimalDue): Answer {
  const label: Phrase = { key: `farm.answer_${turn}` };
  if (turn === 'dryOff') return { label, due: { table: 'animalEvents', id: event.id, turn } };
  const note = turn === 'dose' ? event.note : undefined;
  return { label, form: { screen: 'AnimalEventForm', params: { livestockId: event.livestockId, kind, note } } };
}

/** It names and opens the animal, except on her own page. */
export function dueLine(due: AnimalDue, animal?: Animal): Due {
  const { turn, date, event, answeredBy } = due;
  const name = event.kind === 'vaccinated' || event.kind === 'dewormed' ? event.kind : turn;
  return {
    id: `${event.id}:${turn}`,
    kind: 'due',
    date,
    icon: ANIMAL_EVENT_ICONS[turn === 'heatCheck' ? 'heat' : answeredBy],
    tone: 'warn',
    title: { key: `farm.due_${name}` },
    detail: [animal?.tag, turn === 'dose' ? event.note : null],
    link: animal && { screen: 'Animal', params: { id: animal.id } },
    answer: answerTo(due),
  };
}

const allDues = shared(async (reader) => {
  const eventsOf = groupBy(await recentEvents(reader), ({ livestockId }) => livestockId);
  const rows = await recordsById(reader, livestock, [...eventsOf.keys()]);
  return (await withStates(reader, [...rows.values()]))
    .filter(({ status, deletedAt }) => status === 'active' && !deletedAt)
    .flatMap((animal) =>
      animalDues(animal, eventsOf.get(animal.id)!, reader.today()).map((due) => dueLine(due, animal)),
    );
});

export const herdDues = async (reader: Reader, range: DayRange) =>
  (await allDues(reader)).filter(({ date }) => isWithin(date, range));
