import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { differenceIn, expectedIn } from '@/rules/cashTally';
import { accounts, movements } from '@/schema';
import { bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { agenda, overdue } from '@/services/feeds';
import { saveTransaction } from '@/services/money/transactions';
import { linkFamily } from '@/services/people/family';
import { savePerson } from '@/services/people/people';
import { planNotifications } from '@/services/planner/notificationPlan';
import { notificationLinks } from '@/services/planner/notifications';

import { cashTally, saveNoteCounts } from './cashTally';
import { nextSerial, thisCounter } from './counters';
import { saveMoiEntry } from './entries';
import { readMoiEvent, saveMoiEvent } from './events';
import { listMoiEntries } from './guestList';
import { likelyFunction } from './invitations';
import { eventResults } from './spending';

const { say } = wordsIn.en;
const currency = 'INR';
const addPerson = async (book, name) => (await savePerson(book, { name })).value;
const addEvent = async (book, event) => (await saveMoiEvent(book, { kind: 'wedding', ...event })).value;
const gift = (direction) => async (book, event, person, amount, more) =>
  (await saveMoiEntry(book, { event, person, amount, currency, direction, ...more })).value;
const [give, receive] = [gift('given'), gift('received')];

describe('an invitation', () => {
  async function invited() {
    const book = await testBook();
    const hostId = await addPerson(book, 'Murugan');
    await receive(book, { kind: 'wedding', date: '2019-06-01' }, hostId, '1001');
    const eventId = await addEvent(book, { hostId, date: '2027-01-25', time: '09:30', place: 'Annam Mahal' });
    const dues = async () =>
      (await agenda(book, { from: '2027-01-01', to: '2027-02-28' })).filter(({ kind }) => kind === 'due');
    const paidOn = async () =>
      (await book.db.select().from(movements)).flatMap(({ sign, date }) => (sign === '-' ? date : []));
    return { book, hostId, eventId, dues, paidOn };
  }

  test('is a due that says what they gave, with one notice the evening before', async () => {
    const { book, hostId, eventId, dues } = await invited();
    const [due] = await dues();
    expect(due).toMatchObject({ date: '2027-01-25', time: '09:30', answer: { form: { params: { eventId } } } });
    expect(say(due.detail)).toBe('Murugan · Annam Mahal · they gave ₹1,001 in 2019');
    const plan = await planNotifications(book);
    expect(plan).toMatchObject([{ at: new Date('2027-01-24T18:00:00'), title: wordsIn.ta.t('moi.eveNotice') }]);
    expect(await notificationLinks(book, plan[0].id)).toEqual([due.link]);

    const wife = await addPerson(book, 'Valli');
    await linkFamily(book, { personId: wife, otherId: hostId, kinship: 'spouse' });
    await receive(book, { kind: 'puberty', date: '2023-06-01' }, wife, '5001');
    expect(say((await dues())[0].detail)).toContain('Valli gave ₹5,001 in 2023');
  });

  test('goes once it is answered on its day, and is never overdue', async () => {
    const { book, hostId, eventId, dues } = await invited();
    await addEvent(book, { hostId, date: '2027-01-19' });
    await addEvent(book, { id: eventId, date: '2027-01-20' });
    expect(await dues()).toMatchObject([{ id: eventId }]);
    await give(book, eventId, hostId, '2001');
    expect([await dues(), await overdue(book)]).toEqual([[], []]);
  });

  test('stays after an early gift, whose money left on the day it was handed over', async () => {
    const { book, hostId, eventId, dues, paidOn } = await invited();
    const id = await give(book, eventId, hostId, '2001');
    expect(await dues()).toMatchObject([{ id: eventId, answer: undefined }]);
    expect(await paidOn()).toEqual(['2027-01-20']);
    await give(book, eventId, hostId, '2001', { id, paidOn: '2027-01-18' });
    await give(book, eventId, hostId, '3001', { id });
    expect(await paidOn()).toEqual(['2027-01-18']);
    await addEvent(book, { id: eventId, date: '2026-01-25' });
    expect(await paidOn()).toEqual(['2026-01-25']);
  });

  test('that is put off takes no money into the future', async () => {
    const { book, hostId, paidOn } = await invited();
    const id = await addEvent(book, { hostId, date: '2027-01-19' });
    await give(book, id, hostId, '501');
    await addEvent(book, { id, date: '2027-02-10' });
    expect(await paidOn()).toEqual(['2027-01-19']);
  });

  test('is picked up for a gift to its host or their household, and an old function is not', async () => {
    const { book, hostId, eventId } = await invited();
    const [daughter, other] = [await addPerson(book, 'Meena'), await addPerson(book, 'Raju')];
    await linkFamily(book, { personId: hostId, otherId: daughter, kinship: 'child' });
    await give(book, { kind: 'wedding', date: '2027-01-02' }, other, '101');
    for (const id of [hostId, daughter])
      expect(await likelyFunction(book, { hostId: id })).toMatchObject({ id: eventId });
    expect([await likelyFunction(book, { hostId: other }), await likelyFunction(book, {})]).toEqual([null, null]);
  });

  test('that both phones answer has one gift', async () => {
    const [{ book, hostId, eventId }, other] = [await invited(), await testBook()];
    await syncOverPipe(book, other);
    for (const phone of [book, other]) await give(phone, eventId, hostId, '2001');
    await syncOverPipe(book, other);
    expect((await readMoiEvent(book, eventId)).tally.given).toMatchObject({ count: 1, money: [{ amount: '2001' }] });
  });
});

describe('our own function', () => {
  async function twoCounters() {
    const [a, b] = [await testBook(), await testBook({ now: '2027-01-20T09:41:30' })];
    const eventId = await addEvent(a, { ours: true, date: '2027-01-20' });
    await syncOverPipe(a, b);
    return { a, b, eventId };
  }

  test('keeps each gift’s number through a sync, a delete and a correction', async () => {
    const { a, b, eventId } = await twoCounters();
    const numbers = async (book) =>
      (await listMoiEntries(book, { eventId, text: '', order: 'name' }, null)).items
        .map((row) => row.person.name + row.serial)
        .join();
    const ids = {};
    for (const [name, book] of Object.entries({ A: a, B: b, C: a, D: b, E: a }))
      ids[name] = await receive(book, eventId, { name }, '101');
    await syncOverPipe(a, b);
    expect([await numbers(a), await numbers(b)]).toEqual(Array(2).fill('A1,B1,C2,D2,E3'));

    for (const id of [ids.A, ids.E]) await deleteRecord(a, { table: 'moiEntries', id });
    await receive(a, eventId, { name: 'D' }, '201', { id: ids.D });
    await receive(a, eventId, { name: 'F' }, '101');
    await bringBackRecord(a, { table: 'moiEntries', id: ids.E });
    const stray = await receive(a, { kind: 'other', date: '2027-01-01' }, { name: 'G' }, '101');
    await receive(a, eventId, { name: 'G' }, '101', { id: stray });
    await syncOverPipe(a, b);
    expect([await numbers(b), await nextSerial(b, eventId)]).toEqual(['B1,C2,D2,E3,F4,G5', 3]);
  });

  test('tallies each phone’s cash, without UPI, the bank or another currency', async () => {
    const { a, b, eventId } = await twoCounters();
    const { value: accountId } = await a.write((tx) => save(tx, accounts, { name: 'Bank', kind: 'bank' }));
    const guest = { name: 'Mani' };
    await receive(a, eventId, guest, '2001');
    await receive(a, eventId, guest, '5001', { byUpi: true });
    await receive(a, eventId, guest, '10001', { accountId });
    await receive(a, eventId, guest, '50', { currency: 'AED' });
    const id = await receive(b, eventId, guest, '1000');
    await syncOverPipe(a, b);
    const count = async (book, phone, counts) =>
      saveNoteCounts(book, { eventId, currency, counts, counter: await thisCounter(phone) });
    const boxes = async (book) =>
      (await cashTally(book, eventId)).map((box) => `${expectedIn(box)} ${differenceIn(box)?.amount ?? '?'}`);

    await count(a, a, { 500: 3, 1: 1 });
    expect(await boxes(a)).toEqual(['2001 -500', '1000 ?', '3001 ?', '50 ?']);
    await count(a, b, { 200: 5 });
    await count(b, b, { 500: 3 });
    await syncOverPipe(a, b);
    for (const book of [a, b]) expect(await boxes(book)).toEqual(['2001 -500', '1000 500', '3001 0', '50 ?']);
    await deleteRecord(a, { table: 'moiEntries', id });
    expect((await boxes(a))[1]).toBe('0 1500');
  });

  test('sets what came in against what it cost', async () => {
    const book = await testBook();
    const eventId = await addEvent(book, { ours: true, date: '2027-01-20' });
    await receive(book, eventId, { name: 'Mani' }, '50001');
    const write = (kind, amount, more) =>
      saveTransaction(book, { date: '2027-01-19', kind, amount, currency, eventId, ...more });
    await write('expense', '80000');
    await write('income', '5000');
    await write('expense', '7', { eventId: null });
    await deleteRecord(book, { table: 'transactions', id: (await write('expense', '9')).value });
    expect(await eventResults(book, eventId)).toMatchObject([{ cameIn: '55001', cost: '80000', left: '-24999' }]);
  });
});
