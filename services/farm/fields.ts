import { and, eq } from 'drizzle-orm';

import { checkPositive } from '@/rules/checks';
import { areaPhrase } from '@/rules/farm';
import { bills, fields, type Draft, type Row } from '@/schema';
import { billLines } from '@/services/bills/lines';
import { save } from '@/services/db/records';
import { findRecord, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';

export const fieldLine = ({ id, name, areaAcres, location, tenure }: Row<typeof fields>): Line => ({
  id,
  icon: 'mdi:land-fields',
  tone: 'good',
  title: name,
  detail: [areaPhrase(areaAcres), location, tenure === 'own' ? null : { key: `farm.is_${tenure}` }],
  link: { screen: 'Field', params: { id } },
});

export const readFields = ({ db }: Reader) => db.select().from(fields).where(live(fields)).orderBy(fields.name);

export const listFields = async (reader: Reader) => (await readFields(reader)).map(fieldLine);

/** A field with the regular bills that are its rent. */
export async function readField(reader: Reader, id: string) {
  const field = await findRecord(reader, fields, id);
  const rents = await reader.db
    .select()
    .from(bills)
    .where(and(live(bills), eq(bills.fieldId, id)));
  return field && { ...field, detail: fieldLine(field).detail, rents: await billLines(reader, rents) };
}

export const saveField = (book: Book, draft: Draft<typeof fields>) =>
  book.write(async (tx) => {
    checkPositive('areaAcres', draft.areaAcres);
    return save(tx, fields, draft);
  });
