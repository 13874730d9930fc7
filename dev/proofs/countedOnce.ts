import assert from 'node:assert/strict';

import type { Book } from '@/services/db/types';
import { openReviewItems } from '@/services/merge/reviewItems';

const NEVER = {
  'a milk slot twice': `select 1 from milkLogs where deletedAt is null group by livestockId, date, session having count(*) > 1`,
  'a work day twice': `select 1 from workDays where deletedAt is null group by workerId, date having count(*) > 1`,
  'spending that differs from the cash paid': `select 1 where
    (select total(amount) from transactions where deletedAt is null) <>
    (select total(cash) from settlements where deletedAt is null) + (select total(amount) from advances where deletedAt is null)`,
};

const PERSON = `join workers w on w.id = x.workerId and w.deletedAt is null join personRoots r on r.id = w.personId`;

/** Each gives sets of ids, of which a review item must name at least one. */
const ONLY_IF_NOTICED = {
  'a day paid twice': `select group_concat(s.id) from settledDays d join settlements s on s.id = d.settlementId
    where d.deletedAt is null and s.deletedAt is null group by d.workDayId having count(*) > 1`,
  'one person at work twice': `select group_concat(x.id) from workDays x ${PERSON}
    where x.deletedAt is null group by r.rootId, x.date having count(*) > 1`,
  'an advance recovered twice': `select group_concat(x.id) from (
      select id, workerId, amount from advances where deletedAt is null
      union all select id, workerId, -advanceRecovered from settlements where deletedAt is null
    ) x ${PERSON} group by r.rootId having total(x.amount) < 0`,
};

/** Finds double counting by SQL of its own, and requires "Needs a look" to show it. Gives the number of items. */
export async function checkCountedOnce(book: Book) {
  const select = (sql: string) => book.exclusive(({ query }) => query(sql));
  for (const [fault, sql] of Object.entries(NEVER)) assert.equal((await select(sql)).length, 0, fault);

  const reviewItems = await openReviewItems(book);
  const named = new Set(reviewItems.flatMap(({ records }) => records.map(({ id }) => id)));
  for (const [fault, sql] of Object.entries(ONLY_IF_NOTICED))
    for (const [ids] of await select(sql))
      assert.ok(
        String(ids)
          .split(',')
          .some((id) => named.has(id)),
        `${fault}, unnoticed`,
      );
  return reviewItems.length;
}
