import { useState } from 'react';

import { CurrencySheet } from '@/components/money/CurrencySheet';
import { Card, SwitchRow } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES } from '@/locales/languages';
import { districtNamed } from '@/rules/almanac/place';

import { ChoiceRow, SettingRow } from './SettingRow';

const APPEARANCES = ['light', 'dark', 'system'] as const;
const DATE_SYSTEMS = ['vakyam', 'thirukanitham'] as const;
const TEXT_SCALES = [
  ['normal', 1],
  ['large', 1.3],
  ['larger', 1.6],
  ['largest', 2],
] as const;
const SWITCHES = [
  ['farming', 'leaf'],
  ['holidayFeed', 'calendar'],
  ['automaticNotices', 'notifications'],
  ['updatePrompt', 'refresh'],
] as const;

export function GeneralSettings() {
  const { t, say } = useWords();
  const go = useGo();
  const settings = useSettings();
  const change = useChangeSettings();
  const [pickingCurrency, setPickingCurrency] = useState(false);
  const place = settings.lat !== null ? 'GPS' : say(districtNamed(settings.district));

  return (
    <>
      <Card rows>
        <ChoiceRow
          icon="language"
          title={t('settings.language')}
          options={LANGUAGES}
          value={settings.lang}
          onChange={(lang) => change({ lang })}
        />
        <ChoiceRow
          icon="eye-outline"
          title={t('settings.textSize')}
          options={TEXT_SCALES.map(([name, value]) => ({
            value,
            label: t(`settings.textSize_${name}`),
            detail: `${value * 100}%`,
          }))}
          value={settings.textScale}
          onChange={(textScale) => change({ textScale })}
        />
        <SettingRow
          icon="cash"
          title={t('common.currency')}
          text={settings.currency}
          onPress={() => setPickingCurrency(true)}
        />
        <SettingRow
          icon="location"
          title={t('settings.location')}
          text={place || t('settings.notSet')}
          onPress={() => go.to({ screen: 'Location' })}
        />
        <ChoiceRow
          icon="contrast"
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance_${value}`) }))}
          value={settings.appearance}
          onChange={(appearance) => change({ appearance })}
        />
        <ChoiceRow
          icon="sunny"
          title={t('settings.tamilDate')}
          options={DATE_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.tamilDate_${value}`),
            detail: t(`settings.tamilDateHint_${value}`),
          }))}
          value={settings.tamilDateSystem}
          onChange={(tamilDateSystem) => change({ tamilDateSystem })}
        />
        {SWITCHES.map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.${name}`)}
            value={settings[name]}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
      </Card>
      {pickingCurrency && (
        <CurrencySheet
          value={settings.currency}
          onPick={(currency) => change({ currency })}
          onClose={() => setPickingCurrency(false)}
        />
      )}
    </>
  );
}
