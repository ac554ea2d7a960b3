import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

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
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onUnavailable}
    />
  );
}
