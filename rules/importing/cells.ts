import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import type { TextKey } from '@/locales';
import type { Day } from '@/types/calendar';
import type { DateOrder } from '@/types/importing';
import type { PhraseValues } from '@/types/phrase';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { withoutFormulaGuard } from '../formulaGuard';
import { placesOf } from '../money';
import { tidyLine, tidyText } from '../text';
import { labelOf, type Columns, type ImportField } from './columns';
import { readDate } from './writtenDate';
import { currencyIn, readMoney } from './writtenMoney';

export type FileRow = readonly string[];

export interface Household {
  today: Day;
  /** For amounts that name none. */
  currency: string;
  /** The family's date at an instant. Without it, that on the phone's clock. */
  dayAt?(instant: Date): Day;
}

export const hasContent = (cell: string) => /[^\s\-=_*\u200b\ufeff]/.test(cell);
export const isNothing = (cell: string) =>
  /^(?:[-–—]+|nil|n\/a|null|none)$/i.test(cell) || cell === 'NA' || cell === 'NaN';

/** What is left of Tamil in a file that was saved in a Western encoding. */
const LOST_LETTERS = /^[?\s.,]*\?\?[?\s.,]*$/;
const QUOTED_LENGTH = 40;
const PLAIN_FIGURE = /^[\d./-]*$/;
const REMEMBERED_CELLS = 20_000;

function tidied(cell: string) {
  const text = PLAIN_FIGURE.test(cell) ? cell : tidyLine(withoutFormulaGuard(cell));
  return { text, filled: isNothing(text) ? '' : text };
}
const BLANK = tidied('');

/** Reads the cells of a file's rows by field. What cannot be read is a `Refusal` that quotes the cell. */
export function cellReader(columns: Columns, headings: FileRow, order: DateOrder, household: Household) {
  const { today, currency: home } = household;
  const allPlaces = groupBy(columns.keys(), (index) => columns[index]);
  // A mobile number is the one to keep.
  const isMobile = (index: number) => Number(/mobile|cell|கைபேசி|அலைபேசி/i.test(headings[index] ?? ''));
  allPlaces.get('phone')?.sort((a, b) => isMobile(b) - isMobile(a));
  const places = new Map(columns.map((field, index) => [field, index]));
  const notePlaces = columns.flatMap((field, index) => (field === 'note' || field === 'notes' ? [index] : []));
  const tidy = remembered(tidied, REMEMBERED_CELLS);
  const dayOf = remembered((cell: string) => readDate(cell, order, household));
  const moneyOf = remembered(
    (cell: string) => (cell.length > MAX_LINE_LENGTH ? null : readMoney(cell, home)),
    REMEMBERED_CELLS,
  );
  const currencyOf = remembered((cell: string) => currencyIn(cell, home));

  const cellAt = (row: FileRow, place?: number) => (place !== undefined && row[place] ? tidy(row[place]) : BLANK);
  const text = (row: FileRow, field: ImportField) => cellAt(row, places.get(field)).text;
  /** For a cell that holds a figure or a choice, a dash or "nil" is as good as empty. */
  const filled = (row: FileRow, field: ImportField) => cellAt(row, places.get(field)).filled;

  /** The filled cells of a field that may have several columns. */
  const all = (row: FileRow, field: ImportField) =>
    allPlaces
      .get(field)
      ?.map((place) => cellAt(row, place).filled)
      .filter(Boolean) ?? [];

  function refuse(row: FileRow, field: ImportField, key: TextKey, more?: PhraseValues): never {
    const cell = (all(row, field)[0] ?? text(row, field)).slice(0, QUOTED_LENGTH);
    const values = { column: labelOf(field), cell, ...more };
    throw new Refusal(cell ? key : 'importing.emptyCell', { values });
  }

  /** `undefined` for an empty cell. */
  function value<Value>(row: FileRow, field: ImportField, read: (cell: string) => Value | null | undefined) {
    const cell = filled(row, field);
    return cell ? (read(cell) ?? refuse(row, field, 'importing.badCell')) : undefined;
  }

  function line(row: FileRow, field: ImportField, cell = text(row, field)) {
    if (!cell) return cell;
    if (cell.length > MAX_LINE_LENGTH) refuse(row, field, 'importing.longCell', { most: MAX_LINE_LENGTH });
    return LOST_LETTERS.test(cell) ? refuse(row, field, 'importing.lostLetters') : cell;
  }

  const words = (row: FileRow, field: ImportField) => line(row, field, filled(row, field));

  function note(row: FileRow) {
    const notes = notePlaces.map(
      (place) => row[place] && tidyText(withoutFormulaGuard(row[place])).replace(/\r\n?/g, '\n'),
    );
    const whole = notes.filter((part, index) => part && part !== 'null' && notes.indexOf(part) === index).join(' · ');
    if (whole.length > MAX_TEXT_LENGTH) throw new Refusal('errors.tooLong', { values: { most: MAX_TEXT_LENGTH } });
    return whole;
  }

  const namedCurrency = (row: FileRow) => value(row, 'currency', (cell) => currencyOf(cell.toUpperCase()));

  /** `undefined` for an empty cell and for zero. */
  function money(row: FileRow, field: ImportField) {
    const written = value(row, field, moneyOf);
    if (!written || written.amount === '0') return undefined;
    const currency = namedCurrency(row) ?? written.currency ?? currencyOf(text(headings, field)) ?? home;
    if (written.places > placesOf(currency)) refuse(row, field, 'importing.manyPlaces', { places: placesOf(currency) });
    return { amount: written.amount, sign: written.sign, side: written.side, currency };
  }

  return {
    today,
    has: (field: ImportField) => places.has(field),
    currency: (row: FileRow) => namedCurrency(row) ?? home,
    text,
    filled,
    all,
    value,
    line,
    words,
    note,
    money,
    dayOf,
    moneyOf,
    refuse,
  };
}

export type Cells = ReturnType<typeof cellReader>;
