// Wages, moi and the farm, when money moves late, or a record is corrected, brought back or entered on both phones.
import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { checkCashBook } from '@/dev/proofs/cashBook';
import { wordsIn } from '@/locales/words';

import { bringBackRecord, deleteRecord } from './anyRecord';
import { limitsInMonth, saveLimit } from './bills/limits';
import { saveAnimalEvent } from './farm/animalEvents';
import { animalPage } from './farm/animalPage';
import { saveAnimal } from './farm/animals';
import { cropReport } from './farm/cropReports';
import { saveCrop } from './farm/crops';
import { saveField } from './farm/fields';
import { saveHarvest } from './farm/harvests';
import { saveSale } from './farm/sales';
import { balances, reviewItems } from './feeds';
import { answerTwins, listTwins } from './merge/twins/questions';
import { saveMoiEntry } from './moi/entries';
import { listMoiEvents, saveMoiEvent } from './moi/events';
import { eventResults } from './moi/spending';
import { accountBalances } from './money/accountBalances';
import { saveAccount, saveCount } from './money/accountEdits';
import { saveCategory } from './money/categories';
import { cashTotals } from './money/summary';
import { saveTransaction } from './money/transactions';
import { mergePeople } from './people/merge';
import { savePerson } from './people/people';
import { deleteAllForEver, deleteForEver } from './recentlyDeleted';
import { saveAdvance } from './wages/advances';
import { listWorkers } from './wages/balances';
import { readSettlement, settle } from './wages/settlements';
import { undonePayment } from './wages/undonePayment';
import { setWorkDay } from './wages/workDays';
import { saveWorker } from './wages/workers';

const [today, currency] = ['2027-01-20', 'INR'];

let a, b, personId;
async function on(phone, write, draft) {
  pass(1, a, b);
  return (await write(phone, draft)).value;
}
const left = async (period = '') => (await cashTotals(a, { period }))[0]?.left;
const cash = async () => (await accountBalances(a))[0].balances[0].amount;
const count = (date, amount) => on(a, saveCount, { date, amount, currency });
const owed = async () => (await balances(a)).map(({ title, detail, money }) => wordsIn.en.say([title, detail, money]));

beforeEach(async () => {
  [a, b] = await testPhones(2);
  personId = await on(a, savePerson, { name: 'Ramu' });
});

