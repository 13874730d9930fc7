import { sharePhoto } from '@/services/photos/files';
import { photoIds, photoJpeg, photoPage, recordsWithPhotos } from '@/services/photos/photos';
import { limitReached, photoSpace } from '@/services/photos/space';

import { endpoints } from './api';

export const {
  usePhotoIdsQuery,
  usePhotoJpegQuery,
  usePhotoPageQuery,
  useRecordsWithPhotosQuery,
  usePhotoSpaceQuery,
  usePhotoLimitQuery,
  useSharePhotoMutation,
} = endpoints(({ query, mutation }) => ({
  photoIds: query(photoIds),
  photoJpeg: query(photoJpeg),
  photoPage: query(photoPage),
  recordsWithPhotos: query(recordsWithPhotos),
  photoSpace: query(photoSpace),
  photoLimit: query(limitReached),
  sharePhoto: mutation(sharePhoto),
}));
