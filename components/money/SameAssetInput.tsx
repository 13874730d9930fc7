import { useFormikContext } from 'formik';

import { ChoiceInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { useAssetsLikeAccountsQuery } from '@/store/money';

/** Offers to replace an asset that holds the same money. Its value fills the form's amount, if that is empty. */
export function SameAssetInput() {
  const { t, say } = useWords();
  const { values, setValues } = useFormikContext<{ assetId: string; amount: string; currency: string }>();
  const { data: assets = [] } = useAssetsLikeAccountsQuery();
  if (assets.length === 0) return null;

  function choose(assetId: string) {
    const { amount, currency } = (!values.amount && assets.find(({ id }) => id === assetId)) || values;
    void setValues({ ...values, assetId, amount, currency });
  }

  return (
    <ChoiceInput
      name="assetId"
      label={t('money.sameAsAsset')}
      hint={t('money.sameAsAssetHint')}
      options={[
        { value: '', label: t('common.no') },
        ...assets.map(({ id, name, amount, currency }) => ({ value: id, label: say([name, { amount, currency }]) })),
      ]}
      onChange={choose}
    />
  );
}
