import type { Ddl } from '../platform/db/ddl';

export async function createAssessmentTables({ table, index }: Ddl): Promise<void> {
  await table('assessments', {
    key: 'serial primary key',
    subjectId: 'text',
    term: 'text',
    kind: 'text',
    title: 'text',
    date: 'text',
    teacherId: 'text? references users',
  });
  await index('assessments', ['term', 'subjectId']);
  await table(
    'assessmentScores',
    {
      studentKey: 'integer references "studentKeys"',
      assessmentKey: 'integer references assessments',
      scoreHundredths: 'integer check ("scoreHundredths" between 0 and 10000)',
      comment: 'text?',
    },
    { key: ['studentKey', 'assessmentKey'] },
  );
  await index('assessmentScores', ['assessmentKey']);
}
