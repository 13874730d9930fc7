import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DayList } from '@/components/almanac/DayList';
import { marksOf } from '@/components/almanac/Mark';
import { MonthGrid } from '@/components/almanac/MonthGrid';
import {
  Button,
  Card,
  Column,
  DateDialog,
  DateStepper,
  Failed,
  LinkTiles,
  MenuSheet,
  Notice,
  RoundButton,
  SectionTitle,
  Swipe,
  SwipePage,
} from '@/components/ui';
import { HOLIDAY_YEARS } from '@/constants/holidays';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useDayTitle } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { usePlace } from '@/hooks/usePlace';
import { useShownDay } from '@/hooks/useShownDay';
import { useWords } from '@/hooks/useWords';
import { tamilMonthName } from '@/locales/almanacNames';
import { CHENNAI, observances, tamilDate } from '@/rules/almanac';
import { addMonths, monthOf, rangeOf } from '@/rules/dates';
import { useAgendaQuery } from '@/store/feeds';
import type { Month } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import type { ScreenProps } from '@/types/routes';
import { distinct, groupBy } from '@/utils/collections';

function useCalendarDays(month: Month, agenda: AgendaItem[] | undefined) {
  const place = usePlace() ?? CHENNAI;
  const system = useSettings().tamilDateSystem;
  const almanac = useMemo(
    () =>
      [...observances(rangeOf(month), place)].map(([date, kept]) => ({
        date,
        kept,
        tamil: tamilDate(date, place, system),
      })),
    [month, place, system],
  );
  return useMemo(() => {
    const items = groupBy(agenda ?? [], ({ date }) => date);
    return almanac.map(({ date, kept, tamil }) => ({ date, tamil, marks: marksOf(kept, items.get(date) ?? []) }));
  }, [almanac, agenda]);
}

export function Calendar({ route }: ScreenProps<{ date?: string } | undefined>) {
  const { t, say, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const { date, refused, pick } = useShownDay(route.params?.date);
  const [open, setOpen] = useState<'picker' | 'add' | null>(null);
  const month = monthOf(date);
  const { currentData: agenda, error, refetch } = useAgendaQuery({ ...rangeOf(month), withFestivals: true });
  const days = useCalendarDays(month, agenda);
  const tamilMonths = distinct(days.map(({ tamil }) => tamil.month)).map((number) => say(tamilMonthName(number)));
  const year = parseInt(date);
  const holidaysUnknown = useSettings().holidayFeed && (year < HOLIDAY_YEARS.first || year > HOLIDAY_YEARS.last);
  const step = (months: number) => pick(addMonths(date, months));

  return (
    <SwipePage
      title={t('common.calendar')}
      actions={<RoundButton icon="add" label={t('common.add')} onPress={() => setOpen('add')} />}
      band={
        <LinkTiles
          onBand
          links={[
            { icon: 'sparkles', label: t('goodDays.title'), onPress: () => go.to({ screen: 'GoodDays' }) },
            {
              icon: 'list',
              label: t('almanac.wholeYear'),
              onPress: () => go.to({ screen: 'AlmanacYear', params: { date } }),
            },
          ]}
        />
      }
    >
      <Column style={styles.wide}>
        {refused && <Notice tone="danger" text={t('errors.dateRange')} />}
        <Card rows>
          <Swipe onStep={step}>
            <DateStepper
              label={say({ month })}
              detail={tamilMonths.join(' – ')}
              onStep={step}
              onPress={() => setOpen('picker')}
            />
            <MonthGrid days={days} chosen={date} onPick={pick} />
          </Swipe>
        </Card>
        <Column style={styles.inset}>
          <SectionTitle title={nearDay(date, today)} aside={useDayTitle(date)} />
        </Column>
        <DayList
          key={date}
          date={date}
          items={agenda?.filter((item) => item.date === date)}
          onAdd={() => setOpen('add')}
        />
        {error && <Failed error={error} onRetry={refetch} />}
        {holidaysUnknown && <Notice text={t('almanac.holidayYears', HOLIDAY_YEARS)} />}
        {month !== monthOf(today) && (
          <Button kind="mint" icon="today-outline" label={t('almanac.goToToday')} onPress={() => pick()} />
        )}
      </Column>
      {open === 'picker' && <DateDialog value={date} onPick={pick} onClose={() => setOpen(null)} />}
      {open === 'add' && (
        <MenuSheet
          title={nearDay(date, today)}
          actions={[
            {
              icon: 'checkbox',
              label: t('common.task'),
              onPress: () => go.to({ screen: 'TaskForm', params: { date } }),
            },
            {
              icon: 'alarm',
              label: t('common.reminder'),
              onPress: () => go.to({ screen: 'ReminderForm', params: { date } }),
            },
          ]}
          onClose={() => setOpen(null)}
        />
      )}
    </SwipePage>
  );
}

// The narrow gutter leaves each day 48 wide on a 360 phone.
const styles = StyleSheet.create({ wide: { marginHorizontal: -SPACE.sm }, inset: { paddingHorizontal: SPACE.sm } });
