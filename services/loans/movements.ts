import { loanChanges, loans, pledges, renewals, repayments } from '@/schema';
import type { Parents } from '@/services/db/derive';
import { movementsOf } from '@/services/money/movements';
import type { Movement } from '@/types/feeds';

const OWNERS = { loan: loans, pledge: pledges };

function movementOn(
  kind: 'loan' | 'repayment',
  { date, amount, accountId }: { date: string; amount: string | null; accountId: string | null },
  { loan, pledge }: Parents<typeof OWNERS>,
): Movement | null {
  const currency = (loan ?? pledge)?.currency;
  const sign = (loan?.direction === 'lent') === (kind === 'repayment') ? '+' : '-';
  return amount && currency ? { kind, date, sign, amount, currency, accountId, personId: loan?.personId } : null;
}

export const debtMovements = [
  ...movementsOf(loans, {}, ({ direction, startDate, principal, currency, accountId, personId }) => ({
    kind: 'loan',
    date: startDate,
    sign: direction === 'lent' ? '-' : '+',
    amount: principal,
    currency,
    accountId,
    personId,
  })),
  ...movementsOf(pledges, {}, ({ pledgeDate, amount, currency, accountId }) => ({
    kind: 'loan',
    date: pledgeDate,
    sign: '+',
    amount,
    currency,
    accountId,
  })),
  ...movementsOf(repayments, OWNERS, (row, owners) => movementOn('repayment', row, owners)),
  ...movementsOf(renewals, OWNERS, (row, owners) => movementOn('repayment', row, owners)),
  ...movementsOf(loanChanges, OWNERS, (row, owners) => movementOn('loan', { ...row, amount: row.extra }, owners)),
];
