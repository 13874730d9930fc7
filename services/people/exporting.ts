import { and, eq, exists, ne } from 'drizzle-orm';

import { ALMANAC_FIELDS, isAlmanacField } from '@/rules/importing/almanacFields';
import { people, personLinks, personRoots } from '@/schema';
import { idsOf } from '@/services/db/follow';
import type { ExportHooks } from '@/services/export/hooks';

import { distinctSets, mergedSets } from './identity';

const TELLING_DETAILS = ['name', 'initial', 'village', 'kinName'] as const;

/** Merged people are one person. */
export const peopleExport: ExportHooks<typeof people> = {
  sharesTitles: true,
  narrowed: ({ db }) => ({
    where: exists(
      db
        .select()
        .from(personRoots)
        .where(and(eq(personRoots.id, people.id), eq(personRoots.listed, true))),
    ),
  }),
  shown: async (reader, rows) => (await distinctSets(reader, idsOf(rows))).map(({ person }) => person),
  valueWord: (field, value) => (isAlmanacField(field) ? ALMANAC_FIELDS[field].nameOf(+value) : undefined),
  // A record's own person is written with all that tells namesakes apart, so that an import finds them again.
  async columnsFor(reader, { name }, ids) {
    if (name !== 'personId') return undefined;
    const sets = await mergedSets(reader, ids);
    return {
      headings: TELLING_DETAILS.map((detail) => ({ key: `exporting.of_${detail}` })),
      cells: (id) => TELLING_DETAILS.map((detail) => sets.get(id)?.person[detail]),
    };
  },
};

export const familyExport: ExportHooks<typeof personLinks> = {
  narrowed: () => ({ where: ne(personLinks.kind, 'same') }),
};
