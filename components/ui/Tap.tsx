import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/theme';

import { isFirstTap } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap, however soon after the last: a key of the PIN pad, or a stepper's arrow. */
  repeatable?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, and deaf to a second tap. */
export function Tap({ style, repeatable, onPress, ...pressable }: TapProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dim]}
      onPress={(event) => (repeatable || isFirstTap(event)) && onPress?.(event)}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  dim: { opacity: 0.55 },
});
