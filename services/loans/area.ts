import { beforeDay } from '@/rules/dues';
import { loans, pledges, repayments } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { loanDealings } from './dealings';
import { asLoan, asPledge } from './debts';
import { guardRepayment } from './events';
import { debtBalances, debtsDue, interestFlows, repaymentReviewItems } from './feeds';
import { debtLines, repaymentLines } from './lines';
import { debtMovements } from './movements';
import { spanFollowers } from './spans';

export const loansArea: Area = {
  records: [
    recordKind(loans, {
      label: 'common.loans',
      searchable: true,
      lines: (reader, rows) => debtLines(reader, rows.map(asLoan)),
    }),
    recordKind(pledges, {
      label: 'common.pledges',
      searchable: true,
      lines: (reader, rows) => debtLines(reader, rows.map(asPledge)),
    }),
    recordKind(repayments, { label: 'loans.repayment', lines: repaymentLines, guard: guardRepayment }),
  ],
  followers: [...spanFollowers, ...debtMovements],
  dealings: loanDealings,
  agenda: debtsDue,
  overdue: (reader) => debtsDue(reader, beforeDay(reader.today())),
  balances: debtBalances,
  flows: interestFlows,
  reviewItems: repaymentReviewItems,
};
