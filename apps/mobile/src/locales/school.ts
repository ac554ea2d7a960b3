import { records } from './records';
import { staff } from './staff';
import type { Wording } from './wording';

export const school = {
  setup: {
    title: ['Langkah awal', 'First steps'],
    aim: [
      'Persiapan agar wali dapat membaca kabar anaknya',
      'Set up so that guardians can follow their children',
    ],
    finished: ['Pesantren Anda siap', 'Your school is ready'],
    progress: ['{{done}} dari {{all}} langkah selesai', '{{done}} of {{all}} steps done'],
    next: ['Berikutnya: {{step}}', 'Next: {{step}}'],
    step: {
      details: ['Lengkapi data pesantren', 'Fill in the school’s details'],
      roster: ['Impor daftar santri', 'Import the roster'],
      subjects: ['Tulis mata pelajaran', 'List the subjects'],
      teachers: ['Tambahkan guru', 'Add a teacher'],
      slips: ['Cetak lembar kode', 'Print the code slips'],
      guardians: ['Hubungkan wali pertama', 'Get the first guardian linked'],
    },
    hint: {
      details: ['Alamat, telepon kantor dan zona waktu', 'Address, office phone and time zone'],
      roster: ['Dari berkas Excel atau CSV', 'From an Excel or CSV file'],
      subjects: ['Untuk nilai dan rapor', 'For grades and report cards'],
      teachers: ['Beserta kelas atau halaqahnya', 'With a class or halaqah group'],
      slips: ['Satu untuk setiap santri', 'One for each student'],
      guardians: [
        '{{linked}} dari {{all}} santri punya wali terhubung',
        '{{linked}} of {{all}} students have a linked guardian',
      ],
    },
  },
  settings: {
    title: ['Pengaturan pesantren', 'School settings'],
    details: ['Data pesantren', 'School details'],
    name: ['Nama pesantren', 'School name'],
    address: ['Alamat', 'Address'],
    zone: ['Zona waktu', 'Time zone'],
    officePhone: ['Telepon kantor', 'Office phone'],
    officePhoneHint: [
      'Nomor yang ditelepon wali jika perlu bantuan. Siapa pun dapat melihatnya, juga sebelum masuk.',
      'The number that families call for help. Anyone can see it, also before signing in.',
    ],
    clinicPhone: ['Telepon klinik', 'Clinic phone'],
    clinicPhoneHint: [
      'Wali melihatnya di tab Kesehatan. Boleh dikosongkan.',
      'Guardians see it on the Health tab. It may be left blank.',
    ],
    term: ['Semester berjalan', 'Current term'],
    termHint: ['Tanggal tiap semester diatur di menu Semester.', 'Each term’s days are set under Terms.'],
    byCalendar: ['Ikuti kalender', 'Follow the calendar'],
    passMark: ['Batas tuntas', 'Pass mark'],
    passMarkHint: ['Berlaku mulai semester berjalan.', 'It holds from the current term on.'],
    subjects: ['Mata pelajaran', 'Subjects'],
    subjectCount: ['{{count}} pelajaran', '{{count}} subject', '{{count}} subjects'],
    sessions: ['Sesi absensi', 'Attendance sessions'],
    sessionsHint: [
      'Guru mengabsen sekali per sesi. Menghapus sesi tidak menghapus absensi yang sudah tercatat.',
      'Teachers take one roll per session. Removing a session keeps the rolls already taken.',
    ],
    sessionName: ['Nama sesi', 'Session name'],
    sessionStart: ['Mulai pukul', 'Starts at'],
    sessionKind: ['Diabsen per', 'Taken by'],
    sessionDays: ['Hari', 'Days'],
    addSession: ['Tambah sesi', 'Add a session'],
    removeSession: ['Hapus sesi', 'Remove this session'],
  },
  terms: {
    title: ['Semester', 'Terms'],
    hint: [
      'Ketuk semester untuk memindahkan hari pertamanya. Semester sebelumnya berakhir sehari sebelumnya.',
      'Tap a term to move its first day. The term before it ends the day before.',
    ],
    current: ['Berjalan', 'Current'],
    earlier: ['Tampilkan yang lebih lama', 'Show earlier terms'],
    first: ['Hari pertama', 'First day'],
    last: ['Hari terakhir', 'Last day'],
    moveHint: [
      'Hari yang sudah punya absensi, hafalan atau kegiatan tidak dapat pindah semester.',
      'Days that have a roll, a recitation or an activity can’t move to another term.',
    ],
    yearHint: [
      'Kenaikan kelas, kelulusan, santri baru dan tugas guru yang dimulai pada hari pertama ikut berpindah.',
      'Moves up, graduations, arrivals and teachers’ assignments that start on the first day move with it.',
    ],
  },
  holidays: {
    title: ['Hari libur', 'Holidays'],
    none: ['Belum ada hari libur', 'No holidays yet'],
    noneAhead: ['Belum ada libur mendatang', 'None ahead'],
    hint: ['Pada hari libur guru tidak perlu mengabsen.', 'No roll is expected on a holiday.'],
    ahead: ['Mendatang', 'Ahead'],
    past: ['Sudah lewat', 'Past'],
    add: ['Tambah hari libur', 'Add a holiday'],
    correct: ['Ubah hari libur', 'Edit the holiday'],
    remove: ['Hapus hari libur', 'Remove the holiday'],
    name: ['Nama libur', 'Name'],
    lastHint: ['Kosongkan jika hanya sehari.', 'Leave it blank for a single day.'],
  },
  subjects: {
    add: ['Tambah pelajaran', 'Add subjects'],
    lines: ['Satu pelajaran per baris', 'One subject per line'],
    linesHint: ['Tulis menurut urutannya di rapor.', 'List them in the order of the report card.'],
    edit: ['Ubah pelajaran', 'Edit the subject'],
    name: ['Nama pelajaran', 'Subject name'],
    nameHint: [
      'Nilainya ikut memakai nama baru. Untuk pelajaran lain, tambahkan yang baru.',
      'Its grades take the new name. For a different subject, add a new one.',
    ],
    section: ['Kelompok', 'Section'],
    sections: { formal: ['Formal', 'Formal'], diniyah: ['Diniyah', 'Diniyah'] },
    spellings: ['Ejaan lain', 'Other spellings'],
    spellingsHint: [
      'Satu per baris. Impor nilai juga menerima nama-nama ini.',
      'One per line. An import of grades accepts these names too.',
    ],
    order: ['Urutan', 'Order'],
    up: ['Naikkan {{name}}', 'Move {{name}} up'],
    down: ['Turunkan {{name}}', 'Move {{name}} down'],
    retired: ['Tidak diajarkan lagi', 'No longer taught'],
    retiredHint: [
      'Tidak ditawarkan untuk nilai baru. Nilai lamanya tetap ada.',
      'It is not offered for new grades. Its earlier grades stay.',
    ],
  },
  merge: {
    open: ['Gabungkan dengan pelajaran lain', 'Merge with another subject'],
    title: ['Gabungkan {{name}}', 'Merge {{name}}'],
    into: ['Gabungkan ke', 'Merge into'],
    hint: [
      'Untuk satu pelajaran yang tercatat dengan dua nama. Nilai, guru dan batas tuntasnya ikut pindah.',
      'For one subject that was recorded under two names. Its grades, teachers and pass marks move along.',
    ],
    grades: ['{{count}} nilai akan pindah', '{{count}} grade will move', '{{count}} grades will move'],
    noClashes: [
      'Tidak ada santri yang punya kedua nilai dalam satu semester.',
      'No student has both grades in one term.',
    ],
    clashes: [
      'Santri di bawah ini punya kedua nilai dalam satu semester. Pilih nilai yang dipakai; yang lain dihapus.',
      'The students below have both grades in one term. Choose which stays; the other is removed.',
    ],
    keep: ['Nilai yang dipakai', 'Grade to keep'],
    keepOf: ['Pakai nilai {{name}}', 'Keep {{name}}’s'],
    submit: ['Gabungkan', 'Merge'],
    question: ['Gabungkan {{name}} ke {{into}}?', 'Merge {{name}} into {{into}}?'],
    effect: ['Penggabungan tidak dapat dibatalkan.', 'A merge can’t be undone.'],
    done: ['Pelajaran digabungkan', 'The subjects are merged'],
  },
  passMarks: {
    title: ['Batas tuntas per pelajaran', 'Pass marks by subject'],
    aim: ['Untuk semester berjalan atau yang lalu', 'For the current term or a past one'],
    usual: ['Batas tuntas umum', 'Usual pass mark'],
    onwards: [
      'Perubahan berlaku mulai semester ini. Semester yang lalu tidak berubah.',
      'A change holds from this term on. Earlier terms stay as they were.',
    ],
    alone: [
      'Perubahan hanya mengoreksi semester ini. Rapor yang sudah terbit berubah jika diterbitkan ulang.',
      'A change corrects this term alone. Published cards change only if you publish them again.',
    ],
    bySubject: ['Per pelajaran', 'By subject'],
    blank: ['Ikut batas umum', 'The usual mark'],
    withOwn: [
      '{{count}} pelajaran punya batas sendiri',
      '{{count}} subject has its own',
      '{{count}} subjects have their own',
    ],
  },
  backups: {
    title: ['Cadangan data', 'Backups'],
    state: {
      good: ['Pencadangan berjalan baik', 'Backups are working'],
      first: ['Cadangan pertama sedang dibuat', 'The first backup is being made'],
      overdue: ['Pencadangan terlambat', 'The backup is overdue'],
      failed: ['Pencadangan gagal', 'The backup failed'],
      off: ['Pencadangan harian nonaktif', 'Daily backups are off'],
    },
    advice: {
      good: [
        'Server membuat cadangan setiap hari, lalu memeriksanya.',
        'The server makes a backup each day, and checks it.',
      ],
      first: ['Lihat lagi beberapa menit lagi.', 'Look again in a few minutes.'],
      overdue: [
        'Sudah lebih dari sehari tidak ada cadangan baru. Minta pengelola server memeriksa jam dan log server.',
        'There has been no new backup for over a day. Ask whoever runs the server to check its clock and its log.',
      ],
      off: [
        'Server ini tidak membuat cadangan harian. Tanyakan kepada pengelolanya bagaimana data dicadangkan.',
        'This server makes no daily backups. Ask whoever runs it how the data is backed up.',
      ],
      disk_full: [
        'Penyimpanan server penuh. Minta pengelola server mengosongkan ruang.',
        'The server’s disk is full. Ask whoever runs the server to make room.',
      ],
      damaged: [
        'Basis data rusak. Hubungi pengelola server hari ini juga. Cadangan sebelumnya tetap disimpan.',
        'The database is damaged. Tell whoever runs the server today. The earlier backups are kept.',
      ],
      wrong_key: [
        'Berkas secret.key di server telah berubah. Minta pengelola server mengembalikan yang asli.',
        'The file secret.key on the server has changed. Ask whoever runs the server to put the original back.',
      ],
      other: [
        'Minta pengelola server melihat penyebabnya di log server.',
        'Ask whoever runs the server to look up the cause in its log.',
      ],
    },
    lastGood: ['Cadangan baik terakhir', 'Last good backup'],
    lastGoodAt: ['Cadangan baik terakhir: {{when}}', 'Last good backup: {{when}}'],
    none: ['Belum ada', 'None yet'],
    file: ['Berkas', 'File'],
    lastTry: ['Terakhir dicoba', 'Last tried'],
    elsewhere: [
      'Cadangan ini tersimpan di server itu sendiri. Pastikan pengelola server juga menyalinnya ke tempat lain.',
      'These backups are on the server itself. Make sure that whoever runs it also copies them elsewhere.',
    ],
  },
  features: {
    title: ['Fitur', 'Features'],
    hint: [
      'Fitur yang dinonaktifkan langsung hilang dari semua HP, dan datanya tetap tersimpan. Administrasi dan Pengaturan selalu aktif.',
      'A feature that is turned off leaves every phone at once, and keeps its data. Administration and Settings are always on.',
    ],
    everyone: ['Semua peran', 'Every role'],
    off: ['Nonaktif', 'Off'],
    rolesOf: ['Atur peran untuk {{name}}', 'Choose roles for {{name}}'],
    onlyFor: ['Hanya untuk', 'Only for'],
    onlyForHint: [
      'Kosongkan untuk semua peran. Pilihan ini hanya membatasi, tidak menambah hak.',
      'Choose none for every role. This only narrows access; it never grants any.',
    ],
    group: {
      profile: ['Profil santri', 'Student profile'],
      staff: ['Layanan petugas', 'Staff tools'],
      services: ['Layanan keluarga', 'Family services'],
    },
    name: {
      ...records.section,
      journals: staff.journal.title,
      mentoring: staff.mentoring.title,
      security: staff.gate.title,
      library: staff.loan.title,
      bills: ['Tagihan', 'Bills'],
      wallet: ['Dompet', 'Wallet'],
      donations: ['Donasi', 'Donations'],
      admission: ['Pendaftaran', 'Admission'],
      news: ['Berita', 'News'],
      islamic: ['Islami', 'Islamic'],
    },
  },
} satisfies Wording;

