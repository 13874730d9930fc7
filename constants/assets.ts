import type { IconName } from './icons';

export const ASSET_ICONS = {
  land: 'mdi:land-fields',
  gold: 'mdi:gold',
  vehicle: 'car',
  deposit: 'business',
  other: 'cube',
} as const satisfies Record<string, IconName>;
