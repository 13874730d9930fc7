import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { Settings } from '@/services/settings';
import { useSettingsQuery } from '@/store/settings';

import { requiredContext } from './required';
import { ThemeContext } from './ThemeContext';

const [SettingsContext, useSettings] = requiredContext<Settings>('Settings');
export { useSettings };

export function SettingsProvider({ children }: { children: ReactNode }) {
  const { data: settings } = useSettingsQuery();
  const system = useColorScheme();
  const lang = settings?.lang;

  useLayoutEffect(() => {
    if (lang) void i18n.changeLanguage(lang);
  }, [lang]);

  if (!settings) return null;
  const appearance = settings.appearance === 'system' ? system : settings.appearance;
  return (
    <SettingsContext value={settings}>
      <ThemeContext value={appearance === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>
    </SettingsContext>
  );
}
