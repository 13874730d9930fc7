import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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

const TALL = ['100%'];
const SLIDE = { duration: 180 };

/** The part of a `Sheet` that slides. In a file of its own, its libraries load with the first sheet and not at launch. */
export function SheetPanel({ onClose, tall, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = [styles.content, { paddingBottom: insets.bottom + (tall ? 0 : SPACE.gutter) }];
  return (
    <GestureHandlerRootView>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={(event) => isFirstTap(event) && onClose()} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
        topInset={insets.top + SPACE.lg}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        // Dragging leads nowhere, and its gesture would cancel a tap that slides a little.
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
        keyboardBehavior={tall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
      >
        {tall ? (
          <View style={[padding, styles.tall]}>
            {children}
            <InheritedKeyboard />
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={padding}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.card },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  tall: { flex: 1 },
}));
