import { HOLIDAYS } from '@/constants/holidays';
import { fastsIn, festivalsIn, type Fast, type Place } from '@/rules/almanac';
import { addDays } from '@/rules/dates';
import { settings } from '@/schema';
import type { Book } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

/** Notices are planned at every launch, and a whole year of fasts would need a year's positions of the moon. */
const FAST_DAYS_AHEAD = 92;

/** A festival that is among the `holidays` is not listed twice. */
export function festivalAgenda(range: DayRange, place: Place, holidays: AgendaItem[]) {
  const listed = HOLIDAYS.filter(({ en }) => holidays.some(({ id }) => id === en)).map(({ festival }) => festival);
  return festivalsIn(range, place)
    .filter(({ name }) => !listed.includes(name))
    .map(({ name, date }): AgendaItem => ({
      id: name,
      date,
      kind: 'festival',
      icon: 'sparkles',
      tone: 'good',
      title: { key: `almanac.${name}` },
      detail: { key: 'almanac.festival' },
      link: { screen: 'Panchangam', params: { date } },
    }));
}

export function fastAgenda(followed: string[], { from, to }: DayRange, place: Place) {
  const horizon = addDays(from, FAST_DAYS_AHEAD);
  return fastsIn(followed, { from, to: to < horizon ? to : horizon }, place).map(({ name, date }): AgendaItem => ({
    id: name,
    date,
    kind: 'fast',
    icon: 'moon-outline',
    tone: 'warn',
    title: { key: `almanac.${name}` },
    detail: { key: 'almanac.fast' },
    link: { screen: 'Panchangam', params: { date } },
    eveNotice: { key: 'almanac.fastTomorrow', values: { name: { key: `almanac.${name}` } } },
  }));
}

export const followFast = (book: Book, { name, followed }: { name: Fast; followed: boolean }) =>
  book.write(async (tx) => {
    const others = (await readSettings(tx)).followedFasts.filter((other) => other !== name);
    await tx.local.update(settings).set({ followedFasts: followed ? [...others, name] : others });
  });
