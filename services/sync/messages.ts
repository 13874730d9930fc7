// What the phones say to each other, in the order they say it.
import { z } from 'zod';

import { idRule } from '@/schema/columns';

import { BATCH_ROWS } from '@/services/merge/travelling';

/** Later formats may add to this message but never change it, or they could not tell which phone to update. */
export const hello = z.object({ format: z.int(), deviceId: idRule(), now: z.iso.datetime() });

export const lastSync = z.object({ token: z.string().max(64) });

export const plan = z.object({ rows: z.int().min(0) });

/** `null` follows the last batch. */
export const batch = z.object({ table: z.string(), rows: z.array(z.unknown()).min(1).max(BATCH_ROWS) }).nullable();

/** Answers a batch once it is staged. */
export const receipt = z.literal('next');

export const ready = z.literal('ready');

/** `more`: merging made this phone write rows of its own, so another round follows. */
export const merged = z.enum(['merged', 'more']);
