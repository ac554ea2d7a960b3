import type { Wording } from './wording';

export const linking = {
  title: ['Hubungkan santri', 'Link a student'],
  text: [
    'Pindai lembar kode dari pesantren, atau ketik nomor induk dan kodenya.',
    'Scan the school’s code slip, or type the student number and the code.',
  ],
  scan: ['Pindai kode QR', 'Scan the QR code'],
  scanHint: ['Arahkan kamera ke kode QR pada lembar.', 'Point the camera at the QR code on the slip.'],
  notASlip: ['Itu bukan kode QR dari lembar pesantren.', 'That is not the QR code of a school slip.'],
  noCamera: [
    'Kamera tidak dapat dibuka. Izinkan kamera di pengaturan HP, atau ketik kodenya.',
    'The camera could not be opened. Allow it in the phone’s settings, or type the code.',
  ],
  studentNo: ['Nomor induk santri', 'Student number'],
  code: ['Kode penghubung', 'Linking code'],
  demoHint: [
    'Demo: coba nomor 0024099 dengan kode K7MP-4XRA.',
    'Demo: try number 0024099 with code K7MP-4XRA.',
  ],
  relation: ['Hubungan dengan santri', 'Relation to the student'],
  consent: [
    'Saya wali santri ini dan menyetujui pengolahan datanya oleh pesantren.',
    'I am this student’s guardian, and agree to the school processing their data.',
  ],
  submit: ['Hubungkan', 'Link'],
  linked: ['{{name}} sudah terhubung', '{{name}} is now linked'],
  opened: {
    text: ['Satu langkah lagi: siapa Anda bagi santri?', 'One more step: who are you to the student?'],
    linkedText: ['Tautan ini sudah Anda pakai.', 'You have already used this link.'],
    refusedText: ['Ada yang belum bisa dihubungkan.', 'Not everyone could be linked.'],
    uncorrectedText: [
      'Anda tetap terhubung, tetapi ada hubungan yang belum bisa diperbaiki.',
      'You are still linked, but not every relation could be corrected.',
    ],
    number: ['Nomor induk {{studentNo}}', 'Student number {{studentNo}}'],
    isLinked: ['Terhubung', 'Linked'],
    consent: [
      'Dengan memilih, saya menyatakan sebagai wali santri di atas dan menyetujui pengolahan datanya oleh pesantren.',
      'By choosing, I declare that I am a guardian of each student above, and agree to the school processing their data.',
    ],
    iAm: {
      mother: ['Saya ibunya', 'I am the mother'],
      father: ['Saya ayahnya', 'I am the father'],
      guardian: ['Saya walinya', 'I am a guardian'],
    },
    outdated: [
      'Kodenya sudah diganti atau kedaluwarsa. Minta tautan baru kepada pengirimnya.',
      'Its code was replaced or has expired. Ask the sender for a new link.',
    ],
    linkedAll: [
      '{{count}} santri sudah terhubung',
      '{{count}} student is now linked',
      '{{count}} students are now linked',
    ],
    openProfile: ['Buka profil', 'Open the profile'],
    correct: ['Perbaiki hubungan', 'Correct the relation'],
    typeCode: ['Ketik kode lain', 'Type another code'],
  },
  blocks: {
    title: ['Blokir penghubungan', 'Linking blocks'],
    view: { students: ['Santri', 'Students'], accounts: ['Akun', 'Accounts'] },
    count: {
      students: ['{{count}} santri', '{{count}} student', '{{count}} students'],
      accounts: ['{{count}} akun', '{{count}} account', '{{count}} accounts'],
    },
    none: {
      students: ['Tidak ada nomor induk yang diblokir', 'No student’s number is blocked'],
      accounts: ['Tidak ada akun yang diblokir', 'No account is blocked'],
    },
    past: [
      'Blokir yang sudah berakhir tercatat di Riwayat perubahan.',
      'Blocks that have ended are in the audit log.',
    ],
    until: ['sampai {{when}}', 'until {{when}}'],
    triedBy: ['Yang salah memasukkan kode', 'Who entered wrong codes'],
    failures: ['{{count}} kali salah', '{{count}} wrong code', '{{count}} wrong codes'],
    accountBlocked: ['Akun diblokir', 'Account blocked'],
    tried: ['Nomor yang dicoba: {{numbers}}', 'Numbers tried: {{numbers}}'],
    accountsOnly: [
      'Nomor ini tidak diblokir, tetapi akun yang mencobanya diblokir.',
      'This number is not blocked, but an account that tried it is.',
    ],
    liftsAccounts: [
      'Membuka blokir atau mengganti kode juga membuka blokir akun-akun ini.',
      'Lifting the block or replacing the code unblocks these accounts too.',
    ],
    liftAll: ['Buka blokir semua santri', 'Unblock all students'],
    liftAllQuestion: ['Buka blokir semua santri?', 'Unblock all students?'],
    liftAllEffect: [
      'Keluarga mereka dapat menghubungkan lagi. Akun yang diblokir tetap diblokir.',
      'Their families can link again. Accounts that are blocked stay blocked.',
    ],
    allLifted: ['Blokir semua nomor induk sudah dibuka', 'Every student’s number was unblocked'],
  },
  desk: {
    title: ['Kode dan wali', 'Codes and guardians'],
    view: {
      classes: ['Per kelas', 'By class'],
      unlinked: ['Tanpa wali', 'No guardian'],
      everyone: ['Semua', 'All'],
    },
    slipsHint: [
      'Tiap keluarga mendapat satu lembar berisi kode QR. Kode berlaku {{days}} hari, dan mencetak ulang tidak mengubahnya.',
      'Each family gets a slip with a QR code. A code lasts {{days}} days, and printing again does not change it.',
    ],
    onlyUnlinked: ['Cetak hanya untuk santri tanpa wali', 'Print only for students without a guardian'],
    noClass: ['Tanpa kelas', 'No class'],
    progress: [
      '{{linked}} dari {{students}} santri punya wali',
      '{{linked}} of {{students}} with a guardian',
    ],
    printFor: ['Cetak lembar kode {{name}}', 'Print slips for {{name}}'],
    printAll: ['Cetak semua kelas', 'Print all classes'],
    printSlips: ['Cetak lembar kode', 'Print code slips'],
    printSlip: ['Cetak lembar kode', 'Print the slip'],
    slips: ['Lembar kode', 'Code slips'],
    noneUnlinked: ['Tidak ada santri tanpa wali', 'No student is without a guardian'],
    guardianCount: ['{{count}} wali', '{{count}} guardian', '{{count}} guardians'],
    validUntil: ['Berlaku sampai {{when}}', 'Valid until {{when}}'],
    noCode: ['Belum ada kode yang berlaku.', 'There is no valid code.'],
    issue: ['Buat kode', 'Issue a code'],
    reissue: ['Ganti kode', 'Replace the code'],
    reissueQuestion: ['Ganti kode ini?', 'Replace this code?'],
    reissueEffect: [
      'Lembar yang sudah dicetak dan tautan yang sudah dikirim tidak berlaku lagi. Wali yang sudah terhubung tetap terhubung.',
      'Slips that were printed and links that were sent stop working. Guardians who are linked stay linked.',
    ],
    issued: ['Kode baru sudah dibuat', 'A new code was issued'],
    guardians: ['Wali yang terhubung', 'Linked guardians'],
    noGuardian: [
      'Belum ada wali. Bagikan tautannya, atau berikan lembar kode kepada keluarganya.',
      'No guardian yet. Share the link, or give the family the code slip.',
    ],
    linkedAt: ['Terhubung {{when}}', 'Linked {{when}}'],
    unlink: ['Putuskan', 'Unlink'],
    unlinkQuestion: ['Putuskan {{name}}?', 'Unlink {{name}}?'],
    unlinkEffect: [
      'Aksesnya ke data {{student}} langsung berakhir, dan kodenya diganti.',
      'Their access to {{student}} ends at once, and the code is replaced.',
    ],
    unlinked: ['Wali sudah diputuskan', 'The guardian was unlinked'],
    blocked: ['Penghubungan diblokir', 'Linking is blocked'],
    blockedText: [
      'Kode salah lima kali. Blokir berakhir {{when}}.',
      'Five wrong codes were entered. The block ends {{when}}.',
    ],
    lift: ['Buka blokir', 'Lift the block'],
    lifted: ['Blokir sudah dibuka', 'The block was lifted'],
    unblockAccount: ['Buka blokir akun', 'Unblock an account'],
    unblockText: [
      'Akun yang sepuluh kali salah memasukkan kode diblokir selama 24 jam. Membukanya juga membuka blokir nomor induk yang disebabkan akun itu.',
      'An account that enters ten wrong codes is blocked for 24 hours. Unblocking it also lifts the blocks that it caused on students’ numbers.',
    ],
    guardianPhone: ['Nomor HP wali', 'Guardian’s phone number'],
  },
} satisfies Wording;

export const linkErrorTexts = {
  unknown_phone: ['Tidak ada akun dengan nomor ini.', 'No account has this number.'],
  link_blocked: [
    'Penghubungan diblokir selama 24 jam karena terlalu sering salah. Terbuka lagi: {{blockedUntil}}. Kantor pesantren dapat membukanya lebih awal.',
    'Linking is blocked for 24 hours after too many wrong attempts. It reopens: {{blockedUntil}}. The school office can lift the block sooner.',
  ],
  too_many_guardians: [
    'Santri ini sudah terhubung dengan empat wali.',
    'This student already has four guardians.',
  ],
  own_student_account: [
    'Akun santri tidak dapat menjadi wali bagi dirinya.',
    'A student cannot be their own guardian.',
  ],
  wrong_link_code: [
    'Nomor atau kode salah, atau kode kedaluwarsa. Sisa {{attemptsLeft}} percobaan.',
    'The number or code is wrong, or the code has expired. Attempts left: {{attemptsLeft}}.',
  ],
} satisfies Wording;
