import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH, type ColorName } from '@/constants/theme';
import { themedStyles, useColors, useFills } from '@/context/ThemeContext';
import { useOnce } from '@/hooks/useOnce';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

const KINDS = {
  solid: { ink: 'onAction', fill: 'action' },
  danger: { ink: 'onAction', fill: 'danger' },
  mint: { ink: 'onTint', fill: 'tint' },
  outline: { ink: 'action', fill: 'card' },
  text: { ink: 'action' },
} as const;

interface ButtonProps extends Omit<TapProps, 'onPress'> {
  label: string;
  /** While a promise that this returns is pending, the button is busy and ignores taps. */
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a row of a list. */
  small?: boolean;
}

export function Button({ label, onPress, kind = 'solid', icon, small, style, ...tap }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const fills = useFills();
  const [press, busy] = useOnce(onPress);
  const { ink, fill }: { ink: ColorName; fill?: ColorName } = KINDS[kind];
  return (
    <Tap
      onPress={press}
      aria-busy={busy}
      style={[
        styles.button,
        fill && [styles.filled, fills[fill]],
        kind === 'outline' && styles.outline,
        small && styles.small,
        style,
      ]}
      {...tap}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <AppText size={small ? 'label' : undefined} strong centered color={ink}>
        {label}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%', padding: SPACE.xs },
  small: { minHeight: TOUCH, paddingVertical: SPACE.xs },
  filled: { minHeight: 52, borderRadius: RADIUS.control, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  outline: { borderWidth: 1, borderColor: colors.edge },
}));
