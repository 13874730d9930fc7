import { useState } from 'react';

import { AppText, DateDialog, DateStepper, Segments } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { rangeOf, shiftPeriod, spanOf } from '@/rules/dates';
import type { Period } from '@/types/calendar';

interface PeriodProps {
  value: Period;
  onChange(period: Period): void;
}

const LENGTHS = { month: 7, year: 4, all: 0 };
const SPANS = ['month', 'year', 'all'] as const;

/** A month, a year or all time. */
export function SpanSegments({ value, onChange }: PeriodProps) {
  const { t } = useWords();
  const today = useToday();
  const anchor = today.startsWith(value) ? today : rangeOf(value).from;
  return (
    <Segments
      options={SPANS.map((span) => ({ value: span, label: t(`money.span_${span}`) }))}
      value={spanOf(value)}
      onChange={(span) => onChange(anchor.slice(0, LENGTHS[span]))}
    />
  );
}

export function PeriodStepper({ value, onChange }: PeriodProps) {
  const { period } = useWords();
  const [picking, setPicking] = useState(false);
  if (!value)
    return (
      <AppText strong centered>
        {period(value)}
      </AppText>
    );
  return (
    <>
      <DateStepper
        label={period(value)}
        onStep={(step) => onChange(shiftPeriod(value, step))}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateDialog
          value={rangeOf(value).from}
          onPick={(day) => onChange(day.slice(0, value.length))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
