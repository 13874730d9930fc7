import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, Card, Notice, Tag } from '@/components/ui';
import { LIGHT, RADIUS } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { usePairing } from '@/hooks/usePairing';
import { useWords } from '@/hooks/useWords';

const CODE_SIDE = 216;
/** With the white margin that a scanner needs. It fits a phone 320 wide. */
const BACKING_SIDE = 260;
const PERMISSION_FAULTS = ['sync.cameraDenied', 'sync.localNetwork'];

/** The QR code, or the camera, or why there is neither. */
export function PairingWindow({ pairing }: { pairing: ReturnType<typeof usePairing> }) {
  const { t, say } = useWords();
  const { display, handoff } = useDevice();
  const { mode, state } = pairing;
  // A dark screen sends the app to the background, which ends the pairing.
  useKeepAwake(state.stage !== 'idle');

  if (state.stage === 'showing')
    return (
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('sync.code')} style={styles.backing}>
          {state.code ? (
            <QRCode value={state.code} size={CODE_SIDE} color={LIGHT.ink} backgroundColor={LIGHT.card} />
          ) : null}
        </View>
        <Tag icon="wifi" label={t('sync.waiting')} />
      </Card>
    );

  if (state.stage === 'scanning')
    return (
      <View style={styles.camera}>
        <display.Scanner onScan={pairing.join} onDenied={() => pairing.stop({ key: 'sync.cameraDenied' })} />
      </View>
    );

  const fault = state.stage === 'idle' ? state.fault : undefined;
  const allow = { label: t('sync.openSettings'), onPress: () => handoff.openSettings() };
  return (
    <>
      {fault && (
        <Notice tone="danger" text={say(fault)} action={PERMISSION_FAULTS.includes(fault.key) ? allow : undefined} />
      )}
      <Button icon="sync" label={t(fault ? 'common.retry' : 'sync.start')} onPress={() => pairing.start(mode)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  backing: {
    width: BACKING_SIDE,
    height: BACKING_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT.card,
  },
  camera: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: LIGHT.ink },
});
