import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DailySheet } from '@/components/almanac/DailySheet';
import { Button, DateDialog, DateStepper, EmptyList, Notice, RoundButton, Swipe, SwipePage } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useDayTitle, useTamilDate } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { usePlace } from '@/hooks/usePlace';
import { useShownDay } from '@/hooks/useShownDay';
import { useWords } from '@/hooks/useWords';
import { tamilYearName } from '@/locales/almanacNames';
import { districtNamed } from '@/rules/almanac';
import { addDays } from '@/rules/dates';
import type { ScreenProps } from '@/types/routes';

export function Panchangam({ route }: ScreenProps<{ date?: string } | undefined>) {
  const { t, say } = useWords();
  const go = useGo();
  const { lat, district } = useSettings();
  const place = usePlace();
  const { date, isToday, refused, pick } = useShownDay(route.params?.date);
  const [picking, setPicking] = useState(false);
  const title = useDayTitle(date);
  const year = t('almanac.year', { name: tamilYearName(useTamilDate(date).year) });
  const step = (days: number) => pick(addDays(date, days));

  return (
    <SwipePage
      title={t('common.panchangam')}
      subtitle={lat === null ? say(districtNamed(district)) : t('almanac.gpsPlace')}
      actions={<RoundButton icon="calendar-outline" label={t('almanac.pickDate')} onPress={() => setPicking(true)} />}
      band={
        <>
          <DateStepper onBand label={title} detail={say([year, { day: date }])} onStep={step} />
          {refused && <Notice tone="danger" text={t('errors.dateRange')} />}
        </>
      }
    >
      {place ? (
        <Swipe style={styles.sheet} onStep={step}>
          {!isToday && (
            <Button kind="mint" icon="today-outline" label={t('almanac.goToToday')} onPress={() => pick()} />
          )}
          <DailySheet date={date} place={place} />
        </Swipe>
      ) : (
        <EmptyList
          icon="location"
          title={t('almanac.noPlace')}
          hint={t('almanac.noPlaceHint')}
          action={{ icon: 'location', label: t('almanac.choosePlace'), onPress: () => go.to({ screen: 'Location' }) }}
        />
      )}
      {picking && <DateDialog value={date} onPick={pick} onClose={() => setPicking(false)} />}
    </SwipePage>
  );
}

const styles = StyleSheet.create({ sheet: { gap: SPACE.md } });
