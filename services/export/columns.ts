import type { Words } from '@/locales/words';
import { unitName } from '@/rules/farm';
import { ALMANAC_FIELDS, isAlmanacField } from '@/rules/importing/almanacFields';
import { isReadable } from '@/rules/merging';
import { harvests, moiEntries, moiEvents, people, shapeOf, type Field, type RecordTable, type Row } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { mergedSets, peopleById } from '@/services/people/identity';
import type { Phrase } from '@/types/phrase';
import { remembered } from '@/utils/remembered';

import { recordNames } from './recordNames';
import { choiceWord, headingOf } from './words';

/** The columns that one field fills. */
interface ColumnGroup {
  headings: Phrase[];
  cells(value: string): (Phrase | undefined)[];
}

const single = (heading: Phrase, cell: (value: string) => Phrase | undefined): ColumnGroup => ({
  headings: [heading],
  cells: (value) => [cell(value)],
});

const yesOrNo = (yes: boolean) => choiceWord(yes ? 'yes' : 'no');

/** A record's own person is written with all that tells namesakes apart, so that an import finds them again. */
async function personColumns(reader: Reader, ids: (string | null)[]): Promise<ColumnGroup> {
  const details = ['name', 'initial', 'village', 'kinName'] as const;
  const sets = await mergedSets(reader, ids);
  return {
    headings: details.map((detail) => headingOf(people, detail)),
    cells: (id) => details.map((detail) => sets.get(id)?.person[detail]),
  };
}

/** All of an event, so that an import can make it again. */
async function eventColumns(reader: Reader, ids: (string | null)[]): Promise<ColumnGroup> {
  const events = await recordsById(reader, moiEvents, ids);
  const hosts = await peopleById(
    reader,
    [...events.values()].map(({ hostId }) => hostId),
  );
  const fields = ['event', 'date', 'eventKind', 'ours', 'host', 'hostVillage', 'hostKinName'];
  return {
    headings: fields.map((field) => headingOf(moiEvents, field)),
    cells(id) {
      const event = events.get(id);
      if (!event) return [];
      const { title, date, kind, ours, hostId } = event;
      const host = hosts.get(hostId ?? '');
      return [title, date, choiceWord(kind), yesOrNo(ours), host?.fullName, host?.village, host?.kinName];
    },
  };
}

async function columnsOf(reader: Reader, table: RecordTable, field: Field, rows: Row<RecordTable>[], words: Words) {
  const { name, kind, target } = field;
  const heading = headingOf(table, name);
  if (target) {
    const ids = rows.map((row) => row[name] as string | null);
    if (name === 'personId') return personColumns(reader, ids);
    if (table === moiEntries && target === moiEvents) return eventColumns(reader, ids);
    const names = await recordNames(reader, target as RecordTable, ids);
    return single(heading, (id) => names.get(id));
  }
  // In figures, a spreadsheet would take a day and month for a date in this year.
  if (kind === 'monthDay') return single(heading, (value) => words.dayAndMonth(`2000-${value}`));
  return single(heading, (value) => valueWord(table, field, value));
}

/** The word for a value that stands for one. Any other value is its own. */
export function valueWord(table: RecordTable, { name, kind }: Field, value: string): Phrase | undefined {
  if (isAlmanacField(name)) return ALMANAC_FIELDS[name].nameOf(+value);
  if (table === harvests && name === 'unit') return unitName(value);
  if (kind === 'choice') return choiceWord(value, table);
  return kind === 'flag' ? yesOrNo(value === 'true') : value;
}

export const exportedFields = (table: RecordTable) => shapeOf(table).fields.filter(isReadable);

/** Headings, then a line for each row: names for ids, and words for choices. */
export async function gridOf(reader: Reader, table: RecordTable, rows: Row<RecordTable>[], words: Words) {
  const grid: string[][] = [[], ...rows.map(() => [])];
  for (const field of exportedFields(table)) {
    const { headings, cells } = await columnsOf(reader, table, field, rows, words);
    const written = remembered((value: unknown) => {
      const phrases = value === null ? [] : cells(String(value));
      return headings.map((_, index) => words.say(phrases[index]));
    });
    grid[0]!.push(...headings.map(words.say));
    rows.forEach((row, index) => grid[index + 1]!.push(...written(row[field.name])));
  }
  return grid;
}
