import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';

/** Labelled figures side by side. One that does not fit goes on the next line, whole. */
export function FigureStrip({ figures }: { figures: { label: string; value: ReactNode }[] }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <AppText size="label" color="soft" centered>
            {label}
          </AppText>
          {typeof value === 'string' ? <AppText size="small">{value}</AppText> : value}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gaps let the strip's own colour through, which draws a line between figures however they wrap.
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.line },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACE.xs,
    backgroundColor: colors.card,
  },
}));
