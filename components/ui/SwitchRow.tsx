import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { EntryRow, type EntryRowProps } from './EntryRow';
import { Icon } from './Icon';

interface SwitchRowProps extends Pick<EntryRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob}>
        <Icon name={value ? 'checkmark' : 'close'} size={16} color={value ? 'action' : 'soft'} />
      </View>
    </View>
  );
  return <EntryRow {...row} role="switch" aria-checked={value} end={toggle} onPress={() => onChange(!value)} />;
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.edge },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  knob: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
