import type { Day } from '@/types/calendar';

import { useWords } from './useWords';

/** The title of a day on Home. */
export const useDayTitle = (day: Day) => useWords().weekday(day);
