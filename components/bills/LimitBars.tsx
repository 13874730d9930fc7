import { View } from 'react-native';

import { AppText, Card, Icon, Row, Tap } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import type { LimitInMonth } from '@/services/bills/limits';
import { useLimitsQuery } from '@/store/home';
import type { Month } from '@/types/calendar';
import type { Link } from '@/types/routes';

export function LimitBar({ limit: { title, money, spent, left }, opens }: { limit: LimitInMonth; opens: Link }) {
  const styles = useStyles();
  const { t, say } = useWords();
  const go = useGo();
  const over = signOf(left) < 0;
  const percent = over ? 100 : Math.round((100 * +spent) / +money.amount) || 0;
  return (
    <Tap style={styles.row} onPress={() => go.to(opens)}>
      <Row spread>
        <AppText strong>{say(title)}</AppText>
        <Row gap="xs" style={styles.left}>
          {over && <Icon name="alert-circle" size={18} color="danger" />}
          <AppText strong color={over ? 'danger' : 'action'}>
            {t(over ? 'bills.over' : 'bills.left', { amount: { ...money, amount: abs(left) } })}
          </AppText>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.spent, over && styles.over, { width: `${percent}%` }]} />
      </View>
      <AppText size="label" color="soft">
        {t('bills.spentOf', { spent: { ...money, amount: spent }, limit: money })}
      </AppText>
    </Tap>
  );
}

/** A month's limits, as a card that leads to their screen. A family that has set none sees nothing. */
export function LimitBars({ month }: { month: Month }) {
  const { data = [] } = useLimitsQuery(month);
  return (
    data.length > 0 && (
      <Card rows testID="limits">
        {data.map((limit) => (
          <LimitBar key={limit.id} limit={limit} opens={{ screen: 'Limits', params: { month } }} />
        ))}
      </Card>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  left: { maxWidth: '100%' },
  track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.line },
  spent: { height: 10, backgroundColor: colors.action },
  over: { backgroundColor: colors.danger },
}));
