import type { Ddl } from '../platform/db/ddl';

export async function createTodayTables({ table, index }: Ddl): Promise<void> {
  await index('attendance', ['day', 'status'], { where: `status in ('absent', 'sick')` });
  await table(
    'takenRolls',
    { date: 'text', session: 'text', groupId: 'text' },
    { key: ['date', 'session', 'groupId'] },
  );
  await table(
    'pendingAbsences',
    { studentId: 'text references students', date: 'text', session: 'text', dueAt: 'text' },
    { key: ['studentId', 'date', 'session'] },
  );
}
