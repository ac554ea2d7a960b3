import { BEGINNING, passMarkOf, type TermResult } from '@pesantren/contract';
import { inTerm } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import type { RequestContext } from '../../../platform/services';

const selectScores = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('grades')
    .select(['term', 'subjectId', 'scoreHundredths'])
    .where('studentId', '=', studentId)
    .orderBy('term'),
);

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
  const { db, school } = context;
  const byTerm = new Map<string, Map<string, number>>();
  for (const { term, subjectId, scoreHundredths } of await selectScores(db, { studentId }))
    byTerm.set(term, (byTerm.get(term) ?? new Map<string, number>()).set(subjectId, scoreHundredths / 100));
  const classIn = await termClasses(context, studentId);
  return [...byTerm].reverse().map(([term, scores]) => ({
    term,
    class: classIn(term),
    passMark: passMarkOf(school, term),
    scores: school.curriculum.flatMap(({ id, name }) => {
      const score = scores.get(id);
      return score === undefined
        ? []
        : { subjectId: id, subject: name, score, passMark: passMarkOf(school, term, id) };
    }),
  }));
}
