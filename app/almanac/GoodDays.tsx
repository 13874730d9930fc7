import { skipToken } from '@reduxjs/toolkit/query/react';
import { useDeferredValue, useMemo, useState } from 'react';

import { GoodDayList } from '@/components/almanac/GoodDayList';
import { MonthField } from '@/components/almanac/MonthField';
import { PlacePrompt } from '@/components/almanac/PlacePrompt';
import { StarPersonField } from '@/components/almanac/StarPersonField';
import { Card, Grid, LoadingRows, Page, SwitchRow } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { usePlace } from '@/hooks/usePlace';
import { useWords } from '@/hooks/useWords';
import { birthSignOf } from '@/rules/almanac';
import { monthOf, rangeOf, shiftMonth } from '@/rules/dates';
import { usePersonQuery } from '@/store/people';
import { distinct } from '@/utils/collections';

const MONTHS_AT_FIRST = 6;
const MONTHS_OFFERED = 36;

function usePickedPerson() {
  const [id, pick] = useState('');
  return [usePersonQuery(id || skipToken).currentData ?? undefined, pick] as const;
}

export function GoodDays() {
  const { t } = useWords();
  const today = useToday();
  const place = usePlace();
  const [first, pickFirst] = usePickedPerson();
  const [second, pickSecond] = usePickedPerson();
  const months = Array.from({ length: MONTHS_OFFERED }, (_, index) => shiftMonth(monthOf(today), index));
  const [{ from, to }, setMonths] = useState({ from: months[0]!, to: months[MONTHS_AT_FIRST - 1]! });
  const [weekendsOnly, setWeekendsOnly] = useState(false);
  const [waxingOnly, setWaxingOnly] = useState(false);

  const wanted = useMemo(() => {
    const picked = first?.id === second?.id ? [first] : [first, second];
    const people = distinct(picked.map((person) => person && birthSignOf(person)));
    const range = { from: from > monthOf(today) ? rangeOf(from).from : today, to: rangeOf(to).to };
    return place && { range, wishes: { people, weekendsOnly, waxingOnly }, place };
  }, [first, second, from, to, weekendsOnly, waxingOnly, today, place]);
  // A tap shows at once, and the list follows.
  const search = useDeferredValue(wanted, null);

  return (
    <Page title={t('goodDays.title')}>
      <StarPersonField label={t('goodDays.person')} person={first} onChange={pickFirst} />
      {(first || second) && (
        <StarPersonField label={t('goodDays.secondPerson')} person={second} onChange={pickSecond} />
      )}
      <Grid>
        <MonthField
          label={t('goodDays.from')}
          months={months}
          value={from}
          onChange={(month) => setMonths({ from: month, to: month > to ? month : to })}
        />
        <MonthField
          label={t('goodDays.to')}
          months={months.filter((month) => month >= from)}
          value={to}
          onChange={(month) => setMonths({ from, to: month })}
        />
      </Grid>
      <Card rows>
        <SwitchRow title={t('goodDays.weekendsOnly')} value={weekendsOnly} onChange={setWeekendsOnly} />
        <SwitchRow title={t('goodDays.waxingOnly')} value={waxingOnly} onChange={setWaxingOnly} />
      </Card>
      {!place ? (
        <Card rows>
          <PlacePrompt />
        </Card>
      ) : search ? (
        <GoodDayList search={search} />
      ) : (
        <LoadingRows />
      )}
    </Page>
  );
}
