import type { PersonRecord, WrittenPerson } from '@/types/importing';

import { westernDigits } from '../text';
import { ALMANAC_FIELDS, almanacNumber, isAlmanacField } from './almanacFields';
import type { Cells, FileRow } from './cells';
import type { ImportField } from './columns';

/** A leap year, so that 29 February is a date. */
const withAnyYear = (text: string) => `${text} 2000`;

/** The person that a row names, if it names one. */
export function personIn(cells: Cells, row: FileRow): WrittenPerson | undefined {
  if (!cells.filled(row, 'name')) return undefined;
  const name = cells.line(row, 'name');
  if (!/[\p{L}\p{N}]/u.test(name)) cells.refuse(row, 'name', 'importing.badCell');
  const detail = (field: ImportField) => cells.filled(row, field) && cells.line(row, field);
  const phone = westernDigits(detail('phone'));
  if (/^\d[.,]\d+E\+\d+$/i.test(phone)) cells.refuse(row, 'phone', 'importing.lostDigits');
  return {
    name,
    initial: cells.has('initial') ? detail('initial').replace(/\.$/, '') : undefined,
    village: detail('village'),
    kinName: detail('kinName'),
    relation: detail('relation'),
    phone,
  };
}

export const neededPersonIn = (cells: Cells, row: FileRow) =>
  personIn(cells, row) ?? cells.refuse(row, 'name', 'importing.badCell');

function birthIn(cells: Cells, row: FileRow) {
  const dated = cells.dayOf(cells.text(row, 'birthday'));
  if (dated && dated > cells.today) cells.refuse(row, 'birthday', 'importing.futureDate');
  const year = (cell: string) => (/^\d{4}$/.test(cell) && cell >= '1900' && cell <= cells.today ? +cell : null);
  const yearAlone = year(cells.text(row, 'birthday'));
  if (yearAlone) return { birthYear: yearAlone };
  const day = dated ?? cells.value(row, 'birthday', (cell) => cells.dayOf(withAnyYear(cell)));
  return { birthday: day?.slice(5), birthYear: dated ? +dated.slice(0, 4) : cells.value(row, 'birthYear', year) };
}

export const personRows =
  (cells: Cells) =>
  (row: FileRow, line: number): PersonRecord[] => {
    const person = { ...neededPersonIn(cells, row), ...birthIn(cells, row), notes: cells.note(row) };
    for (const field of Object.keys(ALMANAC_FIELDS).filter(isAlmanacField))
      person[field] = cells.value(row, field, (cell) => almanacNumber(field, cell));
    return [{ line, person }];
  };
