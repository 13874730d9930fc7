import { Amount } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { homeFirst } from '@/rules/money';
import type { Money } from '@/types/money';

/** One figure for each currency, or a zero in the household's own. */
export function Totals({ totals, color }: { totals: readonly Money[]; color?: ColorName }) {
  const { currency } = useSettings();
  if (totals.length === 0) return <Amount amount="0" currency={currency} />;
  return homeFirst(totals, currency).map((money) => <Amount key={money.currency} {...money} color={color} />);
}
