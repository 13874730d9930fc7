import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable } from '../recordTable';
import { people } from './people';

export const holidayCache = sqliteTable(
  'holidayCache',
  {
    date: text().notNull(),
    /** In English. */
    name: text().notNull(),
    source: text({ enum: ['gazetted', 'provisional'] }).notNull(),
  },
  (t) => [primaryKey({ columns: [t.date, t.name] })],
);

/** The date that a family keeps in one year, in place of the one worked out. */
export const remembranceDays = recordTable(
  'remembranceDays',
  {
    personId: col.owner(people).notNull(),
    /** The year in whose April the Tamil year opens. */
    year: col.count().notNull(),
    /** It lapses if the person's month or tithi is corrected. */
    tamilMonth: col.count().notNull(),
    tithi: col.count().notNull(),
    date: col.day().notNull(),
  },
  {
    date: 'date',
    together: [['tamilMonth', 'tithi', 'date']],
    indexes: (t) => [liveIndex('remembranceDays_person', t.personId), liveIndex('remembranceDays_date', t.date)],
  },
);

/** Who has a star birthday or a remembrance day in each Tamil month. */
export const tamilDays = derived(
  sqliteTable(
    'tamilDays',
    {
      personId: text().notNull(),
      kind: text({ enum: ['star', 'remembrance'] }).notNull(),
      month: integer().notNull(),
      number: integer().notNull(),
    },
    (t) => [primaryKey({ columns: [t.personId, t.kind] }), index('tamilDays_month').on(t.month)],
  ),
);
