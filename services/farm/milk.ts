import { and, between, eq, gte, inArray, isNull, lte, ne, not, sql, type SQLWrapper } from 'drizzle-orm';

import { MAX_LITRES } from '@/constants/farm';
import { checkBetween, checkNotFuture } from '@/rules/checks';
import { addDays, rangeOf } from '@/rules/dates';
import { compare, sum } from '@/rules/decimal';
import { datedId } from '@/rules/ids';
import type { BillPeriod } from '@/rules/milk';
import { livestock, milkBills, milkLogs, type MilkSession } from '@/schema';
import { deletedOn } from '@/services/db/deletedOn';
import { remove, save, update } from '@/services/db/records';
import { findRecord, live, recordsById, total } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day, DayRange, Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { byId, compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { soldBy, withStates, type Animal } from './animals';

export interface MilkSlot {
  livestockId: string;
  date: Day;
  session: MilkSession;
}

export const milkSlotId = ({ livestockId, date, session }: MilkSlot) => datedId(date, 'milk', livestockId, session);

/** Writes a slot's one entry, or with `null` empties it. */
export const setMilk = (book: Book, { litres, ...slot }: MilkSlot & { litres: Decimal | null }) =>
  book.write(async (tx) => {
    const id = milkSlotId(slot);
    await noteLogOnOlderBills(tx, slot.date);
    if (litres === null) return remove(tx, milkLogs, [id]).then(() => id);
    checkNotFuture('date', slot.date, tx.today());
    checkBetween('litres', Number(litres), 0, MAX_LITRES);
    if (!(await findRecord(tx, livestock, slot.livestockId))) throw new Refusal('errors.gone');
    return save(tx, milkLogs, { ...slot, id, litres });
  });

const ofLiveAnimal = and(eq(livestock.id, milkLogs.livestockId), live(livestock));
const loggedIn = ({ from, to }: DayRange) => and(live(milkLogs), between(milkLogs.date, from, to));

/** The litres of each date that has any, of the herd or of one animal. */
const dailyLitres = ({ db }: Reader, range: DayRange, animalId?: string) =>
  db
    .select({ date: milkLogs.date, litres: total(milkLogs.millilitres) })
    .from(milkLogs)
    .innerJoin(livestock, ofLiveAnimal)
    .where(and(loggedIn(range), animalId ? eq(milkLogs.livestockId, animalId) : undefined))
    .groupBy(milkLogs.date)
    .orderBy(milkLogs.date);

const totalOf = (parts: readonly { litres: Decimal }[]) => sum(parts.map(({ litres }) => litres));

/** The query for the herd's litres in a bill's period, given as values or as the columns of an outer query. */
export function litresIn({ db }: Reader, period: BillPeriod | Record<keyof BillPeriod, SQLWrapper>) {
  const { date, session } = milkLogs;
  const { fromDate, toDate, fromEvening, toMorning } = period;
  const flag = (value?: boolean | SQLWrapper) => (typeof value === 'object' ? value : Number(!!value));
  const covered = sql`${date} between ${fromDate} and ${toDate}
    and not (${flag(fromEvening)} and ${date} = ${fromDate} and ${session} = 'am')
    and not (${flag(toMorning)} and ${date} = ${toDate} and ${session} = 'pm')`;
  return db
    .select({ litres: total(milkLogs.millilitres) })
    .from(milkLogs)
    .innerJoin(livestock, ofLiveAnimal)
    .where(and(live(milkLogs), covered));
}

export const litresLogged = async (reader: Reader, period: BillPeriod) => totalOf(await litresIn(reader, period));

/** A bill from format 1 learns what its log holds just before the log is first corrected. */
async function noteLogOnOlderBills(tx: Tx, date: Day) {
  const covering = and(live(milkBills), gte(milkBills.toDate, date), lte(milkBills.fromDate, date));
  const older = and(covering, isNull(milkBills.loggedLitres));
  for (const bill of await tx.db.select().from(milkBills).where(older))
    await update(tx, milkBills, bill.id, { loggedLitres: await litresLogged(tx, bill) });
}

const isMilkedOn = (date: Day, { inMilk, status, sale, bornOn }: Animal) =>
  inMilk && (sale ? date < sale.date : status === 'active') && date >= (bornOn ?? '');

/**
 * A date's `animals` are those then in milk and any with an entry, even an emptied one. The `others` of the herd can be
 * added by hand. Each comes with its figures of the day before.
 */
export async function milkSheet(reader: Reader, date: Day) {
  const before = addDays(date, -1);
  const { livestockId, session, litres } = milkLogs;
  const logs = await reader.db
    .select({ livestockId, date: milkLogs.date, session, litres })
    .from(milkLogs)
    .where(loggedIn({ from: before, to: date }));
  const entries = [...logs.filter((log) => log.date === date), ...(await deletedOn(reader, milkLogs, date))];
  const entered = entries.map((log) => log.livestockId);
  const kept = and(live(livestock), inArray(livestock.status, ['active', 'dead']), not(soldBy(before)));
  const herd = byId(
    await reader.db
      .select()
      .from(livestock)
      .where(and(kept, ne(livestock.species, 'hen'))),
  );
  const gone = await recordsById(
    reader,
    livestock,
    entered.filter((id) => !herd.has(id)),
  );

  const figures = new Map(logs.map((log) => [log.livestockId + log.date + log.session, log.litres]));
  const sessions = (id: string, day: Day) => ({
    am: figures.get(`${id}${day}am`) ?? null,
    pm: figures.get(`${id}${day}pm`) ?? null,
  });
  const cards = (await withStates(reader, [...herd.values(), ...gone.values()], date))
    .filter((animal) => !animal.deletedAt)
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.tag, b.tag) || compareText(a.id, b.id))
    .map((animal, place) => {
      const { id, tag, species } = animal;
      const inMilk = isMilkedOn(date, animal);
      return { id, tag, species, place, inMilk, litres: sessions(id, date), before: sessions(id, before) };
    });
  const animals = cards.filter(({ id, inMilk }) => inMilk || entered.includes(id));
  const totalAt = (at: MilkSession) => sum(animals.map((animal) => animal.litres[at] ?? '0'));
  const [am, pm] = [totalAt('am'), totalAt('pm')];
  return { date, animals, others: cards.filter((card) => !animals.includes(card)), am, pm, total: sum([am, pm]) };
}

export type MilkSheet = Awaited<ReturnType<typeof milkSheet>>;

/** The herd's seven days that end on this date. */
export async function milkWeek(reader: Reader, to: Day) {
  const from = addDays(to, -6);
  const logged = await dailyLitres(reader, { from, to });
  const dates = Array.from({ length: 7 }, (_, index) => addDays(from, index));
  return {
    total: totalOf(logged),
    days: dates.map((date) => logged.find((day) => day.date === date) ?? { date, litres: '0' }),
  };
}

/** A month day by day. For the herd it also gives each animal's share, the largest first. */
export async function milkMonth(reader: Reader, { month, animalId }: { month: Month; animalId?: string }) {
  const days = await dailyLitres(reader, rangeOf(month), animalId);
  const animals = animalId
    ? []
    : await reader.db
        .select({ tag: livestock.tag, litres: total(milkLogs.millilitres) })
        .from(milkLogs)
        .innerJoin(livestock, ofLiveAnimal)
        .where(loggedIn(rangeOf(month)))
        .groupBy(milkLogs.livestockId);
  return { total: totalOf(days), days, animals: animals.sort((a, b) => compare(b.litres, a.litres)) };
}
