import { createContext } from 'react';

/** True for the screens while the lock lies over them. */
export const CoveredContext = createContext(false);
