import type { RowRemarkCode } from '@pesantren/contract';
import type { Phrase, Wording } from './wording';

const remark = {
  no_student_no: ['Nomor induk kosong.', 'There is no student number.'],
  no_name: ['Nama kosong.', 'There is no name.'],
  no_subject: ['Nilai {{value}} tidak punya mata pelajaran.', 'The score {{value}} has no subject.'],
  unmatched_subject: [
    '“{{value}}” bukan salah satu mata pelajaran pesantren.',
    '“{{value}}” is none of the school’s subjects.',
  ],
  unnamed_subject: ['Ada nilai yang tidak punya mata pelajaran.', 'Some scores have no subject.'],
  unclear_numbers: [
    '{{column}} “{{value}}” bukan nomor induk dan NISN sepuluh angka.',
    '{{column}} “{{value}}” is not a student number and a NISN of ten digits.',
  ],
  repeated: [
    '{{column}} {{value}} sudah ada di baris {{other}}.',
    '{{column}} {{value}} repeats row {{other}}.',
  ],
  scientific_notation: [
    'Excel mengubah {{column}} menjadi {{value}}. Atur format kolom menjadi Teks, lalu ketik ulang nomornya.',
    'Excel turned {{column}} into {{value}}. Format the column as Text and type the number again.',
  ],
  zeros_lost: [
    '{{value}} mirip nomor {{other}} tanpa nol di depan. Atur format kolom menjadi Teks.',
    '{{value}} looks like {{other}} without its leading zeros. Format the column as Text.',
  ],
  nisn_taken: [
    'NISN {{value}} sudah dipakai santri {{other}}.',
    'The NISN {{value}} belongs to student {{other}}.',
  ],
  other_child: [
    'Nomor pada baris “{{value}}” milik santri lain: {{other}}. Beri santri baru nomornya sendiri. Jika anaknya sama, ubah dahulu namanya di halaman santri itu.',
    'The number in the row of “{{value}}” belongs to another child: {{other}}. Give a new student a number of their own. If it is the same child, first change the name on that student’s page.',
  ],
  other_nisn: [
    'NISN di baris ini {{value}}, tetapi nomornya milik {{other}}. Beri santri yang senama nomornya sendiri. Jika anaknya sama, ubah dahulu NISN di halaman santri itu.',
    'This row has the NISN {{value}}, but its number belongs to {{other}}. Give a namesake a number of their own. If it is the same child, first change the NISN on that student’s page.',
  ],
  too_long: ['{{column}} lebih dari {{other}} karakter.', '{{column}} is longer than {{other}} characters.'],
  garbled: [
    '{{column}} berisi galat rumus atau huruf rusak: {{value}}',
    '{{column}} holds a formula error or unreadable letters: {{value}}',
  ],
  bad_status: [
    'Status “{{value}}” tidak dikenal. Pakai Aktif, Cuti, Lulus atau Keluar.',
    'The status “{{value}}” is not Active, On leave, Graduated or Withdrawn.',
  ],
  no_first_day: [
    'Calon santri perlu tanggal masuk. Isi kolom Tanggal Masuk, atau pilih Berlaku mulai.',
    'A student who has yet to arrive needs a first day. Fill in Tanggal Masuk, or choose when the import takes effect.',
  ],
  bad_date: [
    '{{column}} “{{value}}” tidak dibaca karena bukan tanggal yang mungkin. Tulis seperti 5 Mei 2012.',
    '{{column}} “{{value}}” is no possible date, and was not read. Write it like 5 May 2012.',
  ],
  ambiguous_date: [
    '{{column}} “{{value}}” tidak dibaca karena tanggal dan bulannya mungkin tertukar. Tulis nama bulannya, seperti 5 Mei 2012.',
    '{{column}} “{{value}}” was not read, since its day and month may be swapped. Write the month as a word, like 5 May 2012.',
  ],
  bad_gender: [
    '{{column}} “{{value}}” tidak dibaca. Tulis L atau P.',
    '{{column}} “{{value}}” was not read. Write M or F.',
  ],
  bad_phone: [
    '{{column}} “{{value}}” tidak dibaca karena bukan nomor HP. Atur format kolom menjadi Teks, dan awali nomor luar negeri dengan +.',
    '{{column}} “{{value}}” is no phone number, and was not read. Format the column as Text, and start a foreign number with +.',
  ],
  bad_nisn: [
    'NISN “{{value}}” tidak dibaca karena bukan sepuluh angka.',
    'The NISN “{{value}}” does not have ten digits, and was not read.',
  ],
  returns: [
    '{{value}} sudah lulus atau keluar, dan akan menjadi santri lagi.',
    '{{value}} had left, and returns as a student.',
  ],
  stays_left: [
    '{{value}} sudah lulus atau keluar, dan baris ini tidak mengaktifkannya. Jika ia kembali, isi Tanggal Masuk dengan hari kembalinya, atau ubah status di halamannya.',
    '{{value}} has left, and this row does not bring them back. For a return, fill in Tanggal Masuk with its day, or change the status on their page.',
  ],
  first_day_kept: [
    'Tanggal masuk santri lama tidak diubah ({{other}} baris). Koreksi di halaman santri itu.',
    'The first day of students who are already here was not changed (rows: {{other}}). Correct it on the student’s page.',
  ],
  room_in_two_dorms: [
    'Kamar “{{value}}” ada di lebih dari satu asrama, jadi yang ini dinamai “{{other}}”.',
    'The room “{{value}}” is in more than one dorm, so this one is named “{{other}}”.',
  ],
  unknown_student: [
    'Nomor {{value}} tidak ada di antara santri Anda.',
    'None of your students has the number {{value}}.',
  ],
  bad_score: [
    '{{column}} “{{value}}” bukan angka 0 sampai 100.',
    '{{column}} “{{value}}” is not a number from 0 to 100.',
  ],
  too_precise: [
    '{{column}} {{value}} lebih dari dua desimal. Bulatkan dahulu.',
    '{{column}} {{value}} has more than two decimals. Round it first.',
  ],
  other_term: [
    'Baris ini untuk semester {{value}}, bukan {{other}}.',
    'This row is for the term {{value}}, not {{other}}.',
  ],
  not_your_subject: [
    'Anda tidak mengajar {{column}} untuk santri ini.',
    'You do not teach {{column}} to this student.',
  ],
  not_author: [
    'Nilai {{column}} diisi guru lain. Hanya guru itu atau admin yang dapat mengubahnya.',
    'Another teacher entered the grade for {{column}}. Only they or an admin can change it.',
  ],
  no_phone: ['Nomor HP kosong.', 'There is no phone number.'],
  phone_held: [
    'Nomor pada baris “{{value}}” milik {{other}}. Periksa nomornya. Jika orangnya sama, pakai nama itu.',
    'The number in the row of “{{value}}” belongs to {{other}}. Check the number. If it is the same person, use that name.',
  ],
  no_role: ['“{{value}}” tidak punya peran maupun kelompok.', '“{{value}}” has no role and no group.'],
  bad_role: [
    'Peran “{{value}}” tidak dikenal. Pakai {{other}}.',
    'The role “{{value}}” is not Teacher, Clinic, Permits, Security, Library, Finance or Admin.',
  ],
  unknown_group: [
    'Tidak ada kelompok berisi santri yang bernama “{{value}}” ({{column}}).',
    'No group with students is named “{{value}}” ({{column}}).',
  ],
  ambiguous_group: [
    'Beberapa kelompok bernama “{{value}}”. Tulis salah satu: {{other}}.',
    'Several groups are named “{{value}}”. Write one of: {{other}}.',
  ],
  unknown_subject: [
    'Mata pelajaran “{{value}}” belum ada. Tambahkan dahulu di pengaturan.',
    'The school has no subject “{{value}}”. Add it in the settings first.',
  ],
  too_many_staff: ['Satu impor paling banyak {{other}} orang.', 'An import takes at most {{other}} people.'],
  staff_namesake: [
    '“{{value}}” sudah menjadi petugas dengan nomor {{other}}. Baris ini membuat akun kedua.',
    '“{{value}}” is on the staff with the number {{other}}. This row makes a second account.',
  ],
  subjects_unused: [
    'Mata pelajaran “{{value}}” dilewati karena baris ini tanpa kelas atau halaqah.',
    'The subjects “{{value}}” were left out, since the row has no class or halaqah.',
  ],
  name_differs: [
    'Di berkas tertulis “{{value}}”, tetapi nomor itu milik {{other}}.',
    'The file says “{{value}}”, but that number belongs to {{other}}.',
  ],
  numbered_by_nisn: [
    'Nomor induk kosong, jadi NISN {{value}} dipakai sebagai nomor induk.',
    'There is no student number, so the NISN {{value}} is used.',
  ],
  separator_dropped: [
    '{{value}} dibaca sebagai {{other}}. Jika pemisahnya bagian dari nomor, koreksi di halaman santri itu.',
    '{{value}} was read as {{other}}. If the separator is part of the number, correct it on the student’s page.',
  ],
  example_skipped: [
    'Dilewati karena berisi contoh atau petunjuk pengisian: {{value}}',
    'Skipped as the template’s example or hint: {{value}}',
  ],
  row_skipped: [
    'Dilewati karena berisi jumlah, catatan atau tanda tangan: {{value}}',
    'Skipped as a total, note or signature: {{value}}',
  ],
  sheet_skipped: [
    'Lembar ini dilewati karena hanya contoh, atau tidak punya kolom yang diperlukan.',
    'This sheet was skipped, since it is an example or lacks the columns that are needed.',
  ],
} satisfies Record<RowRemarkCode, Phrase>;

