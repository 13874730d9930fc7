import { MOI_EVENT_KINDS, moiEntries, moiEvents, noteCounts } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { nthPaymentId } from '@/services/db/paymentId';
import { movementsOf } from '@/services/money/movements';

import { noteCountId, noteCountLines } from './cashTally';
import { entryLines, moiDealings } from './entries';
import { eventLinesWithTotals } from './events';
import { eventsExport, giftsExport } from './exporting';
import { comingFunctions } from './invitations';

// Moi is never a debt, so this area publishes no balances.
export const moiArea: Area = {
  followers: movementsOf(
    moiEntries,
    { event: moiEvents },
    ({ direction, amount, currency, accountId, personId, paidOn, lateOn }, { event }) =>
      event && amount
        ? {
            kind: 'moi',
            date: lateOn ?? (paidOn && paidOn < event.date ? paidOn : event.date),
            sign: direction === 'given' ? '-' : '+',
            amount,
            currency,
            accountId,
            personId,
          }
        : null,
  ),
  dealings: moiDealings,
  agenda: comingFunctions,
  records: [
    recordKind(moiEvents, {
      label: 'moi.events',
      searchable: true,
      types: MOI_EVENT_KINDS.map((kind) => [kind, `moi.kind_${kind}`]),
      lines: eventLinesWithTotals,
      exporting: eventsExport,
    }),
    recordKind(moiEntries, {
      label: 'common.moi',
      searchable: true,
      lines: entryLines,
      idOf: ({ eventId, personId }) => nthPaymentId({ id: eventId, turn: personId }),
      exporting: giftsExport,
    }),
    recordKind(noteCounts, { label: 'moi.tally', lines: noteCountLines, idOf: noteCountId }),
  ],
};
