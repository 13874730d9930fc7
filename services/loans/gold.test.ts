import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { undo } from '@/services/anyRecord';
import { countConflicts } from '@/services/merge/conflicts';
import { listAssets, saveAsset } from '@/services/savings/assets';
import { netWorth } from '@/services/worth/netWorth';

import { closeDebt, reopenDebt } from './events';
import { savePledge } from './terms';

const [date, currency] = ['2027-01-20', 'INR'];
const GOLD = { name: 'Jewels', type: 'gold', currency, asOf: date };
const RATE = { currency, ratePct: '2', rateUnit: 'monthly', dayCount: 'calendar' };
const PLEDGE = { ...RATE, item: 'Chain', weightGrams: '8', amount: '30000', pledgeDate: date, dueDate: '2027-07-20' };

const worth = async (book) => (await netWorth(book, currency)).totals[0]?.amount ?? '0';

async function pledgedFrom(asset) {
  const [a, b] = await testPhones(2);
  const { value: assetId } = await saveAsset(a, { ...GOLD, ...asset });
  const { value: debtId } = await savePledge(a, { ...PLEDGE, goldInAssets: 'yes' });
  await syncOverPipe(a, b);
  return { a, b, lapse: { debtId, date, assetId } };
}

test('lapsed gold leaves its asset once: on two phones, after other gold is edited, and after reopening', async () => {
  const { a, b, lapse } = await pledgedFrom({ weightGrams: '19', goldRate: '7000' });
  const { value: id } = await saveAsset(a, { ...GOLD, weightGrams: '1' });
  for (const book of [a, b]) await closeDebt(book, lapse);
  await syncOverPipe(a, b);
  await saveAsset(a, { ...GOLD, id, name: 'Coin', weightGrams: '1' });
  expect([await worth(a), await countConflicts(a)]).toEqual(['84000', 0]);
  await reopenDebt(a, lapse.debtId);
  expect(await worth(a)).toBe('110000');
  await closeDebt(a, lapse);
  expect(await worth(a)).toBe('84000');
});

test.each([
  [{ value: '90000' }, '56000', ['34000']],
  [{ value: '56000' }, '56000', []],
  [{ weightGrams: '7.5', goldRate: '7000' }, undefined, []],
])('an asset of %j that loses gold worth %s is left at %j, until an undo', async (asset, lost, left) => {
  const { a, lapse } = await pledgedFrom(asset);
  const before = await worth(a);
  const written = await closeDebt(a, { ...lapse, worth: lost });
  expect((await listAssets(a)).lines.map(({ money }) => money.amount)).toEqual(left);
  await undo(a, written.undo);
  expect(await worth(a)).toBe(before);
});
