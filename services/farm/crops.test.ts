import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { harvests, people, transactions } from '@/schema';
import { bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { gridOf } from '@/services/export/columns';
import { saveTransaction } from '@/services/money/transactions';
import { saveAdvance } from '@/services/wages/advances';
import { settle } from '@/services/wages/settlements';
import { repeatLastDay, retagDays } from '@/services/wages/sheet';
import { setWorkDay } from '@/services/wages/workDays';
import { saveWorker } from '@/services/wages/workers';

import { cropReport, listCrops, saveCrop } from './crops';
import { saveField } from './fields';
import { saveHarvest } from './harvests';

const currency = 'INR';

async function paddy() {
  const book = await testBook();
  const { value: fieldId } = await saveField(book, { name: 'Upper field', areaAcres: '2.5' });
  const sown = { fieldId, crop: 'Paddy', sownOn: '2026-09-20', status: 'growing' };
  const { value: cropId } = await saveCrop(book, sown);
  const harvest = (more) =>
    saveHarvest(book, { cropId, date: '2027-01-15', quantity: '12', unit: 'bag', currency, ...more });
  return { book, sown, cropId, harvest, report: () => cropReport(book, cropId) };
}

it('keeps 12 bags and 40 kg apart, and adds bags however they are spelt', async () => {
  const { harvest, report } = await paddy();
  await harvest({ quantity: '10', unit: 'Bags', date: '2027-01-14' });
  await harvest({ quantity: '2', unit: 'மூட்டை' });
  await harvest({ quantity: '40', unit: 'kg' });
  expect((await report()).yields).toEqual([
    { unit: 'bag', quantity: '12', perAcre: '4.8' },
    { unit: 'kg', quantity: '40', perAcre: '16' },
  ]);
});

it('makes one income of a later sale, which follows edits and deletes', async () => {
  const { book, harvest } = await paddy();
  const incomes = async () => (await book.db.select().from(transactions)).map(({ date, amount }) => [date, amount]);
  const { value: id } = await harvest();
  expect(await incomes()).toEqual([]);
  await harvest({ id, saleAmount: '15000' });
  await harvest({ id, saleAmount: '16000', soldOn: '2027-01-18' });
  expect(await incomes()).toEqual([['2027-01-18', '16000']]);
  await deleteRecord(book, { table: 'harvests', id });
  expect(await incomes()).toEqual([]);
  await bringBackRecord(book, { table: 'harvests', id });
  expect(await incomes()).toHaveLength(1);
  await harvest({ id, saleAmount: null });
  expect(await incomes()).toEqual([]);
});

it('counts wages once in the profit, before and after they are paid', async () => {
  const { book, cropId, harvest, report } = await paddy();
  const date = '2027-01-10';
  const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Selvi' }));
  const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage: '400', currency });
  const { value: dayId } = await setWorkDay(book, { workerId, date, units: '5' });
  await retagDays(book, { date, from: null, to: cropId });
  await saveTransaction(book, { kind: 'expense', amount: '3000', currency, date, cropId });
  await harvest({ saleAmount: '16000' });
  const results = [{ currency, sales: '16000', expenses: '3000', labour: '2000', cost: '5000', profit: '11000' }];
  expect((await report()).results).toEqual(results);

  await saveAdvance(book, { workerId, date, amount: '500', currency });
  await settle(book, { dayIds: [dayId] });
  expect((await report()).results).toEqual(results);
});

it('ages until its last harvest, and stays on its field afterwards', async () => {
  const { book, sown, harvest, report } = await paddy();
  expect((await report()).age).toBe(122);
  await harvest({ last: true });
  expect((await listCrops(book, sown, null)).items).toMatchObject([{ status: 'harvested', age: 117 }]);
});

it('keeps sowing, harvest and sale in order, and says which field is wrong', async () => {
  const { book, sown, cropId, harvest } = await paddy();
  const beside = (field) => ({ fault: { field } });
  await expect(harvest({ date: '2026-09-19' })).rejects.toMatchObject(beside('date'));
  await expect(harvest({ quantity: '-1' })).rejects.toMatchObject(beside('quantity'));
  await expect(harvest({ saleAmount: '1', soldOn: '2027-01-14' })).rejects.toMatchObject(beside('soldOn'));
  await harvest();
  await expect(saveCrop(book, { ...sown, id: cropId, sownOn: '2027-01-16' })).rejects.toMatchObject(beside('sownOn'));
});

it('is not charged for "same as yesterday" after its last harvest, unless work was tagged to it since', async () => {
  const { book, cropId, harvest, report } = await paddy();
  const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Selvi' }));
  const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage: '400', currency });
  const labour = async () => (await report()).results[0].labour;
  await setWorkDay(book, { workerId, date: '2027-01-14', units: '1', cropId });
  await repeatLastDay(book, '2027-01-15');
  await harvest({ last: true });
  await repeatLastDay(book, '2027-01-16');
  expect(await labour()).toBe('800');

  book.device.clock.advance(1000);
  await retagDays(book, { date: '2027-01-16', from: null, to: cropId });
  await repeatLastDay(book, '2027-01-17');
  expect(await labour()).toBe('1600');
});

it('exports a harvest’s unit in the reader’s language', async () => {
  const { book, harvest } = await paddy();
  await harvest();
  const [, line] = await gridOf(book, harvests, await book.db.select().from(harvests), wordsIn.ta);
  expect(line).toContain('மூட்டை');
});
