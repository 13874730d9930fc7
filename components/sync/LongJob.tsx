import { useEffect } from 'react';

import { AppText, Card, ProgressBar } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';

/** A job that may take minutes. The screen stays on for as long as this is shown. */
export function LongJob({ label, hint, fraction }: { label: string; hint: string; fraction: number }) {
  const { lifecycle } = useDevice();

  useEffect(() => {
    // The job goes on even where the phone refuses this.
    const keepAwake = (awake: boolean) => void lifecycle.keepAwake(awake).catch(() => {});
    keepAwake(true);
    return () => keepAwake(false);
  }, [lifecycle]);

  return (
    <Card>
      <ProgressBar label={label} fraction={fraction} />
      <AppText color="soft">{hint}</AppText>
    </Card>
  );
}
