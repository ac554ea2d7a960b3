import type { Wording } from './wording';

export const recitation = {
  amount: {
    juz: ['{{number}} juz', '{{number}} juz'],
    pages: ['{{number}} halaman', '{{number}} page', '{{number}} pages'],
    verses: ['{{number}} ayat', '{{number}} verse', '{{number}} verses'],
  },
  soFar: ['sudah dihafal', 'memorised so far'],
  pages: ['hlm. {{range}}', 'p. {{range}}'],
  exam: ['Ujian tasmi’', 'Tasmi’ exam'],
  result: {
    A: ['Lulus · A', 'Passed · A'],
    B: ['Lulus · B', 'Passed · B'],
    C: ['Lulus · C', 'Passed · C'],
    repeat: ['Belum lulus', 'Not passed'],
  },
  passed: ['Lulus tasmi’: Juz {{list}}', 'Tasmi’ passed: Juz {{list}}'],
  comment: ['Catatan guru', 'Teacher’s comment'],
  map: {
    passedKey: ['Lulus ujian tasmi’', 'Passed the tasmi’ exam'],
    ageKey: [
      'Di bawah nomor: lama sejak murajaah terakhir di juz itu, sebagian atau seluruhnya.',
      'Under a number: the time since that juz was last reviewed, in part or whole.',
    ],
    reviewed: ['Dimurajaah seluruhnya {{when}}', 'Reviewed whole {{when}}'],
    partlyReviewed: ['Dimurajaah sebagian {{when}}', 'Reviewed in part {{when}}'],
    noReview: ['Belum ada murajaah tercatat', 'No review recorded'],
    noExam: ['Belum ada ujian tasmi’ tercatat', 'No tasmi’ exam recorded'],
  },
  age: {
    today: ['hari ini', 'today'],
    days: ['{{count}} hr', '{{count}} d'],
    weeks: ['{{count}} pkn', '{{count}} wk'],
    months: ['{{count}} bln', '{{count}} mo'],
    years: ['{{count}} thn', '{{count}} yr'],
  },
  ago: {
    today: ['hari ini', 'today'],
    days: ['{{count}} hari lalu', '{{count}} day ago', '{{count}} days ago'],
    weeks: ['{{count}} pekan lalu', '{{count}} week ago', '{{count}} weeks ago'],
    months: ['{{count}} bulan lalu', '{{count}} month ago', '{{count}} months ago'],
    years: ['{{count}} tahun lalu', '{{count}} year ago', '{{count}} years ago'],
  },
  target: {
    title: ['Target semester', 'Target for the term'],
    of: ['Target {{term}}', 'Target for {{term}}'],
    source: {
      student: ['Target pribadi', 'Own target'],
      halaqah: ['Target halaqah', 'The halaqah’s target'],
      class: ['Target kelas', 'The class’s target'],
    },
    aim: ['{{source}}: {{amount}} hafalan baru', '{{source}}: {{amount}} of new memorisation'],
    learnt: ['Tercatat {{amount}}', 'Recorded: {{amount}}'],
    expected: [
      'Garis hitam: sekitar {{amount}} sampai hari ini, bila merata sepanjang semester.',
      'The black line: about {{amount}} by today, at an even pace through the term.',
    ],
    standing: {
      reached: ['Target sudah tercapai.', 'The target has been reached.'],
      ahead: ['Setoran yang tercatat lebih cepat dari target.', 'What is recorded is ahead of the target.'],
      on_track: [
        'Setoran yang tercatat sesuai dengan target.',
        'What is recorded is on track for the target.',
      ],
      behind: [
        'Setoran yang tercatat masih tertinggal dari target.',
        'What is recorded is behind the target.',
      ],
      missed: ['Setoran yang tercatat tidak mencapai target.', 'What was recorded fell short of the target.'],
      too_early: [
        'Masih terlalu awal untuk dibandingkan dengan target.',
        'It is too early to compare with the target.',
      ],
      unrecorded: [
        'Belum ada setoran hafalan baru yang tercatat pada semester ini.',
        'No new memorisation has been recorded in this term.',
      ],
      recorded_late: [
        'Setoran baru dicatat sejak {{date}}, jadi belum bisa dibandingkan dengan target.',
        'The records only begin on {{date}}, so they can’t be compared with the target.',
      ],
      not_recorded_lately: [
        'Hafalan baru terakhir tercatat {{date}}, jadi posisi saat ini belum diketahui.',
        'New memorisation was last recorded on {{date}}, so today’s standing is not known.',
      ],
      away: [
        'Santri sedang tidak aktif, jadi tidak dibandingkan dengan target.',
        'The student is away from school, so there is no comparison with the target.',
      ],
    },
    none: ['Belum diatur', 'Not set'],
    unit: ['Satuan', 'Unit'],
    count: ['Hafalan baru semester ini', 'New memorisation this term'],
    groupHint: [
      'Berlaku untuk setiap santri yang tidak punya target pribadi. Target semester lalu tidak berubah.',
      'It applies to each student without a target of their own. Earlier terms keep theirs.',
    ],
    studentHint: [
      'Menggantikan target kelompoknya untuk santri ini, pada semester ini saja.',
      'It takes the place of the group’s target for this student, in this term only.',
    ],
    remove: ['Hapus target', 'Remove the target'],
  },
  form: {
    unit: ['Dicatat per', 'Enter by'],
    by: { verse: ['Ayat', 'Verse'], page: ['Halaman', 'Page'], juz: ['Juz', 'Juz'] },
    first: { page: ['Dari halaman', 'From page'], juz: ['Dari juz', 'From juz'] },
    last: { page: ['Sampai halaman', 'To page'], juz: ['Sampai juz', 'To juz'] },
    toSurah: ['Sampai surah', 'To surah'],
    sameSurah: ['Sama', 'The same'],
    result: ['Hasil', 'Result'],
    whyRepeat: ['Mengapa perlu diulang?', 'Why does it need repeating?'],
    usualReasons: ['Alasan yang umum', 'Usual reasons'],
    reason: {
      fluency: ['Belum lancar', 'Not yet fluent'],
      tajwid: ['Tajwid perlu diperbaiki', 'Tajwid needs work'],
      order: ['Ayat masih tertukar', 'Mixes up verses'],
    },
    commentHint: ['Boleh kosong. Dibaca oleh keluarga.', 'Optional. The family reads it.'],
    waiting: ['Belum terkirim · ketuk untuk mengubah', 'Not sent yet · tap to edit'],
  },
} satisfies Wording;
