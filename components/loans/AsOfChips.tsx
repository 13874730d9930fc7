import { useState } from 'react';

import { Chip, DateDialog, Row } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { isWithin, rangeOf } from '@/rules/dates';
import type { Day } from '@/types/calendar';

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
