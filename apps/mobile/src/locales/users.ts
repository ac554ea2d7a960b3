import type { Wording } from './wording';

export const users = {
  title: ['Pengguna dan peran', 'Users and roles'],
  find: ['Cari nama atau nomor HP', 'Search by name or phone'],
  notFound: ['Pengguna tidak ditemukan', 'No user found'],
  nameless: ['Belum ada nama', 'No name yet'],
  add: ['Tambah pengguna', 'Add a user'],
  edit: ['Ubah nama atau peran', 'Edit name or roles'],
  phoneHint: [
    'Periksa dengan teliti: pemilik nomor ini mendapat peran yang Anda pilih.',
    'Check it with care: whoever holds this number gets the roles you choose.',
  ],
  holderQuestion: ['Nomor ini milik {{name}}', 'This number belongs to {{name}}'],
  holderEffect: [
    '{{phone}} sudah terdaftar ({{held}}). Jika dilanjutkan, {{name}} mendapat peran: {{roles}}. Jika bukan orang yang Anda maksud, periksa nomornya.',
    '{{phone}} has an account ({{held}}). If you go on, {{name}} gets the roles: {{roles}}. If you meant someone else, check the number.',
  ],
  holderConfirm: ['Ya, beri peran', 'Yes, give the roles'],
  roles: ['Peran', 'Roles'],
  rolesHint: [
    'Boleh lebih dari satu. Wali dan santri tidak memerlukan peran.',
    'Choose any number. Guardians and students need none.',
  ],
  teaches: {
    class: ['Kelas yang diajar', 'Classes taught'],
    diniyah: ['Kelas diniyah yang diajar', 'Diniyah classes taught'],
    dorm: ['Asrama yang diasuh', 'Dorms led'],
    room: ['Kamar yang diasuh', 'Rooms led'],
    halaqah: ['Halaqah yang diampu', 'Halaqah groups led'],
  },
  assigned: ['Sudah ditugaskan', 'Assigned'],
  assignment: {
    role: ['Tugas', 'Duty'],
    roleHint: [
      'Hanya wali kelas yang menulis catatan rapor.',
      'Only the homeroom teacher writes the report card’s note.',
    ],
    lead: {
      class: ['Wali kelas', 'Homeroom teacher'],
      diniyah: ['Wali kelas', 'Homeroom teacher'],
      halaqah: ['Pengampu', 'Lead'],
      dorm: ['Musyrif', 'Musyrif'],
      room: ['Musyrif', 'Musyrif'],
    },
    teacher: ['Pengajar', 'Teacher'],
    helper: ['Pendamping', 'Assistant'],
    subjectsHint: [
      'Tanpa pilihan, ia dapat menilai semua pelajaran.',
      'With none chosen, they can grade any subject.',
    ],
    from: ['Mulai tanggal', 'First day'],
    starts: ['mulai {{date}}', 'from {{date}}'],
    end: ['Lepas dari {{name}}', 'Take off {{name}}'],
  },
  import: {
    title: ['Impor petugas', 'Import staff'],
    fileTitle: ['Dari Excel atau CSV', 'From Excel or CSV'],
    fileText: [
      'Berkas perlu kolom Nama dan No HP. Peran, Memimpin (sebagai wali kelas atau musyrif), Mengajar dan Mata Pelajaran boleh berisi beberapa nama, dipisah koma. Satu orang boleh beberapa baris. Impor tidak mencabut peran atau kelompok.',
      'The file needs the columns Name and Phone. Roles, Groups led, Groups taught and Subjects can each list several, with commas. A person can have several rows. An import takes no role or group away.',
    ],
    exportTitle: ['Ekspor daftar petugas', 'Export the staff'],
  },
  noGroups: [
    'Kelas dan kelompok lain diambil dari data santri. Isi data santri lebih dulu.',
    'Classes and other groups come from the students’ details. Fill those in first.',
  ],
  children: ['Wali dari', 'Guardian of'],
  signIn: ['Bantuan masuk', 'Sign-in help'],
  noPin: ['Belum punya PIN', 'No PIN yet'],
  noPinText: ['PIN dibuat saat ia masuk berikutnya.', 'They set one when they next sign in.'],
  reset: ['Atur ulang PIN', 'Reset the PIN'],
  resetQuestion: ['Atur ulang PIN {{name}}?', 'Reset the PIN of {{name}}?'],
  resetEffect: [
    'Pastikan ia sendiri yang meminta. Akunnya keluar dari semua HP, dan Anda mendapat kode yang ia perlukan untuk membuat PIN baru.',
    'Make sure that they asked for it themselves. They are signed out everywhere, and you get a code that they need to set a new PIN.',
  ],
  newResetCode: ['Buat kode atur ulang baru', 'Issue a new reset code'],
  resetCodeValid: [
    'Menunggu PIN baru. Kode terakhir berlaku sampai {{when}}.',
    'Waiting for a new PIN. The last code is valid until {{when}}.',
  ],
  resetCodeMissing: [
    'PIN telah diatur ulang. Ia tidak dapat masuk sebelum diberi kode baru.',
    'The PIN was reset. They can’t sign in until they are given a new code.',
  ],
  resetCodeText: [
    'Sampaikan kepada {{name}} secara langsung, atau lewat telepon jika Anda mengenali suaranya. Jangan kirim lewat pesan ke nomornya: HP itu mungkin di tangan orang lain.',
    'Give it to {{name}} in person, or by phone if you know their voice. Don’t message it to their number: someone else may hold that phone.',
  ],
  resetCodeOnce: [
    'Hanya ditampilkan sekali. Berlaku sampai {{when}}.',
    'It is shown only once, and is valid until {{when}}.',
  ],
  resetCodeNoted: ['Sudah saya catat', 'I have noted it'],
  changePhone: ['Ganti nomor HP', 'Change the phone number'],
  newPhone: ['Nomor HP baru', 'New phone number'],
  changePhoneEffect: [
    'Akunnya keluar dari semua HP. Ia masuk lagi dengan nomor baru dan PIN yang sama.',
    'They are signed out everywhere, and sign in with the new number and the same PIN.',
  ],
  bind: ['Jadikan akun santri', 'Make it a student’s account'],
  bindHint: [
    'Pilih hanya jika pengguna ini adalah santri itu sendiri.',
    'Choose one only if this user is that student.',
  ],
  bindQuestion: ['Akun ini milik {{name}}?', 'Does this account belong to {{name}}?'],
  bindEffect: [
    'Pemegangnya dapat membaca semua catatan santri ini dan meminta uang sakunya.',
    'Its holder can read all of this student’s records and ask for their pocket money.',
  ],
  unbind: ['Lepaskan dari santri', 'Detach from the student'],
  unbindQuestion: ['Lepaskan akun ini dari santri?', 'Detach this account from the student?'],
  codeBlocks: {
    title: ['Batas kode masuk', 'Sign-in code limits'],
    card: ['Ada permintaan kode masuk yang ditolak', 'Sign-in codes are being refused'],
    empty: ['Tidak ada yang tertahan', 'Nobody is held up'],
    emptyText: [
      'Jumlah SMS dibatasi agar biayanya terjaga. Batas yang menolak permintaan muncul di sini.',
      'Text messages are limited, to bound their cost. A limit that refuses a request appears here.',
    ],
    kind: {
      number: ['Satu nomor', 'One number'],
      network: ['Satu jaringan', 'One network'],
      newNumbers: ['Semua nomor baru', 'All new numbers'],
      foreignNumbers: ['Semua nomor luar negeri yang baru', 'All new foreign numbers'],
    },
    why: {
      number: [
        'Terlalu banyak kode diminta untuk nomor ini, mungkin oleh orang lain.',
        'Too many codes were requested for this number, perhaps by someone else.',
      ],
      network: [
        'Satu jaringan meminta terlalu banyak kode yang tidak dipakai. Jaringan lain tidak terpengaruh.',
        'One network asked for too many codes that nobody used. Other networks are not affected.',
      ],
      newNumbers: [
        'Jatah SMS harian untuk nomor yang belum dikenal habis. Wali yang sudah terhubung dan petugas tetap dapat masuk.',
        'The day’s messages for numbers that the school doesn’t know are used up. Linked guardians and staff can still sign in.',
      ],
      foreignNumbers: [
        'Jatah SMS harian untuk nomor luar negeri yang belum dikenal habis. Wali yang sudah terhubung dan petugas tetap dapat masuk.',
        'The day’s messages for foreign numbers that the school doesn’t know are used up. Linked guardians and staff can still sign in.',
      ],
    },
    period: ['Sejak {{since}}, sampai {{until}}', 'Since {{since}}, until {{until}}'],
    lift: ['Buka batas', 'Lift the limit'],
    liftQuestion: ['Buka batas ini?', 'Lift this limit?'],
    liftEffect: [
      'Jatahnya penuh kembali. Setiap kode adalah SMS yang dibayar pesantren.',
      'Its allowance starts afresh. Each code is a text message that the school pays for.',
    ],
    lifted: ['Batas sudah dibuka', 'The limit was lifted'],
  },
  deletion: {
    title: ['Permintaan hapus data', 'Deletion requests'],
    empty: ['Tidak ada permintaan', 'No requests'],
    emptyText: [
      'Permintaan pengguna muncul di sini, dan harus diselesaikan dalam 30 hari.',
      'A user’s request appears here, and must be completed within 30 days.',
    ],
    asked: ['Pengguna ini meminta datanya dihapus.', 'This user has asked for their data to be deleted.'],
    askedAt: ['diminta {{when}}', 'asked {{when}}'],
    due: ['Tenggat {{date}}', 'Due by {{date}}'],
    overdue: ['Lewat tenggat {{date}}', 'Overdue since {{date}}'],
    complete: ['Hapus datanya', 'Delete their data'],
    question: ['Hapus data {{name}}?', 'Delete the data of {{name}}?'],
    effect: [
      'Akun, berkas dan hubungannya dengan santri dihapus untuk selamanya. Catatan santri dan catatan keuangan tetap ada.',
      'Their account, files and links to students are deleted for good. Students’ records and financial records stay.',
    ],
    completed: ['Data sudah dihapus', 'The data was deleted'],
  },
} satisfies Wording;

export const userErrorTexts = {
  not_on_own_account: [
    'Untuk akun Anda sendiri, mintalah admin lain.',
    'Ask another admin to do this for your own account.',
  ],
  last_admin: [
    'Ini admin terakhir. Angkat admin lain lebih dulu.',
    'This is the last admin. Make someone else an admin first.',
  ],
  phone_taken: ['Nomor ini sudah dipakai akun lain.', 'Another account uses this number.'],
  phone_has_account: [
    'Nomor ini milik pengguna lain. Periksa lagi.',
    'This number is another user’s. Check it again.',
  ],
  name_in_review: [
    'Nama ini sedang dicocokkan dengan kartu identitas, dan terkunci sampai kantor pesantren memutuskan.',
    'This name is being compared with an ID card, and is locked until the school office has decided.',
  ],
  student_has_account: ['Santri ini sudah punya akun lain.', 'This student already has another account.'],
  deletion_not_requested: ['Permintaan ini sudah dibatalkan.', 'This request was taken back.'],
} satisfies Wording;
