import type { PersonRecord, WrittenPerson } from '@/types/importing';
import { distinct } from '@/utils/collections';

import { westernDigits } from '../text';
import { ALMANAC_FIELDS, almanacNumber, isAlmanacField } from './almanacFields';
import type { Cells, FileRow } from './cells';
import { YEARLESS } from './writtenDate';

/** A leap year, so that 29 February is a date. */
const withAnyYear = (text: string) => (YEARLESS.test(text) ? text.replace(YEARLESS, '2000-$1-$2') : `${text} 2000`);

/** Google's phone book puts several numbers in one cell. */
const phonesIn = (cells: Cells, row: FileRow) =>
  distinct(cells.all(row, 'phone').flatMap((cell) => westernDigits(cell).split(' ::: ')));

/** With those of its other parts that it does not already hold. */
function wholeNameIn(cells: Cells, row: FileRow) {
  const name = cells.filled(row, 'name');
  if (!cells.has('surname')) return name;
  return [name, ...cells.all(row, 'surname').filter((part) => !` ${name} `.includes(` ${part} `))].join(' ').trim();
}

/** The person that a row names, if it names one. */
export function personIn(cells: Cells, row: FileRow): WrittenPerson | undefined {
  const name = cells.line(row, 'name', wholeNameIn(cells, row));
  if (!name) return undefined;
  if (!/[\p{L}\p{N}]/u.test(name)) cells.refuse(row, 'name', 'importing.badCell');
  const [first = '', ...otherPhones] = cells.has('phone') ? phonesIn(cells, row) : [];
  const phone = cells.line(row, 'phone', first);
  if (/^\d[.,]\d+E\+\d+$/i.test(phone)) cells.refuse(row, 'phone', 'importing.lostDigits');
  return {
    name,
    initial: cells.has('initial') ? cells.words(row, 'initial').replace(/\.$/, '') : undefined,
    village: cells.words(row, 'village'),
    kinName: cells.words(row, 'kinName'),
    relation: cells.words(row, 'relation'),
    phone,
    notes: otherPhones.join(' · '),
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
    const person = Object.assign(neededPersonIn(cells, row), birthIn(cells, row));
    person.notes = [cells.note(row), person.notes].filter(Boolean).join(' · ');
    person.diedOn = cells.value(row, 'diedOn', cells.dayOf);
    for (const field of Object.keys(ALMANAC_FIELDS).filter(isAlmanacField).filter(cells.has))
      person[field] = cells.value(row, field, (cell) => almanacNumber(field, cell));
    return [{ line, person }];
  };
