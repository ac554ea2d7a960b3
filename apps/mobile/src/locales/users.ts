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
  noGroups: [
    'Kelas dan halaqah diambil dari data santri. Isi data santri lebih dulu.',
    'Classes and halaqah groups come from the students’ details. Fill those in first.',
  ],
  children: ['Wali dari', 'Guardian of'],
  signIn: ['Bantuan masuk', 'Sign-in help'],
  noPin: ['Belum punya PIN', 'No PIN yet'],
  noPinText: ['PIN dibuat saat ia masuk berikutnya.', 'They set one when they next sign in.'],
  reset: ['Atur ulang PIN', 'Reset the PIN'],
  resetQuestion: ['Atur ulang PIN {{name}}?', 'Reset the PIN of {{name}}?'],
  resetEffect: [
    'Pastikan ia sendiri yang meminta. Akunnya keluar dari semua HP, dan pemegang nomornya dapat membuat PIN baru.',
    'Make sure that they asked for it themselves. They are signed out everywhere, and whoever holds the number can set a new PIN.',
  ],
  wasReset: ['PIN sudah diatur ulang', 'The PIN was reset'],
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
  student_has_account: ['Santri ini sudah punya akun lain.', 'This student already has another account.'],
  deletion_not_requested: ['Permintaan ini sudah dibatalkan.', 'This request was taken back.'],
} satisfies Wording;
