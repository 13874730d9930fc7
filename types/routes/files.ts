import type { MoneyKind, RecordTableName } from '@/schema';

import type { Period } from '../calendar';
import type { ImportTarget } from '../importing';

export type FileRoutes = {
  Import: { target?: ImportTarget; eventId?: string } | undefined;
  /** A list, and what narrows it. Without one, everything. */
  Export:
    | {
        table?: RecordTableName;
        eventId?: string;
        period?: Period;
        kind?: MoneyKind;
        categoryId?: string;
        personId?: string;
        cropId?: string;
      }
    | undefined;
};
