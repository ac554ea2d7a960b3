import { isFeatureOn, type FeatureKey, type Flags } from './features';

/** The roles that an admin grants. */
export const staffRoles = [
  'teacher',
  'health',
  'permits',
  'security',
  'library',
  'finance',
  'admin',
] as const;
export type StaffRole = (typeof staffRoles)[number];

/** A link makes a guardian, a bound account a student, and having no role an applicant. */
export const roles = ['guardian', 'student', 'applicant', ...staffRoles] as const;
export type Role = (typeof roles)[number];

export interface Grant {
  roles: readonly Role[];
  feature?: FeatureKey;
}

const family = ['guardian', 'student'] as const;

/** Who may do what with one student. A guardian, student or teacher counts only for their own students. */
export const studentGrants = {
  directory: { roles: [...family, ...staffRoles] },
  profile: { roles: [...family, 'teacher'] },
  guardians: { roles: family },
  callFamily: { roles: ['teacher', 'health', 'permits'] },
  manage: { roles: [] },
  shareLink: { roles: ['guardian'] },
  writePhoto: { roles: ['teacher'] },
  academic: { roles: [...family, 'teacher'], feature: 'academic' },
  attendance: { roles: [...family, 'teacher'], feature: 'attendance' },
  recitation: { roles: [...family, 'teacher'], feature: 'recitation' },
  permits: { roles: [...family, 'teacher', 'permits'], feature: 'permits' },
  health: { roles: [...family, 'health'], feature: 'health' },
  activities: { roles: [...family, 'teacher'], feature: 'activities' },
  reports: { roles: [...family, 'teacher'], feature: 'reports' },
  writeAcademic: { roles: ['teacher'], feature: 'academic' },
  writeAttendance: { roles: ['teacher'], feature: 'attendance' },
  writeRecitation: { roles: ['teacher'], feature: 'recitation' },
  writeHealth: { roles: ['health'], feature: 'health' },
  writeHealthNotes: { roles: ['guardian', 'health'], feature: 'health' },
  writeActivities: { roles: ['teacher'], feature: 'activities' },
  writeHomeroomNote: { roles: ['teacher'], feature: 'reports' },
  publishReports: { roles: [], feature: 'reports' },
  requestPermit: { roles: ['guardian', 'permits'], feature: 'permits' },
  decidePermit: { roles: ['permits'], feature: 'permits' },
  passGate: { roles: ['permits', 'security'], feature: 'permits' },
  mentor: { roles: ['teacher'], feature: 'mentoring' },
  logGate: { roles: ['security'], feature: 'security' },
  lend: { roles: ['library'], feature: 'library' },
  bills: { roles: [...family, 'finance'], feature: 'bills' },
  payBills: { roles: ['guardian'], feature: 'bills' },
  accounts: { roles: [...family, 'finance'], feature: 'wallet' },
  fundAccounts: { roles: ['guardian'], feature: 'wallet' },
  requestWithdrawal: { roles: family, feature: 'wallet' },
} as const satisfies Record<string, Grant>;

export type StudentPermission = keyof typeof studentGrants;

/** Why these roles are refused, if they are. The flag is tested against the roles that give the access. */
export function refusalOf(
  grant: Grant,
  held: readonly Role[],
  flags: Flags,
): 'forbidden' | 'feature_off' | undefined {
  const granting = held.filter((role) => role === 'admin' || grant.roles.includes(role));
  if (!granting.length) return 'forbidden';
  return isFeatureOn(flags, grant.feature, granting) ? undefined : 'feature_off';
}

export const isPermitted = (permission: StudentPermission, held: readonly Role[], flags: Flags): boolean =>
  !refusalOf(studentGrants[permission], held, flags);
