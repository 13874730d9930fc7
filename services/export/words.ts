import { exportText } from '@/locales/exportText';
import { nameOf, type RecordTable } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import type { Phrase } from '@/types/phrase';

/** The first of these texts that exists. A test sees that every column, choice and table has one. */
const wording = (keys: string[], name: string): Phrase => keys.map(exportText).find(Boolean) ?? name;

export function headingOf(table: RecordTable, field: string) {
  const name = field.replace(/Id$/, '');
  return wording([`of_${nameOf(table)}_${name}`, `of_${name}`], name);
}

export const choiceWord = (value: string, table?: RecordTable) =>
  wording([...(table ? [`is_${nameOf(table)}_${value}`] : []), `is_${value}`], value);

export function listTitle(table: RecordTable): Phrase {
  const name = nameOf(table);
  const key = kindNamed(name)?.label;
  return exportText(`list_${name}`) ?? (key ? { key } : name);
}
