import { useEffect } from 'react';

import { useBook } from '@/context/BookContext';
import { keepIndexing } from '@/services/search/backlog';

/** Brings imported, restored and synced records into the search index, between other work. */
export function useSearchIndexing() {
  const { book } = useBook();
  useEffect(() => keepIndexing(book), [book]);
}
