import { type StaffRole, staffRoles } from '@pesantren/contract';
import { columnFinder, plainWords } from '../../students/import/headings';
import type { Layout } from '../../students/import/table';

const PERSON = '(guru|ustad?z(ah)?|pegawai|petugas|staff?|ptk|pengajar)';

export const staffLayout: Layout = {
  kindOf: columnFinder({
    name: `nama(lengkap)?${PERSON}?|(staff|teacher)?(full)?name`,
    phone:
      '(no|nomor|nomer)?(hp|wa|whatsapp|telp|tlp|telepon|handphone|ponsel){1,2}|(mobile|cell|(mobile|tele)?phone)(no|number)?',
    roles: 'peran|jabatan|tugas|roles?',
    led: 'memimpin|(kelas|kelompok)?(yang)?dipimpin|walikelas|wali|musyrif|pembina|(groups?|class(es)?)led|leads?|leadof',
    taught:
      'mengajar(di)?(kelas)?|(kelas|kelompok)(yang)?(diajar|diampu)?|(groups?|class(es)?)(taught)?|teaches',
    subject: '(matapelajaran|mapel)((yang)?(diajar|diampu))?|pelajaran|bidangstudi|subjects?',
  }),
  keys: ['phone'],
  keyPattern: /^\W*\d[\d\W]{7,}$/,
};

export const exportHeadings = ['Nama', 'No HP', 'Peran', 'Memimpin', 'Mengajar', 'Mata Pelajaran'];

/** The first of each is the one that an export writes. */
export const roleWords: Record<StaffRole, [string, ...string[]]> = {
  teacher: [
    'Guru',
    'Guru Mapel',
    'Pengajar',
    'Ustadz',
    'Ustadzah',
    'Ustaz',
    'Ustazah',
    'Wali Kelas',
    'Musyrif',
    'Musyrifah',
  ],
  health: ['Klinik', 'Clinic', 'Kesehatan', 'Perawat', 'Nurse', 'UKS', 'Poskestren'],
  permits: ['Perizinan', 'Perijinan', 'Permit'],
  security: ['Keamanan', 'Satpam'],
  library: ['Perpustakaan', 'Pustakawan', 'Librarian'],
  finance: ['Keuangan', 'Bendahara', 'Treasurer'],
  admin: ['Admin', 'Administrator'],
};

const rolesByWord = new Map(
  staffRoles.flatMap((role) => [role, ...roleWords[role]].map((word) => [plainWords(word), role] as const)),
);

export const roleNamed = (typed: string): StaffRole | undefined =>
  rolesByWord.get(plainWords(typed).replace(/^(petugas|bagian|staff?)/, ''));
