import { testBook } from '@/dev/node/testBook';
import { milkLogs, people, transactions } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { saveAll } from '@/services/db/records';
import { openReviewItems } from '@/services/merge/reviewItems';
import { dealings } from '@/services/feeds';

import { saveAnimal } from './animals';
import { milkMonth, milkSheet, milkWeek, setMilk } from './milk';
import { milkBillReviewItems, nextMilkBill, overlappingBill, saveMilkBill } from './milkBills';

const COW = { tag: 'Sevalai', species: 'cow', status: 'active', inMilk: true, currency: 'INR' };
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
  return { book, id, milk, incomes: () => book.db.select().from(transactions) };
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

  it.each([{ inMilk: false }, { status: 'sold' }, { status: 'dead' }])(
    'drops %o from the sheet, and keeps its history',
    async (change) => {
      const { book, id, milk } = await dairy();
      await milk('4', '2027-01-19');
      await saveAnimal(book, { ...COW, ...change, id });
      expect((await milkSheet(book, '2027-01-20')).animals).toEqual([]);
      expect((await milkSheet(book, '2027-01-19')).total).toBe('4');
      expect((await milkMonth(book, { month: '2027-01', animalId: id })).total).toBe('4');
    },
  );

  it('records the sale of an animal for as long as it stays sold', async () => {
    const { book, id, incomes } = await dairy();
    await saveAnimal(book, { ...COW, id, status: 'sold', saleAmount: '42000' });
    expect(await incomes()).toMatchObject([{ kind: 'income', amount: '42000', date: '2027-01-20' }]);
    await saveAnimal(book, { ...COW, id });
    expect(await incomes()).toEqual([]);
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
    [{ deductions: '4000' }, 'deductions'],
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
    expect(await overlappingBill(book, { from: '2027-01-10', to: '2027-01-20' })).toEqual({
      from: BILL.fromDate,
      to: BILL.toDate,
    });
    expect(await overlappingBill(book, { from: '2027-01-11', to: '2027-01-20' })).toBeNull();
    expect(await overlappingBill(book, { from: '2027-01-01', to: '2027-01-20', id })).toBeNull();

    await saveMilkBill(book, { ...BILL, buyerId: buyers[1] });
    expect(await milkBillReviewItems(book)).toEqual([]);
    await saveMilkBill(book, { ...BILL, buyerId: buyers[0], fromDate: '2027-01-10', toDate: '2027-01-20' });
    expect((await milkBillReviewItems(book)).map(({ records }) => records.length)).toEqual([2]);
    expect((await dealings(book, buyers[0], null)).items).toHaveLength(2);
    await deleteRecord(book, { table: 'milkBills', id });
    expect(await milkBillReviewItems(book)).toEqual([]);
  });
});
