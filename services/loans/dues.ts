// What loans and pledges ask for: the turns of a plan, and all that is left on the due date.
import { between, lte, or } from 'drizzle-orm';

import { addDays, isWithin } from '@/rules/dates';
import { signOf, subtract } from '@/rules/decimal';
import { DAYS_AHEAD } from '@/rules/dues';
import {
  balanceOn,
  behindPhrase,
  loanSchedule,
  nextDue,
  planPart,
  turnPhrase,
  type NextDue,
  type Payment,
} from '@/rules/loan';
import { debtSpans, repayments } from '@/schema';
import type { AgendaRange } from '@/services/area';
import { paymentId } from '@/services/db/paymentId';
import { findRecord } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { usualAccount } from '@/services/bills/usualAccount';
import type { Day, DayRange } from '@/types/calendar';
import type { Answer, Due, DueRef } from '@/types/feeds';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { debtsWhere, openToday, requireDebt, type Debt } from './debts';
import { saveEvent } from './events';
import { AT_THE_END } from './ids';
import { debtLooks, type DebtLook } from './lines';

interface Asked extends Payment {
  turn: string;
  what: Phrase | null;
  /** An earlier turn is unpaid, and money would go to that first. */
  waits?: boolean;
}

/**
 * Turns that are behind make one due, named by the latest of them. Each month's payment so has an id of its own, even
 * on a phone that has not heard of the last month's.
 */
const planAsks = (debt: Debt, next: NextDue | null): Asked[] =>
  debt.plan && next
    ? [
        {
          turn: String(next.number),
          date: next.date,
          amount: next.amount,
          part: planPart(debt.plan),
          what: next.behind ? behindPhrase(debt, next.behind) : turnPhrase(debt.plan, next.number),
        },
      ]
    : [];

/** It leaves out what the plan asks for, so that the two can be added. */
function endAsks(debt: Debt, next: NextDue | null, today: Day): Asked[] {
  const { dueDate: date, plan } = debt;
  if (!date) return [];
  const { principal, outstanding } = balanceOn(debt, today);
  const asked: Asked =
    plan?.kind === 'monthlyInterest'
      ? { turn: AT_THE_END, date, amount: principal, part: 'principal', what: { key: 'loans.principal' } }
      : {
          turn: AT_THE_END,
          date,
          amount: subtract(
            outstanding,
            next && (next.date <= date || next.date <= addDays(today, DAYS_AHEAD)) ? next.amount : '0',
          ),
          part: 'interest',
          what: null,
        };
  return signOf(asked.amount) > 0 ? [asked] : [];
}

/** Each unpaid turn on its own date. A daily plan gives only its next, or it would fill the calendar and the notifications. */
function everyTurn(debt: Debt, next: NextDue | null, today: Day, { to }: DayRange): Asked[] {
  const { plan } = debt;
  if (!plan || !next) return [];
  const daily = plan.kind === 'instalments' && plan.every === 'day';
  const until = daily ? [next.date, addDays(today, 1)].sort()[1] : to;
  const unpaid = loanSchedule(debt, today, until).filter(({ left }) => left !== '0');
  return (daily ? unpaid.filter(({ date }) => date >= today).slice(0, 1) : unpaid).map(({ number, date, left }) => ({
    turn: String(number),
    date,
    amount: left,
    part: planPart(plan),
    what: turnPhrase(plan, number),
    waits: number !== next.number || left !== next.amount,
  }));
}

function answerTo(debt: Debt, { turn, amount, part, waits }: Asked): Answer {
  const { id, kind, direction, currency } = debt;
  // The lender's own figure is needed to redeem or renew.
  if (turn === AT_THE_END && kind === 'pledge')
    return { label: { key: 'loans.redeemOrRenew' }, form: { screen: 'Pledge', params: { id } } };
  if (waits)
    return {
      label: { key: `loans.addRepayment_${direction}` },
      form: { screen: 'RepaymentForm', params: { debtId: id } },
    };
  return {
    label: { key: `loans.answer_${direction}`, values: { amount: { amount, currency } } },
    due: { table: `${kind}s`, id, turn, amount },
    form: { screen: 'RepaymentForm', params: { debtId: id, turn, part } },
  };
}

/** The one tap on a loan's own page. */
export const planAnswer = (debt: Debt, next: NextDue | null) =>
  planAsks(debt, next).map((asked) => answerTo(debt, asked))[0] ?? null;

// The look is not spread: a year holds thousands of turns, and that took as long as working them out.
const dueOf = (debt: Debt, { icon, tone, title, link, personId, place }: DebtLook, asked: Asked): Due & DebtLook => ({
  icon,
  tone,
  title,
  link,
  personId,
  place,
  id: asked.turn === AT_THE_END ? debt.id : `${debt.id} ${asked.turn}`,
  kind: 'due',
  date: asked.date,
  side: debt.direction === 'lent' ? 'receivable' : 'payable',
  detail:
    debt.kind === 'pledge'
      ? [asked.what ?? { key: 'loans.pledge' }, debt.lender]
      : [asked.what, { key: `loans.${debt.direction}` }],
  money: { amount: asked.amount, currency: debt.currency },
  answer: answerTo(debt, asked),
});

export async function debtsDue(reader: Reader, range: AgendaRange): Promise<Due[]> {
  const { from, to, nextOnly } = range;
  const hasTurn = nextOnly ? between(debtSpans.nextTurn, from, to) : lte(debtSpans.nextTurn, to);
  const debts = await debtsWhere(reader, openToday(reader, or(hasTurn, between(debtSpans.dueDate, from, to))));
  const [today, lookOf] = [reader.today(), await debtLooks(reader, debts)];
  return debts.flatMap((debt) => {
    const [next, look] = [nextDue(debt, today), lookOf(debt)];
    const turns = nextOnly ? planAsks(debt, next) : everyTurn(debt, next, today, range);
    const atTheEnd = debt.dueDate && isWithin(debt.dueDate, range) ? endAsks(debt, next, today) : [];
    return [...turns.filter(({ date }) => isWithin(date, range)), ...atTheEnd].map((asked) => dueOf(debt, look, asked));
  });
}

/** Records a due as paid today, through the account of the last repayment, or else of the loan. */
export async function payDue(tx: Tx, { id }: { id: string }, due: DueRef) {
  const [debt, date] = [await requireDebt(tx, id), tx.today()];
  const next = nextDue(debt, date);
  const asked = [...planAsks(debt, next), ...endAsks(debt, next, date)].find(({ turn }) => turn === due.turn);
  if (!asked || asked.amount !== due.amount) throw new Refusal('errors.notDue');
  const { accountId } = (await findRecord(tx, repayments, debt.repayments.at(-1)?.id ?? '')) ?? debt;
  return saveEvent(tx, debt, repayments, {
    id: await paymentId(tx, repayments, due),
    date,
    amount: asked.amount,
    part: asked.part,
    excess: 'owedBack',
    accountId: await usualAccount(tx, accountId),
  });
}
