import type { SchoolSettings } from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { transact, type Transaction } from '../../platform/transaction';

const defaults = {
  address: '',
  clinicPhone: '',
  currentTerm: null,
  passMark: 75,
  subjects: [],
  sessions: [
    { key: 'subuh', name: 'Subuh berjamaah', startsAt: '04:30' },
    { key: 'madrasah', name: 'Madrasah', startsAt: '07:00' },
    { key: 'halaqah', name: 'Halaqah', startsAt: '18:30' },
  ],
} satisfies Partial<SchoolSettings>;

type NewSchool = Pick<SchoolSettings, 'name' | 'timeZone'> & Partial<SchoolSettings>;

/** The school and whatever `populate` adds are stored together or not at all. */
export function createSchool<T>(
  services: Services,
  kind: Row<'school'>['kind'],
  settings: NewSchool,
  populate: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const row = {
    id: 1,
    kind,
    settings: JSON.stringify({ ...defaults, ...settings }),
    flags: '{}',
    version: 1,
  } as const;
  return transact(services, null, populate, (db) => db.insertInto('school').values(row).execute());
}
