// A debt is a loan or a pledge, with all that the engine needs in order to work it out.
import { and, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MOST_INSTALMENTS, type Change, type Payment, type Plan } from '@/rules/loan';
import { closures, debtSpans, loanChanges, loans, pledges, renewals, repayments, type Row } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { compareText } from '@/utils/collections';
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
/** A renewal is a repayment of agreed interest, with the due date that it sets. */
export type Repayment = Payment & { id: string; assumed?: boolean; renewedTo?: Day };
/** A renewal's new rate has the renewal's id. */
export type DebtChange = Change & { id: string; ofRenewal?: boolean };

interface History {
  closedOn: Day | null;
  /** In the order in which they count. */
  repayments: Repayment[];
  changes: DebtChange[];
}

/** Its due date is that of its latest renewal. */
export type Debt = DebtTerms & History & { plan: Plan | null };

/** Chooses rows of the table of loans, or of pledges. */
export type DebtFilter = (table: typeof loans | typeof pledges, kind: DebtKind) => SQL | undefined;

/** The column by which an event names its debt. */
export const ownerKey = (kind: DebtKind) => `${kind}Id` as const;

export interface EventRow {
  id: string;
  date: Day;
  loanId?: string | null;
  pledgeId: string | null;
}

export const ownerOf = (event: EventRow) => event.loanId ?? event.pledgeId ?? '';

export function planOf(terms: DebtTerms): Plan | null {
  const { planKind: kind, instalment: amount, instalmentCount, instalmentEvery: every, firstInstalmentOn } = terms;
  if (kind !== 'instalments') return kind && { kind };
  if (!amount || !instalmentCount || !every || !firstInstalmentOn) return null;
  const count = Math.min(instalmentCount, MOST_INSTALMENTS);
  return { kind, amount, count, every, firstDate: firstInstalmentOn, from: terms.planFrom };
}

type Entered<Event> = Event & { createdAt: string };
type Renewal = Entered<Pick<Row<typeof renewals>, 'id' | 'date' | 'amount' | 'dueDate' | 'ratePct'>>;

const asEntered = (a: Entered<{ date: Day }>, b: Entered<{ date: Day }>) =>
  compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt);

function withRenewals<Pledge extends Debt>(pledge: Pledge, renewed: Renewal[]): Pledge {
  const paid = renewed.map(
    ({ id, createdAt, date, amount, dueDate }) =>
      ({ id, createdAt, date, amount, part: 'interest', agreedInterest: amount, renewedTo: dueDate }) as const,
  );
  const rates = renewed.flatMap(({ id, createdAt, date, ratePct }) =>
    ratePct ? { id, createdAt, date, ratePct, ofRenewal: true } : [],
  );
  return {
    ...pledge,
    dueDate: renewed.at(-1)?.dueDate ?? pledge.dueDate,
    repayments: [...(pledge.repayments as Entered<Repayment>[]), ...paid].sort(asEntered),
    changes: [...(pledge.changes as Entered<DebtChange>[]), ...rates].sort(asEntered),
  };
}

const fieldsOf = (...columns: SQLiteColumn[]) =>
  sql.join(
    columns.map((column) => sql`'${sql.raw(column.name)}', ${column}`),
    sql`, `,
  );
const flagOf = (column: SQLiteColumn) => sql`'${sql.raw(column.name)}', json(iif(${column}, 'true', 'false'))`;

/** The rarer fields are left out of a repayment that has none of them, as reading them would slow every total. */
function repaymentJson(kind: DebtKind) {
  const { id, createdAt, date, amount, part, excess, agreedInterest, settles, assumed } = repayments;
  const usual = fieldsOf(id, date, amount, part, excess, ...(kind === 'pledge' ? [createdAt] : []));
  return sql`iif(${agreedInterest} is null and not ${assumed}, json_object(${usual}),
    json_object(${usual}, ${fieldsOf(agreedInterest, createdAt)}, ${flagOf(settles)}, ${flagOf(assumed)}))`;
}

