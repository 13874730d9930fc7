import { eq } from 'drizzle-orm';

import { moiEntries, moiEvents } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { ExportHooks, Listed } from '@/services/export/hooks';
import { peopleById } from '@/services/people/identity';

import { eventLinesWithTotals } from './events';

const EVENT_COLUMNS = ['event', 'date', 'eventKind', 'ours', 'host', 'hostVillage', 'hostKinName'] as const;

export const eventsExport: ExportHooks<typeof moiEvents> = {
  // What is part of a function is written with all of it, so that an import can make it again.
  async columnsFor(reader, { owner }, ids) {
    if (!owner) return undefined;
    const events = await recordsById(reader, moiEvents, ids);
    const hosts = await peopleById(
      reader,
      [...events.values()].map(({ hostId }) => hostId),
    );
    return {
      headings: EVENT_COLUMNS.map((column) => ({ key: `exporting.of_${column}` })),
      cells(id) {
        const event = events.get(id);
        if (!event) return [];
        const { title, date, kind, ours, hostId } = event;
        const { fullName, village, kinName } = hosts.get(hostId ?? '') ?? {};
        return [
          title,
          date,
          { key: `exporting.is_${kind}` },
          { key: `exporting.is_${ours ? 'yes' : 'no'}` },
          fullName,
          village,
          kinName,
        ];
      },
    };
  },
};

export const giftsExport: ExportHooks<typeof moiEntries> = {
  async narrowed(reader, { eventId }: Listed & { eventId?: string }) {
    if (!eventId) return {};
    const events = await recordsById(reader, moiEvents, [eventId]);
    const [{ title, date } = {}] = await eventLinesWithTotals(reader, [...events.values()]);
    return { where: eq(moiEntries.eventId, eventId), words: [title, date && { day: date }] };
  },
};
