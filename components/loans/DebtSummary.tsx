import { Amount, AppText, Card, Divider, Facts, FigureStrip, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { countdown } from '@/rules/dues';
import type { DebtDetail } from '@/services/loans/detail';

import { STATUS_LOOKS } from './DebtRow';

function StatusNotice({ detail: { status, debt, balance, asOf } }: { detail: DebtDetail }) {
  const { t, say, day } = useWords();
  if (status === 'open') return null;
  const text = balance.endedOn
    ? say([
        t('loans.endedOn', { status: t(`loans.${status}`), day: day(balance.endedOn) }),
        balance.writtenOff === '0' ? t('loans.reopenHint') : { amount: balance.writtenOff, currency: debt.currency },
      ])
    : say(countdown(debt.dueDate!, asOf));
  return <Notice {...STATUS_LOOKS[status]} text={text} />;
}

/** What comes before the working: the status, the two parts of the balance, and the terms. */
export function DebtSummary({ detail }: { detail: DebtDetail }) {
  const { t } = useWords();
  const { currency, note } = detail.debt;
  const { principal, interest, overpaid, endedOn } = detail.balance;
  // The page names the method in its header and over the working.
  const terms = detail.terms.filter(({ label }) => label !== 'loans.method');
  return (
    <>
      <StatusNotice detail={detail} />
      {overpaid !== '0' && (
        <Notice tone="warn" text={t('loans.overpaidBy', { amount: { amount: overpaid, currency } })} />
      )}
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
    </>
  );
}
