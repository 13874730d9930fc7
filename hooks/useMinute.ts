import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '@/context/DeviceContext';

const CHECK_EVERY_MS = 5000;

/** The instant when the present minute began. It moves on with the clock, and on return to the app. */
export function useMinute() {
  const { clock, lifecycle } = useDevice();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      const stop = lifecycle.onChange(check);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(+clock.now() / 60_000) * 60_000);
}
