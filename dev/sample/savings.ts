import { addDays, addMonths, monthOf, shiftMonth } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { assets, chitInstalments, chitPayouts, chits, maturities, policies, policyClosings, premiums } from '@/schema';
import { save, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { instalmentId, payoutId } from '@/services/savings/chitIds';
import { setGoldRate } from '@/services/savings/goldRate';
import { maturityId } from '@/services/savings/maturities';
import { closingId } from '@/services/savings/policyEdits';
import { premiumId } from '@/services/savings/premiums';

const sampleSaving = (key: 'villageChit' | 'festivalChit' | 'life' | 'tractor' | 'land') =>
  derivedId('sample', 'saving', key);

const currency = 'INR';

async function addChits(tx: Tx) {
  const month = (months: number) => shiftMonth(monthOf(tx.today()), months);
  const [village, festival] = [sampleSaving('villageChit'), sampleSaving('festivalChit')];
  const paid = (chitId: string, monthsAgo: number, amounts: number[]) =>
    amounts.map((amount, index) => ({
      id: instalmentId(chitId, index + 1),
      chitId,
      number: index + 1,
      paid: true,
      amount: String(amount),
      paidOn: addMonths(tx.today(), index - monthsAgo),
    }));
  await saveAll(tx, chits, [
    {
      id: village,
      name: 'ஊர்ச் சீட்டு',
      organiser: 'கணேசன்',
      monthlyAmount: '5000',
      currency,
      members: 20,
      months: 20,
      startMonth: month(-11),
      dueDay: +tx.today().slice(8),
    },
    {
      id: festival,
      name: 'தீபாவளிச் சீட்டு',
      organiser: 'மகளிர் குழு',
      monthlyAmount: '1000',
      currency,
      members: 12,
      months: 12,
      startMonth: month(-3),
    },
  ]);
  const scheme = await save(tx, chits, {
    kind: 'gold',
    name: 'நகைச் சீட்டு',
    organiser: 'மீனாட்சி நகைக் கடை',
    monthlyAmount: '2000',
    currency,
    members: 11,
    months: 11,
    startMonth: month(-3),
    maturesOn: addMonths(tx.today(), 8),
  });
  await saveAll(tx, chitPayouts, [{ id: payoutId(village), chitId: village, number: 7, amount: '86000' }]);
  await saveAll(tx, chitInstalments, [
    ...paid(village, 11, [5000, 4000, 4100, 4200, 4300, 4400, 4550, 4600, 4650, 4700, 4750]),
    ...paid(festival, 3, [1000, 1000, 1000, 1000]),
    ...paid(scheme, 3, [2000, 2000, 2000]).map((instalment) => ({ ...instalment, grams: '0.229' })),
  ]);
}

async function addPolicies(tx: Tx) {
  const policyId = sampleSaving('life');
  const firstDue = addMonths(addDays(tx.today(), 12), -9);
  await saveAll(tx, policies, [
    {
      id: policyId,
      policyName: 'ஆயுள் காப்பீடு',
      insurer: 'அஞ்சலகம்',
      premium: '3150',
      currency,
      frequency: 'quarterly',
      firstDue,
      sumAssured: '300000',
      maturesOn: addMonths(firstDue, 240),
      maturityAmount: '520000',
    },
    {
      id: sampleSaving('tractor'),
      policyName: 'டிராக்டர் இன்சூரன்ஸ்',
      premium: '8400',
      currency,
      frequency: 'yearly',
      firstDue: addDays(tx.today(), 140),
    },
  ]);
  const soldBike = await save(tx, policies, {
    policyName: 'பழைய வண்டி இன்சூரன்ஸ்',
    premium: '1100',
    currency,
    frequency: 'yearly',
    firstDue: addDays(tx.today(), -20),
  });
  await save(tx, policyClosings, { id: closingId(soldBike), policyId: soldBike, date: addDays(tx.today(), -45) });
  const dues = [0, 3, 6].map((months) => addMonths(firstDue, months));
  await saveAll(
    tx,
    premiums,
    dues.map((due) => ({
      id: premiumId(policyId, due),
      policyId,
      dueDate: due,
      paidOn: due,
      amount: '3150',
      currency,
    })),
  );
}

async function addAssets(tx: Tx) {
  const valued = { currency, asOf: addDays(tx.today(), -60) };
  const matures = { maturesOn: addDays(tx.today(), 45), maturityAmount: '107100' };
  await setGoldRate(tx, { amount: '8750', currency });
  await saveAll(tx, assets, [
    { ...valued, id: sampleSaving('land'), type: 'land', name: 'நஞ்சை 3 ஏக்கர்', value: '2400000' },
    { ...valued, type: 'gold', name: 'வீட்டு நகை 12 பவுன்', value: '840000', weightGrams: '96' },
    { ...valued, type: 'vehicle', name: 'டிராக்டர்', value: '350000' },
    { ...valued, ...matures, type: 'deposit', name: 'அஞ்சலக டெபாசிட்', value: '100000' },
  ]);
  const date = addMonths(tx.today(), -14);
  const assetId = await save(tx, assets, {
    currency,
    asOf: addMonths(date, -12),
    type: 'deposit',
    name: 'வங்கி டெபாசிட்',
    value: '25000',
  });
  await save(tx, maturities, { id: maturityId(assetId), assetId, date, amount: '26750', currency });
}

export const addSampleSavings = (book: Book) =>
  book.write(async (tx) => {
    await addChits(tx);
    await addPolicies(tx);
    await addAssets(tx);
  });
