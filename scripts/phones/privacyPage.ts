// Prints the privacy policy as one web page in both languages, for the stores' listings.
import { common } from '@/locales/common';
import { PRIVACY_POLICY } from '@/locales/privacy';
import { settings } from '@/locales/settings';
import type { Language } from '@/types/phrase';

const titleIn = (lang: Language) => `${common.appName[lang]}: ${settings.privacy[lang]}`;

const policyIn = (lang: Language) => `<article lang="${lang}" id="${lang}">
<h1>${titleIn(lang)}</h1>
${PRIVACY_POLICY.map(({ title, text }) => `<h2>${title[lang]}</h2>\n<p>${text[lang]}</p>`).join('\n')}
</article>`;

console.log(`<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${titleIn('en')}</title>
<style>body { font: 1rem/1.6 sans-serif; max-width: 40rem; margin: auto; padding: 1rem }</style>
${policyIn('ta')}
${policyIn('en')}`);
