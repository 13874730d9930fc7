import type { Due } from '@/types/feeds';
import { groupBy } from '@/utils/collections';

import { sum } from './decimal';

/** One line for each record that is behind: since when, and how much in all. Its answer is that of the oldest. */
export const arrears = (missed: readonly Due[]): Due[] =>
  [...groupBy(missed, ({ id, money }) => `${id} ${money?.currency}`).values()].map((dues) => {
    const [oldest] = dues;
    if (dues.length === 1) return oldest;
    const money = { ...oldest.money!, amount: sum(dues.map((due) => due.money!.amount)) };
    const key = oldest.side === 'receivable' ? 'bills.unreceivedCount' : 'savings.unpaidCount';
    return { ...oldest, money, detail: { key, values: { number: dues.length } } };
  });
