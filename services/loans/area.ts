import type { Area } from '@/services/area';

export const loansArea: Area = {};
