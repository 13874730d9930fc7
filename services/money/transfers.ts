import { checkAmount, checkNotFuture } from '@/rules/checks';
import { transfers, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import { Refusal } from '@/utils/refusal';

import { accountNamer } from './accounts';
import { movementsOf } from './movements';

export const transferMovements = movementsOf(
  transfers,
  {},
  ({ date, amount, currency, fromAccountId, toAccountId }) => [
    { kind: 'transfer', date, amount, currency, sign: '-', accountId: fromAccountId },
    { kind: 'transfer', date, amount, currency, sign: '+', accountId: toAccountId },
  ],
);

export async function transferLines(reader: Reader, rows: Row<typeof transfers>[]) {
  const nameOf = await accountNamer(
    reader,
    rows.flatMap((row) => [row.fromAccountId, row.toAccountId]),
  );
  return rows.map(({ id, date, amount, currency, fromAccountId, toAccountId, note }): Line => ({
    id,
    date,
    icon: 'swap-horizontal',
    tone: 'plain',
    title: { key: 'money.transfer' },
    detail: [{ key: 'money.fromTo', values: { from: nameOf(fromAccountId), to: nameOf(toAccountId) } }, note],
    money: { amount, currency },
    link: { screen: 'TransferForm', params: { id } },
  }));
}

export const saveTransfer = (book: Book, draft: Draft<typeof transfers>) =>
  book.write((tx) => {
    const { fromAccountId = null, toAccountId = null } = draft;
    checkAmount('amount', draft.amount, draft.currency);
    checkNotFuture('date', draft.date, tx.today());
    if (fromAccountId === toAccountId) throw new Refusal('money.sameAccount', { field: 'toAccountId' });
    return save(tx, transfers, { ...draft, fromAccountId, toAccountId });
  });
