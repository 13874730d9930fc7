import { col } from '../columns';
import { recordTable } from '../recordTable';

export const MONEY_KINDS = ['expense', 'income'] as const;
export type MoneyKind = (typeof MONEY_KINDS)[number];

export const categories = recordTable('categories', {
  name: col.text(),
  nameEn: col.text(),
  kind: col.choice(MONEY_KINDS).notNull(),
  icon: col.code().notNull(),
  /** On a deleted category: the one that took its entries, and takes any that another phone brings later. */
  movedToId: col.selfRef(),
});
