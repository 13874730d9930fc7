import { Notice } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/useWords';

/** Always shown on a phone that has the setting, since no library can tell whether it is on. */
export function AlarmNotice() {
  const { t } = useWords();
  const { openAlarmSettings } = useDevice().handoff;
  if (!openAlarmSettings) return null;
  return (
    <Notice
      icon="alarm"
      text={t('planner.mayBeLate')}
      action={{ label: t('planner.allow'), onPress: () => void openAlarmSettings() }}
    />
  );
}
