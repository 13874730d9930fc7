import { arrears } from '@/rules/arrears';
import { beforeDay } from '@/rules/dues';
import { bills, billSkips, pastTerms, spendingLimits } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { limitLines } from './limits';
import { billLines, billsDue } from './lines';
import { pastTermsLine } from './pastTerms';
import { addBillPayment, skipLines } from './payments';

export const billsArea: Area = {
  records: [
    recordKind(bills, {
      label: 'bills.title',
      searchable: true,
      lines: billLines,
      answer: (tx, { id }, { turn, amount }) => addBillPayment(tx, { billId: id, dueDate: turn, amount }),
    }),
    recordKind(billSkips, { label: 'bills.skippedBills', lines: skipLines }),
    recordKind(pastTerms, { label: 'bills.pastTerms', lines: (_, rows) => rows.map(pastTermsLine) }),
    recordKind(spendingLimits, { label: 'bills.limits', lines: limitLines }),
  ],
  agenda: billsDue,
  overdue: async (reader) => arrears(await billsDue(reader, beforeDay(reader.today()))),
};
