import { cleanPhoto } from '../../../platform/photos';

const EDGE_PIXELS = 360;
const MAX_BYTES = 16_000;
const QUALITIES = [82, 70, 55, 40, 25, 10];

/** A square JPEG that is small enough for a poor signal. */
export async function portraitFrom(upload: Buffer): Promise<Buffer> {
  const photo = await cleanPhoto(upload);
  const { default: sharp } = await import('sharp');
  // In an upright photo the head is at the top.
  const square = sharp(photo).resize(EDGE_PIXELS, EDGE_PIXELS, { position: 'top' });
  let portrait = photo;
  for (const quality of QUALITIES) {
    portrait = await square.jpeg({ quality, mozjpeg: true }).toBuffer();
    if (portrait.length <= MAX_BYTES) break;
  }
  return portrait;
}
