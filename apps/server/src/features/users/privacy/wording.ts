// These pages tell families what docs/personal-data.md tells the school. Change the two together.

export type Phrase = readonly [id: string, en: string];

export interface Section {
  heading: Phrase;
  text?: Phrase;
  points?: Phrase[];
}

interface PageText {
  title: Phrase;
  opening: Section;
  sections: Section[];
}

export const labels = {
  otherLanguage: ['Read in English', 'Baca dalam bahasa Indonesia'],
  request: ['Masuk dan minta penghapusan', 'Sign in and ask for deletion'],
  call: ['Telepon', 'Call'],
  office: {
    heading: ['Hubungi kami', 'Contact us'],
    text: [
      'Untuk bertanya, melihat atau membetulkan data Anda atau anak Anda, hubungi kantor pesantren.',
      'To ask a question, or to see or correct your data or your child’s, contact the school office.',
    ],
  },
} satisfies Record<string, Phrase | Section>;

const deleted: Section = {
  heading: ['Yang dihapus atas permintaan Anda', 'What is deleted when you ask'],
  text: [
    'Admin pesantren menghapus data Anda dalam 30 hari. Selama belum dihapus, permintaan dapat dibatalkan.',
    'A school admin deletes your data within 30 days. Until then you can take the request back.',
  ],
  points: [
    [
      'Akun Anda: nama, nomor HP, PIN, daftar perangkat, pemberitahuan dan catatan SMS kepada Anda.',
      'Your account: name, phone numbers, PIN, sign-ins, notices and the log of text messages to you.',
    ],
    [
      'Hubungan Anda dengan santri, dan data Anda sebagai kontak di daftar santri.',
      'Your links to students, and your entry as a contact on the roster.',
    ],
    [
      'Data identitas, pendaftaran beserta dokumennya, dan pertanyaan kepada guru.',
      'Identity details, admission applications with their documents, and questions to teachers.',
    ],
    [
      'Nama dan nomor wali yang diketik dalam catatan anaknya, misalnya sebagai penjemput.',
      'A guardian’s name and number where they were typed into the child’s records, such as who collects the child.',
    ],
  ],
};

const kept: Section = {
  heading: ['Yang tetap disimpan sesudahnya', 'What stays afterwards'],
  points: [
    [
      'Data, catatan, foto, rapor dan uang santri tetap milik santri, tanpa batas waktu.',
      'A student’s details, records, photos, report cards and money stay with the student, without a time limit.',
    ],
    [
      'Catatan pembayaran, catatan yang dibuat staf dan riwayat perubahan tetap ada, tanpa nama Anda.',
      'Payment records, what a staff member recorded and the audit log stay, without your name.',
    ],
    [
      'Nama dalam rapor yang sudah terbit tidak berubah. Nama panggilan, nama dalam berita, nama staf yang diketik dalam catatan dan wajah dalam foto kegiatan diubah kantor jika Anda memintanya.',
      'A name on a published report card never changes. A nickname, a name in a news item, a staff member’s name typed into a record and a face in an activity’s photo are changed by the office if you ask.',
    ],
    [
      'Cadangan otomatis masih memuat data Anda sampai kedaluwarsa: biasanya 14 hari dan paling lama 28, tetapi tujuh cadangan terbaru disimpan sampai ada penggantinya.',
      'Automatic backups hold your data until they expire: usually 14 days and at most 28, though the newest seven are kept until they are replaced.',
    ],
    [
      'Cadangan lain, berkas ekspor dan cetakan yang dibuat pesantren tidak ikut terhapus.',
      'Other backups, exported files and printouts that the school has made are not reached.',
    ],
  ],
};

