import { useState } from 'react';

import { Amount, AppText, Card, Chip, DateDialog, Divider, Facts, FigureStrip, Notice, Row } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { isWithin, rangeOf } from '@/rules/dates';
import { countdown } from '@/rules/dues';
import type { DebtDetail } from '@/services/loans/detail';
import type { Day } from '@/types/calendar';

import { STATUS_LOOKS } from './DebtRow';

function StatusNotice({ detail: { status, debt, balance, asOf } }: { detail: DebtDetail }) {
  const { t, say, day } = useWords();
  if (status === 'open') return null;
  const name = t(`loans.${status}`);
  const text = balance.endedOn
    ? say([
        t('loans.endedOn', { status: name, day: day(balance.endedOn) }),
        balance.writtenOff === '0' ? t('loans.reopenHint') : { amount: balance.writtenOff, currency: debt.currency },
      ])
    : say([name, countdown(debt.dueDate!, asOf)]);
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

/** `onChange` gets no day for today, so that the page then follows the calendar. */
export function AsOfChips({ asOf, onChange }: { asOf: Day; onChange(day?: Day): void }) {
  const { t, day } = useWords();
  const today = useToday();
  const report = useReport();
  const [picking, setPicking] = useState(false);
  const pick = (picked: Day) =>
    isWithin(picked, rangeOf('')) ? onChange(picked) : report({ message: { key: 'errors.dateRange' }, failed: true });
  return (
    <Row wrap>
      <Chip label={t('loans.toToday')} chosen={asOf === today} onPress={() => onChange()} />
      <Chip
        icon="calendar"
        label={asOf === today ? t('loans.anotherDate') : t('loans.toDay', { day: day(asOf) })}
        chosen={asOf !== today}
        onPress={() => setPicking(true)}
      />
      {picking && <DateDialog value={asOf} onPick={pick} onClose={() => setPicking(false)} />}
    </Row>
  );
}
