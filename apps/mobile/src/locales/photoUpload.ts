import { batchOutcomes } from './fileBatch';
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
  outcome: {
    ...batchOutcomes,
    unchanged: ['Tersimpan', 'Stored'],
    unmatched: ['Tidak ada santri dengan nomor ini.', 'No student has this number.'],
    wrong_type: ['Bukan foto JPEG, PNG atau WebP.', 'Not a JPEG, PNG or WebP photo.'],
    too_large: ['Lebih besar dari 10 MB.', 'Larger than 10 MB.'],
  },
  progress: [
    '{{stored}} dari {{count}} foto tersimpan',
    '{{stored}} of {{count}} photo stored',
    '{{stored}} of {{count}} photos stored',
  ],
  noneMatched: ['Tidak ada foto yang cocok', 'No photo matches a student'],
  send: ['Unggah {{count}} foto', 'Upload {{count}} photo', 'Upload {{count}} photos'],
  resume: ['Lanjutkan, {{count}} foto lagi', 'Continue with {{count}} more', 'Continue with {{count}} more'],
} satisfies Wording;

export const photoErrorTexts = {
  not_photographer: [
    'Hanya admin, wali kelas, musyrif atau guru halaqah santri ini yang dapat mengubah fotonya.',
    'Only an admin or one of the student’s leads can change the photo.',
  ],
} satisfies Wording;
