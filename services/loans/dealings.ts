import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';

import { subtract, sum } from '@/rules/decimal';
import { costPhrase, loanWorking } from '@/rules/loan';
import { closures, loanChanges, loans, repayments, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, newestFirst, olderThan } from '@/services/db/paging';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Dealing, DealingsQuery } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';

import { asLoan, debtsOfKind, ownerOf, planOf, withIds, type Debt } from './debts';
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

const eventsIn = (table: typeof repayments | typeof loanChanges, where?: SQL) =>
  async function events(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
    // A cross join keeps SQLite to this order: the person's few loans, then their events.
    const rows = (await reader.db
      .select(getTableColumns(table))
      .from(loans)
      .crossJoin(table)
      .where(and(theirs(query), eq(table.loanId, loans.id), live(table), where, olderThan(table, query.cursor)))
      .orderBy(...newestFirst(table))
      .limit(query.limit)) as (Row<typeof repayments> | Row<typeof loanChanges>)[];
    const loanOf = await recordsById(reader, loans, rows.map(ownerOf));
    return rows.map((row) => {
      const loan = asLoan(loanOf.get(ownerOf(row))!);
      const detail = { key: `loans.${loan.direction}` } as const;
      return { ...eventLine(loan, row), createdAt: row.createdAt, detail, link: loanPage(loan.id) };
    });
  };

/** What a repayment in full settlement wrote off, or with no such repayment, what the closure did. */
function writtenOffBy(loan: Debt, { id, date }: DateCursor) {
  const { writtenOff, working } = loanWorking({ ...loan, asOf: date });
  const splits = working.filter((step) => step.kind === 'repayment');
  if (loan.repayments.some((paid) => paid.id === id))
    return splits.find(({ repayment }) => repayment.id === id)?.writtenOff ?? '0';
  return subtract(writtenOff, sum(splits.map((split) => split.writtenOff)));
}

const writeOffsIn = (table: typeof closures | typeof repayments, where?: SQL) =>
  async function writeOffs(reader: Reader, query: DealingsQuery): Promise<Dealing[]> {
    const rows = await reader.db
      .select({ id: table.id, date: table.date, createdAt: table.createdAt, loanId: loans.id })
      .from(loans)
      .crossJoin(table)
      .where(and(theirs(query), eq(table.loanId, loans.id), live(table), where, olderThan(table, query.cursor)));
    if (rows.length === 0) return [];
    const loanOf = byId(await debtsOfKind(reader, 'loan', withIds(rows.map((row) => row.loanId))));
    return rows.flatMap((row): Dealing[] => {
      const [id, loan] = [`${row.id}/off`, loanOf.get(row.loanId)];
      const amount = loan ? writtenOffBy(loan, row) : '0';
      if (!loan || amount === '0' || id === query.cursor?.id) return [];
      return [
        {
          ...dateCursor({ ...row, id }),
          icon: 'close-circle',
          tone: 'plain',
          title: { key: 'loans.writtenOff' },
          detail: { key: `loans.${loan.direction}` },
          money: { amount, currency: loan.currency },
          link: loanPage(loan.id),
        },
      ];
    });
  };

const READS = [
  loansMade,
  eventsIn(repayments, ne(repayments.amount, '0')),
  eventsIn(loanChanges),
  writeOffsIn(closures),
  writeOffsIn(repayments, eq(repayments.settles, true)),
];

export const loanDealings = async (reader: Reader, query: DealingsQuery) =>
  (await Promise.all(READS.map((read) => read(reader, query)))).flat();
