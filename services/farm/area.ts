import type { Area } from '@/services/area';

export const farmArea: Area = {};
