import { arrears } from '@/rules/arrears';
import { beforeDay } from '@/rules/dues';
import { bills, billSkips, pastTerms, spendingLimits } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { limitId, limitLines } from './limits';
import { billLines, billsDue } from './lines';
import { pastTermsId, pastTermsLine } from './pastTerms';
import { addBillPayment, skipId, skipLines } from './payments';
import { billReviewItems } from './reviewItems';

export const billsArea: Area = {
  records: [
    recordKind(bills, {
      label: 'bills.title',
      searchable: true,
      lines: billLines,
      answer: (tx, { id }, { turn, amount }) => addBillPayment(tx, { billId: id, dueDate: turn, amount }),
    }),
    recordKind(billSkips, { label: 'bills.skippedBills', lines: skipLines, idOf: skipId }),
    recordKind(pastTerms, {
      label: 'bills.pastTerms',
      lines: (_, rows) => rows.map(pastTermsLine),
      idOf: (row) => pastTermsId(row.billId ?? row.policyId ?? row.id, row.firstDue),
    }),
    recordKind(spendingLimits, { label: 'bills.limits', lines: limitLines, idOf: limitId }),
  ],
  reviewItems: billReviewItems,
  agenda: billsDue,
  overdue: async (reader) => arrears(await billsDue(reader, beforeDay(reader.today()))),
};
