import { useEffect, useState } from 'react';

import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import { saveExport, shareExport } from '@/services/export/file';
import type { Listed } from '@/services/export/rows';
import { faultOf } from '@/utils/refusal';

import { useWords } from './useWords';

/** Shares or saves a list, or everything. Shared copies are removed when the screen closes. */
export function useExport(list?: Listed) {
  const { book } = useBook();
  const { lang } = useWords();
  const report = useReport();
  const [copies] = useState(() => new Set<string>());
  const fail = (error: unknown) => report({ message: faultOf(error), failed: true });

  // What cannot be removed now goes at the next launch.
  useEffect(() => () => copies.forEach((path) => book.device.files.remove(path).catch(() => {})), [book, copies]);

  return {
    share: () =>
      shareExport(book, { list, lang }).then((path) => {
        copies.add(path);
        report(null);
      }, fail),
    save: () =>
      saveExport(book, { list, lang }).then((saved) => saved && report({ message: { key: 'exporting.saved' } }), fail),
  };
}
