import { StyleSheet } from 'react-native';

import { AnswerButton } from '@/components/records/AnswerButtons';
import { AppText, Icon, Row, Tap } from '@/components/ui';
import { SPACE, TONES } from '@/constants/theme';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { countdown } from '@/rules/dues';
import type { AgendaItem } from '@/types/feeds';

/** A due in as few lines as it takes: the words open its record, and its answer stands beside them. */
export function ToDoRow({ item }: { item: AgendaItem }) {
  const { say, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const large = useLargeText();
  const { icon, tone, title, detail, date, time, money, link, answer } = item;
  const late = date < today;
  // A one-tap answer names the amount and its direction, so the first detail is enough beside it.
  const rest = say(answer?.due ? [detail].flat().find(Boolean) : [money, detail]);
  return (
    <Row wrap gap="xs" style={styles.row}>
      <Tap style={[styles.words, large && styles.wholeLine]} onPress={() => link && go.to(link)}>
        <Row gap="xs">
          {!large && <Icon name={icon} size={18} color={TONES[tone].text} />}
          <AppText strong fill>
            {say(title)}
          </AppText>
        </Row>
        {rest ? (
          <AppText size="label" color="soft">
            {rest}
          </AppText>
        ) : null}
        <AppText size="label" strong={date <= today} color={late ? 'danger' : date === today ? 'warn' : 'soft'}>
          {say(late ? countdown(date, today) : [nearDay(date, today), time && { time }])}
        </AppText>
      </Tap>
      {answer && <AnswerButton answer={answer} narrow={!large} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingLeft: SPACE.md, paddingRight: SPACE.sm, paddingVertical: 6 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 156 },
  wholeLine: { flexBasis: '100%' },
});
