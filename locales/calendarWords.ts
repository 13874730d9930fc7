import type { Language } from '@/types/phrase';

const lists = (ta: string, en: string): Record<Language, string[]> => ({ ta: ta.split(' '), en: en.split(' ') });

export const MONTHS = lists(
  'ஜனவரி பிப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஆகஸ்ட் செப்டம்பர் அக்டோபர் நவம்பர் டிசம்பர்',
  'January February March April May June July August September October November December',
);
export const SHORT_MONTHS = lists(
  'ஜன. பிப். மார்ச் ஏப். மே ஜூன் ஜூலை ஆக. செப். அக். நவ. டிச.',
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
);
export const WEEKDAYS = lists(
  'ஞாயிறு திங்கள் செவ்வாய் புதன் வியாழன் வெள்ளி சனி',
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
);

/** Tamil names the part of the day in place of am and pm. Each part lasts until its hour. */
export const DAY_PARTS: [untilHour: number, name: string][] = [
  [3, 'நள்ளிரவு'],
  [6, 'அதிகாலை'],
  [12, 'காலை'],
  [16, 'மதியம்'],
  [19, 'மாலை'],
  [24, 'இரவு'],
];
