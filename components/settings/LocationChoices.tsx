import { useState } from 'react';

import { AppText, ChoiceCard, Notice, PickSheet } from '@/components/ui';
import { DISTRICTS } from '@/constants/districts';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useOnce } from '@/hooks/useOnce';
import { useWords } from '@/hooks/useWords';
import { districtNamed } from '@/rules/almanac/place';
import { compareText } from '@/utils/collections';

export function LocationChoices() {
  const { t, say } = useWords();
  const { locator } = useDevice();
  const { lat, lon, district } = useSettings();
  const change = useChangeSettings();
  const [picking, setPicking] = useState(false);
  const [failure, setFailure] = useState<'denied' | 'timedOut' | null>(null);
  const fix = lat !== null && lon !== null && `${lat.toFixed(3)}, ${lon.toFixed(3)}`;

  const [locate, locating] = useOnce(async () => {
    setFailure(null);
    const position = await locator.getPosition();
    if (typeof position === 'string') setFailure(position);
    else await change({ lat: position.lat, lon: position.lon });
  });

  function pick(name: string) {
    setFailure(null);
    void change({ district: name, lat: null, lon: null });
  }

  return (
    <>
      <AppText color="soft">{t('settings.locationWhy')}</AppText>
      <ChoiceCard
        icon="locate"
        title={t('settings.gps')}
        detail={locating ? t('settings.gpsBusy') : fix || t('settings.gpsHint')}
        chosen={!!fix}
        onPress={locate}
      />
      {failure && <Notice tone="warn" text={t(`settings.gps_${failure}`)} />}
      <ChoiceCard
        icon="map"
        title={t('settings.district')}
        detail={say(districtNamed(district)) || t('settings.districtHint')}
        chosen={!fix && !!district}
        onPress={() => setPicking(true)}
      />
      <AppText size="caption" color="soft">
        {t('settings.districtCredit')}
      </AppText>
      {picking && (
        <PickSheet
          title={t('settings.district')}
          options={DISTRICTS.map((place) => ({
            value: place.en,
            label: say(place),
            keywords: `${place.en} ${place.ta}`,
          })).sort((a, b) => compareText(a.label, b.label))}
          value={district}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
