import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { balanceOf } from '@/rules/moi';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { balances, dealings } from '@/services/feeds';
import { saveTransaction } from '@/services/money/transactions';
import { linkFamily } from '@/services/people/family';
import { mergePeople } from '@/services/people/merge';
import { savePerson } from '@/services/people/people';
import { findVillages, searchPeople, villageNamed } from '@/services/people/search';
import { listVillages, renameVillage } from '@/services/people/villages';
import { inviteList } from '@/services/print/inviteList';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { moiHistory, personTally } from './balance';
import { addMoiEntries, saveMoiEntry } from './entries';
import { listMoiEvents, readMoiEvent, saveMoiEvent } from './events';
import { listAwaited, listMoiEntries, villageTotals } from './guestList';
import { findGuests } from './guests';
import { listInvitees } from './invitees';

async function wedding() {
  const book = await testBook();
  const { value: eventId } = await saveMoiEvent(book, { kind: 'wedding', ours: true, date: '2027-01-20' });
  const entry = (person, amount, more) => saveMoiEntry(book, { person, amount, currency: 'INR', ...more });
  return {
    book,
    eventId,
    add: async (name, village = '') => (await savePerson(book, { name, village })).value,
    receive: (person, amount, more) => entry(person, amount, { event: eventId, direction: 'received', ...more }),
    give: (person, amount, date = '2020-05-01', more) =>
      entry(person, amount, { event: { kind: 'wedding', date }, direction: 'given', ...more }),
    balance: async (person) => balanceOf(await personTally(book, person)),
    received: async () => (await readMoiEvent(book, eventId)).tally.received,
  };
}

const rupees = (amount) => ({ amount, currency: 'INR' });

test('the balance is received less given, per currency and with gold apart, and is no debt', async () => {
  const { book, add, receive, give, balance } = await wedding();
  const murugan = await add('Murugan');
  await receive(murugan, '1001', { goldGrams: '4', item: 'Lamp' });
  await receive(murugan, '1.255', { currency: 'KWD' });
  await give(murugan, '501', undefined, { goldGrams: '8.5' });
  expect(await balance(murugan)).toEqual({
    money: [rupees('500'), { amount: '1.255', currency: 'KWD' }],
    gold: '-4.5',
  });
  expect(await balances(book)).toEqual([]);
});

test('a settled balance is zero, and not minus zero', async () => {
  const { add, receive, give, balance } = await wedding();
  const valli = await add('Valli');
  await receive(valli, '0.3');
  await give(valli, '0.1');
  await give(valli, '0.2');
  expect(await balance(valli)).toEqual({ money: [rupees('0')], gold: '0' });
});

test('a new guest is saved, refused and undone together with their gift', async () => {
  const { book, receive, received } = await wedding();
  await expect(receive({ name: 'Mani' }, null, { item: ' ' })).rejects.toMatchObject({ fault: { field: 'amount' } });
  await expect(receive({ name: ' ' }, '101')).rejects.toMatchObject({ fault: { field: 'name' } });
  const saved = await receive({ name: 'Mani' }, null, { item: 'Lamp' });
  expect(await searchPeople(book, 'mani', 9)).toHaveLength(1);
  expect(await received()).toEqual({ count: 1, money: [], gold: '0' });
  await undo(book, saved.undo);
  expect([await searchPeople(book, 'mani', 9), (await received()).count]).toEqual([[], 0]);
});

test('moi given without a function makes one for each host and day', async () => {
  const { book, add, give } = await wedding();
  const [mani, raju] = [await add('Mani'), await add('Raju')];
  for (const host of [mani, mani, raju]) await give(host, '101');
  const { items } = await listMoiEvents(book, { ours: false }, null);
  expect(Object.fromEntries(items.map(({ hostId, tally }) => [hostId, tally.given.count]))).toEqual({
    [mani]: 2,
    [raju]: 1,
  });
});

test('a function made for a gift follows its corrections, and leaves no empty one behind', async () => {
  const { book, eventId, add, give } = await wedding();
  const [mani, raju] = [await add('Mani'), await add('Raju')];
  const made = async () => (await listMoiEvents(book, {}, null)).items.filter(({ id }) => id !== eventId);
  const { value: id } = await give(mani, '101');
  const [{ id: event }] = await made();
  await give(raju, '101', undefined, { id, event });
  expect(await made()).toMatchObject([{ id: event, hostId: raju }]);
  await give(raju, '101', '2021-06-01', { id });
  expect(await made()).toMatchObject([{ id: event, date: '2021-06-01' }]);
  await give(raju, '101', undefined, { id, event, direction: 'received' });
  expect(await made()).toMatchObject([{ id: event, ours: true, hostId: null }]);
  await give(raju, '101', undefined, { id, event: eventId, direction: 'received' });
  expect(await made()).toEqual([]);
});

