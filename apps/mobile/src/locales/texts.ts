import type { Wording } from './wording';

export const texts = {
  title: ['Pesan SMS', 'Text messages'],
  settings: {
    urgentTexts: ['SMS untuk kabar mendesak', 'Texts for urgent news'],
    urgentTextsPerDay: ['SMS mendesak per hari', 'Urgent texts a day'],
    invitationsPerDay: ['Undangan per hari', 'Invitations a day'],
    invitationsPerMinute: ['Undangan per menit', 'Invitations a minute'],
  },
  ownHint: [
    'Jika anak belum kembali dari izin, dirujuk, dipulangkan, atau alpa dua sesi berturut-turut, dan kabarnya belum Anda baca dalam 15 menit, pesantren mengirim SMS ke {{phone}}.',
    'If your child is overdue, referred, sent home or absent from two sessions running, and you have not read the notice in 15 minutes, the school texts {{phone}}.',
  ],
  offAtSchool: [
    'Pesantren menonaktifkan SMS ini. Kabar mendesak hanya muncul di aplikasi.',
    'The school has turned these texts off. Urgent news shows only in the app.',
  ],
  schoolHint: [
    'Ke wali yang belum membacanya dalam 15 menit',
    'To guardians who have not read it in 15 minutes',
  ],
  limits: ['Batas pengiriman', 'Sending limits'],
  sentToday: [
    'Terkirim hari ini: {{urgent}} mendesak, {{invitations}} undangan',
    'Sent today: urgent {{urgent}}, invitations {{invitations}}',
  ],
  limitHint: {
    urgentTextsPerDay: [
      'Selebihnya tidak dikirim. Sepersepuluh terakhir disisakan untuk kabar klinik. Kode masuk punya batas sendiri.',
      'Any more are not sent. The last tenth is kept for the clinic’s news. Sign-in codes have their own limits.',
    ],
    invitationsPerDay: [
      'Selebihnya menunggu sampai esok pukul 07.00, paling lama tujuh hari.',
      'Any more wait until 07:00 the next day, for seven days at most.',
    ],
    invitationsPerMinute: [
      'Isi di bawah kemampuan gateway SMS, agar kode masuk tidak ikut mengantre.',
      'Keep this below what the SMS gateway can send, so that sign-in codes don’t queue up there.',
    ],
  },
  show: ['Tampilkan', 'Show'],
  urgent: ['Mendesak', 'Urgent'],
  topic: {
    overdue: ['Belum kembali', 'Overdue'],
    referred: ['Dirujuk', 'Referred'],
    home: ['Dipulangkan', 'Sent home'],
    absence: ['Alpa dua sesi', 'Absent twice'],
    invitation: ['Undangan', 'Invitation'],
  },
  status: {
    waiting: ['Menunggu', 'Waiting'],
    sent: ['Terkirim', 'Sent'],
    failed: ['Gagal', 'Failed'],
    cancelled: ['Dibatalkan', 'Cancelled'],
  },
  cause: {
    unreachable: ['Gateway SMS tidak dapat dihubungi.', 'The SMS gateway could not be reached.'],
    no_answer: [
      'Gateway SMS tidak menjawab. Pesan mungkin tetap terkirim.',
      'The SMS gateway did not answer. The text may still have gone out.',
    ],
    refused: [
      'Gateway SMS menolaknya (HTTP {{httpStatus}}).',
      'The SMS gateway refused it (HTTP {{httpStatus}}).',
    ],
    error_answer: [
      'Gateway SMS melaporkan kegagalan. Periksa pulsanya dan nomor ini.',
      'The SMS gateway reported an error. Check its credit, and this number.',
    ],
    daily_cap: ['Batas harian sudah tercapai.', 'The daily limit was reached.'],
    too_late: ['Terlalu lama menunggu, jadi tidak dikirim.', 'It waited too long, and was not sent.'],
    no_gateway: ['Server berjalan tanpa gateway SMS.', 'The server runs without an SMS gateway.'],
  },
  triedAgain: ['Akan dicoba lagi.', 'It will be tried again.'],
  cancelledHint: [
    'Tidak diperlukan lagi saat gilirannya tiba.',
    'It was no longer needed when its turn came.',
  ],
  call: ['Telepon wali', 'Call the guardian'],
  unsent: [
    '{{count}} SMS mendesak belum terkirim',
    '{{count}} urgent text has not gone out',
    '{{count}} urgent texts have not gone out',
  ],
  unsentHint: ['Dalam 24 jam terakhir. Telepon walinya.', 'In the last 24 hours. Call the guardians.'],
  empty: ['Tidak ada pesan', 'No messages'],
  emptyText: [
    'SMS mendesak dan undangan tercatat di sini selama 90 hari. Kode masuk tidak dicatat.',
    'Urgent texts and invitations are listed here for 90 days. Sign-in codes are not.',
  ],
} satisfies Wording;
