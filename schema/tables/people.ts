import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';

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
  },
  (t) => [liveIndex('people_name', t.name, t.id), liveIndex('people_birthday', t.birthday)],
);

export const personLinks = recordTable(
  'personLinks',
  {
    personId: col.ref(people).notNull(),
    otherId: col.ref(people).notNull(),
    kind: col.choice(['spouse', 'parent', 'sibling', 'same']).notNull(),
  },
  (t) => [liveIndex('personLinks_person', t.personId), liveIndex('personLinks_other', t.otherId)],
);
