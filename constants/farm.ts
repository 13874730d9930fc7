import type { Species } from '@/schema';
import type { Bilingual } from '@/types/phrase';

import type { IconName } from './icons';

export const COMMON_CROPS: Bilingual[] = [
  { ta: 'நெல்', en: 'Paddy' },
  { ta: 'கரும்பு', en: 'Sugarcane' },
  { ta: 'வாழை', en: 'Banana' },
  { ta: 'நிலக்கடலை', en: 'Groundnut' },
  { ta: 'உளுந்து', en: 'Black gram' },
  { ta: 'எள்', en: 'Sesame' },
  { ta: 'மக்காச்சோளம்', en: 'Maize' },
  { ta: 'பருத்தி', en: 'Cotton' },
  { ta: 'தென்னை', en: 'Coconut' },
  { ta: 'மஞ்சள்', en: 'Turmeric' },
  { ta: 'மரவள்ளி', en: 'Tapioca' },
];

/** `many` is the English plural. */
export const HARVEST_UNITS = [
  { key: 'bag', ta: 'மூட்டை', many: 'bags' },
  { key: 'kg', ta: 'கிலோ', many: 'kg' },
  { key: 'tonne', ta: 'டன்', many: 'tonnes' },
  { key: 'bunch', ta: 'தார்', many: 'bunches' },
  { key: 'quintal', ta: 'குவிண்டால்', many: 'quintals' },
  { key: 'count', ta: 'எண்ணிக்கை', many: 'count' },
];

export const SPECIES_ICONS: Record<Species, IconName> = {
  cow: 'mdi:cow',
  buffalo: 'mdi:cow',
  goat: 'mdi:sheep',
  hen: 'egg',
  other: 'paw',
};

export const ANIMAL_EVENT_ICONS = {
  heat: 'flame',
  insemination: 'heart',
  pregnant: 'star',
  driedOff: 'hourglass',
  calved: 'sparkles',
  vaccinated: 'shield-checkmark',
  dewormed: 'bug',
  treated: 'medkit',
  note: 'document-text',
} satisfies Record<string, IconName>;

/** At one birth. */
export const MAX_YOUNG = 4;
/** In one milking. It leaves room for a whole herd logged as one animal. */
export const MAX_LITRES = 1000;
/** In one gang on one day. */
export const MAX_HEADS = 1000;
