import type { Wording } from './wording';

export const photoUpload = {
  title: ['Unggah foto santri', 'Upload student photos'],
  naming: ['Namai tiap foto dengan nomor induk', 'Name each photo by student number'],
  namingText: [
    'Misalnya 0024017.jpg atau 0024017 Ahmad Fauzan.jpg. JPEG, PNG atau WebP, paling besar 10 MB. Anda memeriksa hasilnya sebelum ada yang disimpan.',
    'For example 0024017.jpg or 0024017 Ahmad Fauzan.jpg. JPEG, PNG or WebP, up to 10 MB. You check the matches before anything is stored.',
  ],
  resumeHint: [
    'Jika unggahan terputus, pilih lagi foto yang sama. Yang sudah tersimpan tidak dikirim ulang.',
    'If an upload is cut short, choose the same photos again. Those already stored are not sent twice.',
  ],
  choose: ['Pilih foto', 'Choose photos'],
  startOver: ['Pilih foto lain', 'Choose other photos'],
  pile: {
    matched: ['Cocok', 'Matched'],
    ambiguous: ['Meragukan', 'Ambiguous'],
    unmatched: ['Tidak cocok', 'Unmatched'],
  },
  emptyPile: ['Tidak ada berkas di sini', 'No files here'],
  outcome: {
    new: ['Baru', 'New'],
    replaces: ['Mengganti', 'Replaces'],
    unchanged: ['Tersimpan', 'Stored'],
    ambiguous: [
      'Namai dengan nomor induk lengkapnya saja. Mungkin maksudnya:',
      'Name it with just the whole student number. It may mean:',
    ],
    repeated: ['Ada lebih dari satu berkas untuk:', 'There is more than one file for:'],
    unmatched: ['Tidak ada santri dengan nomor ini.', 'No student has this number.'],
    not_a_photo: ['Bukan foto JPEG, PNG atau WebP.', 'Not a JPEG, PNG or WebP photo.'],
    too_large: ['Lebih besar dari 10 MB.', 'Larger than 10 MB.'],
  },
  progress: [
    '{{stored}} dari {{count}} foto tersimpan',
    '{{stored}} of {{count}} photo stored',
    '{{stored}} of {{count}} photos stored',
  ],
  noneMatched: ['Tidak ada foto yang cocok', 'No photo matches a student'],
  leftOut: [
    '{{count}} berkas dilewati. Perbaiki, lalu pilih lagi.',
    '{{count}} file is left out. Fix it, then choose it again.',
    '{{count}} files are left out. Fix them, then choose them again.',
  ],
  send: ['Unggah {{count}} foto', 'Upload {{count}} photo', 'Upload {{count}} photos'],
  resume: ['Lanjutkan, {{count}} foto lagi', 'Continue with {{count}} more', 'Continue with {{count}} more'],
  pause: ['Jeda', 'Pause'],
  interrupted: ['Unggahan terhenti', 'The upload stopped'],
} satisfies Wording;

export const photoErrorTexts = {
  not_photographer: [
    'Hanya admin, wali kelas, musyrif atau guru halaqah santri ini yang dapat mengubah fotonya.',
    'Only an admin or one of the student’s leads can change the photo.',
  ],
} satisfies Wording;
