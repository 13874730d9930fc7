import { useSettings } from '@/context/SettingsContext';
import { formatMoney, homeFirst } from '@/rules/money';
import type { Money } from '@/types/money';

/** Totals as text, one for each currency. None at all reads as zero, and one not yet loaded as a dash. */
export function useFigures() {
  const { currency } = useSettings();
  return (totals: readonly Money[] | undefined) =>
    totals
      ? homeFirst(totals.length > 0 ? totals : [{ amount: '0', currency }], currency).map((money) => formatMoney(money))
      : ['–'];
}
