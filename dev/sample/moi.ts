import { addDays } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { moiEvents, people, transactions } from '@/schema';
import { save, saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { saveNoteCounts } from '@/services/moi/cashTally';
import { thisCounter } from '@/services/moi/counters';
import { addMoiEntries, saveMoiEntry } from '@/services/moi/entries';
import { saveMoiEvent } from '@/services/moi/events';
import { builtInCategoryId } from '@/services/money/categories';
import { linkFamily } from '@/services/people/family';

import { samplePerson } from './people';

const SAMPLE_WEDDING = derivedId('sample', 'wedding');

const GUESTS = [
  { initial: 'சு', name: 'முருகன்', village: 'மேலூர்', kinName: 'சுந்தரம்', amount: '501' },
  { initial: 'ரா', name: 'முருகன்', village: 'வல்லம்', kinName: 'ராசு', amount: '1001' },
  { name: 'பழனிசாமி', village: 'பட்டுக்கோட்டை', relation: 'தாய்மாமா', amount: '25001', goldGrams: '16' },
  { name: 'Senthil Kumar', village: 'Singapore', relation: 'நண்பர்', amount: '200', currency: 'SGD' },
  { name: 'பாத்திமா', village: 'தஞ்சாவூர்', item: 'வெள்ளிக் குத்துவிளக்கு' },
  { name: 'அந்தோணி', village: 'தஞ்சாவூர்', amount: '2001', byUpi: true },
  { name: 'வள்ளி', village: 'ஒரத்தநாடு', kinName: 'முருகேசன்', goldGrams: '4' },
];

const RECEIVED = [
  ['murugesan', '1001'],
  ['ganesan', '5001'],
  ['ramu', '201'],
  ['saroja', '501'],
] as const;

const GIVEN = [
  ['murugesan', 'earPiercing', 591, '501'],
  ['ganesan', 'housewarming', 900, '5001'],
  ['karuppaiya', 'wedding', 320, '1001'],
  ['saroja', 'puberty', 12, '1001'],
] as const;

const SPENDING = { 'பந்தல், மேளம்': '9500', 'சீர்ப் பாத்திரங்கள்': '12000' };

export async function addSampleMoi(book: Book) {
  const daysAgo = (days: number) => addDays(book.today(), -days);
  const guests = GUESTS.map((guest, index) => ({ ...guest, id: derivedId('sample', 'guest', index) }));
  const gifts = [
    ...guests.map(({ id, ...gift }) => ({ ...gift, currency: gift.currency ?? 'INR', personId: id })),
    ...RECEIVED.map(([who, amount]) => ({ personId: samplePerson(who), amount, currency: 'INR' })),
  ];
  await book.write(async (tx) => {
    await saveAll(tx, people, guests);
    await save(tx, moiEvents, {
      id: SAMPLE_WEDDING,
      title: 'மீனா திருமணம்',
      kind: 'wedding',
      ours: true,
      date: daysAgo(66),
    });
    await addMoiEntries(
      tx,
      SAMPLE_WEDDING,
      gifts.map((gift) => ({ ...gift, direction: 'received' })),
    );
    await saveAll(
      tx,
      transactions,
      Object.entries(SPENDING).map(([note, amount]) => ({
        eventId: SAMPLE_WEDDING,
        date: daysAgo(67),
        kind: 'expense' as const,
        categoryId: builtInCategoryId('otherExpense'),
        amount,
        currency: 'INR',
        note,
      })),
    );
  });
  await saveNoteCounts(book, {
    eventId: SAMPLE_WEDDING,
    counter: await thisCounter(book),
    currency: 'INR',
    counts: { 500: 60, 200: 10, 100: 7, 1: 7 },
  });
  await saveMoiEvent(book, {
    title: 'கணேசன் மகள் திருமணம்',
    kind: 'wedding',
    hostId: samplePerson('ganesan'),
    date: addDays(book.today(), 5),
    time: '09:30',
    place: 'அன்னம் மகால்',
  });
  for (const [who, kind, days, amount] of GIVEN) {
    const event = { kind, date: daysAgo(days) };
    await saveMoiEntry(book, { person: samplePerson(who), event, direction: 'given', amount, currency: 'INR' });
  }
  await linkFamily(book, { personId: samplePerson('murugesan'), otherId: guests.at(-1)!.id, kinship: 'spouse' });
}
