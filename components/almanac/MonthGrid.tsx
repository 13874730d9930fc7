import { useMemo } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AppText, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { requiredContext } from '@/context/required';
import { themedStyles, useColors } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { WEEKDAYS } from '@/locales/calendarWords';
import { monthOf } from '@/rules/dates';
import { firstLetter } from '@/rules/text';
import type { Day } from '@/types/calendar';

import { DayCell, type CalendarDay } from './DayCell';
import { Mark, MARK_LABELS, MARKS } from './Mark';

interface MonthGridProps {
  /** Every day of the chosen date's month. */
  days: CalendarDay[];
  chosen: Day;
  onPick(date: Day): void;
}

const [GridContext, useGrid] = requiredContext<MonthGridProps>('MonthGrid');

function GridDay({ date }: { date?: DateData }) {
  const { days, chosen, onPick } = useGrid();
  const day = days[date!.day - 1]!;
  return <DayCell day={day} chosen={day.date === chosen} onPick={onPick} />;
}

function Weekdays() {
  const { lang } = useWords();
  const large = useLargeText();
  return (
    <Row aria-hidden gap="none">
      {WEEKDAYS[lang].map((name) => (
        <AppText key={name} size={large ? 'micro' : 'label'} color="soft" strong centered fill>
          {lang === 'ta' ? firstLetter(name) : name.slice(0, 3)}
        </AppText>
      ))}
    </Row>
  );
}

export function MonthGrid(grid: MonthGridProps) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const month = monthOf(grid.chosen);
  const inUse = MARKS.filter((name) => grid.days.some(({ marks }) => marks.includes(name)));
  const theme = useMemo(
    () => ({ calendarBackground: colors.card, 'stylesheet.calendar.main': { week: styles.week } }),
    [colors, styles],
  );
  return (
    <GridContext value={grid}>
      <View role="radiogroup">
        {/* The library reads its theme only when it mounts, and announces a change of month in English. */}
        <Calendar
          key={month + colors.card}
          current={`${month}-01`}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={GridDay}
          theme={theme}
          style={styles.grid}
        />
      </View>
      <Row wrap style={styles.legend}>
        {inUse.map((name) => (
          <Row key={name} gap="xs" style={styles.entry}>
            <Mark name={name} />
            <AppText size="caption" color="soft">
              {t(MARK_LABELS[name])}
            </AppText>
          </Row>
        ))}
      </Row>
    </GridContext>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { paddingLeft: 0, paddingRight: 0 },
  week: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  legend: {
    rowGap: 0,
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  entry: { maxWidth: '100%' },
}));
