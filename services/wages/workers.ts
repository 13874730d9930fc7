import { checkAmount } from '@/rules/checks';
import { derivedId } from '@/rules/ids';
import { workers, type Draft, type Row } from '@/schema';
import { save, update } from '@/services/db/records';
import { shared } from '@/services/db/sharedReads';
import type { Book, Reader } from '@/services/db/types';
import { peopleById, type PersonCard } from '@/services/people/identity';
import type { Phrase } from '@/types/phrase';
import { compareText, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

/** One person who works for wages. People who were merged are one worker. */
export interface Worker {
  id: string;
  /** Every id under which their days, advances and payments are recorded. */
  ids: string[];
  name: Phrase;
  person?: PersonCard;
  /** Their usual wage and place on the sheet. A deleted worker has none, and keeps all their history. */
  terms?: Row<typeof workers>;
}

export const workerIdOf = (personId: string) => derivedId('worker', personId);

export const isOnSheet = ({ terms }: Worker) => !!terms && !terms.retired;

const NAMELESS: Phrase = { key: 'wages.worker' };

/** Every worker there has been, in the order they were added. */
export const readCrew = shared(async (reader) => {
  const rows = await reader.db.select().from(workers).orderBy(workers.createdAt, workers.id);
  const personOf = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  const all = [...groupBy(rows, (row) => personOf.get(row.personId)?.id ?? row.id).values()].map((same): Worker => {
    const [terms] = same.filter((row) => !row.deletedAt).sort((a, b) => compareText(b.updatedAt, a.updatedAt));
    const person = personOf.get(same[0].personId);
    return {
      id: (terms ?? same[0]).id,
      ids: same.map(({ id }) => id),
      name: person?.fullName || NAMELESS,
      person,
      terms,
    };
  });
  const known = new Map(all.flatMap((worker) => worker.ids.map((id) => [id, worker])));
  return {
    all,
    of: (workerId: string): Worker => known.get(workerId) ?? { id: workerId, ids: [workerId], name: NAMELESS },
    ofPerson: (personIds: readonly string[]) => all.find(({ person }) => person && personIds.includes(person.id)),
  };
});

export type Crew = Awaited<ReturnType<typeof readCrew>>;

export const readWorker = async (reader: Reader, id: string) => (await readCrew(reader)).of(id);

/** The usual wage is only what a new day starts with: changing it changes no day already written. */
export const saveWorker = (book: Book, { id, personId, ...terms }: Draft<typeof workers>) =>
  book.write(async (tx) => {
    checkAmount('defaultDailyWage', terms.defaultDailyWage, terms.currency);
    if (id) return update(tx, workers, id, terms).then(() => id);
    const person = (await peopleById(tx, [personId])).get(personId);
    if (person && (await readCrew(tx)).ofPerson([person.id])?.terms)
      throw new Refusal('wages.alreadyWorker', { field: 'personId' });
    return save(tx, workers, { ...terms, personId, id: workerIdOf(personId) });
  });
