// What a family does on one phone in a random history. The choices are few, so that phones often collide.
import { gt } from 'drizzle-orm';

import type { Random } from '@/bench/harness/random';
import { takeSetAside } from '@/dev/node/betweenBooks';
import { importFile } from '@/dev/node/importFile';
import { derivedId } from '@/rules/ids';
import {
  advances,
  chits,
  livestock,
  loans,
  nameOf,
  notes,
  people,
  repayments,
  sales,
  settlements,
  transactions,
  workDays,
  workers,
  type RecordTable,
} from '@/schema';
import { bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save, saveAll, update } from '@/services/db/records';
import type { Book, Written } from '@/services/db/types';
import { listConflicts, settleAllConflicts } from '@/services/merge/conflicts';
import { answerTwins, listTwins } from '@/services/merge/twins/questions';
import { setMilk } from '@/services/farm/milk';
import { saveSale } from '@/services/farm/sales';
import { saveRepayment } from '@/services/loans/events';
import { mergePeople } from '@/services/people/merge';
import { deleteForEver } from '@/services/recentlyDeleted';
import { saveInstalment, takeChit, untakeChit } from '@/services/savings/chitPayments';
import { saveAdvance } from '@/services/wages/advances';
import { settle } from '@/services/wages/settlements';
import { setWorkDay } from '@/services/wages/workDays';
import { saveWorker } from '@/services/wages/workers';

const DATES = ['2027-01-04', '2027-01-05'];
const currency = 'INR';
const NOTHING = derivedId('nothing');

const idsIn = async ({ db }: Book, table: RecordTable) =>
  (await db.select({ id: table.id }).from(table).where(gt(table.seq, 0)).orderBy(table.id)).map(
    ({ id }) => id as string,
  );

const lend = (book: Book, personId: string, principal: string) =>
  book.write((tx) =>
    save(tx, loans, {
      ...{ personId, direction: 'lent', principal, currency, startDate: '2026-06-01' },
      ...{ interestType: 'simple', ratePct: '0', rateUnit: 'monthly', dayCount: 'days30' },
    }),
  );

/** A note, a cow, a chit, a loan, and two workers who are each owed the same day. */
export async function startHousehold(book: Book) {
  const { value: personIds } = await book.write(async (tx) => {
    await save(tx, notes, { title: 'first' });
    await save(tx, livestock, { tag: 'செவலை', species: 'cow', status: 'active', inMilk: true });
    await save(tx, chits, { monthlyAmount: '5000', currency, members: 20, months: 20, startMonth: '2026-10' });
    return saveAll(tx, people, [{ name: 'Ramu' }, { name: 'ராமு' }]);
  });
  await lend(book, personIds[0]!, '60000');
  for (const personId of personIds) {
    const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage: '500', currency });
    await setWorkDay(book, { workerId, date: DATES[0]!, units: '1' });
  }
}

const firstOf = async (book: Book, table: RecordTable) => (await idsIn(book, table))[0] ?? NOTHING;

export const lendMore = async (book: Book, personId?: string) =>
  lend(book, personId ?? (await firstOf(book, people)), '20000');

export const repay = async (book: Book, loanId?: string) =>
  saveRepayment(book, {
    debtId: loanId ?? (await firstOf(book, loans)),
    date: DATES[0]!,
    amount: '1000',
    part: 'principal',
  });

/** The same file on every phone. */
export const importSpending = (book: Book) =>
  importFile(book, 'transactions', 'Date,Amount\n15/01/2027,50000\n16/01/2027,75');

export const SUBJECTS = ['notes', 'people', 'wages', 'loans', 'events', 'imports'] as const;
type Subject = (typeof SUBJECTS)[number];

