import { limits } from '@pesantren/contract';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { CallError } from './callError';
import { fileStore } from './fileStore';

export type PhotoSource = 'camera' | 'gallery';

const JPEG_QUALITY = 0.8;

export const mayUseCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

async function shrink({ uri, width, height }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  const edge = limits.photoEdgePixels;
  if (Math.max(width, height) > edge) context.resize(width > height ? { width: edge } : { height: edge });
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
}

/** A JPEG that is small enough for a poor signal, whatever the phone's own format. Nothing if the user backs out. */
export async function takePhoto(source: PhotoSource): Promise<Uint8Array | undefined> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const original = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!original) return undefined;

  try {
    // Decoding such a photo takes more memory than a cheap phone has.
    if (original.width * original.height > limits.imagePixels) throw new CallError('too_many_pixels');
    const shrunk = await shrink(original).catch(() => undefined);
    if (!shrunk?.base64) throw new CallError('not_an_image');
    fileStore.dropCopy(shrunk.uri);
    return toByteArray(shrunk.base64);
  } finally {
    fileStore.dropCopy(original.uri);
  }
}
