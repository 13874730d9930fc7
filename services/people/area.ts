import { people, personLinks } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { bringBack, remove } from '@/services/db/records';

import { birthdayAgenda } from './birthdays';
import { familyExport, peopleExport } from './exporting';
import { linkLines } from './family';
import { peopleById, personCard, samePeople } from './identity';
import { keyFollowers } from './keys';
import { writeMerge } from './merge';

export const peopleArea: Area = {
  followers: keyFollowers,
  agenda: birthdayAgenda,
  records: [
    recordKind(people, {
      label: 'common.people',
      searchable: true,
      lines: (_, rows) =>
        rows.map((row) => ({
          id: row.id,
          icon: 'person',
          tone: 'info',
          title: personCard(row).fullName,
          detail: [row.village, row.kinName],
          link: { screen: 'Person', params: { id: row.id } },
        })),
      // A merged person goes and comes back whole, or the duplicate would take their place in the list.
      guard: async (tx, { id }, action) =>
        (action === 'delete' ? remove : bringBack)(tx, people, await samePeople(tx, id)),
      roots: async (reader, ids) => new Map([...(await peopleById(reader, ids))].map(([id, root]) => [id, root.id])),
      join: (tx, keepId, otherId) => writeMerge(tx, { keepId, otherId }),
      exporting: peopleExport,
    }),
    recordKind(personLinks, { label: 'people.family', lines: linkLines, exporting: familyExport }),
  ],
};