/** One action through the app's own services, which may refuse it. */
export function doSomething(book: Book, { pick, int }: Random, subject: Subject): Promise<Written<unknown>> {
  const any = async (table: RecordTable) => pick(await idsIn(book, table)) ?? NOTHING;
  const anyOf = async (...tables: RecordTable[]) => {
    const table = pick(tables);
    return { table: nameOf(table), id: await any(table) };
  };
  const writeNote = (id?: string) => book.write((tx) => save(tx, notes, { id, title: `text ${int(0, 1e9)}` }));
  const editNote = async () => writeNote(await any(notes));
  const edit = async (table: RecordTable, field: string, value = `text ${int(0, 1e9)}`) => {
    const id = await any(table);
    return book.write((tx) => update(tx, table, id, { [field]: value }));
  };
  const editPerson = () => edit(people, pick(['phone', 'relation', 'notes']));
  const repayAny = async () => repay(book, await any(loans));
  const answerTwin = async () => {
    const id = pick((await listTwins(book, undefined, null)).items)?.id ?? NOTHING;
    return answerTwins(book, { id, answer: pick(['one', 'one', 'two'] as const) });
  };
  const payWages = async () => settle(book, { dayIds: await idsIn(book, workDays) });

  const drop =
    (...tables: RecordTable[]) =>
    async () =>
      deleteRecord(book, await anyOf(...tables));
  const bringBack =
    (...tables: RecordTable[]) =>
    async () =>
      bringBackRecord(book, await anyOf(...tables));
  const erase =
    (...tables: RecordTable[]) =>
    async () => {
      const record = await anyOf(...tables);
      await deleteRecord(book, record);
      return deleteForEver(book, record);
    };
  const joinPeople = async () => mergePeople(book, { keepId: await any(people), otherId: await any(people) });
  const answerConflicts = async () =>
    int(0, 2) > 0
      ? takeSetAside(book, pick((await listConflicts(book, undefined, null)).items)?.id)
      : settleAllConflicts(book);

  const actions: Record<Subject, (() => Promise<Written<unknown>>)[]> = {
    notes: [writeNote, editNote, editNote, editNote, drop(notes), bringBack(notes), erase(notes)],
    people: [editPerson, editPerson, editPerson, editPerson, joinPeople, drop(people), bringBack(people)],
    wages: [
      payWages,
      payWages,
      joinPeople,
      drop(settlements, advances),
      pick([bringBack(settlements), erase(settlements), answerTwin]),
      async () =>
        setWorkDay(book, { workerId: await any(workers), date: pick(DATES), units: pick(['1', '0.5', null]) }),
      async () => saveAdvance(book, { workerId: await any(workers), date: DATES[0]!, amount: '200', currency }),
    ],
    loans: [
      ...[repayAny, repayAny, repayAny, drop(loans, repayments), answerTwin, answerTwin, answerTwin, drop(repayments)],
      pick([drop(loans), erase(loans, repayments), bringBack(loans, repayments), () => edit(loans, 'note')]),
      async () => lendMore(book, await any(people)),
    ],
    events: [
      pick([() => edit(livestock, 'tag'), () => edit(chits, 'organiser')]),
      pick([drop(sales, sales, livestock, chits), async () => untakeChit(book, await any(chits))]),
      async () =>
        saveSale(book, {
          livestockId: await any(livestock),
          date: DATES[1]!,
          amount: pick(['40000', '42000']),
          currency,
        }),
      async () => takeChit(book, { id: await any(chits), takenMonth: '2026-12', payout: pick(['85000', '86000']) }),
      async () =>
        saveInstalment(book, { chitId: await any(chits), number: 1, paid: true, amount: pick(['5000', '4500']) }),
      async () =>
        setMilk(book, {
          livestockId: await any(livestock),
          date: DATES[0]!,
          session: 'am',
          litres: pick(['4', '5', null]),
        }),
    ],
    imports: [
      () => edit(transactions, 'amount', pick(['500', '600'])),
      () => edit(transactions, 'note'),
      drop(transactions),
      writeNote,
    ],
  };
  return pick([...actions[subject], answerConflicts])();
}
