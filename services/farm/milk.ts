import { and, between, eq } from 'drizzle-orm';

import { MAX_LITRES } from '@/constants/farm';
import { checkBetween, checkNotFuture } from '@/rules/checks';
import { addDays, rangeOf } from '@/rules/dates';
import { compare, sum } from '@/rules/decimal';
import { datedId } from '@/rules/ids';
import { livestock, milkLogs, type MilkSession } from '@/schema';
import { remove, save } from '@/services/db/records';
import { findRecord, live, recordsById, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day, DayRange, Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { byId, compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { hasStatus } from './animals';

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

export const litresLogged = async (reader: Reader, range: DayRange) => totalOf(await dailyLitres(reader, range));

/** The animals in milk, and any other that was milked on that date, each with its figures of the day before. */
export async function milkSheet(reader: Reader, date: Day) {
  const before = addDays(date, -1);
  const { livestockId, session, litres } = milkLogs;
  const logs = await reader.db
    .select({ livestockId, date: milkLogs.date, session, litres })
    .from(milkLogs)
    .where(loggedIn({ from: before, to: date }));
  const milking = byId(
    await reader.db
      .select()
      .from(livestock)
      .where(and(live(livestock), hasStatus('active'), eq(livestock.inMilk, true))),
  );
  const others = await recordsById(
    reader,
    livestock,
    logs.filter((log) => log.date === date && !milking.has(log.livestockId)).map((log) => log.livestockId),
  );

  const figures = new Map(logs.map((log) => [log.livestockId + log.date + log.session, log.litres]));
  const sessions = (id: string, day: Day) => ({
    am: figures.get(`${id}${day}am`) ?? null,
    pm: figures.get(`${id}${day}pm`) ?? null,
  });
  const animals = [...milking.values(), ...others.values()]
    .filter((animal) => !animal.deletedAt)
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.tag, b.tag))
    .map(({ id, tag, species }) => ({ id, tag, species, litres: sessions(id, date), before: sessions(id, before) }));
  const totalAt = (at: MilkSession) => sum(animals.map((animal) => animal.litres[at] ?? '0'));
  const [am, pm] = [totalAt('am'), totalAt('pm')];
  return { date, animals, am, pm, total: sum([am, pm]) };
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