test('a function that holds other gifts keeps its host', async () => {
  const { book, add, give } = await wedding();
  const mani = await add('Mani');
  const { value: id } = await give(mani, '101');
  await give(mani, '501');
  const [{ id: event }] = (await listMoiEvents(book, { ours: false }, null)).items;
  await give(await add('Raju'), '101', undefined, { id, event });
  expect(await readMoiEvent(book, event)).toMatchObject({ hostId: mani, tally: { given: { count: 2 } } });
});

test('villages that only English letters confuse have their own totals', async () => {
  const { book, eventId, receive } = await wedding();
  const gifts = { புதூர்: 1, புத்தூர்: 2, Puthur: 4, மேலப்பட்டி: 8, 'மேல பட்டி': 16, Melapatti: 32, Attur: 64, Athur: 128 };
  for (const [village, amount] of Object.entries(gifts)) await receive({ name: 'Mani', village }, String(amount));
  const totals = (await villageTotals(book, eventId)).map(({ village, tally }) => [
    village,
    +tally.received.money[0].amount,
  ]);
  expect(Object.fromEntries(totals)).toEqual({ புதூர்: 1, புத்தூர்: 2, Puthur: 4, மேலப்பட்டி: 56, Attur: 192 });
  expect((await findVillages(book, 'புத')).sort()).toEqual(['Puthur', 'புதூர்', 'புத்தூர்']);
  expect([await villageNamed(book, 'raju melapatti'), await villageNamed(book, 'raju mela')]).toEqual(['மேலப்பட்டி', '']);
});

test('the counter is not sure of a namesake whose village only sounds alike', async () => {
  const { book, eventId, add } = await wedding();
  await add('முருகன்', 'புதூர்');
  for (const [text, sure] of Object.entries({ 'முருகன் புதூர்': true, 'murugan pudur': true, 'முருகன் புத்தூர்': false }))
    expect((await findGuests(book, { eventId, text })).guests).toMatchObject([{ sure }]);
});

test('villages are joined only where that is sure, and the user joins or renames the rest', async () => {
  const { book, eventId, receive } = await wedding();
  const villages = ['Salem', 'சேலம்', 'Trichy', 'திருச்சி', 'Pudur', 'Puthur', 'Athur', 'Adoor'];
  for (const [index, village] of villages.entries()) await receive({ name: 'Mani', village }, String(2 ** index));
  const totals = async () =>
    Object.fromEntries(
      (await villageTotals(book, eventId)).map((row) => [row.village, +row.tally.received.money[0].amount]),
    );
  const before = { சேலம்: 3, திருச்சி: 12, Pudur: 16, Puthur: 32, Athur: 64, Adoor: 128 };
  expect(await totals()).toEqual(before);
  expect(await listVillages(book)).toContainEqual({ id: 'Salem', village: 'Salem', people: 1, countedWith: ['சேலம்'] });

  const [gone] = await searchPeople(book, 'mani puthur', 1);
  await deleteRecord(book, { table: 'people', id: gone.id });
  const joined = await renameVillage(book, { spellings: ['Puthur'], to: ' Pudur ' });
  expect(await totals()).toEqual({ ...before, Pudur: 48, Puthur: undefined });
  await undo(book, joined.undo);
  expect(await totals()).toEqual(before);
  expect(await searchPeople(book, 'mani', 9)).toHaveLength(7);
  await expect(renameVillage(book, { spellings: ['Athur'], to: ' ' })).rejects.toThrow('errors.required');
});

test('a known town is offered, and its people found, in the other script', async () => {
  const { book, add } = await wedding();
  await add('மணி', 'திருச்சி');
  await add('Raju', 'Coimbatore');
  expect([await findVillages(book, 'Tric'), await findVillages(book, 'கோவை')]).toEqual([['திருச்சி'], ['Coimbatore']]);
  expect(await searchPeople(book, 'mani trichy', 9)).toHaveLength(1);
});

