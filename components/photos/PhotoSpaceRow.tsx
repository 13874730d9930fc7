import { EntryRow } from '@/components/ui';
import { MAX_PHOTOS_MB } from '@/constants/limits';
import { useWords } from '@/hooks/useWords';
import { usePhotoSpaceQuery } from '@/store/photos';

export function PhotoSpaceRow() {
  const { t, say } = useWords();
  const { data } = usePhotoSpaceQuery();
  const detail = data && [
    t('photos.count', { count: data.count }),
    t('photos.space', { used: Math.ceil(data.megabytes * 10) / 10, most: MAX_PHOTOS_MB }),
  ];
  return <EntryRow testID="photo-space" icon="image" title={t('photos.list_photos')} detail={say(detail)} />;
}
