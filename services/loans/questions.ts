// What only the user can say: whether pledged gold is among the assets, and what an overpayment is.
import { balanceOn, loanWorking, type LoanBalance } from '@/rules/loan';
import { loanChanges, pledges, repayments } from '@/schema';
import { update } from '@/services/db/records';
import type { Book, Reader } from '@/services/db/types';
import type { Money } from '@/types/money';
import { compareText } from '@/utils/collections';

import { debtsOfKind, debtsWhere, openToday, overpaid, requireDebt, type Debt, type DebtKind } from './debts';
import { saveEvent } from './events';
import { debtLooks } from './lines';

export type DebtQuestion = { debtId: string } & ({ about: 'gold' } | { about: 'overpayment'; money: Money });

/** Until it is answered, the gold or the overpayment is in no total. */
export function questionAbout(debt: Debt, balance: LoanBalance): DebtQuestion | null {
  const { id: debtId, currency } = debt;
  if (balance.overpaid !== balance.owedBack)
    return { debtId, about: 'overpayment', money: { amount: balance.overpaid, currency } };
  return debt.kind === 'pledge' && !debt.goldInAssets && !balance.endedOn ? { debtId, about: 'gold' } : null;
}

export async function debtQuestions(reader: Reader, { kind }: { kind?: DebtKind }) {
  const all = [
    ...(await debtsOfKind(reader, 'pledge', openToday(reader))),
    ...(await debtsWhere(reader, overpaid(reader))),
  ];
  const debts = all.filter((debt) => !kind || debt.kind === kind).sort((a, b) => compareText(b.startDate, a.startDate));
  const lookOf = await debtLooks(reader, debts);
  return debts.flatMap((debt) => {
    const question = questionAbout(debt, balanceOn(debt, reader.today()));
    const { title, place } = lookOf(debt);
    return question ? { ...question, subject: [title, place, { day: debt.startDate }] } : [];
  });
}

export const setGoldInAssets = (book: Book, { debtId, answer }: { debtId: string; answer: 'yes' | 'no' }) =>
  book.write((tx) => update(tx, pledges, debtId, { goldInAssets: answer }));

export const setOverpayment = (book: Book, { debtId, excess }: { debtId: string; excess: 'owedBack' | 'interest' }) =>
  book.write(async (tx) => {
    const today = tx.today();
    const { working } = loanWorking({ ...(await requireDebt(tx, debtId)), asOf: today });
    // Counted as interest, money that has since been handed back would become a new loan.
    const handedOver = working.findLastIndex((step) => step.kind === 'change' && step.change.extra);
    for (const step of working.slice(excess === 'interest' ? handedOver + 1 : 0))
      if (step.kind === 'repayment' && step.overpaid !== '0')
        await update(tx, repayments, step.repayment.id, { excess });

    // So the rest of what is partly handed back is written as returned, and then as paid in interest.
    const debt = await requireDebt(tx, debtId);
    const [amount, date] = [balanceOn(debt, today).overpaid, debt.closedOn ?? today];
    if (excess === 'interest' && amount !== '0') {
      await saveEvent(tx, debt, loanChanges, { date, extra: amount });
      await saveEvent(tx, debt, repayments, { date, amount, part: 'interestOnly' });
    }
    return debtId;
  });
