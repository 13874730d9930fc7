import { useDevice } from '@/context/DeviceContext';

/** True when the phone's text is so large that things side by side must stack. */
export function useLargeText() {
  const { useFontScale } = useDevice().display;
  return useFontScale() > 1.25;
}
