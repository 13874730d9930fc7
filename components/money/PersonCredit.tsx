import { skipToken } from '@reduxjs/toolkit/query/react';

import { AppText, Button, Card, LineRow, SectionTitle } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import type { CreditLine } from '@/services/money/creditLedger';
import { useCreditLedgerInfiniteQuery, useOpenCreditQuery } from '@/store/money';
import type { BalanceLine } from '@/types/feeds';

const LATEST = 2;

/** What is owed either way in each currency, the household's own first. */
export function useOpenCredit(personId?: string) {
  const { currency } = useSettings();
  const { data } = useOpenCreditQuery(personId ?? skipToken);
  return (
    data &&
    homeFirst(
      data.map((line) => ({ ...line, currency: line.money.currency })),
      currency,
    )
  );
}

export function CreditRow({ line }: { line: CreditLine }) {
  const { t } = useWords();
  const { balance, money } = line;
  const side = signOf(balance) > 0 ? 'receivable' : 'payable';
  return (
    <LineRow line={line}>
      <AppText size="label" strong>
        {balance === '0'
          ? t('money.creditSettled')
          : t(`money.creditAfter_${side}`, { amount: { ...money, amount: abs(balance) } })}
      </AppText>
    </LineRow>
  );
}

export function CreditPaymentButton({ credit, kind }: { credit: BalanceLine; kind?: 'mint' }) {
  const { t } = useWords();
  const go = useGo();
  const direction = credit.side === 'receivable' ? 'received' : 'paid';
  const params = { personId: credit.personId, currency: credit.money.currency, direction } as const;
  return (
    <Button
      kind={kind}
      icon="add"
      label={t(`money.addPayment_${direction}`)}
      onPress={() => go.to({ screen: 'CreditPaymentForm', params })}
    />
  );
}

/** The latest lines of a person's running credit, for their page. */
export function PersonCredit({ personId }: { personId: string }) {
  const { t } = useWords();
  const go = useGo();
  const lines = useCreditLedgerInfiniteQuery(personId).data?.pages[0]?.items ?? [];
  const [open] = useOpenCredit(lines.length > 0 ? personId : undefined) ?? [];
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('money.credit')} />
      <Card rows testID="credit">
        {lines.slice(0, LATEST).map((line) => (
          <CreditRow key={line.id} line={line} />
        ))}
        <Button
          kind="text"
          label={t('money.wholeCredit')}
          onPress={() => go.to({ screen: 'Credit', params: { personId } })}
        />
      </Card>
      {open && <CreditPaymentButton kind="mint" credit={open} />}
    </>
  );
}
