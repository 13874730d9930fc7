import { photos } from '@/schema';
import { recordKind, type Area } from '@/services/area';

import { photoFiles } from './files';
import { photoLine } from './photos';
import { refuseOverfullMerge } from './space';

// Each is called through an arrow, so that a launch loads none of their modules.
export const photosArea: Area = {
  records: [
    recordKind(photos, {
      label: 'photos.list_photos',
      lines: (reader, rows) => Promise.all(rows.map((row) => photoLine(reader, row))),
    }),
  ],
  files: (reader) => photoFiles(reader),
  afterMerge: (tx) => refuseOverfullMerge(tx),
};
