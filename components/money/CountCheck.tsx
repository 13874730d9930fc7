import { useFormikContext } from 'formik';

import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { countDifference, countedAmount } from '@/rules/counts';
import { typed } from '@/rules/typed';
import { CASH } from '@/schema';
import { useExpectedCountQuery } from '@/store/money';

import { SameAssetInput } from './SameAssetInput';

type Values = Record<'accountId' | 'assetId' | 'amount' | 'currency' | 'date', string> & {
  overdrawn: boolean;
  createdAt?: string;
};

/** What the book expects a count to find, and the difference. A first count has none, and may replace an asset. */
export function CountCheck({ id }: { id?: string }) {
  const { t, say } = useWords();
  const { accountId, assetId, amount: text, currency, date, overdrawn, createdAt } = useFormikContext<Values>().values;
  const { currentData: expected } = useExpectedCountQuery({
    account: accountId || CASH,
    currency,
    date,
    id,
    createdAt,
  });
  const { data: amount } = typed.amount(currency, { zero: true }).safeParse(text);
  const found = amount && countedAmount({ amount, overdrawn });
  return (
    <>
      {expected ? (
        <Notice
          tone={!found ? 'plain' : found === expected ? 'good' : 'warn'}
          text={say([
            t('money.bookSays', { amount: { amount: expected, currency } }),
            found && countDifference(found, expected, currency),
          ])}
        />
      ) : null}
      {((expected === null && !id) || !!assetId) && <SameAssetInput />}
    </>
  );
}
