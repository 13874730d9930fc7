// Net worth counts pledged gold once, whether or not it is among the assets, and lapsed gold not at all.
import { and, eq, gt, inArray, or } from 'drizzle-orm';

import { dayOf } from '@/rules/dates';
import { compare, subtract, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { balanceOn } from '@/rules/loan';
import { assets, closures, EPOCH, pledges } from '@/schema';
import { save, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { assetLines } from '@/services/savings/assets';
import { goldRate, goldWorth } from '@/services/savings/goldRate';
import type { Holding } from '@/types/feeds';

import { debtsOfKind, openToday, type Debt } from './debts';
import { debtLooks } from './lines';

type Pledge = Extract<Debt, { kind: 'pledge' }>;

const isUnlisted = (debt: Debt): debt is Pledge => debt.kind === 'pledge' && debt.goldInAssets === 'no';

/** By weight, or at the amount lent while there is no rate. */
async function valueOf(reader: Reader, { amount, changes, currency, weightGrams }: Pledge) {
  const lent = sum([amount, ...changes.flatMap(({ extra }) => extra ?? [])]);
  const rate = await goldRate(reader, currency);
  return { rate, money: rate ? goldWorth(weightGrams, rate) : { amount: lent, currency } };
}

async function unlistedGold(reader: Reader) {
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

/**
 * A pledge does not say which asset holds its gold, so lapsed gold comes off all the gold assets together. Once one of
 * them has been edited or deleted since the lapse, they are taken to be right.
 */
async function lapsedGold(reader: Reader) {
  const closed = reader.db
    .select({ id: closures.pledgeId })
    .from(closures)
    .where(and(live(closures), gt(closures.pledgeId, '')));
  const closedAndListed = () => and(inArray(pledges.id, closed), eq(pledges.goldInAssets, 'yes'));
  const lapsed = (await debtsOfKind(reader, 'pledge', closedAndListed)) as Pledge[];
  if (lapsed.length === 0) return [];
  const lookOf = await debtLooks(reader, lapsed);
  // An asset that was deleted for ever no longer has a type.
  const gold = await reader.db
    .select()
    .from(assets)
    .where(or(eq(assets.type, 'gold'), eq(assets.deletedAt, EPOCH)));
  const listed = await assetLines(
    reader,
    gold.filter(({ deletedAt }) => !deletedAt),
  );

  const holdings: Holding[] = [];
  for (const pledge of lapsed) {
    const since = pledge.closedOn!;
    const corrected = gold.some((row) => row.updatedAt > row.createdAt && dayOf(new Date(row.updatedAt)) >= since);
    if (corrected || balanceOn(pledge, reader.today()).writtenOff === '0') continue;
    const { amount, currency } = (await valueOf(reader, pledge)).money;
    const left = sum(
      [...listed, ...holdings].flatMap(({ money }) => (money.currency === currency ? money.amount : [])),
    );
    if (left === '0') continue;
    const money = { amount: subtract('0', compare(amount, left) < 0 ? amount : left), currency };
    holdings.push({ ...lookOf(pledge), detail: { key: 'loans.goldLost' }, part: 'assets', money });
  }
  return holdings;
}

export const pledgedGold = async (reader: Reader) => [...(await unlistedGold(reader)), ...(await lapsedGold(reader))];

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
