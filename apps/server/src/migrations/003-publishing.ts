import type { Ddl } from '../platform/db/ddl';

export async function createPublishingTables({ table, index }: Ddl): Promise<void> {
  const studentId = 'text references students';

  await table(
    'homeroomNotes',
    { studentId, term: 'text', note: 'text', authorId: 'text references users' },
    { key: ['studentId', 'term'] },
  );
  await table('generatedReports', { reportId: 'text primary key references reports', fingerprint: 'text' });
  await table('reportRuns', {
    id: 'text primary key',
    term: 'text',
    class: 'text?',
    startedBy: 'text references users',
    startedAt: 'text',
  });
  await table(
    'reportRunCards',
    { runId: 'text references "reportRuns"', studentId, outcome: 'text' },
    { key: ['runId', 'studentId'] },
  );
  await index('reportRunCards', ['outcome', 'runId']);
}
