import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { checkAmount, checkBetween } from '@/rules/checks';
import { dayOf } from '@/rules/dates';
import { beforeDay } from '@/rules/dues';
import { readEdits } from '@/rules/edits';
import { firstOpenDue, keptDueDay, MAX_MONTHS_APART, openDues, sameRepeat } from '@/rules/schedule';
import { bills, billSkips, shapeOf, transactions, type Draft } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { save } from '@/services/db/records';
import { asStored } from '@/services/db/rows';
import { live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { liveCategoryId } from '@/services/money/categories';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';

import { keepPastTerms, pastTermsOf } from './pastTerms';
import { usualAccount } from './usualAccount';

const asDays = (json: string): Day[] => JSON.parse(json);

export async function billsWhere(reader: Reader, where?: SQL) {
  const { db } = reader;
  const paid = db
    .select({ days: sql`json_group_array(${transactions.billDate})` })
    .from(transactions)
    .where(and(live(transactions), eq(transactions.billId, bills.id)));
  const skipped = db
    .select({ days: sql`json_group_array(${billSkips.dueDate})` })
    .from(billSkips)
    .where(and(live(billSkips), eq(billSkips.billId, bills.id)));
  const rows = await db
    .select({ ...getTableColumns(bills), paid: sql`${paid}`.mapWith(asDays), skipped: sql`${skipped}`.mapWith(asDays) })
    .from(bills)
    .where(and(live(bills), where));
  const pastOf = await pastTermsOf(reader, 'billId', idsOf(rows));
  return rows.map(({ paid, skipped, ...bill }) => ({
    ...bill,
    schedule: { terms: bill, past: pastOf.get(bill.id) ?? [], answered: [...paid, ...skipped] },
  }));
}

/** A bill with what is overdue, and the due that comes next, even if that is after its end. */
export async function findBill(reader: Reader, id: string) {
  const [bill] = await billsWhere(reader, eq(bills.id, id));
  if (!bill) return null;
  const overdue = openDues(bill.schedule, beforeDay(reader.today()));
  return {
    ...bill,
    usualAccountId: await usualAccount(reader, bill.accountId),
    overdue,
    coming: firstOpenDue(bill.schedule, reader.today()),
    /** Overdue since the last one that was paid or skipped. An edit can put these right. */
    correctable: overdue.filter(({ date }) => !bill.schedule.answered.some((day) => day > date)),
  };
}

export type Bill = NonNullable<Awaited<ReturnType<typeof findBill>>>;

export type BillDraft = Omit<Draft<typeof bills>, 'firstDue' | 'dueDay' | 'categoryId'> & {
  /** Without one, it goes under "Other". */
  categoryId?: string | null;
  nextDue: Day;
  /** The change starts from the first of the bill's `correctable` dues, and not from the coming one. */
  correctsUnpaid?: boolean;
};

/** An end that an edit gave only today may be a slip, so taking it back restores the unpaid dues. */
function hasEnded(bill: Bill, today: Day) {
  const { at } = readEdits(shapeOf(bills), asStored(bills, bill))
    .groups.flat()
    .find(({ values }) => 'endsOn' in values)!;
  const justEdited = at > Date.parse(bill.createdAt) && dayOf(new Date(at)) === today;
  return !!bill.endsOn && bill.endsOn < today && !justEdited;
}

async function changeTerms(tx: Tx, old: Bill, draft: BillDraft) {
  const oldDue = ((draft.correctsUnpaid && old.correctable[0]) || old.coming).date;
  const firstDue = draft.nextDue;
  const restarted = hasEnded(old, tx.today()) && (!draft.endsOn || draft.endsOn >= firstDue);
  const sameMoney = old.amount === draft.amount && old.currency === draft.currency;
  const same = sameMoney && sameRepeat(old, draft) && firstDue === oldDue && !restarted && !draft.correctsUnpaid;
  if (same) return { firstDue: old.firstDue };
  await keepPastTerms(tx, 'billId', old, { oldDue, firstDue });
  const { every, period } = draft;
  return { firstDue, dueDay: keptDueDay(old.schedule, oldDue, { every, period, firstDue }, tx.today()) };
}

export const saveBill = (book: Book, draft: BillDraft) =>
  book.write(async (tx) => {
    checkAmount('amount', draft.amount, draft.currency);
    checkBetween('every', draft.every, 1, MAX_MONTHS_APART);
    const old = draft.id ? await findBill(tx, draft.id) : null;
    if (!old && draft.endsOn && draft.endsOn < draft.nextDue)
      throw new Refusal('savings.endsBeforeDue', { field: 'endsOn' });
    const dates = old ? await changeTerms(tx, old, draft) : { firstDue: draft.nextDue };
    return save(tx, bills, { ...draft, ...dates, categoryId: await liveCategoryId(tx, draft) });
  });
