import type { Wording } from './wording';

export const yearEnd = {
  title: ['Kenaikan kelas', 'Move classes up'],
  years: ['Akhir tahun ajaran {{year}}', 'End of the school year {{year}}'],
  draft: ['Rencana, belum diterapkan', 'A plan, not yet applied'],
  draftText: [
    'Berlaku mulai {{date}}. Ketuk kelas untuk mengubah tujuannya atau mengecualikan santri.',
    'It takes effect on {{date}}. Tap a class to change where it goes, or to make an exception.',
  ],
  late: [
    'Tahun ajaran baru sudah berisi catatan. Hari-hari sebelum {{date}} tetap memakai kelas lama.',
    'The new year already has records. The days before {{date}} keep the old classes.',
  ],
  applied: ['Diterapkan, berlaku mulai {{date}}', 'Applied, from {{date}}'],
  open: [
    'Masih dapat diubah atau diurungkan sampai tahun ajaran baru berisi catatan.',
    'It can be changed or undone until the new year has records.',
  ],
  final: [
    'Tahun ajaran baru sudah berisi catatan, jadi tidak dapat diurungkan. Santri dapat dipindahkan di Kelompok.',
    'The new year has records, so it can’t be undone. Students can be moved under Groups.',
  ],
  newcomers: [
    '{{count}} santri yang baru masuk di akhir tahun tetap di kelasnya.',
    '{{count}} student who came at the year’s very end stays in their class.',
    '{{count}} students who came at the year’s very end stay in their classes.',
  ],
  leaversBills: [
    'Ada {{count}} tagihan untuk bulan setelah santrinya lulus atau keluar. Batalkan di Tagihan dan saldo santri.',
    '{{count}} bill is for a month after its student leaves. Void it under Bills and balances.',
    '{{count}} bills are for months after their students leave. Void them under Bills and balances.',
  ],
  toDecide: ['Perlu diputuskan', 'To be decided'],
  exceptions: ['Pengecualian', 'Exceptions'],
  classes: ['Kelas', 'Classes'],
  undecided: ['Belum diputuskan', 'Undecided'],
  outcome: {
    promoted: ['Naik kelas', 'Moves up'],
    retained: ['Tinggal kelas', 'Stays back'],
    graduated: ['Lulus', 'Graduates'],
    withdrawn: ['Keluar', 'Leaves'],
    unchanged: ['Tetap', 'No change'],
    default: ['Tanpa pengecualian', 'No exception'],
  },
  goesTo: {
    promoted: ['Naik ke {{to}}', 'Up to {{to}}'],
    retained: ['Tinggal di {{to}}', 'Stays back in {{to}}'],
    unchanged: ['Tetap di {{to}}', 'Goes on in {{to}}'],
  },
  basis: {
    name: ['Pengecualian', 'Exception'],
    on_leave: ['Sedang cuti', 'On leave'],
    newcomer: ['Baru masuk', 'Just arrived'],
    placed: ['Diatur di Data santri', 'Set under Students'],
  },
  newClass: ['tujuannya kelas baru', 'to a new class'],
  nextYear: ['Tahun depan', 'Next year'],
  to: ['Kelas tujuan', 'New class'],
  diniyahOnly: [
    'Santri yang punya kelas formal hanya selesai dari diniyah.',
    'A student who has a formal class only leaves diniyah.',
  ],
  wholeLevel: ['Juga kelas setingkat', 'The rest of its level too'],
  students: ['Santri dan pengecualian', 'Students and exceptions'],
  apply: ['Terapkan', 'Apply'],
  applyQuestion: ['Terapkan mulai {{date}}?', 'Apply from {{date}}?'],
  undo: ['Urungkan', 'Undo'],
  undoQuestion: ['Urungkan kenaikan kelas?', 'Undo the year’s end?'],
  undoEffect: [
    'Santri kembali ke kelas lamanya, termasuk yang lulus atau keluar. Rencananya tetap tersimpan.',
    'Students return to their old classes, leavers included. The plan is kept.',
  ],
} satisfies Wording;

export const yearEndErrorTexts = {
  year_end_changed: [
    'Rencana atau data santrinya baru saja berubah. Periksa lagi, lalu ulangi.',
    'The plan or its students have just changed. Check it again, then retry.',
  ],
  year_end_undecided: [
    'Masih ada kelas atau santri cuti yang perlu diputuskan.',
    'Some classes or students on leave have yet to be decided.',
  ],
  year_end_applied: ['Kenaikan kelas sudah diterapkan.', 'The plan has already been applied.'],
  year_end_not_applied: ['Kenaikan kelas tidak sedang diterapkan.', 'The plan has not been applied.'],
  year_end_final: yearEnd.final,
  already_placed: [
    'Kelas atau status santri ini sudah diatur tersendiri. Ubah di Data santri.',
    'This student’s new year was set separately. Change it under Students.',
  ],
} satisfies Wording;
