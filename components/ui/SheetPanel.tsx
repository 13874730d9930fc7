import { useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { InheritedKeyboard } from './InheritedKeyboard';
import { isFirstTap } from './TapShield';

export interface SheetPanelProps {
  onClose(): void;
  /** Fills the screen, and leaves scrolling to a list among its children. */
  tall?: boolean;
  children: ReactNode;
}

const SLIDE = { toValue: 0, duration: 180, easing: Easing.out(Easing.exp), useNativeDriver: Platform.OS !== 'web' };

function useSlideUp() {
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(height));
  useEffect(() => {
    const place = () => translateY.setValue(0);
    AccessibilityInfo.isReduceMotionEnabled().then(
      (reduced) => (reduced ? place() : Animated.timing(translateY, SLIDE).start()),
      place,
    );
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/** The scrim of a `Sheet`, and the panel that slides up over it and stays above the keyboard. */
export function SheetPanel({ onClose, tall, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slide = useSlideUp();
  const padding = [styles.content, { paddingBottom: insets.bottom + (tall ? 0 : SPACE.gutter) }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.room, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={(event) => isFirstTap(event) && onClose()} />
      <Animated.View style={[styles.sheet, tall && styles.tall, slide]}>
        {tall ? (
          <View style={[padding, styles.tall]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
            {children}
          </ScrollView>
        )}
        <InheritedKeyboard />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  tall: { flex: 1 },
}));
