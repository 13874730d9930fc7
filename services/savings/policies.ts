import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { checkAmount } from '@/rules/checks';
import { addDays } from '@/rules/dates';
import { multiply } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { dueFrom, firstUnpaid, MONTHS_APART, premiumDay, unpaidDues } from '@/rules/premiums';
import { policies, premiums, type Draft, type Row } from '@/schema';
import { save, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import type { Line } from '@/types/line';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { monthIndex } from './monthIndex';

async function policiesWhere({ db }: Reader, where?: SQL) {
  const paid = db
    .select({ months: sql`json_group_array(${monthIndex(premiums.dueDate)} - ${monthIndex(policies.firstDue)})` })
    .from(premiums)
    .where(and(live(premiums), eq(premiums.policyId, policies.id)));
  const rows = await db
    .select({ ...getTableColumns(policies), paidMonths: sql`${paid}`.mapWith((json): number[] => JSON.parse(json)) })
    .from(policies)
    .where(and(live(policies), where))
    .orderBy(policies.firstDue);
  return rows.map((row) => {
    const nextDue = firstUnpaid(row);
    return { ...row, nextDue, ended: row.endsOn !== null && nextDue > row.endsOn };
  });
}

export type Policy = Awaited<ReturnType<typeof policiesWhere>>[number];

export const findPolicy = async (reader: Reader, id: string) =>
  (await policiesWhere(reader, eq(policies.id, id)))[0] ?? null;

export async function requirePolicy(reader: Reader, id: string) {
  const policy = await findPolicy(reader, id);
  if (!policy) throw new Refusal('errors.gone');
  return policy;
}

export const policyLine = (policy: Row<typeof policies>): Line => ({
  id: policy.id,
  icon: 'shield-checkmark',
  tone: 'info',
  title: policy.policyName,
  detail: [policy.insurer, { key: `savings.${policy.frequency}` }],
  money: { amount: policy.premium, currency: policy.currency },
  link: { screen: 'Policy', params: { id: policy.id } },
});

/** The policies, soonest due first and ended ones last, and what the running ones cost in a year. */
export async function listPolicies(reader: Reader) {
  const all = await policiesWhere(reader);
  all.sort((a, b) => Number(a.ended) - Number(b.ended) || compareText(a.nextDue, b.nextDue));
  const yearly = all
    .filter(({ ended }) => !ended)
    .map(({ premium, frequency, currency }) => ({ amount: multiply(premium, 12 / MONTHS_APART[frequency]), currency }));
  return {
    lines: all.map((policy) => ({ ...policyLine(policy), nextDue: policy.nextDue, ended: policy.ended })),
    yearly: totalsByCurrency(yearly),
  };
}

export const premiumsDue = async (reader: Reader, range: DayRange) =>
  (await policiesWhere(reader)).flatMap((policy) =>
    unpaidDues(policy, range).map((date): AgendaItem => ({
      ...policyLine(policy),
      tone: 'warn',
      detail: [{ key: 'savings.premium' }, policy.insurer],
      kind: 'due',
      date,
    })),
  );

export type PolicyDraft = Omit<Draft<typeof policies>, 'firstDue' | 'dueDay'> & {
  nextDue: Day;
  /** What fell due from `nextDue` until yesterday is paid, and is not to be recorded. */
  earlierPaid?: boolean;
};

/** A new date or frequency starts the count afresh from the next premium. An unchanged date keeps its 31st. */
function scheduleOf({ nextDue, frequency }: PolicyDraft, old: Policy | null) {
  if (old?.nextDue !== nextDue) return { firstDue: nextDue, dueDay: null };
  if (old.frequency === frequency) return { firstDue: old.firstDue, dueDay: old.dueDay };
  return { firstDue: nextDue, dueDay: premiumDay(old) };
}

export const savePolicy = (book: Book, draft: PolicyDraft) =>
  book.write(async (tx) => {
    checkAmount('premium', draft.premium, draft.currency);
    if (draft.sumAssured) checkAmount('sumAssured', draft.sumAssured, draft.currency);
    const old = draft.id ? await findPolicy(tx, draft.id) : null;
    if (!old && draft.endsOn && draft.endsOn < draft.nextDue)
      throw new Refusal('savings.endsBeforeDue', { field: 'endsOn' });
    const plan = { ...draft, ...scheduleOf(draft, old) };
    const caughtUp = draft.earlierPaid && { firstDue: dueFrom(plan, tx.today()), dueDay: premiumDay(plan) };
    return save(tx, policies, { ...plan, ...caughtUp });
  });

/** Ends a policy before its next premium, or lets it run again. */
export const setPolicyEnded = (book: Book, { id, ended }: { id: string; ended: boolean }) =>
  book.write(async (tx) => {
    const { nextDue } = await requirePolicy(tx, id);
    const endsOn = nextDue > tx.today() ? tx.today() : addDays(nextDue, -1);
    await update(tx, policies, id, { endsOn: ended ? endsOn : null });
  });
