import { useEffect, useState } from 'react';

import { Notice } from '@/components/ui';
import { useBook } from '@/context/BookContext';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';

/** Home is already drawn when this asks, so the check never delays a launch. */
export function UpdateNotice() {
  const { t } = useWords();
  const { restart } = useBook();
  const { updates } = useDevice();
  const { updatePrompt } = useSettings();
  const [ready, setReady] = useState(false);

  // Not an endpoint: the store refreshes no screen while one is pending. Being offline, like any failure, is no news.
  useEffect(() => {
    if (updatePrompt)
      updates.download().then(
        (found) => found && setReady(true),
        () => {},
      );
  }, [updates, updatePrompt]);

  if (!updatePrompt || !ready) return null;
  return (
    <Notice icon="download" text={t('sync.restartToUpdate')} action={{ label: t('sync.restart'), onPress: restart }} />
  );
}
