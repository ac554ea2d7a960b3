import type { SchoolSettings } from '@pesantren/contract';
import { EVERY_DAY, schoolDate } from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { transact, type Transaction } from '../../platform/transaction';
import { newSubject, withCurriculum } from './curriculum';

const defaults = {
  address: '',
  officePhone: '',
  clinicPhone: '',
  currentTerm: null,
  pastSessions: [],
  termStarts: {},
  holidays: [],
  sessions: [
    { key: 'subuh', name: 'Subuh berjamaah', startsAt: '04:30', kind: 'class', weekdays: EVERY_DAY },
    { key: 'madrasah', name: 'Madrasah', startsAt: '07:00', kind: 'class', weekdays: EVERY_DAY },
    { key: 'halaqah', name: 'Halaqah', startsAt: '18:30', kind: 'halaqah', weekdays: EVERY_DAY },
  ],
} satisfies Partial<SchoolSettings>;

type NewSchool = Pick<SchoolSettings, 'name' | 'timeZone'> & Partial<SchoolSettings>;

/** The school and whatever `populate` adds are stored together or not at all. */
export function createSchool<T>(
  services: Services,
  kind: Row<'school'>['kind'],
  { subjects = [], passMark = 75, ...settings }: NewSchool,
  populate: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const row = {
    id: 1,
    kind,
    settings: JSON.stringify({
      ...defaults,
      ...withCurriculum(subjects.map((name) => newSubject(name))),
      passMark,
      passMarks: [{ from: '', passMark, bySubject: {} }],
      ...settings,
    }),
    flags: '{}',
    version: 1,
    rosterDay: schoolDate(services.clock.now(), settings.timeZone),
  } as const;
  return transact(services, null, populate, (db) => db.insertInto('school').values(row).execute());
}
