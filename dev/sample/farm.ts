import { addDays } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import {
  bills,
  crops,
  fields,
  harvests,
  livestock,
  MILK_SESSIONS,
  milkLogs,
  transactions,
  type Species,
} from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { saveAnimalEvent, type AnimalEventDraft } from '@/services/farm/animalEvents';
import { litresLogged, milkSlotId } from '@/services/farm/milk';
import { saveMilkBill } from '@/services/farm/milkBills';
import { writeSale } from '@/services/farm/sales';
import { builtInCategoryId } from '@/services/money/categories';

import { samplePerson } from './people';

const currency = 'INR';
const MILK_DAYS = 45;

/** The id of a sample field (`upper`), crop (`samba`) or animal (by its name). */
export const sampleFarmId = (key: string) => derivedId('sample', 'farm', key);

const ANIMALS: [tag: string, species: Species, ageInDays: number, litres?: number][] = [
  ['செவலை', 'cow', 2100, 5],
  ['கருப்பி', 'buffalo', 2600, 3.5],
  ['வெள்ளச்சி', 'cow', 1500, 4],
  ['மயிலை', 'cow', 3000],
  ['குட்டி', 'goat', 240],
];

const EVENTS: [tag: string, kind: AnimalEventDraft['kind'], daysAgo: number, more?: Partial<AnimalEventDraft>][] = [
  ['செவலை', 'insemination', 327],
  ['செவலை', 'pregnant', 240],
  ['செவலை', 'driedOff', 104],
  ['செவலை', 'calved', 44, { young: ['செவலை கன்று'] }],
  ['மயிலை', 'insemination', 265, { cost: '300' }],
  ['மயிலை', 'pregnant', 180],
  ['மயிலை', 'driedOff', 50],
];

async function addLand(tx: Tx) {
  const ago = (days: number) => addDays(tx.today(), -days);
  const id = sampleFarmId;
  await saveAll(tx, fields, [
    { id: id('upper'), name: 'மேல வயல்', areaAcres: '2.5', location: 'சர்வே 112/3' },
    { id: id('well'), name: 'கிணற்றடி', areaAcres: '1', tenure: 'leasedIn' },
    { id: id('grove'), name: 'வீட்டுத் தோட்டம்', areaAcres: '0.6' },
  ]);
  await saveAll(tx, crops, [
    { id: id('samba'), fieldId: id('upper'), crop: 'சம்பா நெல்', sownOn: ago(118), status: 'growing' },
    { id: id('gram'), fieldId: id('well'), crop: 'உளுந்து', sownOn: ago(24), status: 'growing' },
    { id: id('kuruvai'), fieldId: id('upper'), crop: 'குறுவை நெல்', sownOn: ago(240), status: 'harvested' },
  ]);
  const reaped = { cropId: id('kuruvai'), date: ago(128) };
  await saveAll(tx, harvests, [
    { ...reaped, quantity: '62', unit: 'bag', id: id('paddy') },
    { ...reaped, date: ago(129), quantity: '40', unit: 'kg' },
  ]);
  const lot = { harvestId: id('paddy'), currency, buyerId: samplePerson('ganesan') };
  await writeSale(tx, { ...lot, id: id('firstLot'), date: ago(111), quantity: '42', amount: '58800' });
  await writeSale(tx, { ...lot, id: id('secondLot'), date: ago(110), quantity: '16', amount: '28000' });
  await saveAll(tx, bills, [
    {
      id: id('lease'),
      fieldId: id('well'),
      title: 'குத்தகை: கிணற்றடி',
      kind: 'expense',
      amount: '12000',
      currency,
      categoryId: builtInCategoryId('otherExpense'),
      firstDue: ago(-75),
      every: 12,
      period: 'month',
    },
  ]);
  const costs = [
    ['kuruvai', 'seeds', 240, '3200'],
    ['kuruvai', 'fertiliser', 205, '11400'],
    ['kuruvai', 'machinery', 128, '14500'],
    ['samba', 'seeds', 118, '3600'],
    ['samba', 'fertiliser', 80, '9800'],
  ] as const;
  await saveAll(
    tx,
    transactions,
    costs.map(([crop, category, days, amount]) => ({
      kind: 'expense' as const,
      cropId: id(crop),
      categoryId: builtInCategoryId(category),
      date: ago(days),
      amount,
      currency,
    })),
  );
}

async function addHerd(tx: Tx) {
  const herd = ANIMALS.map(([tag, species, age, litres]) => ({
    id: sampleFarmId(tag),
    tag,
    species,
    bornOn: addDays(tx.today(), -age),
    status: 'active' as const,
    inMilk: !!litres,
  }));
  const soldOn = addDays(tx.today(), -70);
  await saveAll(tx, livestock, [...herd, { id: sampleFarmId('ram'), tag: 'கிடா', species: 'goat', status: 'active' }]);
  await writeSale(tx, { livestockId: sampleFarmId('ram'), amount: '9500', currency, date: soldOn });

  const logs = ANIMALS.flatMap(([tag, , , usual], animal) =>
    Array.from({ length: usual ? MILK_DAYS : 0 }, (_, ago) =>
      // Today's milking is under way: two animals are done for the morning.
      MILK_SESSIONS.filter((session) => ago > 0 || (session === 'am' && animal < 2)).map((session) => {
        const slot = { livestockId: sampleFarmId(tag), date: addDays(tx.today(), -ago), session };
        const litres = usual! + ((ago * (animal + 1)) % 3) / 2 - (session === 'pm' ? 1 : 0);
        return { ...slot, id: milkSlotId(slot), litres: String(litres) };
      }),
    ).flat(),
  );
  await saveAll(tx, milkLogs, logs);
}

export async function addSampleFarm(book: Book) {
  await book.write(addLand);
  await book.write(addHerd);
  const vaccine = { note: 'கோமாரி', nextDue: addDays(book.today(), 12) };
  for (const [tag, kind, daysAgo, more] of [...EVENTS, ['செவலை', 'vaccinated', 168, vaccine] as const]) {
    const date = addDays(book.today(), -daysAgo);
    await saveAnimalEvent(book, { livestockId: sampleFarmId(tag), kind, date, currency, ...more });
  }
  for (const ago of [40, 25]) {
    const [fromDate, toDate] = [addDays(book.today(), -ago), addDays(book.today(), 14 - ago)];
    const litres = await litresLogged(book, { fromDate, toDate });
    const terms = { buyerId: samplePerson('dairy'), rate: '38', deductions: '450', currency };
    const feed = ago === 40 && { expenseDeducted: '1450', categoryId: builtInCategoryId('feed') };
    await saveMilkBill(book, { ...terms, ...feed, fromDate, toDate, litres });
  }
}