test('the counter is sure of a guest only by their whole name', async () => {
  const { book, eventId, add } = await wedding();
  await savePerson(book, { name: 'செந்தில் குமார்', initial: 'க', village: 'Pudur', kinName: 'ராமன்' });
  await add('சாமி', 'பழனி');
  const cases = {
    Kumar: false,
    Senthil: false,
    'R. Senthil Kumar': false,
    'Kumar pudur': false,
    'Senthil Kumar Raman': false,
    'Senthil Kumar Puthur': false,
    'பழனி சாமி': false,
    'Senthil Kumar': true,
    'K. Senthilkumar pudur': true,
  };
  for (const [text, sure] of Object.entries(cases))
    expect([text, (await findGuests(book, { eventId, text })).guests]).toMatchObject([text, [{ sure }]]);
});

test('a gift from linked family answers ours, unless that relative has their own to return', async () => {
  const { book, eventId, add, receive, give } = await wedding();
  const [murugan, valli, brother, son] = [
    await add('Murugan'),
    await add('Valli'),
    await add('Raju'),
    await add('Kumar'),
  ];
  await linkFamily(book, { personId: murugan, otherId: valli, kinship: 'spouse' });
  await linkFamily(book, { personId: brother, otherId: murugan, kinship: 'sibling' });
  await linkFamily(book, { personId: son, otherId: brother, kinship: 'parent' });
  await give(murugan, '3501');
  await give(brother, '501');
  const guest = async (text) => (await findGuests(book, { eventId, text })).guests[0];
  const awaited = async () => (await listAwaited(book, eventId, null)).items.map(({ name }) => name);
  expect((await guest('valli')).lastGivenToFamily).toMatchObject({ name: 'Murugan', amount: '3501' });
  expect(await awaited()).toEqual(['Murugan', 'Raju']);
  await receive(valli, '5001');
  expect((await guest('murugan')).familyGaveHere).toMatchObject([{ name: 'Valli', amount: '5001' }]);
  expect(await awaited()).toEqual(['Raju']);
  await receive(murugan, '101');
  expect(await awaited()).toEqual(['Raju']);
  await receive(son, '501');
  expect(await awaited()).toEqual([]);
});

test('pages of invitees run through and across villages, past those with no moi', async () => {
  const { book, add, receive } = await wedding();
  await add('No gift', 'Alanganallur');
  await add('No gift', 'Melur');
  const invited = [];
  for (const [under, neighbours] of Object.entries({ Kallikudi: 24, Peraiyur: 26, Sedapatti: 1, '': 2 })) {
    await add('No gift', under);
    for (let n = 0; n < neighbours; n++) {
      invited.push({ id: await add(`Guest ${10 + n}`, under), under, neighbours });
      await receive(invited.at(-1).id, '101');
    }
  }
  const pages = [await listInvitees(book, undefined, null)];
  while (pages.at(-1).next) pages.push(await listInvitees(book, undefined, pages.at(-1).next));
  expect(pages.map(({ items }) => items.length)).toEqual([24, 24, 5]);
  expect(pages.flatMap(({ items }) => items)).toMatchObject(invited);
});

test('everyone we have exchanged moi with is invited once, by village', async () => {
  const { book, add, receive, give } = await wedding();
  const [mani, copy, gone] = [await add('Mani', 'Salem'), await add('மணி'), await add('Gone')];
  await add('Stranger', 'Salem');
  await give(mani, '501');
  await receive(copy, '1001');
  await receive(gone, '1');
  await receive({ name: 'Devi' }, '1');
  await give({ name: 'Anbu', village: 'சேலம்' }, '1');
  await give({ name: 'Raju', village: 'Melur' }, '1');
  await mergePeople(book, { keepId: mani, otherId: copy });
  await deleteRecord(book, { table: 'people', id: gone });
  const { rows } = (await inviteList(book)).tables[0];
  expect(rows.map(({ cells }) => wordsIn.en.say(cells))).toEqual([
    'Melur · 1 person',
    '1 · Raju · ₹1',
    'சேலம் · 2 people',
    '1 · Anbu · ₹1',
    '2 · Mani · ₹1,001 · ₹501',
    'No village given · 1 person',
    '1 · Devi · ₹1',
  ]);
});

