import { wordsIn } from '@/locales/words';
import { formatNumber } from '@/rules/money';
import { shapeOf, type Field, type RecordTable, type StoredRow } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { valueWord } from '@/services/export/columns';
import { recordNames } from '@/services/export/recordNames';
import type { Phrase } from '@/types/phrase';

/** A part, such as a repayment, is in the currency of its owner. */
async function currencyOf(reader: Reader, table: RecordTable, row: StoredRow) {
  const owner = shapeOf(table).fields.find((field) => field.owner && row[field.name]);
  if (row.currency || !owner) return row.currency as string | undefined;
  const id = row[owner.name] as string;
  return (await recordsById(reader, owner.target as RecordTable, [id])).get(id)?.currency as string | undefined;
}

/** A field's value as the rest of the app shows it. */
export async function fieldValue(reader: Reader, table: RecordTable, row: StoredRow, field: Field): Promise<Phrase> {
  const { name, kind, target } = field;
  if (row[name] === null || row[name] === '') return '';
  const value = String(kind === 'flag' ? !!row[name] : row[name]);
  if (target) return (await recordNames(reader, target as RecordTable, [value])).get(value) ?? '';
  switch (kind) {
    case 'money': {
      const currency = await currencyOf(reader, table, row);
      return currency ? { amount: value, currency } : formatNumber(value);
    }
    case 'day':
      return { day: value };
    case 'month':
      return { month: value };
    case 'time':
      return { time: value };
    case 'monthDay':
      return { ta: wordsIn.ta.dayAndMonth(`2000-${value}`), en: wordsIn.en.dayAndMonth(`2000-${value}`) };
    default:
      return valueWord(table, field, value) ?? '';
  }
}
