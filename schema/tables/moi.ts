import { index } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';
import { accounts } from './accounts';
import { people } from './people';

export const MOI_EVENT_KINDS = ['wedding', 'housewarming', 'earPiercing', 'puberty', 'funeral', 'other'] as const;
export type MoiEventKind = (typeof MOI_EVENT_KINDS)[number];

export const MOI_DIRECTIONS = ['received', 'given'] as const;
export type MoiDirection = (typeof MOI_DIRECTIONS)[number];

export const moiEvents = recordTable(
  'moiEvents',
  {
    title: col.text(),
    date: col.day().notNull(),
    kind: col.choice(MOI_EVENT_KINDS).notNull(),
    /** Our own function, rather than another family's. */
    ours: col.flag(),
    hostId: col.ref(people),
    time: col.time(),
    place: col.text(),
  },
  {
    date: 'date',
    together: [['ours', 'hostId']],
    alike: ['date', 'kind', 'ours', 'hostId'],
    indexes: (t) => [liveIndex('moiEvents_date', t.date, t.createdAt), liveIndex('moiEvents_host', t.hostId)],
  },
);

export const moiEntries = recordTable(
  'moiEntries',
  {
    eventId: col.owner(moiEvents).notNull(),
    personId: col.ref(people).notNull(),
    direction: col.choice(MOI_DIRECTIONS).notNull(),
    amount: col.money(),
    currency: col.currency(),
    item: col.text(),
    goldGrams: col.quantity(),
    goldUnit: col.goldUnit(),
    note: col.text(),
    /** Its number among the gifts that its counter wrote at this function. It never changes. */
    serial: col.count(),
    /** The phone that wrote it at the counter. */
    counter: col.code(),
    /** The day it was handed over, if that was before the function's. */
    paidOn: col.day(),
    /** The day it was handed over, if the user says that was after the function. */
    lateOn: col.day(),
    byUpi: col.flag(),
    accountId: col.ref(accounts),
    amountMilli: col.thousandths('amount'),
    goldMilli: col.thousandths('goldGrams'),
  },
  {
    together: [['direction', 'amount', 'currency', 'item', 'goldGrams']],
    alike: ['eventId', 'personId', 'direction', 'amount', 'currency', 'goldGrams'],
    indexes: (t) => [
      liveIndex('moiEntries_event', t.eventId, t.createdAt, t.serial),
      index('moiEntries_serial').on(t.eventId, t.counter, t.serial),
      liveIndex('moiEntries_totals', t.eventId, t.direction, t.currency, t.amountMilli, t.goldMilli),
      liveIndex('moiEntries_person', t.personId, t.direction, t.eventId),
    ],
  },
);

/** How many notes of one value were in a counter's box. */
export const noteCounts = recordTable(
  'noteCounts',
  {
    eventId: col.owner(moiEvents).notNull(),
    counter: col.code(),
    denomination: col.money().notNull(),
    currency: col.currency(),
    count: col.count().notNull(),
  },
  { indexes: (t) => [liveIndex('noteCounts_event', t.eventId)] },
);
