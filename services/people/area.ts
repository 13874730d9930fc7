import { people, personLinks } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { bringBack, remove } from '@/services/db/records';

import { birthdayAgenda } from './birthdays';
import { linkLines } from './family';
import { personCard, samePeople } from './identity';
import { keyFollowers } from './keys';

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
    }),
    recordKind(personLinks, { label: 'people.family', lines: linkLines }),
  ],
};
