import { and, eq, inArray, isNull, notExists } from 'drizzle-orm';

import { accountCounts, assets, maturities } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Holding } from '@/types/feeds';
import type { Line } from '@/types/line';

import { accountLine, CASH_LINE, listAccounts } from './accounts';
import { balanceOf } from './counts';
import { inAccount } from './filter';

const accountLines = async (reader: Reader) => [
  CASH_LINE,
  ...(await listAccounts(reader)).sort((a, b) => Number(a.closed) - Number(b.closed)).map(accountLine),
];

/** An account has a balance in each currency that it has been counted in. */
async function withBalances(reader: Reader, line: Line) {
  const counted = await reader.db
    .selectDistinct({ currency: accountCounts.currency })
    .from(accountCounts)
    .where(and(live(accountCounts), inAccount(accountCounts.accountId, line.id)));
  const balances = await Promise.all(counted.map(({ currency }) => balanceOf(reader, { account: line.id, currency })));
  return { ...line, balances: balances.filter((balance) => balance !== null) };
}

/** The cash first, and the accounts that are no longer used last. */
export const accountBalances = async (reader: Reader) =>
  Promise.all((await accountLines(reader)).map((line) => withBalances(reader, line)));

export async function findAccount(reader: Reader, id: string) {
  const line = (await accountLines(reader)).find((each) => each.id === id);
  return line ? withBalances(reader, line) : null;
}

export const accountHoldings = async (reader: Reader) =>
  (await accountBalances(reader)).flatMap(({ balances, ...line }) =>
    balances
      .filter(({ amount }) => amount !== '0')
      .map(({ countedOn, ...money }): Holding => ({
        ...line,
        part: 'accounts',
        detail: { key: 'money.countedOn', values: { day: { day: countedOn } } },
        money,
      })),
  );

/** The assets that may be an account's money: deposits with no term, and "other". */
export function assetsLikeAccounts({ db }: Reader) {
  const paidOut = db
    .select({ id: maturities.id })
    .from(maturities)
    .where(and(live(maturities), eq(maturities.assetId, assets.id)));
  return db
    .select({ id: assets.id, name: assets.name, amount: assets.value, currency: assets.currency })
    .from(assets)
    .where(and(live(assets), inArray(assets.type, ['deposit', 'other']), isNull(assets.maturesOn), notExists(paidOut)))
    .orderBy(assets.name)
    .all();
}
