import { useContext } from 'react';

import { FontScaleContext } from '@/context/FontScaleContext';
import { TextScaleContext } from '@/context/TextScaleContext';

/** The phone's text size and the app's, together. */
export const useTextScale = () => useContext(FontScaleContext) * useContext(TextScaleContext);

/** True when text is so large that things side by side must stack. */
export const useLargeText = () => useTextScale() > 1.25;
