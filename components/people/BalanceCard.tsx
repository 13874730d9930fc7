import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Row } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

/** A longer figure would not fit half of the narrowest phone at the large size. */
const SHORT_FIGURE = 7;
/** Nor a longer one still at the medium size. */
const LONG_FIGURE = 10;

interface BalanceCardProps {
  icon: IconName;
  label: string;
  figure: string;
  color: ColorName;
  /** Which way it runs, in words. */
  meaning: string;
  testID: string;
}

/** One of the balances that stand two abreast in a `Row` that wraps. */
export function BalanceCard({ icon, label, figure, color, meaning, testID }: BalanceCardProps) {
  const large = useLargeText();
  return (
    <Card testID={testID} style={[styles.card, (large || figure.length > LONG_FIGURE) && styles.wide]}>
      <Row gap="xs">
        <Icon name={icon} size={18} color="soft" />
        <AppText size="label" color="soft" strong>
          {label}
        </AppText>
      </Row>
      <AppText size={large || figure.length > SHORT_FIGURE ? 'medium' : 'large'} color={color}>
        {figure}
      </AppText>
      <AppText size="label" color="soft">
        {meaning}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', gap: 0 },
  wide: { flexBasis: '100%' },
});
