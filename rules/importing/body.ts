import { compare, sum } from '../decimal';
import type { Cells, FileRow } from './cells';
import { AMOUNT_FIELDS, WORDED_FIELDS, type Columns, type ImportField } from './columns';
import { isSumLabel, isTotalLabel } from './vocabulary';

const DITTO = /^\s*(?:["“”〃]|''|,,|-\s?do\s?-|ditto|மேற்படி|௸)\s*$/i;
export const hasContent = (cell: string) => /[^\s\-=_*\u200b\ufeff]/.test(cell);

interface Layout {
  headingRow: number;
  columns: Columns;
  /** What every record has and a row of totals lacks. */
  key: 'name' | 'date';
}

/** The rows that hold records: not the titles, headings, empty rows or totals. Ditto marks are filled in. */
export function bodyOf(all: readonly string[][], { headingRow, columns, key }: Layout, cells: Cells) {
  const headings = all[headingRow];
  const keyed = (row: FileRow) => {
    const cell = cells.text(row, key);
    return key === 'date' ? cells.dayOf(cell) !== null : /[^\d\s.,-]/.test(cell) && !isTotalLabel(cell);
  };
  const labelledTotal = (row: FileRow) => row.some((cell) => isTotalLabel(cell.trim()));
  // A note or an item may be any text at all.
  const free = columns.map((field) => field === 'note' || field === 'notes' || field === 'item');
  const isDitto = (cell: string, at: number) => !free[at] && DITTO.test(cell);

  const amountIn = (row: FileRow, field: ImportField) => {
    const money = cells.moneyOf(cells.text(row, field));
    return money && `${money.sign === '-' ? '-' : ''}${money.amount}`;
  };
  /** Each figure of a row of totals, beside what the given rows add up to. */
  const totalsIn = (foot: FileRow, parts: readonly FileRow[]) =>
    columns.flatMap((field) => {
      const stated = field && AMOUNT_FIELDS.includes(field) && amountIn(foot, field);
      return stated ? [{ stated, added: sum(parts.map((row) => amountIn(row, field) ?? '0')) }] : [];
    });
  const differs = ({ stated, added }: { stated: string; added: string }) => compare(stated, added) !== 0;

  const rows: FileRow[] = [];
  const lines: number[] = [];
  const totalRows: FileRow[] = [];
  const doubtfulLines: number[] = [];
  const lastIndex = all.findLastIndex((row) => row.some(hasContent));
  let pageStart = 0;

  // "Total Gas Agency" may be a name, so such a row must be at the foot or be borne out by its figure.
  const surelyTotal = (row: FileRow, index: number) =>
    index === lastIndex ||
    row.some((cell) => isSumLabel(cell.trim())) ||
    !totalsIn(row, rows.slice(pageStart)).some(differs);

  for (let index = headingRow + 1; index < all.length; index++) {
    const row = all[index]!;
    if (!row.some(hasContent) || headings?.every((heading, at) => heading.trim() === (row[at] ?? '').trim())) continue;
    if (!keyed(row) && labelledTotal(row)) {
      if (surelyTotal(row, index)) totalRows.push(row);
      else doubtfulLines.push(index + 1);
      pageStart = rows.length;
      continue;
    }
    const above = rows.at(-1);
    rows.push(above && row.some(isDitto) ? row.map((cell, at) => (isDitto(cell, at) ? (above[at] ?? '') : cell)) : row);
    lines.push(index + 1);
  }

  // A foot that has no label, or has a date beside its label, is known by its sum.
  const last = rows.at(-1);
  const sums = last && (!cells.text(last, key) || labelledTotal(last)) ? totalsIn(last, rows.slice(0, -1)) : [];
  const onlyFigures = last?.every(
    (cell, at) => !hasContent(cell) || !columns[at] || AMOUNT_FIELDS.includes(columns[at]),
  );
  if (sums.length > 0 && !sums.some(differs) && (onlyFigures || labelledTotal(last!))) {
    rows.pop();
    lines.pop();
  }

  // Among several totals, the last may be only the last page's or village's.
  const wrongTotal = totalRows.length === 1 ? totalsIn(totalRows[0]!, rows).find(differs) : undefined;

  // A cash book gives each day's date once. A figure with no word beside it may be a total, and stays undated.
  let undated = 0;
  const datePlace = key === 'date' ? columns.indexOf(key) : -1;
  for (let index = 1; datePlace >= 0 && index < rows.length; index++) {
    const [above, row] = [rows[index - 1]!, rows[index]!];
    if (cells.text(row, key) || !keyed(above) || !WORDED_FIELDS.some((field) => cells.text(row, field))) continue;
    rows[index] = Object.assign([...row], { [datePlace]: above[datePlace] });
    undated++;
  }
  return { rows, lines, doubtfulLines, wrongTotal, undated };
}
