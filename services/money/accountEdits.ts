import { checkAmount, checkNotFuture } from '@/rules/checks';
import { accountCounts, accounts, assets, type Draft } from '@/schema';
import { remove, save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Book, Tx } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import { listAccounts } from './accounts';

type CountDraft = Draft<typeof accountCounts> & {
  /** An asset that stood for the same money. It is deleted, so that net worth counts the money once. */
  assetId?: string | null;
};

async function writeCount(tx: Tx, { assetId, ...count }: CountDraft) {
  if (count.amount !== '0') checkAmount('amount', count.amount, count.currency);
  checkNotFuture('date', count.date, tx.today());
  if (count.accountId && !(await findRecord(tx, accounts, count.accountId))) throw new Refusal('errors.gone');
  if (assetId) await remove(tx, assets, [assetId]);
  return save(tx, accountCounts, count);
}

export const saveCount = (book: Book, draft: CountDraft) => book.write((tx) => writeCount(tx, draft));

type AccountDraft = Draft<typeof accounts> & {
  /** What it holds today, which becomes its first count. */
  opening?: Omit<CountDraft, 'accountId' | 'date'> | null;
};

export const saveAccount = (book: Book, { opening, ...draft }: AccountDraft) =>
  book.write(async (tx) => {
    const others = (await listAccounts(tx)).filter(({ id }) => id !== draft.id);
    if (others.some(({ name }) => name.toLowerCase() === draft.name?.toLowerCase()))
      throw new Refusal('money.accountExists', { field: 'name' });
    const accountId = await save(tx, accounts, draft);
    if (opening) await writeCount(tx, { ...opening, accountId, date: tx.today() });
    return accountId;
  });
