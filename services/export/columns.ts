import type { Words } from '@/locales/words';
import { isReadable } from '@/rules/merging';
import { nameOf, shapeOf, type Field, type RecordTable, type Row } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import type { Reader } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';
import { remembered } from '@/utils/remembered';

import type { ColumnGroup, ExportHooks } from './hooks';
import { recordNames } from './recordNames';
import { choiceWord, headingOf } from './words';

export const hooksOf = (table: RecordTable): ExportHooks => kindNamed(nameOf(table))?.exporting ?? {};

async function columnsOf(reader: Reader, table: RecordTable, field: Field, rows: Row<RecordTable>[], words: Words) {
  const single = (cell: (value: string) => Phrase | undefined): ColumnGroup => ({
    headings: [headingOf(table, field.name)],
    cells: (value) => [cell(value)],
  });
  if (field.target) {
    const target = field.target as RecordTable;
    const ids = rows.map((row) => row[field.name] as string | null);
    const several = await hooksOf(target).columnsFor?.(reader, field, ids);
    if (several) return several;
    const names = await recordNames(reader, target, ids);
    return single((id) => names.get(id));
  }
  // In figures, a spreadsheet would take a day and month for a date in this year.
  if (field.kind === 'monthDay') return single((value) => words.dayAndMonth(`2000-${value}`));
  return single(wordsFor(table, field));
}

function wordsFor(table: RecordTable, { name, kind }: Field) {
  const hooks = hooksOf(table);
  return (value: string): Phrase => {
    if (kind === 'flag') return choiceWord(value === 'true' ? 'yes' : 'no');
    return kind === 'choice' ? choiceWord(value, table) : (hooks.valueWord?.(name, value) ?? value);
  };
}

/** The word for a value that stands for one. Any other value is its own. */
export const valueWord = (table: RecordTable, field: Field, value: string) => wordsFor(table, field)(value);

/** A bulky table goes out as its area's files, not as a list. */
export const exportedFields = (table: RecordTable) =>
  shapeOf(table).bulky ? [] : shapeOf(table).fields.filter(isReadable);

/** Headings, then a line for each row: names for ids, and words for choices. */
export async function gridOf(reader: Reader, table: RecordTable, stored: Row<RecordTable>[], words: Words) {
  const hooks = hooksOf(table);
  const rows = (await hooks.shown?.(reader, stored)) ?? stored;
  const grid: string[][] = [[], ...rows.map(() => [])];
  for (const field of exportedFields(table)) {
    const { headings, cells } = await columnsOf(reader, table, field, rows, words);
    const written = remembered((value: unknown) => {
      const phrases = value === null ? [field.target && hooks.noTarget] : cells(String(value));
      return headings.map((_, index) => words.say(phrases[index]));
    });
    grid[0]!.push(...headings.map(words.say));
    rows.forEach((row, index) => grid[index + 1]!.push(...written(row[field.name])));
  }
  return grid;
}
