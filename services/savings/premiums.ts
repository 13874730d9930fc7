import { eq } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { monthOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { unpaidDues } from '@/rules/premiums';
import { policies, premiums, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { save, update } from '@/services/db/records';
import { findRecord, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { requirePolicy } from './policies';

type Premium = Row<typeof premiums>;

export const premiumId = (policyId: string, dueDate: Day) => derivedId('premium', policyId, monthOf(dueDate));

const policiesOf = (reader: Reader, rows: Premium[]) =>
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

export const payPremium = (book: Book, paid: Pick<Premium, 'policyId' | 'dueDate' | 'paidOn' | 'amount'>) =>
  book.write(async (tx) => {
    const policy = await requirePolicy(tx, paid.policyId);
    if (unpaidDues(policy, { from: paid.dueDate, to: paid.dueDate }).length === 0) throw new Refusal('savings.notDue');
    checkAmount('amount', paid.amount, policy.currency);
    checkNotFuture('paidOn', paid.paidOn, tx.today());
    return save(tx, premiums, { ...paid, id: premiumId(policy.id, paid.dueDate), currency: policy.currency });
  });

export const editPremium = (book: Book, { id, paidOn, amount }: Pick<Premium, 'id' | 'paidOn' | 'amount'>) =>
  book.write(async (tx) => {
    const premium = await findRecord(tx, premiums, id);
    if (premium) checkAmount('amount', amount, premium.currency);
    checkNotFuture('paidOn', paidOn, tx.today());
    await update(tx, premiums, id, { paidOn, amount });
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
