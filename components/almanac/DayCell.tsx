import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Tap } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { shortTamilMonthName } from '@/locales/almanacNames';
import { tamilDayWords } from '@/locales/almanacWords';
import type { TamilDate } from '@/rules/almanac';
import type { Day } from '@/types/calendar';

import { Mark, MARK_LABELS, ringsDate, type MarkName } from './Mark';

const MOST_MARKS = 3;
/** Seven days must share a row, so large text starts from a smaller size, and stops when it fills its cell. */
const LARGEST_SCALE = 2;

export interface CalendarDay {
  date: Day;
  tamil: TamilDate;
  marks: MarkName[];
}

interface DayCellProps {
  day: CalendarDay;
  chosen: boolean;
  onPick(date: Day): void;
}

export const DayCell = memo(function DayCell({ day: { date, tamil, marks }, chosen, onPick }: DayCellProps) {
  const styles = useStyles();
  const { t, say, nearDay } = useWords();
  const today = useToday();
  const muhurtham = marks.find(ringsDate);
  const opening = tamil.day === 1;
  return (
    <Tap
      testID={date}
      role="radio"
      aria-checked={chosen}
      aria-label={say([nearDay(date, today), tamilDayWords(tamil), ...marks.map((name) => t(MARK_LABELS[name]))])}
      style={styles.cell}
      onPress={() => onPick(date)}
    >
      {(chosen || date === today) && <View style={[styles.behind, styles.ring, chosen && styles.chosen]} />}
      <View style={styles.date}>
        {muhurtham && <Mark name={muhurtham} style={styles.behind} />}
        <AppText
          strong
          size={useLargeText() ? 'label' : 'small'}
          maxFontSizeMultiplier={LARGEST_SCALE}
          color={marks.includes('holiday') ? 'danger' : 'ink'}
        >
          {+date.slice(8)}
        </AppText>
      </View>
      <AppText size="micro" centered strong={opening} color={opening ? 'action' : 'soft'}>
        {opening ? `${say(shortTamilMonthName(tamil.month))} 1` : tamil.day}
      </AppText>
      <View style={styles.marks}>
        {marks
          .filter((name) => !ringsDate(name))
          .slice(0, MOST_MARKS)
          .map((name) => (
            <Mark key={name} name={name} />
          ))}
      </View>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 2,
  },
  date: { minWidth: 32, maxWidth: '100%', alignItems: 'center', paddingHorizontal: 2 },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  ring: { borderWidth: 1, borderColor: colors.action, borderRadius: RADIUS.control },
  chosen: { borderWidth: 2, backgroundColor: colors.tint },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
}));
