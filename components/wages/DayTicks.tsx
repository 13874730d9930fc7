import { View } from 'react-native';

import { AppText, Icon, Tap, useSegmentStyles } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

export interface Tick {
  label: string;
  chosen: boolean;
  /** Grey with a cross when chosen, where the others are green with a tick. */
  absence?: boolean;
  onPress(): void;
}

export function DayTicks({ name, ticks }: { name: string; ticks: Tick[] }) {
  const styles = useStyles();
  const { frame } = useSegmentStyles();
  return (
    <View role="radiogroup" aria-label={name} style={frame}>
      {ticks.map(({ label, chosen, absence, onPress }) => (
        <Tap
          key={label}
          role="radio"
          aria-checked={chosen}
          aria-label={`${name}: ${label}`}
          style={[styles.tick, chosen && (absence ? styles.absent : styles.present)]}
          onPress={onPress}
        >
          <Icon
            name={!chosen ? 'ellipse-outline' : absence ? 'close-circle' : 'checkmark-circle'}
            size={18}
            color={chosen ? 'onAction' : 'soft'}
          />
          <AppText size="label" strong centered color={chosen ? 'onAction' : 'soft'}>
            {label}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tick: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACE.xs,
    backgroundColor: colors.card,
  },
  present: { backgroundColor: colors.action },
  absent: { backgroundColor: colors.soft },
}));
