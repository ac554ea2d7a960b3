import type { Ddl } from '../platform/db/ddl';

export async function addCardParts({ table, addColumn }: Ddl): Promise<void> {
  await table('cardSettings', {
    id: 'integer primary key',
    settings: 'text',
    logoId: 'text? references files',
  });
  await addColumn('homeroomNotes', 'conduct', "text default ''");
  await table(
    'subjectDescriptions',
    { studentId: 'text references students', term: 'text', subjectId: 'text', description: 'text' },
    { key: ['studentId', 'term', 'subjectId'] },
  );
}
