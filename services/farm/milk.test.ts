import { testBook } from '@/dev/node/testBook';
import { milkBills, milkLogs, movements, people, transactions } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import { openReviewItems } from '@/services/merge/reviewItems';
import { balances, dealings } from '@/services/feeds';
import { builtInCategoryId } from '@/services/money/categories';
import { saveTransaction } from '@/services/money/transactions';

import { readAnimal, saveAnimal } from './animals';
import { dairyMonth } from './dairy';
import { milkMonth, milkSheet, milkWeek, setMilk } from './milk';
import { listMilkBills, milkBillReviewItems, nextMilkBill, overlappingBill, saveMilkBill } from './milkBills';
import { saveSale } from './sales';

const COW = { tag: 'Sevalai', species: 'cow', status: 'active', inMilk: true };
const BILL = {
  fromDate: '2027-01-01',
  toDate: '2027-01-10',
  litres: '100.5',
  rate: '35.25',
  deductions: '200',
  currency: 'INR',
};

async function dairy(options) {
  const book = await testBook(options);
  const { value: id } = await saveAnimal(book, COW);
  const milk = (litres, date = book.today(), session = 'am') =>
    setMilk(book, { livestockId: id, date, session, litres });
  const sell = (date = book.today()) => saveSale(book, { livestockId: id, date, amount: '42000', currency: 'INR' });
  return { book, id, milk, sell, incomes: () => book.db.select().from(transactions) };
}

describe('the milk log', () => {
  it('acceptance 5: keeps one entry for a slot that is saved twice, also after a delete', async () => {
    const { book, milk } = await dairy();
    await milk('4');
    await milk('4');
    expect(await book.db.select().from(milkLogs)).toMatchObject([{ litres: '4' }]);
    await milk(null);
    expect((await milkSheet(book, book.today())).total).toBe('0');
    await milk('4.5');
    expect(await book.db.select().from(milkLogs)).toMatchObject([{ litres: '4.5', deletedAt: null }]);
  });

  it('counts milk logged at 05:00 on 1 March in March', async () => {
    const { book, milk } = await dairy({ now: '2027-03-01T05:00:00' });
    await milk('4');
    expect((await milkMonth(book, { month: '2027-03' })).days).toEqual([{ date: '2027-03-01', litres: '4' }]);
    expect((await milkMonth(book, { month: '2027-02' })).total).toBe('0');
  });

  it('refuses negative litres and a future date', async () => {
    const { milk } = await dairy();
    await expect(milk('-4')).rejects.toMatchObject({ fault: { field: 'litres' } });
    await expect(milk('4', '2027-01-21')).rejects.toMatchObject({ fault: { key: 'errors.future', field: 'date' } });
  });

  it('adds exactly, and gives the day before as a hint', async () => {
    const { book, milk } = await dairy();
    await Promise.all([milk('4.5', '2027-01-19'), milk('0.1'), milk('0.2', book.today(), 'pm')]);
    expect(await milkSheet(book, book.today())).toMatchObject({
      total: '0.3',
      animals: [{ before: { am: '4.5', pm: null } }],
    });
    expect((await milkWeek(book, book.today())).total).toBe('4.8');
  });

  it.each([{ inMilk: false }, { status: 'dead' }])('drops %o from the sheet, and keeps its history', async (change) => {
    const { book, id, milk } = await dairy();
    await milk('4', '2027-01-19');
    await saveAnimal(book, { ...COW, ...change, id });
    expect((await milkSheet(book, '2027-01-20')).animals).toEqual([]);
    expect((await milkSheet(book, '2027-01-19')).total).toBe('4');
    expect((await milkMonth(book, { month: '2027-01', animalId: id })).total).toBe('4');
  });

  it('keeps the card of a dry cow whose only figure is emptied', async () => {
    const { book, id, milk } = await dairy();
    await milk('4');
    await saveAnimal(book, { ...COW, id, inMilk: false });
    await milk(null);
    expect((await milkSheet(book, book.today())).animals).toMatchObject([{ id, litres: { am: null } }]);
    expect(await milkSheet(book, '2027-01-19')).toMatchObject({ animals: [], others: [{ id }] });
  });

  it('offers a sold cow on the days before her sale', async () => {
    const { book, id, sell } = await dairy();
    await sell('2027-01-18');
    expect((await milkSheet(book, '2027-01-17')).animals).toMatchObject([{ id }]);
    expect(await milkSheet(book, '2027-01-18')).toMatchObject({ animals: [], others: [{ id }] });
    expect(await milkSheet(book, '2027-01-19')).toMatchObject({ animals: [], others: [] });
  });

  it('keeps a sale through an edit of the animal, and the animal and her milk through a delete of the sale', async () => {
    const { book, id, milk, sell, incomes } = await dairy();
    await milk('4', '2027-01-19');
    await Promise.all([sell(), sell()]);
    await saveAnimal(book, { ...COW, id });
    const [{ sourceTable, sourceId, ...income }, ...more] = await incomes();
    expect([income, more]).toMatchObject([{ kind: 'income', amount: '42000', date: '2027-01-20' }, []]);
    await deleteRecord(book, { table: sourceTable, id: sourceId });
    expect(await incomes()).toEqual([]);
    expect((await readAnimal(book, id)).status).toBe('active');
    expect((await milkMonth(book, { month: '2027-01' })).total).toBe('4');
  });
});

