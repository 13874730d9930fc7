import { loans, pledges, repayments } from '@/schema';
import { movementsOf } from '@/services/money/movements';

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
  ...movementsOf(repayments, { loan: loans, pledge: pledges }, ({ date, amount, accountId }, { loan, pledge }) => {
    const currency = (loan ?? pledge)?.currency;
    const sign = loan?.direction === 'lent' ? '+' : '-';
    return currency ? { kind: 'repayment', date, sign, amount, currency, accountId, personId: loan?.personId } : null;
  }),
];
