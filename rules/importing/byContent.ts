// Headings differ in every bank and app, so the cells under them have the last word on what a column is.
import type { ImportTarget } from '@/types/importing';

import { hasContent, type FileRow, type Household } from './cells';
import { AMOUNT_FIELDS, fieldOfWord, GATHERED_FIELDS, type Columns, type ImportField } from './columns';
import { contentsOf, shareOf, type Column } from './contents';
import { BALANCE, BANK_MARK, isTransferMark, kindNamedIn, markOf, namesAnAccount, outcomeOf } from './marks';
import { NO_AMOUNTS } from './misfits';
import { wordsOf, yesOrNo } from './vocabulary';
import { currencyIn } from './writtenMoney';

const FIRST_NAME = /^(?:first|given|முதல்)/i;
const WAY_OF_PAYING = /mode|method|card|via|முறை/i;

const filledAs = (all: Column[], field: ImportField) =>
  all.find((column) => column.field === field && column.holds !== 'nothing');

const unused = (all: Column[], ...kinds: Column['holds'][]) =>
  all.filter(({ field, holds }) => !field && kinds.includes(holds));

const unusedAmounts = (all: Column[]) =>
  unused(all, 'figures').filter(({ heading, cells }) => !NO_AMOUNTS.test(heading) && /[1-9௧-௯]/.test(cells.join()));

const variety = ({ cells }: Column) => new Set(cells).size;

function assign(all: Column[], column: Column | undefined, field: ImportField) {
  if (!column) return;
  if (!GATHERED_FIELDS.includes(field)) for (const other of all) if (other.field === field) other.field = null;
  column.field = field;
}

/** The column that tells income from expense: by marks, or by true and false under a heading such as "Income". */
function findMarks(all: Column[]) {
  function isMarks({ at, field, heading, cells, fill }: Column) {
    const marks = shareOf(cells, (cell) => markOf(cell) || isTransferMark(cell));
    // A balance has a Dr or Cr of its own.
    if (BALANCE.test(heading) || (BALANCE.test(all[at - 1]?.heading ?? '') && new Set(cells).size === 1 && fill === 1))
      return false;
    if (field === 'kind' || field === 'category') return marks >= (field === 'kind' ? 0.5 : 0.6);
    // "Credit" may also be the card that paid, and C "cleared".
    const otherwise = WAY_OF_PAYING.test(heading) || (fill === 1 && cells.every((cell) => /^c(redit)?$/i.test(cell)));
    return (!field || AMOUNT_FIELDS.includes(field)) && marks > 0.75 && !otherwise && !cells.some(namesAnAccount);
  }
  const isFlags = ({ field, heading, cells }: Column) =>
    field !== 'amount' && shareOf(cells, yesOrNo) === 1 && /income|expense|debit|credit|வரவ|செலவ/i.test(heading);

  const found = all.filter(isMarks);
  const marks =
    found.find(({ cells }) => shareOf(cells, (cell) => /^(?:[dc]r?\.?|debit|credit)$/i.test(cell)) === 1) ??
    found.find(({ field }) => field === 'kind') ??
    (filledAs(all, 'amount') && all.find(isFlags)) ??
    found[0];
  const headed = filledAs(all, 'kind');
  if (headed) headed.field = null;
  assign(all, marks, 'kind');
  // "Type" heads categories too, but a bank has none.
  if (headed?.holds === 'words' && !found.includes(headed) && !filledAs(all, 'category'))
    if (!BANK_MARK.test(marks?.cells[0] ?? filledAs(all, 'expense')?.heading ?? '')) assign(all, headed, 'category');
}

/** Two columns of figures that never share a row are the two sides of a statement, if a heading names either. */
function findSides(all: Column[], rows: readonly FileRow[]) {
  if (filledAs(all, 'income') && filledAs(all, 'expense')) return;
  const figures = [...all.filter(({ field }) => AMOUNT_FIELDS.includes(field)), ...unusedAmounts(all)];
  const has = (row: FileRow, { at }: Column) => /[1-9]/.test(row[at] ?? '');
  const named = figures.find(({ heading }) => kindNamedIn(heading));
  const kind = named && kindNamedIn(named.heading);
  if (!kind) return;
  const other = figures.find(
    (column) =>
      kindNamedIn(column.heading) !== kind &&
      (column.field !== 'amount' || kindNamedIn(column.heading)) &&
      rows.some((row) => has(row, column) && !has(row, named)) &&
      rows.filter((row) => has(row, column) !== has(row, named)).length >= rows.length * 0.75,
  );
  if (other || (!named.field && !filledAs(all, 'amount'))) assign(all, named, kind);
  assign(all, other, kind === 'income' ? 'expense' : 'income');
}

/** What was paid, and not the price of one, or the foreign amount that a card shows beside a few rows. */
function findAmountPaid(all: Column[], home: Household) {
  const amount = all.find(({ field }) => field === 'amount');
  if (!amount) return;
  const fillOf = ({ cells, fill }: Column) => fill * shareOf(cells, (cell) => /[1-9]/.test(cell));
  const others = unusedAmounts(all).filter(({ heading }) => /amount|amt|total|தொகை|மொத்த/i.test(heading));
  const fuller = others.find((other) => /price|விலை/i.test(amount.heading) || fillOf(other) > fillOf(amount));
  assign(all, fuller, 'amount');
  const currency = filledAs(all, 'currency');
  const foreign = fuller ? currency?.fill !== 1 : false;
  if (currency && others.length > 0 && (foreign || currencyIn((fuller ?? amount).heading, home.currency)))
    currency.field = null;
}

