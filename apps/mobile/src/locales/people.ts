import type { Wording } from './wording';

export const people = {
  title: ['Yang mendampingi', 'People to turn to'],
  leadOf: {
    class: ['Wali kelas {{name}}', 'Homeroom teacher, {{name}}'],
    diniyah: ['Wali kelas diniyah, {{name}}', 'Diniyah homeroom teacher, {{name}}'],
    halaqah: ['Guru halaqah, {{name}}', 'Halaqah teacher, {{name}}'],
    dorm: ['Pembina asrama, {{name}}', 'Dorm supervisor, {{name}}'],
    room: ['Pembina kamar, {{name}}', 'Room supervisor, {{name}}'],
  },
  office: ['Kantor pesantren', 'School office'],
  call: ['Telepon {{name}}', 'Call {{name}}'],
  callFamily: ['Telepon keluarga', 'Call the family'],
  familyOf: ['Keluarga {{name}}', 'The family of {{name}}'],
  linked: ['Memakai aplikasi', 'Uses the app'],
  onRoster: ['Dari daftar santri', 'From the roster'],
  logged: [
    'Setiap kali nomor ini dilihat, hal itu dicatat atas nama Anda.',
    'Each look at these numbers is logged under your name.',
  ],
  noFamily: ['Belum ada nomor keluarga', 'No number for this family'],
  noFamilyText: [
    'Belum ada wali terhubung atau nomor di daftar santri. Kantor pesantren dapat menambahkannya.',
    'No guardian has linked, and the roster has no number. The school office can add one.',
  ],
  review: {
    title: ['Peninjau toko aplikasi', 'App store reviewers'],
    text: [
      'Google Play dan App Store meminta akun untuk meninjau aplikasi. Akun ini masuk tanpa SMS dan melihat apa yang dilihat pengguna baru: berita, pendaftaran, donasi dan layanan Islami. Akun ini tidak dapat terhubung dengan santri atau diberi peran.',
      'Google Play and the App Store ask for an account to review the app with. This one signs in without a text message and sees what any new user sees: news, admission, donations and the Islamic services. It cannot be linked to a student or given a role.',
    ],
    off: ['Belum ada akun peninjau', 'There is no reviewers’ account'],
    on: ['Akun peninjau aktif', 'The reviewers’ account is on'],
    since: ['{{phone}}, sejak {{date}}', '{{phone}}, since {{date}}'],
    create: ['Buat akun peninjau', 'Create the account'],
    renew: ['Buat kode dan PIN baru', 'Make a new code and PIN'],
    renewEffect: [
      'Yang lama tidak berlaku lagi, jadi perbarui juga di kedua toko.',
      'The old ones stop working, so update them in both stores.',
    ],
    remove: ['Hapus akun peninjau', 'Delete the account'],
    removeEffect: [
      'Peninjau tidak dapat masuk lagi, dan data yang mereka isi dihapus.',
      'Reviewers can no longer sign in, and the data that they entered is deleted.',
    ],
    details: ['Data masuk peninjau', 'The reviewers’ sign-in'],
    once: [
      'Salin ketiganya ke formulir peninjauan toko sekarang. Kode dan PIN tidak ditampilkan lagi, dan berlaku sampai Anda menggantinya.',
      'Copy all three into the store’s review form now. The code and PIN are not shown again, and last until you replace them.',
    ],
  },
} satisfies Wording;

export const peopleErrorTexts = {
  review_account: [
    'Akun peninjau toko aplikasi tidak dapat diberi santri, peran, atau nomor dan PIN lain.',
    'The store reviewers’ account cannot be given a student, a role, or another number or PIN.',
  ],
} satisfies Wording;
