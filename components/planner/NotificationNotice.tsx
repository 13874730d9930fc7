import { Notice } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/useWords';
import { useNotificationsBlockedQuery } from '@/store/home';

export function NotificationNotice() {
  const { t } = useWords();
  const { handoff } = useDevice();
  const { data: blocked } = useNotificationsBlockedQuery();
  if (!blocked) return null;
  return (
    <Notice
      tone="warn"
      icon="notifications-off"
      text={t('planner.blocked')}
      action={{ label: t('planner.allow'), onPress: () => void handoff.openSettings() }}
    />
  );
}
