import { addDays, addMonths, monthOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { loans, people, reminders, repayments, transactions, twins } from '@/schema';
import { moveRemembranceDay, nextTamilDay } from '@/services/almanac/tamilDays';
import { answerDue, deleteRecord } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import { recordsById } from '@/services/db/sql';
import type { Book } from '@/services/db/types';
import { saveSale } from '@/services/farm/sales';
import { writeAssumed } from '@/services/loans/assumed';
import { closeDebt } from '@/services/loans/events';
import { confirmReviewItem, openReviewItems } from '@/services/merge/reviewItems';
import { builtInCategoryId } from '@/services/money/categories';
import { saveRate } from '@/services/money/rates';
import { mergePeople } from '@/services/people/merge';
import { saveChit } from '@/services/savings/chitEdits';

import { loadSampleHousehold } from '.';
import { addBankDealings } from './bank';
import { sampleFarmId } from './farm';
import { GRANDFATHER_ID, samplePerson } from './people';

const currency = 'INR';
const EMI = derivedId('sample', 'debt', 'emi');
const YEARLY = { currency, rateUnit: 'yearly', dayCount: 'calendar', interestType: 'simple' } as const;

const daysAgo = (book: Book, days: number) => addDays(book.today(), -days);

const addEmi = (book: Book) =>
  book.write(async (tx) => {
    const startDate = daysAgo(book, 105);
    await save(tx, loans, {
      ...YEARLY,
      id: EMI,
      direction: 'borrowed',
      personId: await save(tx, people, { name: 'காவேரி ஃபைனான்ஸ்', village: 'தஞ்சாவூர்' }),
      principal: '60000',
      ratePct: '12',
      startDate,
      planKind: 'instalments',
      instalment: '2824',
      instalmentCount: 24,
      instalmentEvery: 'month',
      firstInstalmentOn: addMonths(startDate, 1),
    });
    await writeAssumed(tx, EMI, daysAgo(book, 1));
  });

const addRecurringDeposit = (book: Book) =>
  saveChit(book, {
    kind: 'deposit',
    name: 'அஞ்சலக RD',
    organiser: 'அஞ்சலகம்',
    monthlyAmount: '500',
    currency,
    members: 60,
    months: 60,
    startMonth: monthOf(addMonths(book.today(), -4)),
    maturesOn: addMonths(book.today(), 56),
    maturityAmount: '35683',
    earlierPaid: true,
  });

const addPayLaterSale = (book: Book) =>
  saveSale(book, {
    harvestId: sampleFarmId('paddy'),
    date: daysAgo(book, 15),
    quantity: '2',
    amount: '3600',
    currency,
    buyerId: samplePerson('subbaiya'),
    payLater: true,
  });

const addExchangeRate = (book: Book) =>
  saveRate(book, { fromCurrency: 'SGD', toCurrency: currency, rate: '62.5', date: book.today() });

async function addMergedPerson(book: Book) {
  const { value: otherId } = await book.write((tx) => save(tx, people, { name: 'Saroja', village: 'Melur' }));
  await mergePeople(book, { keepId: samplePerson('saroja'), otherId });
}

async function addMovedRemembrance(book: Book) {
  const { year, date } = (await nextTamilDay(book, GRANDFATHER_ID))!;
  await moveRemembranceDay(book, { personId: GRANDFATHER_ID, year, date: addDays(date, 1) });
}

async function addFinishedReminder(book: Book) {
  const reminder = { title: 'கேஸ் பதிவு', date: daysAgo(book, 3), time: '10:00', repeat: 'none' } as const;
  const { value: id } = await book.write((tx) => save(tx, reminders, reminder));
  await answerDue(book, { table: 'reminders', id, turn: reminder.date });
}

/** One expense, entered three times: two are twins that wait for an answer, and the third is deleted. */
async function addTwinsAndDeleted(book: Book) {
  const categoryId = builtInCategoryId('medical');
  const entry = { kind: 'expense', categoryId, date: daysAgo(book, 2), amount: '340', currency } as const;
  const { value: id } = await book.write(async (tx) => {
    const [firstId, secondId] = (await saveAll(tx, transactions, [entry, entry])).sort() as [string, string];
    await save(tx, twins, { id: derivedId('twins', firstId, secondId), tableName: 'transactions', firstId, secondId });
    return save(tx, transactions, entry);
  });
  await deleteRecord(book, { table: 'transactions', id });
}

/** A loan written off here, with two later repayments from the other phone. One is confirmed; the other needs a look. */
async function addReviewItems(book: Book) {
  const lent = { direction: 'lent', personId: samplePerson('karuppaiya'), principal: '2000', ratePct: '0' } as const;
  const { value: loanId } = await book.write((tx) =>
    save(tx, loans, { ...YEARLY, ...lent, startDate: daysAgo(book, 300) }),
  );
  await closeDebt(book, { debtId: loanId, date: daysAgo(book, 60) });
  const late = [50, 40].map((days) => ({
    loanId,
    date: daysAgo(book, days),
    amount: '200',
    part: 'interest' as const,
  }));
  await book.write((tx) => saveAll(tx, repayments, late));
  await confirmReviewItem(book, (await openReviewItems(book))[0]!.id);
}

const EXTRAS = [
  addEmi,
  addRecurringDeposit,
  addPayLaterSale,
  addBankDealings,
  addExchangeRate,
  addMergedPerson,
  addMovedRemembrance,
  addFinishedReminder,
  addTwinsAndDeleted,
  addReviewItems,
];

/** The sample household and its rarer records, so that every table has a row. Loading it twice adds nothing. */
export async function loadFullSample(book: Book) {
  await loadSampleHousehold(book);
  if ((await recordsById(book, loans, [EMI])).has(EMI)) return;
  for (const addExtra of EXTRAS) await addExtra(book);
}
