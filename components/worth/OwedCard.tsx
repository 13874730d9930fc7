import { StyleSheet } from 'react-native';

import { Amount, AppText, Card, Column, Divider, EntryRow, IconDisc, Loaded, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import type { OwedTotals } from '@/services/worth/owed';
import { useOwedTotalsQuery } from '@/store/home';

const SIDES = [
  { side: 'receivable', icon: 'arrow-down', tone: 'good', color: 'action' },
  { side: 'payable', icon: 'arrow-up', tone: 'danger', color: 'danger' },
] as const;

function Strip({ totals, withoutZeros }: { totals: OwedTotals; withoutZeros?: boolean }) {
  const { t } = useWords();
  const { currency, net } = totals;
  const label = [styles.label, useLargeText() && styles.wholeLine];
  const sides = SIDES.filter(({ side }) => !withoutZeros || totals[side] !== '0');
  return (
    <Column gap="xs" style={styles.strip} testID={`owed-${currency}`}>
      {sides.map(({ side, icon, tone, color }) => (
        <Row key={side} wrap gap="none" style={styles.line}>
          <Row style={label}>
            <IconDisc icon={icon} tone={tone} size={28} />
            <AppText size="label">{t(`common.${side}`)}</AppText>
          </Row>
          <Amount
            amount={totals[side]}
            currency={currency}
            size="medium"
            color={totals[side] === '0' ? 'ink' : color}
          />
        </Row>
      ))}
      {sides.length > 1 && (
        <>
          <Divider />
          <Row wrap gap="none" style={styles.line}>
            <AppText size="label" color="soft" style={label}>
              {t(signOf(net) < 0 ? 'loans.net_payable' : 'loans.net_receivable')}
            </AppText>
            <Amount amount={abs(net)} currency={currency} />
          </Row>
        </>
      )}
    </Column>
  );
}

/** Owed to me and I owe, with a strip for each currency. A tap shows the lines behind them. */
export function OwedCard({ withoutZeros }: { withoutZeros?: boolean }) {
  const { t } = useWords();
  const go = useGo();
  const { currency } = useSettings();
  const nothing = withoutZeros ? [] : [{ currency, receivable: '0', payable: '0', net: '0' }];
  return (
    <Loaded query={useOwedTotalsQuery()}>
      {(all) => (
        <Card rows testID="owed" onPress={() => go.to({ screen: 'Owed' })}>
          {homeFirst(all.length > 0 ? all : nothing, currency).map((totals) => (
            <Strip key={totals.currency} totals={totals} withoutZeros={withoutZeros} />
          ))}
          {withoutZeros && all.length === 0 && <EntryRow icon="checkmark-done" title={t('loans.nothingOwed')} />}
        </Card>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  line: { justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 132, paddingRight: SPACE.xs },
  wholeLine: { flexBasis: '100%' },
});
