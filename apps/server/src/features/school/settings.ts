import { isDeepStrictEqual } from 'node:util';
import type { InputOf, SchoolSettings } from '@pesantren/contract';
import { audit } from '../../platform/audit';
import { readSchoolState, type SchoolState, touchSchool } from '../../platform/schoolState';
import type { Work } from '../../platform/work';

async function lockSchoolState(work: Work): Promise<SchoolState> {
  await touchSchool(work.db);
  work.emit('everyone', 'flags:changed', {});
  return readSchoolState(work.db);
}

export async function changeSettings(work: Work, changes: Partial<SchoolSettings>): Promise<SchoolSettings> {
  const { school } = await lockSchoolState(work);
  const settings = { ...school, ...changes };
  const fields = (Object.keys(changes) as (keyof SchoolSettings)[]).filter(
    (name) => !isDeepStrictEqual(school[name], settings[name]),
  );
  await work.db
    .updateTable('school')
    .set({ settings: JSON.stringify(settings) })
    .execute();
  await audit(work, { action: 'school.changed', detail: { fields } });
  return settings;
}

export async function changeFlag(work: Work, { key, enabled, roles }: InputOf<'setFlag'>) {
  const { flags } = await lockSchoolState(work);
  const flag = { enabled, roles: roles ?? flags[key]?.roles ?? [] };
  await work.db
    .updateTable('school')
    .set({ flags: JSON.stringify({ ...flags, [key]: flag }) })
    .execute();
  await audit(work, { action: 'flag.set', recordId: key, detail: flag });
  return { key, ...flag };
}
