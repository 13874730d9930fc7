// Rows that add up other rows. Taken for records, they would double the money.
import { fromThousandths } from '../decimal';
import { hasContent, type Cells, type FileRow } from './cells';
import { AMOUNT_FIELDS, type Columns } from './columns';
import { isSumLabel, isTotalLabel } from './vocabulary';
import { thousandthsOf } from './writtenMoney';

export interface NumberedRow {
  row: FileRow;
  line: number;
}

export interface Layout {
  columns: Columns;
  /** What every record has and a row of totals lacks. */
  key: 'name' | 'date';
  /** Lines that the user says are records, whatever they add up to. */
  keptLines?: number[];
}

const TOTAL_WORD = /total|\b(?:tot|ttl|overall|mott?h?am)\b|மொத்த|கூட்டு|கூடுதல்|டோட்டல்/i;
/** A column that this share of the other rows fill is one that a record is expected to fill. */
const USUAL = 0.9;

/** A row with its own kind and category, as in an export, is a record whatever its words. */
export const isFiled = (cells: Cells, row: FileRow) => !!(cells.filled(row, 'category') && cells.text(row, 'kind'));

export function hasKey(cells: Cells, row: FileRow, key: Layout['key']) {
  const cell = cells.text(row, key);
  return key === 'date' ? cells.dayOf(cell) !== null : /[^\d\s.,-]/.test(cell) && !isTotalLabel(cell);
}

/** Counts the ways in which a row stands out from the rest. Two make it no record, if it also equals their sum. */
function oddnessIn(body: readonly NumberedRow[], columns: Columns, amounts: number[]) {
  let filled: number[] | undefined;
  const numbered = (at: number) => [0, 1].every((index) => parseInt(body[index]?.row[at] ?? '', 10) === index + 1);
  const serial = columns.findIndex((field, at) => !field && numbered(at));
  return (index: number) => {
    filled ??= columns.map((_, at) => body.reduce((all, { row }) => all + Number(hasContent(row[at] ?? '')), 0));
    const { row, line } = body[index]!;
    const blank = (at: number) => !hasContent(row[at] ?? '');
    if (serial >= 0 && /^\s*\d/.test(row[serial] ?? '')) return 0;
    if (columns.every((field, at) => !field || amounts.includes(at) || blank(at))) return 2;
    const lacking = filled.filter(
      (count, at) => blank(at) && !amounts.includes(at) && count >= Math.floor((body.length - 1) * USUAL) && count > 1,
    );
    const setApart = body[index + 1]?.line !== line + 1;
    return lacking.length + Number(setApart) + (serial >= 0 ? 2 : 0);
  };
}

/** Parts a file's records from its totals, which are known by their label or by their sum and their look. */
export function withoutTotals(body: readonly NumberedRow[], { columns, key, keptLines = [] }: Layout, cells: Cells) {
  const amounts = columns.flatMap((field, at) => (AMOUNT_FIELDS.includes(field) || field === 'item' ? [at] : []));
  const figuresIn = (row: FileRow) =>
    amounts.map((at) => thousandthsOf(cells.moneyOf(cells.text(row, columns[at]!))) ?? 0);
  const allFigures = body.map(({ row }) => figuresIn(row));
  const isHalfOfAll = (figures: number[]) =>
    figures.every((figure, at) => !figure || figure * 2 === allFigures.reduce((all, each) => all + each[at]!, 0));
  const tally = () => ({ rows: 0, sums: amounts.map(() => 0) });
  const addsUp = (figures: number[], { rows, sums }: ReturnType<typeof tally>, fewestRows: number) =>
    rows >= fewestRows && figures.some(Boolean) && figures.every((figure, at) => !figure || figure === sums[at]);
  const oddnessOf = oddnessIn(body, columns, amounts);
  const hasTotalWord = (row: FileRow) => row.some((cell) => TOTAL_WORD.test(cell));
  const mayBeTotal = ({ row, line }: NumberedRow) =>
    !isFiled(cells, row) && !cells.text(row, 'ours') && !keptLines.includes(line);

  const records: NumberedRow[] = [];
  const labelled: number[][] = [];
  const found = { summed: [] as NumberedRow[], doubtful: [] as NumberedRow[], kept: [] as NumberedRow[] };
  const whole = tally();
  let page = tally();
  const isSum = (figures: number[], fewestRows: number) =>
    addsUp(figures, page, fewestRows) || addsUp(figures, whole, fewestRows);

  function verdictOn(index: number, figures: number[]) {
    const { row } = body[index]!;
    const last = index === body.length - 1;
    const keyed = hasKey(cells, row, key);
    if (!keyed && row.some((cell) => isTotalLabel(cell.trim()))) {
      // "Total Gas Agency" may be a name, so such a row must be at the foot or be borne out by its figure.
      const sure = last || isSum(figures, 1) || row.some((cell) => isSumLabel(cell.trim())) || !figures.some(Boolean);
      return sure ? 'labelled' : 'doubtful';
    }
    if (!figures.some(Boolean) || !mayBeTotal(body[index]!)) return undefined;
    // A sheet may also keep its total on top.
    if (index === 0 && body.length > 2 && isHalfOfAll(figures) && (hasTotalWord(row) || oddnessOf(0) >= 2))
      return 'summed';
    if (isSum(figures, 1) && hasTotalWord(row)) return 'summed';
    if (isSum(figures, 2) || (isSum(figures, 1) && found.summed.length > 0))
      return oddnessOf(index) >= 2 ? 'summed' : last && key === 'name' ? 'kept' : undefined;
    return (key === 'name' || !keyed) && hasTotalWord(row) && oddnessOf(index) > 0 ? 'doubtful' : undefined;
  }

  body.forEach((each, index) => {
    const figures = allFigures[index]!;
    const verdict = verdictOn(index, figures);
    if (verdict === 'labelled') labelled.push(figures);
    else if (verdict) found[verdict].push(each);
    if (verdict && verdict !== 'kept') return void (page = tally());
    records.push(each);
    for (const running of [page, whole]) {
      running.rows++;
      figures.forEach((figure, at) => (running.sums[at]! += figure));
    }
  });

  // Among several totals, the last may be only the last page's or village's.
  const [stated = []] = labelled.length === 1 ? labelled : [];
  const wrong = stated.findIndex((figure, at) => figure && figure !== whole.sums[at]);
  const decimal = (figures: number[]) => fromThousandths(String(figures[wrong]));
  return {
    records,
    ...found,
    wrongTotal: wrong < 0 ? undefined : { stated: decimal(stated), added: decimal(whole.sums) },
  };
}
