// What each column's cells hold, whatever its heading says.
import { westernDigits } from '../text';
import { isNothing, type FileRow, type Household } from './cells';
import type { Columns, ImportField } from './columns';
import { yesOrNo } from './vocabulary';
import { readDate } from './writtenDate';
import { readMoney } from './writtenMoney';

export interface Column {
  at: number;
  heading: string;
  field: ImportField | null;
  /** Its first filled cells. */
  cells: string[];
  /** The share of rows that fill it. */
  fill: number;
  holds: 'nothing' | 'dates' | 'phones' | 'serials' | 'figures' | 'codes' | 'words';
}

const SAMPLED = 60;
const LONGEST_FIGURE = 40;

export const shareOf = (cells: readonly string[], test: (cell: string, index: number) => unknown) =>
  cells.filter(test).length / (cells.length || 1);

const isPhone = (cell: string) =>
  /^'?(?:[+0]\d{7,14}|(?:91)?\d{10}|\d{8})(?:$|[:,;/])/.test(westernDigits(cell).replace(/[\s()-]/g, ''));

/** What programs write for themselves: references, times, links, true and false, and the labels of a phone book. */
const CODE = /^\P{L}*$|^(?=.*\d)[\w#.+-]+$|^\d+[:.]\d\d|^https?:|^\* |^(?:mobile|cell|home|work|main|other)$/iu;

function holdingOf(cells: string[], home: Household): Column['holds'] {
  const mostly = (test: (cell: string, index: number) => unknown) =>
    shareOf(cells, (cell, index) => cell.length <= LONGEST_FIGURE && /[\d௦-௯]/.test(cell) && test(cell, index)) > 0.5;
  const counts = (cell: string, index: number) => parseFloat(cell) === parseFloat(cells[index - 1] ?? '0') + 1;
  if (cells.length === 0) return 'nothing';
  if (mostly((cell) => Number.isNaN(+cell) && readDate(cell, 'dayFirst', home))) return 'dates';
  if (mostly((cell) => Number.isNaN(+cell) && readDate(cell, 'monthFirst', home))) return 'dates';
  if (mostly(isPhone)) return 'phones';
  if (mostly(counts)) return 'serials';
  if (mostly((cell) => readMoney(cell, home.currency))) return 'figures';
  return shareOf(cells, (cell) => CODE.test(cell) || yesOrNo(cell)) > 0.5 ? 'codes' : 'words';
}

export const contentsOf = (columns: Columns, headings: FileRow, rows: readonly FileRow[], home: Household) =>
  columns.map((field, at): Column => {
    const heading = headings[at]?.trim() ?? '';
    const cells: string[] = [];
    let seen = 0;
    while (seen < rows.length && cells.length < SAMPLED) {
      const cell = rows[seen++]![at]?.trim();
      if (cell && cell !== heading && !isNothing(cell)) cells.push(cell);
    }
    return { at, heading, field, cells, fill: cells.length / (seen || 1), holds: holdingOf(cells, home) };
  });
