import { and, eq } from 'drizzle-orm';

import { differenceIn, differencePhrase, tallyWorking } from '@/rules/cashTally';
import { goldPhrase } from '@/rules/gold';
import { inKind, moneyOf, type MoiWorth } from '@/rules/moi';
import { formatNumber } from '@/rules/money';
import { MOI_DIRECTIONS, moiEntries, personRoots, type MoiDirection } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { cashTally, type NamedCashBox } from '@/services/moi/cashTally';
import { countersAt, phoneOf } from '@/services/moi/counters';
import { ENTRY } from '@/services/moi/entries';
import { readMoiEvent } from '@/services/moi/events';
import { ITS_VILLAGE, villageTotals } from '@/services/moi/guestList';
import { peopleById } from '@/services/people/identity';
import type { Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import {
  AMOUNT,
  amountTable,
  TOTAL,
  type Printout,
  type PrintoutColumn,
  type PrintoutRow,
  type PrintoutTable,
} from './printout';

const VILLAGE: PrintoutColumn = { heading: 'common.village' };
const VILLAGE_COLUMNS: PrintoutColumn[] = [
  VILLAGE,
  { heading: 'printing.gifts', look: 'figure' },
  { heading: 'moi.gold', look: 'figure' },
  AMOUNT,
];
const GUEST_COLUMNS: PrintoutColumn[] = [
  { heading: 'printing.number', look: 'narrow' },
  { heading: 'common.name' },
  VILLAGE,
  { heading: 'moi.inKind' },
  AMOUNT,
];

const goldOf = ({ gold }: MoiWorth) => (gold === '0' ? '' : goldPhrase(gold));

function tallyTable(box: NamedCashBox): PrintoutTable {
  const table = amountTable([{ key: 'moi.tally' }, box.title], tallyWorking(box));
  const difference = differenceIn(box);
  if (difference) table.rows.push({ cells: ['', differencePhrase(difference)], look: 'total' });
  return table;
}

export async function moiBook(reader: Reader, eventId: string): Promise<Printout | null> {
  const event = await readMoiEvent(reader, eventId);
  if (!event) return null;
  const villages = await villageTotals(reader, eventId);
  const entries = await reader.db
    .select({ ...ENTRY, village: ITS_VILLAGE })
    .from(moiEntries)
    .leftJoin(personRoots, eq(personRoots.id, moiEntries.personId))
    .where(and(live(moiEntries), eq(moiEntries.eventId, eventId)))
    .orderBy(personRoots.sortName, moiEntries.createdAt, moiEntries.serial);
  const cards = await peopleById(
    reader,
    entries.map(({ personId }) => personId),
  );
  const counters = await countersAt(reader, eventId);
  const boxes = event.ours ? await cashTally(reader, eventId) : [];
  const tallied = counters.length > 0 || boxes.some(({ notes }) => notes.length > 0);
  const idOf = new Map(villages.flatMap(({ id, spellings }) => spellings.map((spelling) => [spelling, id])));
  const entriesOf = groupBy(entries, ({ direction, village }) => `${direction} ${idOf.get(village)}`);

  const tablesOf = (direction: MoiDirection): PrintoutTable[] => {
    const all = event.tally[direction];
    const totals: PrintoutRow[] = [];
    const guests: PrintoutRow[] = [];
    let number = 0;
    for (const { id, village, tally } of villages) {
      const own = tally[direction];
      if (own.count === 0) continue;
      const name: Phrase = village || { key: 'printing.noVillage' };
      totals.push({ cells: [name, formatNumber(own.count), goldOf(own), own.money] });
      guests.push({ cells: [name], look: 'heading' });
      for (const entry of entriesOf.get(`${direction} ${id}`) ?? []) {
        const person = cards.get(entry.personId);
        const who: Phrase = [person?.fullName || { key: 'people.unnamed' }, person?.kinName];
        // The numbers that a counter showed may be on the envelopes. Without one, the rows are numbered in turn.
        const serial =
          counters.length > 0 ? [String(entry.serial ?? ''), phoneOf(counters, entry.counter)] : String(++number);
        const more: Phrase = [entry.byUpi ? { key: 'moi.upi' } : null, inKind(entry), entry.note];
        guests.push({ cells: [serial, who, person?.village, more, moneyOf(entry)] });
      }
      guests.push({ cells: ['', TOTAL, village, goldOf(own), own.money], look: 'subtotal' });
    }
    totals.push({ cells: [TOTAL, formatNumber(all.count), goldOf(all), all.money], look: 'total' });
    guests.push({ cells: ['', { key: 'printing.grandTotal' }, '', goldOf(all), all.money], look: 'total' });
    return [
      { title: [{ key: `moi.${direction}` }, { key: 'printing.villages' }], columns: VILLAGE_COLUMNS, rows: totals },
      { title: { key: `moi.${direction}` }, columns: GUEST_COLUMNS, rows: guests },
    ];
  };

  const directions = MOI_DIRECTIONS.filter((direction) => event.tally[direction].count > 0);
  return {
    title: 'printing.moiBook',
    subject: [event.title, { day: event.date }],
    facts: [
      { label: 'moi.host', value: event.ours ? '' : [event.detail] },
      { label: 'moi.place', value: event.place },
    ],
    figures: directions.flatMap((direction): Printout['figures'] => {
      const all = event.tally[direction];
      return [
        ...all.money.map((value) => ({ label: { key: `moi.${direction}` } as const, value })),
        { label: { key: 'printing.gifts' }, value: formatNumber(all.count) },
        ...(all.gold === '0' ? [] : [{ label: { key: 'moi.gold' } as const, value: goldOf(all) }]),
      ];
    }),
    tables: [...directions.flatMap(tablesOf), ...(tallied ? boxes.map(tallyTable) : [])],
  };
}
