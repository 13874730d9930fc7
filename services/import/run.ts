import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { chunks } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { planImport, surveyImport, type Answers, type Survey } from './plan';
import { syncMark } from './undo';

const ROWS_PER_STEP = 2000;

/** Adds a surveyed file in one transaction. */
export const runImport = (book: Book, survey: Survey, answers: Answers, onProgress?: (done: number) => Promise<void>) =>
  book.write(async (tx) => {
    const current = tx.seq === survey.seq ? survey : await surveyImport(tx, survey.source, survey.eventId);
    if (current.needsEvent) throw new Refusal('importing.chooseEvent');
    const { batches, count } = planImport(current, answers);
    const rows = batches.reduce((all, { drafts }) => all + drafts.length, 0);
    let done = 0;
    for (const { table, drafts } of batches) {
      for (const step of chunks(drafts, ROWS_PER_STEP)) {
        await onProgress?.(done / rows);
        await saveAll(tx, table, step, 'import');
        done += step.length;
      }
    }
    return { count, syncMark: await syncMark(tx) };
  });
