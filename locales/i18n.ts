import { createInstance } from 'i18next';

import type { Language } from '@/types/phrase';

import { texts } from '.';

const resources = (lang: Language) => ({
  translation: Object.fromEntries(
    Object.entries(texts).flatMap(([section, entries]) =>
      Object.entries(entries).map(([name, text]) => [`${section}.${name}`, text[lang]]),
    ),
  ),
});

export const i18n = createInstance();

void i18n.init({
  lng: 'ta',
  resources: { ta: resources('ta'), en: resources('en') },
  initAsync: false,
  keySeparator: false,
  // Screens show text as text. What makes HTML escapes it there.
  interpolation: { escapeValue: false },
});
