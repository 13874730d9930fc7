import type { Area } from '@/services/area';
import { readSettings } from '@/services/settings';

import { fastAgenda, festivalAgenda } from './festivals';
import { holidayAgenda, seedHolidays } from './holidays';
import { almanacPlace, indexTamilDays, tamilDayAgenda } from './tamilDays';

export const almanacArea: Area = {
  seed: seedHolidays,
  followers: [indexTamilDays],
  async agenda(reader, range) {
    const settings = await readSettings(reader);
    const place = almanacPlace(reader, settings);
    const holidays = settings.holidayFeed ? await holidayAgenda(reader, range) : [];
    return [
      ...holidays,
      ...(range.withFestivals ? festivalAgenda(range, place, holidays) : []),
      ...fastAgenda(settings.followedFasts, range, place),
      ...(await tamilDayAgenda(reader, range, settings)),
    ];
  },
};
