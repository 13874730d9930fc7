// How a file tells income from expense. That is settled once, from all of its rows.
import type { MoneyKind } from '@/schema';
import { remembered } from '@/utils/remembered';

import type { Cells, FileRow } from './cells';
import { BALANCE, BANK_MARK, isTransferMark, kindNamedIn, markOf } from './marks';
import { yesOrNo } from './vocabulary';
import { thousandthsOf, type WrittenMoney } from './writtenMoney';

export const MONEY_FIELDS = ['amount', 'income', 'expense'] as const;
type MoneyField = (typeof MONEY_FIELDS)[number];
type Signed = Pick<WrittenMoney, 'sign' | 'side'>;

const REFUND = /refund|return|revers|cash ?back|payment received|thank you|திரும்ப|திருப்பி|வாபஸ்/i;
const EARNING = /salary|income|pension|\bsold\b|(?:milk|crop) sale|சம்பளம்|வரவு|விற்ற|விற்பனை|பென்ஷன்/i;
const SPENDING = /grocer|petrol|fuel|\b(?:atm|emi|fees?|feed|food|bus|bought)\b|recharge|மளிகை|தீவனம்|உரம்|செலவு/i;
const NARRATION = /^(?:(?:to|by) transfer|upi|neft|imps|rtgs|n?ach|pos|atm)[-/]/i;
/** Rows whose words are weighed. */
const WEIGHED = 500;

const opposite = (kind: MoneyKind) => (kind === 'income' ? 'expense' : 'income');

/** The kind of each row whose amount is the step of a running balance, whether the file runs forwards or backwards. */
function kindsByBalance(cells: Cells, headings: FileRow, rows: readonly FileRow[]) {
  const place = headings.findIndex((heading) => BALANCE.test(heading));
  const balances = place < 0 ? [] : rows.map((row) => thousandthsOf(cells.moneyOf(row[place]?.trim() ?? '')));
  const [forwards, backwards] = [-1, 1].map((before) => {
    const kinds = new Map<FileRow, MoneyKind>();
    balances.forEach((balance, index) => {
      const step = (balance ?? NaN) - (balances[index + before] ?? NaN);
      const row = rows[index]!;
      if (Math.abs(step) === thousandthsOf(cells.moneyOf(cells.text(row, 'amount'))))
        kinds.set(row, step > 0 ? 'income' : 'expense');
    });
    return kinds;
  });
  return forwards!.size >= backwards!.size ? forwards! : backwards!;
}

