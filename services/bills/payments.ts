import { and, eq, gte, lte, or } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { addMonths } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { openDueOn } from '@/rules/schedule';
import { bills, billSkips, crops, transactions, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { compareNewestFirst, dateCursor, pageOf } from '@/services/db/paging';
import { paymentId } from '@/services/db/paymentId';
import { remove, save } from '@/services/db/records';
import { recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { liveCategoryId } from '@/services/money/categories';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Decimal } from '@/types/money';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { findBill } from './bills';

interface BillDue {
  billId: string;
  dueDate: Day;
}

/** What is left out is as usual: the due's amount, today, and the bill's account. */
interface BillPayment extends BillDue {
  amount?: Decimal;
  date?: Day;
  accountId?: string | null;
}

async function requireDue(tx: Tx, { billId, dueDate }: BillDue) {
  const bill = await findBill(tx, billId);
  if (!bill) throw new Refusal('errors.gone');
  const due = openDueOn(bill.schedule, dueDate);
  if (!due) throw new Refusal('errors.notDue');
  return { bill, due };
}

/** The crop that bears a field's rent: the last sown by the due date, unless it is over and more than a year old. */
async function cropOn(tx: Tx, fieldId: string, day: Day) {
  const recent = or(eq(crops.status, 'growing'), gte(crops.sownOn, addMonths(day, -12)));
  const where = and(eq(crops.fieldId, fieldId), lte(crops.sownOn, day), recent);
  return (await newestRows(tx, crops, { date: crops.sownOn, where, cursor: null, limit: 1 }))[0]?.id;
}

export async function addBillPayment(tx: Tx, payment: BillPayment) {
  const { bill, due } = await requireDue(tx, payment);
  const { amount = due.amount, date = tx.today(), accountId = bill.usualAccountId } = payment;
  checkAmount('amount', amount, due.currency);
  checkNotFuture('date', date, tx.today());
  return save(tx, transactions, {
    id: await paymentId(tx, transactions, { id: bill.id, turn: due.date }),
    date,
    kind: bill.kind,
    amount,
    currency: due.currency,
    categoryId: await liveCategoryId(tx, bill),
    personId: bill.personId,
    cropId: bill.fieldId && bill.kind === 'expense' ? await cropOn(tx, bill.fieldId, due.date) : null,
    note: bill.title,
    accountId,
    billId: bill.id,
    billDate: due.date,
  });
}

export const payBill = (book: Book, payment: BillPayment) => book.write((tx) => addBillPayment(tx, payment));

export const skipId = ({ billId, dueDate }: BillDue) => derivedId('billSkip', billId, dueDate);

export const skipBill = (book: Book, due: BillDue) =>
  book.write(async (tx) => {
    await requireDue(tx, due);
    return save(tx, billSkips, { ...due, id: skipId(due) });
  });

export const unskipBill = (book: Book, id: string) => book.write((tx) => remove(tx, billSkips, [id]));

export async function skipLines(reader: Reader, rows: Row<typeof billSkips>[]): Promise<Line[]> {
  const billOf = await recordsById(
    reader,
    bills,
    rows.map((row) => row.billId),
  );
  return rows.map(({ id, billId, dueDate }) => ({
    id,
    icon: 'arrow-forward',
    tone: 'plain',
    title: [billOf.get(billId)?.title, { day: dueDate }],
    detail: { key: 'bills.skipped' },
    link: { screen: 'Bill', params: { id: billId } },
  }));
}

/** A due that was paid, and opens its transaction, or that was skipped. */
export type AnsweredDue = Line & DateCursor & { skipped?: true };

const paidLine = ({
  id,
  billDate,
  createdAt,
  date,
  kind,
  amount,
  currency,
}: Row<typeof transactions>): AnsweredDue => ({
  id,
  createdAt,
  date: billDate ?? date,
  icon: 'checkmark',
  tone: 'good',
  title: { day: billDate ?? date },
  detail: { key: `bills.answeredOn_${kind}`, values: { day: { day: date } } },
  money: { amount, currency },
  link: { screen: 'TransactionForm', params: { id, kind } },
});

const skippedLine = ({ id, dueDate, createdAt }: Row<typeof billSkips>): AnsweredDue => ({
  id,
  createdAt,
  date: dueDate,
  icon: 'arrow-forward',
  tone: 'plain',
  title: { day: dueDate },
  detail: { key: 'bills.skipped' },
  skipped: true,
});

export async function billHistory(reader: Reader, billId: string, cursor: DateCursor | null) {
  const paid = await newestRows(reader, transactions, {
    date: transactions.billDate,
    where: eq(transactions.billId, billId),
    cursor,
  });
  const skipped = await newestRows(reader, billSkips, {
    date: billSkips.dueDate,
    where: eq(billSkips.billId, billId),
    cursor,
  });
  return pageOf([...paid.map(paidLine), ...skipped.map(skippedLine)].sort(compareNewestFirst), dateCursor);
}
