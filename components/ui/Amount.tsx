import { formatMoney, shown } from '@/rules/money';
import type { Money } from '@/types/money';

import { AppText, type AppTextProps } from './AppText';

interface AmountProps extends Money, Pick<AppTextProps, 'size' | 'color' | 'centered' | 'strong'> {
  /** Money in is green with a plus, and money out red with a minus, unless `color` says otherwise. */
  sign?: '+' | '-';
}

const SIGN_COLORS = { '+': 'action', '-': 'danger' } as const;

export function Amount({ amount, currency, sign, size = 'small', color, centered, strong = true }: AmountProps) {
  const signColor = sign && shown(amount, currency) !== '0' ? SIGN_COLORS[sign] : undefined;
  return (
    <AppText size={size} strong={strong} centered={centered} color={color ?? signColor}>
      {formatMoney({ amount, currency }, sign)}
    </AppText>
  );
}
