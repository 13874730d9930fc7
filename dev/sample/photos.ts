import { derivedId } from '@/rules/ids';
import { photos } from '@/schema';
import { save } from '@/services/db/records';
import type { Book } from '@/services/db/types';

import { sampleDebt } from './loans';
import receipt from './receipt.json';

/** A small copy of what the browser's camera sees. */
export const addSamplePhotos = (book: Book) =>
  book.write((tx) => save(tx, photos, { id: derivedId('sample', 'photo'), pledgeId: sampleDebt('chain'), ...receipt }));
