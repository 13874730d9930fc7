import { Notice } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { useUpdateReadyQuery } from '@/store/sync';

/** Home is already drawn when this asks, so the check never delays a launch. */
export function UpdateNotice() {
  const { t } = useWords();
  const { updates } = useDevice();
  const { updatePrompt } = useSettings();
  const { data: ready } = useUpdateReadyQuery(undefined, { skip: !updatePrompt });
  if (!updatePrompt || !ready) return null;
  // If the restart fails, the next launch runs the update.
  const restart = () => updates.restart().catch(() => {});
  return (
    <Notice icon="download" text={t('sync.restartToUpdate')} action={{ label: t('sync.restart'), onPress: restart }} />
  );
}
