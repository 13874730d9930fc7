import type { MoiEventKind } from '@/schema';

import type { IconName } from './icons';

/** Custom adds one to a round figure. */
export const MOI_AMOUNTS = ['101', '201', '501', '1001', '2001', '5001'];

const NOTES_AND_COINS = ['500', '200', '100', '50', '20', '10', '5', '2', '1'];

/** What cash in this currency is counted in, the largest first. */
export const denominationsOf = (currency: string) =>
  currency === 'INR' ? NOTES_AND_COINS : ['1000', ...NOTES_AND_COINS];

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
