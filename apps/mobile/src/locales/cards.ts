import type { Wording } from './wording';

export const cards = {
  settings: {
    title: ['Isi dan tampilan rapor', 'Report card settings'],
    aim: ['Logo, penanda tangan, predikat dan bagian rapor', 'Logo, signatories, predicates and parts'],
    effect: [
      'Rapor yang sudah terbit tidak berubah. Rapor tahun ajaran ini mengikuti pengaturan baru jika diterbitkan lagi.',
      'Published cards don’t change. This school year’s follow the new settings if they are published again.',
    ],
    logo: ['Logo pesantren', 'The school’s logo'],
    logoHint: ['PNG atau JPEG. Langsung tersimpan.', 'PNG or JPEG. It is saved at once.'],
    addLogo: ['Pilih logo', 'Choose a logo'],
    changeLogo: ['Ganti logo', 'Change the logo'],
    removeLogo: ['Hapus logo', 'Remove the logo'],
    logoSaved: ['Logo tersimpan', 'The logo is saved'],
    headName: ['Nama pimpinan', 'The head’s name'],
    headNameHint: [
      'Nama wali kelas diambil dari tugas mengajar semester itu.',
      'The class’s lead is named from that term’s assignments.',
    ],
    headTitle: ['Jabatan pimpinan', 'The head’s title'],
    place: ['Kota penandatanganan', 'Town of signing'],
    predicates: ['Predikat', 'Predicates'],
    byPassMark: ['Ikuti batas tuntas', 'By the pass mark'],
    own: ['Atur sendiri', 'Our own'],
    byPassMarkHint: [
      'Dengan batas tuntas (KKM) {{C}}: C mulai {{C}}, B mulai {{B}}, A mulai {{A}}.',
      'With a pass mark of {{C}}: C from {{C}}, B from {{B}}, A from {{A}}.',
    ],
    ownHint: ['Berlaku untuk semua pelajaran. Di bawah C adalah D.', 'For every subject. Below C is D.'],
    startOf: ['{{letter}} mulai dari', '{{letter}} starts at'],
    sessions: ['Sesi yang dihitung untuk kehadiran', 'Sessions that count for attendance'],
    sessionsHint: [
      'Tiap hari dihitung sekali, menurut status terberat: alpa, lalu sakit, lalu izin.',
      'Each day counts once, under its most serious status: absent, then sick, then permitted.',
    ],
    parts: ['Bagian yang dicetak', 'Parts that are printed'],
  },
  part: {
    predicates: ['Predikat', 'Predicates'],
    descriptions: ['Deskripsi pelajaran', 'Subject descriptions'],
    memorisation: ['Hafalan', 'Memorisation'],
    activities: ['Prestasi dan kegiatan', 'Achievements and activities'],
    conduct: ['Nilai sikap', 'Conduct grade'],
    attendance: ['Kehadiran', 'Attendance'],
    note: ['Catatan wali kelas', 'Homeroom note'],
    decision: ['Keputusan kenaikan kelas', 'Promotion decision'],
  },
  conduct: {
    A: ['A · Sangat baik', 'A · Very good'],
    B: ['B · Baik', 'B · Good'],
    C: ['C · Cukup', 'C · Fair'],
    D: ['D · Perlu bimbingan', 'D · Needs guidance'],
  },
  noConduct: ['Belum dinilai', 'Not graded'],
  conductIs: ['Sikap {{grade}}', 'Conduct {{grade}}'],
  describe: ['Tambah deskripsi pelajaran', 'Add a subject’s description'],
  describeHint: [
    'Tidak wajib. Dicetak di samping nilai pelajaran itu, jika sudah ada nilainya.',
    'Optional. It is printed beside the subject’s grade, once there is one.',
  ],
  descriptionOf: ['Deskripsi {{subject}}', 'Description for {{subject}}'],
} satisfies Wording;
