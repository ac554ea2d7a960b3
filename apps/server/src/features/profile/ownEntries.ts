import {
  type AuthoredSection,
  authoredSectionNames,
  authoredSections,
  isPermitted,
  type OwnEntry,
  type ownEntryEndpoints,
  type Page,
  studentGrants,
} from '@pesantren/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { requireGrant } from '../../access/caller';
import type { Call, HandlersFor } from '../../access/handlers';
import { isTaughtBy } from '../../access/teaching';
import { dateOfEpochDay } from '../../platform/db/epoch';
import { mapPage, readPage } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { matchesStudent } from '../students/queries';
import { idOf, ofStudent } from '../students/records/keys';
import { subjectName } from './academic/subjects';
import { activityOf, activityOrder, selectActivities } from './activities/queries';
import { markId, selectMarks } from './attendance/rows';
import { recitationOf, selectRecitations } from './recitation/queries';

/** No index finds records by their author, so a search looks through those of this many strangers at most. */
const STRANGERS_SEARCHED = 50;

const recordsBy = (db: Db, authorId: string, studentId: string | RawBuilder<string>) => ({
  recitation: selectRecitations(db)
    .where(ofStudent(studentId))
    .where(idOf('userKeys', 'teacherKey'), '=', authorId),
  attendance: selectMarks(db).where(ofStudent(studentId)).where('userKeys.id', '=', authorId),
  academic: db
    .selectFrom('grades')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('teacherId', '=', authorId),
  activities: selectActivities(db, studentId).where('recordedBy', '=', authorId),
});

function ownEntryReaders({ db, school, caller, input }: Call<'listOwnEntries'>) {
  const own = recordsBy(db, caller.id, input.studentId);
  return {
    recitation: async () =>
      mapPage(await readPage(own.recitation, ['date', 'id'], input), (row) => ({
        id: row.id,
        recitation: recitationOf(row),
      })),
    async attendance() {
      // A cursor holds text.
      const marks = own.attendance.select(sql<string>`cast(day as text)`.as('position')).as('marks');
      return mapPage(
        await readPage(db.selectFrom(marks).selectAll(), ['position', 'session'], input),
        (row) => {
          const mark = { ...row, date: dateOfEpochDay(row.day) };
          return { id: markId(mark), mark };
        },
      );
    },
    academic: async () =>
      mapPage(await readPage(own.academic, ['term', 'subjectId'], input), (grade) => ({
        id: grade.id,
        grade: {
          term: grade.term,
          subject: subjectName(school, grade.subjectId),
          score: grade.scoreHundredths / 100,
        },
      })),
    activities: async () =>
      mapPage(await readPage(own.activities, activityOrder, input), (activity) => ({
        id: activity.id,
        activity: activityOf(activity),
      })),
  } satisfies Record<AuthoredSection, () => Promise<Page<OwnEntry>>>;
}

export const ownEntryHandlers: HandlersFor<typeof ownEntryEndpoints> = {
  listFormerStudents({ db, caller, flags, input }) {
    const { search } = input;
    const own = recordsBy(db, caller.id, sql.ref('students.id'));
    const hasRecords = authoredSectionNames
      .filter((section) => isPermitted(authoredSections[section], caller.roles, flags))
      .map((section) => sql`exists ${own[section]}`);
    const inHerGroups = sql`select m."studentId" from assignments a, memberships m
      where a."userId" = ${caller.id} and m."groupId" = a."groupId"`;
    // Release 0.1.0 kept no ended assignments, and a move can be corrected away.
    const matching = db
      .selectFrom('students')
      .select('id')
      .where(matchesStudent(search ?? ''))
      .orderBy('name')
      .limit(STRANGERS_SEARCHED);
    const candidates = search
      ? sql`${inHerGroups} union select id from ${matching} as matching`
      : inHerGroups;
    const query = db
      .selectFrom('students')
      .select(['id', 'studentNo', 'name'])
      .$if(Boolean(search), (all) => all.where(matchesStudent(search ?? '')))
      .where(sql<SqlBool>`students.id in (${candidates})`)
      .where((eb) => eb.not(isTaughtBy(caller.id)))
      .where(sql<SqlBool>`(${sql.join([sql`1 = 0`, ...hasRecords], sql` or `)})`);
    return readPage(query, ['name', 'id'], input, 'asc');
  },

  listOwnEntries(call) {
    const { caller, flags, input } = call;
    requireGrant(studentGrants[authoredSections[input.section]], caller.roles, flags);
    return ownEntryReaders(call)[input.section]();
  },
};
