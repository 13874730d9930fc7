import { checkPositive } from '@/rules/checks';
import { areaPhrase } from '@/rules/farm';
import { fields, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { findRecord, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';

export const fieldLine = ({ id, name, areaAcres, location }: Row<typeof fields>): Line => ({
  id,
  icon: 'mdi:land-fields',
  tone: 'good',
  title: name,
  detail: [areaPhrase(areaAcres), location],
  link: { screen: 'Field', params: { id } },
});

export const readFields = ({ db }: Reader) => db.select().from(fields).where(live(fields)).orderBy(fields.name);

export const listFields = async (reader: Reader) => (await readFields(reader)).map(fieldLine);

export const readField = (reader: Reader, id: string) => findRecord(reader, fields, id);

export const saveField = (book: Book, draft: Draft<typeof fields>) =>
  book.write(async (tx) => {
    checkPositive('areaAcres', draft.areaAcres);
    return save(tx, fields, draft);
  });
