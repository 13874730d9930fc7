import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { LockRows } from '@/components/lock/LockRows';
import { CurrencyChoices } from '@/components/settings/CurrencyChoices';
import { LocationChoices } from '@/components/settings/LocationChoices';
import { Welcome } from '@/components/settings/Welcome';
import { AppText, Button, Card, Column, Page, Row } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { themedStyles } from '@/context/ThemeContext';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useWords } from '@/hooks/useWords';

const STEPS = ['Language', 'Currency', 'Location', 'Lock'] as const;

export function FirstRun() {
  const styles = useStyles();
  const { t } = useWords();
  const { lifecycle } = useDevice();
  const { lat, district } = useSettings();
  const change = useChangeSettings();
  const [index, setIndex] = useState(0);
  const step = STEPS[index]!;

  useFocusEffect(
    useCallback(() => {
      if (index === 0) return;
      return lifecycle.onBack(() => {
        setIndex(index - 1);
        return true;
      });
    }, [lifecycle, index]),
  );

  const skipping = step === 'Location' && lat === null && !district;
  const footer = (
    <Row wrap gap="gutter">
      <Column gap="xs">
        <AppText size="caption" color="soft">
          {t('settings.step', { step: index + 1, steps: STEPS.length })}
        </AppText>
        <Row gap="xs">
          {STEPS.map((name) => (
            <View key={name} style={[styles.dot, name === step && styles.current]} />
          ))}
        </Row>
      </Column>
      {step === 'Lock' ? (
        <Button
          icon="mdi:check-bold"
          label={t('settings.begin')}
          style={styles.next}
          onPress={() => change({ setUp: true })}
        />
      ) : (
        <Button
          kind={skipping ? 'outline' : 'solid'}
          icon={skipping ? undefined : 'arrow-forward'}
          label={t(skipping ? 'settings.skip' : 'common.next')}
          style={styles.next}
          onPress={() => setIndex(index + 1)}
        />
      )}
    </Row>
  );

  if (step === 'Language') return <Welcome footer={footer} />;
  return (
    <Page title={t(`settings.choose${step}`)} back={() => setIndex(index - 1)} footer={footer}>
      {step === 'Currency' && <CurrencyChoices />}
      {step === 'Location' && <LocationChoices />}
      {step === 'Lock' && (
        <>
          <AppText color="soft">{t('settings.lockWhy')}</AppText>
          <Card rows>
            <LockRows />
          </Card>
        </>
      )}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 10, height: 6, borderRadius: RADIUS.round, backgroundColor: colors.line },
  current: { width: 22, backgroundColor: colors.action },
  next: { flexGrow: 1 },
}));
