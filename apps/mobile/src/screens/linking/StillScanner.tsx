import { toByteArray } from 'base64-js';
import { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { fileStore } from '../../services/fileStore';
import type { QrCameraProps } from './QrCamera';

// Decoding runs on the JavaScript thread, so the picture is small, and taps get their turn in between.
const EDGE_PIXELS = 512;
const PAUSE_MS = 300;
const MAX_FAILURES = 5;

/** The square that the viewfinder shows, as a small JPEG. */
async function takeStill(camera: CameraView): Promise<Uint8Array> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const { width, height } = picture;
  const edge = Math.min(width, height);
  const context = ImageManipulator.manipulate(picture);
  context.crop({ originX: (width - edge) / 2, originY: (height - edge) / 2, width: edge, height: edge });
  context.resize({ width: EDGE_PIXELS });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, base64 = '' } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true })
    .finally(() => [image, picture].forEach((bitmap) => bitmap.release()));
  fileStore.dropCopy(uri);
  return toByteArray(base64);
}

async function readQrCode(jpeg: Uint8Array): Promise<string | undefined> {
  const [{ decode }, { default: findCode }] = await Promise.all([import('jpeg-js'), import('jsqr')]);
  const { data, width, height } = decode(jpeg, { useTArray: true });
  return findCode(new Uint8ClampedArray(data.buffer), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

/** Scans by taking one silent picture after another, and reading each with jsQR. */
export function StillScanner({ onRead, onUnavailable }: QrCameraProps) {
  const view = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const report = useEffectEvent(onRead);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    let isOpen = true;
    async function scan(camera: CameraView) {
      for (let failures = 0; isOpen; await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))) {
        // Android takes the camera from an app that is not in front.
        if (AppState.currentState === 'background') continue;
        try {
          const text = await readQrCode(await takeStill(camera));
          failures = 0;
          if (text && isOpen) report(text);
        } catch {
          if (++failures === MAX_FAILURES && isOpen) return giveUp();
        }
      }
    }
    if (isReady && view.current) void scan(view.current);
    return () => void (isOpen = false);
  }, [isReady]);

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      pictureSize="1280x720"
      animateShutter={false}
      onCameraReady={() => setReady(true)}
      onMountError={onUnavailable}
    />
  );
}
