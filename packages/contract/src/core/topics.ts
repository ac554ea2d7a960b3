import type { StudentPermission } from '../rules/roles';

/** Each is about single students. A change is told to whoever holds this permission over that student. */
export const studentTopics = {
  roster: 'directory',
  guardians: 'guardians',
  academic: 'academic',
  attendance: 'attendance',
  recitation: 'recitation',
  permits: 'permits',
  health: 'health',
  activities: 'activities',
  reports: 'reports',
  bills: 'bills',
  accounts: 'accounts',
} as const satisfies Record<string, StudentPermission>;
export type StudentTopic = keyof typeof studentTopics;

/** A change is told to everyone. */
export const publicTopics = [
  'news',
  'admissionPeriods',
  'donations',
  'paymentDestinations',
  'writings',
  'devotions',
  'answers',
  'calendar',
] as const;

/** A change is told to the staff who have an endpoint that reads it, and to the users whom it concerns. */
export const privateTopics = [
  'groups',
  'users',
  'links',
  'identity',
  'homeroomNotes',
  'journals',
  'mentoring',
  'gate',
  'loans',
  'tuition',
  'payments',
  'admission',
  'questions',
  'texts',
] as const;
export type SchoolTopic = (typeof publicTopics | typeof privateTopics)[number];

/**
 * What endpoints read and change. Refetching, live events and erasure from the phone follow from it.
 * `me`, `school` and `notices` have events of their own.
 */
export type Topic = StudentTopic | SchoolTopic | 'me' | 'school' | 'notices';
