import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { WatchableBook } from '@/services/db/book';
import { isDamage } from '@/services/db/damage';
import { destroyBook, openBook } from '@/services/book';
import { repairBook } from '@/services/repair/repair';
import { createStore } from '@/store/api';
import type { Language } from '@/types/phrase';
import { nextFrame } from '@/utils/nextFrame';
import { faultOf, type Fault } from '@/utils/refusal';

import { useDevice } from './DeviceContext';
import { requiredContext } from './required';
import { UpkeepProvider } from './UpkeepContext';

interface OpenBook {
  book: WatchableBook;
  /** Deletes all data on this phone and starts again with an empty book. */
  wipe(): Promise<void>;
  /** Closes a damaged book, repairs it and opens it again. */
  repair(): Promise<void>;
  /** Closes the book, which nothing else would on Android, and restarts into an update. */
  restart(): Promise<void>;
}

export interface Unopened {
  fault: Fault;
  /** Why a repair did not work. */
  repairFault?: Fault;
  retry(): void;
  repair(): Promise<void>;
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

type Opening =
  | { book: WatchableBook; store: ReturnType<typeof createStore> }
  | Pick<Unopened, 'fault' | 'repairFault'>
  | Upgrading
  | { repaired: number }
  | null;

const DAMAGED: Fault = { key: 'backup.damaged' };

/** Shows a job's progress, and lets the screen draw it. */
function drawing<More extends unknown[]>(show: (fraction: number, ...more: More) => void) {
  let drawn = -1;
  return async (fraction: number, ...more: More) => {
    if (fraction - drawn < PROGRESS_STEP) return;
    drawn = fraction;
    show(fraction, ...more);
    await nextFrame();
  };
}

interface BookProviderProps {
  children: ReactNode;
  unopened(state: Unopened): ReactNode;
  upgrading(state: Upgrading): ReactNode;
  repairing(fraction: number): ReactNode;
}

export function BookProvider({ children, unopened, upgrading, repairing }: BookProviderProps) {
  const device = useDevice();
  const [opening, setOpening] = useState<Opening>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    // Left-over files that cannot be removed now are tried again at the next launch.
    device.files.empty('scratch').catch(() => {});
    const opened = openBook(
      device,
      drawing((fraction, lang: Language) => setOpening({ fraction, lang })),
    );
    const close = () => opened.then((book) => book.close()).catch(() => {});
    opened.then(
      (book) => {
        book.onDamage((fatal) => fatal && close().then(() => setOpening({ fault: DAMAGED })));
        setOpening({ book, store: createStore(book) });
      },
      (error: unknown) => setOpening({ fault: isDamage(error) ? DAMAGED : faultOf(error) }),
    );
    // Android mounts the app afresh in the same process, as when the phone's text size changes.
    return () => void close();
  }, [device, attempt]);

  const value = useMemo(() => {
    const book = opening && 'book' in opening ? opening.book : undefined;
    function retry() {
      setOpening(null);
      setAttempt((count) => count + 1);
    }
    async function close(meanwhile: Opening) {
      setOpening(meanwhile);
      // A book that will not close can still be deleted or repaired.
      await book?.close().catch(() => {});
    }
    async function wipe() {
      await close(null);
      await destroyBook(device).finally(retry);
    }
    async function repair() {
      await close({ repaired: 0 });
      await repairBook(
        device,
        drawing((repaired) => setOpening({ repaired })),
      ).then(retry, (error: unknown) => setOpening({ fault: DAMAGED, repairFault: faultOf(error) }));
    }
    async function restart() {
      await close(null);
      // If the restart fails, the next launch runs the update.
      await device.updates.restart().catch(retry);
    }
    return { ways: { retry, wipe, repair }, open: book && { book, wipe, repair, restart } };
  }, [device, opening]);

  if (!opening) return null;
  if ('fraction' in opening) return upgrading(opening);
  if ('repaired' in opening) return repairing(opening.repaired);
  if ('fault' in opening) return unopened({ ...opening, ...value.ways });
  return (
    <BookContext value={value.open}>
      <Provider store={opening.store}>
        <UpkeepProvider book={opening.book}>{children}</UpkeepProvider>
      </Provider>
    </BookContext>
  );
}
