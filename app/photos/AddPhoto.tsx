import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Loaded, Notice, Page, RecordPage } from '@/components/ui';
import { LIGHT, RADIUS } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useAddPhoto } from '@/hooks/useAddPhoto';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import type { RecordRef } from '@/schema';
import { usePhotoLimitQuery } from '@/store/photos';
import { useRecordLineQuery } from '@/store/records';
import type { Shutter } from '@/types/device/display';
import type { ScreenProps } from '@/types/routes';

export function AddPhoto({ route }: ScreenProps<RecordRef>) {
  const record = { table: route.params.table, id: route.params.id };
  const { t, say } = useWords();
  const { display, handoff } = useDevice();
  const { take, pick } = useAddPhoto(record);
  const limit = usePhotoLimitQuery(record);
  const [shutter, setShutter] = useState<Shutter>();
  const [trouble, setTrouble] = useState<'cameraDenied' | 'cameraFailed'>();

  // In large text, two buttons at the foot would hide most of the camera.
  const pickBelow = useLargeText() && !trouble;
  const pickButton = <Button kind={trouble ? 'solid' : 'text'} icon="image" label={t('photos.pick')} onPress={pick} />;
  const buttons = (
    <>
      {!trouble && (
        <Button icon="camera" label={t('photos.take')} disabled={!shutter} onPress={() => shutter && take(shutter)} />
      )}
      {!pickBelow && pickButton}
    </>
  );
  const allow = { label: t('sync.openSettings'), onPress: () => handoff.openSettings() };
  function retry() {
    setShutter(undefined);
    setTrouble(undefined);
  }
  const camera = trouble ? (
    <>
      <Notice tone="warn" text={t(`photos.${trouble}`)} action={trouble === 'cameraDenied' ? allow : undefined} />
      <Button kind="outline" icon="refresh" label={t('common.retry')} onPress={retry} />
    </>
  ) : (
    <View style={styles.camera}>
      <display.Camera
        onReady={setShutter}
        onDenied={() => setTrouble('cameraDenied')}
        onFailed={() => setTrouble('cameraFailed')}
      />
    </View>
  );

  return (
    <RecordPage title={t('photos.add')} query={useRecordLineQuery(record)}>
      {({ title }) => (
        <Page title={t('photos.add')} subtitle={say(title)} footer={limit.data === null && buttons}>
          <Loaded query={limit}>
            {(reached) =>
              reached ? (
                <Notice tone="warn" text={say(reached)} />
              ) : (
                <>
                  {camera}
                  {pickBelow && pickButton}
                  <AppText size="label" color="soft">
                    {t('photos.hint')}
                  </AppText>
                </>
              )
            }
          </Loaded>
        </Page>
      )}
    </RecordPage>
  );
}

const styles = StyleSheet.create({
  // The shape of a camera's sensor, so that what is seen is what is taken.
  camera: { aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: LIGHT.ink },
});
