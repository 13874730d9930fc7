import type { MoneyKind } from '@/schema';
import type { TransactionRecord } from '@/types/importing';
import { Refusal } from '@/utils/refusal';

import type { Cells, FileRow } from './cells';
import { WORDED_FIELDS } from './columns';
import { personIn } from './peopleRows';
import { isSumLabel, moneyKindOf } from './vocabulary';

const FIELDS = ['amount', 'income', 'expense'] as const;

/** How a file tells income from expense where it has no word or column for it. */
export function signsOf(cells: Cells, rows: readonly FileRow[]) {
  const found = { minus: false, unmarked: false, plainExpense: false };
  for (const row of rows) {
    for (const field of FIELDS) {
      const money = cells.has(field) && cells.moneyOf(cells.text(row, field));
      if (!money || money.amount === '0') continue;
      const kind = field === 'amount' ? (moneyKindOf(cells.text(row, 'kind')) ?? money.side) : field;
      if (money.sign === '-') found.minus = true;
      else if (kind === 'expense') found.plainExpense = true;
      else if (!kind && !money.sign && !cells.has('kind')) found.unmarked = true;
    }
  }
  return found;
}

/** `unmarked` is the kind of an amount with no sign and no word. One with a minus is then the other kind. */
export const transactionRows =
  (cells: Cells, unmarked: MoneyKind, { plainExpense }: ReturnType<typeof signsOf>) =>
  (row: FileRow, line: number): TransactionRecord[] => {
    const date = cells.value(row, 'date', cells.dayOf) ?? cells.refuse(row, 'date', 'importing.badCell');
    if (date > cells.today) cells.refuse(row, 'date', 'importing.futureDate');
    const [person, note] = [personIn(cells, row), cells.note(row)];
    const [category, crop] = [cells.filled(row, 'category') && cells.line(row, 'category'), cells.text(row, 'crop')];

    // A row with its own kind and category, as in an export, is a record whatever its words.
    const summed =
      !(category && cells.text(row, 'kind')) && WORDED_FIELDS.find((field) => isSumLabel(cells.text(row, field)));
    if (summed) cells.refuse(row, summed, 'importing.totalRow');

    const records: TransactionRecord[] = [];
    for (const field of FIELDS) {
      const money = cells.money(row, field);
      if (!money) continue;
      const { amount, currency, sign, side } = money;
      const stated = field === 'amount' ? (cells.value(row, 'kind', moneyKindOf) ?? side) : field;
      if (!stated && cells.has('kind')) cells.refuse(row, 'kind', 'importing.badCell');
      // Some apps put a minus on every expense. On one line alone it may be a refund, or a slip.
      if (stated && sign === '-' && (stated === 'income' || plainExpense))
        cells.refuse(row, field, 'importing.signedAmount');
      const negative = unmarked === 'income' ? 'expense' : 'income';
      const kind = stated ?? (sign === '-' ? negative : sign === '+' ? 'income' : unmarked);
      records.push({ line, date, kind, amount, currency, category, crop, person, note });
    }
    if (records.length === 0) throw new Refusal('importing.noAmount');
    // An amount beside income and expense columns only repeats them.
    return records.length > 1 && cells.money(row, 'amount') ? records.slice(1) : records;
  };
