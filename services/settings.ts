import { settings, type Row } from '@/schema';

import type { Book, Reader } from './db/types';

export type Settings = Row<typeof settings>;

export const readSettings = async ({ db }: Reader): Promise<Settings> => (await db.select().from(settings))[0]!;

export const saveSettings = (book: Book, changes: Partial<Omit<Settings, 'deviceId'>>) =>
  book.write(async (tx) => void (await tx.local.update(settings).set(changes)));
