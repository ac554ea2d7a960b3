import type { Ddl } from '../platform/db/ddl';

export async function createAdminTables({ table, index }: Ddl): Promise<void> {
  await table('announcements', {
    id: 'text primary key',
    type: 'text',
    title: 'text',
    eventDate: 'text?',
    push: 'integer',
    publishedAt: 'text',
    editedAt: 'text?',
    body: 'text',
  });
  await index('announcements', ['publishedAt', 'id']);
  await index('notices', ['path'], { where: `kind = 'announcement'` });

  await index('users', ['name', 'id']);
  await index('users', ['deletionRequestedAt', 'id'], { where: '"deletionRequestedAt" is not null' });
}
