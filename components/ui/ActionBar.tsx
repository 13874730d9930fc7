import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

/** The pinned foot of a screen. Even when empty it keeps content clear of the home bar, unless the tab bar does. */
export function ActionBar({ children, aboveTabs }: { children: ReactNode; aboveTabs?: boolean }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[!!children && styles.bar, !aboveTabs && { paddingBottom: bottom }]}>
      {children ? <View style={[styles.actions, aboveTabs && styles.abovePlus]}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  actions: { gap: 6, paddingHorizontal: SPACE.gutter, paddingVertical: 10 },
  abovePlus: { paddingBottom: SPACE.xl },
}));
