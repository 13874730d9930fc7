import fc from 'fast-check';

import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { subtract, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { advances, people, settledDays, settlements, transactions, workDays, workers } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { readRows, writeRows } from '@/services/db/rows';
import { live } from '@/services/db/sql';
import { balances, dealings } from '@/services/feeds';
import { listTransactions } from '@/services/money/transactions';
import { mergePeople } from '@/services/people/merge';
import { deleteAllForEver } from '@/services/recentlyDeleted';
import { Refusal } from '@/utils/refusal';

import { wagesDue, workerMonth } from './balances';
import { saveAdvance } from './advances';
import { wageReviewItems } from './reviewItems';
import { settle, unpaidWages } from './settlements';
import { repeatLastDay, retagDays, wageSheet } from './sheet';
import { undonePayment } from './undonePayment';
import { setWorkDay, workDayId } from './workDays';
import { saveWorker } from './workers';

const currency = 'INR';
const jan = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const refusal = (key, field) => ({ fault: field ? { key, field } : { key } });

async function hire(book, name, defaultDailyWage = '500') {
  const { value: personId } = await book.write((tx) => save(tx, people, { name }));
  const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage, currency });
  return { personId, workerId };
}

const dealWith = (book, { personId, workerId }) => ({
  book,
  personId,
  workerId,
  work: async (day, more) => (await setWorkDay(book, { workerId, date: jan(day), units: '1', ...more })).value,
  advance: async (amount, id) => (await saveAdvance(book, { id, workerId, date: jan(1), amount, currency })).value,
  pay: async (dayIds, more) => (await settle(book, { dayIds, ...more })).value[0],
  month: () => workerMonth(book, { workerId, month: '2027-01' }),
  expenses: async () => (await book.db.select().from(transactions)).map(({ amount }) => amount).sort(),
  owed: async () => (await balances(book, { personId })).map(({ side, money }) => `${side} ${money.amount}`),
  reviewItems: async () => (await wageReviewItems(book)).map(({ question, records }) => [question.key, records.length]),
});

async function farm() {
  const book = await testBook();
  return dealWith(book, await hire(book, 'Ramu'));
}

describe('the wage sheet', () => {
  it('keeps one day for a worker and date, through half days, absence and a gang', async () => {
    const { book, work, month } = await farm();
    await work(5);
    await work(5, { units: '0.5', wage: '12.25' });
    expect((await month()).earned).toEqual([{ amount: '6.13', currency }]);
    await work(5, { units: null });
    expect((await month()).days).toEqual([]);
    await work(5, { units: '8' });
    expect(await month()).toMatchObject({ units: '8', earned: [{ amount: '98' }] });
    expect(await book.db.select().from(workDays)).toHaveLength(1);
  });

  it('refuses a future date, a negative wage and a third of a day, beside the field', async () => {
    const { work } = await farm();
    await expect(work(21)).rejects.toMatchObject(refusal('errors.future', 'date'));
    await expect(work(5, { wage: '-500' })).rejects.toMatchObject(refusal('errors.zero', 'wage'));
    await expect(work(5, { units: '0.3' })).rejects.toMatchObject(refusal('wages.badUnits', 'units'));
  });

  it('changes no past day with the usual wage, and repeats yesterday at the new one', async () => {
    const { book, work, month, personId, workerId } = await farm();
    await work(17, { wage: '700' });
    await repeatLastDay(book, jan(19));
    await saveWorker(book, { id: workerId, personId, defaultDailyWage: '550', currency });
    await repeatLastDay(book, jan(20));
    expect((await month()).days.map(({ amount }) => amount)).toEqual(['700', '700', '550']);
  });

  it('repeats only those who are still on the sheet and not yet ticked', async () => {
    const { book, work } = await farm();
    const [selvi, mani] = [dealWith(book, await hire(book, 'Selvi')), dealWith(book, await hire(book, 'Mani', '300'))];
    await Promise.all([work(19), selvi.work(19), mani.work(19), work(20, { units: '0.5' })]);
    await deleteRecord(book, { table: 'workers', id: selvi.workerId });
    await repeatLastDay(book, jan(20));
    expect(await wageSheet(book, jan(20))).toMatchObject({ heads: 2, totals: [{ amount: '550' }] });
    expect((await wageSheet(book, jan(19))).rows).toHaveLength(3);
    expect(await selvi.owed()).toEqual(['payable 500']);
  });

  it('does not make one person a worker twice', async () => {
    const { book, personId } = await farm();
    const again = saveWorker(book, { personId, defaultDailyWage: '1', currency });
    await expect(again).rejects.toMatchObject(refusal('wages.alreadyWorker', 'personId'));
  });
});