describe('a worker', () => {
  let workerId;
  const work = (date, wage) => on(a, setWorkDay, { workerId, date, units: '1', wage });
  const advance = (date, amount, more, phone = a) =>
    on(phone, saveAdvance, { workerId, date, amount, currency, ...more });
  const returned = true;
  beforeEach(async () => {
    workerId = await on(a, saveWorker, { personId, defaultDailyWage: '500', currency });
  });

  test('hands back part of an advance, which comes in on its own day', async () => {
    await advance('2026-12-20', '1000');
    await count('2027-01-05', '4000');
    await advance('2027-01-15', '700', { returned });
    expect([await cash(), await left('2026-12'), await owed()]).toEqual(['4700', '-1000', ['Ramu · Advance · ₹300']]);
    const [id] = await on(a, settle, { dayIds: [await work('2027-01-10')], date: '2027-01-10' });
    expect(await readSettlement(a, id)).toMatchObject({ advanceRecovered: '300', cash: '200' });
    await checkCashBook(a);
  });

  test('never hands back more than he then held', async () => {
    const given = await advance('2027-01-10', '1000');
    await expect(advance('2027-01-09', '100', { returned })).rejects.toThrow('wages.moreThanAdvance');
    const id = await advance('2027-01-15', '700', { returned });
    await advance('2027-01-12', '1000', { returned, id });
    await expect(advance('2027-01-12', '1001', { returned, id })).rejects.toThrow('wages.moreThanAdvance');
    await expect(deleteRecord(a, { table: 'advances', id: given })).rejects.toThrow('wages.advanceIsRecovered');
    await on(a, deleteRecord, { table: 'advances', id });
    await on(a, settle, { dayIds: [await work(today)] });
    await expect(bringBackRecord(a, { table: 'advances', id })).rejects.toThrow('wages.moreThanAdvance');
  });

  test('is asked about when one advance came back on both phones', async () => {
    await advance('2027-01-10', '400');
    await syncOverPipe(a, b);
    const ids = [
      await advance(today, '400', { returned }, b),
      ...(await on(a, settle, { dayIds: [await work(today)] })),
    ];
    await syncOverPipe(a, b);
    expect((await reviewItems(a))[0].records.map(({ id }) => id)).toEqual(ids);
  });

  test.each([
    ['while it stood', ['count', 'undo'], '4000'],
    ['once it was undone', ['undo', 'count'], '3400'],
  ])('has a payment corrected, whose day’s cash was counted %s', async (_, steps, balance) => {
    const [id] = await on(a, settle, { dayIds: [await work('2027-01-19'), await work(today)] });
    for (const step of steps)
      await (step === 'count' ? count(today, '4000') : on(a, deleteRecord, { table: 'settlements', id }));
    await on(a, settle, { dayIds: [await work(today, '600')] });
    expect([await cash(), await undonePayment(a, {})]).toEqual([balance, null]);
  });

  test('who was two people is deleted whole', async () => {
    const otherId = await on(a, savePerson, { name: 'Raamu' });
    const id = await on(a, saveWorker, { personId: otherId, defaultDailyWage: '300', currency });
    await on(a, mergePeople, { keepId: personId, otherId });
    await on(a, deleteRecord, { table: 'workers', id });
    expect(await listWorkers(a)).toEqual([]);
  });

  test('keeps his name through an emptied bin while money is owed', async () => {
    const record = { table: 'workers', id: workerId };
    await advance(today, '4000');
    await on(a, deleteRecord, record);
    await expect(deleteForEver(a, record)).rejects.toThrow('settings.stillOwed');
    await on(a, deleteAllForEver);
    expect(await owed()).toEqual(['Ramu · Advance · ₹4,000']);
  });
});

describe('a gift', () => {
  const give = (more) =>
    on(a, saveMoiEntry, { person: personId, direction: 'given', amount: '1001', currency, ...more });

  test('handed over after its function leaves the cash on that day, wherever the function is moved', async () => {
    const wedding = { date: '2026-12-28', kind: 'wedding', hostId: personId };
    const event = await on(a, saveMoiEvent, wedding);
    await count('2027-01-01', '4000');
    await expect(give({ event, lateOn: '2027-01-21' })).rejects.toMatchObject({ fault: { field: 'lateOn' } });
    const id = await give({ event, lateOn: '2027-01-03' });
    await on(a, saveMoiEvent, { ...wedding, id: event, date: '2026-12-27' });
    expect([await cash(), await left('2027-01')]).toEqual(['2999', '-1001']);
    await checkCashBook(a);
    await give({ id, event, lateOn: null });
    expect([await cash(), await left('2026-12')]).toEqual(['4000', '-1001']);
  });

  test('that moves to another function leaves the one that has seer on it', async () => {
    const id = await give({ event: { date: today, kind: 'wedding' } });
    const eventId = (await listMoiEvents(a, {}, null)).items[0].id;
    await on(a, saveTransaction, { kind: 'expense', amount: '3000', currency, date: today, eventId });
    await give({ id, event: await on(a, saveMoiEvent, { date: today, kind: 'other', hostId: personId }) });
    expect(await eventResults(a, eventId)).toMatchObject([{ cost: '3000' }]);
  });
});

