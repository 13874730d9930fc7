import { exportText } from '@/locales/exportText';

/** Text without case, spaces or punctuation: "S. No" and "s.no." are one word. */
export const bare = (text: string) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** The words of a heading, also where a program has joined them: "billingAmount", "billing_amount". */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[\p{L}\p{M}]+/gu) ?? [];

/** What an export writes under this name, in both languages. */
export const exported = (name: string) => Object.values(exportText(name) ?? {}).join('|');

/** Looks a cell up among the ways, parted by `|`, in which people write each value. */
export function vocabulary<Value extends string>(ways: Record<Value, string>) {
  const values = new Map(
    (Object.keys(ways) as Value[]).flatMap((value) =>
      `${value}|${ways[value]}|${exported(`is_${value}`)}`.split('|').map((way) => [bare(way), value] as const),
    ),
  );
  values.delete('');
  return (text: string) => values.get(text) ?? (text ? values.get(bare(text.normalize('NFKC'))) : undefined);
}

export const INCOME_WORDS = 'credit|cr|deposit|receipt|received|in|money in|cash in|paid in|inflow|வரவு|வருமானம்|varavu';
export const EXPENSE_WORDS =
  'expenses|expenditure|debit|dr|withdrawal|payment|paid|spent|out|money out|cash out|paid out|outflow|செலவு|பற்று|selavu';

export const directionOf = vocabulary({
  received: 'in|got|வந்தது|வந்த|வரவு|பெற்றது|வாங்கியது',
  given: 'out|gave|செய்தது|செய்த|கொடுத்தது|செலவு',
});

export const eventKindOf = vocabulary({
  wedding: 'marriage|திருமணம்',
  housewarming: 'கிரகப்பிரவேசம்',
  earPiercing: 'காதணி விழா',
  puberty: 'சடங்கு',
  funeral: 'இறப்பு',
  other: '',
});

export const yesOrNo = vocabulary({ yes: 'y|true|1|ஆமாம்', no: 'n|false|0' });

const TOTAL = '(?:(?:grand |sub[ -]?|page )?totals?|^sum|(?:ஆக)?மொத்தம்|மொத்த(?:த்)? தொகை|கூடுதல்|கூட்டுத் ?தொகை)';
const CARRIED = [
  '(?:balance )?(?:[bc][/.][fd]|(?:brought|carried|carry) (?:forward|over|down))',
  "(?:opening|closing|initial|starting) balance(?: '.+')?",
  '(?:(?:ஆரம்ப|தொடக்க|முன்|இறுதி|முடிவு) )?(?:இருப்பு|கையிருப்பு)|முன்னிருப்பு',
  'ஆக|மொத்த(?:ச்)? ?(?:மொய்|வரவு|செலவு)|total (?:income|expenses?|amount)',
].join('|');
const SUM_ALONE = new RegExp(`(?:^(?:${CARRIED})|(?:^| )${TOTAL})[ .:=-]*$`, 'i');
const STARTS_AS_TOTAL = new RegExp(`^${TOTAL}[ :=(-]`, 'i');

/** A sum of other rows beyond doubt: "Total", "மேலூர் மொத்தம்", "B/F", "Opening balance". */
export const isSumLabel = (text: string) => SUM_ALONE.test(text);

/** Also "Total (800 guests)". Beside a date, "Total pay" is a record. */
export const isTotalLabel = (text: string) => isSumLabel(text) || STARTS_AS_TOTAL.test(text);
