import { useState } from 'react';

import { Chip, DateDialog, Row } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/rules/dates';
import type { Day } from '@/types/calendar';

import { FormField, type InputProps } from './FormField';
import { PickerInput } from './PickerInput';

interface RecentDayInputProps extends Partial<InputProps> {
  /** Takes over setting the value, where a date changes other values with it. */
  onChange?(day: Day): void;
}

/** When something happened: today, yesterday, or a date from the picker. */
export function RecentDayInput({ name = 'date', label, onChange, ...input }: RecentDayInputProps) {
  const { t, day } = useWords();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [open, setOpen] = useState(false);
  return (
    <FormField name={name} label={label ?? t('common.when')} {...input}>
      {({ value, set: setValue }) => {
        const set = onChange ?? setValue;
        const other = !!value && value !== today && value !== yesterday;
        return (
          <Row wrap>
            <Chip label={t('common.today')} chosen={value === today} onPress={() => set(today)} />
            <Chip label={t('common.yesterday')} chosen={value === yesterday} onPress={() => set(yesterday)} />
            <Chip
              icon="calendar"
              label={other ? day(value) : t('common.date')}
              chosen={other}
              onPress={() => setOpen(true)}
            />
            {open && <DateDialog value={value || today} onPick={set} onClose={() => setOpen(false)} />}
          </Row>
        );
      }}
    </FormField>
  );
}

/** Any date, or with `mode="time"` a time of day, shown in the app's own words. */
export function DayInput({ mode = 'date', ...input }: InputProps & { label: string; mode?: 'date' | 'time' }) {
  const { day, time } = useWords();
  const today = useToday();
  const [icon, inWords, start] =
    mode === 'date' ? (['calendar-outline', day, today] as const) : (['time-outline', time, '09:00'] as const);
  return (
    <PickerInput {...input} icon={icon} inWords={(value) => value && inWords(value)}>
      {(picker) => <DateDialog {...picker} mode={mode} value={picker.value || start} />}
    </PickerInput>
  );
}
