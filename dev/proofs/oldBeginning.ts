// The start of a history in the first release: two phones drift apart there at random, and are upgraded separately.
import type { Random } from '@/bench/harness/random';
import { formatOneHousehold, formatOnePhone, syncFormatOne } from '@/dev/formats/formatOne';
import { createNodeDevice } from '@/dev/node';
import { derivedId } from '@/rules/ids';
import type { StoredRow } from '@/schema';
import type { OldRow } from '@/schema/migrations/splitOff';
import { contentOf } from '@/services/db/rows';
import { findTable } from '@/services/merge/travelling';

import { stateOf } from './bookStates';
import type { Held } from './editLedger';
import { seededUuids } from './quickDevice';

/** A format-1 row as the rows that it should become. */
function asRowsOfToday(table: string, old: OldRow | undefined): Held[] {
  if (!old) return [];
  const held = (name: string, id: string, values: object) => ({
    table: name,
    row: { id, deletedAt: null, edits: null, ...contentOf(findTable(name)!, values) } as StoredRow,
  });
  const [id, { saleAmount, soldOn, payout }] = [String(old.id), old];
  return [
    held(table, id, { ...old, status: 'active' }),
    ...(soldOn
      ? [held('sales', derivedId('sale', id), { livestockId: id, date: soldOn, amount: saleAmount, currency: 'INR' })]
      : []),
    ...(payout ? [held('chitPayouts', derivedId('chitPayout', id), { chitId: id, number: 3, amount: payout })] : []),
  ];
}

export async function oldBeginning(random: Random, start: number) {
  const { pick, int } = random;
  const uuid = seededUuids(random);
  const devices = [0, 1].map(() => createNodeDevice({ now: start - 3_600_000 }));
  for (const { crypto } of devices) crypto.uuid = uuid;
  const phones = [await formatOnePhone(devices[0]!), await formatOnePhone(devices[1]!)] as const;
  const ids = await formatOneHousehold(...phones);

  const deeds: { phone: number; before: Held[]; after: Held[] }[] = [];
  for (let steps = int(4, 14); steps > 0; steps--) {
    const passed = pick([0, 20_000, 20_000]);
    devices.forEach(({ clock }) => clock.advance(passed));
    if (int(0, 5) === 0) await syncFormatOne(...phones);
    const text = `text ${int(0, 1e9)}`;
    const [table, id, changes] = pick<[string, string, OldRow]>([
      ['notes', ids.note, { title: text }],
      ['people', ids.person, { [pick(['phone', 'relation', 'notes'])]: text }],
      ['people', ids.person, { [pick(['phone', 'relation', 'notes'])]: text }],
      ['livestock', ids.cow, { tag: text }],
      ['livestock', ids.cow, { status: 'sold', soldOn: '2027-01-04', saleAmount: String(int(30_000, 50_000)) }],
      ['chits', ids.chit, { organiser: text }],
      ['chits', ids.chit, { takenMonth: '2026-12', payout: String(int(70_000, 90_000)) }],
      ['repayments', uuid(), { loanId: ids.loan, date: '2027-01-04', amount: '1000', part: 'principal' }],
    ]);
    const number = int(0, 1);
    const phone = phones[number]!;
    const before = asRowsOfToday(table, await phone.read(table, id));
    await phone.write(table, id, changes);
    deeds.push({ phone: number, before, after: asRowsOfToday(table, await phone.read(table, id)) });
  }

  const states = [];
  for (const phone of phones) {
    const book = await phone.upgrade();
    states.push(await stateOf(book));
    await book.close().finally(book.device.removeFolder);
  }
  return { states, deeds };
}

export type Beginning = Awaited<ReturnType<typeof oldBeginning>>;
