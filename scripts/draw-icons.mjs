// Draws the app's mark, an open book in the school's gate, in each form that the phones need.
import sharp from 'sharp';

const SIDE = 1024;

const mark = (scale, star = '#D4A64A') => `
  <g transform="translate(512 512) scale(${scale})" fill="#fff" stroke-linejoin="round" stroke-linecap="round">
    <path d="M-270 330V-30C-270-200-110-230 0-350C110-230 270-200 270-30V330" fill="none" stroke="#fff" stroke-width="48"/>
    <g stroke="#fff" stroke-width="20">
      <path d="M-22 344C-64 312-116 300-176 302V112C-116 110-64 122-22 154Z"/>
      <path d="M22 344C64 312 116 300 176 302V112C116 110 64 122 22 154Z"/>
    </g>
    <g transform="translate(0 -52)" fill="${star}">
      <rect x="-62" y="-62" width="124" height="124" rx="10"/>
      <rect x="-62" y="-62" width="124" height="124" rx="10" transform="rotate(45)"/>
    </g>
  </g>`;

const ground = (radius = 0) => `
  <linearGradient id="green" x1="1" y1="0" x2="0" y2="1">
    <stop stop-color="#16914F"/><stop offset="1" stop-color="#123F2E"/>
  </linearGradient>
  <rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="url(#green)"/>`;

const draw = (shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`),
  );

// Android may crop a launcher or splash icon to a circle of 61% of its side.
const WITHIN_CIRCLE = 0.66;

const images = {
  // The App Store refuses an icon that has an alpha channel.
  icon: draw(ground() + mark(0.92)).removeAlpha(),
  mark: draw(mark(WITHIN_CIRCLE)),
  'mark-monochrome': draw(mark(WITHIN_CIRCLE, '#fff')),
  favicon: draw(ground(220) + mark(1.05)).resize(96),
};

for (const [name, image] of Object.entries(images))
  await image.png({ compressionLevel: 9 }).toFile(`apps/mobile/assets/${name}.png`);
