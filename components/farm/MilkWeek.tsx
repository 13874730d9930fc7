import { View } from 'react-native';

import { AppText, BarChart, Card, Row } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { round } from '@/rules/decimal';
import { litresPhrase } from '@/rules/milk';
import { firstLetter } from '@/rules/text';
import { useMilkWeekQuery } from '@/store/farm';
import type { Day } from '@/types/calendar';

const TALLEST = 64;

/** The herd's seven days up to a date. */
export function MilkWeek({ to }: { to: Day }) {
  const styles = useStyles();
  const { t, say, weekday } = useWords();
  const large = useLargeText();
  const { data: week } = useMilkWeekQuery(to);
  if (!week || week.total === '0') return null;

  const bars = week.days.map(({ date, litres }) => ({
    date,
    label: weekday(date),
    value: Number(litres),
    text: round(litres, +litres < 100 ? 1 : 0),
  }));
  const most = Math.max(...bars.map(({ value }) => value));
  return (
    <Card>
      <Row spread>
        <AppText role="heading" strong>
          {t('farm.lastSevenDays')}
        </AppText>
        <AppText size="label" color="soft">{`${t('common.total')} ${say(litresPhrase(week.total))}`}</AppText>
      </Row>
      {large ? (
        <BarChart bars={bars} />
      ) : (
        <View style={styles.columns}>
          {bars.map(({ date, label, value, text }) => (
            <View key={date} accessible role="img" aria-label={`${label}: ${text}`} style={styles.column}>
              <AppText size="caption" strong={date === to} color={date === to ? 'ink' : 'soft'}>
                {text}
              </AppText>
              <View style={[styles.bar, date === to && styles.chosen, { height: (value / most) * TALLEST }]} />
              <AppText size="caption" strong={date === to} color={date === to ? 'ink' : 'soft'}>
                {firstLetter(label)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: 24,
    borderWidth: 1,
    borderColor: colors.action,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.action },
}));