describe('a milk bill', () => {
  it('is one income that follows edits, and proposes the next from the log', async () => {
    const { book, milk, incomes } = await dairy();
    await Promise.all([milk('9', '2027-01-10'), milk('4', '2027-01-11'), milk('4.5')]);
    const { value: id } = await saveMilkBill(book, BILL);
    expect(await incomes()).toMatchObject([{ kind: 'income', amount: '3342.63' }]);
    await saveMilkBill(book, { ...BILL, id, deductions: '0' });
    expect(await incomes()).toMatchObject([{ amount: '3542.63' }]);
    expect(await nextMilkBill(book)).toMatchObject({ fromDate: '2027-01-11', litres: '8.5', rate: '35.25' });
  });

  it.each([
    [{ toDate: '2026-12-31' }, 'toDate'],
    [{ toDate: '2027-01-21' }, 'toDate'],
    [{ deductions: '4000' }, 'buyerId'],
    [{ expenseDeducted: '100' }, 'categoryId'],
    [{ creditDeducted: '100' }, 'creditorId'],
  ])('refuses %o', async (change, field) => {
    await expect(saveMilkBill(await testBook(), { ...BILL, ...change })).rejects.toMatchObject({ fault: { field } });
  });

  it('needs no look once its overlap is accepted, which answers for no other pair', async () => {
    const book = await testBook();
    await saveMilkBill(book, BILL);
    await saveMilkBill(book, { ...BILL, overlapAccepted: true });
    expect(await openReviewItems(book)).toEqual([]);
    await saveMilkBill(book, BILL);
    await saveMilkBill(book, { ...BILL, overlapAccepted: true });
    expect(await openReviewItems(book)).toHaveLength(2);
  });

  it('is in doubt when it shares a day with another of the same buyer', async () => {
    const book = await testBook();
    const { value: buyers } = await book.write((tx) =>
      saveAll(tx, people, [{ name: 'Society' }, { name: 'Tea shop' }]),
    );
    const { value: id } = await saveMilkBill(book, { ...BILL, buyerId: buyers[0] });
    expect(await overlappingBill(book, { fromDate: '2027-01-10', toDate: '2027-01-20' })).toEqual({
      from: BILL.fromDate,
      to: BILL.toDate,
    });
    expect(await overlappingBill(book, { fromDate: '2027-01-11', toDate: '2027-01-20' })).toBeNull();
    expect(await overlappingBill(book, { fromDate: '2027-01-01', toDate: '2027-01-20', id })).toBeNull();

    await saveMilkBill(book, { ...BILL, buyerId: buyers[1] });
    expect(await milkBillReviewItems(book)).toEqual([]);
    await saveMilkBill(book, { ...BILL, buyerId: buyers[0], fromDate: '2027-01-10', toDate: '2027-01-20' });
    expect((await milkBillReviewItems(book)).map(({ records }) => records.length)).toEqual([2]);
    expect((await dealings(book, buyers[0], null)).items).toHaveLength(2);
    await deleteRecord(book, { table: 'milkBills', id });
    expect(await milkBillReviewItems(book)).toEqual([]);
  });
});

