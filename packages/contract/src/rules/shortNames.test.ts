import { expect, test } from 'vitest';
import { monogramLetters, shortName } from './shortNames';

test.each([
  ['Ahmad Fauzan', [], 'Ahmad'],
  ['M. Rizki Pratama', [], 'Rizki'],
  ['M Rizki', [], 'Rizki'],
  ['Muh.Rizki', [], 'Rizki'],
  ['MOCH  ILHAM', [], 'ILHAM'],
  ['Moh. Abd. Ma’ruf', [], 'Ma’ruf'],
  ['Hj. Siti Aminah', [], 'Siti'],
  ['Siti N. Aisyah', ['SITI Fatimah'], 'Aisyah'],
  ['Siti N.', ['Siti A.'], 'Siti N.'],
  ['Muhammad bin Umar', ['Muhammad Ali'], 'Muhammad bin Umar'],
  ['M. R.', [], 'M. R.'],
])('%s beside %j is called %s', (name, siblings, called) => {
  expect(shortName(name, siblings)).toBe(called);
});

test('initials leave out titles and degrees', () => {
  const names = ['Ust. H. Abdul Hakim', 'Halimah, S.Pd.', 'M. Rizki Pratama', 'Ibu', ''];
  expect(names.map(monogramLetters)).toEqual(['AH', 'H', 'MR', 'I', '']);
});
