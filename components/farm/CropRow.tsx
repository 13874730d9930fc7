import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, EntryRow } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { areaPhrase } from '@/rules/farm';
import type { CropCard } from '@/services/farm/crops';

export const CROP_LOOKS = {
  growing: { icon: 'mdi:sprout', tone: 'good' },
  harvested: { icon: 'mdi:barley', tone: 'warn' },
  failed: { icon: 'close', tone: 'plain' },
} as const;

export const CropRow = memo(function CropRow({
  crop: { id, crop, field, acres, sownOn, status, age },
}: {
  crop: CropCard;
}) {
  const { t, say } = useWords();
  const go = useGo();
  const growing = status === 'growing';
  const days = (
    <View style={styles.age}>
      <AppText size="small">{age}</AppText>
      <AppText size="caption" color="soft">
        {t('farm.dayUnit', { count: age ?? 0 })}
      </AppText>
    </View>
  );
  return (
    <EntryRow
      {...CROP_LOOKS[status]}
      title={crop}
      detail={say(growing ? [field, areaPhrase(acres)] : [field, { day: sownOn }, { key: `farm.${status}` }])}
      end={growing ? days : undefined}
      onPress={() => go.to({ screen: 'Crop', params: { id } })}
    />
  );
});

const styles = StyleSheet.create({ age: { alignItems: 'flex-end' } });
