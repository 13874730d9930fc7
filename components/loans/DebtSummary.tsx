import { Amount, AppText, Card, Divider, Facts, FigureStrip } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { DebtDetail } from '@/services/loans/detail';

/** The two parts of the balance, and the terms. */
export function DebtSummary({ detail }: { detail: DebtDetail }) {
  const { t } = useWords();
  const { currency, note } = detail.debt;
  const { principal, interest, endedOn } = detail.balance;
  // The page names the method in its header and over the working.
  const terms = detail.terms.filter(({ label }) => label !== 'loans.method');
  return (
    <Card testID="debt-summary">
      {!endedOn && (
        <>
          <FigureStrip
            figures={[
              { label: t('loans.principalLeft'), value: <Amount amount={principal} currency={currency} /> },
              { label: t('loans.interestDue'), value: <Amount amount={interest} currency={currency} /> },
            ]}
          />
          <Divider />
        </>
      )}
      <Facts facts={terms} />
      {note ? <AppText size="label">{note}</AppText> : null}
    </Card>
  );
}
