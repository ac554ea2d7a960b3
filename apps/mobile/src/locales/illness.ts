import { profile } from './profile';
import type { Wording } from './wording';

const { resting, referred, home } = profile.where.lasting;

export const illness = {
  outcome: { back: ['Kembali belajar', 'Back to lessons'], resting, referred, home },
  /** For pills and chips. */
  short: {
    back: ['Kembali belajar', 'Back to lessons'],
    resting: ['Istirahat', 'Resting'],
    referred: ['Dirujuk', 'Referred'],
    home: ['Dipulangkan', 'Sent home'],
    recovered: ['Sembuh', 'Recovered'],
    lapsed: ['Belum ada kabar', 'No update'],
  },
  through: ['{{outcome}}, sampai {{day}}', '{{outcome}}, through {{day}}'],
  newLastDay: ['Hari terakhir menjadi {{day}}', 'Last day changed to {{day}}'],
  entry: {
    visit: profile.timeline.clinic,
    followUp: ['Perkembangan', 'Follow-up'],
    recovery: profile.where.recovered,
  },
  history: ['Riwayat sakit', 'Illnesses'],
  now: {
    expected: [
      'Sejak {{since}}. Diperkirakan sampai {{day}}.',
      'Since {{since}}. Expected to last through {{day}}.',
    ],
    lapsed: ['Belum tercatat sembuh', 'No recovery is recorded'],
    lapsedText: [
      '{{outcome}} sampai {{day}}. Hari itu sudah lewat, dan klinik belum mencatat kesembuhan.',
      '{{outcome}} through {{day}}. That day has passed, and the clinic has not recorded recovery.',
    ],
    backText: ['Kembali belajar, {{time}}', 'Back to lessons, {{time}}'],
    markedSick: [
      'Pada absensi {{session}}, {{time}}. Belum ada catatan klinik sesudahnya.',
      'At the {{session}} roll, {{time}}. The clinic has recorded nothing since.',
    ],
    none: ['Tidak ada catatan sakit saat ini', 'No current illness is on record'],
    lastEntry: ['Catatan klinik terakhir: {{when}}', 'The clinic’s latest entry: {{when}}'],
  },
  notes: {
    title: ['Alergi, kondisi dan obat', 'Allergies, conditions and medicines'],
    tool: ['Alergi dan obat', 'Allergies and medicines'],
    kind: {
      allergy: ['Alergi', 'Allergy'],
      condition: ['Kondisi', 'Condition'],
      medicine: ['Obat', 'Medicine'],
    },
    source: { clinic: ['dari klinik', 'from the clinic'], family: ['dari keluarga', 'from the family'] },
    none: ['Belum ada yang dicatat.', 'None is on record.'],
    loading: ['Memuat alergi dan obat…', 'Loading allergies and medicines…'],
    notLoaded: ['Alergi dan obat belum termuat', 'Allergies and medicines could not be loaded'],
    add: ['Tambah catatan', 'Add a note'],
    change: ['Ubah catatan', 'Change the note'],
    kindLabel: ['Jenis', 'Kind'],
    text: ['Catatan', 'Note'],
    readers: [
      'Dibaca keluarga, klinik, admin, dan musyrif kamar atau asramanya.',
      'The family, the clinic, admins and the lead of the room or dorm can read this.',
    ],
    remove: ['Hapus catatan', 'Remove the note'],
    chooseStudent: ['Pilih santri untuk melihat catatannya', 'Choose a student to see their notes'],
  },
  clinic: {
    outcome: ['Setelah diperiksa', 'Outcome'],
    until: ['Hari terakhir', 'Last day'],
    untilHint: [
      'Absensi menyarankan Sakit sampai akhir hari itu, atau sampai dinyatakan sembuh.',
      'Rolls suggest Sick through this day, or until recovery is recorded.',
    ],
    keepUntilHint: [
      'Tercatat sampai {{day}}. Isi hanya untuk mengubahnya.',
      'On record: through {{day}}. Fill it in only to change that.',
    ],
    unchanged: ['Tidak berubah', 'No change'],
    openCases: ['Santri sakit', 'Open cases'],
    noOpenCases: ['Tidak ada kasus terbuka', 'No case is open'],
    noOpenCasesText: [
      'Santri yang istirahat, dirujuk atau dipulangkan ada di sini sampai dinyatakan sembuh.',
      'A student who is resting, referred or sent home stays here until recovery is recorded.',
    ],
    due: ['Sudah sembuh? Klinik perlu mencatat', 'Recovered? The clinic needs to say'],
    lastDayToday: ['Hari terakhir', 'Last day'],
    lastDayPassed: ['Lewat hari', 'Past last day'],
    question: ['Bagaimana keadaannya?', 'How is the student?'],
    questionText: [
      'Hari terakhirnya sudah tiba. Catat sembuh, atau perpanjang lewat perkembangan.',
      'The last day has come. Record recovery, or extend it with a follow-up.',
    ],
    stillOpen: ['Kasus masih terbuka: {{complaint}}', 'Still open: {{complaint}}'],
    stillOpenText: [
      'Sakit yang sama? Catat perkembangannya di sini.',
      'The same illness? Follow it up here.',
    ],
    openCase: ['Perkembangan dan sembuh', 'Follow-ups and recovery'],
    followUp: ['Catat perkembangan', 'Add a follow-up'],
    followUpNote: ['Keadaan dan tindakan', 'Condition and care'],
    removeFollowUp: ['Hapus perkembangan', 'Remove the follow-up'],
    recover: ['Catat sembuh', 'Record recovery'],
    recoverHint: [
      'Keluarga diberi tahu, dan absensi tidak lagi menyarankan Sakit.',
      'The family is told, and rolls stop suggesting Sick.',
    ],
    undoRecovery: ['Batalkan catatan sembuh', 'Undo the recovery'],
    reopen: ['Buka lagi', 'Reopen'],
    undoEffect: [
      'Kasusnya terbuka lagi, dan keluarga diberi tahu.',
      'The case opens again, and the family is told.',
    ],
  },
} satisfies Wording;

export const illnessErrorTexts = {
  already_recovered: [
    'Santri ini sudah dicatat sembuh. Batalkan catatan itu, atau catat kunjungan baru.',
    'Recovery is already recorded. Undo it, or record a new visit.',
  ],
} satisfies Wording;
