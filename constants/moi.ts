import type { MoiEventKind } from '@/schema';

import type { IconName } from './icons';

/** Custom adds one to a round figure. */
export const MOI_AMOUNTS = ['101', '201', '501', '1001', '2001', '5001'];

export const MOI_EVENT_ICONS: Record<MoiEventKind, IconName> = {
  wedding: 'heart',
  housewarming: 'home',
  earPiercing: 'ear',
  puberty: 'flower',
  funeral: 'flame',
  other: 'gift',
};

export const MOI_ORDERS = ['written', 'name', 'village', 'amount'] as const;
export type MoiOrder = (typeof MOI_ORDERS)[number];
