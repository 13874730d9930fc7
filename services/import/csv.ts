import Papa from 'papaparse';

import { HEADING_ROWS, IMPORT_TARGETS, recogniseColumns } from '@/rules/importing/columns';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { refuseIfTooLarge } from './limits';

/** Room for the title lines and the headings. */
const TOP_LENGTH = 20_000;
export const SHARED_CELLS = 20_000;

/** The separator under which most headings are known. Counting separators is misled by titles and by 1,00,001. */
function separatorOf(text: string) {
  const top = text.slice(0, TOP_LENGTH);
  let best = { delimiter: '', score: 0 };
  for (const delimiter of ['\t', ';', '~|~', '|', '~', ','].filter((each) => top.includes(each))) {
    const { data } = Papa.parse<string[]>(top, { delimiter, preview: HEADING_ROWS });
    for (const target of IMPORT_TARGETS) {
      const { score, headingRow } = recogniseColumns(data, target);
      const parted = score + Number((data[headingRow]?.length ?? 0) > 1);
      if (parted > best.score) best = { delimiter, score: parted };
    }
  }
  return best.delimiter || Papa.parse(top, { skipEmptyLines: true }).meta.delimiter;
}

export function readCsv(text: string): string[][] {
  const delimiter = separatorOf(text);
  const rows: string[][] = [];
  // Dates, villages and categories repeat, and each is kept once.
  const shared = remembered((cell: string) => cell, SHARED_CELLS);
  let cells = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) cells++;
  refuseIfTooLarge({ cells });
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Its fast mode would split all the lines at once, however many there are.
    fastMode: false,
    step({ data: row, errors }) {
      refuseIfTooLarge({ rows: rows.push(row.map(shared)) });
      // A stray quotation mark swallows the rows after it, and two ditto marks the rows between them.
      const broken =
        errors.some(({ type }) => type === 'Quotes') ||
        row.some((cell) => cell[0] === delimiter && cell.includes('\n') && cell.endsWith(delimiter));
      if (broken) throw new Refusal('importing.strayQuote', { values: { line: rows.length } });
    },
  });
  return rows;
}
