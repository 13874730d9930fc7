// One sync, from hello to commit. Both phones run the same steps.
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { momentOf } from '@/rules/dates';
import { isBuiltIn } from '@/rules/edits';
import { nameOf, syncPeers, writeCounter, type RecordTable, type StoredRow } from '@/schema';
import { FORMAT } from '@/services/db/migrate';
import { valuesOf } from '@/services/db/rows';
import type { Book } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import type { Source } from '@/services/merge/held';
import { merge } from '@/services/merge/mergeRows';
import { acceptedRows, findTable } from '@/services/merge/travelling';
import { findOldTwins, findTwinsEnteredHere } from '@/services/merge/twins/find';
import type { Channel } from './channel';
import * as messages from './messages';
import { countUnsent, forEachUnsentBatch, type Unsent } from './outgoing';
import { findPeer } from './peers';
import { dropStaged, stageBatch, takeStaged } from './staging';
import { garbled } from './wire';

const MAX_CLOCK_GAP_MS = 5 * 60_000;
const MAX_SYNC_ROWS = 5_000_000;
/** A mend can call for another, as when a part moves under the loan that was kept and proves to be a twin there. */
const MAX_ROUNDS = 4;

export interface SyncProgress {
  stage: 'exchanging' | 'merging';
  fraction: number;
}

export interface SyncResult {
  sent: number;
  received: number;
  conflicts: number;
  /** False when this phone has merged but the other did not say that it has. */
  confirmed: boolean;
}

async function swap<Message>(channel: Channel, rule: z.ZodType<Message>, mine: Message) {
  await channel.send(mine);
  return channel.receive(rule);
}

type Meeting = Pick<Source, 'now'> & { deviceId: string };

/** Both phones judge the same two hellos, so both stop for the same reason, or merge by the same time. */
async function greet(book: Book, channel: Channel): Promise<Meeting> {
  const { deviceId } = await readSettings(book);
  const now = book.device.clock.now().toISOString();
  const other = await swap(channel, messages.hello, { format: FORMAT, deviceId, now });
  if (other.format !== FORMAT) throw new Refusal(other.format > FORMAT ? 'sync.updateThis' : 'sync.updateOther');
  if (Math.abs(Date.parse(other.now) - Date.parse(now)) > MAX_CLOCK_GAP_MS)
    throw new Refusal('sync.clocks', { values: { here: momentOf(now), there: momentOf(other.now) } });
  return { deviceId: other.deviceId, now: Math.max(Date.parse(now), Date.parse(other.now)) };
}

async function agreeOnUnsent(book: Book, channel: Channel, peerId: string): Promise<Unsent> {
  const peer = await findPeer(book, peerId);
  const { token } = await swap(channel, messages.lastSync, { token: peer?.token ?? '' });
  const upTo = (await book.db.select().from(writeCounter))[0]!.seq;
  return token && token === peer?.token
    ? { after: peer.agreedSeq, upTo, except: peerId }
    : { after: 0, upTo, except: '' };
}

/** Sends and stages the batches, the guest's first. Each waits for its receipt, so only one is ever in memory. */
async function exchange(book: Book, channel: Channel, unsent: Unsent, onProgress: (fraction: number) => void) {
  const mine = await countUnsent(book, unsent);
  const theirs = await swap(channel, messages.plan, { rows: mine.rows });
  if (Math.max(mine.rows, theirs.rows) > MAX_SYNC_ROWS) throw new Refusal('sync.tooMany');
  const outcome = { sent: 0, received: 0, staged: 0 };
  let moved = 0;

  function count(direction: 'sent' | 'received', rows: StoredRow[]) {
    outcome[direction] += rows.filter((row) => !isBuiltIn(row)).length;
    moved += rows.length;
    onProgress(moved / (mine.rows + theirs.rows));
  }

  async function sendBatch(table: RecordTable, rows: StoredRow[]) {
    await channel.send({ table: nameOf(table), rows: rows.map((row) => valuesOf(table, row)) });
    await channel.receive(messages.receipt);
    count('sent', rows);
  }

  async function sendAll() {
    for (const table of mine.tables) await forEachUnsentBatch(book, table, unsent, (rows) => sendBatch(table, rows));
    await channel.send(null);
  }

  async function receiveAll() {
    for (let batch; (batch = await channel.receive(messages.batch));) {
      const table = findTable(batch.table);
      const rows = table && acceptedRows(table, batch.rows);
      outcome.staged += batch.rows.length;
      if (!rows || outcome.staged > theirs.rows) throw garbled();
      await stageBatch(book, channel.token, table, rows);
      await channel.send('next');
      count('received', rows);
    }
  }

  for (const turn of channel.role === 'guest' ? [sendAll, receiveAll] : [receiveAll, sendAll]) await turn();
  await swap(channel, messages.ready, 'ready');
  return outcome;
}

