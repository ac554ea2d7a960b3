import {
  findSubject,
  type GroupKind,
  limits,
  type SchoolSettings,
  type Subject,
  taughtKinds,
} from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import type { Viewer } from '../../../access/students';
import { covers, inTerm } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { lock } from '../../../platform/db/lock';
import { invalidField } from '../../../platform/errors';
import { readSchoolState } from '../../../platform/schoolState';
import type { Transaction } from '../../../platform/transaction';
import { newSubject, withCurriculum } from '../../school/curriculum';
import { updateSettings } from '../../school/settings';

export const subjectName = ({ curriculum }: SchoolSettings, subjectId: string): string =>
  curriculum.find(({ id }) => id === subjectId)?.name ?? '';

/** Holds off a merge until the commit, and returns the settings as they are now. */
export async function lockSubjects(tx: Transaction): Promise<SchoolSettings> {
  await lock(tx, 'subjects');
  return (await readSchoolState(tx.db)).school;
}

/** The curriculum with a subject for each of these names. One that the school does not list is added as retired. */
export function curriculumWith({ curriculum }: SchoolSettings, names: Iterable<string>): Subject[] {
  const school = { curriculum: [...curriculum] };
  for (const name of names)
    if (!findSubject(school, name)) school.curriculum.push(newSubject(name, { isRetired: true }));
  if (school.curriculum.length > Math.max(limits.subjects, curriculum.length))
    throw invalidField('subject', 'too_many', limits.subjects);
  return school.curriculum;
}

export async function ensureSubjects(tx: Transaction, names: ReadonlySet<string>): Promise<SchoolSettings> {
  const school = await lockSubjects(tx);
  if ([...names].every((name) => findSubject(school, name))) return school;
  return updateSettings(tx, (stored) => withCurriculum(curriculumWith(stored, names)));
}

/** Whether an assignment, with its stored list of subjects, teaches this one. */
export function teachesSubject(
  { kind, subjectIds }: { kind: GroupKind; subjectIds: string },
  subject: Subject,
): boolean {
  const taught = JSON.parse(subjectIds) as string[];
  return taught.length ? taught.includes(subject.id) : kind !== 'diniyah' || subject.section === 'diniyah';
}

/** Whether the caller teaches a subject to each of these students in the term. Dorms and rooms teach none. */
export async function teachingTest(
  viewer: Viewer,
  term: string,
  studentIds: readonly string[],
): Promise<(studentId: string, subject: Subject) => boolean> {
  if (isAdmin(viewer.caller)) return () => true;
  const rows = await inBatches([...new Set(studentIds)], (ids) =>
    viewer.db
      .selectFrom('memberships as m')
      .innerJoin('assignments as a', (join) => join.on(covers(inTerm(viewer, term))))
      .select(['m.studentId', 'm.kind', 'a.subjectIds'])
      .where('a.userId', '=', viewer.caller.id)
      .where('m.studentId', 'in', ids)
      .where('m.kind', 'in', taughtKinds)
      .execute(),
  );
  const byStudent = new Map<string, typeof rows>();
  for (const row of rows) byStudent.set(row.studentId, [...(byStudent.get(row.studentId) ?? []), row]);
  return (studentId, subject) =>
    (byStudent.get(studentId) ?? []).some((assignment) => teachesSubject(assignment, subject));
}