export async function debtsOfKind({ db }: Reader, kind: DebtKind, filter: DebtFilter): Promise<Debt[]> {
  const table = kind === 'loan' ? loans : pledges;
  const chosen = and(live(table), filter(table, kind));
  // The statement below is slow to build and prepare, and most questions match no debt.
  if (!(await db.select({ id: table.id }).from(table).where(chosen).limit(1).get())) return [];

  type Events = typeof repayments | typeof loanChanges | typeof renewals | typeof closures;
  const own = (events: Events) =>
    and(live(events), eq('loanId' in events ? events[ownerKey(kind)] : events.pledgeId, table.id));
  // As a few JSON texts for each debt: without a JIT, a row for each event takes longer to read than to work out.
  const listOf = <Event>(events: Events, json: SQL, ...ties: SQLiteColumn[]) =>
    sql`(select '[' || coalesce(group_concat(event), '') || ']' from ${db
      .select({ event: json.as('event') })
      .from(events)
      .where(own(events))
      .orderBy(events.date, events.createdAt, ...ties, events.id)})`.mapWith((text): Event[] => JSON.parse(text));
  const objectOf = (events: Events, ...more: SQLiteColumn[]) =>
    sql`json_object(${fieldsOf(events.id, events.createdAt, events.date, ...more)})`;

  const rows = await db
    .select({
      terms: sql`json_object(${fieldsOf(...Object.values(getTableColumns(table)))})`.mapWith(JSON.parse),
      closedOn: sql<Day | null>`${db.select({ date: closures.date }).from(closures).where(own(closures))}`,
      paid: listOf<Repayment>(repayments, repaymentJson(kind), repayments.agreedInterest),
      changes: listOf<DebtChange>(loanChanges, objectOf(loanChanges, loanChanges.extra, loanChanges.ratePct)),
      ...(kind === 'pledge' && {
        renewed: listOf<Renewal>(renewals, objectOf(renewals, renewals.amount, renewals.dueDate, renewals.ratePct)),
      }),
    })
    .from(table)
    .where(chosen);

  return rows.map(({ terms, closedOn, paid, changes, renewed }) => {
    const named: DebtTerms = kind === 'loan' ? asLoan(terms) : asPledge(terms);
    const debt = Object.assign(named, { closedOn, repayments: paid, changes, plan: planOf(named) });
    return renewed ? withRenewals(debt, renewed) : debt;
  });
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
  ({ db }: Reader, ...where: (SQL | undefined)[]): DebtFilter =>
  (table, kind) =>
    inArray(
      table.id,
      db
        .select({ id: debtSpans.id })
        .from(debtSpans)
        .where(and(eq(debtSpans.kind, kind), ...where)),
    );

export const openToday = (reader: Reader, where?: SQL) =>
  withSpan(reader, gt(debtSpans.endDate, reader.today()), where);

export const overpaid = (reader: Reader) => withSpan(reader, eq(debtSpans.isOverpaid, true));

export const findDebt = async (reader: Reader, id: string) => (await debtsWhere(reader, withIds([id])))[0] ?? null;

export async function requireDebt(reader: Reader, id: string) {
  const debt = await findDebt(reader, id);
  if (!debt) throw new Refusal('errors.gone');
  return debt;
}

/** Without the turns of "paid up to" that other money has met. */
export const repaymentsMade = (debt: Debt) =>
  debt.repayments.filter(({ assumed, amount }) => !assumed || amount !== '0');

const paymentsOf = (debt: Debt) => [...repaymentsMade(debt), ...debt.changes.filter(({ extra }) => extra)];

/** The dates on which money changed hands after the start, in order. */
export const paymentDates = (debt: Debt) =>
  paymentsOf(debt)
    .map(({ date }) => date)
    .sort();

/** Payments either way that no form would accept, but a merge can bring. */
export const strayEvents = (debt: Debt) =>
  paymentsOf(debt).filter(({ date }) => date < debt.startDate || (debt.closedOn !== null && date > debt.closedOn));
