import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface QrScannerProps {
  /** The camera is asked for, and runs, only while this is true. */
  open: boolean;
  onScan: (text: string) => void;
  /** The camera was refused, or will not start. */
  onUnavailable: () => void;
}

export function QrScanner({ open, onScan, onUnavailable }: QrScannerProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  useEffect(() => {
    if (!open) return;
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onUnavailable()),
      onUnavailable,
    );
  }, [open, onUnavailable]);

  if (!open || !allowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}
