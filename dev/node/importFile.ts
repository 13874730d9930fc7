import { readSheet } from '@/rules/importing/readSheet';
import type { Book } from '@/services/db/types';
import { sheetsOf } from '@/services/import/file';
import { surveyImport } from '@/services/import/plan';
import { runImport } from '@/services/import/run';
import type { ImportTarget } from '@/types/importing';

/** For tests and benchmarks: what the Import screen does up to its preview. */
export async function surveyFile(book: Book, target: ImportTarget, file: string | Uint8Array, into?: string) {
  const sheets = await sheetsOf(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  return surveyImport(book, readSheet(sheets, target, { today: book.today(), currency: 'INR' }), into);
}

/** The whole import, with no question answered. */
export const importFile = async (...request: Parameters<typeof surveyFile>) =>
  runImport(request[0], await surveyFile(...request), {});
