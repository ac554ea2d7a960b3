import type { Ddl } from '../platform/db/ddl';

export async function addPeople({ db, addColumn }: Ddl): Promise<void> {
  await addColumn('users', 'familyPhone', "text default ''");
  await addColumn('users', 'reviewCodeHash', 'text?');

  const school = await db.selectFrom('school').select('settings').executeTakeFirst();
  if (!school) return;
  const settings = JSON.stringify({ officePhone: '', ...(JSON.parse(school.settings) as object) });
  await db.updateTable('school').set({ settings }).execute();
}
