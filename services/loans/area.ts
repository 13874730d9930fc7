import { beforeDay } from '@/rules/dues';
import { closures, loanChanges, loans, pledges, renewals, repayments } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { realignAssumed } from './assumed';
import { loanDealings } from './dealings';
import { asLoan, asPledge } from './debts';
import { debtsDue, payDue } from './dues';
import { debtBalances, interestFlows, repaymentReviewItems } from './feeds';
import { pledgedGold } from './gold';
import { followEvent, guardClosure, guardEvent } from './events';
import { movedEventId } from './ids';
import { closureLines, debtLines, eventLines } from './lines';
import { debtMovements } from './movements';
import { spanFollowers } from './spans';

const anEvent = { lines: eventLines, guard: guardEvent, idOf: movedEventId };

export const loansArea: Area = {
  records: [
    recordKind(loans, {
      label: 'common.loans',
      searchable: true,
      lines: (reader, rows) => debtLines(reader, rows.map(asLoan)),
      answer: payDue,
    }),
    recordKind(pledges, {
      label: 'common.pledges',
      searchable: true,
      lines: (reader, rows) => debtLines(reader, rows.map(asPledge)),
      answer: payDue,
    }),
    recordKind(repayments, { ...anEvent, label: 'loans.repayment', afterwards: followEvent }),
    recordKind(loanChanges, { ...anEvent, label: 'loans.list_loanChanges', afterwards: followEvent }),
    recordKind(renewals, {
      ...anEvent,
      label: 'loans.list_renewals',
      lines: (reader, rows) =>
        eventLines(
          reader,
          rows.map((row) => ({ ...row, part: 'interest', renewedTo: row.dueDate })),
        ),
    }),
    recordKind(closures, {
      label: 'exporting.list_closures',
      lines: closureLines,
      guard: guardClosure,
      idOf: movedEventId,
    }),
  ],
  followers: [...spanFollowers, ...debtMovements],
  dealings: loanDealings,
  agenda: debtsDue,
  overdue: (reader) => debtsDue(reader, { ...beforeDay(reader.today()), nextOnly: true }),
  balances: debtBalances,
  holdings: pledgedGold,
  flows: interestFlows,
  afterMerge: realignAssumed,
  reviewItems: repaymentReviewItems,
};
