import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';

/** Children two to a row with lines between them, or one to a row when there is no room. */
export function Halves({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, large && styles.whole]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.line },
  // The basis holds the longest name of a star unbroken.
  cell: {
    flexGrow: 1,
    flexBasis: 156,
    minWidth: '40%',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.card,
  },
  whole: { flexBasis: '100%' },
}));
