import { listAssets, saveAsset } from '@/services/savings/assets';
import { saveChit, saveInstalment, takeChit, untakeChit } from '@/services/savings/chitEdits';
import { chitTotals, findChit, listChits } from '@/services/savings/chits';
import { findPolicy, listPolicies, savePolicy, setPolicyEnded } from '@/services/savings/policies';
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
  useSaveChitMutation,
  useSaveInstalmentMutation,
  useTakeChitMutation,
  useUntakeChitMutation,
  useSavePolicyMutation,
  useSetPolicyEndedMutation,
  usePayPremiumMutation,
  useEditPremiumMutation,
  useSaveAssetMutation,
} = endpoints(({ query, paged, mutation }) => ({
  chits: paged(listChits),
  chit: query(findChit),
  chitTotals: query(chitTotals),
  policies: query(listPolicies),
  policy: query(findPolicy),
  premiums: paged(listPremiums),
  assets: query(listAssets),
  saveChit: mutation(saveChit),
  saveInstalment: mutation(saveInstalment),
  takeChit: mutation(takeChit),
  untakeChit: mutation(untakeChit),
  savePolicy: mutation(savePolicy),
  setPolicyEnded: mutation(setPolicyEnded),
  payPremium: mutation(payPremium),
  editPremium: mutation(editPremium),
  saveAsset: mutation(saveAsset),
}));
