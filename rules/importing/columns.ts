import { exportText } from '@/locales/exportText';
import type { ImportTarget } from '@/types/importing';
import { remembered } from '@/utils/remembered';

import { hasTamil } from '../text';
import { bare, EXPENSE_WORDS, exported, INCOME_WORDS, wordsOf } from './vocabulary';

// Each field's headings, the likeliest first. The heading that an export gives it comes before them all.
const PERSON = {
  name: 'full name|guest|guest name|person|person name|given by|donor|contact name|display name|first name|given name|முதல் பெயர்|நபர்|விருந்தினர்|விருந்தினர் பெயர்|செய்தவர்|மொய் செய்தவர்|peyar',
  surname: 'last name|family name|second name|middle name|additional name|குடும்பப் பெயர்|கடைசிப் பெயர்',
  initial: 'initial|முதலெழுத்து|தலைப்பெழுத்து',
  village: 'village name|town|place|city|native|native place|ஊர் பெயர்|கிராமம்|சொந்த ஊர்|ஊரு|oor|ooru|இடம்|address|முகவரி',
  kinName:
    "father|father's name|father name|husband|husband's name|husband name|spouse|spouse name|s/o|w/o|father/husband|father/husband name|தந்தை|தந்தை பெயர்|தகப்பனார் பெயர்|அப்பா பெயர்|கணவர் பெயர்|த/பெ|க/பெ|தந்தை / துணைவர் பெயர்",
};
const CONTACT = {
  relation: 'relationship|உறவு',
  phone:
    'phone no|phone number|mobile|mobile no|mobile number|cell|tel|telephone|contact|contact no|contact number|போன்|கைபேசி|கைபேசி எண்|அலைபேசி|அலைபேசி எண்|தொலைபேசி|தொலைபேசி எண்|செல்|மொபைல்',
};
const NOTE = 'note|description|particulars|narration|details|remark|memo|comment|விவரம்|விபரம்|விளக்கம்';
const DATE = 'transaction date|txn date|tran date|dt|நாள்|திகதி|thethi|value date';
const MONEY = { amount: 'amt|cash|money|rupees|rs|inr|பணம்|ரொக்கம்|ரூபாய்|ரூ|thogai', currency: 'ccy|currency code|நாணயம்' };

const HEADINGS = {
  moi: {
    ...PERSON,
    inCash: '',
    online: 'gpay|google pay|phonepe|upi|bank transfer|cheque|ஜிபே|காசோலை',
    ...MONEY,
    amount: `moi|moi amount|gift amount|மொய்|மொய் தொகை|மொய்த் தொகை|மொய்ப் பணம்|மொய் பணம்|${MONEY.amount}`,
    received: 'amount received|வந்தது|வரவு',
    given: 'amount given|செய்தது',
    byUpi: '',
    item: 'gift|gift item|பரிசு|அன்பளிப்பு|சீர்',
    goldGrams: 'gold|gram|தங்கம்|கிராம்',
    goldPavun: 'pavun|sovereign|gold sovereign|பவுன்|சவரன்',
    direction: 'kind|type|given/received|received/given|வகை',
    ...CONTACT,
    note: NOTE,
    event: 'event name|function|function name|occasion|விசேஷம்|விழா',
    date: `event date|function date|${DATE}`,
    eventKind: '',
    ours: '',
    host: '',
    hostVillage: '',
    hostKinName: 'நடத்துபவரின் தந்தை / துணைவர்',
    account: '',
    handedOver: '',
  },
  people: {
    ...PERSON,
    ...CONTACT,
    birthday: 'date of birth|dob|birth date|பிறந்த தேதி',
    birthYear: 'year of birth',
    notes: NOTE,
    birthStar: 'star|nakshatra|நட்சத்திரம்',
    birthRasi: 'rasi',
    birthTamilMonth: '',
    remembranceTithi: '',
    remembranceTamilMonth: '',
    diedOn: '',
  },
  transactions: {
    date: DATE,
    ...MONEY,
    amount: `${MONEY.amount}|value|cost|price|விலை`,
    kind: 'type|transaction type|income/expense|dr/cr|cr/dr|debit/credit|credit/debit|வரவு/செலவு',
    income: `${INCOME_WORDS}|credit amount|deposit amount|deposit amt|income amount|வரவுத் தொகை|வரவு தொகை`,
    expense: `${EXPENSE_WORDS}|debit amount|withdrawal amount|withdrawal amt|expense amount|செலவுத் தொகை|செலவு தொகை`,
    category: 'category name|head|பிரிவு|இனம்',
    note: `${NOTE}|item|purpose|பொருள்`,
    ...PERSON,
    name: `payee|party|party name|paid to|யாருக்கு|${PERSON.name}`,
    account: `account name|wallet|${exported('of_transfers_fromAccount')}`,
    otherAccount: `transfer|transfer account|${exported('of_transfers_toAccount')}`,
    payLater: '',
    status: '',
    crop: '',
    event: '',
    regularBill: '',
    regularBillDue: '',
  },
};

export type ImportField = { [Target in ImportTarget]: keyof (typeof HEADINGS)[Target] }[ImportTarget];

/** What each column of a file holds. `null` leaves the column out. */
export type Columns = (ImportField | null)[];

export const IMPORT_TARGETS = Object.keys(HEADINGS) as ImportTarget[];

export const fieldsOf = (target: ImportTarget) => Object.keys(HEADINGS[target]) as ImportField[];

