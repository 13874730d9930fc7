import { eq } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { monthOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { openDueOn } from '@/rules/schedule';
import { policies, premiums, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { paymentId } from '@/services/db/paymentId';
import { save, update } from '@/services/db/records';
import { findRecord, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { requirePolicy } from './policies';

type Premium = Row<typeof premiums>;

export const premiumId = (policyId: string, dueDate: Day) => derivedId('premium', policyId, monthOf(dueDate));

export const policiesOf = (reader: Reader, rows: { policyId: string }[]) =>
  recordsById(
    reader,
    policies,
    rows.map((row) => row.policyId),
  );

const premiumLine = ({ id, dueDate, paidOn, amount, currency }: Premium): Line => ({
  id,
  icon: 'checkmark',
  tone: 'good',
  title: { month: monthOf(dueDate) },
  detail: { key: 'savings.paidOn', values: { day: { day: paidOn } } },
  money: { amount, currency },
  link: { screen: 'PremiumForm', params: { id } },
});

export async function premiumLines(reader: Reader, rows: Premium[]): Promise<Line[]> {
  const policyOf = await policiesOf(reader, rows);
  return rows.map((row) => ({
    ...premiumLine(row),
    title: [policyOf.get(row.policyId)?.policyName, { month: monthOf(row.dueDate) }],
  }));
}

export async function listPremiums(reader: Reader, policyId: string, cursor: DateCursor | null) {
  const where = eq(premiums.policyId, policyId);
  const rows = await newestRows(reader, premiums, { date: premiums.dueDate, where, cursor });
  const { items, next } = pageOf(rows, (row) => dateCursor({ ...row, date: row.dueDate }));
  return { items: items.map(premiumLine), next };
}

/** What is left out is as usual: the policy's premium, today, and the account of the last one. */
type PaidPremium = Pick<Premium, 'policyId' | 'dueDate'> & Partial<Pick<Premium, 'paidOn' | 'amount' | 'accountId'>>;

export async function addPremium(tx: Tx, paid: PaidPremium) {
  const policy = await requirePolicy(tx, paid.policyId);
  const { policyId, dueDate, amount = policy.premium, paidOn = tx.today(), accountId = policy.usualAccountId } = paid;
  if (policy.ended || !openDueOn(policy.schedule, dueDate)) throw new Refusal('errors.notDue');
  const { currency } = policy;
  checkAmount('amount', amount, currency);
  checkNotFuture('paidOn', paidOn, tx.today());
  // Moving the due date can put a second premium into one month.
  const monthTaken = await findRecord(tx, premiums, premiumId(policyId, dueDate));
  const id = monthTaken ? await paymentId(tx, premiums, { id: policyId, turn: dueDate }) : premiumId(policyId, dueDate);
  return save(tx, premiums, { id, policyId, dueDate, paidOn, amount, currency, accountId });
}

export const payPremium = (book: Book, paid: PaidPremium) => book.write((tx) => addPremium(tx, paid));

export const editPremium = (
  book: Book,
  { id, paidOn, amount, accountId }: Pick<Premium, 'id' | 'paidOn' | 'amount'> & { accountId?: string | null },
) =>
  book.write(async (tx) => {
    const premium = await findRecord(tx, premiums, id);
    if (premium) checkAmount('amount', amount, premium.currency);
    checkNotFuture('paidOn', paidOn, tx.today());
    await update(tx, premiums, id, { paidOn, amount, accountId });
  });

/** The money was spent, so the expense stays when its policy is deleted. */
export const premiumFollowers = sourcedTransactions(premiums, { policy: policies }, (premium, { policy }) => ({
  kind: 'expense',
  categoryId: builtInCategoryId('insurance'),
  date: premium.paidOn,
  amount: premium.amount,
  currency: premium.currency,
  accountId: premium.accountId,
  note: policy?.policyName,
}));
