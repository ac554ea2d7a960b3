import { useEffect, useRef } from 'react';
import type { QrCameraProps } from './QrCamera';

const FRAME_MS = 200;

/** Reads the frames with jsQR, since expo-camera's web version downloads its decoder from another host. */
export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const preview = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    async function start(video: HTMLVideoElement) {
      const { default: decode } = await import('jsqr');
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
      video.srcObject = stream;
      const timer = setInterval(() => {
        const { videoWidth: width, videoHeight: height } = video;
        const frame = width
          ? Object.assign(document.createElement('canvas'), { width, height }).getContext('2d')
          : null;
        frame?.drawImage(video, 0, 0);
        const found = frame && decode(frame.getImageData(0, 0, width, height).data, width, height);
        if (found?.data) onRead(found.data);
      }, FRAME_MS);
      return () => {
        clearInterval(timer);
        for (const track of stream.getTracks()) track.stop();
      };
    }
    const started = preview.current && start(preview.current).catch(onUnavailable);
    return () => void started?.then((stop) => stop?.());
  }, [onRead, onUnavailable]);

  return (
    <video
      ref={preview}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
