import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from '@/types/device/display';

export function Scanner({ onScan, onDenied }: ScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const denied = permission?.granted === false;
  const reportDenied = useEffectEvent(onDenied);
  // The camera reports the code in every frame.
  const scanned = useRef(false);

  useEffect(() => {
    if (denied) reportDenied();
  }, [denied]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => {
        if (scanned.current) return;
        scanned.current = true;
        onScan(data);
      }}
    />
  );
}
