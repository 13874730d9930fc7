import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { clockWords, spanWords } from '@/locales/almanacWords';
import type { AlmanacDay } from '@/rules/almanac';

import { DayBar } from './DayBar';
import { PeriodLabel } from './PeriodLabel';
import { PERIODS, spansOf, type PeriodName } from './periods';

const SUN = [
  ['sunrise', 'mdi:weather-sunset-up'],
  ['sunset', 'mdi:weather-sunset-down'],
] as const;

export function TimesCard({ day }: { day: AlmanacDay }) {
  const { t, say } = useWords();
  return (
    <Card>
      <Row spread>
        {SUN.map(([name, icon]) => (
          <Column key={name} testID={name} gap="none" style={styles.sun}>
            <AppText size="caption" color="soft">
              {t(`almanac.${name}`)}
            </AppText>
            <Row gap="xs">
              <Icon name={icon} size={20} color="warn" />
              <AppText size="label" strong>
                {day.approximate ? '—' : say(clockWords(day[name]))}
              </AppText>
            </Row>
          </Column>
        ))}
      </Row>
      <DayBar day={day} />
      {(Object.keys(PERIODS) as PeriodName[]).map((name) => (
        <Row key={name} testID={name} spread gap="xs" style={styles.period}>
          <PeriodLabel name={name} />
          <Column gap="none" style={styles.times}>
            {spansOf(day, name).map((span) => (
              <AppText key={+span.start} size="label" style={styles.time}>
                {say(spanWords(span))}
              </AppText>
            ))}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sun: { maxWidth: '100%' },
  period: { alignItems: 'flex-start' },
  time: { textAlign: 'right' },
  times: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
});
