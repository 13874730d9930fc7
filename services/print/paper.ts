import type { TextKey } from '@/locales';
import { formatMoney } from '@/rules/money';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';
import type { Fact, WorkingLine } from '@/types/working';

export interface PaperColumn {
  heading: TextKey;
  /** Figures are set to the right. Neither they nor `narrow` cells wrap. */
  look?: 'figure' | 'narrow';
}

export interface PaperRow {
  cells: (Phrase | undefined)[];
  look?: 'heading' | 'subtotal' | 'total';
}

/** One with no rows is left out. */
export interface PaperTable {
  title: Phrase;
  columns: PaperColumn[];
  rows: PaperRow[];
}

/** What a printed document says, in no language and no markup yet. */
export interface Paper {
  title: TextKey;
  subject: Phrase;
  /** The answers that the paper exists to give. */
  figures: { label: Phrase; value: Phrase }[];
  facts?: Fact[];
  tables: PaperTable[];
  footnote?: Phrase;
  signatures?: TextKey[];
}

export const signed = ({ money, sign }: Pick<Line, 'money' | 'sign'>) => money && formatMoney(money, sign);

export const AMOUNT: PaperColumn = { heading: 'common.amount', look: 'figure' };
export const DATE: PaperColumn = { heading: 'common.date', look: 'narrow' };
export const DETAILS: PaperColumn = { heading: 'printing.details' };
export const TOTAL: Phrase = { key: 'common.total' };

export const lineTable = (title: Phrase, lines: readonly Line[]): PaperTable => ({
  title,
  columns: [DATE, DETAILS, AMOUNT],
  rows: lines.map((line) => ({ cells: [line.date && { day: line.date }, [line.title, line.detail], signed(line)] })),
});

/** Labelled amounts. */
export const amountTable = (title: Phrase, lines: readonly Omit<WorkingLine, 'id'>[]): PaperTable => ({
  title,
  columns: [DETAILS, AMOUNT],
  rows: lines.map((line) => ({ cells: [line.title, signed(line)], look: line.sum })),
});

export const balancesOn = (day: Day): Phrase => ({ key: 'printing.balances', values: { day: { day } } });
