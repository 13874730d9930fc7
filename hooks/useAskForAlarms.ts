import { useAsk } from '@/context/AskContext';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { useSaveSettingsMutation } from '@/store/settings';

import { useWords } from './useWords';

/** Asks the user, once on a phone that has the setting, to allow exact alarms. */
export function useAskForAlarms() {
  const { t } = useWords();
  const { openAlarmSettings } = useDevice().handoff;
  const { alarmsAsked } = useSettings();
  const ask = useAsk();
  const [saveSettings] = useSaveSettingsMutation();

  return async () => {
    if (!openAlarmSettings || alarmsAsked) return;
    const agreed = await ask({
      title: t('settings.alarmsQuestion'),
      message: t('planner.mayBeLate'),
      confirm: t('planner.allow'),
      cancel: t('settings.skip'),
    });
    await saveSettings({ alarmsAsked: true });
    if (agreed) await openAlarmSettings();
  };
}
