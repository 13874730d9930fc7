// Pledged gold that is not among the assets, which net worth must still count once.
import { sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { balanceOn } from '@/rules/loan';
import { assets, pledges } from '@/schema';
import { save, update } from '@/services/db/records';
import type { Reader, Tx } from '@/services/db/types';
import { goldRate, goldWorth } from '@/services/savings/goldRate';
import type { Holding } from '@/types/feeds';

import { debtsOfKind, openToday, type Debt } from './debts';
import { debtLooks } from './lines';

/** By weight, or at the amount lent while there is no rate. */
async function unlistedGold(reader: Reader, debt: Debt) {
  if (debt.kind !== 'pledge' || debt.goldInAssets !== 'no') return null;
  const { item, currency, weightGrams } = debt;
  const amount = sum([debt.amount, ...debt.changes.flatMap(({ extra }) => extra ?? [])]);
  const rate = await goldRate(reader, currency);
  return { item, weightGrams, rate, money: rate ? goldWorth(weightGrams, rate) : { amount, currency } };
}

export async function pledgedGold(reader: Reader): Promise<Holding[]> {
  const open = await debtsOfKind(reader, 'pledge', openToday(reader));
  const lookOf = await debtLooks(reader, open);
  const holdings: Holding[] = [];
  for (const pledge of open) {
    const gold = await unlistedGold(reader, pledge);
    if (!gold) continue;
    const look = lookOf(pledge);
    const detail = [{ key: gold.rate ? 'loans.goldOut' : 'loans.goldAtAmountLent' } as const, look.detail];
    holdings.push({ ...look, detail, part: 'pledgedGold', money: gold.money });
  }
  return holdings;
}

/** Redeemed gold becomes an asset, or net worth would drop by its value. */
export async function addRedeemedGold(tx: Tx, debt: Debt) {
  const gold = await unlistedGold(tx, debt);
  const asOf = gold && !debt.closedOn && balanceOn(debt, tx.today()).endedOn;
  if (!asOf) return;
  const { item: name, weightGrams, money } = gold;
  const id = derivedId('redeemedGold', debt.id);
  await save(tx, assets, { id, type: 'gold', name, weightGrams, value: money.amount, currency: money.currency, asOf });
  await update(tx, pledges, debt.id, { goldInAssets: 'yes' });
}
