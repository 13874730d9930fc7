import { and, eq } from 'drizzle-orm';

import { loanBalance, ratePhrase } from '@/rules/loan';
import { closures, loans, repayments } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, newestFirst, olderThan } from '@/services/db/paging';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Dealing, DealingsQuery } from '@/types/feeds';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';

import { asLoan, debtsOfKind, withIds } from './debts';
import { repaymentLine } from './lines';

const theirs = ({ personIds }: DealingsQuery) => and(live(loans), among(loans.personId, personIds));
const loanPage = (id: string): Link => ({ screen: 'Loan', params: { id } });

async function loansMade(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
  const rows = await newestRows(reader, loans, { ...query, date: loans.startDate, where: theirs(query) });
  return rows.map((loan) => ({
    ...dateCursor({ ...loan, date: loan.startDate }),
    icon: 'mdi:hand-coin',
    tone: loan.direction === 'lent' ? 'danger' : 'good',
    title: { key: `loans.${loan.direction}` },
    detail: ratePhrase(loan),
    money: { amount: loan.principal, currency: loan.currency },
    sign: loan.direction === 'lent' ? '-' : '+',
    link: loanPage(loan.id),
  }));
}

async function repaymentsMade(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
  const { id, date, createdAt, amount, part } = repayments;
  // A cross join keeps SQLite to this order: the person's few loans, then their repayments.
  const rows = await reader.db
    .select({ id, date, createdAt, amount, part, loanId: loans.id })
    .from(loans)
    .crossJoin(repayments)
    .where(and(theirs(query), eq(repayments.loanId, loans.id), live(repayments), olderThan(repayments, query.cursor)))
    .orderBy(...newestFirst(repayments))
    .limit(query.limit);
  const loanOf = await recordsById(
    reader,
    loans,
    rows.map((row) => row.loanId),
  );
  return rows.map((row) => {
    const loan = asLoan(loanOf.get(row.loanId)!);
    return { ...repaymentLine(loan, row), detail: { key: `loans.${loan.direction}` }, link: loanPage(loan.id) };
  });
}

async function writeOffs(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
  const rows = await reader.db
    .select({ id: closures.id, date: closures.date, createdAt: closures.createdAt, loanId: loans.id })
    .from(loans)
    .crossJoin(closures)
    .where(and(theirs(query), eq(closures.loanId, loans.id), live(closures), olderThan(closures, query.cursor)));
  const loanOf = byId(await debtsOfKind(reader, 'loan', withIds(rows.map((row) => row.loanId))));
  return rows.flatMap((row): Dealing[] => {
    const loan = loanOf.get(row.loanId);
    const amount = loan ? loanBalance({ ...loan, asOf: row.date }).writtenOff : '0';
    if (!loan || amount === '0') return [];
    return [
      {
        ...dateCursor(row),
        icon: 'close-circle',
        tone: 'plain',
        title: { key: 'loans.writtenOff' },
        detail: { key: `loans.${loan.direction}` },
        money: { amount, currency: loan.currency },
        link: loanPage(loan.id),
      },
    ];
  });
}

export const loanDealings = async (reader: Reader, query: DealingsQuery) =>
  (await Promise.all([loansMade, repaymentsMade, writeOffs].map((read) => read(reader, query)))).flat();
