import { memo, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText, Card, Column, EntryRow, SectionTitle, SwitchRow, Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { themedStyles } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useDayTitle } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { datesKeptAs, FASTS, festivalsIn, isFast, type Fast, type Festival, type Place } from '@/rules/almanac';
import { monthOf, rangeOf, shiftMonth } from '@/rules/dates';
import { useFollowFastMutation } from '@/store/almanac';
import type { Day } from '@/types/calendar';

interface YearProps {
  year: string;
  place: Place;
}

const TABLES = ['waxingMuhurtham', 'waningMuhurtham', ...FASTS, 'karinaal'] as const;
const TABLES_IN_VIEW = 3;

/** Twelve months, each with its dates. A tap opens the month in the calendar. */
function MonthCells({ year, dates }: { year: string; dates: Day[] }) {
  const { shortMonth } = useWords();
  const go = useGo();
  const styles = useStyles();
  const large = useLargeText();
  const thisMonth = monthOf(useToday());
  return (
    <View style={styles.months}>
      {Array.from({ length: 12 }, (_, index) => {
        const month = shiftMonth(`${year}-01`, index);
        const own = dates.filter((date) => monthOf(date) === month);
        return (
          <Tap
            key={month}
            style={[styles.month, large && styles.wide, month === thisMonth && styles.current]}
            onPress={() => go.to({ screen: 'Calendar', params: { date: own[0] ?? `${month}-01` } })}
          >
            <AppText size="caption" color="soft" centered>
              {shortMonth(month)}
            </AppText>
            <AppText size="label" strong centered>
              {own.map((date) => +date.slice(8)).join(', ') || '–'}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

function FollowSwitch({ name }: { name: Fast }) {
  const { t } = useWords();
  const act = useAct();
  const [follow] = useFollowFastMutation();
  return (
    <SwitchRow
      title={t('almanac.followFast')}
      value={useSettings().followedFasts.includes(name)}
      onChange={(followed) => act(follow({ name, followed }))}
    />
  );
}

const YearTable = memo(function YearTable({ name, year, place }: YearProps & { name: (typeof TABLES)[number] }) {
  const { t } = useWords();
  return (
    <Column testID={name}>
      <SectionTitle title={t(`almanac.${name}`)} />
      <Card rows>
        <MonthCells year={year} dates={datesKeptAs(name, rangeOf(year), place)} />
        {isFast(name) && <FollowSwitch name={name} />}
      </Card>
    </Column>
  );
});

/** The tables in view are worked out and drawn first. */
export function YearDays(props: YearProps) {
  const [count, setCount] = useState(TABLES_IN_VIEW);
  useEffect(() => startTransition(() => setCount(TABLES.length)), []);
  return TABLES.slice(0, count).map((name) => <YearTable key={name} name={name} {...props} />);
}

function FestivalRow({ name, date }: { name: Festival; date: Day }) {
  const { t, say, dayAndMonth } = useWords();
  const go = useGo();
  return (
    <EntryRow
      title={t(`almanac.${name}`)}
      detail={say([dayAndMonth(date), useDayTitle(date)])}
      onPress={() => go.to({ screen: 'Panchangam', params: { date } })}
    />
  );
}

export const YearFestivals = memo(function YearFestivals({ year, place }: YearProps) {
  return (
    <Card rows testID="festivals">
      {festivalsIn(rangeOf(year), place).map((festival) => (
        <FestivalRow key={festival.name + festival.date} {...festival} />
      ))}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  // The card clips the lines of the last row and column.
  months: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, marginBottom: -1 },
  month: {
    width: '25%',
    justifyContent: 'flex-start',
    padding: SPACE.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  wide: { width: '50%' },
  current: { backgroundColor: colors.tint },
}));
