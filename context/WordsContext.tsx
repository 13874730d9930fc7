import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/locales/i18n';
import { wordsIn } from '@/locales/words';

export const WordsContext = createContext(wordsIn.ta);

/** One subscription to the language for the whole app, in place of one for every text on the screen. */
export function WordsProvider({ children }: { children: ReactNode }) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return <WordsContext value={wordsIn[language === 'en' ? 'en' : 'ta']}>{children}</WordsContext>;
}
