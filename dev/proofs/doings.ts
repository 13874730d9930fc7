// What a family does on one phone in a random history. The choices are few, so that phones often collide.
import type { Random } from '@/bench/harness/random';
import { derivedId } from '@/rules/ids';
import { advances, livestock, nameOf, notes, people, settlements, workDays, workers, type RecordTable } from '@/schema';
import { bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import type { Book, Written } from '@/services/db/types';
import { bringBackLostEdit, listConflicts } from '@/services/merge/conflicts';
import { setMilk } from '@/services/farm/milk';
import { mergePeople } from '@/services/people/merge';
import { deleteForEver } from '@/services/recentlyDeleted';
import { saveAdvance } from '@/services/wages/advances';
import { settle } from '@/services/wages/settlements';
import { setWorkDay } from '@/services/wages/workDays';
import { saveWorker } from '@/services/wages/workers';

const DATES = ['2027-01-04', '2027-01-05'];
const currency = 'INR';
const NOTHING = derivedId('nothing');

const idsIn = async ({ db }: Book, table: RecordTable) =>
  (await db.select({ id: table.id }).from(table).orderBy(table.id)).map(({ id }) => id as string);

/** A note, a cow, and two workers who are each owed the same day. */
export async function startHousehold(book: Book) {
  const { value: personIds } = await book.write(async (tx) => {
    await save(tx, notes, { title: 'first' });
    await save(tx, livestock, { tag: 'செவலை', species: 'cow', status: 'active', inMilk: true });
    return saveAll(tx, people, [{ name: 'Ramu' }, { name: 'ராமு' }]);
  });
  for (const personId of personIds) {
    const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage: '500', currency });
    await setWorkDay(book, { workerId, date: DATES[0]!, units: '1' });
  }
}

/** One action through the app's own services, which may refuse it. */
export function doSomething(book: Book, { pick, int }: Random): Promise<Written<unknown>> {
  const any = async (table: RecordTable) => pick(await idsIn(book, table)) ?? NOTHING;
  const anyOf = async (...tables: RecordTable[]) => {
    const table = pick(tables);
    return { table: nameOf(table), id: await any(table) };
  };
  const writeNote = (id?: string) => book.write((tx) => save(tx, notes, { id, title: `text ${int(0, 1e9)}` }));
  const editNote = async () => writeNote(await any(notes));
  const payWages = async () => settle(book, { dayIds: await idsIn(book, workDays) });

  return pick<() => Promise<Written<unknown>>>([
    writeNote,
    editNote,
    editNote,
    editNote,
    payWages,
    payWages,
    async () => deleteRecord(book, await anyOf(notes, notes, people, settlements, advances)),
    async () => bringBackRecord(book, await anyOf(notes, people, settlements)),
    async () => {
      const record = await anyOf(notes, notes, settlements);
      await deleteRecord(book, record);
      return deleteForEver(book, record);
    },
    async () => mergePeople(book, { keepId: await any(people), otherId: await any(people) }),
    async () =>
      setMilk(book, {
        livestockId: await any(livestock),
        date: DATES[0]!,
        session: 'am',
        litres: pick(['4', '4.5', '5', null]),
      }),
    async () => setWorkDay(book, { workerId: await any(workers), date: pick(DATES), units: pick(['1', '0.5', null]) }),
    async () => saveAdvance(book, { workerId: await any(workers), date: DATES[0]!, amount: '200', currency }),
    async () => bringBackLostEdit(book, pick((await listConflicts(book, undefined, null)).items)?.id ?? ''),
  ])();
}
