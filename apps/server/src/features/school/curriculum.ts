import { findSubject, passMarksIn, type SchoolSettings, type Subject, subjectKey } from '@pesantren/contract';
import { newId } from '../../platform/ids';

export const newSubject = (name: string, fields?: Partial<Subject>): Subject => ({
  id: newId(),
  name,
  section: 'formal',
  spellings: [],
  isRetired: false,
  ...fields,
});

/** `subjects` always names those of the curriculum that are on offer. */
export const withCurriculum = (curriculum: Subject[]): Pick<SchoolSettings, 'curriculum' | 'subjects'> => ({
  curriculum,
  subjects: curriculum.filter(({ isRetired }) => !isRetired).map(({ name }) => name),
});

/** The old name stays as a spelling, so that files and phones which still use it reach the same subject. */
export const renamed = (subject: Subject, name: string): Subject => ({
  ...subject,
  name,
  spellings: [...new Set([...subject.spellings, subject.name])].filter(
    (spelling) => subjectKey(spelling) !== subjectKey(name),
  ),
});

/** What is left of a name once the ways of writing Arabic in Latin letters are evened out: Fiqih, Fiqh and Fikih. */
const soundOf = (name: string) =>
  subjectKey(name)
    .replace(/[qk]h?/g, 'k')
    .replace(/(t?s|d?z|[dt])[hl]?/g, (sound) => sound.replace(/[hl]$/, '').slice(-1))
    .replace(/o/g, 'a')
    .replace(/h$|(?<=k)ih$/, '')
    .replace(/(.)\1/g, '$1');

/** Follows a plain list of names. A name that only respells one which has left the list is the same subject. */
export function curriculumOf(school: SchoolSettings, names: readonly string[]): Subject[] {
  const byName = names.map((name) => findSubject(school, name));
  const listed = new Map<string, Subject>();
  for (const [index, name] of names.entries()) {
    const isFree = ({ id }: Subject) =>
      !listed.has(id) &&
      !byName.some((other, at) => other?.id === id && at !== index && names[at] === other.name);
    const known =
      byName[index] ??
      school.curriculum.find(
        (subject) => !byName.includes(subject) && soundOf(subject.name) === soundOf(name),
      );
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
  return curriculum;
}

type PassMarks = SchoolSettings['passMarks'];

/** Sets the usual pass mark from a term on. Subjects that have their own keep it. */
export const passMarksFrom = (school: SchoolSettings, from: string, passMark: number): PassMarks => [
  ...school.passMarks.filter((held) => held.from < from),
  { ...passMarksIn(school, from), from, passMark },
  ...school.passMarks.filter((held) => held.from > from).map((held) => ({ ...held, passMark })),
];
