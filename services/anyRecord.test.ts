import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import {
  crops,
  fields,
  harvests,
  livestock,
  loans,
  milkLogs,
  moiEntries,
  moiEvents,
  people,
  workDays,
  workers,
} from '@/schema';

import { bringBackRecord, deleteRecord, describeRecord, describeWritten, undo } from './anyRecord';
import { save } from './db/records';
import { deleteEffects } from './deleteEffects';

const { say } = wordsIn.en;
const [date, currency] = ['2027-01-10', 'INR'];

async function household() {
  const book = await testBook();
  const add = async (table, draft) => (await book.write((tx) => save(tx, table, draft))).value;
  async function effects(table, id) {
    const { unsettled, dependants } = await deleteEffects(book, { table, id });
    return {
      unsettled,
      dependants: dependants.map((each) => ({ ...each, newest: say([each.newest.title, each.newest.detail]) })),
    };
  }
  const isLive = async (table, id) => !!(await describeRecord(book, { table, id }));
  return { book, add, effects, isLive, personId: await add(people, { name: 'Valli' }) };
}

describe('a delete says', () => {
  test('what a person still owes, and nothing of others', async () => {
    const { add, effects, personId } = await household();
    const terms = { ratePct: '0', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple' };
    const loanId = await add(loans, {
      ...terms,
      personId,
      direction: 'lent',
      principal: '11000',
      currency,
      startDate: date,
    });
    const unsettled = [{ side: 'receivable', amount: '11000', currency }];
    expect(await effects('people', personId)).toMatchObject({ unsettled, dependants: [{ count: 1, owned: false }] });
    expect(await effects('loans', loanId)).toEqual({ unsettled, dependants: [] });
    expect(await effects('people', await add(people, { name: 'Ramu' }))).toEqual({ unsettled: [], dependants: [] });
  });

  test('a worker’s unpaid wages', async () => {
    const { add, effects, personId } = await household();
    const workerId = await add(workers, { personId, defaultDailyWage: '600', currency });
    await add(workDays, { workerId, date, units: '1', wage: '600', currency });
    expect((await effects('workers', workerId)).unsettled).toEqual([{ side: 'payable', amount: '600', currency }]);
  });

  test('the crop that is growing in a field', async () => {
    const { add, effects } = await household();
    const fieldId = await add(fields, { name: 'Upper', areaAcres: '1' });
    await add(crops, { fieldId, crop: 'Paddy', sownOn: date, status: 'growing' });
    await add(crops, { fieldId, crop: 'Gram', sownOn: '2026-01-01', status: 'harvested' });
    expect((await effects('fields', fieldId)).dependants).toMatchObject([
      { count: 2, owned: false, newest: expect.stringMatching(/Paddy.*Growing/) },
    ]);
  });

  test('that an animal takes her milk with her', async () => {
    const { add, effects } = await household();
    const livestockId = await add(livestock, { tag: 'Sevalai', species: 'cow', status: 'active' });
    for (const session of ['am', 'pm']) await add(milkLogs, { livestockId, date, session, litres: '4' });
    expect((await effects('livestock', livestockId)).dependants).toMatchObject([{ count: 2, owned: true }]);
  });
});

test('bringing back a gift brings back its guest, and one Undo takes both away again', async () => {
  const { book, add, isLive, personId } = await household();
  const eventId = await add(moiEvents, { date, kind: 'wedding', ours: true });
  const gift = {
    table: 'moiEntries',
    id: await add(moiEntries, { eventId, personId, direction: 'received', amount: '501', currency }),
  };
  await deleteRecord(book, gift);
  await deleteRecord(book, { table: 'people', id: personId });

  const back = await bringBackRecord(book, gift);
  expect([say(back.value), await isLive('people', personId)]).toEqual(['Valli', true]);
  expect((await describeWritten(book, back.undo.record)).money.amount).toBe('501');
  await undo(book, back.undo);
  expect([await isLive('people', personId), await isLive(gift.table, gift.id)]).toEqual([false, false]);
});

test('a harvest brings back its crop, and that its field', async () => {
  const { book, add } = await household();
  const fieldId = await add(fields, { name: 'Upper', areaAcres: '1' });
  const cropId = await add(crops, { fieldId, crop: 'Paddy', sownOn: date, status: 'growing' });
  const id = await add(harvests, { cropId, date, quantity: '12', unit: 'bag' });
  for (const [table, each] of Object.entries({ harvests: id, crops: cropId, fields: fieldId }))
    await deleteRecord(book, { table, id: each });
  expect(say((await bringBackRecord(book, { table: 'harvests', id })).value)).toBe('Upper · Paddy');
});
