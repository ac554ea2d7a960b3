import type { Ddl } from '../platform/db/ddl';

export async function createLinkFailures({ table, index }: Ddl): Promise<void> {
  await table('linkFailures', {
    id: 'text primary key',
    userId: 'text references users',
    studentNo: 'text',
    at: 'text',
  });
  await index('linkFailures', ['studentNo']);
  await index('linkFailures', ['userId']);
}
