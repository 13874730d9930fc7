import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import type { Sheet } from '@/types/importing';
import { Refusal } from '@/utils/refusal';

import { refuseIfTooLarge } from './limits';

const isXml = ({ name }: { name: string }) => /\.(xml|rels)$/.test(name);

/** The size of the grid that a sheet declares at its top. */
function cellsIn(part: Uint8Array) {
  const top = new TextDecoder().decode(part.subarray(0, 4000));
  const [, letters = '', rows = 0] = /dimension ref="\w+:([A-Z]+)(\d+)"/.exec(top) ?? [];
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) * Number(rows);
}

/** The same workbook with nothing compressed. The parser would inflate it in a worker, and a phone has none. */
function unpacked(bytes: Uint8Array) {
  let size = 0;
  // The sizes come from the archive's directory, and no part is inflated beyond the size given there.
  unzipSync(bytes, {
    filter(part) {
      if (isXml(part)) size += part.originalSize;
      return false;
    },
  });
  refuseIfTooLarge({ bytes: size });
  const parts = unzipSync(bytes, { filter: isXml });
  refuseIfTooLarge({ cells: Object.values(parts).reduce((cells, part) => cells + cellsIn(part), 0) });
  return zipSync(parts, { level: 0 });
}

function textOf(cell: unknown) {
  // The parser gives a spreadsheet's date, which has no zone, as that time in UTC.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#';
  // Spreadsheets keep 15 digits; the rest is the noise of binary fractions.
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(unpacked(bytes).buffer);
    for (const { data } of sheets) refuseIfTooLarge({ rows: data.length });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('importing.notText');
  }
}
