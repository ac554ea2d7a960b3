import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import sharp from 'sharp';

const SCRIPTS = '_expo/static/js/web';
/** Each surah, and the PDF viewer. */
const STORED_WHEN_USED = /^(\d+|pdfjs)-/;

/** Writes a file that browsers may keep for good, and gives its address. */
function writeHashed(folder, stem, extension, content) {
  const path = `_expo/${stem}-${createHash('sha256').update(content).digest('hex').slice(0, 32)}.${extension}`;
  writeFileSync(`${folder}/${path}`, content);
  return `/app/${path}`;
}

async function writeManifest(folder, page) {
  const icon = async (size, purpose) => {
    const png = await sharp('apps/mobile/assets/icon.png').resize(size).png({ palette: true }).toBuffer();
    return {
      src: writeHashed(folder, 'icon', 'png', png),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    };
  };
  const color = page.match(/name="theme-color" content="(.*?)"/)[1];
  const manifest = {
    id: '/app/',
    name: page.match(/<title>(.*)<\/title>/)[1],
    lang: 'id',
    start_url: '/app/',
    scope: '/app/',
    display: 'standalone',
    theme_color: color,
    background_color: color,
    icons: await Promise.all([icon(192, 'any'), icon(512, 'any maskable')]),
  };
  writeFileSync(`${folder}/manifest.webmanifest`, JSON.stringify(manifest));
}

/**
 * Writes the page twice. On a first visit, the code behind sign-in waits for `loadSharedCode`.
 * The page that the service worker stores loads it at once, since by then it is on the phone.
 */
function writePages(folder, page, scripts) {
  const shared = ['__common-', 'SignedIn-'].map((stem) => scripts.find((url) => url.includes(`/${stem}`)));
  const tagOf = (url) => `<script src="${url}" defer></script>`;
  const commonTag = tagOf(shared[0]);
  if (shared.includes(undefined) || !page.includes(commonTag))
    throw new Error("Expo's export no longer has the scripts that finish-web-build.mjs expects.");

  const notes = shared.map((url) => `<meta name="shared-code" content="${url}" />`).join('');
  writeFileSync(`${folder}/index.html`, page.replace(commonTag, '').replace('</head>', `${notes}</head>`));
  return writeHashed(folder, 'page', 'html', page.replace(commonTag, shared.map(tagOf).join('')));
}

const writeServiceWorker = (folder, release) =>
  build({
    entryPoints: ['apps/mobile/serviceWorker.ts'],
    outfile: `${folder}/service-worker.js`,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE: JSON.stringify(release), 'process.env.NODE_ENV': '"production"' },
  });

/** Once, and harder than a request could afford. Browsers take Brotli only over HTTPS and from localhost. */
function compressFiles(folder, quick) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 1 : constants.BROTLI_MAX_QUALITY };
  const paths = readdirSync(folder, { recursive: true }).filter((path) =>
    /\.(js|html|ttf|ico|webmanifest)$/.test(path),
  );
  return Promise.all(
    paths.map(async (path) => {
      const content = readFileSync(`${folder}/${path}`);
      await writeFile(`${folder}/${path}.br`, await promisify(brotliCompress)(content, { params }));
      if (!quick) await writeFile(`${folder}/${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

/** Makes what `expo export` wrote quick to start, installable and able to start offline. */
export async function finishWebBuild(folder, { quick }) {
  const page = readFileSync(`${folder}/index.html`, 'utf8');
  const scripts = readdirSync(`${folder}/${SCRIPTS}`)
    .filter((name) => name.endsWith('.js') && !STORED_WHEN_USED.test(name))
    .map((name) => `/app/${SCRIPTS}/${name}`);
  await writeManifest(folder, page);
  await writeServiceWorker(folder, { page: writePages(folder, page, scripts), scripts });
  await compressFiles(folder, quick);
}
