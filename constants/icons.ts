import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** An Ionicons name, or a MaterialCommunityIcons name behind `mdi:` for what Ionicons lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | `mdi:${keyof typeof MaterialCommunityIcons.glyphMap}`;
