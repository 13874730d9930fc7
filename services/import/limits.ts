import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from '@/constants/limits';
import { formatNumber } from '@/rules/money';
import { Refusal } from '@/utils/refusal';

/** Empty ones too: a sheet is held as a full grid, out to its furthest cell. */
const MAX_CELLS = 30_000_000;

export function refuseIfTooLarge({ bytes = 0, rows = 0, cells = 0 }) {
  if (bytes > MAX_IMPORT_MB * 2 ** 20 || rows > MAX_IMPORT_ROWS || cells > MAX_CELLS)
    throw new Refusal('importing.tooLarge', { values: { size: MAX_IMPORT_MB, rows: formatNumber(MAX_IMPORT_ROWS) } });
}
