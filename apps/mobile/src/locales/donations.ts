import type { Wording } from './wording';

export const donations = {
  title: ['Donasi', 'Donations'],
  empty: ['Belum ada program donasi', 'No donation programs'],
  emptyHint: [
    'Program yang dibuka pesantren akan muncul di sini.',
    'Programs that the school opens will appear here.',
  ],
  until: ['Hingga {{date}}', 'Until {{date}}'],
  ofTarget: ['dari {{target}} ({{percent}}%)', 'of {{target}} ({{percent}}%)'],
  ended: ['Berakhir', 'Ended'],
  paused: ['Dijeda', 'Paused'],
  about: ['Tentang program', 'About the program'],
  amount: ['Jumlah donasi', 'Amount to give'],
  minimum: ['Paling sedikit {{amount}}.', 'At least {{amount}}.'],
  usualAmounts: ['Pilihan jumlah', 'Suggested amounts'],
  give: ['Lanjut ke pembayaran', 'Continue to payment'],
  thanks: [
    'Anda telah berdonasi {{amount}}. Jazakumullahu khairan.',
    'You have given {{amount}}. Jazakumullahu khairan.',
  ],

  programs: ['Program donasi', 'Donation programs'],
  add: ['Tambah program', 'Add a program'],
  addHint: ['Tambahkan program agar pengguna dapat berdonasi.', 'Add one so that users can give.'],
  edit: ['Ubah program', 'Edit the program'],
  name: ['Nama program', 'Name of the program'],
  target: ['Target dana', 'Target'],
  endsAt: ['Hari terakhir', 'Last day'],
  active: ['Menerima donasi', 'Takes donations'],
  activeHint: ['Tanpa centang ini, program disembunyikan.', 'Without this, the program is hidden.'],
  donors: ['Donasi masuk', 'Donations received'],
  noDonors: ['Belum ada donasi', 'No donations yet'],
  noDonorsHint: [
    'Donasi muncul setelah pembayarannya dikonfirmasi.',
    'A donation appears once its payment is confirmed.',
  ],
  erasedDonor: ['Tanpa nama', 'No name'],
} satisfies Wording;
