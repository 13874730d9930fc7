import type { Area } from '@/services/area';

export const wagesArea: Area = {};
