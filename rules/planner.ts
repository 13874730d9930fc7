// What may be typed into a note, a task or a reminder. Forms and services check the same rules.
import { z } from 'zod';

import { REPEATS } from '@/schema';

import { because, typed } from './typed';

export const noteRules = z.object({ title: typed.line(), body: typed.text(), pinned: z.boolean() }).partial();

export const taskRules = z.object({ title: typed.name(), due: typed.optional(typed.day()), done: z.boolean() });

export const reminderRules = z.object({
  title: typed.name(),
  date: typed.day(),
  time: z.iso.time({ precision: -1, ...because('planner.chooseTime') }),
  repeat: z.enum(REPEATS),
});
