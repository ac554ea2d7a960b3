import {
  findSubject,
  limits,
  MAX_OFFERED_SUBJECTS,
  MAX_SPELLINGS,
  type SchoolSettings,
  type Subject,
  subjectKey,
} from '@pesantren/contract';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { isRespelling } from './respelling';

export const newSubject = (name: string, fields?: Partial<Subject>): Subject => ({
  id: newId(),
  name,
  section: 'formal',
  spellings: [],
  isRetired: false,
  ...fields,
});

export const subjectById = ({ curriculum }: SchoolSettings, id: string): Subject =>
  found(curriculum.find((subject) => subject.id === id));

/** `subjects` always names those of the curriculum that are on offer. */
export const withCurriculum = (curriculum: Subject[]): Pick<SchoolSettings, 'curriculum' | 'subjects'> => ({
  curriculum,
  subjects: curriculum.filter(({ isRetired }) => !isRetired).map(({ name }) => name),
});

/** `withCurriculum` for a change that may add to the subjects. */
export function withinLimits(school: SchoolSettings, curriculum: Subject[]) {
  const next = withCurriculum(curriculum);
  if (curriculum.length > Math.max(limits.subjects, school.curriculum.length))
    throw new Refusal('too_many_subjects', { limit: limits.subjects });
  if (next.subjects.length > MAX_OFFERED_SUBJECTS)
    throw new Refusal('too_many_subjects', { limit: MAX_OFFERED_SUBJECTS });
  return next;
}

/** Each spelling once, and none that only repeats the name. */
export function withSpellings(subject: Subject, spellings: readonly string[]): Subject {
  const byKey = new Map(spellings.map((spelling) => [subjectKey(spelling), spelling]));
  byKey.delete(subjectKey(subject.name));
  return { ...subject, spellings: [...byKey.values()].slice(-MAX_SPELLINGS) };
}

/** The old name stays as a spelling, so that files and phones which still use it reach the same subject. */
export const renamed = (subject: Subject, name: string): Subject =>
  withSpellings({ ...subject, name }, [...subject.spellings, subject.name]);

/** Follows a plain list of names. A name that only respells one which has left the list is the same subject. */
export function curriculumOf(school: SchoolSettings, names: readonly string[]): Subject[] {
  const byName = names.map((name) => findSubject(school, name));
  const unlisted = school.curriculum
    .filter((subject) => !byName.includes(subject))
    .sort((a, b) => Number(a.isRetired) - Number(b.isRetired));
  const listed = new Map<string, Subject>();
  for (const [index, name] of names.entries()) {
    const isFree = ({ id }: Subject) =>
      !listed.has(id) &&
      !byName.some((other, at) => other?.id === id && at !== index && names[at] === other.name);
    const known = byName[index] ?? unlisted.find((subject) => isRespelling(subject.name, name));
    const subject = known && isFree(known) ? renamed(known, name) : newSubject(name);
    listed.set(subject.id, { ...subject, isRetired: false });
  }
  const curriculum = [...listed.values()];
  // A retired subject keeps its place, for the terms that had it.
  for (const [index, subject] of school.curriculum.entries()) {
    if (listed.has(subject.id)) continue;
    const previousId = school.curriculum[index - 1]?.id;
    curriculum.splice(curriculum.findIndex(({ id }) => id === previousId) + 1, 0, {
      ...subject,
      isRetired: true,
    });
  }
  const keys = new Set(curriculum.map(({ name }) => subjectKey(name)));
  return curriculum.map((subject) => ({
    ...subject,
    spellings: subject.spellings.filter((spelling) => !keys.has(subjectKey(spelling))),
  }));
}
