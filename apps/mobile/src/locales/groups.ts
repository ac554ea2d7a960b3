import type { Wording } from './wording';

export const groups = {
  title: ['Kelompok', 'Groups'],
  noLead: ['Belum ada pembina', 'No lead yet'],
  empty: ['Tidak ada santri di kelompok ini', 'This group has no students'],
  emptyText: [
    'Buka kelompok lain, centang santrinya, lalu pindahkan ke sini.',
    'Open another group, tick its students and move them here.',
  ],
  rename: ['Ganti nama', 'Rename'],
  newName: ['Nama baru', 'New name'],
  renameHint: [
    'Santri dan gurunya tetap. Catatan lama tetap memakai nama lama.',
    'It keeps its students and teachers. Earlier records keep the old name.',
  ],
  tickAll: ['Centang semua', 'Tick all'],
  tickHint: ['Centang santri untuk dipindahkan', 'Tick students to move them'],
  moveTicked: ['Pindahkan {{count}} santri', 'Move {{count}} student', 'Move {{count}} students'],
  kind: ['Jenis kelompok', 'Kind of group'],
  to: ['Kelompok tujuan', 'Into the group'],
  toHint: ['Nama baru membuat kelompok baru.', 'A new name makes a new group.'],
  from: ['Mulai tanggal', 'From'],
  move: ['Pindahkan', 'Move'],
  moved: [
    '{{count}} santri masuk {{name}} mulai {{date}}',
    '{{count}} student is in {{name}} from {{date}}',
    '{{count}} students are in {{name}} from {{date}}',
  ],
} satisfies Wording;
