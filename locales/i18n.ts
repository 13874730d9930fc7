import { createInstance, type TOptions } from 'i18next';

import type { Language } from '@/types/phrase';
import { remembered } from '@/utils/remembered';

import { texts, type TextKey } from '.';

export const i18n = createInstance();

void i18n.init({
  lng: 'ta',
  resources: {},
  initAsync: false,
  nsSeparator: '.',
  keySeparator: false,
  // Screens show text as text. What makes HTML escapes it there.
  interpolation: { escapeValue: false },
});

/** A text is handed over when it is first asked for, so that a launch waits only for Home's. */
const addText = remembered((key: TextKey) => {
  const [section = '', name = ''] = key.split('.');
  for (const form of [name, `${name}_one`, `${name}_other`])
    for (const [lang, text] of Object.entries(texts[section]?.[form] ?? {}))
      i18n.addResource(lang, section, form, text);
});

export function translate(lang: Language, key: TextKey, options?: Pick<TOptions, 'replace' | 'count'>): string {
  addText(key);
  return i18n.t(key, { lng: lang, ...options });
}
