import type { Repeat } from './schedule';

export const FREQUENCIES = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;
export const MONTHS_APART = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export type Frequency = (typeof FREQUENCIES)[number];

export const premiumRepeat = (frequency: Frequency): Repeat => ({ every: MONTHS_APART[frequency], period: 'month' });
