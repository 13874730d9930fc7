import { count } from 'drizzle-orm';

import { moiEntries } from '@/schema';
import { total } from '@/services/db/sql';

/** What to select for a `MoiSubtotal`, grouped by `PER_SUBTOTAL`. */
export const SUBTOTAL = {
  direction: moiEntries.direction,
  currency: moiEntries.currency,
  count: count(),
  amount: total(moiEntries.amountMilli),
  gold: total(moiEntries.goldMilli),
};

export const PER_SUBTOTAL = [moiEntries.direction, moiEntries.currency];
