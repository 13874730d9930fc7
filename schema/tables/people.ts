import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable, sparseIndex } from '../recordTable';

export const people = recordTable(
  'people',
  {
    name: col.text(),
    initial: col.text(),
    village: col.text(),
    /** The father's or spouse's name, which tells namesakes apart. */
    kinName: col.text(),
    relation: col.text(),
    phone: col.text(),
    birthday: col.monthDay(),
    birthYear: col.count(),
    notes: col.text(),
    /** 1 to 27. */
    birthStar: col.count(),
    /** 1 to 12. */
    birthRasi: col.count(),
    /** 1 to 12, from Chithirai. */
    birthTamilMonth: col.count(),
    /** 1 to 30. */
    remembranceTithi: col.count(),
    remembranceTamilMonth: col.count(),
    diedOn: col.day(),
  },
  {
    namesOthers: true,
    together: [
      ['birthStar', 'birthRasi'],
      ['remembranceTithi', 'remembranceTamilMonth', 'diedOn'],
    ],
    alike: ['name', 'village'],
    indexes: (t) => [
      liveIndex('people_name', t.name, t.id),
      liveIndex('people_birthday', t.birthday),
      sparseIndex('people_rasi', t.birthRasi, t.birthStar),
      sparseIndex('people_star', t.birthStar),
    ],
  },
);

export const personLinks = recordTable(
  'personLinks',
  {
    personId: col.ref(people).notNull(),
    otherId: col.ref(people).notNull(),
    /** What the other is to the person. With `same`, the other was merged into the person. */
    kind: col.choice(['spouse', 'parent', 'sibling', 'same']).notNull(),
    /** With `same`: the other's details that were cleared on the merged person, as names with commas between. */
    hidden: col.code(200),
  },
  { indexes: (t) => [liveIndex('personLinks_person', t.personId), liveIndex('personLinks_other', t.otherId)] },
);

/** Every person's merged set and its place in lists, for SQL to group and sort by. */
export const personRoots = derived(
  sqliteTable(
    'personRoots',
    {
      id: text().primaryKey(),
      rootId: text().notNull(),
      /** A root that is not deleted. */
      listed: integer({ mode: 'boolean' }).notNull(),
      sortName: text().notNull(),
      village: text().notNull(),
      /** The same for Melur and மேலூர். */
      villageSound: text().notNull(),
    },
    (t) => [
      index('personRoots_name').on(t.listed, t.sortName, t.id),
      index('personRoots_listed')
        .on(t.id, t.sortName)
        .where(sql`"listed" = 1`),
      index('personRoots_root').on(t.rootId, t.id),
      index('personRoots_merged')
        .on(t.id)
        .where(sql`"id" <> "rootId"`),
    ],
  ),
);

/** The keys of `rules/names` under which each root is found. */
export const personKeys = derived(
  sqliteTable(
    'personKeys',
    {
      key: text().notNull(),
      rootId: text().notNull(),
      /** Which detail gave the key: see `FIELD` in services/people/keys.ts. */
      field: integer().notNull(),
    },
    (t) => [index('personKeys_key').on(t.field, t.key, t.rootId), index('personKeys_root').on(t.rootId)],
  ),
);
