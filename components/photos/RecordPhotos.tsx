import { Image } from 'react-native';

import { Column, Icon, Row, SectionTitle, Tap } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { jpegAddress, photoColumnFor } from '@/rules/photos';
import type { RecordRef } from '@/schema';
import { usePhotoIdsQuery, usePhotoJpegQuery } from '@/store/photos';

function Thumbnail({ id, label }: { id: string; label: string }) {
  const styles = useStyles();
  const go = useGo();
  const { data: jpeg } = usePhotoJpegQuery({ id, part: 'thumbnail' });
  return (
    <Tap aria-label={label} style={styles.tile} onPress={() => go.to({ screen: 'Photo', params: { id } })}>
      {jpeg ? <Image aria-hidden source={{ uri: jpegAddress(jpeg) }} style={styles.picture} /> : null}
    </Tap>
  );
}

/** A record's thumbnails, or nothing while it has none: the first is added from its menu. */
export function RecordPhotos({ table, id }: RecordRef) {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const { data: ids } = usePhotoIdsQuery({ table, id }, { skip: !photoColumnFor(table) });
  if (!ids?.length) return null;
  return (
    <Column testID="photos">
      <SectionTitle title={t('photos.list_photos')} />
      <Row wrap>
        {ids.map((photoId, index) => (
          <Thumbnail
            key={photoId}
            id={photoId}
            label={t('photos.numbered', { number: index + 1, total: ids.length })}
          />
        ))}
        <Tap
          aria-label={t('photos.add')}
          style={[styles.tile, styles.add]}
          onPress={() => go.to({ screen: 'AddPhoto', params: { table, id } })}
        >
          <Icon name="add" size={18} color="onTint" />
          <Icon name="camera" size={28} color="onTint" />
        </Tap>
      </Row>
    </Column>
  );
}

/** Four thumbnails fit across a 360 px screen. */
const SIDE = 76;

const useStyles = themedStyles((colors) => ({
  tile: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sunken,
  },
  add: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.tint },
  picture: { width: '100%', height: '100%' },
}));
