import type { SchoolSettings } from '@pesantren/contract';
import { memorisationRow } from '../features/profile/recitation/memorisation';
import { wholeHistory } from '../features/profile/recitation/queries';
import type { Ddl } from '../platform/db/ddl';

export async function deepenRecitation({ db, table, addColumn }: Ddl): Promise<void> {
  await addColumn('recitations', 'toSurah', 'integer?');
  await addColumn('recitations', 'isExam', 'integer?');
  await addColumn('recitations', 'comment', 'text?');
  await addColumn('memorisation', 'digest', "text default ''");
  const target = { term: 'text', unit: 'text', tenths: 'integer' } as const;
  await table(
    'groupTargets',
    { groupId: 'text references "groups" on delete cascade', ...target },
    { key: ['groupId', 'term'] },
  );
  await table(
    'studentTargets',
    { studentId: 'text references students on delete cascade', ...target },
    { key: ['studentId', 'term'] },
  );

  const school = await db.selectFrom('school').select('settings').executeTakeFirst();
  if (!school) return;
  const calendar = JSON.parse(school.settings) as SchoolSettings;
  const counted = await db.selectFrom('memorisation').select(['studentId', 'knownJuz']).execute();
  for (const { studentId, knownJuz } of counted) {
    const history = await wholeHistory(db, studentId);
    const { digest } = memorisationRow(calendar, studentId, history, JSON.parse(knownJuz) as number[]);
    await db.updateTable('memorisation').set({ digest }).where('studentId', '=', studentId).execute();
  }
}
