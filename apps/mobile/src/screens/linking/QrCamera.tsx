import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { StillScanner } from './StillScanner';

export interface QrCameraProps {
  onRead: (text: string) => void;
  onUnavailable: () => void;
}

export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const [isAllowed, setAllowed] = useState(false);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);
  if (!isAllowed) return null;
  // iOS reads QR codes itself. Android would need Google's ML Kit, which the app is built without.
  if (Platform.OS === 'android') return <StillScanner onRead={onRead} onUnavailable={onUnavailable} />;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onUnavailable}
    />
  );
}
