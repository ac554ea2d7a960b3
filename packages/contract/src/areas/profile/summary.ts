import { endpoint } from '../../core/endpoint';
import { date, dateOrOpen, freeText, id, instant, label, page, paging, term, token } from '../../core/fields';
import {
  boolean,
  dictionary,
  type Infer,
  integer,
  list,
  object,
  type ObjectOf,
  oneOf,
  optional,
  orBlank,
  partial,
} from '../../core/schema';
import { profileSections } from '../../rules/features';
import { relations } from '../links/linking';
import { sharedNote } from '../logbooks/mentoring';
import { groupKinds, student } from '../students/directory';
import { lead } from '../users/people';
import { score, termResult } from './academic';
import { activity } from './activities';
import { commentedScore } from './assessments';
import { attendanceMonth, spell } from './attendance';
import { healthVisit } from './health';
import { healthNotes } from './healthNotes';
import { permit } from './permits';
import { memorisation, recitation, recitationKinds } from './recitation';
import { report } from './reports';

/** One line of the timeline. Which of the optional fields it has depends on its section. */
const timelineFacts = partial({
  /** The subject, the activity, the complaint or the permit's reason. */
  title: freeText,
  /** An attendance or permit status, a recitation's grade, an illness's `followUp` or `recovery`, or among activities `achievement` or a mentor's `note`. */
  status: label,
  /** An unused permit's deadline, and whether that has passed. */
  lapsesAt: instant,
  isLapsed: boolean,
  date,
  /** When the clinic saw the student, which can be long before it was entered. */
  happenedAt: instant,
  term,
  subjectId: id,
  score,
  session: label,
  kind: oneOf(recitationKinds),
  surah: integer(),
  fromVerse: integer(),
  toSurah: integer(),
  toVerse: integer(),
  isExam: boolean,
  revision: integer(),
});
export type TimelineFacts = ObjectOf<typeof timelineFacts>;

const timelineEntry = object({ section: oneOf(profileSections), id: token, at: instant, ...timelineFacts });
export type TimelineEntry = Infer<typeof timelineEntry>;

/** A change of the student's status, or of one of their groups. */
const milestone = object({
  date,
  event: oneOf([
    'arrived',
    'on_leave',
    /** Back from leave. */
    'resumed',
    'graduated',
    'withdrawn',
    /** Enrolled again after leaving. */
    'returned',
    'moved',
    'promoted',
    /** In a kind of group that the student had none of, or no longer in any. */
    'placed',
    'unplaced',
  ]),
  /** `from` and `to` are the names that groups of this kind had then. */
  ...partial({ kind: oneOf(groupKinds), from: label, to: label }),
});
export type Milestone = Infer<typeof milestone>;

/** A section that the reader may not see is left out. */
const profile = object({
  student,
  today: date,
  sections: list(oneOf(profileSections)),
  canRequestPermit: boolean,
  /** Changes with the photo, and is left out if there is none. */
  photoId: optional(id),
  canChangePhoto: boolean,
  /** When the student has been enrolled so far. An open end is 0001-01-01 or 9999-12-31. */
  stays: list(object({ first: dateOrOpen, last: dateOrOpen })),
  /** The first day of a student who has yet to arrive, or to return. */
  arrivesOn: optional(date),
  /** All of them up to today, latest first. They are apart from `timeline`, whose sections older apps must know. */
  milestones: list(milestone),
  guardians: optional(list(object({ userId: id, name: orBlank(label), relation: oneOf(relations) }))),
  leads: optional(list(lead)),
  canCallFamily: optional(boolean),
  timeline: page(timelineEntry),
  /** When each section last got a timeline entry. */
  latest: dictionary(instant),
  /** Those that last into today or later. With today's marks, they say where the student is. */
  spells: list(spell),
  /** Finished grades only. */
  academic: optional(list(termResult)),
  academicSoFar: optional(list(termResult)),
  /** The newest assessment with a teacher's comment. */
  latestComment: optional(commentedScore),
  attendance: optional(attendanceMonth),
  recitations: optional(page(recitation)),
  memorisation: optional(memorisation),
  permits: optional(page(permit)),
  /** The permit that the student is out on, whichever page it is on. */
  outOn: optional(permit),
  health: optional(page(healthVisit)),
  /** Also for the lead of the student's room or dorm. */
  healthNotes: optional(healthNotes),
  visitsInLast30Days: optional(integer()),
  activities: optional(page(activity)),
  achievementCount: optional(integer()),
  /** The mentoring notes that are shared with this reader. */
  sharedNotes: optional(page(sharedNote)),
  reports: optional(page(report)),
});
export type Profile = Infer<typeof profile>;

export const profileEndpoints = {
  getProfile: endpoint({
    summary: 'The summary and the first page of every tab; answers 304 to a current `If-None-Match`',
    method: 'GET',
    path: '/students/:studentId/profile',
    access: { student: 'profile' },
    reads: [...profileSections, 'roster', 'guardians', 'school'],
    neededOffline: true,
    input: object({ studentId: id }),
    output: profile,
  }),
  listTimeline: endpoint({
    summary: 'What was recorded about a student, latest first',
    method: 'GET',
    path: '/students/:studentId/timeline',
    access: { student: 'profile' },
    reads: [...profileSections, 'roster', 'guardians', 'school'],
    input: object({ studentId: id, ...paging }),
    output: page(timelineEntry),
  }),
};
