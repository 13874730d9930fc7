import { wordsIn } from '@/locales/words';
import { derivedId } from '@/rules/ids';
import { isCash, ONLINE, PURSE } from '@/rules/importing/marks';
import { accounts, CASH, type Draft } from '@/schema';
import type { Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import { remembered } from '@/utils/remembered';

import { freeId } from './freshRows';

/** Takes the far end of a transfer whose file names only one account, until the other account's file is imported. */
export const UNNAMED_ACCOUNT = derivedId('import', 'account');

/** As a record stores it. */
export const accountIdOf = (account: string) => (account === CASH ? null : account);

/** Finds an account by its name, and drafts one that the book lacks. No name is the cash. */
export async function accountFinder(reader: Reader) {
  const all = await reader.db.select().from(accounts).orderBy(accounts.id);
  const living = all.filter(({ deletedAt }) => !deletedAt);
  const named = (id: string | null) => living.find((account) => account.id === id)?.name;
  const taken = new Set(all.map(({ id }) => id));
  const drafts: (Draft<typeof accounts> & { id: string; name: string })[] = [];
  if (named(UNNAMED_ACCOUNT) === undefined) {
    const { t } = wordsIn[(await readSettings(reader)).lang];
    drafts.push({ id: UNNAMED_ACCOUNT, kind: 'bank', name: t('importing.unnamedAccount') });
  }

  const idOf = remembered((name: string) => {
    const key = name.toLowerCase();
    // An earlier import may have made it, under a name that has been changed since.
    const known =
      living.find((account) => account.name.toLowerCase() === key) ??
      living.find(({ id }) => id === derivedId('import', 'account', key, 0));
    if (!name || (!known && isCash(name))) return CASH;
    if (known) return known.id;
    const id = freeId(taken, 'account', key);
    drafts.push({ id, name, kind: PURSE.test(name) ? 'cash' : ONLINE.test(name) ? 'wallet' : 'bank' });
    return id;
  });
  return { idOf, nameOf: named, drafts };
}
