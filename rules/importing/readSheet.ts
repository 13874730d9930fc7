import { texts } from '@/locales';
import type { MoiDirection, MoneyKind } from '@/schema';
import type { DateOrder, ImportTarget, Problem, Records, Sheet } from '@/types/importing';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { formatNumber } from '../money';
import { shortened, tidyLine } from '../text';
import { bodyOf } from './body';
import { columnsByContent } from './byContent';
import { cellReader, hasContent, isNothing, type FileRow, type Household } from './cells';
import { AMOUNT_FIELDS, labelOf, missingFields, recogniseColumns, type Columns } from './columns';
import { misfitCheck, unreadAmounts } from './misfits';
import { moiRows } from './moiRows';
import { personRows } from './peopleRows';
import { signsOf } from './signs';
import type { NumberedRow } from './totalRows';
import { transactionRows } from './transactionRows';
import { withLegsJoined } from './transfers';
import { dateOrderOf } from './writtenDate';

/** What the user has corrected. The rest is worked out from the file. */
export interface Corrections {
  sheet?: number;
  columns?: Columns;
  dateOrder?: DateOrder;
  unmarked?: MoneyKind;
  direction?: MoiDirection;
  /** Records that were taken for totals. */
  keptLines?: number[];
}

/** The first sheet that has the needed headings. */
const likeliestSheet = (sheets: readonly Sheet[], target: ImportTarget) =>
  Math.max(
    0,
    sheets.findIndex(({ rows }) => missingFields(target, recogniseColumns(rows, target).columns).length === 0),
  );

/** Its loans and transfers would become income and spending. */
function refuseIfCashBook(headings: FileRow) {
  if (Object.values(texts.money!.notMoved!).some((heading) => headings.includes(heading)))
    throw new Refusal('importing.cashBookFile');
}

const quoted = ({ row, line }: NumberedRow) => ({ line, row: shortened(row.filter(hasContent).join(' · ')) });

/** A file's records, its unreadable rows, and each choice that was made in reading it. */
export function readSheet(sheets: readonly Sheet[], target: ImportTarget, home: Household, chosen: Corrections = {}) {
  const sheet = chosen.sheet ?? likeliestSheet(sheets, target);
  const all = sheets[sheet]!.rows;
  const { headingRow, columns: headed } = recogniseColumns(all, target);
  const headings = all[headingRow] ?? headed.map(() => '');
  refuseIfCashBook(headings);
  const below = all.slice(headingRow + 1);
  const columns = chosen.columns ?? columnsByContent(target, headed, headings, below, home);
  const missing = missingFields(target, columns);

  const datePlace = columns.findIndex((field) => field === 'date' || field === 'birthday');
  const dates = dateOrderOf(new Set(datePlace < 0 ? [] : below.map((row) => row[datePlace] ?? '')));
  const dateOrder = chosen.dateOrder ?? dates.order;

  const cells = cellReader(columns, headings, dateOrder, home);
  const key = target === 'transactions' ? 'date' : 'name';
  const body = bodyOf(sheets[sheet]!, headingRow, { columns, key, keptLines: chosen.keptLines }, cells);
  const rows = body.records.map(({ row }) => row);
  const checkCells = misfitCheck(columns, headings, key);
  const problems = body.doubtful.map(({ line }): Problem => ({ line, fault: { key: 'importing.doubtfulTotal' } }));

  function readAll<Item>(read: (row: FileRow, line: number) => Item[]) {
    const items: Item[] = [];
    for (const { row, line } of missing.length > 0 ? [] : body.records) {
      try {
        checkCells(row);
        items.push(...read(row, line));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        problems.push({ line, fault: error.fault });
      }
    }
    return items;
  }

  const signs = signsOf(cells, headings, target === 'transactions' ? rows : [], chosen.unmarked);
  const { direction = 'received' } = chosen;
  const directed = (['direction', 'ours', 'host', 'received'] as const).some(cells.has);

  function recordsOf(): Records {
    if (target === 'moi') return { target, records: readAll(moiRows(cells, direction)) };
    if (target === 'people') return { target, records: readAll(personRows(cells)) };
    const read = readAll(transactionRows(cells, rows, signs));
    const records = cells.has('payLater') ? read : withLegsJoined(read);
    const namesAccounts = cells.has('payLater') || records.some(({ account }) => account);
    return { target, records, statement: signs.statement, namesAccounts };
  }
  const records = recordsOf();

  const isFilled = (cell = '') => hasContent(cell) && !isNothing(cell.trim());
  const samples = columns.map((_, at) => rows.find((row) => isFilled(row[at]))?.[at]?.trim() ?? '');
  const titleOf = (at: number): Phrase =>
    shortened(tidyLine(headings[at] ?? '')) || { key: 'importing.columnNumber', values: { number: at + 1 } };

  const cautions: Phrase[] = (target === 'people' ? [] : unreadAmounts(columns, headings, samples, cells)).map(
    (column) => ({ key: 'importing.unreadAmounts', values: { column } }),
  );
  for (const [at, field] of chosen.columns ? [] : columns.entries())
    if (field && !headed[at] && (field === key || AMOUNT_FIELDS.includes(field)))
      cautions.push({ key: 'importing.guessed', values: { heading: titleOf(at), column: labelOf(field) } });
  if (body.wrongTotal) {
    const values = { stated: formatNumber(body.wrongTotal.stated), added: formatNumber(body.wrongTotal.added) };
    cautions.push({ key: 'importing.wrongTotal', values });
  }
  for (const row of body.kept) cautions.push({ key: 'importing.keptSum', values: quoted(row) });
  if (body.undated > 0) cautions.push({ key: 'importing.undated', values: { number: formatNumber(body.undated) } });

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
    /** The filled columns that are not read. */
    leftOut: columns.flatMap((field, at) => (!field && samples[at] ? [titleOf(at)] : [])),
    /** Rows that are left out as totals, though no known label calls them so. */
    totalRows: body.summed.map(quoted),
    dateOrder,
    doubtfulDate: dates.doubtful,
    /** What amounts were taken for where the file does not say. */
    unmarked: signs.unmarked,
    /** The same for dated moi, which makes its own functions. */
    direction: target === 'moi' && cells.has('date') && !directed ? direction : undefined,
    /** What the user should check before importing. */
    cautions: missing.length > 0 ? [] : cautions,
  };
}

export type Reading = ReturnType<typeof readSheet>;
