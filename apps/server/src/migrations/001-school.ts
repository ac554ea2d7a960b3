import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';
import { SOCKET_ATTACHMENTS_TABLE } from '../platform/realtime';

export async function createSchoolTables({ table, index, db, engine }: Ddl): Promise<void> {
  await table('school', {
    id: 'integer primary key check (id = 1)',
    kind: 'text',
    settings: 'text',
    flags: 'text',
    version: 'integer',
  });
  await table('counters', { key: 'text primary key', count: 'integer', expiresAt: 'text' });
  await table('files', {
    id: 'text primary key',
    contentType: 'text',
    sizeBytes: 'integer',
    createdAt: 'text',
    bytes: 'blob',
  });

  await table('audit', {
    id: 'text primary key',
    at: 'text',
    actorId: 'text?',
    action: 'text',
    studentId: 'text?',
    userId: 'text?',
    recordId: 'text?',
    detail: 'text?',
  });
  await index('audit', ['studentId', 'id']);
  await index('audit', ['actorId', 'id']);
  await index('audit', ['userId', 'id'], { where: '"userId" is not null' });

  await table('students', {
    id: 'text primary key',
    studentNo: 'text unique',
    nisn: 'text?',
    name: 'text',
    class: 'text',
    dorm: 'text',
    halaqah: 'text',
    status: 'text',
    linkCode: 'text?',
    linkCodeExpiresAt: 'text?',
    version: 'integer',
  });
  await index('students', ['name', 'id']);
  await index('students', ['class']);
  await index('students', ['halaqah']);

  await table('users', {
    id: 'text primary key',
    phone: 'text? unique',
    name: 'text',
    roles: 'text',
    studentId: 'text? unique references students',
    identityStatus: 'text',
    language: 'text',
    pinHash: 'text?',
    pinFailCount: 'integer',
    pinLockedUntil: 'text?',
    signInFailCount: 'integer',
    signInLockedUntil: 'text?',
    deletionRequestedAt: 'text?',
    createdAt: 'text',
  });
  await index('users', ['roles'], { where: `roles <> '[]'` });

  await table('sessions', {
    id: 'text primary key',
    userId: 'text references users',
    unlocked: 'integer',
    accessHash: 'text unique',
    accessExpiresAt: 'text',
    refreshHash: 'text unique',
    previousRefreshHash: 'text? unique',
    refreshExpiresAt: 'text',
  });
  await index('sessions', ['userId']);
  await table('oneTimeCodes', {
    phone: 'text primary key',
    codeHash: 'text',
    guesses: 'integer',
    expiresAt: 'text',
  });
  await table('pinTokens', {
    tokenHash: 'text primary key',
    sessionId: 'text references sessions on delete cascade',
    expiresAt: 'text',
  });

  await table(
    'guardianLinks',
    {
      id: 'text unique',
      userId: 'text references users',
      studentId: 'text references students',
      relation: 'text',
      consentedAt: 'text',
      createdAt: 'text',
    },
    { key: ['userId', 'studentId'] },
  );
  await index('guardianLinks', ['studentId']);
  await table(
    'assignments',
    { userId: 'text references users', kind: 'text', name: 'text' },
    { key: ['userId', 'kind', 'name'] },
  );
  await index('assignments', ['kind', 'name']);

  await table(
    'notices',
    {
      id: 'text',
      userId: 'text references users',
      kind: 'text',
      path: 'text',
      subject: 'text',
      studentId: 'text? references students',
      permission: 'text?',
      createdAt: 'text',
      readAt: 'text?',
    },
    { key: ['userId', 'id'] },
  );

  if (engine === 'postgres') {
    await sql`create table ${sql.table(SOCKET_ATTACHMENTS_TABLE)} (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
      db,
    );
  }
}
