/** The fonts that app.config.ts builds in. Android knows each by its file's name, and iOS by its PostScript name. */
export const FONTS = {
  Inter_400Regular: 'Inter-Regular',
  Inter_600SemiBold: 'Inter-SemiBold',
  NotoSansTamil_400Regular: 'NotoSansTamil-Regular',
  NotoSansTamil_600SemiBold: 'NotoSansTamil-SemiBold',
  NotoSansTamil_700Bold: 'NotoSansTamil-Bold',
  Poppins_600SemiBold: 'Poppins-SemiBold',
  Ionicons: 'Ionicons',
  MaterialCommunityIcons: 'MaterialDesignIcons',
};

const face = (file: keyof typeof FONTS) => ({ fontFamily: process.env.EXPO_OS === 'ios' ? FONTS[file] : file });

/** One family for each weight: on Android, `fontWeight` over such a font falls back to the system's. */
export const FACES = {
  tamil: face('NotoSansTamil_400Regular'),
  tamilStrong: face('NotoSansTamil_600SemiBold'),
  tamilTitle: face('NotoSansTamil_700Bold'),
  latin: face('Inter_400Regular'),
  latinStrong: face('Inter_600SemiBold'),
  latinTitle: face('Poppins_600SemiBold'),
};

export const ICON_FACES = { ionicons: face('Ionicons'), community: face('MaterialCommunityIcons') };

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
