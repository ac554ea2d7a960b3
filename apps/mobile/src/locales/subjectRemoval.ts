import type { Wording } from './wording';

export const subjectRemoval = {
  open: ['Hapus pelajaran ini', 'Remove this subject'],
  title: ['Hapus {{name}}', 'Remove {{name}}'],
  scoresGo: ['Nilai di bawah ini ikut terhapus', 'The scores below are removed too'],
  hint: [
    'Untuk pelajaran yang tercatat karena keliru. Agar nilainya tetap ada, gabungkan atau tandai tidak diajarkan lagi. Rapor yang sudah terbit tidak berubah.',
    'For a subject that was stored by mistake. To keep its scores, merge or retire it. Published report cards stay as they are.',
  ],
  noScores: ['{{name}} belum punya nilai', '{{name}} has no scores'],
  students: ['{{count}} santri', '{{count}} student', '{{count}} students'],
  grades: ['{{count}} nilai akhir', '{{count}} grade', '{{count}} grades'],
  assessmentScores: [
    '{{count}} nilai penilaian',
    '{{count}} assessment score',
    '{{count}} assessment scores',
  ],
  submit: ['Hapus', 'Remove'],
  effect: ['Penghapusan tidak dapat dibatalkan.', 'A removal can’t be undone.'],
  done: ['Pelajaran dihapus', 'The subject is removed'],
} satisfies Wording;

export const subjectRemovalErrorTexts = {
  subject_scores_changed: [
    'Nilai pelajaran ini baru saja berubah. Periksa lagi daftarnya.',
    'This subject’s scores have just changed. Check the list again.',
  ],
  subject_is_taught: [
    'Ada guru yang ditugaskan hanya untuk pelajaran ini. Ubah dahulu tugasnya.',
    'A teacher is assigned to this subject alone. Change the assignment first.',
  ],
} satisfies Wording;
