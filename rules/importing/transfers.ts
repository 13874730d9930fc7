// Money that moved between the owner's own accounts, and so is neither income nor expense.
import type { Day } from '@/types/calendar';
import type { TransactionRecord } from '@/types/importing';
import { pool } from '@/utils/pool';
import { remembered } from '@/utils/remembered';

import { addDays } from '../dates';
import type { Cells, FileRow } from './cells';
import { isTransferMark, markOf } from './marks';
import { bare, yesOrNo } from './vocabulary';

/** A bank may enter a payment so many days after it was made. */
export const DAYS_APART = 3;

/** The days around one, the nearest first. */
export const daysAround = (day: Day) =>
  Array.from({ length: DAYS_APART }, (_, gap) => [addDays(day, -gap - 1), addDays(day, gap + 1)]).flat();

const HINTS = {
  cash: /^(?!.*(?:charge|chg|fee))(?:.*\b(?:atm|atw|nwd|cash (?:withdrawal|wdl|deposit|dep)|by cash)\b|.*ஏடிஎம்)/i,
  wallet: /wallet|top[ -]?up|add(?:ed)? money|upi[ -]?lite/i,
  own: /\bself\b|own a(?:ccount|\/c)|\b(?:card|cc) (?:bill|payment)|payment received|^transfers?\b(?! to| from)/i,
};
export type TransferHint = keyof typeof HINTS;

/** The kind of transfer that a row's words suggest. Only the user knows whether it is one. */
export function transferHintOf({ category, note }: Pick<TransactionRecord, 'category' | 'note'>) {
  const words = `${category} ${note.slice(0, 200)}`.trim();
  return (Object.keys(HINTS) as TransferHint[]).find((hint) => HINTS[hint].test(words));
}

const SURELY_AN_ACCOUNT = /^(?:(?:to|from) ['‘](.+)['’]|transfer ?: ?(.+))$/i;
const MAYBE_AN_ACCOUNT = /^(?:(?:transfer(?:red)? )?(?:to|from):? (.+)|\[(.+)\])$/i;

/** Gives the other account of a row that the file itself calls a transfer, with the field that was used up in saying so. */
export function transferReader(cells: Cells, rows: readonly FileRow[], statement: boolean) {
  const accounts = new Set([...new Set(rows.map((row) => cells.filled(row, 'account')))].map(bare).filter(Boolean));
  const isMark = remembered(isTransferMark);
  const accountIn = remembered((text: string) => {
    const [sure, maybe] = [SURELY_AN_ACCOUNT, MAYBE_AN_ACCOUNT].map((form) => form.exec(text)?.slice(1).join(''));
    return sure ?? (maybe && accounts.has(bare(maybe)) ? maybe : undefined);
  });
  const worded = accounts.size > 0 ? (['category', 'name', 'note'] as const) : (['category', 'name'] as const);

  return (row: FileRow): { other: string; saidIn?: (typeof worded)[number] } | undefined => {
    const [mark, category] = [cells.text(row, 'kind'), cells.filled(row, 'category')];
    const cell = cells.words(row, 'otherAccount');
    const flag = cell && yesOrNo(cell);
    const marked = !statement && isMark(mark);
    const ifMark = isMark(category) ? 'category' : undefined;
    // Some apps keep an expense's category in the column for a transfer's second account.
    if (cell && !flag && (marked || !markOf(mark) || accounts.has(bare(cell)))) return { other: cell, saidIn: ifMark };
    const saidIn = worded.find((field) => accountIn(cells.text(row, field)));
    if (saidIn) return { other: accountIn(cells.text(row, saidIn))!, saidIn };
    if (marked) return { other: ifMark ? '' : category, saidIn: 'category' };
    return flag === 'yes' || (ifMark && !mark && accounts.size > 0) ? { other: '', saidIn: ifMark } : undefined;
  };
}

/** Makes one record of a transfer that the file lists under both of its accounts. */
export function withLegsJoined(records: TransactionRecord[]) {
  const accounts = new Set(records.map(({ account }) => account));
  if (accounts.size < 2 && !records.some(({ transfer }) => transfer)) return records;

  const keyOf = ({ amount, currency }: TransactionRecord, day: Day) => `${day}|${amount}|${currency}`;
  const allows = ({ transfer }: TransactionRecord, { account }: TransactionRecord) =>
    !transfer?.other || !accounts.has(transfer.other) || transfer.other === account;
  function suggests(leg: TransactionRecord, { account }: TransactionRecord) {
    const words = `${leg.category} ${leg.note}`;
    return (
      leg.transfer ||
      transferHintOf(leg) ||
      /transfer|மாற்ற/i.test(words) ||
      (account && words.toLowerCase().includes(account.toLowerCase()))
    );
  }
  const areLegs = (out: TransactionRecord, into: TransactionRecord) =>
    allows(out, into) &&
    allows(into, out) &&
    (out.account === into.account
      ? !out.account && out.transfer && into.transfer
      : suggests(out, into) && suggests(into, out));

  const joined = new Set<TransactionRecord>();
  const incoming = records.filter(({ kind }) => kind === 'income');
  const take = pool(incoming, (record) => keyOf(record, record.date), joined);
  const around = remembered(daysAround);
  for (const near of [false, true])
    for (const out of records) {
      if (out.kind === 'income' || out.transfer?.bothLegs || (near && !out.transfer)) continue;
      const keys = (near ? around(out.date) : [out.date]).map((day) => keyOf(out, day));
      const into = take(keys, (other) => (!near || other.transfer) && areLegs(out, other));
      if (!into) continue;
      out.transfer = { other: into.account || out.transfer?.other || '', bothLegs: true };
      out.account ||= into.transfer?.other ?? '';
      if (!out.note.includes(into.note)) out.note = [out.note, into.note].filter(Boolean).join(' · ');
    }
  return records.filter((record) => !joined.has(record));
}
