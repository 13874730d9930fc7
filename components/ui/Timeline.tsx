import { memo } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import type { Line } from '@/types/line';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Row } from './Layout';
import { LineAmount } from './LineRow';
import { Tap } from './Tap';

/** One line of a history, threaded to its neighbours. It is the row of a `seamless` list. */
export const TimelineRow = memo(function TimelineRow({
  line,
  first,
  last,
}: {
  line: Line;
  first: boolean;
  last: boolean;
}) {
  const styles = useStyles();
  const { say } = useWords();
  const go = useGo();
  const { icon, tone, title, detail, date, link } = line;
  return (
    <Tap style={styles.row} onPress={() => link && go.to(link)}>
      {!useLargeText() && (
        <View style={styles.rail}>
          <View style={[styles.above, !first && styles.thread]} />
          <IconDisc icon={icon} tone={tone} size={36} />
          <View style={[styles.below, !last && styles.thread]} />
        </View>
      )}
      <View style={styles.text}>
        <Row spread style={styles.head}>
          <AppText strong>{say(title)}</AppText>
          <LineAmount line={line} />
        </Row>
        <AppText size="label" color="soft">
          {say([date && { day: date }, detail])}
        </AppText>
      </View>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md },
  rail: { alignItems: 'center' },
  above: { height: SPACE.md },
  below: { flex: 1 },
  thread: { width: 2, backgroundColor: colors.line },
  text: { flex: 1, paddingVertical: SPACE.md },
  head: { rowGap: 0 },
}));
