import { addDays, addMonths } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { loanChanges, loans, pledges, renewals, repayments } from '@/schema';
import { save, saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { writeAssumed } from '@/services/loans/assumed';

import { samplePerson } from './people';

export const sampleDebt = (
  key: 'lent' | 'borrowed' | 'hand' | 'settled' | 'chain' | 'bangles' | 'vatti' | 'kandhu' | 'ring',
) => derivedId('sample', 'debt', key);

const VATTI = { currency: 'INR', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple' } as const;

export function addSampleLoans(book: Book) {
  const day = (days: number) => addDays(book.today(), days);
  const loan = (key: Parameters<typeof sampleDebt>[0], person: Parameters<typeof samplePerson>[0]) =>
    ({
      ...VATTI,
      id: sampleDebt(key),
      personId: samplePerson(person),
      direction: key === 'borrowed' ? key : 'lent',
    }) as const;

  return book.write(async (tx) => {
    await saveAll(tx, loans, [
      { ...loan('lent', 'murugesan'), principal: '50000', ratePct: '2', startDate: day(-135), dueDate: day(46) },
      { ...loan('borrowed', 'saroja'), principal: '25000', ratePct: '1.5', dayCount: 'calendar', startDate: day(-200) },
      { ...loan('hand', 'namesake'), principal: '5000', ratePct: '0', startDate: day(-40), dueDate: day(-10) },
      { ...loan('settled', 'ganesan'), principal: '10000', ratePct: '2', startDate: day(-400) },
    ]);
    await saveAll(tx, pledges, [
      {
        id: sampleDebt('chain'),
        item: 'தங்கச் சங்கிலி',
        weightGrams: '24',
        lender: 'கூட்டுறவு வங்கி',
        receiptNumber: 'JL 2041',
        amount: '80000',
        currency: 'INR',
        ratePct: '9',
        rateUnit: 'yearly',
        dayCount: 'days365',
        pledgeDate: addMonths(day(5), -12),
        dueDate: day(5),
      },
      {
        ...VATTI,
        id: sampleDebt('bangles'),
        item: 'வளையல் ஒரு ஜோடி',
        weightGrams: '16',
        lender: 'முருகன் அடகுக் கடை',
        amount: '30000',
        ratePct: '1.5',
        pledgeDate: day(-500),
        dueDate: day(-135),
      },
    ]);
    await saveAll(tx, repayments, [
      { loanId: sampleDebt('lent'), date: day(-45), amount: '13000', part: 'interest' },
      { loanId: sampleDebt('borrowed'), date: day(-100), amount: '5000', part: 'principal' },
      { loanId: sampleDebt('hand'), date: day(-12), amount: '2000', part: 'interest' },
      { loanId: sampleDebt('settled'), date: day(-250), amount: '11000', part: 'interest' },
      { pledgeId: sampleDebt('chain'), date: day(-150), amount: '20000', part: 'interest' },
      { pledgeId: sampleDebt('bangles'), date: day(-320), amount: '32700', part: 'interest' },
    ]);
  });
}

/** Monthly interest that is two months behind, a weekly kandhu, and a pledge renewed at a new rate. */
export function addSamplePlans(book: Book) {
  const day = (days: number) => addDays(book.today(), days);
  const [vatti, kandhu, ring] = [sampleDebt('vatti'), sampleDebt('kandhu'), sampleDebt('ring')];
  const month = (months: number) => addMonths(addMonths(day(-10), -6), months);

  return book.write(async (tx) => {
    await saveAll(tx, loans, [
      {
        ...VATTI,
        id: vatti,
        direction: 'lent',
        personId: samplePerson('subbaiya'),
        principal: '15000',
        ratePct: '1.5',
        dayCount: 'calendar',
        startDate: month(0),
        planKind: 'monthlyInterest',
      },
      {
        ...VATTI,
        id: kandhu,
        direction: 'borrowed',
        personId: samplePerson('ganesan'),
        principal: '8500',
        ratePct: '0',
        startDate: day(-26),
        planKind: 'instalments',
        instalment: '1000',
        instalmentCount: 10,
        instalmentEvery: 'week',
        firstInstalmentOn: day(-19),
        charge: '1500',
      },
    ]);
    await save(tx, pledges, {
      ...VATTI,
      id: ring,
      item: 'மோதிரம்',
      weightGrams: '4',
      goldInAssets: 'no',
      lender: 'அடகுக் கடை',
      amount: '10000',
      ratePct: '1.5',
      pledgeDate: day(-210),
      dueDate: day(-28),
    });
    await save(tx, renewals, { pledgeId: ring, date: day(-30), amount: '910', dueDate: day(150), ratePct: '1.75' });
    await saveAll(tx, loanChanges, [
      { loanId: vatti, date: month(2), extra: '5000' },
      { loanId: vatti, date: month(3), ratePct: '2' },
      { pledgeId: ring, date: day(-20), extra: '2000' },
    ]);
    await writeAssumed(tx, vatti, month(4));
    await writeAssumed(tx, kandhu, day(-1));
  });
}
