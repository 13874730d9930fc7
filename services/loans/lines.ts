import { goldPhrase } from '@/rules/gold';
import { costPhrase, ratePhrase } from '@/rules/loan';
import { loans, pledges } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';

import {
  asLoan,
  asPledge,
  ownerOf,
  planOf,
  type DebtChange,
  type DebtTerms,
  type EventRow,
  type Repayment,
} from './debts';

export const DIRECTION_TONES = { lent: 'good', borrowed: 'danger' } as const;

/** What names a debt wherever it is listed. */
export interface DebtLook extends Omit<Line, 'date' | 'money' | 'sign'> {
  /** The root of the person's merged set. */
  personId?: string;
  /** The person's village, or where the gold is. */
  place?: string;
}

/** Reads the people of these debts, and gives the look of any of them. */
export async function debtLooks(reader: Reader, debts: readonly DebtTerms[]) {
  const personOf = await peopleById(
    reader,
    debts.map((debt) => debt.personId),
  );
  return (debt: DebtTerms, ratePct = debt.ratePct): DebtLook => {
    const { id } = debt;
    if (debt.kind === 'pledge') {
      return {
        id,
        icon: 'mdi:gold',
        tone: 'warn',
        title: debt.item || { key: 'loans.pledge' },
        detail: [debt.lender, goldPhrase(debt.weightGrams)],
        link: { screen: 'Pledge', params: { id } },
        place: debt.lender,
      };
    }
    const person = personOf.get(debt.personId);
    return {
      id,
      icon: 'mdi:hand-coin',
      tone: DIRECTION_TONES[debt.direction],
      title: person?.fullName || { key: 'loans.unknownPerson' },
      detail: [person?.village, { key: `loans.${debt.direction}` }, costPhrase(debt, ratePct, planOf(debt))],
      link: { screen: 'Loan', params: { id } },
      personId: person?.id,
      place: person?.village,
    };
  };
}

/** Each debt as it began. */
export async function debtLines(reader: Reader, debts: readonly DebtTerms[]): Promise<Line[]> {
  const lookOf = await debtLooks(reader, debts);
  return debts.map((debt) => ({
    ...lookOf(debt),
    date: debt.startDate,
    money: { amount: debt.principal, currency: debt.currency },
  }));
}

/** What names an event in the working and in lists, and opens it. */
export function eventLook(debt: DebtTerms, event: Repayment | DebtChange): { title: Phrase; link: Link } {
  const params = { debtId: debt.id, id: event.id };
  if ('amount' in event) {
    if (event.renewedTo) return { title: { key: 'loans.renewed' }, link: { screen: 'RenewalForm', params } };
    const key = `loans.${event.part === 'interestOnly' ? 'interest' : 'repaid'}_${debt.direction}` as const;
    return { title: { key }, link: { screen: 'RepaymentForm', params } };
  }
  if (event.extra) return { title: { key: `loans.extra_${debt.direction}` }, link: { screen: 'TopUpForm', params } };
  return {
    title: {
      key: 'loans.rateBecame',
      values: { rate: ratePhrase({ ...debt, ratePct: event.ratePct ?? debt.ratePct }) },
    },
    link: { screen: event.ofRenewal ? 'RenewalForm' : 'NewRateForm', params },
  };
}

export function eventLine(debt: DebtTerms, event: Repayment | DebtChange): Line & { date: Day } {
  const line = { id: event.id, date: event.date, ...eventLook(debt, event) };
  const amount = 'amount' in event ? event.amount : event.extra;
  if (!amount) return { ...line, icon: 'swap-vertical', tone: 'info' };
  const received = (debt.direction === 'lent') === 'amount' in event;
  return {
    ...line,
    icon: received ? 'arrow-down' : 'arrow-up',
    tone: received ? 'good' : 'danger',
    money: { amount, currency: debt.currency },
    sign: received ? '+' : '-',
  };
}

/** Events as lines that name their debt, even a deleted one. */
async function linesWithDebt<Event extends EventRow>(
  reader: Reader,
  rows: Event[],
  lineOf: (debt: DebtTerms, row: Event) => Line,
): Promise<Line[]> {
  const ids = rows.map(ownerOf);
  const debts = [
    ...[...(await recordsById(reader, loans, ids)).values()].map(asLoan),
    ...[...(await recordsById(reader, pledges, ids)).values()].map(asPledge),
  ];
  const [debtOf, lookOf] = [byId(debts), await debtLooks(reader, debts)];
  return rows.map((row) => {
    const debt = debtOf.get(ownerOf(row));
    return debt
      ? { ...lineOf(debt, row), detail: lookOf(debt).title }
      : { id: row.id, date: row.date, icon: 'mdi:hand-coin', tone: 'plain', title: { key: 'common.loan' } };
  });
}

export const eventLines = (reader: Reader, rows: (EventRow & (Repayment | DebtChange))[]) =>
  linesWithDebt(reader, rows, eventLine);

export const closureLines = (reader: Reader, rows: EventRow[]) =>
  linesWithDebt(reader, rows, ({ id: debtId, kind }, { id, date }) => ({
    id,
    date,
    icon: 'close-circle',
    tone: 'plain',
    title: { key: kind === 'loan' ? 'loans.writtenOff' : 'loans.lapsed' },
    link: { screen: kind === 'loan' ? 'Loan' : 'Pledge', params: { id: debtId } },
  }));
