import { expect, test } from 'vitest';
import { suggestSuccessor } from './successors';

test.each([
  { 'VII-A': 'VIII-A', 'VII-I': 'VIII-I', 'VIII-A': 'IX-A', 'IX-A': 'graduated' },
  { '7A': '8 a', '8 a': '9A', '9A': 'graduated' },
  { VIIA: 'VIIIA', VIIIA: 'IXA', IXA: 'graduated' },
  { 'X IPA 2': 'XI IPA 2', 'XI IPA 2': 'XII IPA 2', 'XII IPA 2': 'graduated' },
  { 'IX-A': 'X-A', 'IX-B': 'X-B', 'X-A': 'XI-A' },
  { 'IX-A': undefined, 'X IPA 1': 'XI IPA 1' },
  { '09 B': '10 B', '10 B': '11 B' },
  {
    'Kelas 1 Ula': 'Kelas 2 Ula',
    'Kelas 2 Ula': 'Kelas 1 Wustho',
    'Kelas 1 Wustho': 'Kelas 2 Wustho',
    'Kelas 2 Wustho': 'graduated',
  },
  { '2 MTs': '3 MTs', '3 MTs': undefined, '1 MA IPA': 'graduated' },
  { Tahfidz: undefined, 'Angkatan 2025': undefined, 'Takhassus 1': undefined, 'IX-A': 'graduated' },
])('successors in %j', (expected) => {
  const names = Object.keys(expected);
  const suggested = names.map((name) => suggestSuccessor(name, names));
  expect(suggested.map((successor) => successor?.to || successor?.outcome)).toEqual(Object.values(expected));
});
