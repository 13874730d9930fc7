import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';

/** Asks for the camera when mounted. */
export function useCameraAllowed(onDenied: () => void) {
  const [permission] = useCameraPermissions({ request: true });
  const denied = permission?.granted === false;
  const reportDenied = useEffectEvent(onDenied);

  useEffect(() => {
    if (denied) reportDenied();
  }, [denied]);

  return !!permission?.granted;
}
