import { listAssets, saveAsset } from '@/services/savings/assets';
import { saveChit } from '@/services/savings/chitEdits';
import { saveInstalment, takeChit, untakeChit } from '@/services/savings/chitPayments';
import { chitTotals, findChit, listChits } from '@/services/savings/chits';
import { goldRate, saveGoldRate } from '@/services/savings/goldRate';
import { findMaturity, saveMaturity } from '@/services/savings/maturities';
import { findPolicy, listPolicies } from '@/services/savings/policies';
import { savePolicy, setPolicyEnded } from '@/services/savings/policyEdits';
import { editPremium, listPremiums, payPremium } from '@/services/savings/premiums';

import { endpoints } from './api';

export const {
  useChitsInfiniteQuery,
  useChitQuery,
  useChitTotalsQuery,
  usePoliciesQuery,
  usePolicyQuery,
  usePremiumsInfiniteQuery,
  useAssetsQuery,
  useMaturityQuery,
  useGoldRateQuery,
  useSaveChitMutation,
  useSaveInstalmentMutation,
  useTakeChitMutation,
  useUntakeChitMutation,
  useSavePolicyMutation,
  useSetPolicyEndedMutation,
  usePayPremiumMutation,
  useEditPremiumMutation,
  useSaveAssetMutation,
  useSaveMaturityMutation,
  useSaveGoldRateMutation,
} = endpoints(({ query, paged, mutation }) => ({
  chits: paged(listChits),
  chit: query(findChit),
  chitTotals: query(chitTotals),
  policies: query(listPolicies),
  policy: query(findPolicy),
  premiums: paged(listPremiums),
  assets: query(listAssets),
  maturity: query(findMaturity),
  goldRate: query(goldRate),
  saveChit: mutation(saveChit),
  saveInstalment: mutation(saveInstalment),
  takeChit: mutation(takeChit),
  untakeChit: mutation(untakeChit),
  savePolicy: mutation(savePolicy),
  setPolicyEnded: mutation(setPolicyEnded),
  payPremium: mutation(payPremium),
  editPremium: mutation(editPremium),
  saveAsset: mutation(saveAsset),
  saveMaturity: mutation(saveMaturity),
  saveGoldRate: mutation(saveGoldRate),
}));
