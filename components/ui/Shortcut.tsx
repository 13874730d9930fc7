import { StyleSheet, type DimensionValue } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Tap } from './Tap';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes a label of several words wrap. */
  width?: DimensionValue;
}

/** Goes in a `<Row wrap>`. */
export function Shortcut({ icon, label, onPress, width }: ShortcutProps) {
  return (
    <Tap style={[styles.shortcut, !useLargeText() && { width }]} onPress={onPress}>
      <IconDisc icon={icon} size={52} />
      <AppText size="caption" strong centered>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, maxWidth: '100%', alignSelf: 'flex-start', alignItems: 'center', gap: SPACE.xs },
});
