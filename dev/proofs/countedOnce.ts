import assert from 'node:assert/strict';

import type { Book } from '@/services/db/types';
import { openReviewItems } from '@/services/merge/reviewItems';
import { groupBy } from '@/utils/collections';

import type { EditLedger, Held } from './editLedger';

const sumOf = (part: string, owner: string, column: string) =>
  `(select total(p.amount) from ${part} p join ${owner} o on o.id = p.${column} where p.deletedAt is null and o.deletedAt is null)`;

const NEVER = {
  'a milk slot twice': `select 1 from milkLogs where deletedAt is null group by livestockId, date, session having count(*) > 1`,
  'a work day twice': `select 1 from workDays where deletedAt is null group by workerId, date having count(*) > 1`,
  'spending that differs from the cash paid': `select 1 where
    (select total(amount) from transactions where kind = 'expense' and seq = 0) <>
    (select total(cash) from settlements where deletedAt is null) + (select total(amount) from advances where deletedAt is null)`,
  'a cow sold twice': `select 1 from sales where deletedAt is null group by livestockId having count(*) > 1`,
  'a chit taken twice': `select 1 from chitPayouts where deletedAt is null group by chitId having count(*) > 1`,
  'income that differs from the sales': `select 1 where
    (select total(amount) from transactions where kind = 'income') <> ${sumOf('sales', 'livestock', 'livestockId')}`,
  'cash that differs from the payouts, instalments and repayments': `select 1 where
    (select total(amount) from movements where kind in ('chit', 'repayment')) <> ${sumOf('repayments', 'loans', 'loanId')}
    + ${sumOf('chitPayouts', 'chits', 'chitId')} + ${sumOf('chitInstalments', 'chits', 'chitId')}`,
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

/**
 * Every repayment in a history is alike. Of one loan's, those from two phones must have been asked about, and two from one
 * phone never. `unknown` are the rows of format 1, which did not say where they were entered.
 */
export function checkTwins(rows: Held[], { makers }: EditLedger, unknown: Set<string>) {
  const inTable = (name: string) => rows.flatMap(({ table, row }) => (table === name && !row.deletedAt ? row : []));
  const phoneOf = (id: unknown) => makers.get(String(id))?.[0];
  const pairs = inTable('twins');
  for (const { firstId, secondId } of pairs)
    assert.notEqual(phoneOf(firstId), phoneOf(secondId), 'entries from one phone were taken for twins');

  const asked = new Set(pairs.flatMap(({ firstId, secondId }) => [firstId, secondId]));
  for (const ofLoan of groupBy(inTable('repayments'), ({ loanId }) => loanId).values()) {
    const phones = new Set(ofLoan.filter(({ id }) => !unknown.has(id)).map(({ id }) => phoneOf(id)));
    assert.ok(phones.size < 2 || ofLoan.some(({ id }) => asked.has(id)), 'a repayment from two phones, unnoticed');
  }
  return pairs;
}
