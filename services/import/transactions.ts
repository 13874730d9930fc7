import { and, between } from 'drizzle-orm';

import { wordsIn } from '@/locales/words';
import { tidyLine } from '@/rules/text';
import { categories, crops, transactions, type Draft, type MoneyKind } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import type { TransactionRecord } from '@/types/importing';
import { byId, distinct } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { recordNames } from '@/services/export/recordNames';
import { freeId, freshRows } from './freshRows';
import type { GuestList } from './guests';
import { totalsByKind } from './totals';
import { batch, type Additions } from './types';

/** Finds a category by either of its names, and drafts one that the book lacks. */
async function categoryFinder({ db }: Reader) {
  const all = await db.select().from(categories).orderBy(categories.id);
  const taken = new Set(all.map(({ id }) => id));
  const ids = new Map<string, string>();
  const file = (kind: MoneyKind, names: string[], id: string) =>
    names.forEach((name) => ids.set(`${kind} ${name.toLowerCase()}`, id));
  // Live ones are filed last, so that they win a name.
  for (const { kind, name, nameEn, id } of all.sort((a, b) => Number(!a.deletedAt) - Number(!b.deletedAt)))
    file(kind, [name, nameEn], id);
  const none = ['', ...Object.values(wordsIn).map(({ t }) => t('money.noCategory'))];
  file('income', none, builtInCategoryId('otherIncome'));
  file('expense', none, builtInCategoryId('otherExpense'));

  const drafts: (Draft<typeof categories> & { id: string; name: string })[] = [];
  function find(kind: MoneyKind, name: string) {
    const key = `${kind} ${name.toLowerCase()}`;
    if (!ids.has(key)) {
      ids.set(key, freeId(taken, 'category', key));
      drafts.push({ id: ids.get(key)!, kind, name, icon: kind === 'income' ? 'cash' : 'pricetag' });
    }
    return ids.get(key)!;
  }
  const finders = remembered((kind: MoneyKind) => remembered((name: string) => find(kind, name)));
  const idOf = (kind: MoneyKind, name: string) => finders(kind)(name);
  const rows = byId(all);
  return { idOf, drafts, nameOf: (id: string) => rows.get(id)?.name || rows.get(id)?.nameEn || '' };
}

/** Knows a crop only by the name that an export gives it. */
async function cropFinder(reader: Reader) {
  const rows = await reader.db.select({ id: crops.id }).from(crops).where(live(crops));
  const names = await recordNames(
    reader,
    crops,
    rows.map(({ id }) => id),
  );
  return new Map(
    [...names].flatMap(([id, name]) => Object.values(wordsIn).map(({ say }) => [tidyLine(say(name)), id])),
  );
}

type Content = Pick<TransactionRecord, 'date' | 'kind' | 'amount' | 'currency' | 'note'>;

const formOf = ({ date, kind, amount, currency, note }: Content, category: string, person: string) =>
  `${date}|${kind}|${amount}|${currency}|${category}|${person}|${note}`;

export async function transactionAdditions(
  reader: Reader,
  records: TransactionRecord[],
  { guestOf, spellingOfId, spellingsOf }: GuestList,
): Promise<Additions> {
  const category = await categoryFinder(reader);
  const cropIds = records.some(({ crop }) => crop) ? await cropFinder(reader) : undefined;
  const days = distinct(records.map(({ date }) => date)).sort();
  const { id, date, kind, amount, currency, note, categoryId, personId } = transactions;
  const held = await reader.db
    .select({ id, date, kind, amount, currency, note, categoryId, personId })
    .from(transactions)
    .where(and(live(transactions), between(date, days[0] ?? '', days.at(-1) ?? '')));

  const fresh = await freshRows(reader, transactions, records, {
    written: (record) =>
      formOf(record, record.category.toLowerCase(), record.person ? guestOf(record.person).spelling : ''),
    forms: (record) =>
      spellingsOf(record.person).map((person) => formOf(record, category.idOf(record.kind, record.category), person)),
    held: held.map((row) => ({
      id: row.id,
      form: formOf(row, category.idOf(row.kind, category.nameOf(row.categoryId)), spellingOfId(row.personId)),
    })),
  });

  const used = new Set(fresh.map(({ record }) => category.idOf(record.kind, record.category)));
  const newCategories = category.drafts.filter((draft) => used.has(draft.id));
  const seatOf = remembered((guest: ReturnType<typeof guestOf>) => ({ guest, number: 0 }));
  return {
    seats: distinct(fresh.map(({ record }) => record.person && seatOf(guestOf(record.person)))),
    totals: totalsByKind(fresh.map(({ record }) => record)),
    newCategories: newCategories.map(({ name }) => name),
    batches: (seating) => [
      batch(categories, newCategories),
      batch(
        transactions,
        fresh.map(({ id, record }) => ({
          id,
          date: record.date,
          kind: record.kind,
          amount: record.amount,
          currency: record.currency,
          note: record.note,
          categoryId: category.idOf(record.kind, record.category),
          personId: record.person && seating.idOf(seatOf(guestOf(record.person))),
          cropId: cropIds?.get(record.crop),
        })),
      ),
    ],
  };
}
