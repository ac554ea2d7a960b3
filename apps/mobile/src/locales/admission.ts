import type { Wording } from './wording';

export const admission = {
  title: ['Pendaftaran', 'Admission'],
  schoolYear: ['Tahun ajaran {{years}}', 'School year {{years}}'],
  phase: {
    upcoming: ['Belum dibuka', 'Not open yet'],
    open: ['Dibuka', 'Open'],
    closed: ['Ditutup', 'Closed'],
  },
  window: ['Masa pendaftaran', 'Admission period'],
  fees: {
    registration: ['Biaya pendaftaran', 'Registration fee'],
    re_registration: ['Biaya daftar ulang', 'Re-registration fee'],
  },
  free: ['Gratis', 'Free'],
  information: ['Informasi', 'Information'],
  noPeriod: ['Belum ada masa pendaftaran', 'No admission period yet'],
  noPeriodHint: [
    'Jadwal dan biayanya muncul di sini setelah diumumkan.',
    'Its dates and fees appear here once they are announced.',
  ],
  own: ['Pendaftaran Anda', 'Your applications'],
  apply: ['Daftarkan calon santri', 'Apply for a child'],

  form: ['Formulir pendaftaran', 'Registration form'],
  viewForm: ['Lihat formulir', 'View the form'],
  continueForm: ['Lanjutkan formulir', 'Continue the form'],
  editForm: ['Ubah formulir', 'Edit the form'],
  readOnly: ['Formulir hanya dapat dibaca', 'The form is read-only'],
  onlyDuring: [
    'Formulir hanya dapat diisi pada {{dates}}.',
    'The form can be filled in only during {{dates}}.',
  ],
  steps: {
    child: ['Data calon santri', 'The child’s details'],
    documents: ['Dokumen', 'Documents'],
    review: ['Periksa dan kirim', 'Review and send'],
  },
  stepOf: ['Langkah {{number}} dari {{total}}', 'Step {{number}} of {{total}}'],
  previous: ['Sebelumnya', 'Previous'],
  saveAndContinue: ['Simpan dan lanjut', 'Save and continue'],
  field: {
    applicantName: ['Nama lengkap anak', 'Child’s full name'],
    birthDate: ['Tanggal lahir', 'Date of birth'],
    gender: ['Jenis kelamin', 'Gender'],
    relation: ['Hubungan pendaftar dengan anak', 'Relation to the child'],
    priorSchool: ['Sekolah asal', 'Prior school'],
    address: ['Alamat rumah', 'Home address'],
  },
  nameHint: ['Sesuai akta kelahiran.', 'As on the birth certificate.'],
  genders: { male: ['Laki-laki', 'Male'], female: ['Perempuan', 'Female'] },
  documents: {
    birth_certificate: ['Akta kelahiran', 'Birth certificate'],
    family_card: ['Kartu keluarga', 'Family card'],
    portrait: ['Pasfoto', 'Portrait photo'],
    report_card: ['Rapor terakhir', 'Latest report card'],
    other: ['Dokumen lain', 'Another document'],
  },
  documentsHint: [
    'Foto tiap dokumen hingga tulisannya terbaca. Isian Anda tersimpan, jadi dapat dilanjutkan nanti.',
    'Photograph each document so that it can be read. Your form is saved, so you can finish later.',
  ],
  required: ['Wajib', 'Required'],
  optional: ['Opsional', 'Optional'],
  attached: ['Terlampir', 'Attached'],
  reviewHint: [
    'Setelah dikirim, formulir masih dapat diubah sampai seleksi dimulai, paling lambat {{date}}.',
    'Once sent, the form can still be changed until the selection starts, and at the latest on {{date}}.',
  ],
  discard: ['Hapus draf', 'Delete the draft'],
  discardEffect: ['Isian dan dokumennya ikut terhapus.', 'Its details and documents are deleted too.'],

  standing: {
    draft: ['Draf', 'Draft'],
    fee_due: ['Belum dibayar', 'Fee unpaid'],
    submitted: ['Terkirim', 'Submitted'],
    in_selection: ['Dalam seleksi', 'In selection'],
    accepted: ['Diterima', 'Accepted'],
    rejected: ['Tidak diterima', 'Rejected'],
    re_registered: ['Sudah daftar ulang', 'Re-registered'],
    enrolled: ['Menjadi santri', 'Enrolled'],
  },
  next: {
    draft: ['Formulir belum dikirim ke pesantren.', 'The form has not been sent to the school yet.'],
    fee_due: [
      'Formulir sudah diterima. Seleksi dimulai setelah biaya pendaftaran lunas.',
      'The school has your form. The selection can start once the registration fee is paid.',
    ],
    submitted: [
      'Tunggu kabar jadwal seleksi dari pesantren.',
      'The school will tell you when the selection starts.',
    ],
    in_selection: ['Hasil seleksi akan muncul di sini.', 'The result will appear here.'],
    accepted: [
      'Alhamdulillah. Lakukan daftar ulang untuk memastikan tempat.',
      'Alhamdulillah. Re-register to secure the place.',
    ],
    rejected: [
      'Mohon maaf, anak Anda belum dapat diterima pada periode ini.',
      'We are sorry: your child was not accepted in this period.',
    ],
    re_registered: [
      'Pesantren sedang menyiapkan nomor induk dan kelasnya.',
      'The school is preparing a student number and a class.',
    ],
    enrolled: [
      'Profil anak Anda kini dapat dibuka dari Beranda.',
      'Your child’s profile can now be opened from Home.',
    ],
  },
  feeStillDue: ['Biaya pendaftaran masih perlu dilunasi.', 'The registration fee is still to be paid.'],
  feePaid: ['Biaya pendaftaran lunas', 'Registration fee paid'],
  result: ['Hasil seleksi', 'Result'],
  reRegistration: ['Daftar ulang', 'Re-registration'],
  reRegistrationPaid: ['Daftar ulang lunas', 'Re-registration paid'],
  note: ['Pesan dari pesantren', 'Message from the school'],
  pay: ['Bayar {{amount}}', 'Pay {{amount}}'],
  paymentWaiting: ['Menunggu pembayaran', 'Payment pending'],
  reRegister: ['Konfirmasi daftar ulang', 'Confirm re-registration'],
} satisfies Wording;

