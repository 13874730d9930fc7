import { tableNamed } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { remove, saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { chunks, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { planImport, surveyImport, type Survey } from './plan';
import type { Answers } from './types';
import { syncMark } from './undo';

const ROWS_PER_STEP = 2000;

/** Adds a surveyed file in one transaction. */
export const runImport = (book: Book, survey: Survey, answers: Answers, onProgress?: (done: number) => Promise<void>) =>
  book.write(async (tx) => {
    const current = tx.seq === survey.seq ? survey : await surveyImport(tx, survey.source, survey.into);
    if (current.unchosen) throw new Refusal(current.unchosen);
    const { batches, count, edits = [], removed = [] } = planImport(current, answers);
    const rows = batches.reduce((all, { drafts }) => all + drafts.length, 0);
    let done = 0;
    for (const { table, drafts } of batches) {
      for (const step of chunks(drafts, ROWS_PER_STEP)) {
        await onProgress?.(done / rows);
        await saveAll(tx, table, step, 'import');
        done += step.length;
      }
    }
    // These are the user's own decisions, so they do not give way in a sync as imported rows do.
    for (const [table, group] of groupBy(edits, (edit) => edit.table))
      await saveAll(tx, tableNamed(table), group.map(({ id, changes }) => ({ ...changes, id })));
    for (const [table, group] of groupBy(removed, (row) => row.table)) await remove(tx, tableNamed(table), idsOf(group));
    return { count, syncMark: await syncMark(tx) };
  });
