import type { MoiDirection, MoneyKind } from '@/schema';
import type { DateOrder, ImportTarget, Problem, Records, Sheet } from '@/types/importing';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { formatNumber } from '../money';
import { bodyOf } from './body';
import { cellReader, type FileRow, type Household } from './cells';
import { missingFields, recogniseColumns, type Columns } from './columns';
import { misfitCheck, unreadAmounts } from './misfits';
import { moiRows } from './moiRows';
import { personRows } from './peopleRows';
import { signsOf, transactionRows } from './transactionRows';
import { dateOrderOf } from './writtenDate';

/** What the user has corrected. The rest is worked out from the file. */
export interface Corrections {
  sheet?: number;
  columns?: Columns;
  dateOrder?: DateOrder;
  unmarked?: MoneyKind;
  direction?: MoiDirection;
}

/** The first sheet that has the needed headings. */
const likeliestSheet = (sheets: readonly Sheet[], target: ImportTarget) =>
  Math.max(
    0,
    sheets.findIndex(({ rows }) => missingFields(target, recogniseColumns(rows, target).columns).length === 0),
  );

/** A file's records, its unreadable rows, and each choice that was made in reading it. */
export function readSheet(sheets: readonly Sheet[], target: ImportTarget, home: Household, chosen: Corrections = {}) {
  const sheet = chosen.sheet ?? likeliestSheet(sheets, target);
  const all = sheets[sheet]?.rows ?? [];
  const { headingRow, columns: recognised } = recogniseColumns(all, target);
  const columns = chosen.columns ?? recognised;
  const headings = all[headingRow] ?? columns.map(() => '');
  const missing = missingFields(target, columns);

  const datePlace = columns.findIndex((field) => field === 'date' || field === 'birthday');
  const dates = dateOrderOf(new Set(datePlace < 0 ? [] : all.map((row) => row[datePlace] ?? '')));
  const dateOrder = chosen.dateOrder ?? dates.order;

  const cells = cellReader(columns, headings, dateOrder, home);
  const key = target === 'transactions' ? 'date' : 'name';
  const { rows, lines, doubtfulLines, wrongTotal, undated } = bodyOf(all, { headingRow, columns, key }, cells);
  const checkCells = misfitCheck(columns, headings, key);
  const problems = doubtfulLines.map((line): Problem => ({ line, fault: { key: 'importing.doubtfulTotal' } }));

  function readAll<Item>(read: (row: FileRow, line: number) => Item[]) {
    return (missing.length > 0 ? [] : rows).flatMap((row, index) => {
      const line = lines[index]!;
      try {
        checkCells(row);
        return read(row, line);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        problems.push({ line, fault: error.fault });
        return [];
      }
    });
  }

  const signs = signsOf(cells, target === 'transactions' ? rows : []);
  const unmarked = (signs.unmarked && chosen.unmarked) || (signs.minus ? 'income' : 'expense');
  const { direction = 'received' } = chosen;
  const directed = (['direction', 'ours', 'host', 'received'] as const).some(cells.has);
  const records: Records =
    target === 'transactions'
      ? { target, records: readAll(transactionRows(cells, unmarked, signs)) }
      : target === 'moi'
        ? { target, records: readAll(moiRows(cells, direction)) }
        : { target, records: readAll(personRows(cells)) };

  const samples = columns.map((_, at) => rows.find((row) => row[at]?.trim())?.[at]?.trim() ?? '');
  const cautions: Phrase[] = (target === 'people' ? [] : unreadAmounts(columns, headings, samples, cells)).map(
    (column) => ({ key: 'importing.unreadAmounts', values: { column } }),
  );
  if (wrongTotal) {
    const values = { stated: formatNumber(wrongTotal.stated), added: formatNumber(wrongTotal.added) };
    cautions.push({ key: 'importing.wrongTotal', values });
  }
  if (undated > 0) cautions.push({ key: 'importing.undated', values: { number: formatNumber(undated) } });

  return {
    ...records,
    problems: problems.sort((a, b) => a.line - b.line),
    sheet,
    headings,
    columns,
    /** Each column's first filled cell. */
    samples,
    /** Needed fields that no column gives. While there are any, nothing is read. */
    missing,
    dateOrder,
    doubtfulDate: dates.doubtful,
    /** What amounts were taken for where the file does not say. */
    unmarked: signs.unmarked ? unmarked : undefined,
    /** The same for dated moi, which makes its own functions. */
    direction: target === 'moi' && cells.has('date') && !directed ? direction : undefined,
    /** What the user should check before importing. */
    cautions: missing.length > 0 ? [] : cautions,
  };
}

export type Reading = ReturnType<typeof readSheet>;
