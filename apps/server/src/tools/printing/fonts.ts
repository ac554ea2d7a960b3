import type { Font, GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const files = {
  latin: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  latinBold: 'noto-sans/700Bold/NotoSans_700Bold.ttf',
  arabic: 'amiri/400Regular/Amiri_400Regular.ttf',
  arabicBold: 'amiri/700Bold/Amiri_700Bold.ttf',
};
export type FontName = keyof typeof files;

/** The OpenType features that mark a run as right-to-left. Given any, pdfkit shapes the run whole, not word by word. */
export const RIGHT_TO_LEFT: PDFKit.Mixins.OpenTypeFeatures[] = ['rtla'];

/**
 * Shaping is most of a document's cost, so its results are kept between documents. pdfkit rescales
 * them in place to 1000 units per em, which leaves these fonts' own unchanged.
 */
function withSharedShaping(font: Font): Font {
  const shape = font.layout.bind(font);
  const words = new LRUCache<string, GlyphRun>({
    max: 5_000,
    // Left to guess the direction, fontkit would reverse Arabic digits.
    memoMethod: (word) => shape(word, [], null, null, 'ltr'),
  });
  const phrases = new LRUCache<string, GlyphRun>({
    max: 1_000,
    memoMethod: (phrase) => shape(phrase, [...RIGHT_TO_LEFT], 'arab', null, 'rtl'),
  });
  font.layout = (text: string, features?: unknown) => (features ? phrases : words).memo(text);
  return font;
}

async function openFonts(): Promise<[name: string, font: Font][]> {
  const { create } = await import('fontkit');
  const { resolve } = createRequire(import.meta.url);
  return Promise.all(
    Object.entries(files).map(async ([name, file]) => [
      name,
      withSharedShaping(create(await readFile(resolve(`@expo-google-fonts/${file}`))) as Font),
    ]),
  );
}

let opened: ReturnType<typeof openFonts> | undefined;

/** Parsed once for the process. */
export const sharedFonts = () => (opened ??= openFonts());
