import { wordsIn } from './words';

/** The languages as choices, each named in itself. */
export const LANGUAGES = Object.values(wordsIn).map(({ lang, t }) => ({ value: lang, label: t('settings.ownName') }));
