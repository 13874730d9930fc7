import { occurrences, waitingOccurrence } from '@/rules/repeats';
import type { reminders, Row } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

import { openReminders, type Reminder } from './openReminders';

export const reminderOn = ({ id, title, time, repeat }: Row<typeof reminders>, date: Day): AgendaItem => ({
  id,
  title,
  date,
  time,
  kind: 'reminder',
  daily: repeat === 'daily',
  icon: 'alarm',
  tone: 'warn',
  detail: repeat === 'none' ? undefined : { key: `planner.repeat_${repeat}` },
  link: { screen: 'Reminder', params: { id } },
});

/** A repeat has its one tap only at the occurrence that waits, so that a second tap never finishes the next. */
function agendaItems(reader: Reader, row: Reminder, dates: Day[]) {
  const turn = row.repeat === 'none' ? row.date : waitingOccurrence(row, reader.today());
  return dates.map((date): AgendaItem => ({
    ...reminderOn(row, date),
    answer:
      date === turn ? { label: { key: 'planner.done' }, due: { table: 'reminders', id: row.id, turn } } : undefined,
  }));
}

export const remindersIn = async (reader: Reader, range: DayRange) =>
  (await openReminders(reader, range)).flatMap((row) => agendaItems(reader, row, occurrences(row, range)));

/** A phone that was off drops the notification, so what was missed is read from the book. */
export async function missedReminders(reader: Reader) {
  const today = reader.today();
  return (await openReminders(reader)).flatMap((row) => {
    const date = waitingOccurrence(row, today);
    return date && date < today ? agendaItems(reader, row, [date]) : [];
  });
}
