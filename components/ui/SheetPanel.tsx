import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { InheritedKeyboard } from './InheritedKeyboard';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Scroller } from './Scroller';
import { isFirstTap } from './TapShield';

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Fills the screen, and leaves scrolling to a list among its children. */
  tall?: boolean;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactElement;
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
export function SheetPanel({ title, onClose, tall, footer, children }: SheetPanelProps) {
  const styles = useStyles();
  const { t } = useWords();
  const large = useLargeText();
  const insets = useSafeAreaInsets();
  const slide = useSlideUp();
  const Content = tall ? View : Scroller;
  const foot = insets.bottom + (tall ? 0 : SPACE.gutter);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.room, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={(event) => isFirstTap(event) && onClose()} />
      <Animated.View style={[styles.sheet, tall && styles.tall, slide]}>
        <Content style={[styles.content, tall && styles.tall, { paddingBottom: footer ? SPACE.md : foot }]}>
          <View style={styles.grip} />
          <Row style={large && styles.stacked}>
            <AppText role="heading" size={large ? 'heading' : 'title'} fill={!large} style={large && styles.wholeLine}>
              {title}
            </AppText>
            <RoundButton icon="close" tone="plain" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Content>
        {footer && <ActionBar>{footer}</ActionBar>}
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
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0 },
  wholeLine: { width: '100%' },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.edge },
}));
