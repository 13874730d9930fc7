// Rows and columns that do not fit the headings. Read as they stand, they would give wrong amounts or lose some.
import { Refusal } from '@/utils/refusal';

import { hasContent, type Cells, type FileRow } from './cells';
import { AMOUNT_FIELDS, type Columns, type ImportField } from './columns';
import { bare } from './vocabulary';

/** Headings over figures that are rightly left out. */
export const NO_AMOUNTS =
  /#|balance|இருப்பு|மீதி|எண்|வரிசை|வயது|\b(?:s?l?no|number|id|ref|year|page|bal|chq|cheque|points?|qty|quantity|age|code|pin|pincode)\b/i;

/**
 * Refuses a row in which an unquoted 1,001 has become two cells, that has more cells than there are headings, or that
 * holds a second record, as when a notebook's facing pages are typed side by side.
 */
export function misfitCheck(columns: Columns, headings: FileRow, key: ImportField) {
  const amounts = columns.flatMap((field, index) => (AMOUNT_FIELDS.includes(field) ? [index] : []));
  const keyHeading = bare(headings[columns.indexOf(key)] ?? '');
  const keys = headings.flatMap((heading, at) => (keyHeading && bare(heading) === keyHeading ? [at] : []));
  // Two such columns together are a name in two scripts.
  const otherLists = keys.slice(1).filter((at) => !keys.includes(at - 1));
  return (row: FileRow) => {
    if (otherLists.some((at) => hasContent(row[at] ?? ''))) throw new Refusal('importing.sideBySide');
    const long = row.length > headings.length;
    const rest = long ? /^\d{2,3}(?:$|[./])/ : /^0\d\d?(?:\.\d+)?(?:\/-)?$/;
    const split = amounts.some((at) => rest.test(row[at + 1] ?? '') && /^\D*\d{1,3}$/.test(row[at]!));
    if (split || (long && row.slice(headings.length).some(hasContent))) throw new Refusal('importing.extraCells');
  };
}

/** The headings of columns that are left out though they seem to hold money. */
export const unreadAmounts = (columns: Columns, headings: FileRow, samples: FileRow, cells: Cells) =>
  headings.filter(
    (heading, at) =>
      !columns[at] &&
      heading.trim() &&
      !NO_AMOUNTS.test(heading) &&
      samples[at] !== '1' &&
      !columns.some(
        (field, other) =>
          AMOUNT_FIELDS.includes(field) && samples[other] === samples[at] && heading.includes(headings[other]!),
      ) &&
      cells.moneyOf(samples[at] ?? ''),
  );
