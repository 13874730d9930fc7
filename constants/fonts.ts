import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

/** One family for each weight: on Android, `fontWeight` over a loaded font falls back to the system's. */
export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansTamil_400Regular,
  NotoSansTamil_600SemiBold,
  NotoSansTamil_700Bold,
  Poppins_600SemiBold,
};

export const FACES = {
  tamil: { fontFamily: 'NotoSansTamil_400Regular' },
  tamilStrong: { fontFamily: 'NotoSansTamil_600SemiBold' },
  tamilTitle: { fontFamily: 'NotoSansTamil_700Bold' },
  latin: { fontFamily: 'Inter_400Regular' },
  latinStrong: { fontFamily: 'Inter_600SemiBold' },
  latinTitle: { fontFamily: 'Poppins_600SemiBold' },
} satisfies Record<string, { fontFamily: keyof typeof FONT_FILES }>;

const size = (fontSize: number, lineHeight: number) => ({ fontSize, lineHeight });

export const TEXT_SIZES = {
  /** The app's name on the welcome screen. */
  name: size(36, 56),
  title: size(20, 30),
  heading: size(17, 26),
  body: size(16, 24),
  label: size(14, 22),
  caption: size(13, 20),
  /** Only for tab labels, Tamil day numbers and the day bar's hours. It ignores font scaling. */
  micro: size(12, 18),
  // Figures alone.
  hero: size(36, 46),
  large: size(26, 34),
  medium: size(19, 28),
  small: size(16, 24),
};
