import {
  instantAt,
  isEnrolled,
  isPermitted,
  monthOf,
  type Profile,
  type ProfileSection,
  shiftDate,
} from '@pesantren/contract';
import type { StudentView, Viewer } from '../../access/students';
import { prepared } from '../../platform/db/prepared';
import type { RequestContext } from '../../platform/services';
import { guardiansOf } from '../links/guardians';
import { type Audience, noteSectionsFor, sharedNotesOf } from '../logbooks/sharedNotes';
import { photoIdOf } from '../students/photos/photos';
import { peopleAround } from '../users/people/leads';
import { academicSection } from './academic/queries';
import { achievementCountOf, activitiesOf } from './activities/queries';
import { attendanceMonthOf } from './attendance/queries';
import { currentSpells } from './attendance/spells/read';
import { healthNotesOf } from './health/notes';
import { healthVisitsOf } from './health/queries';
import { milestonesOf } from './milestones';
import { describedPermitOutOn, permitsOf } from './permits/queries';
import { memorisationOf } from './recitation/memorisation';
import { recitationsOf } from './recitation/queries';
import { reportsOf } from './reports/queries';
import { latestBySection, sectionsFor, timelineOf } from './timeline';

const FIRST_PAGE = { limit: 10 };
const LATEST_NOTES = { limit: 2 };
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
  (context: RequestContext, student: StudentView) => Promise<Partial<Profile>>
> = {
  academic: (context, { id }) => academicSection(context, id),
  attendance: async (context, student) => ({
    attendance: await attendanceMonthOf(context, student, monthOf(context.today)),
  }),
  recitation: async (context, { id }) => ({
    recitations: await recitationsOf(context.db, id, LONGER_FIRST_PAGE),
    memorisation: await memorisationOf(context, id),
  }),
  permits: async (context, { id }) => ({
    permits: await permitsOf(context, id, FIRST_PAGE),
    outOn: await describedPermitOutOn(context, id),
  }),
  async health({ db, today, school }, { id }) {
    const [count] = await countVisitsSince(db, {
      studentId: id,
      since: instantAt(shiftDate(today, -29), '00:00', school.timeZone),
    });
    return { health: await healthVisitsOf(db, id, FIRST_PAGE), visitsInLast30Days: count?.visits };
  },
  activities: async ({ db }, { id }) => ({
    activities: await activitiesOf(db, id, FIRST_PAGE),
    achievementCount: await achievementCountOf(db, id),
  }),
  reports: async ({ db }, { id }) => ({ reports: await reportsOf(db, id, LONGER_FIRST_PAGE) }),
};

/** What depends on which of the student's groups the reader leads. */
interface LeadRights {
  canChangePhoto: boolean;
  readsHealthNotes: boolean;
  noteAudience: Audience | undefined;
}

export async function assembleProfile(
  context: Viewer,
  student: StudentView,
  { canChangePhoto, readsHealthNotes, noteAudience }: LeadRights,
): Promise<Profile> {
  const { db, today, flags } = context;
  const sections = sectionsFor(context, student);
  const profile: Profile = {
    student,
    today,
    sections,
    canRequestPermit: isPermitted('requestPermit', student.roles, flags) && isEnrolled(student),
    photoId: await photoIdOf(db, student.id),
    canChangePhoto,
    ...(await milestonesOf(context, student.id)),
    guardians: isPermitted('guardians', student.roles, flags) ? await guardiansOf(db, student.id) : undefined,
    ...(await peopleAround(context, student)),
    healthNotes: readsHealthNotes ? await healthNotesOf(context, student) : undefined,
    spells: await currentSpells(context, student),
    sharedNotes: noteAudience && (await sharedNotesOf(db, student.id, noteAudience, LATEST_NOTES)),
    timeline: await timelineOf(
      context,
      student.id,
      [...sections, ...noteSectionsFor(noteAudience)],
      LONGER_FIRST_PAGE,
    ),
    latest: await latestBySection(db, student.id, sections),
  };
  for (const section of sections) Object.assign(profile, await sectionReaders[section](context, student));
  const sharedAt = profile.sharedNotes?.items[0]?.sharedAt;
  if (sharedAt && sharedAt > (profile.latest.activities ?? '')) profile.latest.activities = sharedAt;
  return profile;
}
