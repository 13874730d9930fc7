import type { Area } from '@/services/area';

export const plannerArea: Area = {};
