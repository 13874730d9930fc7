// When a regular bill or a premium falls due, through any changes of its terms.
import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import type { Day, DayRange } from '@/types/calendar';
import type { Money } from '@/types/money';
import { compareText } from '@/utils/collections';

import { addDays, addMonths, daysBetween, isWithin, monthlyDates, monthOf, monthsBetween } from './dates';

export const MAX_MONTHS_APART = 60;

export interface Repeat {
  every: number;
  period: 'week' | 'month';
}

export interface Terms extends Repeat, Money {
  firstDue: Day;
  /** The day of the month, where the month of `firstDue` may be too short to show it. */
  dueDay: number | null;
  endsOn: Day | null;
}

export interface Schedule<Past extends Terms = Terms> {
  terms: Terms;
  past: readonly Past[];
  /** The dates of the dues that were paid or skipped. */
  answered: readonly Day[];
}

export interface ScheduledDue extends Money {
  date: Day;
}

export const earliest = (first: Day, ...others: (Day | null | undefined)[]) =>
  others.reduce<Day>((least, day) => (day && day < least ? day : least), first);

export const dayOfMonth = ({ firstDue, dueDay }: Pick<Terms, 'firstDue' | 'dueDay'>) => dueDay ?? +firstDue.slice(8);

export const sameRepeat = (a: Repeat, b: Repeat) => a.every === b.every && a.period === b.period;

const periodsApart = ({ every }: Repeat) => Math.min(Math.max(every, 1), MAX_MONTHS_APART);

function datesOf(terms: Terms, range: DayRange): Day[] {
  const { firstDue, period } = terms;
  if (period === 'month') return monthlyDates(firstDue, periodsApart(terms), range, dayOfMonth(terms));
  const step = 7 * periodsApart(terms);
  const first = Math.max(0, Math.ceil(daysBetween(firstDue, range.from) / step));
  const last = Math.floor(daysBetween(firstDue, range.to) / step);
  return Array.from({ length: last - first + 1 }, (_, turn) => addDays(firstDue, (first + turn) * step));
}

/** Every due in the range, answered or not. Terms give way to the next, even if a merge left them overlapping. */
function allDues({ terms, past }: Schedule, { from, to }: DayRange) {
  const inOrder = past
    .filter(({ firstDue, endsOn }) => firstDue <= endsOn! && firstDue < terms.firstDue)
    .sort((a, b) => compareText(a.firstDue, b.firstDue));
  return [...inOrder, terms].flatMap((each, index, all) => {
    const next = all[index + 1];
    const end = earliest(to, each.endsOn, terms.endsOn, next && addDays(next.firstDue, -1));
    return datesOf(each, { from, to: end }).map((date) => ({ date, terms: each }));
  });
}

/** An answer whose due has since moved, as on another phone, counts for the due in the same month or week. */
export function openDues(schedule: Schedule, range: DayRange): ScheduledDue[] {
  const around = { from: addDays(range.from, -31), to: addDays(range.to, 31) };
  const unmatched = new Set(schedule.answered.filter((day) => isWithin(day, around)));
  const unanswered = allDues(schedule, around).filter(({ date }) => !unmatched.delete(date));
  const months = new Set([...unmatched].map(monthOf));
  const answeredNearby = (date: Day, { period }: Terms) =>
    period === 'month' ? months.has(monthOf(date)) : [...unmatched].some((day) => Math.abs(daysBetween(day, date)) < 4);
  return unanswered
    .filter(({ date, terms }) => isWithin(date, range) && !answeredNearby(date, terms))
    .map(({ date, terms: { amount, currency } }) => ({ date, amount, currency }));
}

export const openDueOn = (schedule: Schedule, day: Day) => openDues(schedule, { from: day, to: day })[0];

/** The first open due from a day on, whether or not the schedule ends before it. Paying late moves nothing. */
export function firstOpenDue(schedule: Schedule, from: Day = FIRST_DAY): ScheduledDue {
  const terms = { ...schedule.terms, endsOn: null };
  const latest = [terms.firstDue, ...schedule.answered].reduce((most, day) => (day > most ? day : most), from);
  const to = addMonths(earliest(latest, LAST_DAY), periodsApart(terms) + 1);
  const [due] = openDues({ ...schedule, terms }, { from, to });
  return due ?? { date: terms.firstDue, amount: terms.amount, currency: terms.currency };
}

export const lastDueBefore = (schedule: Schedule, day: Day) =>
  allDues(schedule, { from: FIRST_DAY, to: earliest(addDays(day, -1), LAST_DAY) }).at(-1)?.date;

/** Where the due of `day` would fall under another repeat: one new period after the due before it. */
export function dueUnder(schedule: Schedule, day: Day, repeat: Repeat, notBefore: Day = FIRST_DAY): Day {
  const { terms } = schedule;
  const last = lastDueBefore(schedule, day);
  if (sameRepeat(terms, repeat) || !last || monthsBetween(last, day) > periodsApart(terms) + 1) return day;
  const dueDay = terms.period === 'month' ? dayOfMonth(terms) : null;
  const changed = { ...terms, ...repeat, firstDue: last, dueDay };
  return firstOpenDue({ terms: changed, past: [], answered: [last] }, notBefore).date;
}

/** New terms keep the 31st, unless the user moved their first date from where the old ones put it. */
export function keptDueDay(schedule: Schedule, oldDue: Day, next: Repeat & { firstDue: Day }, notBefore?: Day) {
  const unmoved = [oldDue, dueUnder(schedule, oldDue, next, notBefore)].includes(next.firstDue);
  const day = dayOfMonth(schedule.terms);
  return unmoved && addMonths(next.firstDue, 0, day) === next.firstDue ? day : null;
}
