import { strToU8, zipSync } from 'fflate';

/** `{ serial }` is a date, as a spreadsheet keeps it. */
type Cell = string | number | { serial: number } | null;

const OFFICE = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OFFICE}/spreadsheetml/2006/main" xmlns:r="${OFFICE}/officeDocument/2006/relationships"`;

function cellXml(cell: Cell, place: string) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'number'
    ? `<c r="${place}"><v>${cell}</v></c>`
    : `<c r="${place}" s="1"><v>${cell.serial}</v></c>`;
}

const rowXml = (row: Cell[], index: number) =>
  `<row r="${index + 1}">${row.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;

const mergesXml = (ranges?: string[]) =>
  ranges ? `<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells>` : '';

const link = (id: string, type: string) =>
  `<Relationship Id="${id}" Type="${OFFICE}/officeDocument/2006/relationships/${type}" Target="${id}.xml"/>`;

/** For tests and benchmarks: the bytes of an .xlsx file with these sheets. `merged` lists ranges, such as B2:B4, by sheet. */
export function workbookOf(sheets: Record<string, Cell[][]>, merged: Record<string, string[]> = {}) {
  const all = Object.entries(sheets).map(([name, rows], index) => ({ name, rows, id: `sheet${index + 1}` }));
  const listed = all.map(({ name, id }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${id}"/>`);
  const links = [...all.map(({ id }) => link(id, 'worksheet')), link('styles', 'styles')];
  const parts = [
    ['workbook.xml', `<workbook ${MAIN}><sheets>${listed.join('')}</sheets></workbook>`],
    ['_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ['styles.xml', `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`],
    ...all.map(({ id, name, rows }) => [
      `${id}.xml`,
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData>${mergesXml(merged[name])}</worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [`xl/${name}`, strToU8(xml!)])));
}
