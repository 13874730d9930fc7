import { FIRST_DAY } from '@/constants/limits';
import { addDays } from '@/rules/dates';
import { finishedReminders, notes, reminders, tasks } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { noteLine } from './notes';
import { reminderFollowers } from './openReminders';
import { missedReminders, remindersIn } from './reminderAgenda';
import { answerReminder, finishId, finishLines, reminderCards } from './reminders';
import { answerTask, taskLine, tasksDue } from './tasks';

export const plannerArea: Area = {
  records: [
    recordKind(notes, { label: 'planner.notes', searchable: true, lines: (_, rows) => rows.map(noteLine) }),
    recordKind(tasks, {
      label: 'planner.tasks',
      searchable: true,
      lines: (_, rows) => rows.map(taskLine),
      answer: answerTask,
    }),
    recordKind(reminders, {
      label: 'planner.reminders',
      searchable: true,
      lines: reminderCards,
      answer: answerReminder,
    }),
    recordKind(finishedReminders, {
      label: 'planner.list_finishedReminders',
      lines: finishLines,
      idOf: (row) => finishId(row.reminderId, row.date),
    }),
  ],
  followers: reminderFollowers,
  agenda: async (reader, range) => [...(await remindersIn(reader, range)), ...(await tasksDue(reader, range))],
  overdue: async (reader) => [
    ...(await missedReminders(reader)),
    ...(await tasksDue(reader, { from: FIRST_DAY, to: addDays(reader.today(), -1) })),
  ],
};
