import { readSettings, saveSettings } from '@/services/settings';

import { endpoints } from './api';

export const { useSettingsQuery, useSaveSettingsMutation } = endpoints(({ query, mutation }) => ({
  settings: query(readSettings),
  saveSettings: mutation(saveSettings),
}));
