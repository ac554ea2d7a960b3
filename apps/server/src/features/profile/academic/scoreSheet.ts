import { findSubject, type Group, type Subject, taughtKinds } from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import type { Handlers } from '../../../access/handlers';
import { permittedStudents, type Viewer } from '../../../access/students';
import { covers, holds, inTerm } from '../../../access/teaching';
import { wholeList } from '../../../platform/db/paging';
import { isInGroup, listGroups, memberColumns, wasInGroup } from '../../students/members';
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
  const graded = await db
    .selectFrom('memberships as m')
    .innerJoin('grades', 'grades.studentId', 'm.studentId')
    .select(['m.kind', 'm.name', 'subjectId'])
    .distinct()
    .where('m.groupId', 'in', groupIds)
    .where(holds('m', inTerm(viewer, term)))
    .where('term', '=', term)
    .where(
      'subjectId',
      'in',
      subjects.map(({ id }) => id),
    )
    .$if(!isAdmin(caller), (all) => all.where('teacherId', '=', caller.id))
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
  const when = inTerm(call, input.term);
  const subjectId = findSubject(school, input.subject)?.id ?? '';
  const rows = await db
    .selectFrom('students')
    .leftJoin('grades', (join) =>
      join.onRef('grades.studentId', '=', 'students.id').on((eb) => eb.and({ term: input.term, subjectId })),
    )
    .select([...memberColumns(input, when), 'scoreHundredths', 'teacherId'])
    .where(wasInGroup(input, when))
    // A student who moved on during the term stays on the sheet of the teacher who graded them.
    .where((eb) =>
      eb.or([
        eb.and([isInGroup(input, when), permittedStudents({ ...call, when }, 'writeAcademic')]),
        eb('teacherId', '=', isAdmin(caller) ? '' : caller.id),
      ]),
    )
    .orderBy('name')
    .orderBy('students.id')
    .execute();
  return wholeList(
    rows.map(({ scoreHundredths, teacherId, ...student }) => ({
      student,
      score: scoreHundredths === null ? null : scoreHundredths / 100,
      teacherId,
    })),
  );
};
