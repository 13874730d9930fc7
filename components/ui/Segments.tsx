import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { OptionChips, type ChoiceProps } from './Chip';

/** Two or three choices joined in one control. They go on separate lines when their words do not fit. */
export function Segments<Value>(choice: ChoiceProps<Value>) {
  const styles = useSegmentStyles();
  return (
    <View role="radiogroup" style={styles.frame}>
      <OptionChips {...choice} style={[styles.segment, choice.options.length === 2 && styles.half]} />
    </View>
  );
}

export const useSegmentStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.edge,
  },
  segment: { borderWidth: 0, borderRadius: 0, paddingHorizontal: 6 },
  half: { minWidth: '44%' },
}));
