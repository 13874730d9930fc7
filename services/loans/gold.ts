// Net worth counts pledged gold once, whether or not it is among the assets, and lapsed gold not at all.
import { divide, multiply, signOf, subtract, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { balanceOn } from '@/rules/loan';
import { placesOf } from '@/rules/money';
import { assets, pledges } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { goldRate, goldWorth } from '@/services/savings/goldRate';
import type { Holding } from '@/types/feeds';
import type { Decimal } from '@/types/money';

import { debtsOfKind, openToday, type Debt } from './debts';
import { debtLooks } from './lines';

export type Pledge = Extract<Debt, { kind: 'pledge' }>;

const isUnlisted = (debt: Debt): debt is Pledge => debt.kind === 'pledge' && debt.goldInAssets === 'no';

/** By weight, or at the amount lent while there is no rate. */
async function valueOf(reader: Reader, { amount, changes, currency, weightGrams }: Pledge) {
  const lent = sum([amount, ...changes.flatMap(({ extra }) => extra ?? [])]);
  const rate = await goldRate(reader, currency);
  return { rate, money: rate ? goldWorth(weightGrams, rate) : { amount: lent, currency } };
}

export async function pledgedGold(reader: Reader) {
  const open = (await debtsOfKind(reader, 'pledge', openToday(reader))).filter(isUnlisted);
  const lookOf = await debtLooks(reader, open);
  const holdings: Holding[] = [];
  for (const pledge of open) {
    const { rate, money } = await valueOf(reader, pledge);
    const look = lookOf(pledge);
    const detail = [{ key: rate ? 'loans.goldOut' : 'loans.goldAtAmountLent' } as const, look.detail];
    holdings.push({ ...look, detail, part: 'pledgedGold', money });
  }
  return holdings;
}

export interface LapsedGold {
  /** The asset that holds it, if any does. */
  assetId?: string;
  /** Its part of an asset that has no weight. */
  worth?: Decimal;
}

/** Lapsed gold leaves its asset. If the pledge is reopened, it counts as gold in pledge. */
export async function removeLapsedGold(tx: Tx, debt: Debt, { assetId, worth = '0' }: LapsedGold) {
  if (debt.kind === 'loan' || debt.goldInAssets === 'no') return;
  const asset = assetId && (await findRecord(tx, assets, assetId));
  if (asset) {
    const weightGrams = asset.weightGrams && subtract(asset.weightGrams, debt.weightGrams);
    const value = weightGrams
      ? divide(multiply(asset.value, weightGrams), asset.weightGrams!, placesOf(asset.currency))
      : subtract(asset.value, worth);
    await (signOf(value) > 0 ? update(tx, assets, asset.id, { value, weightGrams }) : remove(tx, assets, [asset.id]));
  }
  await update(tx, pledges, debt.id, { goldInAssets: 'no' });
}

/** Redeemed gold becomes an asset, or net worth would drop by its value. */
export async function addRedeemedGold(tx: Tx, debt: Debt) {
  if (!isUnlisted(debt)) return;
  const asOf = !debt.closedOn && balanceOn(debt, tx.today()).endedOn;
  if (!asOf) return;
  const { item: name, weightGrams } = debt;
  const { money } = await valueOf(tx, debt);
  const id = derivedId('redeemedGold', debt.id);
  await save(tx, assets, { id, type: 'gold', name, weightGrams, value: money.amount, currency: money.currency, asOf });
  await update(tx, pledges, debt.id, { goldInAssets: 'yes' });
}
