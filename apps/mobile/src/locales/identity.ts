import type { Wording } from './wording';

export const photo = {
  camera: ['Kamera', 'Camera'],
  gallery: ['Galeri', 'Gallery'],
  cameraRefused: [
    'Kamera tidak diizinkan. Izinkan di pengaturan HP, atau pilih foto dari galeri.',
    'The camera is not allowed. Allow it in the phone’s settings, or choose from the gallery.',
  ],
} satisfies Wording;

export const identity = {
  title: ['Verifikasi identitas', 'Identity verification'],
  why: [
    'Pembayaran dan penarikan terkunci sampai identitas Anda diverifikasi. Catatan santri tetap dapat dibaca.',
    'Payments and withdrawals stay locked until your identity is verified. Records can be read without it.',
  ],
  card: ['Jenis kartu', 'Type of card'],
  cardHint: [
    'Yang belum punya KTP memakai KIA atau kartu keluarga.',
    'A minor shows a child’s card (KIA) or the family card.',
  ],
  cards: { ktp: ['KTP', 'KTP'], kia: ['KIA', 'KIA'], family_card: ['Kartu keluarga', 'Family card'] },
  idNumber: ['NIK', 'National ID number (NIK)'],
  idNumberHint: [
    '16 angka, sesuai kartu. Disimpan terenkripsi.',
    '16 digits, as on the card. It is stored encrypted.',
  ],
  photo: ['Foto kartu', 'Photo of the card'],
  photoHint: [
    'Pastikan nama dan NIK terbaca. Foto dihapus setelah diperiksa.',
    'The name and number must be readable. The photo is deleted once it is checked.',
  ],
  submit: ['Kirim untuk diperiksa', 'Send for review'],
  submittedAt: ['Dikirim', 'Sent'],
  none: ['Belum diverifikasi', 'Not verified'],
  nameHint: [
    'Nama ini dicocokkan dengan kartu, dan terkunci setelah Anda mengirim. Jika berbeda, ubah dulu di Pengaturan.',
    'This name is compared with the card, and is locked once you send. If it differs, change it in Settings first.',
  ],
  pending: ['Sedang diperiksa', 'Under review'],
  pendingHint: [
    'Kantor pesantren akan memeriksa kartu Anda. Hasilnya muncul di pemberitahuan.',
    'The school office will check your card. You will get a notice with the result.',
  ],
  verified: ['Identitas terverifikasi', 'Identity verified'],
  verifiedHint: ['Anda sudah dapat membayar dan memindahkan uang.', 'You can now pay and move money.'],
  rejected: ['Verifikasi ditolak', 'Verification rejected'],

  queue: ['Pemeriksaan identitas', 'Identity checks'],
  waitingSince: ['Menunggu sejak {{when}}', 'Waiting since {{when}}'],
  queueEmpty: ['Tidak ada yang menunggu', 'Nobody is waiting'],
  queueEmptyHint: ['Kartu yang dikirim pengguna muncul di sini.', 'The cards that users send appear here.'],
  review: ['Periksa identitas', 'Check identity'],
  reviewHint: [
    'Cocokkan nama dan NIK dengan foto. Ketuk foto untuk memperbesar.',
    'Compare the name and number with the photo. Tap it to zoom.',
  ],
  name: ['Nama', 'Name'],
  phone: ['Nomor HP', 'Phone number'],
  numberInUse: [
    'NIK ini sudah dipakai akun lain yang terverifikasi.',
    'Another account was verified with this number.',
  ],
  approve: ['Setujui', 'Approve'],
  reject: ['Tolak', 'Reject'],
  rejectTitle: ['Tolak verifikasi', 'Reject the verification'],
  reason: ['Alasan', 'Reason'],
  reasonHint: ['Pengguna membacanya, lalu dapat mengirim ulang.', 'The user reads this, and can try again.'],
} satisfies Wording;
