import { sum } from '@/rules/decimal';
import { beforeDay } from '@/rules/dues';
import { ASSET_TYPES, assets, chitInstalments, chitPayouts, chits, policies, premiums } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import type { Reader } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem, Holding } from '@/types/feeds';
import { groupBy } from '@/utils/collections';

import { assetLine, listAssets } from './assets';
import { chitBalances, chitFlows, chitPaymentLines, instalmentReviewItems, instalmentsDue } from './chitFeeds';
import { chitFigures, chitLine, runningChits } from './chits';
import { chitMovements } from './movements';
import { policyLine, premiumsDue } from './policies';
import { premiumFollowers, premiumLines } from './premiums';

const dues = async (reader: Reader, range: DayRange) => [
  ...(await instalmentsDue(reader, range)),
  ...(await premiumsDue(reader, range)),
];

/** One line for each chit or policy that is behind: since when, and how much in all. */
async function arrears(reader: Reader): Promise<AgendaItem[]> {
  const missed = groupBy(await dues(reader, beforeDay(reader.today())), ({ id }) => id);
  return [...missed.values()].map((items) => {
    const [first] = items;
    if (items.length === 1) return first;
    const money = { ...first.money!, amount: sum(items.map((item) => item.money!.amount)) };
    return { ...first, money, detail: { key: 'savings.unpaidCount', values: { number: items.length } } };
  });
}

export const savingsArea: Area = {
  records: [
    recordKind(chits, { label: 'common.chits', searchable: true, lines: (_, rows) => rows.map(chitLine) }),
    recordKind(chitInstalments, { label: 'savings.chitPayments', lines: chitPaymentLines }),
    recordKind(chitPayouts, { label: 'savings.chitPayouts', lines: chitPaymentLines }),
    recordKind(policies, { label: 'common.insurance', searchable: true, lines: (_, rows) => rows.map(policyLine) }),
    recordKind(premiums, { label: 'savings.premium', lines: premiumLines }),
    recordKind(assets, {
      label: 'common.assets',
      searchable: true,
      types: ASSET_TYPES.map((type) => [type, `savings.type_${type}`]),
      lines: (_, rows) => rows.map(assetLine),
    }),
  ],
  followers: [...premiumFollowers, ...chitMovements],
  agenda: dues,
  overdue: arrears,
  balances: chitBalances,
  holdings: async (reader) => [
    ...(await listAssets(reader)).lines.map((line): Holding => ({ ...line, part: 'assets' })),
    ...chitFigures(await runningChits(reader), 'savings').map((line): Holding => ({ ...line, part: 'savings' })),
  ],
  flows: chitFlows,
  reviewItems: instalmentReviewItems,
};
