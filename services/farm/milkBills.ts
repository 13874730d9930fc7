import { and, between, gte, lte, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { checkNotFuture, checkPositive } from '@/rules/checks';
import { addDays, daysBetween, monthOf } from '@/rules/dates';
import { signOf } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { billAmount, litresPhrase } from '@/rules/milk';
import { milkBills, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { live, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { answerReviewItem } from '@/services/merge/answers';
import { peopleById } from '@/services/people/identity';
import type { DayRange } from '@/types/calendar';
import type { Dealing, ReviewItem } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { litresLogged } from './milk';

export const milkBillLine = (bill: Row<typeof milkBills>, buyer?: string): Dealing => ({
  id: bill.id,
  date: bill.toDate,
  createdAt: bill.createdAt,
  icon: 'water',
  tone: 'good',
  title: [{ key: 'common.milk' }, litresPhrase(bill.litres)],
  detail: [{ key: 'wages.days', values: { count: daysBetween(bill.fromDate, bill.toDate) + 1 } }, buyer],
  money: { amount: billAmount(bill), currency: bill.currency },
  sign: '+',
  link: { screen: 'MilkBillForm', params: { id: bill.id } },
});

export async function milkBillLines(reader: Reader, rows: Row<typeof milkBills>[]): Promise<Dealing[]> {
  const buyerOf = await peopleById(
    reader,
    rows.map((row) => row.buyerId),
  );
  return rows.map((bill) => milkBillLine(bill, buyerOf.get(bill.buyerId ?? '')?.fullName));
}

export async function listMilkBills(reader: Reader, _: void, cursor: DateCursor | null) {
  const rows = await newestRows(reader, milkBills, { date: milkBills.toDate, cursor });
  return pageOf(await milkBillLines(reader, rows), dateCursor);
}

/** What a new bill starts with: the last one's buyer and rate, and the days and litres since it. */
export async function nextMilkBill(reader: Reader) {
  const [last] = await newestRows(reader, milkBills, { date: milkBills.toDate, cursor: null, limit: 1 });
  const to = reader.today();
  const from = !last ? `${monthOf(to)}-01` : last.toDate < to ? addDays(last.toDate, 1) : to;
  const { buyerId, rate, currency } = last ?? {};
  return { fromDate: from, toDate: to, litres: await litresLogged(reader, { from, to }), buyerId, rate, currency };
}

export type NextMilkBill = Awaited<ReturnType<typeof nextMilkBill>>;

/** Another bill, of any buyer, that covers some of these days. */
export async function overlappingBill({ db }: Reader, { from, to, id = '' }: DayRange & { id?: string }) {
  const [bill] = await db
    .select({ from: milkBills.fromDate, to: milkBills.toDate })
    .from(milkBills)
    .where(and(live(milkBills), gte(milkBills.toDate, from), lte(milkBills.fromDate, to), ne(milkBills.id, id)))
    .limit(1);
  return bill ?? null;
}

export type MilkBillDraft = Draft<typeof milkBills> & {
  /** The farmer was told that another bill covers these days, so Home need not ask again. */
  overlapAccepted?: boolean;
};

export const saveMilkBill = (book: Book, { overlapAccepted, ...bill }: MilkBillDraft) =>
  book.write(async (tx) => {
    checkNotFuture('toDate', bill.toDate, tx.today());
    if (bill.toDate < bill.fromDate) throw new Refusal('farm.periodBackwards', { field: 'toDate' });
    checkPositive('litres', bill.litres);
    checkPositive('rate', bill.rate ?? '0');
    if (signOf(billAmount(bill)) < 0) throw new Refusal('farm.deductionsTooLarge', { field: 'deductions' });
    const id = await save(tx, milkBills, bill);
    for (const item of overlapAccepted ? await milkBillReviewItems(tx) : [])
      if (item.records.some((record) => record.id === id)) await answerReviewItem(tx, item.id);
    return id;
  });

/** Pairs of bills that share a day, unless they name two different buyers. */
export async function milkBillReviewItems(reader: Reader): Promise<ReviewItem[]> {
  const other = alias(milkBills, 'other');
  const endsWithin = between(other.toDate, milkBills.fromDate, milkBills.toDate);
  const overlaps = await reader.db
    .select({ id: milkBills.id, otherId: other.id, buyerId: milkBills.buyerId, otherBuyerId: other.buyerId })
    .from(milkBills)
    .innerJoin(other, and(live(other), endsWithin, ne(other.id, milkBills.id)))
    .where(live(milkBills));
  const buyerOf = await peopleById(
    reader,
    overlaps.flatMap((pair) => [pair.buyerId, pair.otherBuyerId]),
  );
  const pairs = overlaps
    .filter(({ buyerId: a, otherBuyerId: b }) => !a || !b || buyerOf.get(a)?.id === buyerOf.get(b)?.id)
    .map(({ id, otherId }) => [id, otherId].sort());

  const bills = await recordsById(reader, milkBills, pairs.flat());
  const lineOf = byId(await milkBillLines(reader, [...bills.values()]));
  const items = pairs.map((ids): ReviewItem => ({
    id: derivedId('doubt', 'milkBills', ...ids),
    question: { key: 'farm.review_bills' },
    records: ids.map((id) => lineOf.get(id)!),
  }));
  return [...byId(items).values()];
}