function findOnlyAmount(all: Column[]) {
  const [only, second] = unusedAmounts(all);
  const known = all.some(
    ({ field, holds }) => AMOUNT_FIELDS.includes(field) || (field === 'item' && holds === 'figures'),
  );
  if (!known && !second) assign(all, only, 'amount');
}

const findByCells = (all: Column[], field: ImportField, test: (cell: string) => unknown) =>
  all.some((column) => column.field === field) ||
  assign(
    all,
    unused(all, 'words').find(({ cells }) => shareOf(cells, test) > 0.6),
    field,
  );

/** A narration may mention a bank or UPI too, but is longer. */
const isAccountName = (cell: string) => namesAnAccount(cell) && /^[^/@:-]{1,24}$/.test(cell) && !/^upi ./i.test(cell);

/** One known word in a longer heading will do, over words: "Address 1 - City". */
function findByWord(all: Column[], target: ImportTarget, field: ImportField) {
  const ranked = unused(all, 'words')
    .filter(({ cells }) => !cells[0]!.includes('@'))
    .flatMap((column) => wordsOf(column.heading).map((word) => ({ column, ...fieldOfWord(target, word) })))
    .filter((found) => found.field === field)
    .sort((a, b) => a.rank! - b.rank!);
  if (!filledAs(all, field)) assign(all, ranked[0]?.column, field);
}

function findTransactionColumns(all: Column[], rows: readonly FileRow[], home: Household) {
  for (const column of all) {
    const { field, holds, cells } = column;
    const numbered =
      (field === 'account' || field === 'otherAccount') && !cells.every(yesOrNo) && !/\p{L}/u.test(cells[0]!);
    if (numbered || (field === 'status' && !cells.some(outcomeOf)) || (field === 'amount' && holds === 'dates'))
      column.field = null;
  }
  if (!filledAs(all, 'date')) assign(all, unused(all, 'dates')[0], 'date');
  findMarks(all);
  findSides(all, rows);
  findAmountPaid(all, home);
  findOnlyAmount(all);
  findByCells(all, 'status', outcomeOf);
  findByWord(all, 'transactions', 'note');
  findByWord(all, 'transactions', 'category');
  // In a statement, UPI and NEFT are ways into one account.
  const ofBank = all.some(({ field, heading, cells }) =>
    BANK_MARK.test(field === 'kind' ? (cells[0] ?? '') : field === 'expense' ? heading : ''),
  );
  if (!ofBank) findByCells(all, 'account', isAccountName);
}

function findPersonColumns(all: Column[], target: ImportTarget) {
  const phone = filledAs(all, 'phone');
  if (phone && !/[\d௦-௯]/.test(phone.cells.join()) && !filledAs(all, 'name')) phone.field = null;
  for (const column of unused(all, 'phones')) if (!/fax|\bid\b|code/i.test(column.heading)) column.field = 'phone';
  findByWord(all, target, 'village');
  if (!all.some(({ field }) => field === 'name')) {
    const headed = unused(all, 'words').filter(({ heading }) => heading);
    assign(all, headed.sort((a, b) => variety(b) - variety(a))[0], 'name');
  }
  const name = filledAs(all, 'name');
  for (const column of name ? unused(all, 'words') : [])
    if (
      /^(?:first|given) ?name$/i.test(column.heading) ||
      (column.at === name!.at + 1 &&
        FIRST_NAME.test(name!.heading) &&
        /name|பெயர்/i.test(column.heading) &&
        !filledAs(all, 'surname'))
    )
      column.field = 'surname';
}

/** Corrects and completes what the headings say. Words that differ from row to row and have no other use are notes. */
export function columnsByContent(
  target: ImportTarget,
  headed: Columns,
  headings: FileRow,
  below: readonly FileRow[],
  home: Household,
): Columns {
  const date = target === 'transactions' ? headed.indexOf('date') : -1;
  const amounts = headed.flatMap((field, at) => (AMOUNT_FIELDS.includes(field) ? [at] : []));
  const rows = below.filter((row) =>
    date < 0 ? row.some(hasContent) : /\d/.test(row[date] ?? '') || amounts.some((at) => /\d/.test(row[at] ?? '')),
  );
  const all = contentsOf(headed, headings, rows, home);
  if (target === 'transactions') findTransactionColumns(all, rows, home);
  if (target === 'moi') {
    findOnlyAmount(all);
    findByCells(all, 'byUpi', isAccountName);
  }
  if (target !== 'transactions') findPersonColumns(all, target);
  // Until the names are found, any column of words may be theirs.
  if (target === 'transactions' || filledAs(all, 'name')) {
    const note = target === 'people' ? 'notes' : 'note';
    const headedAsNote = ({ heading }: Column) =>
      wordsOf(heading).some((word) => fieldOfWord(target, word)?.field === note);
    for (const column of unused(all, 'words', 'codes'))
      if (
        headedAsNote(column) ||
        (column.holds === 'words' && (variety(column) > 1 || column.fill < 1 || rows.length === 1))
      )
        column.field = note;
  }
  return all.map(({ field }) => field);
}
