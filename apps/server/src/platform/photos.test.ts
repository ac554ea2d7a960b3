import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../../test';
import { blankImage } from '../../test/admission';
import { cleanPhoto } from './photos';

test('a photo comes out upright, without its place, camera or appended bytes', async () => {
  const taken = await blankImage(60, 40)
    .withExif({
      IFD0: { Make: 'Kamera Rahasia' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '7/1 49/1 0/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(taken.includes('Kamera Rahasia')).toBe(true);

  const cleaned = await cleanPhoto(Buffer.concat([taken, Buffer.from('motion photo trailer')]));
  const { width, height, exif, icc, xmp } = await sharp(cleaned).metadata();
  expect({ width, height, exif, icc, xmp }).toEqual({ width: 40, height: 60 });
  expect(cleaned.includes('trailer')).toBe(false);
});

test.each(['jpeg', 'png', 'webp'])('a large %s becomes a JPEG of 2,000 pixels', async (format) => {
  const cleaned = await cleanPhoto(await blankImage(2500, 250).toFormat(format).toBuffer());
  expect(await sharp(cleaned).metadata()).toMatchObject({ format: 'jpeg', width: 2000, height: 200 });
});

test('a transparent scan gets a white page, so that black print stays readable', async () => {
  const cleaned = await cleanPhoto(await blankImage().ensureAlpha(0).png().toBuffer());
  expect((await sharp(cleaned).raw().toBuffer())[0]).toBe(255);
});

test.each([
  ['text', 'this is ktp.jpg'],
  ['one byte', 'x'],
  ['a PDF', '%PDF-1.4\n%%EOF'],
  ['a broken archive', 'PK\x03\x04 and nothing more'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is not an image', async (_what, content) => {
  expect((await refusal(cleanPhoto(Buffer.from(content)))).code).toBe('not_an_image');
});

test.each(['jpeg', 'png'])('a %s that was cut short is refused as damaged', async (format) => {
  const whole = await blankImage(900, 900).toFormat(format).toBuffer();
  expect((await refusal(cleanPhoto(whole.subarray(0, whole.length / 2)))).code).toBe('damaged_image');
});

test('a small file that declares more than 50 megapixels is refused by its header', async () => {
  const image = await blankImage().jpeg().toBuffer();
  const frameHeader = image.indexOf(Buffer.from([0xff, 0xc0]));
  image.writeUInt16BE(7_100, frameHeader + 5);
  image.writeUInt16BE(7_100, frameHeader + 7);
  expect((await refusal(cleanPhoto(image))).message).toBe('The image is larger than 50 megapixels.');
});