export const admissionErrorTexts = {
  own_identity: ['Identitas Anda harus disetujui admin lain.', 'Another admin must approve your identity.'],
  name_verified: [
    'Nama ini sudah dicocokkan dengan kartu identitas Anda. Hanya kantor pesantren yang dapat mengubahnya.',
    'This name was checked against your ID card. Only the school office can change it.',
  ],
  identity_photo_needed: ['Tambahkan foto kartu terlebih dahulu.', 'Add a photo of the card first.'],
  admission_closed: [
    'Formulir hanya dapat diubah selama masa pendaftaran.',
    'The form can be changed only during the admission period.',
  ],
  selection_started: [
    'Seleksi sudah dimulai, jadi formulir tidak dapat diubah lagi.',
    'The selection has started, so the form can no longer be changed.',
  ],
  already_applied: [
    'Anak ini sudah ada di daftar “Pendaftaran Anda”.',
    'This child is already under “Your applications”.',
  ],
  too_many_applications: [
    'Satu akun dapat mendaftarkan paling banyak 10 anak per periode.',
    'One account can apply for at most 10 children in a period.',
  ],
  documents_too_large: [
    'Dokumen satu akun paling banyak {{limitBytes}} per periode. Hapus dulu draf atau dokumen yang tidak wajib.',
    'One account’s documents can take {{limitBytes}} in a period. Delete a draft or an optional document first.',
  ],
  no_room_for_documents: [
    'Ruang dokumen pendaftaran di pesantren penuh. Minta kantor menghapus draf lama, lalu coba lagi.',
    'The school has no room for more documents. Ask the office to remove old drafts, then try again.',
  ],
  not_removable: [
    'Pendaftaran yang sudah dibayar, sedang diseleksi atau diterima tidak dapat dihapus.',
    'An application that is paid for, in selection or accepted cannot be removed.',
  ],
  documents_missing: [
    'Akta kelahiran dan kartu keluarga wajib dilampirkan.',
    'The birth certificate and the family card are required.',
  ],
  fee_unpaid: ['Masih ada biaya yang belum lunas.', 'A fee has not been paid yet.'],
  no_fee_due: ['Tidak ada biaya yang perlu dibayar saat ini.', 'There is no fee to pay now.'],
  already_enrolled: ['Anak ini sudah menjadi santri.', 'This child is already enrolled as a student.'],
  period_overlaps: [
    'Tanggalnya bertumpang tindih dengan periode lain.',
    'These dates overlap another period.',
  ],
  period_in_use: [
    'Periode yang sudah berisi pendaftaran atau draf tidak dapat dihapus.',
    'A period that has applications or drafts cannot be removed.',
  ],
  donation_ended: ['Program ini sudah tidak menerima donasi.', 'This program no longer takes donations.'],
  too_many_pixels: ['Gambar melebihi 50 megapiksel.', 'The image is larger than 50 megapixels.'],
  not_an_image: [
    'Berkas ini bukan gambar. Pilih foto JPEG, PNG atau WebP.',
    'This file is not an image. Choose a JPEG, PNG or WebP photo.',
  ],
  damaged_image: [
    'Gambar rusak atau tidak lengkap. Ambil foto lagi.',
    'The image is damaged or incomplete. Take it again.',
  ],
} satisfies Wording;
