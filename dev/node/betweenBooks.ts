// Steps for tests, proofs and benchmarks in which records pass between books.
import { nameOf, recordTables, shapeOf } from '@/schema';
import { quoted, rowFrom } from '@/services/db/rows';
import type { Book } from '@/services/db/types';
import { makeBackup } from '@/services/backup/export';
import { replaceWithBackup } from '@/services/backup/replace';
import { mergeBackup, openBackup } from '@/services/backup/restore';
import { listConflicts, readConflict, settleConflict } from '@/services/merge/conflicts';
import { findTable } from '@/services/merge/travelling';
import { openChannel, type Role } from '@/services/sync/channel';
import { awaitGuest, joinHost } from '@/services/sync/pairing';
import { runSync } from '@/services/sync/session';
import type { PeerSocket } from '@/types/device/peerLink';
import type { SqlDriver } from '@/types/device/storage';
import { createInbox } from '@/utils/inbox';
import { Refusal } from '@/utils/refusal';

import { ONE_ROUND } from '../standIns/sqlcipher';

export const PASSPHRASE = 'கொல்லையில் மாமரம்';

const EVERY_ROW = recordTables
  .map(
    (table) =>
      `select '${nameOf(table)}', json_array(${quoted(shapeOf(table).columns)}) from "${nameOf(table)}" where seq > (select seq from since)`,
  )
  .join(' union all ');

/** Every record with its stamps, or those written after a write number, in an order that lets books be compared. */
export async function allRows(book: Book, after = -1) {
  const select = `with since (seq) as (select ?) ${EVERY_ROW}`;
  const rows = (await book.exclusive(({ query }) => query(select, [after]))).sort();
  return rows.map(([table, row]) => ({
    table: String(table),
    row: rowFrom(findTable(String(table))!, JSON.parse(String(row))),
  }));
}

/** Takes the third of a second of key stretching out of this book's backups, and the waits for the disk out of its writes. */
export function hurry(book: Book) {
  const { storage } = book.device;
  const { open, openReader } = storage;
  // On a damaged file, the failure is left for the app's own first statement to meet.
  const hurried = (driver: SqlDriver) =>
    driver
      .query(ONE_ROUND)
      .catch(() => {})
      .then(() => driver);
  storage.open = (key, path) => open(key, path).then(hurried);
  storage.openReader = (key) => openReader(key).then(hurried);
  return book.exclusive(async ({ query }) => {
    await query(ONE_ROUND);
    await query('PRAGMA synchronous = OFF');
  });
}

export async function backupBytes(book: Book, passphrase = PASSPHRASE) {
  const { path } = await makeBackup(book, { passphrase });
  return book.device.files.read(path);
}

export async function openBytes(book: Book, bytes: Uint8Array, passphrase = PASSPHRASE) {
  const path = book.device.files.pathOf('scratch', 'picked');
  await book.device.files.write(path, bytes);
  return openBackup(book, { path, passphrase });
}

export const restoreBytes = async (book: Book, bytes: Uint8Array, way: 'merge' | 'replace') =>
  (way === 'merge' ? mergeBackup : replaceWithBackup)(book, await openBytes(book, bytes));

/** Answers a record's conflict, or the first that is listed, with all that was set aside. */
export async function takeSetAside(book: Book, recordId?: string) {
  const id = recordId ?? (await listConflicts(book, undefined, null)).items[0]?.id ?? '';
  const picks = (await readConflict(book, id))?.questions.map((choices) => choices[1]!.key) ?? [];
  return settleConflict(book, { id, picks });
}

/** Starts listening, and gives the code on the screen and the channel to come. */
export async function showCode(book: Book, signal = new AbortController().signal) {
  let channel!: ReturnType<typeof awaitGuest>;
  const code = await new Promise<string>((resolve, reject) => {
    channel = awaitGuest(book.device, resolve, signal);
    channel.catch(reject);
  });
  return { code, channel };
}

/** The host's channel and the guest's, over TCP on loopback. */
export async function pairOverTcp(host: Book, guest: Book) {
  const { code, channel } = await showCode(host);
  return Promise.all([channel, joinHost(guest.device, code, new AbortController().signal)]);
}

export async function syncOverTcp(host: Book, guest: Book) {
  const [hosted, joined] = await pairOverTcp(host, guest);
  return Promise.all([runSync(host, hosted), runSync(guest, joined)]);
}

/** Gets each frame of either direction, numbered from 0, and gives the bytes that arrive, or `null` to cut the link. */
export type Meddler = (frame: Uint8Array, number: number) => Uint8Array | null | Promise<Uint8Array | null>;

/** Syncs through a pipe in memory. Gives each phone's result, or the fault that it refused with. */
export function syncOverPipe(host: Book, guest: Book, meddle: Meddler = (frame) => frame) {
  const secret = host.device.crypto.randomBytes(32);
  const inboxes = { host: createInbox(), guest: createInbox() };
  const close = () => Object.values(inboxes).forEach((inbox) => inbox.end());
  let frames = 0;

  async function take(book: Book, role: Role, other: Role) {
    const socket: PeerSocket = {
      close,
      receive: inboxes[role].receive,
      async send(frame) {
        const arriving = await meddle(frame, frames++);
        if (arriving) inboxes[other].push(arriving);
        else close();
      },
    };
    try {
      return await runSync(book, await openChannel(book.device.crypto, socket, secret, role));
    } catch (error) {
      close();
      if (error instanceof Refusal) return error.fault;
      throw error;
    }
  }
  return Promise.all([take(host, 'host', 'guest'), take(guest, 'guest', 'host')]);
}
