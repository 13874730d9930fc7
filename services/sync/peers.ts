import { desc, eq } from 'drizzle-orm';

import { syncPeers, type Row } from '@/schema';
import type { Book, Reader } from '@/services/db/types';

export type Peer = Row<typeof syncPeers>;

const is = (deviceId: string) => eq(syncPeers.deviceId, deviceId);

export const listPeers = ({ db }: Reader) => db.select().from(syncPeers).orderBy(desc(syncPeers.lastSyncAt)).all();

export const findPeer = async ({ db }: Reader, deviceId: string): Promise<Peer | undefined> =>
  (await db.select().from(syncPeers).where(is(deviceId)))[0];

export const renamePeer = (book: Book, { deviceId, name }: Pick<Peer, 'deviceId' | 'name'>) =>
  book.write(async (tx) => void (await tx.local.update(syncPeers).set({ name }).where(is(deviceId))));

export const forgetPeer = (book: Book, deviceId: string) =>
  book.write(async (tx) => void (await tx.local.delete(syncPeers).where(is(deviceId))));
