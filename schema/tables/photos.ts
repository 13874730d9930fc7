import { sql } from 'drizzle-orm';
import { index, integer } from 'drizzle-orm/sqlite-core';

import { MAX_PHOTO_BYTES } from '@/constants/limits';

import { col } from '../columns';
import { recordTable } from '../recordTable';
import { fields, livestock } from './farm';
import { loans, pledges } from './loans';
import { moiEvents } from './moi';
import { transactions } from './money';
import { notes } from './planner';
import { assets, chits, policies } from './savings';

/** A photo has one of them. */
const owners = {
  loanId: col.owner(loans),
  pledgeId: col.owner(pledges),
  chitId: col.owner(chits),
  policyId: col.owner(policies),
  assetId: col.owner(assets),
  fieldId: col.owner(fields),
  livestockId: col.owner(livestock),
  eventId: col.owner(moiEvents),
  transactionId: col.owner(transactions),
  noteId: col.owner(notes),
};
const ownerColumns = Object.keys(owners) as (keyof typeof owners)[];

/** A picture of a record's paper, as two JPEGs. */
export const photos = recordTable(
  'photos',
  {
    ...owners,
    /** The bytes that it takes in the book. */
    size: integer().generatedAlwaysAs(sql.raw('length("thumbnail") + length("image")'), { mode: 'stored' }),
    thumbnail: col.bytes(MAX_PHOTO_BYTES),
    image: col.bytes(MAX_PHOTO_BYTES),
  },
  {
    bulky: true,
    together: [ownerColumns],
    indexes: (t) => [
      index('photos_size').on(t.size),
      ...ownerColumns.map((name) =>
        index(`photos_${name}`)
          .on(t[name], t.deletedAt)
          .where(sql.raw(`"${name}" is not null`)),
      ),
    ],
  },
);
