// Which asset loses the gold of a pledge that lapses.
import { useFormikContext } from 'formik';
import { z } from 'zod';

import { AmountInput, ChoiceInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import type { Pledge } from '@/services/loans/gold';
import type { Asset } from '@/services/savings/assets';
import { useAssetsQuery } from '@/store/savings';

import { useSuggestion } from './useSuggestion';

const NONE = 'none';

export const LAPSED_GOLD = { assetId: '', worth: '' };

/** The assets that may hold its gold. */
export function useGoldAssets(debt: Debt) {
  const skip = debt.kind === 'loan' || debt.goldInAssets === 'no';
  return useAssetsQuery(undefined, { skip }).data?.gold ?? [];
}

export function lapsedGoldRules(gold: Asset[], { assetId }: typeof LAPSED_GOLD) {
  const asset = gold.find(({ id }) => id === assetId);
  return {
    assetId: (gold.length > 0 ? typed.picked() : z.string()).transform(() => asset?.id),
    worth: asset && !asset.weightGrams ? typed.amount(asset.currency) : z.string().transform(() => undefined),
  };
}

export function LapsedGoldInputs({ pledge, gold }: { pledge: Pledge; gold: Asset[] }) {
  const { t, say } = useWords();
  const { assetId } = useFormikContext<typeof LAPSED_GOLD>().values;
  const asset = gold.find(({ id }) => id === assetId);
  const namesake = gold.find(({ name }) => name === pledge.item);
  const likely = pledge.goldInAssets && (gold.length === 1 ? gold[0] : namesake);
  useSuggestion('assetId', likely?.id ?? null);
  useSuggestion('worth', asset && asset === namesake ? asset.value : '');
  return (
    <>
      <ChoiceInput
        name="assetId"
        label={t('loans.lapsedFrom')}
        hint={asset?.weightGrams ? t('loans.lapsedWeight', { weight: say(goldPhrase(pledge.weightGrams)) }) : undefined}
        options={[
          ...gold.map(({ id, name }) => ({ value: id, label: name })),
          { value: NONE, label: t('loans.lapsedFromNone') },
        ]}
      />
      {asset && !asset.weightGrams && (
        <AmountInput
          small
          name="worth"
          label={t('loans.lapsedWorth', { value: { amount: asset.value, currency: asset.currency } })}
          currency={asset.currency}
        />
      )}
    </>
  );
}
