import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import { abs, signOf, subtract } from './decimal';

export const countedAmount = ({ amount, overdrawn }: { amount: Decimal; overdrawn: boolean }) =>
  overdrawn ? subtract('0', amount) : amount;

/** How far what was counted is from what the book expected. */
export function countDifference(found: Decimal, expected: Decimal, currency: string): Phrase {
  const difference = subtract(found, expected);
  if (difference === '0') return { key: 'money.countAgrees' };
  const values = { amount: { amount: abs(difference), currency } };
  return { key: signOf(difference) > 0 ? 'money.countOver' : 'money.countShort', values };
}

/** Money follows its milk bill or function within so many days. An older record is being copied in. */
export const LONGEST_WAIT_DAYS = 45;