describe('a cow', () => {
  let livestockId;
  const note = (phone, kind, date, more) => on(phone, saveAnimalEvent, { livestockId, kind, date, currency, ...more });
  const calve = (phone, date) => note(phone, 'calved', date, { young: [`Calf ${date}`], cost: '500' });
  const dueDays = async () => (await animalPage(a, livestockId)).dues.map(({ date }) => date);
  beforeEach(async () => {
    livestockId = await on(a, saveAnimal, { tag: 'Lakshmi', species: 'cow', status: 'active' });
  });

  test('is still due one vaccine after another, and two phones may give one each', async () => {
    await note(a, 'vaccinated', '2026-07-01', { note: 'FMD', nextDue: '2027-01-10' });
    await note(a, 'vaccinated', '2026-08-01', { note: 'HS', nextDue: '2027-01-15' });
    await syncOverPipe(a, b);
    await note(a, 'vaccinated', today, { note: 'fmd', cost: '100' });
    expect(await dueDays()).toEqual(['2027-01-15']);
    await note(b, 'vaccinated', today, { note: 'HS', cost: '200' });
    await syncOverPipe(a, b);
    expect([await dueDays(), await left()]).toEqual([[], '-300']);
  });

  test('is due both medicines of one visit', async () => {
    await note(a, 'treated', today, { note: 'Calcium', nextDue: '2027-01-23' });
    await note(a, 'treated', today, { note: 'Antibiotic', nextDue: '2027-01-25' });
    expect(await dueDays()).toEqual(['2027-01-23', '2027-01-25']);
  });

  test('does not get a deleted birth back beside the one typed in its place', async () => {
    const birth = { table: 'animalEvents', id: await calve(a, '2027-01-10') };
    await on(a, deleteRecord, birth);
    await calve(a, '2027-01-11');
    await expect(bringBackRecord(a, birth)).rejects.toThrow('farm.alreadyCalved');
  });

  test('is asked about when two phones date one birth differently', async () => {
    await syncOverPipe(a, b);
    const ids = [await calve(a, '2027-01-10'), await calve(b, '2027-01-11')];
    await syncOverPipe(a, b);
    expect((await reviewItems(a))[0].records.map(({ id }) => id)).toEqual(ids);
    await on(a, deleteRecord, { table: 'animalEvents', id: ids[1] });
    expect([await reviewItems(a), await left(), (await animalPage(a, livestockId)).young.length]).toEqual([
      [],
      '-500',
      1,
    ]);
  });
});

test('a crop stays harvested when its last harvest is joined with a twin', async () => {
  const fieldId = await on(a, saveField, { name: 'East', areaAcres: '2' });
  const cropId = await on(a, saveCrop, { fieldId, crop: 'Paddy', sownOn: '2026-09-01', status: 'growing' });
  await syncOverPipe(a, b);
  for (const phone of [a, b])
    await on(phone, saveHarvest, { cropId, date: today, quantity: '40', unit: 'bag', last: phone === b });
  await syncOverPipe(a, b);
  await on(a, answerTwins, { id: (await listTwins(a, undefined, null)).items[0].id, answer: 'one' });
  expect(await cropReport(a, cropId)).toMatchObject({ status: 'harvested', yields: [{ quantity: '40' }] });
});

test('a category that both phones made and limited has one limit', async () => {
  for (const phone of [a, b]) {
    const categoryId = await on(phone, saveCategory, { name: 'Greens', kind: 'expense', icon: 'pricetag' });
    await on(phone, saveLimit, { categoryId, amount: '100', currency });
  }
  await syncOverPipe(a, b);
  for (const phone of [a, b]) expect(await limitsInMonth(phone, '2027-01')).toMatchObject([{ left: '100' }]);
});

test.each([
  ['an income', saveTransaction],
  ['a sale', saveSale],
])('%s that is marked Pay later by mistake returns to its account', async (_, write) => {
  const accountId = await on(a, saveAccount, { name: 'SBI', kind: 'bank', opening: { amount: '0', currency } });
  const livestockId = await on(a, saveAnimal, { tag: 'Lakshmi', species: 'cow', status: 'active' });
  const entry = { kind: 'income', amount: '900', currency, date: today, personId, buyerId: personId, livestockId };
  const inBank = async () => (await accountBalances(a))[1].balances[0].amount;
  const id = await on(a, write, { ...entry, accountId });
  await on(a, write, { ...entry, id, accountId, payLater: true });
  expect(await inBank()).toBe('0');
  await checkCashBook(a);
  await on(a, write, { ...entry, id, payLater: false });
  expect(await inBank()).toBe('900');
});
