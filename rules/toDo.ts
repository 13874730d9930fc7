// How Home divides and orders the week's agenda.
import type { Day } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

export const asksForAction = ({ kind }: AgendaItem) => kind === 'due' || kind === 'task' || kind === 'reminder';

/**
 * Dues that are behind, the oldest first; today's dues; today's tasks and reminders, and then missed ones. These three
 * take turns, so that no number of one kind hides another. The rest of the week follows.
 */
export function toDoList({ overdue, coming }: Record<'overdue' | 'coming', AgendaItem[]>, today: Day) {
  const isDue = ({ kind }: AgendaItem) => kind === 'due';
  const asking = coming.filter(asksForAction);
  const todays = asking.filter(({ date }) => date === today);
  const pressing = [
    overdue.filter(isDue),
    todays.filter(isDue),
    [...todays, ...overdue.toReversed()].filter((item) => !isDue(item)),
  ]
    .flatMap((items) => items.map((item, turn) => ({ item, turn })))
    .sort((a, b) => a.turn - b.turn);
  return [...pressing.map(({ item }) => item), ...asking.filter(({ date }) => date !== today)];
}
