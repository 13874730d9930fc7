import Papa from 'papaparse';

import { MAX_IMPORT_ROWS } from '@/constants/limits';
import { HEADING_ROWS, IMPORT_TARGETS, recogniseColumns } from '@/rules/importing/columns';
import { Refusal } from '@/utils/refusal';

import { refuseIfTooLarge } from './limits';

/** Room for the title lines and the headings. */
const TOP_LENGTH = 20_000;

/** The separator under which most headings are known. Counting separators is misled by titles and by 1,00,001. */
function separatorOf(text: string) {
  let best = { delimiter: '', score: 0 };
  for (const delimiter of ['\t', ';', '|', ',']) {
    const { data } = Papa.parse<string[]>(text.slice(0, TOP_LENGTH), { delimiter, preview: HEADING_ROWS });
    for (const target of IMPORT_TARGETS) {
      const { score, headingRow } = recogniseColumns(data, target);
      const parted = score + Number((data[headingRow]?.length ?? 0) > 1);
      if (parted > best.score) best = { delimiter, score: parted };
    }
  }
  return best.delimiter || Papa.parse(text.slice(0, TOP_LENGTH), { skipEmptyLines: true }).meta.delimiter;
}

export function readCsv(bytes: Uint8Array): string[][] {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\ufffd') || text.includes('\0')) throw new Refusal('importing.notText');
  const delimiter = separatorOf(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_IMPORT_ROWS + 1 });
  refuseIfTooLarge({ rows: data.length });
  // A stray quotation mark swallows the rows after it, and two ditto marks the rows between them.
  const broken =
    errors.find(({ type }) => type === 'Quotes')?.row ??
    data.findIndex((row) =>
      row.some((cell) => cell[0] === delimiter && cell.includes('\n') && cell.endsWith(delimiter)),
    );
  if (broken >= 0) throw new Refusal('importing.strayQuote', { values: { line: broken + 1 } });
  return data;
}
