import { nameOf, shapeOf, type RecordTable } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

/** What an export writes in place of an id: the record's title, and its date if it has one. */
export async function recordNames(reader: Reader, table: RecordTable, ids: readonly (string | null)[]) {
  const rows = await recordsById(reader, table, ids);
  const kind = kindNamed(nameOf(table));
  const lines = rows.size > 0 ? await kind?.lines(reader, [...rows.values()]) : [];
  // Many share a person's name, or a title of the app's own such as "Wages paid". The detail then says which.
  const general = (title: Phrase) => kind?.exporting?.sharesTitles || (typeof title === 'object' && 'key' in title);
  const titles = new Map(lines?.map(({ id, title, detail }) => [id, [title, general(title) ? detail : null]]));
  const dated = shapeOf(table).date?.name;
  return new Map<string, Phrase>(
    [...rows].map(([id, row]) => [id, [titles.get(id), dated && { day: row[dated] as Day }]]),
  );
}
