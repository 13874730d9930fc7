import { useEffect } from 'react';

import { useDevice } from '@/context/DeviceContext';

/** Keeps the screen on, where the phone allows it. */
export function useKeepAwake(wanted = true) {
  const { lifecycle } = useDevice();
  useEffect(() => {
    if (!wanted) return;
    const keepAwake = (awake: boolean) => void lifecycle.keepAwake(awake).catch(() => {});
    keepAwake(true);
    return () => keepAwake(false);
  }, [lifecycle, wanted]);
}
