import type { Wording } from './wording';

export const selection = {
  title: ['Penerimaan santri baru', 'Admissions office'],
  noPeriodHint: ['Tambahkan periode agar keluarga dapat mendaftar.', 'Add one so that families can apply.'],
  addPeriod: ['Tambah periode', 'Add a period'],
  editPeriod: ['Ubah periode', 'Edit the period'],
  removePeriod: ['Hapus periode', 'Remove the period'],
  year: ['Tahun masuk', 'Year of entry'],
  yearHint: ['2027 berarti tahun ajaran 2027/2028.', '2027 means the school year 2027/2028.'],
  opensAt: ['Hari pertama', 'First day'],
  closesAt: ['Hari terakhir', 'Last day'],
  feeHint: ['Isi 0 jika gratis.', 'Enter 0 if it is free.'],
  informationHint: ['Syarat, jadwal dan cara seleksi.', 'Requirements, dates and how the selection works.'],
  applicants: ['Pendaftar', 'Applicants'],
  applicantCount: ['{{count}} pendaftar', '{{count}} applicant', '{{count}} applicants'],
  search: ['Cari nama calon santri', 'Search by the child’s name'],
  noApplicants: ['Belum ada pendaftar', 'No applicants yet'],
  guardian: ['Didaftarkan oleh', 'Applied by'],
  awaitsFee: [
    'Seleksi dapat dimulai setelah biaya pendaftaran lunas.',
    'Selection can start once the registration fee is paid.',
  ],
  decide: {
    in_selection: ['Seleksi', 'Start selection'],
    accepted: ['Terima', 'Accept'],
    rejected: ['Tolak', 'Reject'],
  },
  note: ['Pesan untuk keluarga (opsional)', 'Message for the family (optional)'],
  noteHint: {
    in_selection: ['Misalnya waktu dan tempat tes.', 'Such as the time and place of the test.'],
    accepted: ['Misalnya batas waktu daftar ulang.', 'Such as the deadline for re-registration.'],
    rejected: ['Misalnya alasannya.', 'Such as the reason.'],
  },
  familyTold: ['Tersimpan. Keluarga sudah diberi tahu.', 'Saved. The family has been told.'],
  remove: ['Hapus pendaftaran ini', 'Remove this application'],
  removeEffect: [
    'Isian dan dokumennya terhapus selamanya. Keluarga diberi tahu.',
    'Its details and documents are deleted for good. The family is told.',
  ],
  removeAll: ['Hapus semua dari akun ini', 'Remove all from this account'],
  removeAllEffect: [
    'Semua draf dan pendaftaran tanpa pembayaran dari akun ini terhapus selamanya, beserta dokumennya. Yang sedang diseleksi atau diterima tetap ada.',
    'Every draft and unpaid application of this account is deleted for good, with its documents. Those in selection or accepted stay.',
  ],
  removeConfirm: ['Hapus', 'Remove'],
  removed: [
    '{{count}} pendaftaran dihapus',
    '{{count}} application removed',
    '{{count}} applications removed',
  ],
  enrol: ['Jadikan santri', 'Enrol as a student'],
  enrolHint: [
    'Santri baru langsung terhubung dengan akun yang mendaftarkannya.',
    'The new student is linked at once to the account that applied.',
  ],
} satisfies Wording;
