// How a table's rows are laid out in the search index. All of it is read from the kinds of its columns.
import { sql } from 'drizzle-orm';

import { isRecordTable, nameOf, people, recordTables, shapeOf, tableNamed, type RecordTable } from '@/schema';

// A key is the row's date, its table's number and its rowid in one safe integer, so the index gives the newest first.
export const ROWIDS = 2 ** 30;
export const SLOTS = ROWIDS * 2 ** 6;
const LAST_DAY_NUMBER = 2 ** 17 - 1;

export const ROWID_OF_KEY = sql.raw(`key % ${ROWIDS}`);

/** A table's place here is its number. */
export const numberedTables = recordTables.map(nameOf).sort();

export const tableOfSlot = (slot: number) => tableNamed(numberedTables[Math.floor(slot / ROWIDS)]!);

function dateColumn(table: RecordTable) {
  const { name, date } = shapeOf(table);
  return date && `"${name}"."${date.name}"`;
}

function describe(table: RecordTable) {
  const { name, fields } = shapeOf(table);
  const number = numberedTables.indexOf(nameOf(table));
  const slot = `${number * ROWIDS} + "${name}".rowid`;
  const refs = fields.flatMap(({ target, ...field }) => (isRecordTable(target) ? { ...field, target } : []));
  const datedBy = dateColumn(table) ? undefined : refs.find(({ owner, target }) => owner && dateColumn(target));
  const date = datedBy
    ? `(select ${dateColumn(datedBy.target)} from "${nameOf(datedBy.target)}" where id = "${name}"."${datedBy.name}")`
    : dateColumn(table);
  const days = date && `ifnull(cast(julianday(${date}) - julianday('1900-01-01') as integer), 0)`;
  return {
    /** Every term starts with this character, so that a search of one table reads no other's terms. */
    mark: String.fromCharCode(0x100 + number),
    /** SQL for the part of a key that never changes. */
    slot,
    firstSlot: number * ROWIDS,
    key: days ? `max(0, min(${days}, ${LAST_DAY_NUMBER})) * ${SLOTS} + ${slot}` : slot,
    texts: fields.filter(({ kind }) => kind === 'text'),
    amounts: fields.filter(({ kind }) => kind === 'money'),
    choices: fields.filter((field) => field.kind === 'choice' || field.name === 'currency'),
    /** The owner whose date stands in where a row has none, as a function's does for its moi. */
    datedBy,
    persons: refs.filter(({ target }) => target === people),
    /** References to what names a row, such as its category or its crop. */
    labels: refs.filter(({ owner, target }) => !owner && target !== people),
  };
}

const described = new Map(recordTables.map((table) => [table, describe(table)]));
export const layoutOf = (table: RecordTable) => described.get(table)!;