describe('settling', () => {
  it('acceptance 6: marks three days paid and makes one expense of 1,500, even on a double tap', async () => {
    const { book, work, pay, month, owed, personId } = await farm();
    const days = [await work(5), await work(6), await work(7)];
    expect(await owed()).toEqual(['payable 1500']);
    await Promise.all([pay(days), pay(days)]);
    expect((await month()).days.map(({ paid }) => paid)).toEqual([true, true, true]);
    expect(await book.db.select().from(transactions)).toMatchObject([{ kind: 'expense', amount: '1500', personId }]);
    expect(await owed()).toEqual([]);
    expect((await dealings(book, personId, null)).items.map(({ title }) => title.key)).toEqual([
      'wages.payment',
      ...Array(3).fill('wages.workDay'),
    ]);
  });

  it('counts an advance once, and carries over what is left of it', async () => {
    const { work, advance, pay, expenses, owed } = await farm();
    await advance('1200');
    await pay([await work(5), await work(6)]);
    expect([await expenses(), await owed()]).toEqual([['1200'], ['receivable 200']]);
    await pay([await work(7)]);
    expect([await expenses(), await owed()]).toEqual([['1200', '300'], []]);
  });

  it('tells an advance from a settlement in Money', async () => {
    const { book, work, advance, pay } = await farm();
    await advance('200');
    await pay([await work(5)]);
    const { items } = await listTransactions(book, { period: '' }, null);
    expect(items.map(({ detail }) => wordsIn.en.say(detail))).toEqual(['Ramu', 'Ramu · Advance']);
  });

  it('can leave the advance open, and never takes it from wages in another currency', async () => {
    const { book, work, advance, pay, expenses, owed, workerId, personId } = await farm();
    await advance('200');
    await pay([await work(5)], { keepAdvanceOf: [workerId] });
    await saveWorker(book, { id: workerId, personId, defaultDailyWage: '9', currency: 'KWD' });
    await pay([await work(6)]);
    expect([await expenses(), await owed()]).toEqual([['200', '500', '9'], ['receivable 200']]);
  });

  it('is reversed whole by undo', async () => {
    const { book, work, advance, expenses, owed } = await farm();
    await advance('200');
    const paid = await settle(book, { dayIds: [await work(5), await work(6)] });
    await undo(book, paid.undo);
    expect([await expenses(), await owed()]).toEqual([['200'], ['payable 1000', 'receivable 200']]);
  });

  it('comes back whole from Recently deleted after an undo', async () => {
    const { book, work, expenses, owed } = await farm();
    const paid = await settle(book, { dayIds: [await work(5)] });
    await undo(book, paid.undo);
    await bringBackRecord(book, { table: 'settlements', id: paid.value[0] });
    expect([await expenses(), await owed()]).toEqual([['500'], []]);
  });

  it('protects a paid day and a recovered advance until the payment is undone', async () => {
    const { book, work, advance, pay } = await farm();
    const [advanceId, day] = [await advance('200'), await work(5)];
    const payment = { table: 'settlements', id: await pay([day]) };
    const [isPaid, isRecovered] = [refusal('wages.dayIsPaid'), refusal('wages.advanceIsRecovered')];
    await expect(work(5, { units: '0.5' })).rejects.toMatchObject(isPaid);
    await expect(work(5, { units: null })).rejects.toMatchObject(isPaid);
    await expect(deleteRecord(book, { table: 'workDays', id: day })).rejects.toMatchObject(isPaid);
    await expect(advance('100', advanceId)).rejects.toMatchObject(isRecovered);
    await expect(deleteRecord(book, { table: 'advances', id: advanceId })).rejects.toMatchObject(isRecovered);

    await deleteRecord(book, payment);
    await pay([day]);
    await expect(bringBackRecord(book, payment)).rejects.toMatchObject(refusal('wages.overtaken'));
  });

  it('pays nothing when the disk is full', async () => {
    const { book, work, pay, expenses, owed } = await farm();
    const day = await work(5);
    book.device.script.set({ diskFull: true });
    await expect(pay([day])).rejects.toBeDefined();
    expect([await expenses(), await owed()]).toEqual([[], ['payable 500']]);
  });

  it('always has spent what was earned, less what is unpaid, plus the open advance', async () => {
    const step = fc.tuple(fc.nat(8), fc.integer({ min: 1, max: 4 }));
    const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), async (steps) => {
      const { book, workerId, work, advance, pay, month, expenses, reviewItems } = await farm();
      const dayIds = (count) => Array.from({ length: count }, (_, day) => workDayId(workerId, jan(day + 1)));
      const toggle = async (table, name, n) => {
        const row = (await book.db.select().from(table).orderBy(table.seq))[n - 1];
        if (row) await (row.deletedAt ? bringBackRecord : deleteRecord)(book, { table: name, id: row.id });
      };
      const actions = [
        (n) => work(n),
        (n) => work(n, { units: '0.5', wage: '333.33' }),
        (n) => work(n, { units: null }),
        (n) => advance(String(n * 170)),
        (n) => pay(dayIds(n)),
        async (n) => undo(book, (await settle(book, { dayIds: dayIds(n) })).undo),
        (n) => toggle(settlements, 'settlements', n),
        (n) => toggle(advances, 'advances', n),
        (n) => (n === 1 ? deleteAllForEver(book) : work(n)),
      ];
      for (const [action, n] of steps) await actions[action](n).catch((error) => expect(error).toBeInstanceOf(Refusal));

      const { earned, balances } = await month();
      const { unpaid = '0', advance: open = '0' } = balances[0] ?? {};
      expect(sum(await expenses())).toBe(subtract(sum([earned[0]?.amount ?? '0', open]), unpaid));
      expect(await reviewItems()).toEqual([]);
    });
    await fc.assert(property, { seed: 6, numRuns: 10 });
  }, 30_000);
});

