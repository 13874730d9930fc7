import type { Area } from '@/services/area';
import { readSettings } from '@/services/settings';

import { holidayAgenda, seedHolidays } from './holidays';
import { indexTamilDays, tamilDayAgenda } from './tamilDays';

export const almanacArea: Area = {
  seed: seedHolidays,
  followers: [indexTamilDays],
  async agenda(reader, range) {
    const settings = await readSettings(reader);
    const holidays = settings.holidayFeed ? await holidayAgenda(reader, range) : [];
    return [...holidays, ...(await tamilDayAgenda(reader, range, settings))];
  },
};
