import { and } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { earliest, lastDueBefore, type Schedule } from '@/rules/schedule';
import { pastTerms, type Row } from '@/schema';
import { saveAll } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

type PastTerms = Row<typeof pastTerms>;
type OwnerColumn = 'billId' | 'policyId';

export const pastTermsId = (ownerId: string, firstDue: Day) => derivedId('pastTerms', ownerId, firstDue);

export async function pastTermsOf({ db }: Reader, owner: OwnerColumn, ids: string[]) {
  const theirs = and(live(pastTerms), among(pastTerms[owner], ids));
  return groupBy(ids.length > 0 ? await db.select().from(pastTerms).where(theirs) : [], (row) => row[owner]);
}

/** Before new terms put `firstDue` in the place of `oldDue`: every earlier due keeps its date and its amount. */
export async function keepPastTerms(
  tx: Tx,
  owner: OwnerColumn,
  { id, schedule }: { id: string; schedule: Schedule<PastTerms> },
  { oldDue, firstDue }: { oldDue: Day; firstDue: Day },
) {
  const last = lastDueBefore(schedule, oldDue);
  if (last && firstDue <= last)
    throw new Refusal('bills.notAfter', { field: 'nextDue', values: { day: { day: last } } });
  const { terms, past } = schedule;
  const endsOn = earliest(addDays(earliest(oldDue, firstDue), -1), terms.endsOn);
  const ending = [
    ...past.filter((each) => each.endsOn > endsOn),
    ...(terms.firstDue <= endsOn ? [{ ...terms, id: pastTermsId(id, terms.firstDue), [owner]: id }] : []),
  ];
  await saveAll(
    tx,
    pastTerms,
    ending.map((each) => ({ ...each, endsOn })),
  );
}

export const pastTermsLine = ({ id, billId, policyId, amount, currency, endsOn }: PastTerms): Line => ({
  id,
  icon: 'repeat',
  tone: 'plain',
  title: { key: 'bills.pastTerms' },
  detail: { key: 'bills.until', values: { day: { day: endsOn } } },
  money: { amount, currency },
  link: { screen: billId ? 'Bill' : 'Policy', params: { id: billId ?? policyId ?? '' } },
});
