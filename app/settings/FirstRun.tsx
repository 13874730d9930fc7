import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { LockRows } from '@/components/lock/LockRows';
import { CurrencyChoices } from '@/components/settings/CurrencyChoices';
import { FarmingChoices } from '@/components/settings/FarmingChoices';
import { LocationChoices } from '@/components/settings/LocationChoices';
import { Welcome } from '@/components/settings/Welcome';
import { AppText, Button, Card, Column, Page, Row } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useBook } from '@/context/BookContext';
import { useSettings } from '@/context/SettingsContext';
import { themedStyles } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useWords } from '@/hooks/useWords';
import { nameOf, recordTables } from '@/schema';

const STEPS = ['Language', 'Currency', 'Location', 'Farming', 'Lock'] as const;

export function FirstRun() {
  const styles = useStyles();
  const { t } = useWords();
  const { book } = useBook();
  const { lat, district } = useSettings();
  const change = useChangeSettings();
  const [index, setIndex] = useState(0);
  const step = STEPS[index]!;

  useBackButton(() => setIndex(index - 1), useIsFocused() && index > 0);

  // Only a restore writes records during first run. Welcome has then done its job.
  useEffect(
    () =>
      book.onCommit((tables) => {
        if (recordTables.some((table) => tables.includes(nameOf(table)))) setIndex((at) => at || 1);
      }),
    [book],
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
      {step === 'Farming' && <FarmingChoices />}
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