export function signsOf(cells: Cells, headings: FileRow, rows: readonly FileRow[], chosen?: MoneyKind) {
  const flagged = kindNamedIn(cells.text(headings, 'kind'));
  const isTransfer = remembered(isTransferMark);
  const kindOfCell = remembered((cell: string) => {
    const flag = flagged && yesOrNo(cell);
    if (flag) return flag === 'yes' ? flagged : opposite(flagged);
    return isTransfer(cell) ? kindNamedIn(cell) : markOf(cell);
  });
  const statedIn = (row: FileRow, field: MoneyField, { side }: Signed) =>
    field === 'amount' ? (kindOfCell(cells.text(row, 'kind')) ?? side) : field;
  const wordsIn = (row: FileRow) => `${cells.text(row, 'category')} ${cells.all(row, 'note').join(' ')}`;

  const plain: FileRow[] = [];
  const negative: FileRow[] = [];
  const seen = { income: 0, expense: 0, negativeIncome: 0, negativeExpense: 0, negativeTransfer: 0, plus: 0, bank: 0 };
  for (const field of MONEY_FIELDS.filter(cells.has)) {
    const ofBank = remembered((mark: string) =>
      BANK_MARK.test(field === 'amount' ? mark : cells.text(headings, field)),
    );
    for (const row of rows) {
      const money = cells.moneyOf(cells.text(row, field));
      if (!money || money.amount === '0') continue;
      const mark = cells.text(row, 'kind');
      const stated = statedIn(row, field, money);
      if (money.side || (stated && ofBank(mark))) seen.bank++;
      if (isTransfer(mark)) seen.negativeTransfer += Number(money.sign === '-');
      else if (stated && money.sign === '-') seen[stated === 'income' ? 'negativeIncome' : 'negativeExpense']++;
      else if (stated) seen[stated]++;
      else if (money.sign === '+') seen.plus++;
      else (money.sign ? negative : plain).push(row);
    }
  }
  const minusOnExpenses = seen.negativeExpense + negative.length > seen.expense;
  const statement =
    seen.bank > 0 ||
    BANK_MARK.test(cells.text(headings, 'kind')) ||
    rows.slice(0, WEIGHED).some((row) => NARRATION.test(cells.all(row, 'note')[0] ?? ''));

  const stepped = kindsByBalance(cells, headings, plain.length > 0 ? rows : []);

  /** A minus is on every expense in most apps and banks, but only on refunds in a card's statement or a list of spending. */
  function kindBesideMinus(): MoneyKind {
    if (seen.plus + seen.negativeExpense > 0) return 'income';
    const incomeIn = (row: FileRow) => {
      const words = wordsIn(row);
      if (stepped.has(row)) return stepped.get(row) === 'income' ? 1 : -1;
      return REFUND.test(words) || EARNING.test(words) ? 1 : -Number(SPENDING.test(words));
    };
    const mean = (some: FileRow[]) => some.reduce((all, row) => all + incomeIn(row), 0) / (some.length || 1);
    const byWords = mean(plain.slice(0, WEIGHED)) - mean(negative.slice(0, WEIGHED));
    // Families spend more often than they earn.
    const byNumbers = (negative.length - plain.length) / (negative.length + plain.length);
    return byWords + byNumbers / 2 >= 0 ? 'income' : 'expense';
  }

  /** Where only one side is ever marked, a blank is the other. */
  function kindOfBlank(): MoneyKind | undefined {
    if (negative.length + seen.negativeExpense > 0 && minusOnExpenses) return kindBesideMinus();
    if (seen.expense === 0 || cells.has('expense')) return 'expense';
    return seen.income === 0 && seen.bank > 0 ? 'income' : undefined;
  }

  const usual = kindOfBlank();
  const unmarked = usual && plain.length > 0 ? (chosen ?? usual) : undefined;
  // A balance that only grows may be a running total of spending.
  const byBalance = !minusOnExpenses && [...stepped.values()].includes('expense') ? stepped : undefined;

  function kindOf(row: FileRow, field: MoneyField, money: Signed): MoneyKind {
    const [stated, minus] = [statedIn(row, field, money), money.sign === '-'];
    if (!statement && isTransfer(cells.text(row, 'kind')))
      return stated ?? (!minus && seen.negativeTransfer > 0 ? 'income' : 'expense');
    if (stated) {
      const minusIsUsual =
        stated === 'expense' ? minusOnExpenses && usual === 'income' : seen.negativeIncome > seen.income;
      if (minus === minusIsUsual || money.side) return stated;
      // The odd sign out is money that went back. Typed beside the word "expense", a minus may be just a habit.
      const wentBack =
        field !== 'amount' || !minus || REFUND.test(wordsIn(row)) || /payment/i.test(cells.text(row, 'kind'));
      return wentBack ? opposite(stated) : cells.refuse(row, field, 'importing.signedAmount');
    }
    if (money.sign) return minus ? opposite(unmarked ?? 'income') : 'income';
    const unreadMark = cells.filled(row, 'kind') && !minusOnExpenses;
    return byBalance?.get(row) ?? ((!unreadMark && unmarked) || cells.refuse(row, 'kind', 'importing.badCell'));
  }

  return {
    kindOf,
    /** What an amount with no sign and no mark is taken for, if there is one. */
    unmarked: plain.every((row) => byBalance?.has(row)) ? undefined : unmarked,
    /** Whether it speaks as a bank does. */
    statement,
  };
}

export type Signs = ReturnType<typeof signsOf>;
