import { useRef } from 'react';

import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import type { TextKey } from '@/locales';
import type { RecordRef } from '@/schema';
import { addPhoto, pickPicture } from '@/services/photos/add';
import type { Shutter } from '@/types/device/display';
import type { Picture } from '@/types/device/pictures';
import { faultOf } from '@/utils/refusal';

import { useGo } from './useGo';

/** Takes or picks a photo for a record, and then shows it, so that the user sees whether it can be read. */
export function useAddPhoto(record: RecordRef) {
  const { book } = useBook();
  const go = useGo();
  const report = useReport();
  const adding = useRef<Promise<void> | null>(null);

  const add = (source: () => Promise<Picture | null>, key: TextKey) =>
    (adding.current ??= addPhoto(book, record, source)
      .then(
        (written) => {
          if (!written) return;
          report({ message: { key } });
          go.replace({ screen: 'Photo', params: { id: written.value } });
        },
        (error: unknown) => report({ message: faultOf(error), failed: true }),
      )
      .finally(() => (adding.current = null)));

  return {
    take: (shutter: Shutter) => add(shutter.take, 'photos.added'),
    pick: () => add(() => pickPicture(book), 'photos.addedCopy'),
  };
}
