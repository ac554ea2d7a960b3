import type { Ddl } from '../platform/db/ddl';

export async function createIslamicTables({ table, index }: Ddl): Promise<void> {
  const entry = { id: 'text primary key', kind: 'text', title: 'text', source: 'text' } as const;

  await table('writings', {
    ...entry,
    publishedAt: 'text',
    fileId: 'text? references files',
    pdfBytes: 'integer?',
    body: 'text?',
  });
  await index('writings', ['kind', 'publishedAt', 'id']);

  await table('devotions', { ...entry, arabic: 'text', meaning: 'text' });

  await table('questions', {
    id: 'text primary key',
    userId: 'text references users',
    askedAt: 'text',
    answeredBy: 'text? references users',
    answeredAt: 'text?',
    text: 'text',
    publicText: 'text?',
    answer: 'text?',
  });
  await index('questions', ['userId', 'askedAt', 'id']);
  await index('questions', ['answeredAt', 'id']);
  await index('questions', ['answeredAt', 'id', 'answeredBy'], { where: '"publicText" is not null' });

  await table(
    'hijriMonthStarts',
    { year: 'integer', month: 'integer', startsOn: 'text' },
    { key: ['year', 'month'] },
  );
}
