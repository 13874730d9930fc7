import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { ActionBar } from './ActionBar';

/** A screen with a tall forest band in place of a header: the welcome, and the PIN pad. */
export function CoverPage({ band, footer, children }: { band: ReactNode; footer?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView contentContainerStyle={styles.scroll}>
        <View style={styles.band}>{band}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.band },
  scroll: { flexGrow: 1 },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.band,
  },
  content: { gap: SPACE.md, padding: SPACE.gutter },
}));
