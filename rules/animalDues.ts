import type { animalEvents, Row, Species } from '@/schema';
import type { Day } from '@/types/calendar';

import { addDays } from './dates';

export type AnimalEvent = Row<typeof animalEvents>;
export type AnimalEventKind = AnimalEvent['kind'];

export const GESTATION_DAYS: Partial<Record<Species, number>> = { cow: 283, buffalo: 310, goat: 150 };
const HEAT_CYCLE_DAYS = 21;
const DRY_DAYS = 60;
/** A dose given up to this many days early is the one that was due, whatever it is called. */
const EARLY_DOSE_DAYS = 7;

/** How long a due that nobody answers stays. */
export const LAPSE_DAYS = { heatCheck: HEAT_CYCLE_DAYS, dryOff: DRY_DAYS, birth: 60, dose: 365 };

export interface AnimalDue {
  turn: keyof typeof LAPSE_DAYS;
  date: Day;
  /** The event that it follows from. */
  event: AnimalEvent;
  answeredBy: AnimalEventKind;
}

export const isDose = (kind: string) => ['vaccinated', 'dewormed', 'treated'].includes(kind);

interface Animal {
  species: Species;
  inMilk: boolean;
}

function breedingDues({ species, inMilk }: Animal, events: readonly AnimalEvent[]): AnimalDue[] {
  const start = events.findLastIndex(({ kind }) => kind === 'heat' || kind === 'insemination' || kind === 'calved');
  const mating = events[start]?.kind === 'insemination' ? events[start] : undefined;
  const checks = events.slice(start + 1).filter(({ kind }) => kind === 'pregnant');
  const event = mating ?? checks[0];
  if (!event) return [];

  const gestation = mating && GESTATION_DAYS[species];
  const birth = checks.findLast(({ nextDue }) => nextDue)?.nextDue ?? (gestation && addDays(event.date, gestation));
  const dues: AnimalDue[] = [];
  if (gestation && checks.length === 0)
    dues.push({ turn: 'heatCheck', date: addDays(event.date, HEAT_CYCLE_DAYS), event, answeredBy: 'pregnant' });
  if (birth && inMilk) dues.push({ turn: 'dryOff', date: addDays(birth, -DRY_DAYS), event, answeredBy: 'driedOff' });
  if (birth) dues.push({ turn: 'birth', date: birth, event, answeredBy: 'calved' });
  return dues;
}

/** The open doses that an event gives: those of its name or, failing that, any that are nameless or about due. */
export function dosesGivenBy({ kind, date, note }: Pick<AnimalEvent, 'kind' | 'date' | 'note'>, open: AnimalEvent[]) {
  const ofKind = open.filter((dose) => dose.kind === kind);
  const named = ofKind.filter((dose) => note && dose.note.toLowerCase() === note.toLowerCase());
  const isAboutDue = (dose: AnimalEvent) => date > dose.date && addDays(date, EARLY_DOSE_DAYS) >= dose.nextDue!;
  return named.length > 0 ? named : ofKind.filter((dose) => !note || !dose.note || isAboutDue(dose));
}

function doseDues(events: readonly AnimalEvent[]) {
  const open = new Set<AnimalEvent>();
  for (const event of events) {
    for (const dose of dosesGivenBy(event, [...open])) open.delete(dose);
    if (event.nextDue && isDose(event.kind)) open.add(event);
  }
  return [...open].map((event): AnimalDue => ({ turn: 'dose', date: event.nextDue!, event, answeredBy: event.kind }));
}

/** An animal is served on the day of her heat, so a heat comes first in its day whichever was entered first. */
const orderOf = ({ date, kind, createdAt, id }: AnimalEvent) => `${date}${kind === 'heat' ? 0 : 1}${createdAt}${id}`;

/** What an animal's events leave to be done. */
export function animalDues(animal: Animal, events: readonly AnimalEvent[], today: Day) {
  const oldestFirst = [...events].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  return [...breedingDues(animal, oldestFirst), ...doseDues(oldestFirst)].filter(
    ({ turn, date }) => date >= addDays(today, -LAPSE_DAYS[turn]),
  );
}
