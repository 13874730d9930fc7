import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from '@/types/device/display';

import { useCameraAllowed } from './useCameraAllowed';

export function Scanner({ onScan, onDenied }: ScannerProps) {
  const allowed = useCameraAllowed(onDenied);
  // The camera reports the code in every frame.
  const scanned = useRef(false);

  if (!allowed) return null;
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