export const schoolErrorTexts = {
  sessions_changed: [
    'Admin lain baru saja mengubah sesi. Buka lagi layar ini, lalu ulangi perubahan Anda.',
    'Another admin has just changed the sessions. Open this screen again, and repeat your change.',
  ],
  term_too_early: [
    'Harus sesudah {{date}}, hari pertama {{term}}. Pindahkan semester itu dulu.',
    'It must come after {{date}}, the first day of {{term}}. Move that term first.',
  ],
  term_too_late: [
    'Harus sebelum {{date}}, hari pertama {{term}}. Pindahkan semester itu dulu.',
    'It must come before {{date}}, the first day of {{term}}. Move that term first.',
  ],
  term_has_records: [
    '{{date}} sudah punya catatan di {{term}}, jadi tidak dapat pindah semester.',
    '{{date}} has records in {{term}}, so it can’t move to another term.',
  ],
  term_has_grades: [
    '{{term}} sudah punya nilai, jadi tidak dapat dimulai sesudah hari ini.',
    '{{term}} has grades, so it can’t start after today.',
  ],
  too_many_holidays: [
    'Paling banyak {{limit}} hari libur. Hapus yang paling lama.',
    'At most {{limit}} holidays. Remove the oldest.',
  ],
  subject_name_taken: [
    '“{{name}}” sudah dipakai oleh pelajaran {{subject}}. Gabungkan keduanya jika sama.',
    '“{{name}}” already means the subject {{subject}}. Merge them if they are the same.',
  ],
  too_many_subjects: [
    'Paling banyak {{limit}} pelajaran. Gabungkan atau hentikan sebagian.',
    'At most {{limit}} subjects. Merge or retire some.',
  ],
  grades_clash: [
    'Ada santri yang punya kedua nilai, antara lain {{students}}. Periksa daftarnya, lalu pilih nilai yang dipakai.',
    'Some students have both grades, among them {{students}}. Check the list, and choose which stays.',
  ],
} satisfies Wording;
