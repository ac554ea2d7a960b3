import type { Wording } from './wording';

export const appLink = {
  open: ['Buka di aplikasi', 'Open in the app'],
  notOpened: [
    'Aplikasi belum terpasang? Anda bisa melanjutkan di halaman ini.',
    'App not installed? You can carry on with this page.',
  ],
} as const satisfies Wording;
