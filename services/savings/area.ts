import { arrears } from '@/rules/arrears';
import { PAYOUT } from '@/rules/chit';
import { beforeDay } from '@/rules/dues';
import {
  ASSET_TYPES,
  assets,
  chitInstalments,
  chitPayouts,
  chits,
  goldRates,
  maturities,
  policies,
  policyClosings,
  premiums,
} from '@/schema';
import { recordKind, type Area } from '@/services/area';
import type { Reader } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { Holding } from '@/types/feeds';

import { assetLines, depositsDue, listAssets } from './assets';
import {
  chitBalances,
  chitPaymentLines,
  chitsDue,
  instalmentLine,
  instalmentReviewItems,
  payoutLine,
} from './chitFeeds';
import { answerChit, keepGoldInStep } from './chitPayments';
import { instalmentId, payoutId } from './chitIds';
import { chitFigures, chitLine, runningChits } from './chits';
import { realignEarlierMonths } from './earlierMonths';
import { goldRateLine } from './goldRate';
import { answerMaturity, maturityId, maturityLines, savingIdOf } from './maturities';
import { savingsMovements } from './movements';
import { policiesDue, policyLine, requirePolicy } from './policies';
import { closingId, closingLines } from './policyEdits';
import { addPremium, premiumFollowers, premiumId, premiumLines } from './premiums';

const dues = async (reader: Reader, range: DayRange) => [
  ...(await chitsDue(reader, range)),
  ...(await policiesDue(reader, range)),
  ...(await depositsDue(reader, range)),
];

export const savingsArea: Area = {
  records: [
    recordKind(chits, {
      label: 'common.chits',
      searchable: true,
      lines: (_, rows) => rows.map(chitLine),
      answer: (tx, _, due) => answerChit(tx, due),
    }),
    recordKind(chitInstalments, {
      label: 'savings.chitPayments',
      lines: chitPaymentLines(instalmentLine),
      idOf: (row) => instalmentId(row.chitId, row.number),
    }),
    recordKind(chitPayouts, {
      label: 'savings.chitPayouts',
      lines: chitPaymentLines(payoutLine),
      afterwards: keepGoldInStep,
      idOf: (row) => payoutId(row.chitId),
    }),
    recordKind(policies, {
      label: 'common.insurance',
      searchable: true,
      lines: (_, rows) => rows.map(policyLine),
      answer: async (tx, { id }, due) =>
        due.turn === PAYOUT
          ? answerMaturity(tx, due, (await requirePolicy(tx, id)).usualAccountId)
          : addPremium(tx, { policyId: id, dueDate: due.turn, amount: due.amount }),
    }),
    recordKind(premiums, {
      label: 'savings.premium',
      lines: premiumLines,
      idOf: (row) => premiumId(row.policyId, row.dueDate),
    }),
    recordKind(policyClosings, {
      label: 'savings.policyClosing',
      lines: closingLines,
      idOf: (row) => closingId(row.policyId),
    }),
    recordKind(assets, {
      label: 'common.assets',
      searchable: true,
      types: ASSET_TYPES.map((type) => [type, `savings.type_${type}`]),
      lines: assetLines,
      answer: (tx, _, due) => answerMaturity(tx, due),
    }),
    recordKind(maturities, {
      label: 'savings.maturities',
      lines: maturityLines,
      idOf: (row) => maturityId(savingIdOf(row)),
    }),
    recordKind(goldRates, { label: 'savings.goldRate', lines: (_, rows) => rows.map(goldRateLine) }),
  ],
  followers: [...premiumFollowers, ...savingsMovements],
  agenda: dues,
  overdue: async (reader) => arrears(await dues(reader, beforeDay(reader.today()))),
  balances: chitBalances,
  holdings: async (reader) => [
    ...(await listAssets(reader)).lines.flatMap((line): Holding[] =>
      line.matured ? [] : [{ ...line, part: 'assets' }],
    ),
    ...chitFigures(await runningChits(reader), 'savings').map((line): Holding => ({ ...line, part: 'savings' })),
  ],
  afterMerge: realignEarlierMonths,
  reviewItems: instalmentReviewItems,
};