it('treats merged people as one worker, and asks about a date on which both were ticked', async () => {
  const ramu = await farm();
  const { book } = ramu;
  const twin = dealWith(book, await hire(book, 'Raamu'));
  await twin.advance('300');
  const days = [await ramu.work(5), await twin.work(5), await twin.work(6)];
  await mergePeople(book, { keepId: ramu.personId, otherId: twin.personId });
  expect(await ramu.reviewItems()).toEqual([['wages.review_workedTwice', 2]]);
  expect(await twin.owed()).toEqual(['payable 1500', 'receivable 300']);
  expect((await wageSheet(book, jan(7))).rows).toHaveLength(1);

  await twin.work(5, { units: null });
  await ramu.work(6, { units: '0.5' });
  await ramu.pay(days);
  expect([await ramu.reviewItems(), await ramu.owed(), await ramu.expenses()]).toEqual([[], [], ['300', '450']]);
});

describe('on two phones', () => {
  /** Copies the newer version of every wage row, as a merge does. */
  async function send(from, to) {
    await to.book.write(async (tx) => {
      for (const table of [people, workers, workDays, advances, settlements, settledDays]) {
        const ids = (await from.book.db.select().from(table)).map(({ id }) => id);
        const { value: theirs } = await from.book.write((other) => readRows(other, table, ids));
        const ours = await readRows(tx, table, ids);
        const newer = [...theirs.values()].filter((row) => row.updatedAt > (ours.get(row.id)?.updatedAt ?? ''));
        await writeRows(
          tx,
          table,
          newer.map((row) => ({ row, old: ours.get(row.id) })),
        );
      }
    });
  }

  async function phones() {
    const a = await farm();
    const b = dealWith(await testBook(), a);
    const days = [await a.work(5), await a.work(6)];
    await send(a, b);
    return { a, b, days };
  }

  it('asks about days paid on both, once, until one payment is undone', async () => {
    const { a, b, days } = await phones();
    const [id] = [await a.pay(days), await b.pay(days)];
    await send(b, a);
    await send(a, b);
    expect([await a.reviewItems(), await a.expenses()]).toEqual([[['wages.review_paidTwice', 2]], ['1000', '1000']]);
    expect(await wageReviewItems(b.book)).toEqual(await wageReviewItems(a.book));
    await deleteRecord(a.book, { table: 'settlements', id });
    expect([await a.reviewItems(), await a.owed()]).toEqual([[], []]);
  });

  it.each(['0.5', null])('asks about a paid day that the other phone set to %s', async (units) => {
    const { a, b, days } = await phones();
    await a.pay(days);
    await b.work(5, { units });
    await send(b, a);
    expect(await a.reviewItems()).toEqual([['wages.review_changed', 2]]);
  });

  it('asks about an advance recovered on both, and owes the worker the excess', async () => {
    const { a, b, days } = await phones();
    await a.advance('300');
    await send(a, b);
    await Promise.all([a.pay([days[0]]), b.pay([days[1]])]);
    await send(b, a);
    expect([await a.reviewItems(), await a.owed()]).toEqual([[['wages.review_recoveredTwice', 2]], ['payable 300']]);
  });

  it('keeps the days paid when one phone erases a payment and the other later brings it back', async () => {
    const { a, b, days } = await phones();
    const payment = { table: 'settlements', id: await a.pay(days) };
    await deleteRecord(a.book, payment);
    await send(a, b);
    await deleteAllForEver(a.book);
    b.book.device.clock.advance(1000);
    await bringBackRecord(b.book, payment);
    await send(b, a);
    expect([await a.expenses(), await a.owed()]).toEqual([['1000'], []]);
  });

  it('agrees on unpaid days and expenses after a payment and its worker are deleted for ever', async () => {
    const { a, b, days } = await phones();
    const [paid] = [await settle(a.book, { dayIds: [days[0]] }), await a.pay([days[1]])];
    await send(a, b);
    await deleteRecord(a.book, { table: 'workers', id: a.workerId });
    await deleteAllForEver(a.book);
    await undo(a.book, paid.undo);
    await deleteAllForEver(a.book);
    await send(a, b);
    expect((await wagesDue(b.book)).totals).toEqual([{ amount: '500', currency }]);
    const spent = await b.book.db.select().from(transactions).where(live(transactions));
    expect(spent).toMatchObject([{ amount: '500', personId: null }]);
  });
});

