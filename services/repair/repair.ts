// Builds a new book from what can be read of a damaged one and from the latest snapshot: see docs/backup.md.
import { PHONE_ID_LENGTH } from '@/rules/edits';
import { appLock, nameOf, recordTables, repairReports, settings, syncPeers, tableNames } from '@/schema';
import { areas } from '@/services/areas';
import { removeDatabase, valueOf } from '@/services/backup/file';
import { REPAIRED } from '@/services/backup/keptFiles';
import { inTransaction, unitOfWork } from '@/services/db/book';
import { checkPages, isDamage } from '@/services/db/damage';
import { FORMAT, migrate } from '@/services/db/migrate';
import { existingKey, seedBook } from '@/services/db/open';
import { rebuildDerived } from '@/services/db/rebuild';
import { startAutoVacuum } from '@/services/db/space';
import type { Book, OnProgress, Tx } from '@/services/db/types';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import { Refusal } from '@/utils/refusal';

import { openDamagedFile, type DamagedFile } from './damagedFile';
import { fillFromSnapshot } from './fromSnapshot';
import type { RepairReport } from './report';
import { salvage, type Missing } from './salvage';

/** The part of a repair that is reading the damaged file; the rest is rebuilding. */
const READING_SHARE = 0.5;

async function lostRecords({ query }: Tx, missing: Missing) {
  const lost: RepairReport['lost'] = [];
  for (const table of recordTables.map(nameOf).filter((name) => missing.has(name))) {
    const ids = missing.get(table)?.map(({ id }) => id);
    const absent = `select count(*) from json_each(?) where value not in (select t.id from "${table}" t)`;
    const count = ids ? Number(await query(absent, [JSON.stringify(ids)])) : null;
    if (count !== 0) lost.push({ table, count });
  }
  return lost;
}

async function buildBook(device: HeadlessDevice, old: DamagedFile, query: SqlQuery, onProgress: OnProgress) {
  const format = Number(await old.read('select user_version from pragma_user_version'));
  if (format > FORMAT) throw new Refusal('errors.updateFirst');
  const unreadable = format === 0;
  for (const pragma of ['temp_store = MEMORY', 'secure_delete = ON', 'cache_size = -16000'])
    await query(`PRAGMA ${pragma}`);
  await startAutoVacuum(query);

  const missing = await inTransaction<Missing>(query, () =>
    unreadable
      ? migrate(query).then(() => new Map(tableNames.map((name) => [name, null])))
      : salvage(old, format, query, (done) => onProgress(done * READING_SHARE)),
  );
  const snapshot = missing.size > 0 ? await fillFromSnapshot(device, query, missing) : null;
  if (unreadable && !snapshot) throw new Refusal('repair.impossible');

  // A new writer id keeps new edits from being mistaken for lost ones.
  await query(`update writeCounter set writer = substr(writer, 1, ${PHONE_ID_LENGTH}) || ?`, [
    device.crypto.uuid().slice(0, PHONE_ID_LENGTH),
  ]);

  async function finish(tx: Tx) {
    if ((await tx.db.select().from(settings)).length === 0)
      await tx.local.insert(settings).values({ deviceId: device.crypto.uuid() });
    // Other phones may hold what was lost here, so the next sync exchanges everything.
    await tx.local.update(syncPeers).set({ token: '' });
    await seedBook(tx);
    await rebuildDerived(tx, (done) => onProgress(READING_SHARE + done * (1 - READING_SHARE)));
    const report: RepairReport = {
      snapshot,
      unreadable,
      lost: unreadable ? [] : await lostRecords(tx, missing),
      lockLost: missing.has('appLock') && !snapshot && (await tx.db.select().from(appLock)).length === 0,
    };
    await tx.local.insert(repairReports).values({ report: JSON.stringify(report) });
    return report;
  }
  return (await inTransaction(query, () => unitOfWork(query, device, areas, finish))).value;
}

/** Close the book first. The damaged file stays as it is until the new one has been opened afresh and checked. */
export async function repairBook(device: HeadlessDevice, onProgress: OnProgress = () => {}) {
  const { storage, files } = device;
  const key = await existingKey(device);
  const path = files.pathOf('kept', 'repairing');

  async function withNewFile<Value>(job: (query: SqlQuery) => Promise<Value>) {
    const driver = await storage.open(key, path);
    return job(driver.query).finally(driver.close);
  }

  await removeDatabase(files, path);
  try {
    const old = openDamagedFile(storage, key);
    const report = await withNewFile((query) => buildBook(device, old, query, onProgress)).finally(old.close);
    if ((await withNewFile((query) => valueOf(query, 'PRAGMA integrity_check(1)'))) !== 'ok')
      throw new Refusal('errors.unexpected');
    // From here on, a launch finishes what a kill cuts short.
    await files.move(path, files.pathOf('kept', REPAIRED));
    await storage.replaceWith(files.pathOf('kept', REPAIRED));
    return report;
  } finally {
    await removeDatabase(files, path);
  }
}

/** Checks an open book, and repairs it if need be. */
export const repairIfDamaged = (book: Book) =>
  book.aside(checkPages).catch(async (error: unknown) => {
    if (!isDamage(error)) throw error;
    await book.whileClosed(() => repairBook(book.device));
  });
