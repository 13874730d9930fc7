import { code as isoCurrency, data as isoCurrencies } from 'currency-codes';

import { PickSheet } from '@/components/ui';
import { COMMON_CURRENCIES } from '@/constants/currencies';
import { useWords } from '@/hooks/useWords';
import type { Language } from '@/types/phrase';

const common = Object.keys(COMMON_CURRENCIES);
const placeOf = (code: string) => (common.includes(code) ? common.indexOf(code) : common.length);
const currencies = [...isoCurrencies].sort((a, b) => placeOf(a.code) - placeOf(b.code));

export const currencyName = (code: string, lang: Language) =>
  (lang === 'ta' && COMMON_CURRENCIES[code]) || isoCurrency(code)?.currency || code;

/** Every ISO 4217 currency, with the likely ones first. */
export function CurrencySheet(props: { value: string; onPick(code: string): void; onClose(): void }) {
  const { t, lang } = useWords();
  const options = currencies.map(({ code, currency }) => ({
    value: code,
    label: code,
    detail: currencyName(code, lang),
    keywords: currency,
  }));
  return <PickSheet title={t('common.currency')} options={options} {...props} />;
}
