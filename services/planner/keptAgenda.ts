import type { Area } from '@/services/area';
import { areas } from '@/services/areas';
import type { WatchableBook } from '@/services/db/book';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

/** What a notice needs to know of an item. */
export type Noticed = Pick<AgendaItem, 'kind' | 'date' | 'eveNotice'>;

/** The agenda, of which an area's part is read again only once one of its tables has changed. It adds those to `allRead`. */
export function keptAgenda(book: WatchableBook, allRead: Set<string>) {
  const kept = new Map<Area, { days: string; tables: Set<string>; items?: Noticed[] }>();

  async function partOf(area: Area, range: DayRange) {
    const days = range.from + range.to;
    let part = kept.get(area);
    if (part?.items && part.days === days) return part.items;
    kept.set(area, (part = { days, tables: new Set() }));
    const items = (await area.agenda?.(book.watching(part.tables, allRead), range)) ?? [];
    return (part.items = items.map(({ kind, date, eveNotice }) => ({ kind, date, eveNotice })));
  }

  return {
    read: async (range: DayRange) => (await Promise.all(areas.map((area) => partOf(area, range)))).flat(),
    stop: book.onCommit((touched) =>
      kept.forEach(({ tables }, area) => touched.some((table) => tables.has(table)) && kept.delete(area)),
    ),
  };
}
