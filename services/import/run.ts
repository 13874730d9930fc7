import { tableNamed } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { remove, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { indexBacklog } from '@/services/search/backlog';
import { chunks, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { planImport, surveyImport, type ImportPlan, type Survey } from './plan';
import type { Answers } from './types';
import { syncMark } from './undo';

const ROWS_PER_STEP = 2000;
/** Of the progress bar. Indexing takes the rest. */
const SAVING_SHARE = 0.7;
const CACHE_KB = 64_000;

type OnProgress = (done: number) => Promise<void>;

async function writePlan(tx: Tx, { batches, edits = [], removed = [] }: ImportPlan, onProgress: OnProgress) {
  const rows = batches.reduce((all, { drafts }) => all + drafts.length, 0);
  let done = 0;
  for (const { table, drafts } of batches) {
    for (const step of chunks(drafts, ROWS_PER_STEP)) {
      await onProgress((done / rows) * SAVING_SHARE);
      await saveAll(tx, table, step, 'import');
      done += step.length;
    }
  }
  // These are the user's own decisions, so they do not give way in a sync as imported rows do.
  for (const [table, group] of groupBy(edits, (edit) => edit.table))
    await saveAll(
      tx,
      tableNamed(table),
      group.map(({ id, changes }) => ({ ...changes, id })),
    );
  for (const [table, group] of groupBy(removed, (row) => row.table)) await remove(tx, tableNamed(table), idsOf(group));
  await indexBacklog(tx, (indexed) => onProgress(SAVING_SHARE + indexed * (1 - SAVING_SHARE)));
}

/** A large import changes more pages than the usual cache holds, and would encrypt each of them over and over. */
async function withLargerCache({ query }: Tx, job: () => Promise<void>) {
  const usual = Number((await query('PRAGMA cache_size'))[0]![0]);
  await query(`PRAGMA cache_size = -${CACHE_KB}`);
  await job().finally(() => query(`PRAGMA cache_size = ${usual}`));
}

/** Adds a surveyed file in one transaction. */
export const runImport = (book: Book, survey: Survey, answers: Answers, onProgress: OnProgress = async () => {}) =>
  book.write(async (tx) => {
    const current = tx.seq === survey.seq ? survey : await surveyImport(tx, survey.source, survey.into);
    if (current.unchosen) throw new Refusal(current.unchosen);
    const plan = planImport(current, answers);
    await withLargerCache(tx, () => writePlan(tx, plan, onProgress));
    return { count: plan.count, syncMark: await syncMark(tx) };
  });
