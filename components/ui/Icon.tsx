import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export function Icon({ name, size = 22, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }) {
  const look = { size, color: useColors()[color], 'aria-hidden': true };
  return name.startsWith('mdi:') ? (
    <MaterialCommunityIcons name={name.slice(4) as never} {...look} />
  ) : (
    <Ionicons name={name as never} {...look} />
  );
}
