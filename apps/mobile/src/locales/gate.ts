import type { Wording } from './wording';

export const gate = {
  title: ['Jaga gerbang', 'Gate'],
  list: { out: ['Keluar', 'Due out'], in: ['Kembali', 'Due back'], passed: ['Tercatat', 'Passed'] },
  none: {
    out: ['Tidak ada santri yang akan keluar', 'Nobody is due to leave'],
    in: ['Tidak ada santri di luar', 'Nobody is out'],
    passed: ['Belum ada yang lewat', 'Nobody has passed yet'],
  },
  noneHint: {
    out: [
      'Santri muncul di sini sejak hari pertama izinnya.',
      'Students appear here on their permit’s first day.',
    ],
    in: ['Santri muncul di sini setelah dicatat keluar.', 'Students appear here once they are checked out.'],
    passed: [
      'Di sini waktu dapat dikoreksi dan salah catat diurungkan.',
      'Here you can correct a time or undo a wrong tap.',
    ],
  },
  groupBy: ['Kelompokkan menurut', 'Group by'],
  everyGroup: ['Semua', 'All'],
  noGroup: ['Lainnya', 'Others'],
  allOf: ['Seluruh {{name}}', 'All of {{name}}'],
  dueOut: ['Mulai {{time}}', 'From {{time}}'],
  dueBack: ['Batas {{time}}', 'Due {{time}}'],
  passedAt: { out: ['Keluar {{time}}', 'Left {{time}}'], in: ['Kembali {{time}}', 'Returned {{time}}'] },
  noPermit: ['Tanpa izin', 'No permit'],
  undo: { out: ['Urungkan keluar', 'Undo the check-out'], in: ['Urungkan kembali', 'Undo the check-in'] },
  undoLast: [
    'Urungkan {{count}} santri terakhir',
    'Undo the last student',
    'Undo the last {{count}} students',
  ],
  undoEffect: [
    'Izin dan pemberitahuan untuk wali ikut disesuaikan.',
    'The permit and the family’s notice follow.',
  ],
  confirmUndo: ['Ya, urungkan', 'Yes, undo it'],
  corrected: ['Koreksi waktu', 'Time corrected'],
  leftWithoutPermit: [
    '{{count}} santri keluar dengan izin yang tidak berlaku lagi. Bagian perizinan sudah diberi tahu.',
    '{{count}} student left on a permit that is no longer valid. The permit desk has been told.',
    '{{count}} students left on permits that are no longer valid. The permit desk has been told.',
  ],
  notFound: ['santri atau izinnya tidak ada lagi.', 'the student or the permit no longer exists.'],
} satisfies Wording;

export const gateErrorTexts = {
  return_before_exit: [
    'Waktu kembali tidak boleh sebelum waktu keluar.',
    'The return can’t be earlier than the exit.',
  ],
} satisfies Wording;
