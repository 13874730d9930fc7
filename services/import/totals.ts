import { totalsByCurrency } from '@/rules/money';
import { groupBy } from '@/utils/collections';

import type { ImportTotal } from './types';

export const totalsByKind = (amounts: readonly ImportTotal[]): ImportTotal[] =>
  [...groupBy(amounts, ({ kind }) => kind)].flatMap(([kind, group]) =>
    totalsByCurrency(group).map((money) => ({ kind, ...money })),
  );
