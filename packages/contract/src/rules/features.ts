import type { Role } from './roles';

export const profileSections = [
  'academic',
  'attendance',
  'recitation',
  'permits',
  'health',
  'activities',
  'reports',
] as const;
export type ProfileSection = (typeof profileSections)[number];

export const featureGroups = {
  profile: profileSections,
  staff: ['journals', 'mentoring', 'security', 'library'],
  services: ['bills', 'wallet', 'donations', 'admission', 'news', 'islamic'],
} as const;

export const featureKeys = [
  ...featureGroups.profile,
  ...featureGroups.staff,
  ...featureGroups.services,
] as const;
export type FeatureKey = (typeof featureKeys)[number];

export interface Flag {
  enabled: boolean;
  /** Empty means every role. */
  roles: Role[];
}

/** A feature without an entry is on for everyone. */
export type Flags = Partial<Record<FeatureKey, Flag>>;

/** Admins are exempt from a flag's role list, so that they can still run the feature, but not from "off". */
export function isFeatureOn(flags: Flags, feature: FeatureKey | undefined, roles: readonly Role[]): boolean {
  const flag = feature && flags[feature];
  if (!flag) return true;
  return (
    flag.enabled &&
    (!flag.roles.length || roles.some((role) => role === 'admin' || flag.roles.includes(role)))
  );
}
