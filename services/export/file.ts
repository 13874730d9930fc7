import { zipSync } from 'fflate';
import Papa from 'papaparse';

import { wordsIn, type Words } from '@/locales/words';
import { fileNameOf } from '@/rules/fileName';
import { FORMULA_START } from '@/rules/formulaGuard';
import type { Reader } from '@/services/db/types';
import type { Language } from '@/types/phrase';

import { describeList, filledLists, listGrid, type Listed } from './rows';

/** Without the byte-order mark, Excel does not read the file as UTF-8, and Tamil is lost. */
export async function csvOf(reader: Reader, list: Listed, words: Words) {
  const grid = await listGrid(reader, list, words);
  return new TextEncoder().encode(`\ufeff${Papa.unparse(grid, { escapeFormulae: FORMULA_START })}\r\n`);
}

async function zipOfEverything(reader: Reader, words: Words) {
  const files: Record<string, Uint8Array> = {};
  for (const { list, title } of await filledLists(reader)) {
    const name = fileNameOf([words.say(title)], 'csv');
    files[name in files ? `${list.table} ${name}` : name] = await csvOf(reader, list, words);
  }
  return zipSync(files, { level: 1 });
}

export interface ExportRequest {
  /** Without one, everything. */
  list?: Listed;
  lang: Language;
}

/** Writes the export to the scratch folder, and hands it to `send`. If that fails, nothing is left there. */
async function sendExport<Result>(
  reader: Reader,
  { list, lang }: ExportRequest,
  send: (path: string, mimeType: string) => Promise<Result>,
) {
  const words = wordsIn[lang];
  const { files } = reader.device;
  const title = list && (await describeList(reader, list)).title;
  const path = files.pathOf('scratch', fileNameOf(['Suvadi', words.say(title), reader.today()], list ? 'csv' : 'zip'));
  try {
    await files.write(path, await (list ? csvOf(reader, list, words) : zipOfEverything(reader, words)));
    return await send(path, list ? 'text/csv' : 'application/zip');
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** False if the user cancels. */
export function saveExport(reader: Reader, request: ExportRequest) {
  const { files } = reader.device;
  return sendExport(reader, request, (path, type) => files.saveToFolder(path, type).finally(() => files.remove(path)));
}

/** Gives the path of the copy, to be removed later: the other app may still be reading it when the sheet closes. */
export const shareExport = (reader: Reader, request: ExportRequest) =>
  sendExport(reader, request, (path, type) => reader.device.files.share(path, type).then(() => path));