describe('milk money', () => {
  async function society() {
    const farm = await dairy();
    const { book } = farm;
    const { value: buyerId } = await book.write((tx) => save(tx, people, { name: 'Society' }));
    const bill = (more) => saveMilkBill(book, { ...BILL, buyerId, total: '5666.71', deductions: '0', ...more });
    const entries = async () =>
      [
        ...(await farm.incomes()).map(({ kind, amount }) => `${kind} ${amount}`),
        ...(await book.db.select().from(movements)).map(({ kind, sign, amount }) => `${kind} ${sign}${amount}`),
      ].sort();
    const lines = async () => (await listMilkBills(book, undefined, null)).items;
    return { ...farm, buyerId, bill, entries, lines };
  }
  const feed = builtInCategoryId('feed');

  it('is the slip’s total, with feed that was deducted as an expense', async () => {
    const { book, milk, bill, entries, lines } = await society();
    await milk('4', '2027-01-05');
    await bill({ expenseDeducted: '1450', categoryId: feed });
    expect(await entries()).toEqual(['expense 1450', 'income 5666.71']);
    expect(await lines()).toMatchObject([{ money: { amount: '4216.71' } }]);
    expect(await dairyMonth(book, '2027-01')).toMatchObject([{ milkMoney: '5666.71', feed: '1450', left: '4216.71' }]);
  });

  it('pays off feed bought on credit, which is no second expense', async () => {
    const { book, buyerId, bill, entries } = await society();
    const sack = { kind: 'expense', categoryId: feed, amount: '1450', currency: 'INR', date: '2027-01-03' };
    await saveTransaction(book, { ...sack, personId: buyerId, payLater: true });
    await bill({ creditDeducted: '1450' });
    expect(await entries()).toEqual(['credit -1450', 'expense 1450', 'income 5666.71']);
    expect(await balances(book)).toEqual([]);
  });

  it('carries deductions above the bill as credit with the buyer, and moves no cash', async () => {
    const { book, bill, entries } = await society();
    const { value: id } = await bill({ total: '1000', expenseDeducted: '1450', categoryId: feed });
    expect(await entries()).toEqual(['credit +450', 'expense 1450', 'income 1000']);
    expect(await balances(book)).toMatchObject([{ side: 'payable', money: { amount: '450' } }]);
    await bill({ id, total: '1000', deductions: '1200' });
    expect(await entries()).toEqual(['credit +200', 'expense 200']);
  });

  it('puts the evening after a morning’s bill on the next bill', async () => {
    const { book, milk, bill, lines } = await society();
    await Promise.all([milk('9', '2027-01-19'), milk('4')]);
    await bill({ ...(await nextMilkBill(book)), currency: 'INR' });
    await milk('3.5', '2027-01-20', 'pm');
    book.device.clock.set('2027-01-22T05:00:00');
    await milk('5', '2027-01-21');
    const next = await nextMilkBill(book);
    expect(next).toMatchObject({ fromDate: '2027-01-20', fromEvening: true, toDate: '2027-01-21', litres: '8.5' });
    expect(await overlappingBill(book, next)).toBeNull();
    await bill({ ...next, currency: 'INR' });
    expect([await milkBillReviewItems(book), await lines()]).toMatchObject([[], [{ tone: 'good' }, { tone: 'good' }]]);
  });

  it.each(['this format', 'format 1'])('marks a bill of %s whose milk is corrected, until it is saved', async (age) => {
    const { book, milk, bill, lines } = await society();
    await milk('4', '2027-01-05');
    const { value: id } = await (age === 'format 1' ? book.write((tx) => save(tx, milkBills, BILL)) : bill());
    await milk('4', '2027-01-11');
    expect(await lines()).toMatchObject([{ tone: 'good' }]);
    await milk('4.5', '2027-01-05');
    expect(await lines()).toMatchObject([{ tone: 'warn' }]);
    await bill({ id });
    expect(await lines()).toMatchObject([{ tone: 'good' }]);
  });
});
