import type { PersonRecord, WrittenPerson } from '@/types/importing';

import { parseNumber } from '../amount';
import { westernDigits } from '../text';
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
  const day = dated ?? cells.value(row, 'birthday', (cell) => cells.dayOf(withAnyYear(cell)));
  return { birthday: day?.slice(5), birthYear: dated ? +dated.slice(0, 4) : undefined };
}

export const personRows =
  (cells: Cells) =>
  (row: FileRow, line: number): PersonRecord[] => {
    const whole = (field: ImportField, least: number, most: number) =>
      cells.value(row, field, (cell) => {
        // An export writes a star or a month as its number and then its name.
        const number = Number(parseNumber(cell.replace(/ \D.*/, ''), 0));
        return number >= least && number <= most ? number : null;
      });
    const named = neededPersonIn(cells, row);
    const { birthday, birthYear = whole('birthYear', 1900, +cells.today.slice(0, 4)) } = birthIn(cells, row);
    const person = {
      ...named,
      birthday,
      birthYear,
      notes: cells.note(row),
      birthStar: whole('birthStar', 1, 27),
      birthRasi: whole('birthRasi', 1, 12),
      birthTamilMonth: whole('birthTamilMonth', 1, 12),
      remembranceTithi: whole('remembranceTithi', 1, 30),
      remembranceTamilMonth: whole('remembranceTamilMonth', 1, 12),
    };
    return [{ line, person }];
  };
