import { checkAmount } from '@/rules/checks';
import { derivedId } from '@/rules/ids';
import { premiumRepeat } from '@/rules/premiums';
import { dayOfMonth, firstOpenDue, keptDueDay } from '@/rules/schedule';
import { policies, policyClosings, type Draft, type Row } from '@/schema';
import { keepPastTerms } from '@/services/bills/pastTerms';
import { remove, save } from '@/services/db/records';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import { Refusal } from '@/utils/refusal';

import { checkMaturity } from './maturities';
import { findPolicy, requirePolicy, type Policy } from './policies';
import { policiesOf } from './premiums';

export type PolicyDraft = Omit<Draft<typeof policies>, 'firstDue' | 'dueDay'> & {
  nextDue: Day;
  /** What fell due from `nextDue` until yesterday is paid, and is not to be recorded. */
  earlierPaid?: boolean;
};

/** A new date or frequency starts the count afresh from the next premium. */
async function startCount(tx: Tx, draft: PolicyDraft, old: Policy | null) {
  const { nextDue, frequency, earlierPaid, premium: amount, currency } = draft;
  if (old?.nextDue === nextDue && old.frequency === frequency && !earlierPaid) return { firstDue: old.firstDue };

  const next = { ...premiumRepeat(frequency), firstDue: nextDue };
  const terms = { ...next, dueDay: old && keptDueDay(old.schedule, old.nextDue, next), amount, currency, endsOn: null };
  const firstDue = earlierPaid ? firstOpenDue({ terms, past: [], answered: [] }, tx.today()).date : nextDue;
  if (old) await keepPastTerms(tx, 'policyId', old, { oldDue: old.nextDue, firstDue });
  return { firstDue, dueDay: dayOfMonth(terms) };
}

export const savePolicy = (book: Book, draft: PolicyDraft) =>
  book.write(async (tx) => {
    checkAmount('premium', draft.premium, draft.currency);
    if (draft.sumAssured) checkAmount('sumAssured', draft.sumAssured, draft.currency);
    checkMaturity(draft);
    const old = draft.id ? await findPolicy(tx, draft.id) : null;
    // A policy that is fully paid is entered only for its maturity.
    if (!old && draft.endsOn && draft.endsOn < draft.nextDue && !draft.maturesOn)
      throw new Refusal('savings.endsBeforeDue', { field: 'endsOn' });
    return save(tx, policies, { ...draft, ...(await startCount(tx, draft, old)) });
  });

export const closingId = (policyId: string) => derivedId('policyClosing', policyId);

/** Closes a policy, or opens it again as it was. */
export const setPolicyEnded = (book: Book, { id, ended }: { id: string; ended: boolean }) =>
  book.write(async (tx) => {
    const { closedOn } = await requirePolicy(tx, id);
    if (ended) await save(tx, policyClosings, { id: closingId(id), policyId: id, date: closedOn ?? tx.today() });
    else await remove(tx, policyClosings, [closingId(id)]);
  });

export async function closingLines(reader: Reader, rows: Row<typeof policyClosings>[]): Promise<Line[]> {
  const policyOf = await policiesOf(reader, rows);
  return rows.map(({ id, policyId, date }) => ({
    id,
    icon: 'close-circle',
    tone: 'plain',
    title: policyOf.get(policyId)?.policyName ?? '',
    detail: { key: 'savings.policyClosing' },
    date,
    link: { screen: 'Policy', params: { id: policyId } },
  }));
}
