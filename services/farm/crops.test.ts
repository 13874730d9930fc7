import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { outcomeOf } from '@/rules/farm';
import { harvests, people, transactions } from '@/schema';
import { bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { gridOf } from '@/services/export/columns';
import { balances, dealings } from '@/services/feeds';
import { listCashBook } from '@/services/money/cashBook';
import { builtInCategoryId } from '@/services/money/categories';
import { saveCreditPayment } from '@/services/money/credit';
import { saveTransaction } from '@/services/money/transactions';
import { saveAdvance } from '@/services/wages/advances';
import { settle } from '@/services/wages/settlements';
import { repeatLastDay, retagDays } from '@/services/wages/sheet';
import { setWorkDay } from '@/services/wages/workDays';
import { saveWorker } from '@/services/wages/workers';

import { cropReport, listSeasons } from './cropReports';
import { saveCrop } from './crops';
import { saveField } from './fields';
import { harvestReviewItems, readHarvest, saveHarvest } from './harvests';
import { saleId, saveSale } from './sales';

const currency = 'INR';

async function paddy() {
  const book = await testBook();
  const { value: fieldId } = await saveField(book, { name: 'Upper field', areaAcres: '2.5' });
  const sown = { fieldId, crop: 'Paddy', sownOn: '2026-09-20', status: 'growing' };
  const { value: cropId } = await saveCrop(book, sown);
  const harvest = (more) =>
    saveHarvest(book, { cropId, date: '2027-01-15', quantity: '12', unit: 'bag', currency, ...more });
  const sell = (harvestId, quantity, amount, more) =>
    saveSale(book, { harvestId, quantity, amount, currency, date: '2027-01-16', ...more });
  return { book, sown, cropId, harvest, sell, report: () => cropReport(book, cropId) };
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
  await deleteRecord(book, { table: 'sales', id: saleId(id) });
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
  expect((await report()).results).toMatchObject(results);

  await saveAdvance(book, { workerId, date, amount: '500', currency });
  await settle(book, { dayIds: [dayId] });
  expect((await report()).results).toMatchObject(results);
});

