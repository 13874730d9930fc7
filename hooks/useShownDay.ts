import { useCallback, useState } from 'react';

import { useToday } from '@/context/TodayContext';
import { dayOf, instantOf, isWithin, rangeOf } from '@/rules/dates';
import type { Day } from '@/types/calendar';

const isDay = (text: string) => dayOf(instantOf(text)) === text && isWithin(text, rangeOf(''));

const choose = (wanted?: Day, shown?: Day) =>
  wanted === undefined || isDay(wanted) ? { day: wanted, refused: false } : { day: shown, refused: true };

/** The date that a page shows: today, until another is picked. A date outside the app's years is `refused`. */
export function useShownDay(initial?: Day) {
  const today = useToday();
  const [{ day = today, refused }, setChoice] = useState(() => choose(initial));
  const pick = useCallback((wanted?: Day) => setChoice((shown) => choose(wanted, shown.day)), []);
  return { date: day, isToday: day === today, refused, pick };
}
