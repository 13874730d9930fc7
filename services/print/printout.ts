import type { TextKey } from '@/locales';
import { formatMoney } from '@/rules/money';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';
import type { Fact, WorkingLine } from '@/types/working';

export interface PrintoutColumn {
  heading: TextKey;
  /** Figures are set to the right. Neither they nor `narrow` cells wrap. */
  look?: 'figure' | 'narrow';
}

export interface PrintoutRow {
  cells: (Phrase | undefined)[];
  look?: 'heading' | 'subtotal' | 'total';
}

/** One with no rows is left out. */
export interface PrintoutTable {
  title: Phrase;
  columns: PrintoutColumn[];
  rows: PrintoutRow[];
}

/** What a printed document says, in no language and no markup yet. */
export interface Printout {
  title: TextKey;
  subject: Phrase;
  /** The answers that the printout exists to give. */
  figures: { label: Phrase; value: Phrase }[];
  facts?: Fact[];
  tables: PrintoutTable[];
  footnote?: Phrase;
  signatures?: TextKey[];
  /** JPEGs in base64, each on a page of its own at the end. */
  photos?: string[];
}

export const signed = ({ money, sign }: Pick<Line, 'money' | 'sign'>) => money && formatMoney(money, sign);

export const AMOUNT: PrintoutColumn = { heading: 'common.amount', look: 'figure' };
export const DATE: PrintoutColumn = { heading: 'common.date', look: 'narrow' };
export const DETAILS: PrintoutColumn = { heading: 'printing.details' };
export const TOTAL: Phrase = { key: 'common.total' };

export const lineTable = (title: Phrase, lines: readonly Line[]): PrintoutTable => ({
  title,
  columns: [DATE, DETAILS, AMOUNT],
  rows: lines.map((line) => ({ cells: [line.date && { day: line.date }, [line.title, line.detail], signed(line)] })),
});

/** Labelled amounts. */
export const amountTable = (title: Phrase, lines: readonly Omit<WorkingLine, 'id'>[]): PrintoutTable => ({
  title,
  columns: [DETAILS, AMOUNT],
  rows: lines.map((line) => ({ cells: [line.title, signed(line)], look: line.sum })),
});

export const balancesOn = (day: Day): Phrase => ({ key: 'printing.balances', values: { day: { day } } });
