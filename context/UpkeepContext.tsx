import { useEffect, useState, type ReactNode } from 'react';

import { createUpkeep, NO_TROUBLES, type Troubles } from '@/services/backup/upkeep';
import type { Book } from '@/services/db/types';

import { requiredContext } from './required';

const [UpkeepContext, useUpkeep] = requiredContext<Troubles & { retry(): Promise<void> }>('Upkeep');
/** What has gone wrong in the background work that keeps the book safe. */
export { useUpkeep };

export function UpkeepProvider({ book, children }: { book: Book; children: ReactNode }) {
  const [troubles, setTroubles] = useState(NO_TROUBLES);
  const [upkeep] = useState(() => createUpkeep(book, setTroubles));
  useEffect(() => upkeep.start(), [upkeep]);
  return <UpkeepContext value={{ ...troubles, retry: upkeep.retry }}>{children}</UpkeepContext>;
}
