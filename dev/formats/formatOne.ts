// A stand-in for the first release, which writes and syncs format-1 books as that did.
import type { NodeDevice } from '@/dev/node';
import { EPOCH } from '@/schema';
import { rowsOf, type OldRow } from '@/schema/migrations/splitOff';
import { openBook } from '@/services/book';
import { inTransaction } from '@/services/db/book';
import { migrate } from '@/services/db/migrate';
import { quoted } from '@/services/db/rows';

const KEY = '1f'.repeat(32);

export type FormatOnePhone = Awaited<ReturnType<typeof formatOnePhone>>;

const versionOf = ({ seq, origin, ...version }: OldRow) => version;
const wordsOf = (row: OldRow) =>
  JSON.stringify({ ...versionOf(row), createdAt: 0, updatedAt: 0, deletedAt: !!row.deletedAt });

export async function formatOnePhone(device: NodeDevice) {
  await device.keystore.save(KEY);
  const { query, close } = await device.storage.open(KEY);
  const deviceId = device.crypto.uuid();
  const now = () => device.clock.now().toISOString();
  const insert = (table: string, row: OldRow) =>
    query(
      `replace into ${table} (${quoted(Object.keys(row))}) values (${Object.keys(row).fill('?')})`,
      Object.values(row),
    );
  await query('PRAGMA synchronous = OFF');
  await inTransaction(query, () => migrate(query, 1));
  await insert('settings', { deviceId, setUp: 1 });

  const phone = {
    device,
    deviceId,
    query,
    insert,
    seq: 0,
    tables: new Set<string>(),
    read: async (table: string, id: string) => (await rowsOf(query, table, `id = '${id}'`))[0],
    keep(tableName: string, row: OldRow, reason: 'edit' | 'conflict') {
      const content = JSON.stringify(versionOf(row));
      return insert('rowVersions', { seq: ++phone.seq, tableName, rowId: row.id!, content, reason, replacedAt: now() });
    },
    put(table: string, row: OldRow, origin: string | null) {
      phone.tables.add(table);
      return insert(table, { ...row, seq: ++phone.seq, origin });
    },
    /** Makes or edits a row. */
    async write(table: string, id: string, changes: OldRow) {
      const old = await phone.read(table, id);
      const next = Math.max(Date.parse(now()), Date.parse(String(old?.updatedAt ?? EPOCH)) + 1);
      if (changes.deletedAt === EPOCH) await query('delete from rowVersions where rowVersions.rowId = ?', [id]);
      else if (old) await phone.keep(table, old, 'edit');
      await phone.put(
        table,
        { id, createdAt: now(), ...old, ...changes, updatedAt: new Date(next).toISOString() },
        null,
      );
    },
    /** What 90 days do. */
    expire: () => query(`delete from rowVersions where reason = 'edit'`),
    /** Updates the app and launches it. */
    async upgrade() {
      await insert('writeCounter', { seq: phone.seq });
      await close();
      return { ...(await openBook(device)), device };
    },
  };
  return phone;
}

/** The later version of each row wins whole. A loser that the winner's phone never saw is kept on both as a conflict. */
export async function syncFormatOne(...phones: [FormatOnePhone, FormatOnePhone]) {
  const sides = await Promise.all(
    phones.map(async (phone, index) => {
      const peer = phones[1 - index]!;
      const [agreed] = await rowsOf(phone.query, 'syncPeers', `deviceId = '${peer.deviceId}'`, 'deviceId');
      return { phone, peer, agreedSeq: Number(agreed?.agreedSeq ?? 0) };
    }),
  );
  for (const { phone, peer, agreedSeq } of sides)
    for (const table of peer.tables)
      for (const theirs of await rowsOf(peer.query, table)) {
        const ours = await phone.read(table, String(theirs.id));
        if (ours && ours.updatedAt + wordsOf(ours) >= theirs.updatedAt + wordsOf(theirs)) continue;
        if (ours) {
          const unseen = Number(ours.seq) > agreedSeq && ours.createdAt !== ours.updatedAt;
          const lost = unseen && ours.deletedAt !== EPOCH && wordsOf(ours) !== wordsOf(theirs);
          if (lost || theirs.deletedAt !== EPOCH) await phone.keep(table, ours, lost ? 'conflict' : 'edit');
          if (lost && theirs.deletedAt !== EPOCH) await peer.keep(table, ours, 'conflict');
        }
        await phone.put(table, theirs, peer.deviceId);
      }
  const token = phones[0].device.crypto.uuid();
  for (const { phone, peer } of sides) {
    const last = { lastSyncAt: phone.device.clock.now().toISOString(), sent: 0, received: 0, conflicts: 0 };
    await phone.insert('syncPeers', { ...last, deviceId: peer.deviceId, token, agreedSeq: phone.seq });
  }
}

/** A person with a loan of ₹60,000, a cow, a chit and a note, on two phones in step. Gives their ids. */
export async function formatOneHousehold(a: FormatOnePhone, b: FormatOnePhone) {
  const { uuid } = a.device.crypto;
  const ids = { person: uuid(), loan: uuid(), cow: uuid(), chit: uuid(), note: uuid() };
  const currency = 'INR';
  await a.write('people', ids.person, { name: 'Ramu' });
  await a.write('loans', ids.loan, {
    ...{ direction: 'lent', personId: ids.person, principal: '60000', currency, startDate: '2026-06-01' },
    ...{ interestType: 'simple', ratePct: '0', rateUnit: 'monthly', dayCount: 'days30' },
  });
  await a.write('livestock', ids.cow, { tag: 'செவலை', species: 'cow', status: 'active', inMilk: 1, currency });
  await a.write('chits', ids.chit, { monthlyAmount: '5000', currency, members: 20, months: 20, startMonth: '2026-10' });
  await a.write('notes', ids.note, { title: 'first' });
  await syncFormatOne(a, b);
  return ids;
}
