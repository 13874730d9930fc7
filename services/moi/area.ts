import type { Area } from '@/services/area';

export const moiArea: Area = {};
