import { useContext } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { TextScaleContext } from '@/context/TextScaleContext';

/** The phone's text size and the app's, together. */
export function useTextScale() {
  const { useFontScale } = useDevice().display;
  return useFontScale() * useContext(TextScaleContext);
}

/** True when text is so large that things side by side must stack. */
export const useLargeText = () => useTextScale() > 1.25;
