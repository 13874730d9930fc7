import { createContext, type ReactNode } from 'react';

import { useDevice } from './DeviceContext';

/** The text size chosen in the phone's own settings. */
export const FontScaleContext = createContext(1);

/** One subscription for the whole app, in place of one for every row on the screen. */
export function FontScaleProvider({ children }: { children: ReactNode }) {
  const { useFontScale } = useDevice().display;
  return <FontScaleContext value={useFontScale()}>{children}</FontScaleContext>;
}
