import { useField } from 'formik';

import { DayInput } from '@/components/form';
import { Chips } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { addMonths } from '@/rules/dates';
import type { Day } from '@/types/calendar';

const USUAL_MONTHS = [3, 6, 12];

/** A pledge's due date: any day, or a usual term counted `from` a day, which must end `after` another. */
export function DueDateInput({ label, from, after }: { label: string; from: Day; after?: Day | null }) {
  const { t } = useWords();
  const [{ value }, , { setValue }] = useField<Day>('dueDate');
  const terms = USUAL_MONTHS.map((count) => ({ value: addMonths(from, count), label: t('loans.months', { count }) }));
  return (
    <>
      <DayInput name="dueDate" label={label} />
      <Chips
        options={terms.filter((term) => term.value > (after ?? from))}
        value={value}
        onChange={(day) => void setValue(day)}
      />
    </>
  );
}
