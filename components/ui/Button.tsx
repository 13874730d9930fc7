import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH, type ColorName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import { useOnce } from '@/hooks/useOnce';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

const KINDS = {
  solid: { ink: 'onAction', fill: 'action' },
  danger: { ink: 'onAction', fill: 'danger' },
  mint: { ink: 'onTint', fill: 'tint' },
  outline: { ink: 'action', fill: 'card', border: 'edge' },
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
  const colors = useColors();
  const [press, busy] = useOnce(onPress);
  const { ink, fill, border }: { ink: ColorName; fill?: ColorName; border?: ColorName } = KINDS[kind];
  return (
    <Tap
      onPress={press}
      aria-busy={busy}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        border && { borderWidth: 1, borderColor: colors[border] },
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

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%', padding: SPACE.xs },
  small: { minHeight: TOUCH, paddingVertical: SPACE.xs },
  filled: { minHeight: 52, borderRadius: RADIUS.control, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
