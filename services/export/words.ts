import { texts } from '@/locales';
import { nameOf, type RecordTable } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import type { Phrase } from '@/types/phrase';

/** `dueDate` as "Due date". */
const spelledOut = (name: string) =>
  name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/^./, (letter) => letter.toUpperCase());

/** An area keeps the headings of its own tables among its own texts. */
const textNamed = (key: string) => [texts.exporting!, ...Object.values(texts)].find((section) => key in section)?.[key];

/** The first of these texts that exists. A new column or choice reads well enough in English before it has one. */
const wording = (keys: string[], name: string): Phrase => keys.map(textNamed).find(Boolean) ?? spelledOut(name);

export function headingOf(table: RecordTable, field: string) {
  const name = field.replace(/Id$/, '');
  return wording([`of_${nameOf(table)}_${name}`, `of_${name}`], name);
}

export const choiceWord = (value: string, table?: RecordTable) =>
  wording([...(table ? [`is_${nameOf(table)}_${value}`] : []), `is_${value}`], value);

export function listTitle(table: RecordTable): Phrase {
  const name = nameOf(table);
  const key = kindNamed(name)?.label;
  return textNamed(`list_${name}`) ?? (key ? { key } : spelledOut(name));
}
