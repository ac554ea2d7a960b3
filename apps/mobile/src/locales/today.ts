import type { Wording } from './wording';

export const today = {
  title: ['Hari ini', 'Today'],
  wholeSchool: ['Seluruh pesantren', 'The whole school'],
  view: {
    absent: ['Alpa', 'Absent'],
    sick: ['Sakit', 'Sick'],
    out: ['Di luar', 'Out'],
    overdue: ['Belum kembali', 'Overdue'],
    absentEarlier: ['Sempat alpa', 'Absent earlier'],
    openRolls: ['Absensi tertunda', 'Rolls not taken'],
  },
  none: {
    absent: ['Tidak ada yang tercatat alpa', 'Nobody is marked absent'],
    sick: ['Tidak ada yang tercatat sakit', 'Nobody is recorded as sick'],
    out: ['Tidak ada yang tercatat di luar', 'Nobody is recorded as out'],
    overdue: ['Tidak ada yang melewati batas izin', 'Nobody is overdue from a permit'],
    absentEarlier: ['Tidak ada yang sempat alpa', 'Nobody was absent earlier'],
    openRolls: ['Tidak ada absensi yang tertunda', 'No roll is waiting'],
  },
  noneText: [
    'Daftar ini berubah begitu ada catatan baru.',
    'This list changes as soon as something is recorded.',
  ],
  missed: ['Alpa hari ini: {{sessions}}', 'Missed today: {{sessions}}'],
  notTaken: ['Belum diisi', 'Not taken'],
  partlyTaken: ['Kurang {{unmarked}} dari {{size}}', '{{unmarked}} of {{size}} unmarked'],
  stale: ['Mungkin sudah berubah', 'May have changed since'],
  notLoaded: ['Data hari ini belum termuat', "Today's figures have not loaded"],
  tellsGuardians: ['Kabari wali jika alpa', 'Tell guardians of an absence'],
  tellsGuardiansHint: [
    'Setelah 30 menit tanpa koreksi, paling banyak sekali sehari.',
    'After 30 minutes without a correction, once a day at most.',
  ],
  recap: {
    title: ['Rekap absensi', 'Attendance recap'],
    hint: [
      'Berkas Excel berisi jumlah hadir, sakit, izin dan alpa per sesi. Tiap santri dihitung selama ia menjadi anggota kelompok.',
      'An Excel file with the present, sick, permitted and absent marks by session. Each student counts for their days in the group.',
    ],
    first: ['Dari tanggal', 'From'],
    last: ['Sampai tanggal', 'To'],
    noGroups: ['Tidak ada kelompok Anda pada tanggal akhir itu.', 'You had no group on that last day.'],
  },
} satisfies Wording;
