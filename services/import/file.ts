import { MAX_IMPORT_MB } from '@/constants/limits';
import type { Files } from '@/types/device/files';
import type { Sheet } from '@/types/importing';
import { Refusal } from '@/utils/refusal';

import { isContacts, readContacts } from './contacts';
import { readCsv } from './csv';
import { refuseIfTooLarge } from './limits';
import { readWorkbook } from './workbook';

const ZIP_START = [0x50, 0x4b, 3, 4];

function readText(bytes: Uint8Array) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\ufffd') || text.includes('\0')) throw new Refusal('importing.notText');
  return isContacts(text) ? readContacts(text) : readCsv(text);
}

/** The sheets that have anything in them. Goes by content, because files sent through chat apps lose their endings. */
export async function sheetsOf(bytes: Uint8Array): Promise<Sheet[]> {
  const zipped = ZIP_START.every((byte, index) => bytes[index] === byte);
  const sheets = zipped ? await readWorkbook(bytes) : [{ name: '', rows: readText(bytes) }];
  const filled = sheets.filter(({ rows }) => rows.some((row) => row.some((cell) => cell.trim())));
  if (filled.length === 0) throw new Refusal('importing.emptyFile');
  return filled;
}

export interface ImportFile {
  name: string;
  sheets: Sheet[];
}

/** Asks for a file and reads it. The picker's copy is not encrypted, so it goes at once. `null` if the user cancels. */
export async function pickImportFile(files: Files, onPicked?: () => Promise<void>): Promise<ImportFile | null> {
  const picked = await files.pick(MAX_IMPORT_MB * 2 ** 20);
  if (!picked) return null;
  try {
    refuseIfTooLarge({ bytes: picked.size });
    await onPicked?.();
    return { name: picked.name, sheets: await sheetsOf(await files.read(picked.path)) };
  } finally {
    await files.remove(picked.path);
  }
}
