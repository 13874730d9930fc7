import createIconSet from '@expo/vector-icons/createIconSet';

import ionicons from '@/assets/glyphs/Ionicons.json';
import community from '@/assets/glyphs/MaterialCommunityIcons.json';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

const Ionicon = createIconSet<string, string>(ionicons, 'ionicons', require('@/assets/glyphs/Ionicons.ttf'));
const CommunityIcon = createIconSet<string, string>(
  community,
  'material-community',
  require('@/assets/glyphs/MaterialCommunityIcons.ttf'),
);

export const ICON_FONTS = { ...Ionicon.font, ...CommunityIcon.font };

type Bundled = keyof typeof ionicons | keyof typeof community;

export function Icon({ name, size = 22, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }) {
  const Glyph = name in community ? CommunityIcon : Ionicon;
  return <Glyph name={name satisfies Bundled} size={size} color={useColors()[color]} aria-hidden />;
}
