import type { Sheet } from '@/types/importing';

import { hasContent, type Cells, type FileRow } from './cells';
import { AMOUNT_FIELDS, WORDED_FIELDS, type Columns } from './columns';
import { hasKey, withoutTotals, type Layout, type NumberedRow } from './totalRows';

const DITTO = /^\s*(?:["“”〃]|''|,,|-\s?do\s?-|ditto|மேற்படி|௸)\s*$/i;
/** One gift or payment, however many rows its cell spans. */
const COUNTED_ONCE: Columns = [...AMOUNT_FIELDS, 'item', 'goldGrams', 'goldPavun'];

function withMergedCellsFilled({ rows, merged = [] }: Sheet, headingRow: number, columns: Columns) {
  const filled = [...rows];
  for (const { column, first, last } of merged) {
    if (first <= headingRow || !columns[column] || COUNTED_ONCE.includes(columns[column])) continue;
    for (let index = first + 1; index <= Math.min(last, rows.length - 1); index++)
      if (rows[index]!.some(hasContent))
        filled[index] = Object.assign([...filled[index]!], { [column]: rows[first]![column] ?? '' });
  }
  return filled;
}

/** The rows that hold records: not the titles, headings, empty rows or totals. Ditto marks are filled in. */
export function bodyOf(sheet: Sheet, headingRow: number, layout: Layout, cells: Cells) {
  const { columns, key } = layout;
  const all = withMergedCellsFilled(sheet, headingRow, columns);
  const headings = all[headingRow];
  // A note or an item may be any text at all.
  const free = columns.map((field) => field === 'note' || field === 'notes' || field === 'item');
  const isDitto = (cell: string, at: number) => !free[at] && DITTO.test(cell);

  const body: NumberedRow[] = [];
  let above: FileRow | undefined;
  for (let index = headingRow + 1; index < all.length; index++) {
    const written = all[index]!;
    if (!written.some(hasContent) || headings?.every((heading, at) => heading.trim() === (written[at] ?? '').trim()))
      continue;
    const row: FileRow =
      above && written.some(isDitto)
        ? written.map((cell, at) => (isDitto(cell, at) ? (above![at] ?? '') : cell))
        : written;
    if (hasKey(cells, row, key) || !cells.text(row, key)) above = row;
    body.push({ row, line: index + 1 });
  }

  // A statement has the card's number above its rows, and the bank's notices below them.
  const isRecord = ({ row }: NumberedRow) =>
    key !== 'date' || hasKey(cells, row, key) || AMOUNT_FIELDS.some((field) => cells.filled(row, field!));
  const found = withoutTotals(
    body.slice(Math.max(0, body.findIndex(isRecord)), body.findLastIndex(isRecord) + 1 || undefined),
    layout,
    cells,
  );

  // A cash book gives each day's date once. A figure with no word beside it may be a total, and stays undated.
  let undated = 0;
  const datePlace = key === 'date' ? columns.indexOf(key) : -1;
  for (let index = 1; datePlace >= 0 && index < found.records.length; index++) {
    const before = found.records[index - 1]!.row;
    const each = found.records[index]!;
    if (cells.text(each.row, key) || !hasKey(cells, before, key)) continue;
    if (WORDED_FIELDS.every((field) => cells.all(each.row, field).length === 0)) continue;
    each.row = Object.assign([...each.row], { [datePlace]: before[datePlace] });
    undated++;
  }
  return { ...found, undated };
}
