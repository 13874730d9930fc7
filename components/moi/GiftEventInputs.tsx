import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';

import { DayInput, RecentDayInput } from '@/components/form';
import { useToday } from '@/context/TodayContext';
import { useCountedSince } from '@/hooks/useCountedSince';
import { useWords } from '@/hooks/useWords';
import { useLikelyMoiEventQuery, useMoiEventQuery } from '@/store/moi';

import { EventInput, EventKindInput } from './EventInputs';

type Values = Record<
  'direction' | 'personId' | 'eventId' | 'kind' | 'date' | 'paidOn' | 'lateOn' | 'accountId',
  string
>;

/** Fills in the saved function that a new gift is likely for, unless the user has chosen or described another. */
function useLikelyEvent(wanted: boolean) {
  const { values, initialValues, dirty, resetForm, setFieldValue } = useFormikContext<Values>();
  const ours = values.direction === 'received';
  const { currentData: likely } = useLikelyMoiEventQuery(
    wanted && (ours || values.personId) ? { hostId: ours ? undefined : values.personId } : skipToken,
  );
  const offered = useRef('');

  const offer = useEffectEvent(() => {
    if (values.eventId && values.eventId !== offered.current) return;
    const fits = (['kind', 'date'] as const).every((name) =>
      [initialValues[name], likely?.[name]].includes(values[name]),
    );
    const eventId = (fits && likely?.id) || '';
    offered.current = eventId;
    if (eventId === values.eventId) return;
    // A form that nobody has touched can still be left without a question.
    if (dirty) void setFieldValue('eventId', eventId);
    else resetForm({ values: { ...values, eventId } });
  });
  useEffect(() => offer(), [likely?.id]);
}

/** The function that a gift belongs to: a saved one, or a kind and a date. Where it matters, also when it was handed over. */
export function GiftEventInputs({ isNew }: { isNew: boolean }) {
  const { t } = useWords();
  const today = useToday();
  const { values, initialValues, setValues } = useFormikContext<Values>();
  const { currentData: event } = useMoiEventQuery(values.eventId || skipToken);
  const date = values.eventId ? (event?.date ?? '') : values.date;
  const countedSince = useCountedSince();
  useLikelyEvent(isNew);
  return (
    <>
      <EventInput
        ours={values.direction === 'received'}
        onPick={({ id, hostId }) => setValues({ ...values, eventId: id, personId: values.personId || (hostId ?? '') })}
      />
      {!values.eventId && (
        <>
          <EventKindInput />
          <RecentDayInput />
        </>
      )}
      {(date > initialValues.paidOn || values.paidOn > today) && (
        <RecentDayInput name="paidOn" label={t('moi.paidOn')} />
      )}
      {(!!values.lateOn || countedSince(values.accountId, date)) && (
        <DayInput name="lateOn" label={t('moi.of_lateOn')} optional />
      )}
    </>
  );
}
