import { listNotes, saveNote } from '@/services/planner/notes';
import { listReminders, readReminder, reopenReminder, saveReminder } from '@/services/planner/reminders';
import { listTasks, saveTask, setTaskDone } from '@/services/planner/tasks';

import { endpoints } from './api';

export const {
  useNotesInfiniteQuery,
  useTasksInfiniteQuery,
  useRemindersInfiniteQuery,
  useReminderQuery,
  useSaveNoteMutation,
  useSaveTaskMutation,
  useSetTaskDoneMutation,
  useSaveReminderMutation,
  useReopenReminderMutation,
} = endpoints(({ query, paged, mutation }) => ({
  notes: paged(listNotes),
  tasks: paged(listTasks),
  reminders: paged(listReminders),
  reminder: query(readReminder),
  saveNote: mutation(saveNote),
  saveTask: mutation(saveTask),
  setTaskDone: mutation(setTaskDone),
  saveReminder: mutation(saveReminder),
  reopenReminder: mutation(reopenReminder),
}));
