import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...pressable }: TapProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dim]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  dim: { opacity: 0.55 },
});
