import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraProps } from '@/types/device/display';

import { pictureFrom } from '../pictures';
import { useCameraAllowed } from './useCameraAllowed';

/** Android takes the nearest size that it has. Its default, the largest, may not fit in a cheap phone's memory. */
const PICTURE_SIZE = Platform.OS === 'android' ? '3264x2448' : undefined;

export function Camera({ onReady, onDenied, onFailed }: CameraProps) {
  const allowed = useCameraAllowed(onDenied);
  const view = useRef<CameraView>(null);

  async function take() {
    // With `pictureRef` it writes no file.
    const taken = await view.current!.takePictureAsync({ pictureRef: true, quality: 1 });
    return pictureFrom(taken).finally(() => taken.release());
  }

  if (!allowed) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZE}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ take })}
      onMountError={onFailed}
    />
  );
}