/** Only now does the sync count as a copy elsewhere. If this cannot be written, Home merely asks for a backup sooner. */
const noteConfirmed = (book: Book, deviceId: string) =>
  book
    .write(async (tx) => {
      const confirmed = sql`json_object('at', ${syncPeers.lastSyncAt}, 'seq', ${syncPeers.agreedSeq})`;
      await tx.local.update(syncPeers).set({ confirmed }).where(eq(syncPeers.deviceId, deviceId));
    })
    .catch(() => {});

type OnProgress = (progress: SyncProgress) => void;

/** One exchange and its merge. `token` names it to the next. If this rejects, it has changed no record. */
async function round(book: Book, channel: Channel, { deviceId, now }: Meeting, token: string, onProgress?: OnProgress) {
  const unsent = await agreeOnUnsent(book, channel, deviceId);
  const { sent, received, staged } = await exchange(book, channel, unsent, (fraction) =>
    onProgress?.({ stage: 'exchanging', fraction }),
  );

  const peer: Source = { deviceId, now, hasSeen: ({ seq, origin }) => seq <= unsent.after || origin === unsent.except };
  const onMerged = (rows: number) => onProgress?.({ stage: 'merging', fraction: rows / (staged || 1) });
  onMerged(0);
  const { value: tally } = await book.write(async (tx) => {
    const tally = await merge(tx, peer, (take) => takeStaged(tx, channel.token, staged, take, onMerged));
    tally.mended += (await findTwinsEnteredHere(tx)) + (await findOldTwins(tx));
    const agreedSeq = tx.after === unsent.upTo && !tally.mended ? tx.seq : unsent.upTo;
    const last = { token, agreedSeq, lastSyncAt: tx.now, sent, received, conflicts: tally.conflicts };
    await tx.local
      .insert(syncPeers)
      .values({ deviceId, ...last })
      .onConflictDoUpdate({ target: syncPeers.deviceId, set: last });
    return tally;
  });

  const mine = tally.mended ? 'more' : 'merged';
  const theirs = await swap(channel, messages.merged, mine).catch(() => null);
  if (theirs) await noteConfirmed(book, deviceId);
  const result: SyncResult = { sent, received, conflicts: tally.conflicts, confirmed: theirs !== null };
  return { result, more: result.confirmed && [mine, theirs].includes('more') };
}

/** Syncs over an open channel, and closes it. If this rejects, no record on this phone has changed. */
export async function runSync(book: Book, channel: Channel, onProgress?: OnProgress): Promise<SyncResult> {
  let result: SyncResult | undefined;
  try {
    const meeting = await greet(book, channel);
    let last = await round(book, channel, meeting, channel.token, onProgress);
    result = last.result;
    for (let number = 2; last.more && number <= MAX_ROUNDS; number++) {
      last = await round(book, channel, meeting, `${channel.token}+${number}`);
      const { conflicts, confirmed } = last.result;
      result = { ...result, conflicts: result.conflicts + conflicts, confirmed };
    }
    return result;
  } catch (error) {
    // What cannot be dropped now, as on a full disk, goes at the next launch.
    await book.write(async (tx) => dropStaged(tx, channel.token)).catch(() => {});
    if (result) return { ...result, confirmed: false };
    throw error;
  } finally {
    channel.close();
  }
}
