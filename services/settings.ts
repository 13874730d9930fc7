import { settings, type Row } from '@/schema';

import { shared } from './db/sharedReads';
import type { Book } from './db/types';

export type Settings = Row<typeof settings>;

export const readSettings = shared(async ({ db }): Promise<Settings> => (await db.select().from(settings))[0]!);

export const saveSettings = (book: Book, changes: Partial<Omit<Settings, 'deviceId'>>) =>
  book.write(async (tx) => void (await tx.local.update(settings).set(changes)));
