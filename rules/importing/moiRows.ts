import type { MoiDirection } from '@/schema';
import type { MoiRecord, WrittenEvent, WrittenPerson } from '@/types/importing';
import type { Money } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { parseNumber } from '../amount';
import { sum } from '../decimal';
import { toGrams, type GoldUnit } from '../gold';
import { totalsByCurrency } from '../money';
import type { Cells, FileRow } from './cells';
import type { ImportField } from './columns';
import { BANK, ONLINE } from './marks';
import { neededPersonIn } from './peopleRows';
import { directionOf, eventKindOf, vocabulary, yesOrNo } from './vocabulary';

/** In place of a function's id: the user wants the functions that the file names. */
export const EVENTS_IN_FILE = 'file';

const goldUnitOf = vocabulary({ grams: 'g|gm|gms|gram|கிராம்|கி', pavun: 'pavan|sovereign|sovereigns|பவுன்|சவரன்' });
const FRACTIONS = new Map(
  Object.entries({ '0.25': '1/4 ¼ கால்', '0.5': '1/2 ½ அரை', '0.75': '3/4 ¾ முக்கால்' }).flatMap(([value, ways]) =>
    ways.split(' ').map((way) => [way, value]),
  ),
);

/** "4", "4 g", "1/2 பவுன்". */
const gramsIn = (columnUnit: GoldUnit) => (cell: string) => {
  const [, figure = '', word] = /^([\d.,/¼½¾]+|\S+) ?(.*)$/.exec(cell) ?? [];
  const weight = FRACTIONS.get(figure) ?? parseNumber(figure);
  const unit = word ? goldUnitOf(word) : columnUnit;
  return weight && unit && toGrams(weight, unit);
};

/** A notebook has one column for all gifts: "1 பவுன் மோதிரம்". */
function goldAsAmount(cell: string) {
  const [, weight, item = ''] =
    /^(\S+ ?(?:பவுன்|சவரன்|கிராம்|pav[au]n|sovereigns?|grams?))(?: (\D{1,40}))?$/i.exec(cell) ?? [];
  const grams = weight && gramsIn('grams')(weight);
  return grams && !/வெள்ளி|silver/i.test(item) ? { grams, item } : undefined;
}

function unsignedIn(cells: Cells, row: FileRow, field: ImportField) {
  const money = cells.money(row, field);
  return money?.sign === '-' || money?.side ? cells.refuse(row, field, 'importing.signedAmount') : money;
}

/** The amount, which may also be written as its parts in cash and online. */
function amountIn(cells: Cells, row: FileRow, whole: Money | undefined) {
  if (!cells.has('inCash') && !cells.has('online')) return whole;
  const [added, other] = totalsByCurrency(
    (['inCash', 'online'] as const).flatMap((field) => unsignedIn(cells, row, field) ?? []),
  );
  if (other || (whole && added && whole.amount !== added.amount)) throw new Refusal('importing.partsDiffer');
  return whole ?? added;
}

/** By a yes, by a word such as GPay, or by standing wholly in the column for online gifts. */
function paidOnline(cells: Cells, row: FileRow, amount: string | null) {
  const cell = cells.text(row, 'byUpi');
  if (cell) return yesOrNo(cell) === 'yes' || ONLINE.test(cell) || BANK.test(cell);
  return cells.money(row, 'online')?.amount === amount;
}

/** A dated row is of our own function if the moi was received, and otherwise of that person's, unless the file says. */
function eventIn(cells: Cells, row: FileRow, person: WrittenPerson, direction: MoiDirection): WrittenEvent | undefined {
  const title = cells.line(row, 'event');
  if (!cells.has('date') || !(title || cells.filled(row, 'date'))) return undefined;
  const name = cells.line(row, 'host');
  const stated = cells.value(row, 'ours', yesOrNo);
  const ours = stated ? stated === 'yes' : !name && direction === 'received';
  const host = { name, village: cells.line(row, 'hostVillage'), kinName: cells.line(row, 'hostKinName') };
  return {
    title,
    date: cells.value(row, 'date', cells.dayOf) ?? cells.refuse(row, 'date', 'importing.badCell'),
    kind: eventKindOf(cells.text(row, 'eventKind')) ?? title.split(' ').map(eventKindOf).find(Boolean),
    ours,
    host: name ? host : ours || cells.has('host') ? undefined : person,
  };
}

export const moiRows =
  (cells: Cells, unmarked: MoiDirection) =>
  (row: FileRow, line: number): MoiRecord[] => {
    const person = neededPersonIn(cells, row);
    const direction = cells.value(row, 'direction', directionOf);
    // Alone, "Given" may as well mean what the guest gave.
    const twoSided = cells.has('received') && cells.has('given');
    // A column headed "Gift" may hold money and gold as well as things.
    const gift = cells.words(row, 'item');
    const giftMoney = gift && cells.moneyOf(gift) ? (unsignedIn(cells, row, 'item') ?? null) : undefined;
    const giftGold = (['amount', 'goldGrams', 'goldPavun'] as const).some(cells.has) ? undefined : goldAsAmount(gift);
    const gold = giftGold ?? goldAsAmount(cells.text(row, 'amount'));
    const amounts = (['amount', 'received', 'given'] as const).flatMap((field) => {
      const written = gold && field === 'amount' ? undefined : unsignedIn(cells, row, field);
      const money = field === 'amount' ? amountIn(cells, row, written) : written;
      const kind = twoSided && field !== 'amount' ? field : direction;
      return money ? [{ kind, amount: money.amount, currency: money.currency }] : [];
    });
    if (giftMoney && amounts.length === 0)
      amounts.push({ kind: direction, amount: giftMoney.amount, currency: giftMoney.currency });
    if (giftMoney && amounts[0]!.amount !== giftMoney.amount) cells.refuse(row, 'item', 'importing.secondAmount');
    const weights = [
      gold?.grams,
      cells.value(row, 'goldGrams', gramsIn('grams')),
      cells.value(row, 'goldPavun', gramsIn('pavun')),
    ];
    const grams = weights.some(Boolean) ? sum(weights.map((weight) => weight || '0')) : '0';
    const things = {
      item: [gold?.item, giftMoney === undefined && !giftGold && gift].filter(Boolean).join(', '),
      goldGrams: grams === '0' ? null : grams,
    };
    if (amounts.length === 0 && !things.item && !things.goldGrams) throw new Refusal('importing.noGift');

    const parts = amounts.length > 0 ? amounts : [{ kind: direction, amount: null, currency: cells.currency(row) }];
    return parts.map((part, index) => ({
      line,
      person,
      event: eventIn(cells, row, person, part.kind ?? unmarked),
      note: cells.note(row),
      byUpi: paidOnline(cells, row, part.amount),
      account: cells.words(row, 'account'),
      paidOn: cells.value(row, 'handedOver', cells.dayOf),
      kind: part.kind,
      amount: part.amount,
      currency: part.currency,
      item: index === 0 ? things.item : '',
      goldGrams: index === 0 ? things.goldGrams : null,
    }));
  };
