export const KINSHIPS = ['spouse', 'parent', 'child', 'sibling'] as const;
export type Kinship = (typeof KINSHIPS)[number];
