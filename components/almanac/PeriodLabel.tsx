import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

import { PERIODS, type PeriodName } from './periods';

export function PeriodLabel({ name }: { name: PeriodName }) {
  const { icon, color } = PERIODS[name];
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name={icon} size={18} color={color} />
      <AppText size="label" strong color={color}>
        {useWords().t(`almanac.${name}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '100%' } });
