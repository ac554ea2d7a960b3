import type { Wording } from './wording';

export const activities = {
  achievement: ['Prestasi', 'Achievement'],
  show: ['Tampilkan', 'Show'],
  all: ['Semua', 'All'],
  achievements: ['Prestasi ({{total}})', 'Achievements ({{total}})'],
  photo: {
    name: ['Foto {{position}} dari {{total}}: {{title}}', 'Photo {{position}} of {{total}}: {{title}}'],
    position: ['Foto {{position}} dari {{total}}', 'Photo {{position}} of {{total}}'],
    previous: ['Foto sebelumnya', 'Previous photo'],
    next: ['Foto berikutnya', 'Next photo'],
    notLoaded: ['Foto belum termuat', 'Photo not loaded'],
    sharpening: ['Memuat foto yang lebih tajam…', 'Loading a sharper photo…'],
  },
  form: {
    isAchievement: ['Tandai sebagai prestasi', 'Mark as an achievement'],
    photos: ['Foto', 'Photos'],
    photosHint: [
      'Paling banyak {{limit}}. Dilihat oleh keluarga dan guru semua peserta.',
      'Up to {{limit}}. The families and teachers of all who took part see them.',
    ],
    removePhoto: ['Hapus foto {{position}}', 'Remove photo {{position}}'],
    photosUnsent: [
      'Kegiatan sudah tersimpan, tetapi fotonya belum semua. Tekan Simpan lagi.',
      'The activity is saved, but not all its photos are. Tap Save again.',
    ],
    others: ['Peserta lain', 'Others who took part'],
  },
  notes: {
    title: ['Catatan pembina', 'Mentors’ notes'],
    one: ['Catatan pembina', 'A mentor’s note'],
    mentor: ['Pembina', 'Mentor'],
    all: ['Semua catatan', 'All notes'],
    none: ['Belum ada catatan yang dibagikan', 'No note has been shared'],
    noneText: [
      'Catatan muncul di sini jika pembina membagikannya.',
      'A note appears here when a mentor shares it.',
    ],
    readers: ['Siapa yang boleh membaca', 'Who may read it'],
    audience: {
      nobody: ['Pribadi', 'Private'],
      leads: ['Sesama pembina', 'Leads only'],
      family: ['Juga keluarga', 'Family too'],
    },
    effect: {
      nobody: ['Hanya penulis dan admin.', 'Only its author and the admins.'],
      leads: [
        'Wali kelas, musyrif dan guru halaqah santri ini. Keluarga tidak.',
        'This student’s class, dorm and halaqah leads. Not the family.',
      ],
      family: [
        'Para pembina, wali dan santri sendiri. Wali mendapat pemberitahuan.',
        'The leads, the guardians and the student. Guardians get a notice.',
      ],
    },
    privateUnlessShared: [
      'Catatan bersifat pribadi, kecuali Anda membagikannya.',
      'A note is private unless you share it.',
    ],
  },
} satisfies Wording;

export const activityErrorTexts = {
  too_many_photos: [
    'Satu kegiatan memuat paling banyak {{limit}} foto.',
    'An activity can have {{limit}} photos at most.',
  ],
  only_author_shares: [
    'Hanya penulisnya yang dapat membagikan catatan ini lebih luas.',
    'Only its author can share this note with more readers.',
  ],
} satisfies Wording;
