import type { TransactionRecord } from '@/types/importing';
import { Refusal } from '@/utils/refusal';

import type { Cells, FileRow } from './cells';
import { WORDED_FIELDS } from './columns';
import { outcomeOf } from './marks';
import { personIn } from './peopleRows';
import { MONEY_FIELDS, type Signs } from './signs';
import { isFiled } from './totalRows';
import { transferReader } from './transfers';
import { isSumLabel, yesOrNo } from './vocabulary';

export function transactionRows(cells: Cells, rows: readonly FileRow[], { kindOf, statement }: Signs) {
  // Our own export lists transfers apart, so none of its transactions is one, whatever its words.
  const transferIn = cells.has('payLater') ? undefined : transferReader(cells, rows, statement);
  const fields = MONEY_FIELDS.filter(cells.has);

  return (row: FileRow, line: number): TransactionRecord[] => {
    const date = cells.value(row, 'date', cells.dayOf) ?? cells.refuse(row, 'date', 'importing.badCell');
    if (date > cells.today) cells.refuse(row, 'date', 'importing.futureDate');
    if (cells.has('status') && outcomeOf(cells.words(row, 'status')) === 'failed')
      cells.refuse(row, 'status', 'importing.failedRow');
    const summed = !isFiled(cells, row) && WORDED_FIELDS.find((field) => isSumLabel(cells.all(row, field)[0] ?? ''));
    if (summed) cells.refuse(row, summed, 'importing.totalRow');

    const transfer = transferIn?.(row);
    const person = transfer?.saidIn === 'name' ? undefined : personIn(cells, row);
    const paidTo =
      transfer || !cells.has('otherAccount') || yesOrNo(cells.words(row, 'otherAccount'))
        ? ''
        : cells.words(row, 'otherAccount');
    const payLater = cells.value(row, 'payLater', yesOrNo) === 'yes';
    if (payLater && !person) cells.refuse(row, 'name', 'importing.badCell');

    const records: TransactionRecord[] = [];
    for (const field of fields) {
      const money = cells.money(row, field);
      if (!money) continue;
      records.push({
        line,
        date,
        kind: kindOf(row, field, money),
        amount: money.amount,
        currency: money.currency,
        category: transfer?.saidIn === 'category' ? '' : cells.words(row, 'category') || paidTo,
        person,
        note:
          paidTo && cells.words(row, 'category')
            ? [paidTo, cells.note(row)].filter(Boolean).join(' · ')
            : cells.note(row),
        account: cells.words(row, 'account'),
        transfer: transfer && { other: transfer.other },
        payLater,
        crop: cells.filled(row, 'crop'),
        event: cells.filled(row, 'event'),
        bill: cells.filled(row, 'regularBill'),
        billDate: cells.value(row, 'regularBillDue', cells.dayOf),
      });
    }
    if (records.length === 0) throw new Refusal('importing.noAmount');
    // An amount beside income and expense columns only repeats them.
    return records.length > 1 && cells.money(row, 'amount') ? records.slice(1) : records;
  };
}
