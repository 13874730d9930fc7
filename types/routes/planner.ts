export type PlannerRoutes = {
  Planner: undefined;
  NoteForm: { id?: string } | undefined;
  TaskForm: { id?: string; date?: string } | undefined;
  ReminderForm: { id?: string; date?: string; linkType?: string; linkId?: string } | undefined;
};
