import type { Ddl } from '../platform/db/ddl';

interface StoredSettings {
  name: string;
  address: string;
  curriculum: { id: string; name: string }[];
}

/** Cards that are already published are taken to have been drawn with the settings as they stand. */
export async function addCardTemplates({ db, table, addColumn }: Ddl): Promise<void> {
  await table('cardTemplates', { id: 'text primary key', template: 'text' });
  await addColumn('generatedReports', 'templateId', "text default 'first'");
  const stored = await db.selectFrom('school').select('settings').executeTakeFirst();
  if (!stored) return;
  const { name, address, curriculum } = JSON.parse(stored.settings) as StoredSettings;
  const subjects = curriculum.map((subject) => ({ id: subject.id, name: subject.name }));
  await db
    .insertInto('cardTemplates')
    .values({ id: 'first', template: JSON.stringify({ name, address, subjects }) })
    .execute();
}
