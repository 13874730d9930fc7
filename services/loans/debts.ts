// A debt is a loan or a pledge, with all that the engine needs in order to work it out.
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { Payment } from '@/rules/loan';
import { closures, debtSpans, loans, pledges, repayments, type Row } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

export const asLoan = (row: Row<typeof loans>) => ({ ...row, kind: 'loan' as const });

/** A pledge is a simple loan, borrowed from someone who need not be among the people. */
export const asPledge = (row: Row<typeof pledges>) => ({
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

async function readTerms({ db }: Reader, kind: DebtKind, filter: DebtFilter): Promise<DebtTerms[]> {
  const table = kind === 'loan' ? loans : pledges;
  const where = and(live(table), filter(table, kind));
  return kind === 'loan'
    ? (await db.select().from(loans).where(where)).map(asLoan)
    : (await db.select().from(pledges).where(where)).map(asPledge);
}

export async function debtsOfKind(reader: Reader, kind: DebtKind, filter: DebtFilter) {
  const terms = await readTerms(reader, kind, filter);
  const debts = terms.map((debt): Debt => Object.assign(debt, { closedOn: null, repayments: [] }));
  if (debts.length === 0) return debts;
  const debtOf = byId(debts);
  const ids = [...debtOf.keys()];
  const key = ownerKey(kind);

  const { id, createdAt, date, amount, part } = repayments;
  // As bare arrays: without a JIT, Drizzle takes longer to name a row's values than the engine takes to work it out.
  const paid = (await reader.db
    .select({ owner: repayments[key], id, createdAt, date, amount, part })
    .from(repayments)
    .where(and(live(repayments), among(repayments[key], ids)))
    .orderBy(repayments[key], date, createdAt, id)
    .values()) as [string, string, string, Day, string, Payment['part']][];
  for (const row of paid)
    debtOf.get(row[0])!.repayments.push({ id: row[1], createdAt: row[2], date: row[3], amount: row[4], part: row[5] });

  const closed = await reader.db
    .select({ owner: closures[key], date: closures.date })
    .from(closures)
    .where(and(live(closures), among(closures[key], ids)));
  for (const closure of closed) debtOf.get(closure.owner!)!.closedOn = closure.date;
  return debts;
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
