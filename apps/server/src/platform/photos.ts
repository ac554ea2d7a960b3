import { limits } from '@pesantren/contract';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from './errors';

export const PHOTO_TYPE = 'image/jpeg';

const ACCEPTED_TYPES = [PHOTO_TYPE, 'image/png', 'image/webp'];

function refuseAsDamaged(): never {
  throw new Refusal('damaged_image');
}

/** Draws an upload afresh as an upright JPEG, which leaves behind its location and every other metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  // Checked first, so that SVG and the other formats that sharp can read never reach a decoder.
  const type = await fileTypeFromBuffer(upload);
  if (!type || !ACCEPTED_TYPES.includes(type.mime)) throw new Refusal('not_an_image');

  // Loaded here, so that commands which handle no photo start without it.
  const { default: sharp } = await import('sharp');
  // No photo comes twice, and the cache would keep each one's decoder with all its pixels.
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > limits.imagePixels) throw new Refusal('too_many_pixels');

  return image
    .resize(limits.photoEdgePixels, limits.photoEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsDamaged);
}

const QUALITIES = [80, 65, 50, 35];
const SHRINK_STEP = 0.75;

/** A JPEG of a clean photo within both bounds. It gives up quality first, and then pixels. */
export async function photoWithin(photo: Buffer, edgePixels: number, maxBytes: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const resized = sharp(photo).resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
  for (const quality of QUALITIES) {
    const jpeg = await resized.jpeg({ quality }).toBuffer();
    if (jpeg.length <= maxBytes) return jpeg;
  }
  return photoWithin(photo, Math.floor(edgePixels * SHRINK_STEP), maxBytes);
}
