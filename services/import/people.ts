import { spellingOf, withNameParted } from '@/rules/importing/namesakes';
import { people } from '@/schema';
import type { Reader } from '@/services/db/types';
import { DETAILS, type Person } from '@/services/people/identity';
import type { PersonRecord, WrittenPerson } from '@/types/importing';

import { counter, freshRows } from './freshRows';
import type { GuestList } from './guests';
import { batch, type Additions } from './types';

const FIELDS = DETAILS.flat().filter((field) => !['initial', 'village', 'kinName'].includes(field));

const formOf = (person: WrittenPerson) => [spellingOf(person), ...FIELDS.map((field) => person[field] || '')].join('|');

/** What a file knows of a person and the book does not. Nothing that the book has is changed. */
function newDetails(known: Person, written: WrittenPerson) {
  const fields = DETAILS.filter((group) => !group.some((field) => known[field]))
    .flat()
    .filter((field) => written[field]);
  return fields.length > 0
    ? [{ id: known.id, ...Object.fromEntries(fields.map((field) => [field, written[field]])) }]
    : [];
}

export async function peopleAdditions(reader: Reader, records: PersonRecord[], guests: GuestList): Promise<Additions> {
  const written = records.map(({ person }) => withNameParted(person));
  const fresh = await freshRows(reader, people, written, {
    written: formOf,
    forms: (person) => [formOf(person)],
    held: guests.known.map((person) => ({ id: person.id, form: formOf(person) })),
  });

  const added = new Set(fresh.map(({ record }) => record));
  const seatNumber = counter();
  for (const person of written) if (!added.has(person)) seatNumber(guests.guestOf(person).key);
  const rows = fresh.map(({ id, record }) => {
    const guest = guests.guestOf(record);
    return { id, record, seat: { guest, number: seatNumber(guest.key) } };
  });
  return {
    seats: rows.map(({ seat }) => seat),
    totals: [],
    batches: (seating) => [
      batch(
        people,
        rows.flatMap(({ id, record, seat }) => {
          const known = seating.known(seat);
          return known ? newDetails(known, record) : [{ ...record, id }];
        }),
      ),
    ],
  };
}
