import type { Ddl } from '../platform/db/ddl';

export async function createYearEndTables({ table }: Ddl): Promise<void> {
  const studentId = 'text references students on delete cascade';
  const groupId = 'text references "groups" on delete cascade';
  const choice = { year: 'integer', kind: 'text', outcome: 'text', toName: 'text' } as const;
  await table('yearEnds', { year: 'integer primary key', appliedAt: 'text', lateDay: 'text?' });
  await table('yearEndClasses', { ...choice, groupId }, { key: ['year', 'groupId'] });
  await table('yearEndExceptions', { ...choice, studentId }, { key: ['year', 'studentId', 'kind'] });
  await table(
    'promotions',
    {
      studentId,
      ...choice,
      outcome: 'text?',
      groupId,
      basis: 'text',
      isMain: 'integer',
      toGroupId: 'text?',
      replaced: 'text',
    },
    { key: ['studentId', 'year', 'kind'] },
  );
}
