import { goldPhrase } from '@/rules/gold';
import { ratePhrase } from '@/rules/loan';
import { loans, pledges, type repayments, type Row } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { peopleById } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Link } from '@/types/routes';
import { byId } from '@/utils/collections';

import { asLoan, asPledge, type DebtTerms, type Repayment } from './debts';

/** What names a debt wherever it is listed. */
interface DebtLook extends Omit<Line, 'date' | 'money' | 'sign'> {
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
  return (debt: DebtTerms): DebtLook => {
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
      tone: debt.direction === 'lent' ? 'good' : 'danger',
      title: person?.fullName || { key: 'loans.unknownPerson' },
      detail: [person?.village, { key: `loans.${debt.direction}` }, ratePhrase(debt)],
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

export const repaymentLink = (debtId: string, id: string): Link => ({
  screen: 'RepaymentForm',
  params: { debtId, id },
});

export function repaymentLine(debt: DebtTerms, { id, date, createdAt, amount }: Repayment): Dealing {
  const received = debt.direction === 'lent';
  return {
    id,
    date,
    createdAt,
    icon: received ? 'arrow-down' : 'arrow-up',
    tone: received ? 'good' : 'danger',
    title: { key: `loans.repaid_${debt.direction}` },
    money: { amount, currency: debt.currency },
    sign: received ? '+' : '-',
    link: repaymentLink(debt.id, id),
  };
}

export async function repaymentLines(reader: Reader, rows: Row<typeof repayments>[]): Promise<Line[]> {
  const loanRows = await recordsById(
    reader,
    loans,
    rows.map((row) => row.loanId),
  );
  const pledgeRows = await recordsById(
    reader,
    pledges,
    rows.map((row) => row.pledgeId),
  );
  const debts = [...[...loanRows.values()].map(asLoan), ...[...pledgeRows.values()].map(asPledge)];
  const [debtOf, lookOf] = [byId(debts), await debtLooks(reader, debts)];
  return rows.map((row) => {
    const debt = debtOf.get(row.loanId ?? row.pledgeId ?? '');
    return debt
      ? { ...repaymentLine(debt, row), detail: lookOf(debt).title }
      : { id: row.id, date: row.date, icon: 'mdi:hand-coin', tone: 'plain', title: { key: 'loans.repayment' } };
  });
}
