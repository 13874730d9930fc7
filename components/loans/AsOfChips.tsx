import { useState } from 'react';

import { Chip, DateDialog, Row } from '@/components/ui';
import { LAST_DAY } from '@/constants/limits';
import { useReport } from '@/context/OutcomeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { Day } from '@/types/calendar';

/** `onChange` gets no day for today, so that the page then follows the calendar. */
export function AsOfChips({ asOf, start, onChange }: { asOf: Day; start: Day; onChange(day?: Day): void }) {
  const { t, day } = useWords();
  const today = useToday();
  const report = useReport();
  const [picking, setPicking] = useState(false);

  function pick(picked: Day) {
    if (picked < start) report({ message: t('loans.beforeStart', { day: day(start) }), failed: true });
    else if (picked > LAST_DAY) report({ message: t('errors.dateRange'), failed: true });
    else onChange(picked);
  }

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
