import { dayOf, instantOf, timeOf } from '@/rules/dates';
import type { DatePickerProps } from '@/types/device/display';

type Mode = DatePickerProps['mode'];

/** No zone's clocks changed on this day, so it has every time. */
const PLAIN_DAY = '2025-01-15';

export const toPicker = (mode: Mode, value: string) =>
  mode === 'date' ? instantOf(value) : instantOf(PLAIN_DAY, value);

export const fromPicker = (mode: Mode, date: Date) => (mode === 'date' ? dayOf(date) : timeOf(date));
