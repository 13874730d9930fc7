// The young that a calving adds to the herd.
import { and, between, eq, ne, not, sql } from 'drizzle-orm';

import { GESTATION_DAYS, type AnimalEvent } from '@/rules/animalDues';
import { addDays } from '@/rules/dates';
import { animalEvents, livestock, milkLogs, sales } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { paymentId } from '@/services/db/paymentId';
import { bringBack, remove, save, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';

import { readAnimal, type Animal } from './animals';

type Birth = Pick<AnimalEvent, 'id' | 'date'>;

const bornAt = ({ id, livestockId }: AnimalEvent) =>
  and(eq(livestock.motherId, livestockId), eq(livestock.birthId, id));

/** Two births within half a pregnancy are one birth entered twice. */
export async function refuseSecondBirth({ db }: Tx, mother: Animal, { id, date }: Birth) {
  const days = Math.floor((GESTATION_DAYS[mother.species] ?? 0) / 2);
  const hers = and(live(animalEvents), eq(animalEvents.livestockId, mother.id), eq(animalEvents.kind, 'calved'));
  const [other] = await db
    .select({ day: animalEvents.date })
    .from(animalEvents)
    .where(and(hers, between(animalEvents.date, addDays(date, -days), addDays(date, days)), ne(animalEvents.id, id)));
  if (other) throw new Refusal('farm.alreadyCalved', { field: 'date', values: { date: other } });
}

export async function addYoung(tx: Tx, mother: Animal, birth: Birth, names: readonly string[]) {
  const young = { species: mother.species, bornOn: birth.date, motherId: mother.id, birthId: birth.id };
  for (const tag of names) {
    const id = await paymentId(tx, livestock, { id: birth.id, turn: 'young' });
    await save(tx, livestock, { ...young, id, tag, status: 'active' });
  }
}

export async function redateYoung(tx: Tx, birth: AnimalEvent, bornOn: Day) {
  const theirs = and(live(livestock), bornAt(birth), eq(livestock.bornOn, birth.date));
  for (const { id } of await tx.db.select().from(livestock).where(theirs)) await update(tx, livestock, id, { bornOn });
}

const hasNo = (table: typeof animalEvents | typeof milkLogs | typeof sales) =>
  not(sql`exists (select 1 from ${table} where ${live(table)} and ${table.livestockId} = ${livestock.id})`);

/** The young that are deleted with their birth: those with no records of their own. */
export const youngWithoutRecords = ({ db }: Reader, birth: AnimalEvent) =>
  db
    .select()
    .from(livestock)
    .where(and(live(livestock), bornAt(birth), ...[animalEvents, milkLogs, sales].map(hasNo)));

export async function keepYoungInStep(tx: Tx, birth: AnimalEvent, action: 'delete' | 'bringBack') {
  if (action === 'delete') return remove(tx, livestock, idsOf(await youngWithoutRecords(tx, birth)));
  const mother = birth.kind === 'calved' && (await readAnimal(tx, birth.livestockId));
  if (mother) await refuseSecondBirth(tx, mother, birth);
  const deletedWithIt = and(eq(livestock.deletedAt, birth.deletedAt ?? ''), bornAt(birth));
  await bringBack(tx, livestock, idsOf(await tx.db.select().from(livestock).where(deletedWithIt)));
}
