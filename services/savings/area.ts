import type { Area } from '@/services/area';

export const savingsArea: Area = {};
