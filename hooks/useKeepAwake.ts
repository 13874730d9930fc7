import { useEffect } from 'react';

import { useDevice } from '@/context/DeviceContext';

let users = 0;

/** Keeps the screen on, where the phone allows it, until no component wants that. */
export function useKeepAwake(wanted = true) {
  const { lifecycle } = useDevice();
  useEffect(() => {
    if (!wanted) return;
    function count(change: number) {
      users += change;
      lifecycle.keepAwake(users > 0).catch(() => {});
    }
    count(1);
    return () => count(-1);
  }, [lifecycle, wanted]);
}
