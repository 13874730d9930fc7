import { checkAmount } from '@/rules/checks';
import { multiply } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { shown } from '@/rules/money';
import { goldRates, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Decimal, Money } from '@/types/money';

const goldRateId = (currency: string) => derivedId('goldRate', currency);

/** The price of a gram of gold in this currency, as the user last typed it, or `null`. */
export const goldRate = (reader: Reader, currency: string) => findRecord(reader, goldRates, goldRateId(currency));

/** What so many grams are worth, rounded as shown. */
export const goldWorth = (grams: Decimal, { amount, currency }: Money): Money => ({
  amount: shown(multiply(grams, amount), currency),
  currency,
});

export const goldRateLine = ({ id, amount, currency, date }: Row<typeof goldRates>): Line => ({
  id,
  icon: 'mdi:gold',
  tone: 'warn',
  title: { key: 'savings.goldRate' },
  date,
  money: { amount, currency },
  link: { screen: 'GoldRateForm', params: { id } },
});

export function setGoldRate(tx: Tx, { amount, currency }: Money) {
  checkAmount('amount', amount, currency);
  return save(tx, goldRates, { id: goldRateId(currency), amount, currency, date: tx.today() });
}

export const saveGoldRate = (book: Book, rate: Money) => book.write((tx) => setGoldRate(tx, rate));