export const imports = {
  remark,
  chooseFile: ['Pilih berkas', 'Choose a file'],
  row: ['Baris {{row}}', 'Row {{row}}'],
  list: {
    wrong: ['Salah', 'Wrong'],
    warnings: ['Periksa', 'Check'],
    changed: ['Berubah', 'Changed'],
    added: ['Baru', 'New'],
  },
  wrongRows: ['{{count}} baris salah', '{{count}} row is wrong', '{{count}} rows are wrong'],
  fixAndRetry: [
    'Belum ada yang disimpan. Perbaiki berkasnya, lalu pilih lagi.',
    'Nothing was stored. Correct the file and choose it again.',
  ],
  checkFirst: ['Periksa sebelum menyimpan', 'Check before you save'],
  nothingNew: ['Tidak ada yang perlu disimpan', 'There is nothing to save'],
  counts: [
    '{{added}} baru, {{changed}} berubah, {{unchanged}} tetap',
    '{{added}} new, {{changed}} changed, {{unchanged}} unchanged',
  ],
  usedNisn: [
    'Berkas ini tidak memuat NIS, jadi NISN dipakai sebagai nomor induk.',
    'This file has no student numbers, so the NISN is used.',
  ],
  ignoredColumns: ['Kolom yang tidak dipakai: {{columns}}', 'Columns not used: {{columns}}'],
  firstRowsOnly: ['Hanya {{rows}} pertama yang ditampilkan.', 'Only the first {{rows}} are shown.'],
  stored: ['Impor selesai', 'Import finished'],
  sheet: ['Lembar “{{sheet}}”:', 'Sheet “{{sheet}}”:'],
  check: ['Lihat hasilnya', 'See the result'],
  columns: {
    open: ['Atur kolom', 'Set the columns'],
    hint: [
      'Pilih isi tiap kolom yang diperlukan. Berkasnya tidak perlu diubah.',
      'Choose what each needed column holds. The file can stay as it is.',
    ],
    sheets: ['Lembar yang dibaca', 'Sheets to read'],
    numbered: ['Kolom {{number}}', 'Column {{number}}'],
  },
  meaning: {
    studentNo: ['Nomor induk', 'Student number'],
    nisn: ['NISN', 'NISN'],
    bothNumbers: ['Nomor induk dan NISN', 'Student number and NISN'],
    name: ['Nama', 'Name'],
    subject: ['Nama pelajaran', 'The subject’s name'],
    score: ['Nilai akhir', 'The term’s grade'],
    daily: ['Penilaian harian', 'A daily assessment'],
    midterm: ['Ujian tengah semester', 'The midterm'],
    final: ['Ujian akhir semester', 'The final exam'],
    ignore: ['Tidak dipakai', 'Not used'],
  },
  subjects: {
    open: ['Atur pelajaran', 'Set the subjects'],
    question: ['Ini pelajaran apa?', 'Which subjects are these?'],
    hint: [
      'Cocokkan dengan pelajaran di pesantren. Belum ada yang disimpan.',
      'Match them to the school’s subjects. Nothing has been stored.',
    ],
    unnamed: ['Nilai di berkas ini', 'The scores in this file'],
    unnamedHint: [
      'Jika pelajarannya tidak ada di daftar, tulis di atas tabel, seperti “Mapel: Fikih”.',
      'If the subject is not in the list, name it above the table, like “Subject: Fikih”.',
    ],
    maybe: ['Mungkin {{subject}}', 'Perhaps {{subject}}'],
    new: ['Pelajaran baru', 'A new subject'],
    remember: ['Ingat ejaan ini untuk impor berikutnya', 'Remember these spellings for later imports'],
  },
  missing: {
    phone: [
      'Kolom nomor HP tidak ditemukan. Beri judul No HP.',
      'There is no column of phone numbers. Name it No HP or Phone.',
    ],
    studentNo: [
      'Kolom nomor induk tidak ditemukan. Pilih kolomnya di atas.',
      'There is no column of student numbers. Choose it above.',
    ],
    name: [
      'Kolom nama tidak ditemukan. Beri judul Nama.',
      'There is no column of names. Name it Nama or Name.',
    ],
    subject: [
      'Tidak ada kolom mata pelajaran yang berisi nilai. Pilih kolom nilainya di atas.',
      'No subject column holds scores. Choose the columns of scores above.',
    ],
    score: [
      'Kolom nilai tidak ditemukan. Pilih kolomnya di atas.',
      'There is no column of scores. Choose it above.',
    ],
  },
  roster: {
    title: ['Impor santri', 'Import students'],
    fileTitle: ['Dari Excel, CSV, Dapodik atau EMIS', 'From Excel, CSV, Dapodik or EMIS'],
    fileText: [
      'Berkas perlu kolom NIS (atau NISN) dan Nama. Kelas, Kelas Diniyah, Halaqah, Asrama, Kamar, Status, Jenis Kelamin, Tanggal Lahir, Tanggal Masuk, serta nama dan No HP ayah, ibu atau wali boleh ada. Sel kosong tidak menghapus data, dan Anda memeriksa hasilnya sebelum disimpan.',
      'The file needs the columns NIS (or NISN) and Name. Class, Diniyah Class, Halaqah, Dorm, Room, Status, Gender, Birth Date, First Day and the name and phone of father, mother or guardian are optional. A blank cell erases nothing, and you check the result before it is saved.',
    ],
    fromHint: [
      'Hari santri baru masuk dan perpindahan berlaku. Jika kosong, hari ini.',
      'The day on which new students arrive and moves hold. If blank, today.',
    ],
    usedRoomAsDorm: [
      'Kolom Kamar berisi nama asrama, jadi dibaca sebagai asrama. Untuk mengisi kamar, tambahkan kolom Asrama.',
      'The column Kamar holds the names of dorms, so it was read as the dorm. For rooms, add a column Asrama.',
    ],
    exportTitle: ['Ekspor daftar santri', 'Export the roster'],
    exportText: [
      'Berkasnya dapat diubah, lalu diimpor kembali.',
      'The file can be edited and imported again.',
    ],
  },
  grades: {
    title: ['Impor nilai', 'Import grades'],
    fileTitle: ['Dari leger Excel atau CSV', 'From a ledger in Excel or CSV'],
    fileText: [
      'Berkas perlu kolom NIS dan satu kolom untuk tiap mata pelajaran. Sel kosong dilewati, dan Anda memeriksa hasilnya sebelum disimpan.',
      'The file needs a NIS column and one column for each subject. Blank cells are passed over, and you check the result before it is saved.',
    ],
    subjects: ['Mata pelajaran: {{subjects}}', 'Subjects: {{subjects}}'],
    newSubjects: [
      'Pelajaran baru, diambil dari berkas ini: {{subjects}}',
      'New subjects, taken from this file: {{subjects}}',
    ],
    readAs: ['“{{text}}” dibaca sebagai {{subject}}.', '“{{text}}” is read as {{subject}}.'],
    eachSubject: ['Tiap pelajaran', 'Each subject'],
    rule: {
      column: [
        '{{subject}}: nilai akhirnya dari kolom {{columns}}. Penilaian: {{parts}}.',
        '{{subject}}: the grade is the column {{columns}}. Assessments: {{parts}}.',
      ],
      mean: [
        '{{subject}}: nilai akhirnya rata-rata {{columns}}. Penilaian: {{parts}}.',
        '{{subject}}: the grade is the mean of {{columns}}. Assessments: {{parts}}.',
      ],
      weights: [
        '{{subject}}: nilai akhirnya dihitung menurut bobot semester. Penilaian: {{parts}}.',
        '{{subject}}: the grade is worked out by the term’s weights. Assessments: {{parts}}.',
      ],
    },
    exportTitle: ['Leger siap isi', 'A ledger to fill in'],
    exportText: [
      'Berisi santri Anda dan nilai yang sudah masuk.',
      'It lists your students with their grades so far.',
    ],
  },
} satisfies Wording;