export const privacyText: PageText = {
  title: ['Kebijakan privasi', 'Privacy policy'],
  opening: {
    heading: ['Siapa yang memegang data Anda', 'Who holds your data'],
    text: [
      'Pesantren menyimpan semua data aplikasi ini di servernya sendiri, untuk mengurus santri dan mengabari keluarganya. Aplikasi ini tidak memuat iklan, pelacak atau analitik.',
      'The school keeps all of this app’s data on its own server, to look after its students and inform their families. The app has no advertising, tracking or analytics.',
    ],
  },
  sections: [
    {
      heading: ['Yang disimpan tentang Anda', 'What is kept about you'],
      points: [
        [
          'Nama, nomor HP, peran, bahasa dan pilihan SMS, sampai akun dihapus. PIN dan kode masuk hanya disimpan sebagai hash.',
          'Name, phone number, roles, language and choice about texts, until the account is deleted. PINs and sign-in codes are stored only as hashes.',
        ],
        [
          'Model HP atau peramban tempat Anda masuk, sampai Anda keluar atau 180 hari tidak dipakai.',
          'The model of each phone or browser that you sign in on, until you sign out or leave it unused for 180 days.',
        ],
        [
          'Hitungan kode yang dikirim menurut nomor dan jaringan, sebagai hash, sampai 24 jam; nomor yang kodenya sedang ditolak, satu hari; kode penghubung yang salah, dua hari; jawaban server untuk mencegah kiriman ganda, tujuh hari.',
          'Counts of the codes sent, by number and network, as hashes, for up to 24 hours; a number whose codes are being refused for one day; wrong link codes for two days; the server’s replies, against sending twice, for seven days.',
        ],
        [
          'Hubungan Anda dengan santri dan waktu persetujuan Anda, sampai hubungan itu dilepas.',
          'Your link to a student, with the relation and the time of your consent, until it is removed.',
        ],
        [
          'Jika Anda memverifikasi identitas: foto kartu sampai admin memutuskan, dan NIK secara terenkripsi selama menunggu atau terverifikasi.',
          'If you verify your identity: the card’s photo until an admin decides, and the ID number, encrypted, while it is pending or verified.',
        ],
        [
          'Pendaftaran beserta dokumennya dan pertanyaan kepada guru, sampai akun dihapus. Pemberitahuan, 180 hari.',
          'Admission applications with their documents, and questions to teachers, until the account is deleted. Notices for 180 days.',
        ],
        [
          'Catatan SMS undangan dan pemberitahuan mendesak (nomor tujuan, santri, waktu dan hasilnya), 90 hari. Isinya disimpan terenkripsi hanya selama menunggu dikirim.',
          'A log of invitations and urgent text messages (number, student, time and outcome) for 90 days. Their words are kept, encrypted, only while they wait to be sent.',
        ],
        [
          'Pembayaran, donasi dan riwayat perubahan yang Anda buat, tanpa batas waktu.',
          'Your payments and donations, and a log of the changes that you make, without a time limit.',
        ],
        [
          'Untuk guru: nomor untuk wali santri, jika Anda sendiri mengisinya, sampai Anda menariknya.',
          'For a teacher: a number for families, if you give one yourself, until you withdraw it.',
        ],
      ],
    },
    {
      heading: ['Yang disimpan tentang santri', 'What is kept about a student'],
      points: [
        [
          'Nama, nomor induk, jenis kelamin, tanggal lahir dan kelompoknya; nilai, kehadiran, setoran Al-Qur’an, izin, buku gerbang, kesehatan, kegiatan, catatan pembinaan, peminjaman buku, rapor, tagihan dan saldo. Semuanya tanpa batas waktu.',
          'Name, student numbers, gender, birth date and groups; grades, attendance, Quran recitation, permits, the gate log, health, activities, mentoring notes, library loans, report cards, bills and balances. None has a time limit.',
        ],
        [
          'Foto santri dan foto kegiatan, sampai diganti atau dihapus. Lokasi dan metadata lain dibuang dari setiap foto.',
          'Photos of the student and of activities, until replaced or removed. Location and other metadata are stripped from every photo.',
        ],
        [
          'Nama, nomor HP dan hubungan kontak keluarga, sampai kantor menghapusnya, juga jika kontak itu tidak punya akun.',
          'Family contacts’ names, numbers and relations, until the office removes them, also for a contact without an account.',
        ],
      ],
    },
    {
      heading: ['Siapa yang dapat melihatnya', 'Who can see it'],
      points: [
        [
          'Wali melihat santri yang terhubung dengannya dan nama wali lainnya, dan dapat meneruskan tautan penghubung kepada wali lain. Santri yang punya akun melihat datanya sendiri.',
          'A guardian sees the students linked to them, and the other guardians’ names, and can pass the link on to another guardian. A student with an account sees their own records.',
        ],
        [
          'Guru melihat santri yang diajarnya, tanpa catatan klinik. Pembina kamar atau asrama juga membaca catatan alergi, kondisi dan obat.',
          'Teachers see the students they teach, without the clinic’s records. The lead of a room or dorm also reads notes on allergies, conditions and medicine.',
        ],
        [
          'Klinik, perizinan, keamanan, perpustakaan dan keuangan melihat daftar santri dan catatan bagiannya. Admin melihat semuanya.',
          'The clinic, permit desk, gate, library and finance desk see the list of students and their own desk’s records. Admins see everything.',
        ],
        [
          'Klinik, perizinan dan pembina santri dapat melihat nomor wali dan kontaknya untuk menelepon. Setiap kali dilihat, hal itu dicatat.',
          'The clinic, the permit desk and a student’s leads can look up the guardians’ and contacts’ numbers to call them. Each look-up is logged.',
        ],
        [
          'Wali melihat nama pembina anaknya, dan nomornya hanya jika pembina itu sendiri memberikannya.',
          'Guardians see the names of their child’s leads, and a lead’s number only if that lead chose to give it.',
        ],
      ],
    },
    {
      heading: ['Yang keluar dari server', 'What leaves the server'],
      text: [
        'Hanya SMS, lewat layanan pengirim pesan yang dipilih pesantren. Layanan itu menerima nomor tujuan dan isi pesannya:',
        'Only text messages, through the messaging gateway that the school has chosen. It gets the number and the message:',
      ],
      points: [
        ['Kode masuk.', 'A sign-in code.'],
        [
          'Undangan kepada kontak keluarga, berisi nama, nomor induk dan kode penghubung santri.',
          'An invitation to a family contact, with the student’s name, number and link code.',
        ],
        [
          'Pemberitahuan mendesak yang belum dibaca wali, berisi nama santri dan jenis kabarnya (terlambat kembali, dirujuk, dipulangkan atau tidak hadir), tanpa diagnosis. Wali dapat mematikannya di Pengaturan.',
          'An urgent notice that a guardian has not read, with the student’s name and the kind of news (overdue, referred, sent home or absent), and no diagnosis. A guardian can turn these off in Settings.',
        ],
      ],
    },
    {
      heading: ['Di HP Anda', 'On your phone'],
      points: [
        [
          'Salinan catatan dan berkas disimpan agar terbaca tanpa sinyal, dan dihapus saat Anda keluar. Yang tersisa hanya bahasa, nomor kantor, dan tanda keluar yang belum terkirim. Catatan guru yang belum terkirim tetap di HP jika sesinya diakhiri server.',
          'A copy of records and files is kept for reading without signal, and erased when you sign out. Only the language, the office’s number and an unsent sign-out remain. A teacher’s unsent entries stay on the phone if the server ends the sign-in.',
        ],
        [
          'Lokasi hanya dipakai untuk jadwal salat dan kiblat, dan tidak pernah meninggalkan HP.',
          'Your location is used only for prayer times and the Qibla, and never leaves the phone.',
        ],
        [
          'Kamera dan galeri hanya dipakai saat Anda memindai kode atau memilih foto.',
          'The camera and photo library are used only when you scan a code or choose a photo.',
        ],
      ],
    },
    deleted,
    kept,
  ],
};

export const deletionText: PageText = {
  title: ['Hapus akun dan data Anda', 'Delete your account and data'],
  opening: {
    heading: ['Cara meminta', 'How to ask'],
    text: [
      'Anda tidak perlu memasang aplikasi. Masuklah di peramban ini dengan nomor HP, kode SMS dan PIN Anda, lalu ketuk Minta penghapusan. Di aplikasi: Pengaturan, lalu Hapus data saya.',
      'You need not install the app. Sign in from this browser with your phone number, the texted code and your PIN, then tap Request deletion. In the app, go to Settings, then Delete my data.',
    ],
  },
  sections: [
    {
      heading: ['Jika tidak dapat masuk', 'If you cannot sign in'],
      text: [
        'Kantor pesantren dapat mengatur ulang PIN, memindahkan akun ke nomor baru, atau menghapus kontak yang tidak punya akun.',
        'The school office can reset a PIN, move an account to a new number, or remove a contact who has no account.',
      ],
    },
    deleted,
    kept,
  ],
};
