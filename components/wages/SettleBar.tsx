import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Row } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { useWagesDueQuery } from '@/store/wages';

import { useFigures } from './useFigures';

/** The foot of the wage sheet. With large text it keeps only the button, to leave room for the sheet. */
export function SettleBar() {
  const { t, say } = useWords();
  const go = useGo();
  const figures = useFigures()(useWagesDueQuery().data?.totals);
  return (
    <Row wrap>
      {!useLargeText() && (
        <Column gap="none" style={styles.due}>
          <AppText size="label" color="soft">
            {t('wages.totalUnpaid')}
          </AppText>
          <AppText testID="total-unpaid" size="medium">
            {say(figures)}
          </AppText>
        </Column>
      )}
      <Button
        icon="cash-outline"
        label={t('wages.settle')}
        style={styles.button}
        onPress={() => go.to({ screen: 'Settle' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ due: { minWidth: '40%', maxWidth: '100%' }, button: { flexGrow: 1 } });
