import { createContext } from 'react';

/** The text size chosen in Settings, which comes on top of the phone's own. */
export const TextScaleContext = createContext(1);
