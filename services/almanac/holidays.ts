import { between, sql } from 'drizzle-orm';

import { HOLIDAY_YEARS, HOLIDAYS } from '@/constants/holidays';
import { holidayCache, type Row } from '@/schema';
import type { Reader, Tx } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

const bundled = () =>
  HOLIDAYS.flatMap(({ dates, en }) =>
    dates.split(' ').map((monthDay, index): Row<typeof holidayCache> => {
      const year = HOLIDAY_YEARS.first + index;
      return {
        date: `${year}-${monthDay}`,
        name: en,
        source: year <= HOLIDAY_YEARS.lastGazetted ? 'gazetted' : 'provisional',
      };
    }),
  );

/** Makes the cache equal to the bundled table, which an update may change. When it already is, this is one read. */
export async function seedHolidays(tx: Tx) {
  const rows = bundled();
  const { date, name, source } = holidayCache;
  const [cached] = await tx.db.select({ text: sql`group_concat(${date} || ${name} || ${source})` }).from(holidayCache);
  if (cached?.text === rows.map((row) => row.date + row.name + row.source).join()) return;
  await tx.local.delete(holidayCache);
  await tx.local.insert(holidayCache).values(rows);
}

/** Republic Day and its like need no order to fix their date. */
const hasFixedDate = (name: string) =>
  HOLIDAYS.some(({ en, festival, dates }) => en === name && !festival && new Set(dates.split(' ')).size === 1);

export async function holidayAgenda({ db }: Reader, { from, to }: DayRange): Promise<AgendaItem[]> {
  const rows = await db
    .select()
    .from(holidayCache)
    .where(between(holidayCache.date, from, to));
  return rows.map(({ date, name, source }) => ({
    id: name,
    date,
    kind: 'holiday',
    icon: 'flag',
    tone: 'danger',
    title: { ta: HOLIDAYS.find(({ en }) => en === name)?.ta ?? name, en: name },
    detail: [
      { key: 'almanac.publicHoliday' },
      source === 'provisional' && !hasFixedDate(name) ? { key: 'almanac.provisional' } : null,
    ],
  }));
}
