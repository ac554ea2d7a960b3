import type { Ddl } from '../platform/db/ddl';

export async function createStudentPhotos({ table }: Ddl): Promise<void> {
  await table('studentPhotos', {
    studentId: 'text primary key references students on delete cascade',
    id: 'text',
    source: 'text?',
    bytes: 'blob',
  });
}
