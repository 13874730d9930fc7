import { and, eq } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { Tone } from '@/constants/theme';
import { sum } from '@/rules/decimal';
import { goldPhrase } from '@/rules/gold';
import { arrearsPhrase, balanceOn, costPhrase, nextDue } from '@/rules/loan';
import { totalsByCurrency } from '@/rules/money';
import { debtSpans } from '@/schema';
import { dateCursor, newestFirst, olderThan, pageOf } from '@/services/db/paging';
import type { Reader } from '@/services/db/types';
import { samePeople } from '@/services/people/identity';
import type { Money } from '@/types/money';
import type { DateCursor } from '@/types/paging';
import type { Phrase } from '@/types/phrase';
import type { WorkingLine } from '@/types/working';
import { byId, compareText } from '@/utils/collections';

import { debtsOfKind, openToday, withIds, type DebtKind } from './debts';
import { debtStatus, type DebtStatus } from './detail';
import { owedOn } from './feeds';
import { debtLooks } from './lines';

/** Its money is what is outstanding today, or once it has ended, what it was for. */
export type ListedDebt = WorkingLine & {
  badge: { tone: Tone; text: Phrase };
  status: DebtStatus;
  ended: boolean;
  overpaid: Money;
  behind: Phrase | null;
};

/** A debt's row is tall, and is worked out from all its repayments. */
export const DEBTS_A_PAGE = Math.ceil(PAGE_SIZE / 3);

/** Open ones first, the newest on top; then the rest, by the day they ended. */
export async function listDebts(reader: Reader, kind: DebtKind, cursor: DateCursor | null) {
  const order = { date: debtSpans.endDate, createdAt: debtSpans.startDate, id: debtSpans.id };
  const spans = await reader.db
    .select(order)
    .from(debtSpans)
    .where(and(eq(debtSpans.kind, kind), olderThan(order, cursor)))
    .orderBy(...newestFirst(order))
    .limit(DEBTS_A_PAGE + 1);
  const page = pageOf(spans, dateCursor, DEBTS_A_PAGE);
  const ids = page.items.map(({ id }) => id);
  const debtOf = byId(await debtsOfKind(reader, kind, withIds(ids)));
  const debts = ids.flatMap((id) => debtOf.get(id) ?? []);
  const lookOf = await debtLooks(reader, debts);
  const asOf = reader.today();

  const items = debts.map((debt): ListedDebt => {
    const balance = balanceOn(debt, asOf);
    const { id, title, tone, link, place } = lookOf(debt);
    const when: Phrase =
      debt.kind === 'pledge' && !balance.endedOn
        ? { key: 'loans.dueOn', values: { day: { day: debt.dueDate } } }
        : { day: debt.startDate };
    return {
      id,
      title,
      link,
      notes: [[place, when]],
      badge: {
        tone,
        text:
          debt.kind === 'pledge'
            ? goldPhrase(debt.weightGrams)
            : [{ key: `loans.${debt.direction}` }, costPhrase(debt, balance.ratePct, debt.plan)],
      },
      money: { amount: balance.endedOn ? debt.principal : balance.outstanding, currency: debt.currency },
      status: debtStatus(debt, balance, asOf),
      ended: balance.endedOn !== null,
      behind: balance.due === '0' ? null : arrearsPhrase(debt, nextDue(debt, asOf)),
      overpaid: { amount: balance.overpaid, currency: debt.currency },
    };
  });
  return { items, next: page.next };
}

/** What a repayment could be for: every open loan and pledge, or one person's loans. The newest come first. */
export async function openDebts(reader: Reader, { personId }: { personId?: string }) {
  const open = await owedOn(reader, openToday(reader), personId ? await samePeople(reader, personId) : undefined);
  return open
    .map(({ debt: { direction, startDate, currency }, look, balance }) => ({
      ...look,
      direction,
      date: startDate,
      money: { amount: balance.outstanding, currency },
    }))
    .sort((a, b) => compareText(b.date + b.id, a.date + a.id));
}

/** The gold that is with lenders, and what it costs to bring all of it home today. */
export async function goldOut(reader: Reader) {
  const asOf = reader.today();
  const open = await debtsOfKind(reader, 'pledge', openToday(reader));
  return {
    grams: sum(open.flatMap((debt) => (debt.kind === 'pledge' ? debt.weightGrams : []))),
    toRedeem: totalsByCurrency(
      open.map((debt) => ({ amount: balanceOn(debt, asOf).outstanding, currency: debt.currency })),
    ),
  };
}
