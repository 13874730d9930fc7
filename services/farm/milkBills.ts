import { and, between, gte, lte, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { checkAmount, checkNotFuture, checkPositive } from '@/rules/checks';
import { addDays, daysBetween, monthOf } from '@/rules/dates';
import { fromThousandths } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { billFigures, isBackwards, litresPhrase, periodsOverlap, type BillPeriod } from '@/rules/milk';
import { milkBills, type Draft, type Row } from '@/schema';
import { usualAccount } from '@/services/bills/usualAccount';
import { idsOf } from '@/services/db/follow';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, live, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { answerReviewItem } from '@/services/merge/answers';
import { builtInCategoryId } from '@/services/money/categories';
import { peopleById } from '@/services/people/identity';
import type { Dealing, ReviewItem } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { litresIn, litresLogged } from './milk';

type MilkBill = Row<typeof milkBills>;

export function milkBillLine(bill: MilkBill, buyer?: string): Dealing {
  const { id, fromDate, toDate, createdAt, litres, currency } = bill;
  const { received, carried } = billFigures(bill);
  return {
    id,
    date: toDate,
    createdAt,
    icon: 'water',
    tone: 'good',
    title: [{ key: 'common.milk' }, litresPhrase(litres)],
    detail: [
      { key: 'wages.days', values: { count: daysBetween(fromDate, toDate) + 1 } },
      buyer,
      carried === '0' ? null : { key: 'farm.carriedOf', values: { money: { amount: carried, currency } } },
    ],
    money: { amount: received, currency },
    sign: '+',
    link: { screen: 'MilkBillForm', params: { id } },
  };
}

export async function milkBillLines(reader: Reader, rows: MilkBill[]): Promise<Dealing[]> {
  const buyerOf = await peopleById(
    reader,
    rows.map((row) => row.buyerId),
  );
  return rows.map((bill) => milkBillLine(bill, buyerOf.get(bill.buyerId ?? '')?.fullName));
}

/** A bill is marked while the log of its period differs from what it was when the bill was saved. */
export async function listMilkBills(reader: Reader, _: void, cursor: DateCursor | null) {
  const rows = await newestRows(reader, milkBills, { date: milkBills.toDate, cursor });
  const now = sql`${litresIn(reader, milkBills)}`.mapWith(fromThousandths);
  const logged = await reader.db
    .select({ id: milkBills.id, before: milkBills.loggedLitres, now })
    .from(milkBills)
    .where(among(milkBills.id, idsOf(rows.filter(({ loggedLitres }) => loggedLitres !== null))));
  const changed = idsOf(logged.filter((bill) => bill.before !== bill.now));
  const lines = (await milkBillLines(reader, rows)).map((line): Dealing =>
    changed.includes(line.id)
      ? { ...line, icon: 'warning', tone: 'warn', detail: [line.detail, { key: 'farm.logChanged' }] }
      : line,
  );
  return pageOf(lines, dateCursor);
}

/** From where the last bill ended, up to the last milking so far that is in the log. */
async function nextPeriod(reader: Reader, last: MilkBill | undefined) {
  const today = reader.today();
  const after = last && (last.toMorning ? last.toDate : addDays(last.toDate, 1));
  const fromDate = !after ? `${monthOf(today)}-01` : after < today ? after : today;
  const whole = { fromDate, fromEvening: !!last?.toMorning, toDate: today, toMorning: false };
  const litres = await litresLogged(reader, whole);
  const shorter = [
    { ...whole, toDate: addDays(today, -1) },
    { ...whole, toMorning: true },
  ];
  for (const period of litres === '0' ? [] : shorter)
    if (!isBackwards(period) && (await litresLogged(reader, period)) === litres) return { ...period, litres };
  return { ...whole, litres };
}

/** What a new bill starts with: the last one's terms, and the days and litres since it. */
export async function nextMilkBill(reader: Reader) {
  const [last] = await newestRows(reader, milkBills, { date: milkBills.toDate, cursor: null, limit: 1 });
  const { buyerId, rate, currency } = last ?? {};
  const accountId = await usualAccount(reader, last?.accountId);
  const terms = { buyerId, rate, currency, accountId, byTotal: !!last?.total, categoryId: builtInCategoryId('feed') };
  return { ...(await nextPeriod(reader, last)), ...terms };
}

export type NextMilkBill = Awaited<ReturnType<typeof nextMilkBill>>;

/** The days of another bill, of any buyer, that covers some of these milkings. */
export async function overlappingBill({ db }: Reader, { id = '', ...period }: BillPeriod & { id?: string }) {
  const sharesDays = and(gte(milkBills.toDate, period.fromDate), lte(milkBills.fromDate, period.toDate));
  const near = await db
    .select()
    .from(milkBills)
    .where(and(live(milkBills), sharesDays, ne(milkBills.id, id)));
  const bill = near.find((other) => periodsOverlap(other, period));
  return bill ? { from: bill.fromDate, to: bill.toDate } : null;
}

export type MilkBillDraft = Omit<Draft<typeof milkBills>, 'loggedLitres'> & {
  /** The farmer was told that another bill covers these days, so Home need not ask again. */
  overlapAccepted?: boolean;
};

export const saveMilkBill = (book: Book, { overlapAccepted, ...draft }: MilkBillDraft) =>
  book.write(async (tx) => {
    const { total = null, expenseDeducted = null, creditDeducted = null } = draft;
    const bill = {
      ...draft,
      fromEvening: !!draft.fromEvening,
      toMorning: !!draft.toMorning,
      total,
      rate: total ? null : draft.rate,
      expenseDeducted,
      categoryId: expenseDeducted && draft.categoryId,
      creditDeducted,
      creditorId: creditDeducted && (draft.creditorId ?? draft.buyerId),
    };
    checkNotFuture('toDate', bill.toDate, tx.today());
    if (isBackwards(bill)) throw new Refusal('farm.periodBackwards', { field: 'toDate' });
    const paidOn = bill.paidOn ?? bill.toDate;
    checkNotFuture('paidOn', paidOn, tx.today());
    if (paidOn < bill.fromDate) throw new Refusal('farm.periodBackwards', { field: 'paidOn' });
    checkPositive('litres', bill.litres);
    if (!total) checkPositive('rate', bill.rate ?? '0');
    for (const [field, amount] of Object.entries({ total, expenseDeducted, creditDeducted }))
      if (amount) checkAmount(field, amount, bill.currency);
    if (expenseDeducted && !bill.categoryId) throw new Refusal('errors.choose', { field: 'categoryId' });
    if (creditDeducted && !bill.creditorId) throw new Refusal('errors.choose', { field: 'creditorId' });
    if (billFigures(bill).carried !== '0' && !bill.buyerId)
      throw new Refusal('farm.carriedNeedsBuyer', { field: 'buyerId' });

    const id = await save(tx, milkBills, { ...bill, loggedLitres: await litresLogged(tx, bill) });
    for (const item of overlapAccepted ? await milkBillReviewItems(tx) : [])
      if (item.records.some((record) => record.id === id)) await answerReviewItem(tx, item.id);
    return id;
  });

/** Pairs of bills that share a milking, unless they name two different buyers. */
export async function milkBillReviewItems(reader: Reader): Promise<ReviewItem[]> {
  const other = alias(milkBills, 'other');
  const endsWithin = between(other.toDate, milkBills.fromDate, milkBills.toDate);
  const leadsInto = sql`${other.toDate} = ${milkBills.fromDate} and ${other.toMorning} and ${milkBills.fromEvening}`;
  const follows = sql`${other.fromDate} = ${milkBills.toDate} and ${other.fromEvening} and ${milkBills.toMorning}`;
  const overlaps = await reader.db
    .select({ id: milkBills.id, otherId: other.id, buyerId: milkBills.buyerId, otherBuyerId: other.buyerId })
    .from(milkBills)
    .innerJoin(other, and(live(other), endsWithin, ne(other.id, milkBills.id), sql`not (${leadsInto} or ${follows})`))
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