test('deleting a person changes no total, and deleting a function takes its moi until it is brought back', async () => {
  const { book, eventId, add, receive, received, balance } = await wedding();
  const [mani, raju] = [await add('Mani', 'Melur'), await add('Raju')];
  await receive(mani, '501');
  const { value: id } = await receive(raju, '101');
  await deleteRecord(book, { table: 'people', id: mani });
  await deleteAllForEver(book);
  expect(await received()).toMatchObject({ count: 2, money: [rupees('602')] });
  expect(await villageTotals(book, eventId)).toMatchObject([{ village: '', tally: { received: await received() } }]);

  await deleteRecord(book, { table: 'moiEntries', id });
  await deleteRecord(book, { table: 'moiEvents', id: eventId });
  expect([(await balance(mani)).money, (await dealings(book, mani, null)).items]).toEqual([[], []]);
  await expect(receive(raju, '1')).rejects.toThrow('moi.eventGone');
  await bringBackRecord(book, { table: 'moiEvents', id: eventId });
  expect((await balance(mani)).money).toEqual([rupees('501')]);
});

test("a function's list is searched, sorted and totalled by village across scripts", async () => {
  const { book, eventId, receive } = await wedding();
  await receive({ name: 'Raju', village: 'Melur' }, '999');
  await receive({ name: 'Anbu', village: 'Vallam' }, '1001');
  await receive({ name: 'Devi' }, null, { item: 'Silver lamp' });
  await receive({ name: 'Mani', village: 'மேலூர்' }, '5001');
  const names = async (order, text = '') =>
    (await listMoiEntries(book, { eventId, order, text }, null)).items.map(({ person }) => person.name).join();
  expect(await names('written')).toBe('Raju,Anbu,Devi,Mani');
  expect(await names('name')).toBe('Anbu,Devi,Mani,Raju');
  expect(await names('village')).toBe('Raju,Mani,Anbu,Devi');
  expect(await names('amount')).toBe('Mani,Anbu,Raju,Devi');
  expect([await names('written', 'மேலூர்'), await names('written', 'lamp')]).toEqual(['Raju,Mani', 'Devi']);
  for (const amount of ['5001', '₹5,001']) expect(await names('written', amount)).toBe('Mani');
  expect(await names('written', '2')).toBe('Anbu');
  expect((await villageTotals(book, eventId)).map(({ tally }) => tally.received.money)).toEqual([
    [rupees('6000')],
    [rupees('1001')],
    [],
  ]);
});

test('those who had moi from us are awaited until they, under any merged name, are on the list', async () => {
  const { book, eventId, add, receive, give } = await wedding();
  const [mani, copy] = [await add('Mani'), await add('மணி')];
  await give(mani, '1001', '2024-01-01');
  await give(mani, '101', '2001-01-01');
  await give(await add('Later'), '101', '2027-02-01');
  await receive(copy, '2001');
  expect((await listAwaited(book, eventId, null)).items).toMatchObject([{ id: mani, lastGiven: { amount: '1001' } }]);
  await mergePeople(book, { keepId: mani, otherId: copy });
  expect((await listAwaited(book, eventId, null)).items).toEqual([]);
  expect((await findGuests(book, { eventId, text: 'mani' })).guests).toMatchObject([
    { id: mani, sure: true, lastGiven: { amount: '1001' }, gaveHere: [{ amount: '2001' }] },
  ]);
});

test('before giving, the gifts of linked family show beside their own', async () => {
  const { book, add, receive, give } = await wedding();
  const [son, father] = [await add('Kumar'), await add('Raman')];
  await linkFamily(book, { personId: son, otherId: father, kinship: 'parent' });
  await receive(father, '5001');
  await receive(await add('Stranger'), '7');
  await give(son, '1001');
  const { gifts, own, withFamily } = await moiHistory(book, son);
  expect(gifts).toMatchObject([{ amount: '5001', date: '2027-01-20', kinship: 'parent' }]);
  expect([balanceOf(own).money, balanceOf(withFamily).money]).toEqual([[rupees('-1001')], [rupees('4000')]]);
});

test("the timeline's pages hold each dealing once", async () => {
  const { book, eventId, add } = await wedding();
  const personId = await add('Mani');
  const gift = { personId, direction: 'received', ...rupees('1') };
  const { value: ids } = await book.write((tx) => addMoiEntries(tx, eventId, Array(110).fill(gift)));
  ids.push((await saveTransaction(book, { personId, kind: 'income', date: '2027-01-20', ...rupees('5') })).value);
  const seen = [];
  let cursor = null;
  do {
    const page = await dealings(book, personId, cursor);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(seen.sort()).toEqual(ids.sort());
});
