import { billAnswer, repeatPhrase } from '@/rules/bills';
import { addDays } from '@/rules/dates';
import { DAYS_AHEAD } from '@/rules/dues';
import { firstOpenDue, openDues } from '@/rules/schedule';
import { categories, type bills, type Row } from '@/schema';
import type { AgendaRange } from '@/services/area';
import { shared } from '@/services/db/sharedReads';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { categoryLook } from '@/services/money/categories';
import { peopleById } from '@/services/people/identity';
import type { Due } from '@/types/feeds';
import type { Line } from '@/types/line';
import { compareText } from '@/utils/collections';

import { billsWhere } from './bills';

export async function billLines(reader: Reader, rows: Row<typeof bills>[]): Promise<(Line & { personId?: string })[]> {
  const categoryOf = await recordsById(
    reader,
    categories,
    rows.map((row) => row.categoryId),
  );
  const personOf = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return rows.map((bill) => {
    const { id, kind, amount, currency } = bill;
    const person = personOf.get(bill.personId ?? '');
    const { icon, title } = categoryLook(categoryOf.get(bill.categoryId));
    return {
      id,
      icon,
      tone: kind === 'income' ? 'good' : 'warn',
      title: bill.title || title,
      detail: [person?.fullName, repeatPhrase(bill)],
      money: { amount, currency },
      link: { screen: 'Bill', params: { id } },
      personId: person?.id,
    };
  });
}

const allBills = shared(billsWhere);

export async function billsDue(reader: Reader, range: AgendaRange): Promise<Due[]> {
  const due = (await allBills(reader))
    .map((bill) => ({ ...bill, dues: openDues(bill.schedule, range).slice(0, range.nextOnly ? 1 : undefined) }))
    .filter(({ dues }) => dues.length > 0);
  const lines = await billLines(reader, due);
  return due.flatMap((bill, index) =>
    bill.dues.map((each): Due => ({
      ...lines[index]!,
      kind: 'due',
      date: each.date,
      money: { amount: each.amount, currency: each.currency },
      side: bill.kind === 'income' ? 'receivable' : 'payable',
      answer: billAnswer(bill, each),
    })),
  );
}

const GROUPS = ['expense', 'income', 'ended'] as const;

/** Bills, then income, each with the soonest first, and then those that have ended. */
export async function listBills(reader: Reader) {
  const all = await allBills(reader);
  const lines = await billLines(reader, all);
  const soon = addDays(reader.today(), DAYS_AHEAD);
  return all
    .map((bill, index) => {
      const next = firstOpenDue(bill.schedule);
      const ended = !!bill.endsOn && next.date > bill.endsOn;
      const answer = !ended && next.date <= soon ? billAnswer(bill, next) : undefined;
      const money = { amount: next.amount, currency: next.currency };
      return { ...lines[index]!, money, group: ended ? ('ended' as const) : bill.kind, nextDue: next.date, answer };
    })
    .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || compareText(a.nextDue, b.nextDue));
}
