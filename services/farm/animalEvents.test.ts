import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { rangeOf } from '@/rules/dates';
import { transactions } from '@/schema';
import { answerDue, bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { deleteEffects } from '@/services/deleteEffects';

import { herdDues } from './animalDues';
import { listAnimalEvents, saveAnimalEvent } from './animalEvents';
import { animalPage } from './animalPage';
import { saveAnimal } from './animals';
import { milkSheet, setMilk } from './milk';
import { saveSale } from './sales';

const currency = 'INR';

async function herd(animal) {
  const book = await testBook();
  const cow = { tag: 'Sevalai', species: 'cow', status: 'active', inMilk: true };
  const { value: id } = await saveAnimal(book, { ...cow, ...animal });
  const record = async (kind, date, more, phone = book) =>
    (await saveAnimalEvent(phone, { livestockId: id, kind, date, currency, ...more })).value;
  const dues = async () =>
    (await herdDues(book, rangeOf(''))).map(({ title, date }) => `${title.key.slice(9)} ${date}`);
  return { book, id, record, dues, page: () => animalPage(book, id) };
}

describe('dues', () => {
  it.each([
    ['cow', '2027-08-21', '2027-10-20'],
    ['buffalo', '2027-09-17', '2027-11-16'],
    ['goat', '2027-04-10', '2027-06-09'],
  ])('follow the insemination of a %s', async (species, dry, birth) => {
    const { record, dues } = await herd({ species });
    await record('insemination', '2027-01-10');
    await record('heat', '2027-01-10');
    expect(await dues()).toEqual(['heatCheck 2027-01-31', `dryOff ${dry}`, `birth ${birth}`]);
  });

  it('are cancelled by what outdates them, and return when that is deleted', async () => {
    const { book, id, record, dues } = await herd();
    await record('insemination', '2026-12-20');
    const heat = await record('heat', '2027-01-10');
    expect(await dues()).toEqual([]);
    await deleteRecord(book, { table: 'animalEvents', id: heat });
    await record('pregnant', '2027-01-15');
    expect(await dues()).toEqual(['dryOff 2027-07-31', 'birth 2027-09-29']);
    await saveSale(book, { livestockId: id, date: '2027-01-20', currency });
    expect(await dues()).toEqual([]);
  });

  it('take the vet’s date for an animal that was bought pregnant', async () => {
    const { record, dues } = await herd({ inMilk: false });
    await record('pregnant', '2027-01-15', { nextDue: '2027-05-01' });
    expect(await dues()).toEqual(['birth 2027-05-01']);
  });

  it('dry her off in one tap, once', async () => {
    const { book, record, dues } = await herd();
    const due = { table: 'animalEvents', id: await record('insemination', '2026-06-11'), turn: 'dryOff' };
    expect(await dues()).toEqual(['dryOff 2027-01-20', 'birth 2027-03-21']);
    await answerDue(book, due);
    await expect(answerDue(book, due)).rejects.toMatchObject({ fault: { key: 'errors.notDue' } });
    expect(await dues()).toEqual(['birth 2027-03-21']);
    expect((await milkSheet(book, '2027-01-20')).animals).toEqual([]);
    expect((await milkSheet(book, '2027-01-19')).animals).toHaveLength(1);
  });

  it('keep one vaccine’s next dose when another is given, and each cost is one expense', async () => {
    const { book, record, dues } = await herd();
    const dose = { note: 'FMD', nextDue: '2027-02-01' };
    const id = await record('vaccinated', '2025-02-01', { ...dose, cost: '150' });
    await record('vaccinated', '2025-02-01', { ...dose, id, cost: '200' });
    await record('vaccinated', '2026-11-01', { note: 'Anthrax' });
    await record('dewormed', '2026-12-01');
    expect(await dues()).toEqual(['vaccinated 2027-02-01']);
    await record('vaccinated', '2027-01-20', { note: 'fmd', nextDue: '2027-07-20' });
    expect(await dues()).toEqual(['vaccinated 2027-07-20']);
    expect(await book.db.select().from(transactions)).toMatchObject([{ kind: 'expense', amount: '200' }]);
  });
});

describe('a birth', () => {
  it('adds the young and puts her in milk, and deleting it undoes both', async () => {
    const { book, id, record, page } = await herd({ species: 'goat', inMilk: false });
    const birth = { table: 'animalEvents', id: await record('calved', '2027-01-10', { young: ['One', 'Two'] }) };
    await record('calved', '2027-01-09', { id: birth.id });
    const { animal, young } = await page();
    expect([animal.inMilk, young.length]).toEqual([true, 2]);
    expect(await animalPage(book, young[0].id)).toMatchObject({ mother: { id }, animal: { bornOn: '2027-01-09' } });
    await expect(record('calved', '2027-01-11')).rejects.toMatchObject({ fault: { key: 'farm.alreadyCalved' } });

    await record('dewormed', '2027-01-20', { livestockId: young[1].id });
    expect((await deleteEffects(book, birth)).dependants).toMatchObject([{ count: 1, newest: { title: 'One' } }]);
    await deleteRecord(book, birth);
    expect(await page()).toMatchObject({ animal: { inMilk: false }, young: [{ title: 'Two' }] });
    await bringBackRecord(book, birth);
    expect((await page()).young).toEqual(young);
  });

  it('entered on both phones is one birth and one calf', async () => {
    const { book, id, record, page } = await herd();
    const other = await testBook();
    await record('insemination', '2026-04-12');
    await syncOverPipe(book, other);
    await record('calved', '2027-01-19', { young: ['Kutti'] });
    await record('calved', '2027-01-20', { young: ['Kutti'] }, other);
    await syncOverPipe(book, other);
    expect([(await listAnimalEvents(book, id, null)).items.length, (await page()).young.length]).toEqual([2, 1]);
  });

  it('begins a lactation, which has its days and its yield', async () => {
    const { book, id, record, page } = await herd();
    await record('calved', '2026-01-15');
    await record('driedOff', '2026-11-16');
    await record('calved', '2027-01-12');
    const milk = { '2026-01-14': '9', '2026-01-15': '4', '2026-11-15': '1.5', '2027-01-12': '3', '2027-01-20': '6.25' };
    for (const [date, litres] of Object.entries(milk))
      await setMilk(book, { livestockId: id, date, session: 'am', litres });
    expect((await page()).lactations).toMatchObject([
      { days: 8, litres: '9.25' },
      { days: 305, litres: '5.5' },
    ]);
  });
});

it.each([
  ['2027-01-21', {}, 'date'],
  ['2020-01-01', {}, 'date'],
  ['2027-01-20', { nextDue: '2027-01-20' }, 'nextDue'],
  ['2027-01-20', { cost: '1.005' }, 'cost'],
])('refuses a treatment on %s with %o', async (date, more, field) => {
  const { record } = await herd({ bornOn: '2021-01-01' });
  await expect(record('treated', date, more)).rejects.toMatchObject({ fault: { field } });
});
