import { BEGINNING, passMarkOf, type TermResult } from '@pesantren/contract';
import { inTerm } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import { groupBy } from '../../../platform/groupBy';
import type { RequestContext } from '../../../platform/services';
import { studentGrades } from './grades';
import { latestComment } from './subjectRecord';

const selectClasses = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('memberships')
    .select(['name', 'year', 'firstDay', 'lastDay'])
    .where('studentId', '=', studentId)
    .where('kind', '=', 'class')
    .orderBy('firstDay'),
);

/** Gives the student's class in any term: the last one of that school year within it. */
export async function termClasses(
  context: RequestContext,
  studentId: string,
): Promise<(term: string) => string> {
  const classes = await selectClasses(context.db, { studentId });
  return (term) => {
    const { first, last, year } = inTerm(context, term);
    return (
      classes.findLast(
        (held) =>
          held.firstDay <= last &&
          held.lastDay >= first &&
          (held.year <= year || held.firstDay === BEGINNING),
      )?.name ?? ''
    );
  };
}

/** Every term that has grades, latest first. */
export async function termResults(context: RequestContext, studentId: string): Promise<TermResult[]> {
  const { school } = context;
  const byTerm = groupBy(await studentGrades(context, studentId), ({ term }) => term);
  const classIn = await termClasses(context, studentId);
  return [...byTerm]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([term, grades]) => {
      const scores: TermResult['scores'] = [];
      for (const { id, name } of school.curriculum) {
        const grade = grades.find(({ subjectId }) => subjectId === id);
        if (!grade) continue;
        const { score, isSoFar } = grade;
        const passMark = passMarkOf(school, term, id);
        scores.push({ subjectId: id, subject: name, score, passMark, isSoFar: isSoFar || undefined });
      }
      return { term, class: classIn(term), passMark: passMarkOf(school, term), scores };
    });
}

/** Release 0.1.0 shows whatever is in `academic` as finished, so the grades so far travel apart. */
export async function academicSection(context: RequestContext, studentId: string) {
  const results = await termResults(context, studentId);
  const only = (wanted: boolean) =>
    results
      .map((result) => ({
        ...result,
        scores: result.scores.filter(({ isSoFar = false }) => isSoFar === wanted),
      }))
      .filter(({ scores }) => scores.length);
  return {
    academic: only(false),
    academicSoFar: only(true),
    latestComment: await latestComment(context.db, studentId),
  };
}
