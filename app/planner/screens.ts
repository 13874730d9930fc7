import type { Screens } from '@/types/routes';
import type { PlannerRoutes } from '@/types/routes/planner';

import { NoteForm } from './NoteForm';
import { Planner } from './Planner';
import { Reminder } from './Reminder';
import { ReminderForm } from './ReminderForm';
import { TaskForm } from './TaskForm';

export const plannerScreens: Screens<PlannerRoutes> = { Planner, NoteForm, TaskForm, Reminder, ReminderForm };
