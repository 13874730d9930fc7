import { wordsIn } from '@/locales/words';
import { shortened, tidyLine } from '@/rules/text';
import type { RecordTable } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { recordNames } from '@/services/export/recordNames';
import type { Phrase } from '@/types/phrase';
import { distinct } from '@/utils/collections';

/** Finds records such as crops by the names that an export gives them, and says which names the book lacks. */
export async function namedRecords(reader: Reader, table: RecordTable, written: string[]) {
  const wanted = distinct(written).filter(Boolean);
  const rows = wanted.length > 0 ? await reader.db.select({ id: table.id }).from(table).where(live(table)) : [];
  const names = await recordNames(reader, table, idsOf(rows as { id: string }[]));
  const ids = new Map(
    [...names].flatMap(([id, name]) => Object.values(wordsIn).map(({ say }) => [tidyLine(say(name)), id])),
  );
  const unknown = shortened(wanted.filter((name) => !ids.has(name)).join(', '));
  const cautions: Phrase[] = unknown ? [{ key: 'importing.notInBook', values: { names: unknown } }] : [];
  return { ids, cautions };
}
