import type { Wording } from './wording';

export const assessments = {
  name: ['Ulangan atau ujian', 'Assessment'],
  kind: {
    daily: ['Harian', 'Daily'],
    midterm: ['Tengah semester', 'Midterm'],
    final: ['Akhir semester', 'Final'],
  },
  soFar: ['sementara', 'so far'],
  family: {
    averageSoFar: ['Rata-rata sementara', 'Average so far'],
    subjectCount: ['{{count}} pelajaran', '{{count}} subject', '{{count}} subjects'],
    soFarHint: [
      'Nilai sementara dihitung dari ulangan yang sudah ada, dan masih berubah sampai ujian akhir semester.',
      'A grade so far comes from the tests to date, and keeps changing until the final.',
    ],
    belowPassMark: ['Di bawah batas', 'Below the pass mark'],
    onShared: [
      'pada {{count}} pelajaran yang sama',
      'in {{count}} shared subject',
      'in {{count}} shared subjects',
    ],
    chartOnShared: [
      'Grafik memakai {{count}} pelajaran yang sudah selesai di semua semester ini.',
      'The chart uses the {{count}} subject that is finished in all these terms.',
      'The chart uses the {{count}} subjects that are finished in all these terms.',
    ],
    teachersWord: ['Catatan guru terbaru', 'Latest from a teacher'],
    grade: ['Nilai semester', 'Term grade'],
    gradeSoFar: ['Nilai sementara', 'Grade so far'],
    passed: ['Tuntas', 'Passed'],
    passMark: ['Batas tuntas {{passMark}}', 'Pass mark {{passMark}}'],
    teacher: ['Guru', 'Teacher'],
    entered: ['Nilai ini ditetapkan guru.', 'The teacher set this grade.'],
    weighed: ['Bobot: {{weights}}.', 'Weights: {{weights}}.'],
    kindMean: ['{{kind}} · rata-rata {{mean}}', '{{kind}} · average {{mean}}'],
    none: ['Tidak ada ulangan yang tercatat pada semester ini.', 'No tests are recorded in this term.'],
    history: ['Dari semester ke semester', 'Term by term'],
  },
  sheet: {
    list: ['Ulangan dan ujian', 'Tests and exams'],
    add: ['Tambah ulangan atau ujian', 'Add a test or exam'],
    scored: ['{{count}} dari {{all}} dinilai', '{{count}} of {{all}} scored'],
    grades: ['Nilai semester', 'Term grades'],
    gradesHint: [
      'Biarkan kosong agar dihitung dari ulangan dan ujian. Angka yang diisi menjadi nilai rapor.',
      'Leave blank to work it out from the tests. A number entered here is the report card’s grade.',
    ],
    computed: ['dari ulangan {{score}}', 'from tests {{score}}'],
    kind: ['Jenis', 'Kind'],
    title: ['Nama penilaian', 'Name'],
    titleTaken: [
      'Nama ini sudah dipakai. Pilih nama lain, atau buka yang sudah ada untuk mengubahnya.',
      'This name is in use. Choose another, or open that one to change it.',
    ],
    usualTitle: {
      daily: ['Ulangan harian', 'Daily test'],
      midterm: ['Ujian tengah semester', 'Midterm exam'],
      final: ['Ujian akhir semester', 'Final exam'],
    },
    comment: ['Catatan untuk wali {{name}}', 'Comment for {{name}}’s family'],
    commentHint: ['Dibaca wali dan santri', 'Read by the family and the student'],
    commentNeedsScore: ['Isi nilainya agar catatan tersimpan.', 'Enter a score to keep the comment.'],
    noScores: ['Isi sedikitnya satu nilai.', 'Enter at least one score.'],
    overtaken: [
      'Guru lain lebih dulu menyimpan nilai {{names}}. Nilai itu tetap, dan isian Anda yang lain tidak terpengaruh.',
      'Another teacher saved first for {{names}}. That stands, and your other entries are not affected.',
    ],
    remove: ['Hapus penilaian', 'Remove the assessment'],
    removeEffect: [
      '{{count}} nilai beserta catatannya dihapus.',
      '{{count}} score and its comment are removed.',
      '{{count}} scores and their comments are removed.',
    ],
    removed: ['Penilaian dihapus', 'The assessment is removed'],
  },
  weights: {
    title: ['Bobot penilaian', 'Assessment weights'],
    aim: ['Harian, tengah dan akhir semester', 'Daily, midterm and final'],
    hint: [
      'Berlaku untuk semester ini saja, pada nilai yang dihitung dari ulangan dan ujian.',
      'These hold for this term alone, for grades that are worked out from tests.',
    ],
  },
} satisfies Wording;
