// The words by which files say which way money went, and where it was kept.
import type { MoneyKind } from '@/schema';

import { EXPENSE_WORDS, exported, INCOME_WORDS, vocabulary, wordsOf } from './vocabulary';

const SIGNS = new Map<string, MoneyKind>([
  ['+', 'income'],
  ['-', 'expense'],
]);
const kindOfWord = vocabulary({
  income: `${INCOME_WORDS}|c|credits|credited|deposits|receipts|incoming|earning|earned|refund|return|reversal|cashback|வந்தது`,
  expense: `${EXPENSE_WORDS}|d|db|exp|debits|debited|withdraw|withdraws|withdrawn|withdrawals|payments|outgoing|purchase|charge|charges|spend|sent|போனது`,
});

/** A cell that is only a mark: "Cr", "D", "+", செலவு. */
export const markOf = (cell: string) => SIGNS.get(cell) ?? kindOfWord(cell);

/** The one kind that a few words name: "Amount (Dr)", "isIncome", "Transfer-Out". */
export function kindNamedIn(text: string) {
  const kinds = new Set(wordsOf(text.replace(/ in \S+$|\(in .*|a\/c/i, '')).flatMap((word) => kindOfWord(word) ?? []));
  return kindOfWord(text) ?? (kinds.size === 1 ? [...kinds][0] : undefined);
}

export const BANK_MARK = /^[dc]$|(?:^|[^a-z])(?:[dc]r\b|debit|credit|withdraw|deposit)/i;
export const BALANCE = /balance|\bbal\b|இருப்பு|மீதி/i;

const TRANSFER =
  /^\W*(?:(?:incoming|outgoing|internal|self|account)\W)?transfers?(?:[\W_]*(?:in|out|to|from|withdraw))?\W*$/i;
const transferOf = vocabulary({ transfer: 'contra|பரிமாற்றம்|மாற்றம்|கணக்கு மாற்றம்|கணக்கு மாற்றியது' });
export const isTransferMark = (cell: string) => TRANSFER.test(cell) || !!transferOf(cell);

export const outcomeOf = vocabulary({
  made: 'success|successful|completed|complete|settled|posted|pending',
  failed: 'failure|declined|cancelled|canceled|rejected|reverted|void|தோல்வி',
});

const cashOf = vocabulary({ cash: `cash in hand|in hand|கையில்|பணம்|${exported('of_inCash')}` });
export const isCash = (name: string) => !!cashOf(name);

export const ONLINE = /upi|g ?pay|google pay|phone ?pe|paytm|online|wallet|ஜிபே|ஆன்லைன்|வாலட்/i;
export const BANK = /bank|card|savings|account|a\/c|cheque|neft|\b(?:sbi|hdfc|icici|iob|axis|kvb|tmb)\b|வங்கி|காசோலை/i;
export const PURSE = /cash|purse|ரொக்கம்|பர்ஸ்/i;

export const namesAnAccount = (cell: string) => isCash(cell) || [ONLINE, BANK, PURSE].some((words) => words.test(cell));
