import { and, eq, gte } from 'drizzle-orm';

import { addMonths, monthOf, rangeOf } from '@/rules/dates';
import { openDues } from '@/rules/schedule';
import { bills, transactions } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { transactionLines } from '@/services/money/lines';
import type { ReviewItem } from '@/types/feeds';
import { groupBy } from '@/utils/collections';

import { billsWhere } from './bills';

/** The past year's months with more payments than dues, as when two phones paid one due under different dates. */
export async function billReviewItems(reader: Reader) {
  const { id, billId, billDate } = transactions;
  const recent = and(eq(billId, bills.id), live(transactions), gte(billDate, addMonths(reader.today(), -12, 1)));
  const paid = await reader.db
    .select({ id, billId, billDate })
    .from(bills)
    .crossJoin(transactions)
    .where(and(live(bills), eq(bills.period, 'month'), recent));
  const items: ReviewItem[] = [];
  for (const same of groupBy(paid, (row) => row.billId + monthOf(row.billDate!)).values()) {
    if (same.length === 1) continue;
    const [bill] = await billsWhere(reader, eq(bills.id, same[0].billId!));
    const month = monthOf(same[0].billDate!);
    if (!bill || openDues({ ...bill.schedule, answered: [] }, rangeOf(month)).length >= same.length) continue;
    const ids = idsOf(same).sort();
    items.push({
      id: `paidTwice:${ids.join(':')}`,
      question: { key: 'bills.reviewPaidTwice', values: { month: { month } } },
      records: await transactionLines(reader, [...(await recordsById(reader, transactions, ids)).values()]),
    });
  }
  return items;
}
