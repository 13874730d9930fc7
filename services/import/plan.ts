import { people, writeCounter } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { Person } from '@/services/people/identity';
import type { Records, WrittenPerson } from '@/types/importing';
import { compareText, groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { freeId } from './freshRows';
import { guestList, type Guest } from './guests';
import { moiAdditions } from './moi';
import { peopleAdditions } from './people';
import { transactionAdditions } from './transactions';
import { batch, isAdded, type Answers, type Seat, type Seating } from './types';

/** Whether a name is one of these known people, or, with `times`, whether its lines in one event are one person. */
export interface Question {
  id: string;
  person: WrittenPerson;
  candidates: Person[];
  times?: number;
}

const repeatQuestion = (guest: Guest) => `${guest.key} again`;

/** Holds a file's records against the book, and writes nothing. `into` is the function or account that was chosen. */
export async function surveyImport(reader: Reader, source: Records, into?: string) {
  const [counted] = await reader.db.select().from(writeCounter);
  const guests = await guestList(
    reader,
    source.records.some(({ person }) => person),
  );
  const additions = await (source.target === 'moi'
    ? moiAdditions(reader, source.records, guests, into)
    : source.target === 'people'
      ? peopleAdditions(reader, source.records, guests)
      : transactionAdditions(reader, source, guests, into));

  const timesOf = new Map<Guest, number>();
  for (const { guest, number } of additions.seats) timesOf.set(guest, Math.max(timesOf.get(guest) ?? 0, number + 1));
  const claims = groupBy(timesOf.keys(), (guest) => guests.matchOf(guest).sure?.id);
  const sure = new Map<Guest, Person>();
  const questions: Question[] = [];
  for (const [guest, times] of timesOf) {
    const { person } = guest;
    const match = guests.matchOf(guest);
    // Two names in a file that both fit one known person may well be two people.
    if (match.sure && claims.get(match.sure.id)!.length === 1) sure.set(guest, match.sure);
    else if (match.candidates.length > 0) questions.push({ id: guest.key, person, candidates: match.candidates });
    if (times > 1 && source.target === 'moi')
      questions.push({ id: repeatQuestion(guest), person, candidates: [], times });
  }
  return { ...additions, source, into, seq: counted!.seq, guests, sure, questions };
}

export type Survey = Awaited<ReturnType<typeof surveyImport>>;

function planOf(survey: Survey, answers: Answers) {
  const { guests, sure, source } = survey;
  const placeOf = ({ guest, number }: Seat) => (number > 0 && answers[repeatQuestion(guest)] ? 0 : number);
  const taken = new Set(guests.takenIds);
  const made: (WrittenPerson & { id: string })[] = [];
  const madeAt = remembered((_place: number) => new Map<Guest, { id: string }>());

  const seating: Seating = {
    known(seat) {
      const { guest } = seat;
      if (placeOf(seat) > 0) return undefined;
      return sure.get(guest) ?? guests.matchOf(guest).candidates.find(({ id }) => id === answers[guest.key]);
    },
    idOf(seat) {
      const { key, person } = seat.guest;
      const place = placeOf(seat);
      const seated = madeAt(place);
      const id = (seating.known(seat) ?? seated.get(seat.guest))?.id;
      if (id) return id;
      const draft = { id: freeId(taken, 'person', key, String(place)), ...person };
      seated.set(seat.guest, draft);
      made.push(draft);
      return draft.id;
    },
  };

  const changes = survey.changes(seating, answers);
  const updated = (changes.completed ?? 0) + (changes.edits?.length ?? 0);
  const count = changes.rows.length + updated;
  const waiting = survey.doubles.filter((double) => !answers[double.id] && !isAdded(double, answers)).length;
  const known = new Map<Guest, Person>();
  for (const seat of survey.seats) {
    const person = seating.known(seat);
    if (person) known.set(seat.guest, person);
  }
  const newPeople =
    source.target === 'people'
      ? survey.seats.filter((seat) => !seating.known(seat)).map(({ guest }) => guest.person)
      : made;
  return {
    ...changes,
    // In the order of their ids, new people are added at the ends of their indexes, and not all over them.
    batches: [
      batch(
        people,
        [...made].sort((a, b) => compareText(a.id, b.id)),
      ),
      ...changes.batches,
    ],
    /** Records to add or to update. */
    count,
    updated,
    /** Rows that stay out until their question is answered. */
    waiting,
    already: source.records.length - count - waiting,
    known: [...known].map(([guest, person]) => ({ written: guest.person, person })),
    newPeople,
  };
}

export type ImportPlan = ReturnType<typeof planOf>;

const lastPlans = new WeakMap<Survey, { answers: Answers; plan: ImportPlan }>();

/** The rows that an import would save, given these answers. The preview and the import share one plan, which is large. */
export function planImport(survey: Survey, answers: Answers) {
  if (lastPlans.get(survey)?.answers !== answers) lastPlans.set(survey, { answers, plan: planOf(survey, answers) });
  return lastPlans.get(survey)!.plan;
}
