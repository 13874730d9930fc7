import Papa from 'papaparse';

import { wordsIn, type Words } from '@/locales/words';
import { fileNameOf } from '@/rules/fileName';
import { FORMULA_START } from '@/rules/formulaGuard';
import { areas } from '@/services/areas';
import type { Reader } from '@/services/db/types';
import type { Language } from '@/types/phrase';

import { describeList, filledLists, listGrid, type Listed } from './rows';
import { startZip } from './zip';

/** Without the byte-order mark, Excel does not read the file as UTF-8, and Tamil is lost. */
export async function csvOf(reader: Reader, list: Listed, words: Words) {
  const grid = await listGrid(reader, list, words);
  return new TextEncoder().encode(`\ufeff${Papa.unparse(grid, { escapeFormulae: FORMULA_START })}\r\n`);
}

async function writeEverything(reader: Reader, path: string, words: Words) {
  const zip = await startZip(reader.device.files, path);
  for (const { list, title } of await filledLists(reader))
    await zip.add(fileNameOf([words.say(title)], 'csv'), await csvOf(reader, list, words), { compress: true });
  for (const area of areas)
    for (const { folders, name, extension, read } of (await area.files?.(reader)) ?? []) {
      const place = [...folders.map((folder) => words.say(folder)), fileNameOf([words.say(name)], extension)];
      await zip.add(place.join('/'), await read(), { compress: false });
    }
  await zip.end();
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
    if (list) await files.write(path, await csvOf(reader, list, words));
    else await writeEverything(reader, path, words);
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
