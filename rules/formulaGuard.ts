/** A cell that a spreadsheet would run. An export puts an apostrophe before it, which keeps it text. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export const withoutFormulaGuard = (cell: string) =>
  cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell;
