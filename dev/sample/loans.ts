import { addDays, addMonths } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { loans, pledges, repayments } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';

import { samplePerson } from './people';

export const sampleDebt = (key: 'lent' | 'borrowed' | 'hand' | 'settled' | 'chain' | 'bangles') =>
  derivedId('sample', 'debt', key);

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
