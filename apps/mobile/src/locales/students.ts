import type { Wording } from './wording';

export const students = {
  noClasses: ['Belum ada kelas', 'No classes yet'],
  roster: {
    title: ['Data santri', 'Students'],
    add: ['Tambah santri', 'Add a student'],
    edit: ['Ubah data atau status', 'Edit details or status'],
    importOrExport: ['Impor atau ekspor', 'Import or export'],
    empty: ['Belum ada santri', 'No students yet'],
    emptyText: [
      'Impor dari berkas Excel atau CSV, atau tambahkan satu per satu di Data santri.',
      'Import an Excel or CSV file, or add them one by one under Students.',
    ],
    studentNo: ['Nomor induk', 'Student number'],
    nisn: ['NISN', 'NISN'],
    name: ['Nama', 'Name'],
    class: ['Kelas', 'Class'],
    dorm: ['Asrama', 'Dorm'],
    halaqah: ['Halaqah', 'Halaqah'],
    status: ['Status', 'Status'],
    suggestions: ['Yang sudah ada', 'Existing names'],
    profile: ['Buka profil', 'Open the profile'],
    account: ['Akun milik santri', 'Student’s own account'],
    noAccount: [
      'Belum ada. Tambahkan penggunanya, lalu pilih santri ini.',
      'None yet. Add the user, then choose this student.',
    ],
  },
} satisfies Wording;

export const studentErrorTexts = {
  student_no_taken: ['Nomor induk ini sudah dipakai santri lain.', 'Another student has this number.'],
  nisn_taken: ['NISN ini sudah dipakai santri lain.', 'Another student has this NISN.'],
  not_enrolled_then: [
    'Pada hari itu santri ini belum atau tidak lagi terdaftar.',
    'The student was not enrolled on that day.',
  ],
  group_name_taken: ['Nama ini sudah dipakai kelompok lain.', 'Another group has this name.'],
  class_not_empty: ['Kelas tujuan masih berisi santri.', 'That class still has students.'],
  student_not_enrolled: ['Santri ini sudah tidak belajar di pesantren.', 'This student has left the school.'],
  no_students: ['Tidak ada santri aktif pada pilihan ini.', 'No enrolled student matches this choice.'],
} satisfies Wording;
