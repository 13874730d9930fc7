import { StyleSheet, Text } from 'react-native';

import ionicons from '@/assets/glyphs/Ionicons.json';
import community from '@/assets/glyphs/MaterialCommunityIcons.json';
import { ICON_FACES } from '@/constants/fonts';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useInks } from '@/context/ThemeContext';

const GLYPHS: Record<IconName, number> = { ...ionicons, ...community };

export function Icon({ name, size = 22, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }) {
  const font = name in community ? styles.community : styles.ionicons;
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[font, useInks()[color], { fontSize: size }]}>
      {/* A category from another phone can name any icon. */}
      {Object.hasOwn(GLYPHS, name) ? String.fromCodePoint(GLYPHS[name]) : '?'}
    </Text>
  );
}

const styles = StyleSheet.create(ICON_FACES);
