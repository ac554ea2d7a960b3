import type { SchoolSettings } from '@pesantren/contract';
import { deriveSpells } from '../features/profile/attendance/spells/derive';
import { readSpellSources } from '../features/profile/attendance/spells/refresh';
import { batchesOf, insertMany } from '../platform/db/batches';
import type { Ddl } from '../platform/db/ddl';

export async function addSpells({ db, table, index, addColumn }: Ddl): Promise<void> {
  await addColumn('healthVisits', 'outcome', "text default 'back'");
  await addColumn('healthVisits', 'until', 'text?');
  await addColumn('healthVisits', 'recoveredAt', 'text?');
  await addColumn('attendance', 'bulkStatus', 'text?');
  await index('securityLogs', ['studentId', 'at'], { where: '"studentId" is not null' });
  await table(
    'spells',
    {
      studentId: 'text references students',
      to: 'text',
      recordId: 'text',
      kind: 'text',
      from: 'text',
      due: 'text?',
      isEnded: 'integer',
    },
    { key: ['studentId', 'to', 'recordId'] },
  );
  await index('spells', ['to']);

  const school = await db.selectFrom('school').select('settings').executeTakeFirst();
  if (!school) return;
  const { timeZone } = JSON.parse(school.settings) as SchoolSettings;
  for (const students of batchesOf(await db.selectFrom('students').select('id').execute()))
    for (const [id, sources] of await readSpellSources(
      db,
      students.map((student) => student.id),
    ))
      await insertMany(db, 'spells', await deriveSpells(id, sources, timeZone));
}