export const importErrorTexts = {
  too_many_rows: [
    'Satu impor paling banyak 50.000 baris. Bagi berkasnya.',
    'An import takes at most 50,000 rows. Split the file.',
  ],
  too_many_grades: [
    'Satu impor paling banyak {{limit}} nilai. Bagi berkasnya.',
    'An import takes at most {{limit}} grades. Split the file.',
  ],
  unpacks_too_large: [
    'Isi berkas ini lebih dari 100 MB. Simpan sebagai CSV.',
    'This file unpacks to more than 100 MB. Save it as CSV.',
  ],
  sheet_too_heavy: [
    'Berkas ini terlalu berat untuk dibaca. Simpan sebagai CSV.',
    'This file is too heavy to read. Save it as CSV.',
  ],
  unreadable_file: [
    'Berkas ini rusak, atau bukan .xlsx, .xls, .csv atau .txt.',
    'This file is damaged, or is not a .xlsx, .xls, .csv or .txt file.',
  ],
  old_spreadsheet: [
    'Berkas ini bersandi, atau .xls yang rusak. Simpan sebagai .xlsx tanpa sandi.',
    'This file has a password, or is a damaged .xls. Save it as .xlsx without one.',
  ],
  unclosed_quote: [
    'Baris {{row}}: ada tanda kutip yang tidak ditutup.',
    'Row {{row}}: a quotation mark is not closed.',
  ],
  missing_column: ['Ada kolom wajib yang tidak ditemukan.', 'A required column is missing.'],
  ambiguous_column: [
    'Kolom {{headings}} sama artinya. Ganti judul atau hapus salah satunya.',
    'The columns {{headings}} mean the same thing. Rename or remove one.',
  ],
  no_rows: ['Berkas ini tidak berisi baris data.', 'This file has no rows of data.'],
  bad_rows: [
    'Data berubah sejak diperiksa, dan belum ada yang disimpan. Pilih berkasnya lagi.',
    'The records changed after the preview, and nothing was stored. Choose the file again.',
  ],
} satisfies Wording;
