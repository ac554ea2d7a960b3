import type { Wording } from './wording';

export const permits = {
  note: ['Alasan perubahan', 'Why it is changed'],
  cancelNote: ['Alasan pembatalan', 'Why it is cancelled'],
  cancelNoteHint: [
    'Boleh dikosongkan. Dibaca wali lain dan pesantren.',
    'Optional. The other guardians and the school read it.',
  ],
  by: ['oleh {{name}}', 'by {{name}}'],
  fromTo: ['{{before}} → {{after}}', '{{before}} → {{after}}'],
  filed: ['Dibuat dan disetujui', 'Filed and approved'],
  unused: ['Tidak ada catatan keluar sampai batas waktunya', 'No check-out was recorded before the deadline'],
  undecided: ['Belum diputuskan sampai batas waktunya', 'It was not decided before the deadline'],
  change: {
    rejected: ['Ditolak', 'Rejected'],
    cancelled: ['Dibatalkan', 'Cancelled'],
    replaced: ['Diganti izin bersama', 'Replaced by a group leave'],
    shortened: ['Dipersingkat', 'Shortened'],
    extended: ['Diperpanjang', 'Extended'],
    rescheduled: ['Waktu berangkat diubah', 'Departure changed'],
    collector: ['Penjemput diganti', 'Collector changed'],
    reason: ['Keperluan diubah', 'Reason changed'],
    corrected: ['Diubah', 'Corrected'],
  },
  leave: {
    title: ['Izin bersama', 'Group leave'],
    add: ['Beri izin bersama', 'Grant a group leave'],
    none: ['Belum ada izin bersama', 'No group leave yet'],
    noneText: [
      'Untuk libur: beri izin kepada seluruh santri, atau beberapa kelompok, sekaligus.',
      'For a holiday: give the whole school, or some groups, their permits at once.',
    ],
    noOthers: ['Tidak ada izin lain', 'No other permits'],
    inHistory: ['Izin dari izin bersama ada di sini', 'Permits from group leaves are listed here'],
    holidays: ['Isi dari kalender', 'Fill in from the calendar'],
    who: ['Untuk', 'For'],
    wholeSchool: ['Seluruh santri', 'The whole school'],
    someGroups: ['Kelompok tertentu', 'Some groups'],
    noGroupChosen: ['Pilih paling sedikit satu kelompok.', 'Choose at least one group.'],
    students: ['{{count}} santri', '{{count}} student', '{{count}} students'],
    review: ['Tinjau', 'Review'],
    notYet: ['Nanti dulu', 'Not yet'],
    cancelAll: ['Batalkan semua', 'Cancel all'],
    correctAll: ['Ubah semua', 'Correct all'],
    grant: ['Berikan izin', 'Grant the leave'],
    correct: ['Ubah izin bersama', 'Correct the leave'],
    complete: ['Cari santri yang belum dapat', 'Find students who have none'],
    nothingToDo: ['Tidak ada izin yang ditambah atau diubah', 'No permit is added or changed'],
    granted: [
      '{{count}} santri mendapat izin',
      '{{count}} student gets a permit',
      '{{count}} students get a permit',
    ],
    changed: [
      '{{count}} izin ikut berubah',
      '{{count}} permit follows the change',
      '{{count}} permits follow the change',
    ],
    told: ['Setiap wali mendapat satu pemberitahuan.', 'Each guardian gets one notice.'],
    replaced: ['Izin sendiri diganti ({{count}})', 'Own permit replaced ({{count}})'],
    replacedText: [
      'Izin mereka belum dipakai dan berada di dalam masa ini, jadi dibatalkan dan diganti.',
      'Their permits are unused and lie inside this period, so they are cancelled and replaced.',
    ],
    kept: ['Tetap dengan izinnya ({{count}})', 'Keeping what they have ({{count}})'],
    keptText: [
      'Mereka sudah di luar, atau izinnya tidak tercakup masa ini, jadi dilewati. Ubah izinnya di meja perizinan bila perlu.',
      'They are out already, or their permits are not covered by this period, so they are passed by. Change theirs at the desk if needed.',
    ],
    more: ['dan {{count}} santri lagi', 'and {{count}} more'],
    cancel: ['Batalkan izin bersama', 'Cancel the leave'],
    cancelEffect: [
      'Semua izin yang belum dipakai dibatalkan. Santri yang sudah keluar tetap dengan izin dan batas kembalinya.',
      'Every unused permit is cancelled. Students who are out already keep their permit and its deadline.',
    ],
  },
} satisfies Wording;

export const leaveErrorTexts = {
  nobody_in_group: [
    '{{name}} tidak punya santri pada hari pertama izin.',
    '{{name}} has no students on the first day of the leave.',
  ],
} satisfies Wording;