it('ages until its last harvest, and stays on its field afterwards', async () => {
  const { book, sown, harvest, report } = await paddy();
  expect((await report()).age).toBe(122);
  await harvest({ last: true });
  expect((await listSeasons(book, sown.fieldId, null)).items).toMatchObject([{ status: 'harvested', age: 117 }]);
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

describe('a harvest sold in lots', () => {
  const refusal = (key, field) => ({ fault: { key, field } });

  it('shows what is in store, and sells no more than that', async () => {
    const { book, harvest, sell, report } = await paddy();
    const { value: id } = await harvest();
    const { value: lot } = await sell(id, '5', '7000');
    await sell(id, '4', '6000');
    expect(await report()).toMatchObject({ inStore: [{ quantity: '3' }], results: [{ sales: '13000' }] });
    await expect(sell(id, '3.5', '1')).rejects.toMatchObject(refusal('farm.moreThanInStore', 'quantity'));
    await expect(harvest({ id, quantity: '8' })).rejects.toMatchObject(refusal('farm.lessThanSold', 'quantity'));
    await expect(harvest({ id, date: '2027-01-17' })).rejects.toMatchObject(refusal('farm.afterSale', 'date'));
    await sell(id, '8', '11200', { id: lot });
    expect((await readHarvest(book, id)).inStore).toBe('0');
    await deleteRecord(book, { table: 'sales', id: lot });
    expect((await readHarvest(book, id)).inStore).toBe('8');
    await sell(id, '1', '1400');
    await expect(bringBackRecord(book, { table: 'sales', id: lot })).rejects.toMatchObject(
      refusal('farm.moreThanInStore', 'quantity'),
    );
  });

  it('stays wholly sold when its quantity is corrected, until that sale is made a part', async () => {
    const { book, harvest, sell } = await paddy();
    const { value: id } = await harvest({ saleAmount: '16800' });
    await harvest({ id, quantity: '14' });
    expect((await readHarvest(book, id)).inStore).toBe('0');
    await expect(sell(id, '1', '1')).rejects.toMatchObject(refusal('farm.moreThanInStore', 'quantity'));
    await sell(id, '12', '16800', { id: saleId(id) });
    expect((await readHarvest(book, id)).inStore).toBe('2');
  });

  it('counts a Pay later lot in full in the crop, and in the cash book as it is paid', async () => {
    const { book, harvest, sell, report } = await paddy();
    const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Mill' }));
    await sell((await harvest({ quantity: '62' })).value, '42', '58800', { buyerId: personId, payLater: true });
    await saveCreditPayment(book, { personId, direction: 'received', amount: '40000', currency, date: '2027-01-18' });
    expect((await report()).results).toMatchObject([{ profit: '58800' }]);
    expect(await balances(book)).toMatchObject([{ side: 'receivable', money: { amount: '18800' } }]);
    expect((await listCashBook(book, { period: '2027-01' }, null)).items.filter(({ sign }) => sign)).toMatchObject([
      { sign: '+', money: { amount: '40000' } },
    ]);
  });

  it('leaves the buyer’s page with its harvest', async () => {
    const { book, harvest, sell } = await paddy();
    const { value: buyerId } = await book.write((tx) => save(tx, people, { name: 'Mill' }));
    const { value: id } = await harvest();
    await sell(id, '5', '7000', { buyerId });
    expect((await dealings(book, buyerId, null)).items).toHaveLength(1);
    await deleteRecord(book, { table: 'harvests', id });
    expect((await dealings(book, buyerId, null)).items).toEqual([]);
  });

  it('counts once when both phones sell it whole, and needs a look when their lots exceed it', async () => {
    const { book, harvest, report } = await paddy();
    const [{ value: whole }, { value: split }] = [await harvest(), await harvest({ quantity: '10' })];
    const other = await testBook();
    await syncOverPipe(book, other);
    const sale = { currency, date: '2027-01-16' };
    for (const phone of [book, other]) {
      await saveSale(phone, { ...sale, harvestId: whole, quantity: '12', amount: '16000' });
      await saveSale(phone, { ...sale, harvestId: split, quantity: '6', amount: phone === book ? '1' : '2' });
    }
    await syncOverPipe(book, other);
    expect((await report()).results).toMatchObject([{ sales: '16003' }]);
    expect((await harvestReviewItems(book)).map(({ records }) => records.length)).toEqual([2]);
  });
});

it('counts income typed on the crop, and a typed Wages expense as wages', async () => {
  const { book, cropId, report } = await paddy();
  const enter = (kind, category, amount) =>
    saveTransaction(book, {
      kind,
      categoryId: builtInCategoryId(category),
      amount,
      currency,
      date: '2027-01-10',
      cropId,
    });
  await enter('income', 'cropSale', '9000');
  await enter('income', 'subsidy', '2000');
  await enter('expense', 'wages', '1500');
  expect((await report()).results).toMatchObject([
    { sales: '9000', otherIncome: '2000', expenses: '0', labour: '1500', profit: '9500' },
  ]);
});

it('is at a loss only once nothing is left in store', async () => {
  const { book, cropId, harvest, sell, report } = await paddy();
  const outcome = () => report().then((crop) => outcomeOf(crop, crop.results[0]));
  await saveTransaction(book, { kind: 'expense', amount: '9000', currency, date: '2027-01-10', cropId });
  const { value: id } = await harvest({ last: true });
  expect(await outcome()).toMatchObject({ kind: 'costSoFar', money: { amount: '9000' } });
  await sell(id, '5', '7000');
  expect(await outcome()).toMatchObject({ kind: 'costToCover', money: { amount: '2000' } });
  await sell(id, '7', '0');
  expect(await outcome()).toMatchObject({ kind: 'loss', money: { amount: '2000' } });
});

it('grows again when its last harvest is deleted, and ends when that comes back', async () => {
  const { book, sown, cropId, harvest, report } = await paddy();
  const status = async () => (await report()).status;
  const first = { table: 'harvests', id: (await harvest()).value };
  const last = { table: 'harvests', id: (await harvest({ last: true })).value };
  await deleteRecord(book, last);
  expect(await status()).toBe('growing');
  await bringBackRecord(book, last);
  await deleteRecord(book, first);
  expect(await status()).toBe('harvested');
  await harvest({ id: last.id, last: false });
  expect(await status()).toBe('growing');

  // As in a format 1 book, where no harvest is marked.
  await saveCrop(book, { ...sown, id: cropId, status: 'harvested' });
  await deleteRecord(book, last);
  expect(await status()).toBe('growing');
  await bringBackRecord(book, last);
  expect(await status()).toBe('harvested');
});
