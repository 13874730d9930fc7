import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import { AppText } from './AppText';
import { Column } from './Layout';

/** A job under way, which keeps the screen on. `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  useKeepAwake();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <Column>
      <AppText strong aria-live="polite">
        {label}
      </AppText>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.line },
  done: { height: 12, backgroundColor: colors.action },
}));
