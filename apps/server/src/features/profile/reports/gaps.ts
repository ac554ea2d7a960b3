import { type CardGap, compareGroupNames, type InputOf, type Subject } from '@pesantren/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { inTerm, lastGroup, onDay, overlaps } from '../../../access/teaching';
import { batchesOf } from '../../../platform/db/batches';
import { groupBy } from '../../../platform/groupBy';
import type { RequestContext } from '../../../platform/services';
import { termStudents, wasEnrolled } from '../../students/selection';
import { type HeldGrade, termGrades } from '../academic/grades';
import { currentReports } from './cards';
import { readCardStyle } from './cardSettings';
import { studentsWithNotes } from './homeroomNotes';

const STUDENTS_PER_TURN = 12;
const STUDENTS_NAMED = 5;

/** The selection's students, and those who share a diniyah class with them, each with the term's grades. */
async function readStudents(context: RequestContext, only: InputOf<'listCardGaps'>) {
  const { term } = only;
  const when = inTerm(context, term);
  const chosen = await termStudents(context, only).select('id').execute();
  await yieldToEventLoop();
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const everyone = await studentsWithNotes(context, { term })
    .clearSelect()
    .select([
      'students.id',
      'students.name',
      'note',
      lastGroup('name', 'class', when).as('class'),
      lastGroup('name', 'diniyah', when).as('diniyah'),
      lastGroup('groupId', 'class', when).as('classId'),
      lastGroup('groupId', 'diniyah', when).as('diniyahId'),
      wasEnrolled(onDay(when.last)).as('hasStayed'),
    ])
    .orderBy('students.name')
    .execute();
  await yieldToEventLoop();
  const diniyahIds = new Set(everyone.flatMap((one) => (chosenIds.has(one.id) && one.diniyahId) || []));
  const uploads = await currentReports(context.db, term).where('fingerprint', 'is', null).execute();
  const uploaded = new Set(uploads.map(({ studentId }) => studentId));

  const students = [];
  const related = everyone.filter(({ id, diniyahId }) => chosenIds.has(id) || diniyahIds.has(diniyahId));
  for (const batch of batchesOf(related, STUDENTS_PER_TURN)) {
    await yieldToEventLoop();
    const ids = batch.map(({ id }) => id);
    const grades = groupBy(await termGrades(context, term, ids), ({ studentId }) => studentId);
    for (const student of batch) {
      const own = grades.get(student.id) ?? [];
      students.push({
        ...student,
        grades: new Map<string, HeldGrade>(own.map((grade) => [grade.subjectId, grade])),
        // Nobody owes anything for an uploaded card, or for a child who left before any grade.
        isDue:
          chosenIds.has(student.id) && !uploaded.has(student.id) && Boolean(student.hasStayed || own.length),
      });
    }
  }
  return students;
}
type GradedStudent = Awaited<ReturnType<typeof readStudents>>[number];

/** Those of the term, and today's, who can still fill it in. */
async function readAssignments(context: RequestContext, term: string) {
  const when = inTerm(context, term);
  const rows = await context.db
    .selectFrom('assignments as a')
    .innerJoin('users', 'users.id', 'a.userId')
    .select(['a.groupId', 'a.userId', 'a.role', 'a.subjectIds', 'a.firstDay', 'a.lastDay', 'users.name'])
    .where((eb) => eb.or([overlaps('a', when), overlaps('a')]))
    .orderBy('users.name')
    .execute();
  return rows.map((row) => ({
    ...row,
    subjectIds: JSON.parse(row.subjectIds) as string[],
    isAtEnd: row.firstDay <= when.last && row.lastDay >= when.last,
  }));
}
type Assignment = Awaited<ReturnType<typeof readAssignments>>[number];

/** Whoever held it at the term's end, or else before or since. */
function namesOf(assignments: readonly Assignment[]): string[] {
  const atEnd = assignments.filter(({ isAtEnd }) => isAtEnd);
  return [...new Set((atEnd.length ? atEnd : assignments).map(({ name }) => name))];
}

function gapOf(
  lacking: readonly GradedStudent[],
  gap: Pick<CardGap, 'kind' | 'group' | 'teachers'> & Partial<CardGap>,
): CardGap[] {
  if (!lacking.length) return [];
  const students = lacking.slice(0, STUDENTS_NAMED).map(({ name }) => name);
  return [{ subject: null, soFar: 0, ...gap, count: lacking.length, students }];
}

function subjectGap(subject: Subject, group: string, mates: GradedStudent[], assigned: Assignment[]) {
  const given = mates.flatMap(({ grades }) => grades.get(subject.id) ?? []);
  const teaching = assigned.filter(({ subjectIds }) => subjectIds.includes(subject.id));
  const isTaught = !subject.isRetired && teaching.some(({ isAtEnd }) => isAtEnd);
  if (!given.length && !isTaught) return [];

  const grading = assigned.filter(({ userId }) => given.some(({ teacherId }) => teacherId === userId));
  const ofAnySubject = assigned.filter(({ subjectIds }) => !subjectIds.length);
  const lacking = mates.filter(({ isDue, grades }) => isDue && (grades.get(subject.id)?.isSoFar ?? true));
  return gapOf(lacking, {
    kind: 'subject',
    group,
    subject: subject.name,
    soFar: lacking.filter(({ grades }) => grades.has(subject.id)).length,
    teachers: namesOf([teaching, grading].find(({ length }) => length) ?? ofAnySubject),
  });
}

/** What the term's cards would lack, group by group. A diniyah subject is compared within the diniyah class. */
export async function cardGaps(context: RequestContext, only: InputOf<'listCardGaps'>): Promise<CardGap[]> {
  const students = await readStudents(context, only);
  const assignments = groupBy(await readAssignments(context, only.term), ({ groupId }) => groupId);

  function groupsOf(isDiniyah: (student: GradedStudent) => boolean) {
    const groups = groupBy(students, (one) => (isDiniyah(one) && one.diniyahId) || one.classId);
    return [...groups].map(([id, mates]) => ({
      group: (mates[0]?.diniyahId === id && mates[0].diniyah) || (mates[0]?.class ?? ''),
      mates,
      assigned: assignments.get(id) ?? [],
    }));
  }
  const groups = { formal: groupsOf(({ classId }) => !classId), diniyah: groupsOf(() => true) };

  const ofSubjects: CardGap[] = [];
  for (const subject of context.school.curriculum) {
    await yieldToEventLoop();
    for (const { group, mates, assigned } of groups[subject.section])
      ofSubjects.push(...subjectGap(subject, group, mates, assigned));
  }
  const printsNotes = !(await readCardStyle(context.db)).leftOut.includes('note');
  const ofLeads = groups.formal.flatMap(({ group, mates, assigned }) => {
    const teachers = namesOf(assigned.filter(({ role }) => role === 'lead'));
    const due = mates.filter(({ isDue }) => isDue);
    const isUngraded =
      !mates.some(({ grades }) => grades.size) && !ofSubjects.some((gap) => gap.group === group);
    return [
      ...gapOf(
        due.filter(({ note }) => printsNotes && !note),
        { kind: 'note', group, teachers },
      ),
      ...gapOf(isUngraded ? due : [], { kind: 'grades', group, teachers }),
    ];
  });
  return [...ofLeads, ...ofSubjects].sort((a, b) => compareGroupNames(a.group, b.group));
}
