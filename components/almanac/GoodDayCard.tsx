import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, EntryRow, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useDayTitle } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { clockWords, spanWords } from '@/locales/almanacWords';
import { moonWords, tharaiWords } from '@/locales/goodDayWords';
import type { GoodDay } from '@/rules/almanac';

import { Reason } from './Reason';

/** Why a day is good, and at what hours. */
export function GoodDayFacts({ day }: { day: GoodDay }) {
  const { t, say } = useWords();
  const hours = day.hours.length > 0 ? day.hours.map((span) => say(spanWords(span))) : [t('goodDays.noHours')];
  return (
    <Column gap="xs">
      {[moonWords(day), ...day.tharais.map(tharaiWords)].map((reason, index) => (
        <Reason key={index} good text={say(reason)} />
      ))}
      <Row spread gap="xs" style={styles.hours}>
        <AppText size="label" color="soft">
          {t('goodDays.hours')}
        </AppText>
        <AppText size="label" strong style={styles.times}>
          {hours.join('\n')}
        </AppText>
      </Row>
    </Column>
  );
}

export function GoodDayCard({ day }: { day: GoodDay }) {
  const { t, say, longDay } = useWords();
  const go = useGo();
  const { date } = day;
  const time = day.hours[0] && clockWords(day.hours[0].start).time;
  const names = day.tharais.map(({ name }) => name).join(' – ');
  const reminder = say([t('goodDays.goodDay'), names]);
  return (
    <Card rows testID={`good-${date}`}>
      <EntryRow
        title={longDay(date)}
        detail={useDayTitle(date)}
        onPress={() => go.to({ screen: 'Panchangam', params: { date } })}
      />
      <Column style={styles.body}>
        <GoodDayFacts day={day} />
        <Row wrap>
          <Button
            small
            kind="mint"
            style={styles.button}
            label={t('goodDays.makeFunction')}
            onPress={() => go.to({ screen: 'MoiEventForm', params: { date, time, title: names } })}
          />
          <Button
            small
            kind="outline"
            style={styles.button}
            label={t('goodDays.remind')}
            onPress={() => go.to({ screen: 'ReminderForm', params: { date, time, title: reminder } })}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md },
  hours: { alignItems: 'flex-start' },
  times: { marginLeft: 'auto', textAlign: 'right' },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
