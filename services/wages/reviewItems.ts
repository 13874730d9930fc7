import { and, count, eq, gt, inArray } from 'drizzle-orm';

import { abs, add, signOf, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { advances, settledDays, settlements, workDays } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { ReviewItem } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { PhraseValues } from '@/types/phrase';
import { byId, compareText, groupBy } from '@/utils/collections';

import { byWorkerAndCurrency } from './balances';
import { advanceMovements, recovering } from './advances';
import { advanceLine, settlementLine, workDayLine } from './lines';
import { inState, settlementOfLink } from './openDays';
import { readDays } from './workDays';
import { readCrew, type Crew, type Worker } from './workers';

type Kind = 'paidTwice' | 'changed' | 'recoveredTwice' | 'workedTwice';

const reviewItem = (kind: Kind, values: PhraseValues, records: Line[]): ReviewItem => ({
  id: derivedId('doubt', kind, ...records.map(({ id }) => id).sort()),
  question: { key: `wages.review_${kind}`, values },
  records,
});

const linksIn = (reader: Reader, state: 'paidTwice' | 'changed') =>
  reader.db
    .select({ payment: settlements, day: workDays })
    .from(settledDays)
    .innerJoin(settlements, settlementOfLink)
    .innerJoin(workDays, eq(workDays.id, settledDays.workDayId))
    .where(and(live(settledDays), inState(reader, settledDays.workDayId, state)))
    .orderBy(settledDays.createdAt, settledDays.id);

/** One item for each set of payments, however many days they share. */
async function paidTwice(reader: Reader, crew: Crew) {
  const items = [...groupBy(await linksIn(reader, 'paidTwice'), ({ day }) => day.id).values()].map((links) => {
    const { name } = crew.of(links[0].payment.workerId);
    const payments = links.map(({ payment }) => settlementLine(payment, name));
    return reviewItem('paidTwice', { name }, payments);
  });
  return [...byId(items).values()];
}

async function changedAfterPayment(reader: Reader, crew: Crew) {
  return [...groupBy(await linksIn(reader, 'changed'), ({ payment }) => payment.id).values()].map((links) => {
    const [{ payment }] = links;
    const { name } = crew.of(payment.workerId);
    const days = links.map(({ day }) => workDayLine(day, [name, day.deletedAt && { key: 'wages.dayDeleted' }]));
    return reviewItem('changed', { name }, [settlementLine(payment, name), ...days]);
  });
}

async function recoveredTwice(reader: Reader, crew: Crew) {
  const found: ReviewItem[] = [];
  for (const { worker, currency, items } of byWorkerAndCurrency(crew, await advanceMovements(reader))) {
    const open = sum(items.map(({ amount }) => amount));
    if (signOf(open) >= 0) continue;
    const theirs = (table: typeof advances | typeof settlements) =>
      and(live(table), among(table.workerId, worker.ids), eq(table.currency, currency));
    const paid = await reader.db
      .select()
      .from(settlements)
      .where(and(theirs(settlements), recovering));
    const returned = await reader.db
      .select()
      .from(advances)
      .where(and(theirs(advances), eq(advances.returned, true)));
    const newestFirst = [
      ...paid.map((row) => ({ line: settlementLine(row, worker.name), amount: row.advanceRecovered })),
      ...returned.map((row) => ({ line: advanceLine(row, worker.name), amount: row.amount })),
    ].sort(({ line: a }, { line: b }) => compareText(b.createdAt + b.id, a.createdAt + a.id));
    // The payments that took too much, and the one before them that took the same advance.
    const lines: Line[] = [];
    let openBefore = open;
    for (const { line, amount } of newestFirst) {
      if (signOf(openBefore) > 0) break;
      lines.unshift(line);
      openBefore = add(openBefore, amount);
    }
    found.push(reviewItem('recoveredTwice', { name: worker.name, excess: { amount: abs(open), currency } }, lines));
  }
  return found;
}

async function workedTwice(reader: Reader, { ids, name }: Worker) {
  const theirs = and(live(workDays), among(workDays.workerId, ids));
  const shared = reader.db
    .select({ date: workDays.date })
    .from(workDays)
    .where(theirs)
    .groupBy(workDays.date)
    .having(gt(count(), 1));
  const days = await readDays(reader, and(theirs, inArray(workDays.date, shared)));
  const lines = days.map((day) => workDayLine(day, name));
  return [...groupBy(lines, ({ date }) => date).values()].map((same) => reviewItem('workedTwice', { name }, same));
}

export async function wageReviewItems(reader: Reader) {
  const crew = await readCrew(reader);
  const found = await Promise.all([
    paidTwice(reader, crew),
    changedAfterPayment(reader, crew),
    recoveredTwice(reader, crew),
    ...crew.all.filter(({ ids }) => ids.length > 1).map((merged) => workedTwice(reader, merged)),
  ]);
  return found.flat();
}
