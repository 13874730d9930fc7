import type { Decimal, Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import type { WorkingLine } from '@/types/working';
import { groupBy } from '@/utils/collections';

import { abs, compare, multiply, signOf, subtract, sum } from './decimal';
import { formatNumber } from './money';

export interface NoteCount {
  denomination: Decimal;
  count: number;
}

/** The moi that a counter wrote in one currency, and the notes that were found there. */
export interface CashBox {
  currency: string;
  received: Decimal;
  /** The part that came by UPI or into a bank. */
  notInCash: Decimal;
  /** None until it is counted. */
  notes: NoteCount[];
}

export const expectedIn = ({ received, notInCash }: CashBox) => subtract(received, notInCash);

export const worthOf = (notes: readonly NoteCount[]) =>
  sum(notes.map(({ denomination, count }) => multiply(denomination, count)));

/** Counted less expected, or nothing before the count. */
export const differenceIn = (box: CashBox): Money | null =>
  box.notes.length > 0 ? { amount: subtract(worthOf(box.notes), expectedIn(box)), currency: box.currency } : null;

const VERDICTS = ['moi.short', 'moi.tallies', 'moi.over'] as const;

/** ₹500 short. */
export const differencePhrase = ({ amount, currency }: Money): Phrase => ({
  key: VERDICTS[signOf(amount) + 1]!,
  values: { amount: { amount: abs(amount), currency } },
});

/** Boxes of one currency as one. It counts as counted only once all that should hold cash are. */
export function together(boxes: readonly [CashBox, ...CashBox[]]): CashBox {
  const counted = boxes.every((box) => box.notes.length > 0 || expectedIn(box) === '0');
  const notes = groupBy(counted ? boxes.flatMap((box) => box.notes) : [], ({ denomination }) => denomination);
  return {
    currency: boxes[0].currency,
    received: sum(boxes.map(({ received }) => received)),
    notInCash: sum(boxes.map(({ notInCash }) => notInCash)),
    notes: [...notes].map(([denomination, each]) => ({
      denomination,
      count: each.reduce((all, { count }) => all + count, 0),
    })),
  };
}

export function tallyWorking(box: CashBox): WorkingLine[] {
  const { currency, received, notInCash, notes } = box;
  const line = (
    id: 'received' | 'notInCash' | 'cashExpected' | 'cashCounted',
    amount: Decimal,
    more?: Partial<WorkingLine>,
  ): WorkingLine => ({
    id,
    title: { key: `moi.${id}` },
    money: { amount, currency },
    ...more,
  });
  const counts = [...notes]
    .sort((a, b) => compare(b.denomination, a.denomination))
    .map((note) => ({
      id: note.denomination,
      title: noteWords(note),
      money: { amount: worthOf([note]), currency },
    }));
  return [
    ...(notInCash === '0' ? [] : [line('received', received), line('notInCash', notInCash, { sign: '-' })]),
    line('cashExpected', expectedIn(box), { sum: 'subtotal' }),
    ...counts,
    ...(counts.length > 0 ? [line('cashCounted', worthOf(notes), { sum: 'subtotal' })] : []),
  ];
}

export const noteWords = ({ denomination, count }: NoteCount) => `${denomination} × ${formatNumber(count)}`;
