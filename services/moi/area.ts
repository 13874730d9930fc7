import { MOI_EVENT_KINDS, moiEntries, moiEvents } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { movementsOf } from '@/services/money/movements';

import { entryLines, moiDealings, refuseWithoutEvent } from './entries';
import { eventLinesWithTotals } from './events';

// Moi is never a debt, so this area publishes no balances.
export const moiArea: Area = {
  followers: movementsOf(
    moiEntries,
    { event: moiEvents },
    ({ direction, amount, currency, accountId, personId }, { event }) =>
      event && amount
        ? {
            kind: 'moi',
            date: event.date,
            sign: direction === 'given' ? '-' : '+',
            amount,
            currency,
            accountId,
            personId,
          }
        : null,
  ),
  dealings: moiDealings,
  records: [
    recordKind(moiEvents, {
      label: 'moi.events',
      searchable: true,
      types: MOI_EVENT_KINDS.map((kind) => [kind, `moi.kind_${kind}`]),
      lines: eventLinesWithTotals,
    }),
    recordKind(moiEntries, {
      label: 'common.moi',
      searchable: true,
      lines: entryLines,
      async guard(tx, { eventId }, action) {
        if (action === 'bringBack') await refuseWithoutEvent(tx, eventId);
      },
    }),
  ],
};
