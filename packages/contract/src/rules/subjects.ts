import type { SchoolSettings, Subject } from '../areas/school/settings';

/** Letter case, spaces and punctuation make no other subject. */
export const subjectKey = (name: string): string =>
  name.toLowerCase().replace(/[\s.,'’‘`´()/&_-]/g, '') || name;

/** The subject with this name, or else with this among its other spellings. */
export function findSubject(
  { curriculum }: Pick<SchoolSettings, 'curriculum'>,
  typed: string,
): Subject | undefined {
  const key = subjectKey(typed);
  return (
    curriculum.find(({ name }) => name === typed) ??
    curriculum.find(({ name }) => subjectKey(name) === key) ??
    curriculum.find(({ spellings }) => spellings.some((spelling) => subjectKey(spelling) === key))
  );
}

/** In the school's order. */
export const subjectNames = (
  { curriculum }: Pick<SchoolSettings, 'curriculum'>,
  ids: readonly string[] = [],
): string[] => curriculum.flatMap(({ id, name }) => (ids.includes(id) ? name : []));

export const passMarksIn = ({ passMarks }: Pick<SchoolSettings, 'passMarks'>, term: string) =>
  passMarks.reduce((held, next) => (next.from <= term ? next : held));

export function passMarkOf(school: Pick<SchoolSettings, 'passMarks'>, term: string, subjectId = ''): number {
  const { passMark, bySubject } = passMarksIn(school, term);
  return bySubject[subjectId] ?? passMark;
}
