import { useSettings } from '@/context/SettingsContext';
import { tamilDayWords } from '@/locales/almanacWords';
import { CHENNAI, tamilDate } from '@/rules/almanac';
import type { Day } from '@/types/calendar';

import { usePlace } from './usePlace';
import { useWords } from './useWords';

export const useTamilDate = (day: Day) => tamilDate(day, usePlace() ?? CHENNAI, useSettings().tamilDateSystem);

/** தை 6, புதன் */
export function useDayTitle(day: Day) {
  const { say, weekday } = useWords();
  return `${say(tamilDayWords(useTamilDate(day)))}, ${weekday(day)}`;
}
