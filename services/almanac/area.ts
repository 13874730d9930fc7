import type { Area } from '@/services/area';

export const almanacArea: Area = {};
