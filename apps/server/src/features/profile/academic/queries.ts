import type { TermResult } from '@pesantren/contract';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';

const selectScores = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('grades')
    .select(['term', 'class', 'subject', 'scoreHundredths'])
    .where('studentId', '=', studentId)
    .orderBy('term')
    .orderBy('subject'),
);

/** Every term that has grades, latest first. */
export async function termResults(db: Db, studentId: string): Promise<TermResult[]> {
  const results: TermResult[] = [];
  for (const grade of await selectScores(db, { studentId })) {
    if (results[0]?.term !== grade.term)
      results.unshift({ term: grade.term, class: grade.class, scores: [] });
    results[0]?.scores.push({ subject: grade.subject, score: grade.scoreHundredths / 100 });
  }
  return results;
}
