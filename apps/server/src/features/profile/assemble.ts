import {
  instantAt,
  isEnrolled,
  isPermitted,
  monthOf,
  type Profile,
  type ProfileSection,
  shiftDate,
} from '@pesantren/contract';
import type { StudentView } from '../../access/students';
import { prepared } from '../../platform/db/prepared';
import { hashToken } from '../../platform/ids';
import type { Scope } from '../../platform/services';
import { activitiesOf } from '../activities/handlers';
import { attendanceMonthOf } from '../attendance/queries';
import { termResults } from '../grades/queries';
import { healthVisitsOf } from '../health/handlers';
import { guardiansOf } from '../links/guardians';
import { permitOutOn, permitsOf } from '../permits/queries';
import { recitationsOf } from '../recitations/handlers';
import { memorisationOf } from '../recitations/memorisation';
import { reportsOf } from '../reports/handlers';
import { latestBySection, sectionsFor, timelineOf } from './timeline';

const FIRST_PAGE = { limit: 10 };
const LONGER_FIRST_PAGE = { limit: 15 };

const countVisitsSince = prepared(['studentId', 'since'], (db, { studentId, since }) =>
  db
    .selectFrom('healthVisits')
    .select((eb) => eb.fn.countAll<number>().as('visits'))
    .where('studentId', '=', studentId)
    .where('date', '>=', since),
);

const sectionReaders: Record<
  ProfileSection,
  (scope: Scope, student: StudentView) => Promise<Partial<Profile>>
> = {
  academic: async ({ db }, { id }) => ({ academic: await termResults(db, id) }),
  attendance: async (scope, student) => ({
    attendance: await attendanceMonthOf(scope, student, monthOf(scope.today)),
  }),
  recitation: async (scope, { id }) => ({
    recitations: await recitationsOf(scope.db, id, LONGER_FIRST_PAGE),
    memorisation: await memorisationOf(scope, id),
  }),
  permits: async ({ db }, { id }) => ({
    permits: await permitsOf(db, id, FIRST_PAGE),
    outOn: await permitOutOn(db, id),
  }),
  async health({ db, today, school }, { id }) {
    const [count] = await countVisitsSince(db, {
      studentId: id,
      since: instantAt(shiftDate(today, -29), '00:00', school.timeZone),
    });
    return { health: await healthVisitsOf(db, id, FIRST_PAGE), visitsInLast30Days: count?.visits };
  },
  activities: async ({ db }, { id }) => ({ activities: await activitiesOf(db, id, FIRST_PAGE) }),
  reports: async ({ db }, { id }) => ({ reports: await reportsOf(db, id, LONGER_FIRST_PAGE) }),
};

/** Names everything that a profile depends on: the records, the school, the date and what the reader may see. */
export const profileTag = ({ schoolVersion, today }: Scope, student: StudentView): string =>
  `W/"${hashToken([student.id, student.version, schoolVersion, today, student.roles].join()).slice(0, 22)}"`;

export async function assembleProfile(scope: Scope, student: StudentView): Promise<Profile> {
  const { db, today, flags } = scope;
  const sections = sectionsFor(scope, student);
  const profile: Profile = {
    student,
    today,
    sections,
    canRequestPermit: isPermitted('requestPermit', student.roles, flags) && isEnrolled(student),
    guardians: isPermitted('guardians', student.roles, flags) ? await guardiansOf(db, student.id) : undefined,
    timeline: await timelineOf(db, student.id, sections, LONGER_FIRST_PAGE),
    latest: await latestBySection(db, student.id, sections),
  };
  for (const section of sections) Object.assign(profile, await sectionReaders[section](scope, student));
  return profile;
}
