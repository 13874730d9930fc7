import { useState } from 'react';

import { DateDialog, DateStepper, Labelled } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/rules/dates';
import type { Day } from '@/types/calendar';

/** A sheet's date. While it is today it follows the calendar, so a sheet left open overnight starts the new day. */
export function useSheetDay(first?: Day) {
  const today = useToday();
  const [chosen, setChosen] = useState(first && first < today ? first : null);
  return [chosen ?? today, (day: Day) => setChosen(day < today ? day : null)] as const;
}

/** Steps through the days up to today, and says why it goes no further. */
export function DayStepper({ value, onChange, detail }: { value: Day; onChange(day: Day): void; detail?: string }) {
  const { t, nearDay } = useWords();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const [refused, setRefused] = useState(false);

  function choose(day: Day) {
    setRefused(day > today);
    if (day <= today) onChange(day);
  }

  return (
    <Labelled error={refused ? t('errors.future') : undefined}>
      <DateStepper
        label={nearDay(value, today)}
        detail={detail}
        onStep={(step) => choose(addDays(value, step))}
        onPress={() => setPicking(true)}
      />
      {picking && <DateDialog value={value} onPick={choose} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}
