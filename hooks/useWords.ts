import { useContext } from 'react';

import { WordsContext } from '@/context/WordsContext';

/** Texts, dates and phrases in the current language. */
export const useWords = () => useContext(WordsContext);
