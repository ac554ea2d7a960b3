import type { InputOf, SchoolSettings } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../platform/audit';
import { readSchoolState, type SchoolState, touchSchool } from '../../platform/schoolState';
import type { Transaction } from '../../platform/transaction';

async function lockSchoolState(tx: Transaction): Promise<SchoolState> {
  await touchSchool(tx.db);
  tx.emit('everyone', 'flags:changed', {});
  return readSchoolState(tx.db);
}

export async function changeSettings(
  tx: Transaction,
  changes: Partial<SchoolSettings>,
): Promise<SchoolSettings> {
  const { school } = await lockSchoolState(tx);
  const settings = { ...school, ...changes };
  const fields = (Object.keys(changes) as (keyof SchoolSettings)[]).filter(
    (name) => !isDeepStrictEqual(school[name], settings[name]),
  );
  await tx.db
    .updateTable('school')
    .set({ settings: JSON.stringify(settings) })
    .execute();
  await audit(tx, { action: 'school.changed', detail: { fields } });
  return settings;
}

export async function changeFlag(tx: Transaction, { key, enabled, roles }: InputOf<'setFlag'>) {
  const { flags } = await lockSchoolState(tx);
  const flag = { enabled, roles: roles ?? flags[key]?.roles ?? [] };
  await tx.db
    .updateTable('school')
    .set({ flags: JSON.stringify({ ...flags, [key]: flag }) })
    .execute();
  await audit(tx, { action: 'flag.set', recordId: key, detail: flag });
  return { key, ...flag };
}
