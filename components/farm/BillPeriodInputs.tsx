import { useFormikContext } from 'formik';

import { DayInput, SwitchInput } from '@/components/form';
import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { BillPeriod } from '@/rules/milk';
import { useOverlappingBillQuery } from '@/store/farm';
import type { DayRange } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { BillLitresInput } from './BillLitresInput';

type Period = Required<BillPeriod>;

/** A bill form's period, and the one that it opened with. */
export function periodValues({ fromDate, toDate, fromEvening, toMorning }: Period, loggedLitres?: string | null) {
  const opened = { fromDate, toDate, fromEvening, toMorning };
  return { ...opened, opened, loggedLitres: loggedLitres ?? '' };
}

type PeriodValues = ReturnType<typeof periodValues>;

/** Half a day belongs to the date that it was proposed for. Any other date is taken whole. */
export const periodOf = ({ fromDate, toDate, fromEvening, toMorning, opened }: PeriodValues): Period => ({
  fromDate,
  toDate,
  fromEvening: fromEvening && fromDate === opened.fromDate,
  toMorning: toMorning && toDate === opened.toDate,
});

export const overlapPhrase = ({ from, to }: DayRange): Phrase => ({
  key: 'farm.overlap',
  values: { from: { day: from }, to: { day: to } },
});

/** A milk bill's days and their litres. */
export function BillPeriodInputs({ id }: { id?: string }) {
  const { t, say } = useWords();
  const { values } = useFormikContext<PeriodValues>();
  const { opened } = values;
  const period = periodOf(values);
  const { currentData: other } = useOverlappingBillQuery({ ...period, id });
  const asOpened = (Object.keys(period) as (keyof Period)[]).every((name) => period[name] === opened[name]);
  return (
    <>
      <DayInput name="fromDate" label={t('farm.fromDate')} />
      {opened.fromEvening && period.fromDate === opened.fromDate && (
        <SwitchInput name="fromEvening" label={t('farm.of_fromEvening')} hint={t('farm.fromEveningHint')} />
      )}
      <DayInput name="toDate" label={t('farm.toDate')} />
      {opened.toMorning && period.toDate === opened.toDate && (
        <SwitchInput name="toMorning" label={t('farm.of_toMorning')} hint={t('farm.toMorningHint')} />
      )}
      {other ? <Notice tone="warn" text={say(overlapPhrase(other))} /> : null}
      <BillLitresInput period={period} loggedBefore={asOpened ? values.loggedLitres : undefined} />
    </>
  );
}
