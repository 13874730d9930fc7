import { MAX_IMPORT_CELLS, MAX_IMPORT_MB, MAX_IMPORT_ROWS, MAX_UNPACKED_MB } from '@/constants/limits';
import { HEADING_ROWS } from '@/rules/importing/columns';
import { formatNumber } from '@/rules/money';
import { Refusal } from '@/utils/refusal';

/** Titles, headings and totals come on top of the records. */
const MOST_ROWS = MAX_IMPORT_ROWS + HEADING_ROWS;

export function refuseIfTooLarge({ bytes = 0, unpacked = 0, rows = 0, cells = 0 }) {
  const heavy = bytes > MAX_IMPORT_MB * 2 ** 20 || unpacked > MAX_UNPACKED_MB * 2 ** 20;
  if (heavy || rows > MOST_ROWS || cells > MAX_IMPORT_CELLS) {
    const values = {
      size: MAX_IMPORT_MB,
      unpacked: MAX_UNPACKED_MB,
      rows: formatNumber(MAX_IMPORT_ROWS),
      cells: formatNumber(MAX_IMPORT_CELLS),
    };
    throw new Refusal('importing.tooLarge', { values });
  }
}
