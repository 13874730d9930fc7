import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { InheritedKeyboard } from './InheritedKeyboard';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { isFirstTap } from './TapShield';

export const InSheet = createContext(false);
const CountSheets = createContext((_change: (open: number) => number) => {});

/** Sheets are drawn here, over `children`. They see the contexts above the host, not those of the screen. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [open, setOpen] = useState(0);
  return (
    <CountSheets value={setOpen}>
      <PortalProvider shouldAddRootHost={false}>
        <View
          collapsable={false}
          style={styles.behind}
          importantForAccessibility={open ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </CountSheets>
  );
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** Fills the screen, and leaves scrolling to a list among its children. */
  tall?: boolean;
  children: ReactNode;
}

const TALL = ['100%'];
const SLIDE = { duration: 180 };

/** A bottom sheet, open while it is mounted. Keep the state of anything typed in it inside `children`. */
export function Sheet({ title, onClose, tall, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useWords();
  const large = useLargeText();
  const insets = useSafeAreaInsets();
  const countSheets = useContext(CountSheets);
  // The host gives its sheets no keys, so one would take over the state of another.
  const key = useId();
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    countSheets((open) => open + 1);
    return () => countSheets((open) => open - 1);
  }, [countSheets]);

  const content = (
    <InSheet value>
      <View style={styles.grip} />
      <Row style={large && styles.stacked}>
        <AppText role="heading" size={large ? 'heading' : 'title'} fill={!large} style={large && styles.wholeLine}>
          {title}
        </AppText>
        <RoundButton icon="close" tone="plain" label={t('common.close')} onPress={onClose} />
      </Row>
      {children}
    </InSheet>
  );
  const padding = [styles.content, { paddingBottom: insets.bottom + (tall ? 0 : SPACE.gutter) }];

  return (
    <Portal>
      <View key={key} role="dialog" aria-modal aria-label={title} style={styles.layer}>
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
            <View style={[padding, styles.behind]}>
              {content}
              <InheritedKeyboard />
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={padding}>{content}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.card },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0 },
  wholeLine: { width: '100%' },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.edge },
}));
