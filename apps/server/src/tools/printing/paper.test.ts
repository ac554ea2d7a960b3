import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../../../test';
import { pdfText } from '../../../test/documents';
import { RIGHT_TO_LEFT, sharedFonts } from './fonts';
import { Paper } from './paper';
import { directionOf, visualRuns } from './runs';

const texts = (line) => visualRuns(line, directionOf(line)).map(({ text }) => text);

async function printed(text) {
  const paper = await Paper.open('Uji', TEST_NOW);
  paper.pdf.addPage();
  paper.write(text, { x: 50, y: 50, width: 400 }, { size: 12 });
  return pdfText(await paper.finish());
}

test('a number after Arabic words stands to their left, and brackets face their content', () => {
  expect(texts('عبد الله 85')).toEqual(['85', 'عبد الله ']);
  expect(texts('Nilai عبد الله baik')).toEqual(['Nilai ', 'عبد الله', ' baik']);
  expect(texts('النحو (Nahwu)')).toEqual(['(', 'Nahwu', 'النحو )']);
});

test('Arabic letters join and run leftwards, and Arabic digits do not turn round', async () => {
  const font = new Map(await sharedFonts()).get('arabic');
  const spelt = ({ glyphs }) => String.fromCodePoint(...glyphs.flatMap(({ codePoints }) => codePoints));
  const word = font.layout('عبد', RIGHT_TO_LEFT);
  const isolated = font.glyphsForString('عبد').map(({ id }) => id);
  expect(word.glyphs.filter(({ id }) => isolated.includes(id))).toEqual([]);
  expect(spelt(word)).toBe('دبع');
  expect(spelt(font.layout('٨٥'))).toBe('٨٥');
});

test('a letter can be copied from a document although an earlier one used it only under an accent', async () => {
  expect(await printed('Ž ŵ')).toBe('Ž ŵ');
  expect(await printed('Z w')).toBe('Z w');
});

test('wrapping loses no letter, and no line is wider than its box', async () => {
  const paper = await Paper.open('Uji', TEST_NOW);
  const words = fc.array(fc.stringMatching(/^[a-zA-Z’]{1,60}$/, { size: 'medium' }), { minLength: 1 });
  fc.assert(
    fc.property(words, fc.integer({ min: 40, max: 300 }), (list, width) => {
      const lines = paper.wrap(list.join(' '), width, { size: 10 }).map(({ text }) => text);
      expect(lines.join('').replaceAll(' ', '')).toBe(list.join(''));
      for (const line of lines) expect(paper.pdf.widthOfString(line)).toBeLessThan(width + 2);
    }),
    { seed: 1, numRuns: 30 },
  );
});
