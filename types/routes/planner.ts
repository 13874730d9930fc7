export type PlannerSection = 'notes' | 'tasks' | 'reminders';

export type PlannerRoutes = {
  Planner: { section?: PlannerSection } | undefined;
  NoteForm: { id?: string } | undefined;
  TaskForm: { id?: string; date?: string } | undefined;
  Reminder: { id: string };
  ReminderForm: { id?: string; date?: string; linkType?: string; linkId?: string } | undefined;
};
