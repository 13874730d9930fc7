import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { Settings } from '@/services/settings';
import { useSettingsQuery } from '@/store/settings';

import { FontScaleContext } from './FontScaleContext';
import { requiredContext } from './required';
import { TextScaleContext } from './TextScaleContext';
import { ThemeContext } from './ThemeContext';

/** Screens are laid out for text of up to twice the size, so the setting adds nothing past that. */
const LARGEST_TEXT = 2;

const [SettingsContext, useSettings] = requiredContext<Settings>('Settings');
export { useSettings };

export function SettingsProvider({ children }: { children: ReactNode }) {
  const { data: settings } = useSettingsQuery();
  const system = useColorScheme();
  const roomToGrow = Math.max(1, LARGEST_TEXT / useContext(FontScaleContext));
  const lang = settings?.lang;

  useLayoutEffect(() => {
    if (lang) void i18n.changeLanguage(lang);
  }, [lang]);

  if (!settings) return null;
  const appearance = settings.appearance === 'system' ? system : settings.appearance;
  return (
    <SettingsContext value={settings}>
      <ThemeContext value={appearance === 'dark' ? DARK : LIGHT}>
        <TextScaleContext value={Math.min(settings.textScale, roomToGrow)}>{children}</TextScaleContext>
      </ThemeContext>
    </SettingsContext>
  );
}
