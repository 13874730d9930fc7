import { useField } from 'formik';

import { DayInput } from '@/components/form';
import { Chips } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { addMonths } from '@/rules/dates';
import type { Day } from '@/types/calendar';

const USUAL_MONTHS = [3, 6, 12];

/** A pledge's due date: any day, or a usual term counted `from` a day. */
export function DueDateInput({ label, from }: { label: string; from: Day }) {
  const { t } = useWords();
  const [{ value }, , { setValue }] = useField<Day>('dueDate');
  const terms = USUAL_MONTHS.map((count) => ({ value: addMonths(from, count), label: t('loans.months', { count }) }));
  return (
    <>
      <DayInput name="dueDate" label={label} />
      <Chips options={terms} value={value} onChange={(day) => void setValue(day)} />
    </>
  );
}
