import type { MoiDirection } from '@/schema';
import type { Decimal, Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import { subtract, sum } from './decimal';
import { goldPhrase } from './gold';
import { totalsByCurrency } from './money';
import { tidyLine } from './text';

/** An amount, an item, gold, or a mix. */
export interface Gift {
  amount: Decimal | null;
  currency: string;
  item: string;
  goldGrams: Decimal | null;
}

export const isGift = ({ amount, item, goldGrams }: Partial<Gift>) =>
  [amount, item, goldGrams].some((part) => !['', '0'].includes(tidyLine(part ?? '')));

export const moneyOf = ({ amount, currency }: Gift) => (amount ? { amount, currency } : undefined);

/** The part of a gift that is not money. */
export const inKind = ({ goldGrams, item }: Gift): Phrase => [goldGrams && goldPhrase(goldGrams), item];

export const giftPhrase = (gift: Gift): Phrase => [moneyOf(gift), inKind(gift)];

/** Entries of one direction and currency, added up. */
export interface MoiSubtotal extends Money {
  direction: MoiDirection;
  count: number;
  gold: Decimal;
}

/** Money per currency, and gold apart from it in grams. */
export interface MoiWorth {
  money: Money[];
  gold: Decimal;
}

export type MoiTally = Record<MoiDirection, MoiWorth & { count: number }>;

export function tally(subtotals: readonly MoiSubtotal[]): MoiTally {
  function side(direction: MoiDirection) {
    const own = subtotals.filter((subtotal) => subtotal.direction === direction);
    return {
      count: own.reduce((all, { count }) => all + count, 0),
      money: totalsByCurrency(own.filter(({ amount }) => amount !== '0')),
      gold: sum(own.map(({ gold }) => gold)),
    };
  }
  return { received: side('received'), given: side('given') };
}

/** Received less given: above zero, they have given more. It is never a debt. */
export const balanceOf = ({ received, given }: MoiTally): MoiWorth => ({
  money: totalsByCurrency([
    ...received.money,
    ...given.money.map((money) => ({ ...money, amount: subtract('0', money.amount) })),
  ]),
  gold: subtract(received.gold, given.gold),
});

export const countOf = ({ received, given }: MoiTally) => received.count + given.count;

export const worthPhrase = ({ money, gold }: MoiWorth): Phrase => [
  ...money,
  gold === '0' ? null : { key: 'moi.grams', values: { grams: gold } },
];

/** Moi comes in at our own function, and goes out at another family's. */
export const directionAt = ({ ours }: { ours: boolean }): MoiDirection => (ours ? 'received' : 'given');
