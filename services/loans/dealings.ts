import { and, eq, getTableColumns } from 'drizzle-orm';

import { balanceOn, costPhrase } from '@/rules/loan';
import { closures, loanChanges, loans, repayments, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, newestFirst, olderThan } from '@/services/db/paging';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Dealing, DealingsQuery } from '@/types/feeds';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';

import { asLoan, debtsOfKind, ownerOf, planOf, withIds } from './debts';
import { DIRECTION_TONES, eventLine } from './lines';

const theirs = ({ personIds }: DealingsQuery) => and(live(loans), among(loans.personId, personIds));
const loanPage = (id: string): Link => ({ screen: 'Loan', params: { id } });

async function loansMade(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
  const rows = await newestRows(reader, loans, { ...query, date: loans.startDate, where: theirs(query) });
  return rows.map((loan) => ({
    ...dateCursor({ ...loan, date: loan.startDate }),
    icon: 'mdi:hand-coin',
    tone: DIRECTION_TONES[loan.direction],
    title: { key: `loans.${loan.direction}` },
    detail: costPhrase(loan, loan.ratePct, planOf(asLoan(loan))),
    money: { amount: loan.principal, currency: loan.currency },
    sign: loan.direction === 'lent' ? '-' : '+',
    link: loanPage(loan.id),
  }));
}

const eventsIn = (table: typeof repayments | typeof loanChanges) =>
  async function events(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
    // A cross join keeps SQLite to this order: the person's few loans, then their events.
    const rows = (await reader.db
      .select(getTableColumns(table))
      .from(loans)
      .crossJoin(table)
      .where(and(theirs(query), eq(table.loanId, loans.id), live(table), olderThan(table, query.cursor)))
      .orderBy(...newestFirst(table))
      .limit(query.limit)) as (Row<typeof repayments> | Row<typeof loanChanges>)[];
    const loanOf = await recordsById(reader, loans, rows.map(ownerOf));
    return rows.map((row) => {
      const loan = asLoan(loanOf.get(ownerOf(row))!);
      const detail = { key: `loans.${loan.direction}` } as const;
      return { ...eventLine(loan, row), createdAt: row.createdAt, detail, link: loanPage(loan.id) };
    });
  };

async function writeOffs(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
  const rows = await reader.db
    .select({ id: closures.id, date: closures.date, createdAt: closures.createdAt, loanId: loans.id })
    .from(loans)
    .crossJoin(closures)
    .where(and(theirs(query), eq(closures.loanId, loans.id), live(closures), olderThan(closures, query.cursor)));
  const loanOf = byId(await debtsOfKind(reader, 'loan', withIds(rows.map((row) => row.loanId))));
  return rows.flatMap((row): Dealing[] => {
    const loan = loanOf.get(row.loanId);
    const amount = loan ? balanceOn(loan, row.date).writtenOff : '0';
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
  (
    await Promise.all(
      [loansMade, eventsIn(repayments), eventsIn(loanChanges), writeOffs].map((read) => read(reader, query)),
    )
  ).flat();
