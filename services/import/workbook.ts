import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import type { Sheet } from '@/types/importing';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { SHARED_CELLS } from './csv';
import { refuseIfTooLarge } from './limits';
import { columnNumber, mergedCellsOf } from './mergedCells';

const isXml = ({ name }: { name: string }) => /\.(xml|rels)$/.test(name);

/** The size of the grid that a sheet declares at its top. */
function cellsIn(part: Uint8Array) {
  const top = new TextDecoder().decode(part.subarray(0, 4000));
  const [, letters = '', rows = 0] = /dimension ref="\w+:([A-Z]+)(\d+)"/.exec(top) ?? [];
  return columnNumber(letters) * Number(rows);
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
  refuseIfTooLarge({ unpacked: size });
  const parts = unzipSync(bytes, { filter: isXml });
  refuseIfTooLarge({ cells: Object.values(parts).reduce((cells, part) => cells + cellsIn(part), 0) });
  return { archive: zipSync(parts, { level: 0 }), merged: mergedCellsOf(parts) };
}

function textOf(cell: unknown) {
  // The parser gives a spreadsheet's date, which has no zone, as that time in UTC.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#';
  // Spreadsheets keep 15 digits; the rest is the noise of binary fractions.
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const { archive, merged } = unpacked(bytes);
    const sheets = await readExcelFile(archive.buffer);
    for (const { data } of sheets) refuseIfTooLarge({ rows: data.length });
    // A copy of each text, since one that is cut from the sheet's XML keeps all of that in memory.
    const copyOf = remembered((text: string) => [...text].join(''), SHARED_CELLS);
    return sheets.map(({ sheet, data }, index) => ({
      name: sheet,
      rows: data.map((row) => row.map((cell) => copyOf(textOf(cell)))),
      merged: merged[index],
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('importing.notText');
  }
}
