export { NoteForm } from './NoteForm';
export { Planner } from './Planner';
export { Reminder } from './Reminder';
export { ReminderForm } from './ReminderForm';
export { TaskForm } from './TaskForm';
