import { moiEvents } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { newestFirst } from '@/services/db/paging';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

/** The events that a moi list can go into. */
export async function eventChoices(reader: Reader) {
  const events = await reader.db
    .select()
    .from(moiEvents)
    .where(live(moiEvents))
    .orderBy(...newestFirst(moiEvents));
  return (await kindNamed('moiEvents')?.lines(reader, events)) ?? [];
}
