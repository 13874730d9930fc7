import { createContext, useContext, type ReactNode } from 'react';

import { useWords } from '@/hooks/useWords';
import { useRecordsWithPhotosQuery } from '@/store/photos';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const RecordsWithPhotos = createContext('');

/** One read serves the marks of every list. */
export function PhotoMarks({ children }: { children: ReactNode }) {
  return <RecordsWithPhotos value={useRecordsWithPhotosQuery().data ?? ''}>{children}</RecordsWithPhotos>;
}

const ID_LENGTH = 36;

function Mark() {
  return (
    <Row gap="xs">
      <Icon name="image" size={16} color="info" />
      <AppText size="label" color="info" fill>
        {useWords().t('photos.hasPhoto')}
      </AppText>
    </Row>
  );
}

/** In a row of a `ListPage`, says that its record has a photo. A shorter id is no record's, but may be part of one. */
export function PhotoMark({ id }: { id: string }) {
  return useContext(RecordsWithPhotos).includes(id) && id.length === ID_LENGTH && <Mark />;
}
