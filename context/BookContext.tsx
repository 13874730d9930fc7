import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { WatchableBook } from '@/services/db/book';
import { destroyBook, openBook } from '@/services/book';
import { createStore } from '@/store/api';
import type { Language } from '@/types/phrase';
import { nextFrame } from '@/utils/nextFrame';
import { faultOf, type Fault } from '@/utils/refusal';

import { useDevice } from './DeviceContext';
import { requiredContext } from './required';

interface OpenBook {
  book: WatchableBook;
  /** Deletes all data on this phone and starts again with an empty book. */
  wipe(): Promise<void>;
}

export interface Unopened {
  fault: Fault;
  retry(): void;
  wipe(): Promise<void>;
}

export interface Upgrading {
  fraction: number;
  lang: Language;
}

/** The least progress that is worth a frame. */
const PROGRESS_STEP = 0.04;

const [BookContext, useBook] = requiredContext<OpenBook>('Book');
export { useBook };

type Opening = { book: WatchableBook; store: ReturnType<typeof createStore> } | { fault: Fault } | Upgrading | null;

interface BookProviderProps {
  children: ReactNode;
  unopened(state: Unopened): ReactNode;
  upgrading(state: Upgrading): ReactNode;
}

export function BookProvider({ children, unopened, upgrading }: BookProviderProps) {
  const device = useDevice();
  const [opening, setOpening] = useState<Opening>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    // Left-over files that cannot be removed now are tried again at the next launch.
    device.files.empty('scratch').catch(() => {});
    let drawn = -1;
    const opened = openBook(device, async (fraction, lang) => {
      if (fraction - drawn < PROGRESS_STEP) return;
      drawn = fraction;
      setOpening({ fraction, lang });
      await nextFrame();
    });
    opened.then(
      (book) => setOpening({ book, store: createStore(book) }),
      (error: unknown) => setOpening({ fault: faultOf(error) }),
    );
    // Android mounts the app afresh in the same process, as when the phone's text size changes.
    return () => void opened.then((book) => book.close()).catch(() => {});
  }, [device, attempt]);

  const value = useMemo(() => {
    const book = opening && 'book' in opening ? opening.book : undefined;
    function retry() {
      setOpening(null);
      setAttempt((count) => count + 1);
    }
    async function wipe() {
      setOpening(null);
      // A book that will not close can still be deleted.
      await book?.close().catch(() => {});
      await destroyBook(device).finally(retry);
    }
    return { retry, wipe, open: book && { book, wipe } };
  }, [device, opening]);

  if (!opening) return null;
  if ('fraction' in opening) return upgrading(opening);
  if ('fault' in opening) return unopened({ fault: opening.fault, retry: value.retry, wipe: value.wipe });
  return (
    <BookContext value={value.open}>
      <Provider store={opening.store}>{children}</Provider>
    </BookContext>
  );
}
