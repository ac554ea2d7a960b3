import type { Ddl } from '../platform/db/ddl';

export async function createTextMessages({ table, addColumn, index }: Ddl): Promise<void> {
  await table('textMessages', {
    id: 'text primary key',
    kind: 'text',
    topic: 'text?',
    key: 'text',
    phone: 'text',
    userId: 'text? references users',
    sealedText: 'blob?',
    status: 'text',
    cause: 'text?',
    httpStatus: 'integer?',
    attempts: 'integer',
    unanswered: 'integer',
    createdAt: 'text',
    dueAt: 'text',
    settledAt: 'text?',
  });
  await index('textMessages', ['key'], { unique: true, where: `status in ('waiting', 'sent')` });
  await index('textMessages', ['kind', 'dueAt'], { where: `status = 'waiting'` });
  await index('textMessages', ['settledAt']);
  await table(
    'textMessageStudents',
    {
      messageId: 'text references "textMessages" on delete cascade',
      studentId: 'text references students on delete cascade',
    },
    { key: ['messageId', 'studentId'] },
  );
  await index('textMessageStudents', ['studentId']);

  await addColumn('users', 'urgentTexts', 'integer default 1');
  await index('notices', ['createdAt'], {
    where: `"readAt" is null and kind in ('permit_overdue', 'clinic_referred', 'clinic_sent_home', 'absence_standing')`,
  });
}
