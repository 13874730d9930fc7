import { useEffect } from 'react';

import { useBook } from '@/context/BookContext';
import { keepFiling } from '@/services/search/backlog';

/** Brings imported, restored and synced records into the search index, between other work. */
export function useSearchFiling() {
  const { book } = useBook();
  useEffect(() => keepFiling(book), [book]);
}
