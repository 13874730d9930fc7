// A debt is a loan or a pledge, with all that the engine needs in order to work it out.
import { and, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';

import type { Payment } from '@/rules/loan';
import { closures, debtSpans, loans, pledges, repayments, type Row } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';

export const asLoan = <Loan extends Row<typeof loans>>(row: Loan) => ({ ...row, kind: 'loan' as const });

/** A pledge is a simple loan, borrowed from someone who need not be among the people. */
export const asPledge = <Pledge extends Row<typeof pledges>>(row: Pledge) => ({
  ...row,
  kind: 'pledge' as const,
  direction: 'borrowed' as const,
  interestType: 'simple' as const,
  principal: row.amount,
  startDate: row.pledgeDate,
  personId: null,
});

export type DebtTerms = ReturnType<typeof asLoan> | ReturnType<typeof asPledge>;
export type DebtKind = DebtTerms['kind'];
export type Repayment = Payment & { id: string; createdAt: string };
/** Its repayments are in the order in which they count. */
export type Debt = DebtTerms & { closedOn: Day | null; repayments: Repayment[] };

/** Chooses rows of the table of loans, or of pledges. */
export type DebtFilter = (table: typeof loans | typeof pledges, kind: DebtKind) => SQL | undefined;

/** The column by which a repayment or a closure names its debt. */
export const ownerKey = (kind: DebtKind) => `${kind}Id` as const;

export async function debtsOfKind({ db }: Reader, kind: DebtKind, filter: DebtFilter): Promise<Debt[]> {
  const table = kind === 'loan' ? loans : pledges;
  const own = (events: typeof repayments | typeof closures) => and(live(events), eq(events[ownerKey(kind)], table.id));
  const { id, createdAt, date, amount, part } = repayments;
  const events = {
    closedOn: sql<Day | null>`${db.select({ date: closures.date }).from(closures).where(own(closures))}`,
    // As one JSON text for each debt: without a JIT, a row for each repayment takes longer to read than to work out.
    repayments: sql`${db
      .select({
        all: sql`json_group_array(
          json_object('id', ${id}, 'createdAt', ${createdAt}, 'date', ${date}, 'amount', ${amount}, 'part', ${part})
          order by ${date}, ${createdAt}, ${id})`,
      })
      .from(repayments)
      .where(own(repayments))}`.mapWith((json): Repayment[] => JSON.parse(json)),
  };
  const where = and(live(table), filter(table, kind));
  return kind === 'loan'
    ? (
        await db
          .select({ ...getTableColumns(loans), ...events })
          .from(loans)
          .where(where)
      ).map(asLoan)
    : (
        await db
          .select({ ...getTableColumns(pledges), ...events })
          .from(pledges)
          .where(where)
      ).map(asPledge);
}

export const debtsWhere = async (reader: Reader, filter: DebtFilter) => [
  ...(await debtsOfKind(reader, 'loan', filter)),
  ...(await debtsOfKind(reader, 'pledge', filter)),
];

export const withIds =
  (ids: readonly string[]): DebtFilter =>
  (table) =>
    among(table.id, ids);

export const withSpan =
  ({ db }: Reader, where: SQL): DebtFilter =>
  (table, kind) =>
    inArray(
      table.id,
      db
        .select({ id: debtSpans.id })
        .from(debtSpans)
        .where(and(eq(debtSpans.kind, kind), where)),
    );

export const openToday = (reader: Reader) => withSpan(reader, gt(debtSpans.endDate, reader.today()));

export const findDebt = async (reader: Reader, id: string) => (await debtsWhere(reader, withIds([id])))[0] ?? null;

export async function requireDebt(reader: Reader, id: string) {
  const debt = await findDebt(reader, id);
  if (!debt) throw new Refusal('errors.gone');
  return debt;
}

/** Repayments that no form would accept, but a merge can bring. */
export const strayRepayments = ({ repayments: all, startDate, closedOn }: Debt) =>
  all.filter(({ date }) => date < startDate || (closedOn !== null && date > closedOn));