/** Where an export's name for a field would be a misleading heading in other files. */
const EXPORTED_AS: Partial<Record<ImportField, string>> = {
  handedOver: 'moiEntries_paidOn',
  regularBill: 'bill',
  regularBillDue: 'billDate',
};

export const labelOf = (field: ImportField) => exportText(`of_${EXPORTED_AS[field] ?? field}`)!;

/** Those that can be gathered from several columns. */
export const GATHERED_FIELDS: Columns = ['note', 'notes', 'surname', 'phone'];

export const AMOUNT_FIELDS: Columns = ['amount', 'inCash', 'online', 'income', 'expense', 'received', 'given'];

/** Where a transaction says what it was. */
export const WORDED_FIELDS: ImportField[] = ['note', 'category', 'name'];

/** A file needs a column from each of these groups. */
const NEEDED: Record<ImportTarget, [ImportField, ...ImportField[]][]> = {
  moi: [['name'], ['amount', 'inCash', 'online', 'received', 'given', 'item', 'goldGrams', 'goldPavun']],
  people: [['name']],
  transactions: [['date'], ['amount', 'income', 'expense']],
};

export const missingFields = (target: ImportTarget, columns: Columns) =>
  NEEDED[target].filter((group) => !group.some((field) => columns.includes(field))).map(([field]) => field);

/** Headings are looked for this far down, under any title lines. */
export const HEADING_ROWS = 50;
const LONGEST_HEADING = 80;

const knownHeadings = remembered((target: ImportTarget) => {
  const known = new Map<string, { field: ImportField; rank: number }>();
  for (const [field, ways] of Object.entries(HEADINGS[target]) as [ImportField, string][]) {
    for (const way of `${Object.values(labelOf(field)).join('|')}|${field}|${ways}`.split('|').map(bare)) {
      if (way && !known.has(way)) known.set(way, { field, rank: known.size });
    }
  }
  return known;
});

export const fieldOfWord = (target: ImportTarget, word: string) =>
  knownHeadings(target).get(word) ?? knownHeadings(target).get(word.replace(/(s|கள்)$/, ''));

/** A heading whole; then without its unit, "Amount (Rs.)"; each language of "பெயர் / Name"; "Name of guest" turned round. */
const readingsOf = (heading: string) =>
  [
    heading.replace(/^\s*₹\s*$/, 'rs'),
    heading.replace(/[([].*|\s(in\s)?(rs|inr|rupees|ரூ|ரூபாய்)\.?\s*$/i, ''),
    ...(/[a-z]/i.test(heading) && hasTamil(heading) ? [/[a-z]/gi, /[^a-z]/gi] : []).map((script) =>
      heading.replace(script, ''),
    ),
    heading.replace(/(.+) of (?:the )?(.+)/i, '$2 $1'),
    ...heading.split('/'),
  ]
    .map(bare)
    .flatMap((word) => [word, word.replace(/(s|கள்)$/, '')]);

export const withColumn = (columns: Columns, index: number, field: ImportField | null): Columns =>
  columns.map((other, at) =>
    at === index ? field : other === field && !GATHERED_FIELDS.includes(field) ? null : other,
  );

const isFigure = (cell: string) => /^\s*\d/.test(cell);

/** The row that reads best as headings, and what it says of each column. `headingRow` is -1 if there is none. */
export function recogniseColumns(rows: readonly string[][], target: ImportTarget) {
  const known = knownHeadings(target);
  const top = rows.slice(0, HEADING_ROWS);
  const unread: Columns = Array<null>(Math.max(0, ...top.map((row) => row.length))).fill(null);
  let best = { headingRow: -1, columns: unread, score: 0 };

  for (const [headingRow, row] of top.entries()) {
    const found = row.flatMap((heading, index) => {
      const match =
        /^\s*[^\d\s]/.test(heading) &&
        heading.length <= LONGEST_HEADING &&
        readingsOf(heading).find((word) => known.has(word));
      return match ? [{ index, ...known.get(match)! }] : [];
    });
    let columns = unread;
    // The likeliest heading is placed last, and so keeps its field.
    for (const { index, field } of found.sort((a, b) => b.rank - a.rank || b.index - a.index))
      columns = withColumn(columns, index, field);
    // Beside a known heading, one word is enough for a needed field: மொய் செய்தவர் பெயர், "Date paid".
    for (const field of found.length > 0 ? missingFields(target, columns) : []) {
      const names = (heading: string) =>
        wordsOf(heading.slice(0, LONGEST_HEADING))
          .slice(0, 4)
          .some((word) => known.get(word)?.field === field);
      const taken = columns;
      columns = withColumn(
        taken,
        row.findIndex((heading, at) => !taken[at] && names(heading)),
        field,
      );
    }
    const complete = missingFields(target, columns).length === 0;
    // In a file with no headings, a record may hold a word such as செலவு.
    const figures = row.some(isFigure);
    if (figures && !complete) continue;
    const score = columns.filter(Boolean).length * (complete ? 2 : 1);
    if (score > best.score) best = { headingRow, columns, score };
    if (complete && !figures && found.length > 1) break;
  }
  // Where no heading is known, they are still the words just above the first figures.
  const firstFigures = top.findIndex((row) => row.some(isFigure));
  if (best.score === 0 && top[firstFigures - 1]?.[1]) best.headingRow = firstFigures - 1;
  return best;
}
