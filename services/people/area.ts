import { people } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { personCard } from './identity';

export const peopleArea: Area = {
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
    }),
  ],
};
