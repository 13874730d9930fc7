import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { loadAsync } from 'expo-font';
import type { FONTS } from '@/constants/fonts';

/** On a phone these are built into the app. */
export const loadFonts = () =>
  loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    NotoSansTamil_400Regular,
    NotoSansTamil_600SemiBold,
    NotoSansTamil_700Bold,
    Poppins_600SemiBold,
    Ionicons: require('@/assets/glyphs/Ionicons.ttf'),
    MaterialCommunityIcons: require('@/assets/glyphs/MaterialCommunityIcons.ttf'),
  } satisfies Record<keyof typeof FONTS, number>);
