import { findSubject, type Group, type Subject, taughtKinds } from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { isAdmin } from '../../../access/caller';
import type { Handlers } from '../../../access/handlers';
import { permittedStudents, type Viewer } from '../../../access/students';
import { covers, holds, inTerm } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { wholeList } from '../../../platform/db/paging';
import { isInGroup, listGroups, memberColumns, wasInGroup } from '../../students/members';
import { scoresGiven } from '../../students/records/assessed';
import { computedGrades } from './grades';
import { selectScores } from './saveAssessment';
import { teachesSubject } from './subjects';

type SubjectTest = (group: Group, subject: Subject) => boolean;

const isOf = (group: Group, { kind, name }: Group) => group.kind === kind && group.name === name;

async function assignedTest(viewer: Viewer, term: string): Promise<SubjectTest> {
  if (isAdmin(viewer.caller)) return () => true;
  const assignments = await viewer.db
    .selectFrom('assignments as a')
    .innerJoin('memberships as m', (join) => join.on(covers(inTerm(viewer, term))))
    .select(['m.kind', 'm.name', 'a.subjectIds'])
    .distinct()
    .where('a.userId', '=', viewer.caller.id)
    .execute();
  return (group, subject) => assignments.some((held) => isOf(group, held) && teachesSubject(held, subject));
}

/** Whether the caller has grades to correct there, among these subjects. */
async function gradedTest(
  viewer: Viewer,
  term: string,
  groupIds: string[],
  subjects: readonly Subject[],
): Promise<SubjectTest> {
  const { db, caller } = viewer;
  if (!groupIds.length || !subjects.length) return () => false;
  const subjectIds = subjects.map(({ id }) => id);
  const members = db
    .selectFrom('memberships as m')
    .select(['m.kind', 'm.name'])
    .distinct()
    .where('m.groupId', 'in', groupIds)
    .where(holds('m', inTerm(viewer, term)));
  const isWanted = sql<SqlBool>`term = ${term} and "subjectId" in (${sql.join(subjectIds)})
    ${isAdmin(caller) ? sql`` : sql`and "teacherId" = ${caller.id}`}`;
  const graded = await members
    .innerJoin('grades', 'grades.studentId', 'm.studentId')
    .select('subjectId')
    .where(isWanted)
    .union(
      members
        .innerJoin('studentKeys as k', 'k.id', 'm.studentId')
        .innerJoin('assessmentScores as s', 's.studentKey', 'k.key')
        .innerJoin('assessments as a', 'a.key', 's.assessmentKey')
        .select('subjectId')
        .where(isWanted),
    )
    .execute();
  return (group, { id }) => graded.some((row) => isOf(group, row) && row.subjectId === id);
}

export const listScoreSheets: Handlers['listScoreSheets'] = async (call) => {
  const {
    school: { curriculum },
    caller,
    input: { term },
  } = call;
  const groups = (await listGroups(call, { term, assignedOnly: !isAdmin(caller) })).filter(({ kind }) =>
    taughtKinds.includes(kind),
  );
  const isAssigned = await assignedTest(call, term);
  const isOffered: SubjectTest = (group, subject) => !subject.isRetired && isAssigned(group, subject);
  const hasGrades = await gradedTest(
    call,
    term,
    groups.map(({ id }) => id),
    curriculum.filter((subject) => !groups.some((group) => isOffered(group, subject))),
  );
  return wholeList(
    groups.map((group) => ({
      ...group,
      subjects: curriculum
        .filter((subject) => isOffered(group, subject) || hasGrades(group, subject))
        .map(({ name }) => name),
    })),
  );
};

export const getScoreSheet: Handlers['getScoreSheet'] = async (call) => {
  const { db, school, caller, input } = call;
  const { term } = input;
  const when = inTerm(call, term);
  const subjectId = findSubject(school, input.subject)?.id ?? '';
  const isHers = sql<SqlBool>`(${isInGroup(input, when)} and ${permittedStudents({ ...call, when }, 'writeAcademic')})`;
  const rows = await db
    .selectFrom('students')
    .leftJoin('grades', (join) =>
      join.onRef('grades.studentId', '=', 'students.id').on((eb) => eb.and({ term, subjectId })),
    )
    .select([...memberColumns(input, when), 'scoreHundredths', 'teacherId', isHers.as('isHers')])
    .where(wasInGroup(input, when))
    // A student who moved on during the term stays on the sheet of the teacher who graded them.
    .where((eb) =>
      eb.or([isHers, scoresGiven({ term, subjectId, teacherId: isAdmin(caller) ? '' : caller.id })]),
    )
    .orderBy('name')
    .orderBy('students.id')
    .execute();

  const ids = rows.map(({ id }) => id);
  const computed = await computedGrades(call, term, ids);
  const scores = await inBatches(ids, (batch) =>
    selectScores(db)
      .where('k.id', 'in', batch)
      .where((eb) => eb.and({ term, subjectId }))
      .orderBy('date')
      .orderBy('a.key')
      .execute(),
  );
  return wholeList(
    rows.map(({ scoreHundredths, teacherId, isHers, ...student }) => {
      const isShown = (authorId: string | null) => Boolean(isHers) || authorId === caller.id;
      return {
        student,
        ...(scoreHundredths !== null && isShown(teacherId)
          ? { score: scoreHundredths / 100, teacherId }
          : { score: null, teacherId: null }),
        computed: computed.find(
          ({ studentId, subjectId: of }) => isHers && studentId === student.id && of === subjectId,
        ),
        assessments: scores
          .filter((one) => one.studentId === student.id && isShown(one.teacherId))
          .map((one) => ({ ...one, score: one.scoreHundredths / 100, comment: one.comment ?? '' })),
        hasMovedOn: !isHers,
      };
    }),
  );
};