test('a payment written down late takes in neither the work nor the advance that came after it', async () => {
  const { book, workerId, work, advance, pay, expenses, owed } = await farm();
  await advance('100');
  const days = [await work(8), await work(9)];
  await saveAdvance(book, { workerId, date: jan(11), amount: '700', currency });
  await work(12);
  expect(await unpaidWages(book, { date: jan(9) })).toMatchObject([
    { advance: '100', days: days.map((id) => ({ id })) },
  ]);
  await pay(days, { date: jan(9) });
  expect(await expenses()).toEqual(['100', '700', '900']);
  expect(await owed()).toEqual(['payable 500', 'receivable 700']);
});

describe('corrections', () => {
  const cropId = derivedId('black gram');

  it('repeats yesterday at a raised wage, though yesterday was then put on a crop', async () => {
    const { book, work, month, personId, workerId } = await farm();
    await work(19);
    book.device.clock.advance(1000);
    await saveWorker(book, { id: workerId, personId, defaultDailyWage: '600', currency });
    book.device.clock.advance(1000);
    await retagDays(book, { date: jan(19), from: null, to: cropId });
    await repeatLastDay(book, jan(20));
    expect((await month()).days.map(({ amount }) => amount)).toEqual(['500', '600']);
  });

  it('gives back a day’s wage and crop after Absent and then Full day', async () => {
    const { book, work, month } = await farm();
    await work(20, { wage: '700', cropId });
    await work(20, { units: null });
    expect((await wageSheet(book, jan(20))).rows).toMatchObject([{ wage: { amount: '700' } }]);
    await work(20);
    expect((await month()).days).toMatchObject([{ amount: '700', cropId }]);
  });

  it('puts a paid day on a crop, and leaves it paid', async () => {
    const { book, work, pay, month, reviewItems } = await farm();
    await pay([await work(5), await work(6)]);
    await work(5, { cropId });
    await retagDays(book, { date: jan(6), from: null, to: cropId });
    expect((await month()).days).toMatchObject(Array(2).fill({ paid: true, cropId }));
    expect(await reviewItems()).toEqual([]);
    await expect(work(5, { wage: '600' })).rejects.toMatchObject(refusal('wages.dayIsPaid'));
  });

  it('offers an undone payment’s date and days again, once', async () => {
    const { book, work, pay } = await farm();
    const [held, paid] = [await work(4), await work(5)];
    const id = await pay([paid, await work(6)], { date: jan(7) });
    await work(12);
    expect(await undonePayment(book, {})).toBeNull();
    await deleteRecord(book, { table: 'settlements', id });
    expect(await undonePayment(book, {})).toMatchObject({ date: jan(7), otherDayIds: [held] });
    await pay([paid], { date: jan(7) });
    expect(await undonePayment(book, {})).toBeNull();
  });

  it('offers a back-dated payment the advance that later ones left, and keeps an advance before its recovery', async () => {
    const { book, workerId, work, pay, expenses, owed } = await farm();
    const give = (day, amount, id) => saveAdvance(book, { id, workerId, date: jan(day), amount, currency });
    const [{ value: first }, { value: second }] = [await give(1, '400'), await give(8, '1000')];
    const early = await work(2);
    await pay([await work(9), await work(10)], { date: jan(10) });
    expect(await unpaidWages(book, { date: jan(3) })).toMatchObject([{ advance: '400' }]);
    await pay([early], { date: jan(3) });
    expect([await expenses(), await owed()]).toEqual([['100', '1000', '400'], []]);

    await expect(give(4, '400', first)).rejects.toMatchObject(refusal('wages.advanceIsRecovered', 'date'));
    await expect(give(11, '1000', second)).rejects.toMatchObject(refusal('wages.advanceIsRecovered', 'date'));
    await give(10, '1000', second);
  });
});
