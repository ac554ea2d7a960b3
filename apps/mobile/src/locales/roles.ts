import type { Wording } from './wording';

/** Apart from the other records' words, since the demo names the roles before sign-in. */
export const roleNames = {
  guardian: ['Wali santri', 'Guardian'],
  student: ['Santri', 'Student'],
  applicant: ['Calon wali', 'Applicant'],
  teacher: ['Guru', 'Teacher'],
  health: ['Klinik', 'Clinic'],
  permits: ['Perizinan', 'Permits'],
  security: ['Keamanan', 'Security'],
  library: ['Perpustakaan', 'Library'],
  finance: ['Keuangan', 'Finance'],
  admin: ['Admin', 'Admin'],
} satisfies Wording;
