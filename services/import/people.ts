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
  const { fresh } = await freshRows<WrittenPerson, Person>(reader, [people], written, {
    written: formOf,
    forms: (person) => [formOf(person)],
    held: () => guests.known,
    formOf,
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
    doubles: [],
    changes(seating) {
      const added = rows.filter(({ seat }) => !seating.known(seat));
      const completed = rows.flatMap(({ record, seat }) => {
        const known = seating.known(seat);
        return known ? newDetails(known, record) : [];
      });
      return {
        rows: added.map(({ id, record }) => ({ id, record: { line: 0, person: record } })),
        batches: [batch(people, [...completed, ...added.map(({ id, record }) => ({ ...record, id }))])],
        completed: completed.length,
        totals: [],
      };
    },
  };
}
