import { nameOf, recordTables } from '@/schema';

import { exportedFields } from './columns';
import { choiceWord, headingOf, listTitle } from './words';

test('every table, column and choice has its words in both languages', () => {
  const lacking = recordTables
    .filter((table) => exportedFields(table).length > 0)
    .flatMap((table) => {
      const words = exportedFields(table).flatMap(({ name, kind, rule }) => [
        headingOf(table, name),
        ...(kind === 'choice' ? rule().options.map((value) => choiceWord(value, table)) : []),
      ]);
      return [listTitle(table), ...words]
        .filter((word) => typeof word === 'string')
        .map((word) => `${nameOf(table)} ${word}`);
    });
  expect(lacking).toEqual([]);
});

test.each(['ta', 'en'])('no two columns of a table have one heading in %s', (lang) => {
  const repeated = recordTables.flatMap((table) => {
    const headings = exportedFields(table).map(({ name }) => `${nameOf(table)} ${headingOf(table, name)[lang]}`);
    return headings.filter((heading, at) => headings.indexOf(heading) < at);
  });
  expect(repeated).toEqual([]);
});
