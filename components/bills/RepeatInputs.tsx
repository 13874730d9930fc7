import { useFormikContext } from 'formik';

import { ChoiceInput, DayInput, NumberInput } from '@/components/form';
import { Card, SwitchRow } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { dueUnder, MAX_MONTHS_APART, sameRepeat, type Repeat } from '@/rules/schedule';
import { typed } from '@/rules/typed';
import type { Bill } from '@/services/bills/bills';

const CHOICES = [
  { value: 'weekly', label: 'bills.weekly', repeat: { every: 1, period: 'week' } },
  { value: 'monthly', label: 'savings.monthly', repeat: { every: 1, period: 'month' } },
  { value: 'fewMonths', label: 'bills.fewMonths', repeat: null },
  { value: 'yearly', label: 'savings.yearly', repeat: { every: 12, period: 'month' } },
] as const;

export interface RepeatValues {
  repeat: (typeof CHOICES)[number]['value'];
  /** Typed only for "Every few months". */
  every: string;
  nextDue: string;
  correctsUnpaid: boolean;
}

export function repeatValues(repeat: Repeat, nextDue = ''): RepeatValues {
  const preset = CHOICES.find((choice) => choice.repeat && sameRepeat(choice.repeat, repeat));
  return {
    repeat: preset?.value ?? 'fewMonths',
    every: String(preset ? 2 : repeat.every),
    nextDue,
    correctsUnpaid: false,
  };
}

export const everyRule = () => typed.whole(1, MAX_MONTHS_APART);

export const repeatOf = ({ repeat, every }: RepeatValues): Repeat =>
  CHOICES.find(({ value }) => value === repeat)?.repeat ?? {
    every: everyRule().safeParse(every).data ?? 1,
    period: 'month',
  };

/** How often a bill comes round, and when next. On an edit the date follows the other answers until it is picked. */
export function RepeatInputs({ bill }: { bill?: Bill }) {
  const { t } = useWords();
  const today = useToday();
  const { values, setValues } = useFormikContext<RepeatValues>();
  const [firstUnpaid] = bill?.correctable ?? [];

  function suggested(given: RepeatValues) {
    if (given.correctsUnpaid && firstUnpaid) return firstUnpaid.date;
    return bill ? dueUnder(bill.schedule, bill.coming.date, repeatOf(given), today) : '';
  }
  function change(changes: Partial<RepeatValues>) {
    const next = { ...values, ...changes };
    void setValues(values.nextDue === suggested(values) ? { ...next, nextDue: suggested(next) } : next);
  }

  return (
    <>
      <ChoiceInput
        name="repeat"
        label={t('bills.howOften')}
        options={CHOICES.map(({ value, label }) => ({ value, label: t(label) }))}
        onChange={(repeat) => change({ repeat })}
      />
      {values.repeat === 'fewMonths' && (
        <NumberInput
          name="every"
          label={t('bills.monthsApart')}
          inputMode="numeric"
          onChangeText={(every) => change({ every })}
        />
      )}
      <DayInput name="nextDue" label={t('savings.nextDue')} hint={bill && t('bills.fromThisDue')} />
      {bill && firstUnpaid && (
        <Card rows>
          <SwitchRow
            title={t('bills.correctUnpaid', { count: bill.correctable.length })}
            detail={t('bills.correctUnpaidHint')}
            value={values.correctsUnpaid}
            onChange={(correctsUnpaid) => change({ correctsUnpaid })}
          />
        </Card>
      )}
    </>
  );
}
