import { useState } from 'react';
import { z } from 'zod';

import { AccountInput, AmountInput, FormScreen, RecentDayInput } from '@/components/form';
import { AppText, RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { Maturity } from '@/services/savings/maturities';
import { useMaturityQuery, useSaveMaturityMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

function Fields({ savingId, maturity }: { savingId: string; maturity: Maturity }) {
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveMaturityMutation();
  const { name, owner, currency, maturityAmount, received } = maturity;
  return (
    <FormScreen
      title={t('savings.maturityAmount')}
      subtitle={name}
      record={received ? { table: 'maturities', id: received.id } : undefined}
      initial={{
        amount: received?.amount ?? maturityAmount ?? '',
        date: received?.date ?? today,
        accountId: received?.accountId ?? '',
      }}
      rules={() =>
        z.object({ amount: typed.amount(currency), date: typed.day(today), accountId: typed.optional(typed.picked()) })
      }
      onSave={(entry) => save({ ...entry, savingId }).unwrap()}
    >
      <AmountInput label={t('bills.amount_income')} currency={currency} selectTextOnFocus />
      <RecentDayInput />
      <AccountInput />
      <AppText size="label" color="soft">
        {t('assetId' in owner ? 'savings.depositLeaves' : 'savings.policyEnds')}
      </AppText>
    </FormScreen>
  );
}

/** The money that a deposit or a policy paid out, at maturity or before it. */
export function MaturityForm({ route }: ScreenProps<{ savingId: string }>) {
  const { savingId } = route.params;
  const { t } = useWords();
  const query = useMaturityQuery(savingId);
  // The form starts from what was first read, and outlives its being deleted.
  const [first, setFirst] = useState<Maturity | null>();
  if (first === undefined && !query.isFetching && query.data !== undefined) setFirst(query.data);
  return (
    <RecordPage title={t('savings.maturityAmount')} query={{ ...query, data: first }}>
      {(maturity) => <Fields savingId={savingId} maturity={maturity} />}
    </RecordPage>
  );
}
