import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/context/DeviceContext';

/** Takes over Android's back button. Whichever took it last gets the press. */
export function useBackButton(onBack: () => void, taken = true) {
  const { lifecycle } = useDevice();
  const pressed = useEffectEvent(onBack);
  useEffect(() => {
    if (!taken) return;
    return lifecycle.onBack(() => {
      pressed();
      return true;
    });
  }, [lifecycle, taken]);
}
