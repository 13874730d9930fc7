import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { multiply } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { MONTHS_APART, premiumRepeat } from '@/rules/premiums';
import { earliest, firstOpenDue, openDues, type Terms } from '@/rules/schedule';
import { policies, policyClosings, premiums, type Row } from '@/schema';
import { pastTermsOf } from '@/services/bills/pastTerms';
import { usualAccount } from '@/services/bills/usualAccount';
import { idsOf } from '@/services/db/follow';
import { shared } from '@/services/db/sharedReads';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { Due } from '@/types/feeds';
import type { Line } from '@/types/line';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { maturityDue, receivedMaturities } from './maturities';

type PolicyRow = Row<typeof policies>;

const termsOf = ({ premium, currency, frequency, firstDue, dueDay, endsOn, maturesOn }: PolicyRow): Terms => ({
  ...premiumRepeat(frequency),
  amount: premium,
  currency,
  firstDue,
  dueDay,
  endsOn: maturesOn ? earliest(addDays(maturesOn, -1), endsOn) : endsOn,
});

async function policiesWhere(reader: Reader, where?: SQL) {
  const { db } = reader;
  const paid = db
    .select({ days: sql`json_group_array(${premiums.dueDate})` })
    .from(premiums)
    .where(and(live(premiums), eq(premiums.policyId, policies.id)));
  const closing = db
    .select({ date: policyClosings.date })
    .from(policyClosings)
    .where(and(live(policyClosings), eq(policyClosings.policyId, policies.id)));
  const rows = await db
    .select({
      ...getTableColumns(policies),
      answered: sql`${paid}`.mapWith((json): Day[] => JSON.parse(json)),
      closedOn: sql<Day | null>`${closing}`,
    })
    .from(policies)
    .where(and(live(policies), where))
    .orderBy(policies.firstDue);
  if (rows.length === 0) return [];
  const pastOf = await pastTermsOf(reader, 'policyId', idsOf(rows));
  const received = await receivedMaturities(reader);
  return rows.map(({ answered, ...policy }) => ({
    ...policy,
    maturity: received.get(policy.id) ?? null,
    schedule: { terms: termsOf(policy), past: pastOf.get(policy.id) ?? [], answered },
  }));
}

const allPolicies = shared(policiesWhere);

function withNextDue(policy: Awaited<ReturnType<typeof policiesWhere>>[number]) {
  const { closedOn, maturity, schedule } = policy;
  const nextDue = firstOpenDue(schedule).date;
  const { endsOn } = schedule.terms;
  return { ...policy, nextDue, ended: !!(closedOn || maturity || (endsOn && nextDue > endsOn)) };
}

export async function findPolicy(reader: Reader, id: string) {
  const [policy] = await policiesWhere(reader, eq(policies.id, id));
  if (!policy) return null;
  const [last] = await reader.db
    .select({ accountId: premiums.accountId })
    .from(premiums)
    .where(and(live(premiums), eq(premiums.policyId, id)))
    .orderBy(desc(premiums.dueDate))
    .limit(1);
  return { ...withNextDue(policy), usualAccountId: await usualAccount(reader, last?.accountId) };
}

export type Policy = NonNullable<Awaited<ReturnType<typeof findPolicy>>>;

export async function requirePolicy(reader: Reader, id: string) {
  const policy = await findPolicy(reader, id);
  if (!policy) throw new Refusal('errors.gone');
  return policy;
}

export const policyLine = (policy: PolicyRow): Line => ({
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
  const all = (await allPolicies(reader)).map(withNextDue);
  const yearly = all
    .filter(({ ended }) => !ended)
    .map(({ premium, frequency, currency }) => ({ amount: multiply(premium, 12 / MONTHS_APART[frequency]), currency }));
  const lines = all.map((policy) => {
    const { nextDue, ended, closedOn, maturity } = policy;
    /** Set once the premiums are over and only the maturity is awaited. */
    const maturesOn = ended && !closedOn && !maturity ? policy.maturesOn : null;
    return { ...policyLine(policy), nextDue: maturesOn ?? nextDue, maturesOn, ended: ended && !maturesOn };
  });
  lines.sort((a, b) => Number(a.ended) - Number(b.ended) || compareText(a.nextDue, b.nextDue));
  return { lines, yearly: totalsByCurrency(yearly) };
}

function premiumDue(policy: PolicyRow, date: Day): Due {
  const { id, insurer, premium: amount, currency } = policy;
  return {
    ...policyLine(policy),
    tone: 'warn',
    detail: [{ key: 'savings.premium' }, insurer],
    kind: 'due',
    date,
    side: 'payable',
    answer: {
      label: { key: 'bills.answer_expense', values: { amount: { amount, currency } } },
      due: { table: 'policies', id, turn: date, amount },
      form: { screen: 'Policy', params: { id, pay: date } },
    },
  };
}

export const policiesDue = async (reader: Reader, range: DayRange) =>
  (await allPolicies(reader))
    .filter(({ closedOn, maturity }) => !closedOn && !maturity)
    .flatMap((policy) => [
      ...openDues(policy.schedule, range).map(({ date }) => premiumDue(policy, date)),
      ...maturityDue('policies', policy, policyLine(policy), range),
    ]);
