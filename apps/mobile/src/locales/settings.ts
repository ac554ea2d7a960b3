import type { Wording } from './wording';

export const settings = {
  account: ['Akun', 'Account'],
  numberHint: [
    'Berganti nomor? Kantor pesantren dapat memindahkan akun Anda.',
    'New number? The school office can move your account to it.',
  ],
  familyPhone: {
    title: ['Nomor untuk wali santri', 'Number for families'],
    none: ['Tidak ada yang ditampilkan', 'None is shown'],
    text: [
      'Wali dari santri yang Anda bina melihat nama Anda di profil anaknya. Jika Anda mengisi nomor, mereka juga dapat menelepon Anda. Santri tidak melihatnya.',
      'The guardians of the students whom you lead see your name on their child’s profile. If you give a number, they can call you too. Students do not see it.',
    ],
    hint: [
      'Boleh berbeda dari nomor masuk Anda, dan dapat ditarik kapan saja.',
      'It can differ from the number that you sign in with, and you can withdraw it at any time.',
    ],
    useOwn: ['Pakai {{phone}}', 'Use {{phone}}'],
    withdraw: ['Tarik nomor saya', 'Withdraw my number'],
    withdrawn: ['Nomor Anda tidak ditampilkan lagi', 'Your number is no longer shown'],
  },
  changePin: ['Ganti PIN', 'Change PIN'],
  codeFirst: ['Pastikan ini Anda', 'Show that it is you'],
  codeFirstText: [
    'Siapkan PIN lama Anda. Kami juga mengirim kode lewat SMS ke {{phone}}.',
    'Have your old PIN ready. We also text a code to {{phone}}.',
  ],
  oldPin: ['PIN lama', 'Old PIN'],
  newPinHint: ['Akun Anda akan keluar dari HP lain.', 'Your other phones will be signed out.'],
  signIns: {
    title: ['HP lain', 'Other phones'],
    caption: ['Keluarkan HP yang hilang', 'Sign a lost phone out'],
    text: [
      'Akun Anda juga masuk di HP atau peramban ini. Keluarkan yang hilang atau tidak Anda kenal.',
      'Your account is also signed in on these phones or browsers. Sign out any that is lost or not yours.',
    ],
    empty: ['Hanya di HP ini', 'Only on this phone'],
    emptyText: ['Akun Anda tidak masuk di tempat lain.', 'Your account is not signed in anywhere else.'],
    unnamed: ['HP tanpa nama', 'An unnamed phone'],
    since: ['Masuk {{when}}', 'Signed in {{when}}'],
    locked: ['PIN belum dimasukkan', 'PIN not entered'],
    end: ['Keluarkan', 'Sign out'],
    endNamed: ['Keluarkan {{device}}', 'Sign {{device}} out'],
    endAll: ['Keluarkan semuanya', 'Sign them all out'],
    enterPin: [
      'Masukkan PIN Anda. Data di sana terhapus begitu aplikasinya tersambung.',
      'Enter your PIN. The data there is erased as soon as its app connects.',
    ],
    ended: ['Sudah dikeluarkan', 'Signed out'],
  },
  banners: ['Tampilkan saat tiba', 'Show as they arrive'],
  bannersHint: [
    'Semua pemberitahuan tetap tersimpan di lonceng Beranda. HP tidak berbunyi saat aplikasi tertutup.',
    'Every notice is kept under the bell on Home either way. The phone does not ring while the app is closed.',
  ],
  privacy: ['Privasi', 'Privacy'],
  deletion: ['Hapus data saya', 'Delete my data'],
  deletionText: [
    'Pesantren menghapus data Anda dalam 30 hari. Selama belum dihapus, permintaan dapat dibatalkan.',
    'The school deletes your data within 30 days. Until it has, you can take the request back.',
  ],
  erased: ['Yang dihapus', 'What is deleted'],
  erasedText: [
    'Akun, nama, nomor HP, data identitas, berkas, pemberitahuan dan hubungan Anda dengan santri.',
    'Your account, name, phone number, identity details, files, notices and links to students.',
  ],
  kept: ['Yang tetap disimpan', 'What is kept'],
  keptText: [
    'Catatan dan uang santri tetap milik santri. Catatan pembayaran disimpan tanpa nama Anda.',
    'A student’s records and money stay with the student. Payment records stay, without your name.',
  ],
  requestDeletion: ['Minta penghapusan', 'Request deletion'],
  deletionQuestion: ['Minta data Anda dihapus?', 'Ask for your data to be deleted?'],
  deletionRequested: ['Permintaan sudah diterima', 'Your request was received'],
  deletionDue: ['Data Anda dihapus paling lambat {{date}}.', 'Your data will be deleted by {{date}}.'],
  cancelDeletion: ['Batalkan permintaan', 'Take the request back'],
} satisfies Wording;
