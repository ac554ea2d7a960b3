import type { Ddl } from '../platform/db/ddl';

export async function createRecordTables({ table, index }: Ddl): Promise<void> {
  const studentId = 'text references students';
  const user = 'text references users';

  await table(
    'grades',
    {
      id: 'text',
      studentId,
      term: 'text',
      subject: 'text',
      scoreHundredths: 'integer check ("scoreHundredths" between 0 and 10000)',
      class: 'text',
      teacherId: 'text? references users',
    },
    { key: ['studentId', 'term', 'subject'] },
  );

  await table(
    'attendance',
    {
      studentId,
      date: 'text',
      session: 'text',
      status: 'text',
      markedAt: 'text',
      class: 'text',
      recordedBy: user,
    },
    { key: ['studentId', 'date', 'session'] },
  );
  await table(
    'removedMarks',
    { studentId, date: 'text', session: 'text', markedAt: 'text' },
    { key: ['studentId', 'date', 'session'] },
  );

  await table(
    'recitations',
    {
      id: 'text unique',
      studentId,
      date: 'text',
      surah: 'integer',
      fromVerse: 'integer',
      toVerse: 'integer',
      grade: 'text',
      kind: 'text',
      teacherId: user,
    },
    { key: ['studentId', 'date', 'id'] },
  );
  await table('memorisation', {
    studentId: 'text primary key references students',
    knownJuz: 'text',
    spans: 'text',
    versesByWeek: 'text',
  });

  await table('permits', {
    id: 'text primary key',
    studentId,
    reason: 'text',
    from: 'text',
    to: 'text',
    collectedBy: 'text',
    status: 'text',
    requestedBy: user,
    requestedAt: 'text',
    approvedBy: 'text? references users',
    decidedAt: 'text?',
    decisionNote: 'text',
    cancelledAt: 'text?',
    leftAt: 'text?',
    returnedAt: 'text?',
    overdueNotifiedAt: 'text?',
  });
  await index('permits', ['studentId', 'from', 'id']);
  await index('permits', ['status', 'to']);
  await index('permits', ['studentId'], { unique: true, where: `status = 'out'` });

  await table('securityLogs', {
    id: 'text primary key',
    studentId: 'text? references students',
    visitorName: 'text?',
    permitId: 'text? references permits',
    direction: 'text',
    at: 'text',
    note: 'text',
    recordedBy: user,
  });
  await index('securityLogs', ['at', 'id']);

  await table('healthVisits', {
    id: 'text primary key',
    studentId,
    date: 'text',
    complaint: 'text',
    action: 'text',
    staffId: user,
  });
  await index('healthVisits', ['studentId', 'date', 'id']);

  await table('activities', {
    id: 'text primary key',
    studentId,
    title: 'text',
    date: 'text',
    note: 'text',
    recordedBy: user,
  });
  await index('activities', ['studentId', 'date', 'id']);

  await table('reports', {
    id: 'text primary key',
    studentId,
    term: 'text',
    revision: 'integer',
    fileId: 'text references files',
    sizeBytes: 'integer',
    publishedAt: 'text',
    replacedAt: 'text?',
  });
  await index('reports', ['studentId', 'term', 'revision'], { unique: true });

  await table(
    'timeline',
    { studentId, section: 'text', id: 'text', at: 'text', facts: 'text' },
    { key: ['studentId', 'at', 'id'] },
  );
  await index('timeline', ['studentId', 'id'], { unique: true });
  await index('timeline', ['studentId', 'section', 'at']);
}
