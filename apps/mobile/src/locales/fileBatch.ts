import type { Wording } from './wording';

export const fileBatch = {
  pile: {
    matched: ['Cocok', 'Matched'],
    ambiguous: ['Meragukan', 'Ambiguous'],
    unmatched: ['Tidak cocok', 'Unmatched'],
  },
  emptyPile: ['Tidak ada berkas di sini', 'No files here'],
  leftOut: [
    '{{count}} berkas dilewati. Perbaiki, lalu pilih lagi.',
    '{{count}} file is left out. Fix it, then choose it again.',
    '{{count}} files are left out. Fix them, then choose them again.',
  ],
  pause: ['Jeda', 'Pause'],
  interrupted: ['Unggahan terhenti', 'The upload stopped'],
} satisfies Wording;

/** The outcomes that read the same for every kind of file. */
export const batchOutcomes = {
  new: ['Baru', 'New'],
  replaces: ['Mengganti', 'Replaces'],
  ambiguous: [
    'Namai dengan nomor induk lengkapnya saja. Mungkin maksudnya:',
    'Name it with just the whole student number. It may mean:',
  ],
  repeated: ['Ada lebih dari satu berkas untuk:', 'There is more than one file for:'],
} satisfies Wording;
