import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { OutcomeContext } from '@/context/OutcomeContext';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';

import { ActionBar } from './ActionBar';
import { InheritedKeyboard } from './InheritedKeyboard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { UndoStrip } from './UndoStrip';

export interface FrameProps extends ScreenHeaderProps {
  /** The action bar, pinned to the foot and kept above the keyboard. */
  footer?: ReactNode;
  /** One of the four tabs: no back button, and the tab bar lies below. */
  tab?: boolean;
}

/**
 * What `Page` and `ListPage` share. The header is pinned, except when text is large: it would then fill the screen,
 * so it is handed to `children` to scroll with them.
 */
export function Frame({
  footer,
  tab,
  children,
  ...header
}: FrameProps & { children(scrollingHeader: ReactNode): ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const outcome = useContext(OutcomeContext);
  const large = useLargeText();
  const band = <ScreenHeader back={tab ? false : undefined} {...header} />;
  return (
    // The keyboard may cover the room that the action bar leaves for the home bar.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={tab ? 0 : -insets.bottom} style={styles.frame}>
      {!large && band}
      {children(large && band)}
      {large && <View style={[styles.statusBar, { height: insets.top }]} />}
      {outcome && (
        <View style={[styles.outcome, tab && !footer && styles.abovePlus]}>
          <UndoStrip {...outcome} />
        </View>
      )}
      <ActionBar aboveTabs={tab}>{footer}</ActionBar>
      {!tab && <InheritedKeyboard />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  statusBar: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.band },
  outcome: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  abovePlus: { paddingBottom: SPACE.xl },
}));
