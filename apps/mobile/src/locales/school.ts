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
      details: ['Alamat, zona waktu dan batas tuntas', 'Address, time zone and pass mark'],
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
    clinicPhone: ['Telepon klinik', 'Clinic phone'],
    clinicPhoneHint: [
      'Wali melihatnya di tab Kesehatan. Boleh dikosongkan.',
      'Guardians see it on the Health tab. It may be left blank.',
    ],
    term: ['Semester berjalan', 'Current term'],
    termHint: [
      'Menurut kalender, Ganjil dimulai 1 Juli dan Genap 1 Januari.',
      'By the calendar, Term 1 starts on 1 July and Term 2 on 1 January.',
    ],
    byCalendar: ['Ikuti kalender', 'Follow the calendar'],
    passMark: ['Batas tuntas', 'Pass mark'],
    subjects: ['Mata pelajaran', 'Subjects'],
    subjectCount: ['{{count}} pelajaran', '{{count}} subject', '{{count}} subjects'],
    subjectLines: ['Satu pelajaran per baris', 'One subject per line'],
    subjectsHint: [
      'Nilai yang sudah tercatat tetap memakai nama lamanya.',
      'Grades that are already recorded keep the name they were given under.',
    ],
    sessions: ['Sesi absensi', 'Attendance sessions'],
    sessionsHint: [
      'Guru mengabsen sekali per sesi. Menghapus sesi tidak menghapus absensi yang sudah tercatat.',
      'Teachers take one roll per session. Removing a session keeps the rolls already taken.',
    ],
    sessionName: ['Nama sesi', 'Session name'],
    sessionStart: ['Mulai pukul', 'Starts at'],
    addSession: ['Tambah sesi', 'Add a session'],
    removeSession: ['Hapus sesi', 'Remove this session'],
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
